import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useLook} from '../../context/LookProvider';
import Icon from './Icon';
import Text from './Text';
import Touch from './Touch';

/** Filled for a screen's main action; with a `tone`, tinted for the others. */
export default function Button({
  label,
  icon,
  tone,
  busy,
  large,
  grow,
  ...rest
}) {
  const {colors, highContrast} = useLook();
  const {ink, tint} = tone
    ? colors[tone]
    : {ink: colors.onPrimary, tint: colors.primary};
  const style = {
    // A plain tint alone would be lost on the page.
    backgroundColor: tone === 'plain' && !highContrast ? colors.line : tint,
    ...(highContrast && {borderWidth: 2, borderColor: tone ? ink : tint}),
    ...(large && {minHeight: 64}),
    ...(grow && {flexGrow: 1, maxWidth: '100%'}),
  };
  return (
    <Touch style={style} disabled={busy} aria-busy={busy} {...rest}>
      <View className="flex-row items-center justify-center gap-2 px-3 py-2">
        {busy && <ActivityIndicator aria-hidden color={ink} />}
        {icon && !busy && <Icon name={icon} color={ink} />}
        <Text
          variant={large ? 'large' : 'strong'}
          color={ink}
          style={{textAlign: 'center'}}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

/** Buttons side by side, or one under another where they do not fit. */
export const ButtonRow = ({children}) => (
  <View className="flex-row flex-wrap gap-3">{children}</View>
);
