import {useWords} from '../../context/WordsProvider';
import {useBookings} from '../../hooks/useBookings';
import BookingCard from '../care/BookingCard';
import BookingGroups from '../care/BookingGroups';
import Fetched from '../ui/Fetched';
import Text from '../ui/Text';

/** A caretaker who is not `isListed` in searches expects no requests. */
export default function OpenBookings({isListed}) {
  const {t} = useWords();
  return (
    <Fetched query={useBookings()} offline={t('booking.offline')}>
      {bookings => {
        const requests = bookings
          .filter(({state}) => state === 'requested')
          .reverse();
        return (
          <>
            {(isListed || requests.length > 0) && (
              <Text variant="heading">
                {t('work.requests', {count: requests.length})}
              </Text>
            )}
            {requests.map(booking => (
              <BookingCard key={booking.id} booking={booking} />
            ))}
            <BookingGroups
              bookings={bookings}
              states={['active', 'accepted']}
            />
          </>
        );
      }}
    </Fetched>
  );
}
