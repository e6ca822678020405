import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {CARD_RADIUS} from '../../theme/sizes';
import Text from './Text';

export default function Card({title, note, tone, isList, children, ...rest}) {
  const {colors, highContrast, isCramped} = useLook();
  const style = {
    padding: isCramped ? 10 : 16,
    gap: isList ? 4 : 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: tone ? colors[tone].tint : colors.card,
    borderWidth: highContrast ? 2 : 0,
    borderColor: colors.line,
  };
  return (
    // Contained, so that a browser moves a card without painting it again.
    <View className="web:[contain:content]" style={style} {...rest}>
      {title && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading">{title}</Text>
          {typeof note === 'string' ? <Text muted>{note}</Text> : note}
        </View>
      )}
      {children}
    </View>
  );
}

export function Divider() {
  const {colors} = useLook();
  return <View className="h-px" style={{backgroundColor: colors.line}} />;
}
