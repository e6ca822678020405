import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {CARD_RADIUS} from '../../theme/sizes';
import Text from './Text';

/** A row of figures, each {label, value}. */
export default function Figures({figures, ...rest}) {
  const {colors, highContrast} = useLook();
  const style = {
    backgroundColor: colors.card,
    borderRadius: CARD_RADIUS,
    borderWidth: highContrast ? 2 : 0,
    borderColor: colors.line,
  };
  return (
    <View className="flex-row flex-wrap gap-2" {...rest}>
      {figures.map(({label, value}) => (
        <View
          key={label}
          accessible
          className="max-w-full grow items-center px-2 py-3"
          style={style}>
          <Text variant="large" color={colors.info.ink}>
            {value}
          </Text>
          <Text variant="small" muted>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
