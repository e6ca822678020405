import BookingNotices from '../../components/care/BookingNotices';
import CaretakerCard from '../../components/care/CaretakerCard';
import LeftCircleCard from '../../components/circle/LeftCircleCard';
import SyncCards from '../../components/today/SyncCards';
import Button from '../../components/ui/Button';
import Fetched from '../../components/ui/Fetched';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import OpenBookings from '../../components/work/OpenBookings';
import ProfileSteps from '../../components/work/ProfileSteps';
import SeniorsInCare from '../../components/work/SeniorsInCare';
import {useWords} from '../../context/WordsProvider';
import {useServerData} from '../../hooks/useServer';

export default function WorkScreen({navigation}) {
  const {t} = useWords();
  const query = useServerData(['myCaretaker']);
  if (query.data === null) {
    return (
      <Screen title={t('setup.title')} subtitle={t('setup.subtitle')}>
        <ProfileSteps />
      </Screen>
    );
  }
  return (
    <Screen title={t('tab.Home')} subtitle={t('work.subtitle')}>
      <LeftCircleCard />
      <SyncCards />
      <BookingNotices />
      <SeniorsInCare />
      {query.data && (
        <OpenBookings isListed={query.data.status === 'approved'} />
      )}
      <Fetched query={query}>
        {caretaker => (
          <CaretakerCard caretaker={caretaker}>
            <Text>{t(`work.${caretaker.status}`)}</Text>
            <Button
              tone="info"
              icon="pencil"
              label={t('profile.edit')}
              onPress={() => navigation.navigate('ProfileSetup', {caretaker})}
            />
          </CaretakerCard>
        )}
      </Fetched>
    </Screen>
  );
}
