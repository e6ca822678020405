import {hoursOf} from '../../../domain/care/bookings';
import {spanText} from '../../../domain/wording/clock';
import {useWords} from '../../context/WordsProvider';
import {rateText, servicesText} from '../../utils/careText';
import {moneyText, numberText} from '../../utils/numberText';
import Row from '../ui/Row';

export default function BookingFacts({booking}) {
  const {t} = useWords();
  const hours = hoursOf(booking);
  return (
    <>
      <Row
        icon="clock-outline"
        title={t('booking.hours', {hours: numberText(hours)})}
        detail={spanText(booking, booking.timezone)}
      />
      <Row
        icon="hand-heart"
        title={servicesText(booking)}
        detail={booking.needs}
      />
      <Row
        icon="cash"
        title={t('booking.estimate', {
          cost: moneyText(booking.estCost, booking.currency),
        })}
        detail={`${rateText(booking)}. ${t('booking.payment')}`}
      />
    </>
  );
}
