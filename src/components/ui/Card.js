import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {CARD_RADIUS} from '../../theme/sizes';
import Text from './Text';

export default function Card({title, tone, children, ...rest}) {
  const {colors, highContrast, isCramped} = useLook();
  const style = {
    padding: isCramped ? 14 : 20,
    borderRadius: CARD_RADIUS,
    backgroundColor: tone ? colors[tone].tint : colors.card,
    borderWidth: highContrast ? 2 : 0,
    borderColor: colors.line,
  };
  return (
    // Contained, so that a browser moves a card without painting it again.
    <View className="gap-3 web:[contain:content]" style={style} {...rest}>
      {title && <Text variant="heading">{title}</Text>}
      {children}
    </View>
  );
}

export function Divider() {
  const {colors} = useLook();
  return <View className="h-px" style={{backgroundColor: colors.line}} />;
}
