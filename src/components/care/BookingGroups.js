import {useWords} from '../../context/WordsProvider';
import Card from '../ui/Card';
import BookingRow from './BookingRow';

const AHEAD = ['requested', 'accepted'];

export default function BookingGroups({bookings, states}) {
  const {t} = useWords();
  return states.map(state => {
    const group = bookings.filter(booking => booking.state === state);
    // What lies ahead is listed soonest first, and the past latest first.
    if (AHEAD.includes(state)) group.reverse();
    return (
      group.length > 0 && (
        <Card
          key={state}
          title={t(`booking.group.${state}`)}
          testID={`bookings-${state}`}>
          {group.map(booking => (
            <BookingRow key={booking.id} booking={booking} />
          ))}
        </Card>
      )
    );
  });
}
