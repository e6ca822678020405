import {Text as NativeText} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {TYPE} from '../../theme/sizes';

const HEADING_LEVELS = {title: 1, heading: 2};

export function useTextStyle(variant) {
  const {textScale, isCramped} = useLook();
  // A larger heading would break long medicine names in the middle.
  const {size, weight} =
    TYPE[isCramped && variant === 'heading' ? 'strong' : variant];
  const fontSize = Math.round(size * textScale);
  return {fontSize, fontWeight: weight, lineHeight: Math.round(fontSize * 1.3)};
}

export default function Text({variant = 'body', muted, color, style, ...rest}) {
  const {colors} = useLook();
  const type = useTextStyle(variant);
  const level = HEADING_LEVELS[variant];
  const ink = color ?? (muted ? colors.muted : colors.text);
  return (
    <NativeText
      {...(level && {role: 'heading', 'aria-level': level})}
      style={[type, {color: ink, flexShrink: 1}, style]}
      {...rest}
    />
  );
}
