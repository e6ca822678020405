import {memo} from 'react';
import {Text as NativeText} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {TYPE} from '../../theme/sizes';

const HEADING_LEVELS = {title: 1, heading: 2};

const WHEN_CRAMPED = {title: 'large', heading: 'strong', large: 'strong'};

/** A word too long for its line then breaks with a hyphen, and not just anywhere. */
const withSoftHyphens = text =>
  text.replace(/[a-zA-Z]{14,}/g, word =>
    word.replace(/(.{4,5}?[aeiouy])(?=.{4})/g, '$1\u00ad'),
  );

export function useTextStyle(variant) {
  const {textScale, isCramped} = useLook();
  // A larger heading would break long medicine names in the middle.
  const {size, weight} = TYPE[(isCramped && WHEN_CRAMPED[variant]) || variant];
  const fontSize = Math.round(size * textScale);
  return {fontSize, fontWeight: weight, lineHeight: Math.round(fontSize * 1.3)};
}

function Text({variant = 'body', muted, color, style, children, ...rest}) {
  const {colors, isCramped} = useLook();
  const type = useTextStyle(variant);
  const level = HEADING_LEVELS[variant];
  const ink = color ?? (muted ? colors.muted : colors.text);
  return (
    <NativeText
      // It takes no classes, so it can do without NativeWind's wrapper.
      cssInterop={false}
      {...(level && {role: 'heading', 'aria-level': level})}
      style={[type, {color: ink, flexShrink: 1}, style]}
      android_hyphenationFrequency={isCramped ? 'normal' : 'none'}
      {...rest}>
      {isCramped && typeof children === 'string'
        ? withSoftHyphens(children)
        : children}
    </NativeText>
  );
}

// Any change to a household draws its screens again, and few of their words change.
export default memo(Text);
