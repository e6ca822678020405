import BookingCard from '../../components/care/BookingCard';
import RatingCard from '../../components/care/RatingCard';
import Fetched from '../../components/ui/Fetched';
import Screen from '../../components/ui/Screen';
import {useWords} from '../../context/WordsProvider';
import {useBooking} from '../../hooks/useBookings';

export default function BookingScreen({route}) {
  const {t} = useWords();
  return (
    <Screen title={t('booking.title')}>
      <Fetched
        query={useBooking(route.params.id)}
        offline={t('booking.offline')}>
        {booking => (
          <>
            <BookingCard booking={booking} />
            {booking.actions.includes('rate') && (
              <RatingCard booking={booking} />
            )}
          </>
        )}
      </Fetched>
    </Screen>
  );
}
