import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import Icon from './Icon';
import Text from './Text';

export default function Badge({label, icon, tone}) {
  const {ink, tint} = useLook().colors[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 self-start rounded-2xl px-3 py-1"
      style={{backgroundColor: tint}}>
      <Icon name={icon} size={18} color={ink} />
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </View>
  );
}
