import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {Linking} from 'react-native';
import {useShowProblem} from '../../context/ProblemProvider';
import {useWords} from '../../context/WordsProvider';
import {
  askForLocation,
  locationPermission,
} from '../../services/device/location';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';

// The person may change it in the phone's settings at any time.
const CHECK_EVERY = 3000;

export default function LocationCard() {
  const {t} = useWords();
  const showProblem = useShowProblem();
  const {data, refetch} = useQuery({
    queryKey: ['location'],
    queryFn: () => locationPermission(),
    refetchInterval: CHECK_EVERY,
    enabled: useIsFocused(),
  });
  const status = data?.status ?? 'undetermined';
  return (
    <Card title={t('settings.location.title')}>
      <Row
        icon="map-marker"
        title={t(`settings.location.${status}`)}
        detail={t('settings.location.text')}
      />
      {status === 'undetermined' && (
        <Button
          tone="info"
          label={t('settings.location.allow')}
          onPress={() => askForLocation().then(() => refetch(), showProblem)}
        />
      )}
      {status !== 'undetermined' &&
        (Linking.openSettings ? (
          <Button
            tone="info"
            label={t('pairing.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        ) : (
          <Text muted>{t('settings.location.byHand')}</Text>
        ))}
    </Card>
  );
}
