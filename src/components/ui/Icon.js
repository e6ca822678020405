import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {memo} from 'react';
import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';

/** Always goes with words, so screen readers skip it. */
const Icon = memo(function Icon({name, color, size = 24}) {
  const {colors, textScale} = useLook();
  const side = Math.round(size * Math.min(textScale, 1.3));
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={side}
      color={color ?? colors.info.ink}
      style={{width: side, height: side, lineHeight: side, flexShrink: 0}}
    />
  );
});

export default Icon;

/** Left out where the words need its room. */
export const IconCircle = memo(function IconCircle({name, tone = 'info'}) {
  const {colors, isCramped} = useLook();
  if (isCramped) return null;
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-full"
      style={{backgroundColor: colors[tone].tint}}>
      <Icon name={name} color={colors[tone].ink} />
    </View>
  );
});
