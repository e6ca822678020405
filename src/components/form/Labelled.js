import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

export function ErrorText({error}) {
  const {ink} = useLook().colors.bad;
  if (!error?.message) return null;
  return (
    <View role="alert" className="flex-row gap-2">
      <Icon name="alert-circle" color={ink} />
      <Text variant="strong" color={ink}>
        {error.message}
      </Text>
    </View>
  );
}

export default function Labelled({label, hint, error, children}) {
  return (
    <View className="gap-1.5">
      {label && <Text variant="strong">{label}</Text>}
      {children}
      <ErrorText error={error} />
      {Boolean(hint) && !error && (
        <Text variant="small" muted>
          {hint}
        </Text>
      )}
    </View>
  );
}
