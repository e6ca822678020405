import {useNavigation} from '@react-navigation/native';
import {spanText} from '../../../domain/wording/clock';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {distanceText} from '../../utils/careText';
import Badge from '../ui/Badge';
import Row from '../ui/Row';

const LOOKS = {
  requested: {tone: 'warn', icon: 'timer-sand'},
  accepted: {tone: 'good', icon: 'check-circle'},
  active: {tone: 'good', icon: 'hand-heart'},
  completed: {tone: 'info', icon: 'flag-checkered'},
  declined: {tone: 'bad', icon: 'close-circle'},
  cancelled: {tone: 'bad', icon: 'cancel'},
  expired: {tone: 'plain', icon: 'clock-alert'},
};

export function BookingBadge({booking: {state}}) {
  const {t} = useWords();
  return <Badge {...LOOKS[state]} label={t(`booking.state.${state}`)} />;
}

export function useBookingTitle(booking) {
  const {t} = useWords();
  const {user} = useAccount();
  const {seniorName: senior, caretakerName} = booking;
  if (user?.role === 'caretaker') return senior ?? distanceText(booking);
  return t('booking.for', {senior, name: caretakerName ?? t('booking.gone')});
}

export default function BookingRow({booking}) {
  const {navigate} = useNavigation();
  return (
    <Row
      title={useBookingTitle(booking)}
      detail={spanText(booking, booking.timezone)}
      onPress={() => navigate('Booking', {id: booking.id})}>
      <BookingBadge booking={booking} />
    </Row>
  );
}
