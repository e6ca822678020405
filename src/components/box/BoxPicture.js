import {View} from 'react-native';
import {COMPARTMENTS} from '../../../domain/box/compartments';
import {useLook} from '../../context/LookProvider';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

/** The box from above. `cellOf` gives each lid's {icon, isLit, isEmpty}. */
export default function BoxPicture({label, cellOf}) {
  const {colors} = useLook();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-row gap-1 rounded-2xl p-1.5"
      style={{backgroundColor: colors.primary}}>
      {COMPARTMENTS.map(no => {
        const {icon, isLit, isEmpty} = cellOf(no);
        const {ink, tint} =
          colors[(isLit && 'lit') || (isEmpty ? 'plain' : 'info')];
        return (
          <View
            key={no}
            className="flex-1 items-center rounded-lg py-0.5"
            style={{backgroundColor: tint}}>
            <Text variant="label" color={ink}>
              {no}
            </Text>
            <Icon name={icon} size={20} color={ink} />
          </View>
        );
      })}
    </View>
  );
}
