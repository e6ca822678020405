import {useTranslation} from 'react-i18next';
import {useBookings} from '../../hooks/useBookings';
import BookingCard from '../care/BookingCard';
import BookingGroups from '../care/BookingGroups';
import Fetched from '../ui/Fetched';
import Text from '../ui/Text';

export default function OpenBookings() {
  const {t} = useTranslation();
  return (
    <Fetched query={useBookings()} offline={t('booking.offline')}>
      {bookings => {
        const requests = bookings
          .filter(({state}) => state === 'requested')
          .reverse();
        return (
          <>
            <Text variant="heading">
              {t('work.requests', {count: requests.length})}
            </Text>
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
