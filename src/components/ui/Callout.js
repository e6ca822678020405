import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

/** A tinted card that says something needs attention, with what to do. */
export default function Callout({
  tone = 'warn',
  icon = 'alert',
  title,
  text,
  children,
  ...rest
}) {
  const {colors, isCramped} = useLook();
  const {ink} = colors[tone];
  return (
    <Card tone={tone} {...rest}>
      <View className="flex-row gap-3">
        {!isCramped && <Icon name={icon} color={ink} />}
        <View className="flex-1 gap-1" aria-live="polite">
          {title && (
            <Text variant="strong" color={ink}>
              {title}
            </Text>
          )}
          {text && <Text>{text}</Text>}
        </View>
      </View>
      {children}
    </Card>
  );
}
