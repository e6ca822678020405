import {BOOKING_STATES} from '../../../domain/care/bookings';
import BookingGroups from '../../components/care/BookingGroups';
import Fetched from '../../components/ui/Fetched';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {useWords} from '../../context/WordsProvider';
import {useBookings} from '../../hooks/useBookings';

export default function BookingsScreen() {
  const {t} = useWords();
  return (
    <Screen title={t('tab.Bookings')}>
      <Fetched query={useBookings()} offline={t('booking.offline')}>
        {bookings =>
          bookings.length > 0 ? (
            <BookingGroups bookings={bookings} states={BOOKING_STATES} />
          ) : (
            <Text>{t('booking.none')}</Text>
          )
        }
      </Fetched>
    </Screen>
  );
}
