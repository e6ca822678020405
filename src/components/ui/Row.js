import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import Icon, {IconCircle} from './Icon';
import Text from './Text';
import Touch from './Touch';

const TELLING_TONES = ['good', 'warn', 'bad'];

/** A row of a list: icon, title and detail. With `onPress` it leads on. */
export default function Row({
  icon,
  lead,
  tone,
  title,
  detail,
  end,
  children,
  ...touch
}) {
  const {colors, isCramped} = useLook();
  // With no room for the icon or an arrow, the title's colour stands in for them.
  const titleTone =
    isCramped &&
    (TELLING_TONES.includes(tone) ? tone : touch.onPress && 'info');
  const content = (
    <View className="flex-row items-center gap-3 py-1">
      {lead || (icon && <IconCircle name={icon} tone={tone} />)}
      <View className="flex-1">
        <Text
          variant="strong"
          color={titleTone ? colors[titleTone].ink : undefined}>
          {title}
        </Text>
        {Boolean(detail) && <Text muted>{detail}</Text>}
        {children}
      </View>
      {end ??
        (touch.onPress && !isCramped && (
          <Icon name="chevron-right" color={colors.muted} />
        ))}
    </View>
  );
  return touch.onPress ? <Touch {...touch}>{content}</Touch> : content;
}
