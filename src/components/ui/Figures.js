import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import Text from './Text';

/** A row of counts, each {label, value, tone}. */
export default function Figures({figures}) {
  const {colors} = useLook();
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({label, value, tone}) => (
        <View
          key={label}
          accessible
          className="grow items-center rounded-xl p-2"
          style={{backgroundColor: colors[tone].tint}}>
          <Text variant="figure" color={colors[tone].ink}>
            {value}
          </Text>
          <Text variant="small">{label}</Text>
        </View>
      ))}
    </View>
  );
}
