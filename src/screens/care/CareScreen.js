import BookingNotices from '../../components/care/BookingNotices';
import SearchCard from '../../components/care/SearchCard';
import SeniorScreen from '../../components/circle/SeniorScreen';
import Button, {ButtonRow} from '../../components/ui/Button';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';

export default function CareScreen({navigation: {navigate}}) {
  const {t} = useWords();
  const {id} = useSenior();
  return (
    <SeniorScreen title={t('tab.Care')} subtitle={t('search.subtitle')}>
      <BookingNotices />
      <ButtonRow>
        <Button
          grow
          tone="info"
          icon="calendar"
          label={t('tab.Bookings')}
          onPress={() => navigate('AllBookings')}
        />
        <Button
          grow
          tone="info"
          icon="account-group"
          label={t('circle.title')}
          onPress={() => navigate('Circle')}
        />
      </ButtonRow>
      <SearchCard key={id} />
    </SeniorScreen>
  );
}
