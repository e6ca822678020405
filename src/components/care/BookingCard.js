import {spanText} from '../../../domain/wording/clock';
import {useShowProblem} from '../../context/ProblemProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useServerChange} from '../../hooks/useServer';
import Card from '../ui/Card';
import ConfirmButton from '../ui/Confirm';
import Row from '../ui/Row';
import Text from '../ui/Text';
import BookingFacts from './BookingFacts';
import {BookingBadge, useBookingTitle} from './BookingRow';

export default function BookingCard({booking}) {
  const {t} = useWords();
  const change = useServerChange();
  const showProblem = useShowProblem();
  const {id, state, actions, town, contact, contactName, rating, review} =
    booking;
  const act = action => change('actOnBooking', id, action).catch(showProblem);
  const isCaretaker = useAccount().user?.role === 'caretaker';
  const isAsked = actions.includes('accept');
  const canCancel = actions.includes('cancel');
  return (
    <Card title={useBookingTitle(booking)} testID="booking">
      <BookingBadge booking={booking} />
      <BookingFacts booking={booking} />
      {isCaretaker && Boolean(town) && (
        <Row
          icon="map-marker"
          title={town}
          detail={state === 'accepted' && t('booking.askAddress')}
        />
      )}
      {contact && (
        <Row
          icon="card-account-phone"
          title={t('booking.contact', {name: contactName})}
          detail={contact}
        />
      )}
      {rating && (
        <Row icon="star" title={t('booking.rated', {rating})} detail={review} />
      )}
      {(isAsked
        ? ['accept', 'decline']
        : actions.filter(action => action === 'cancel')
      ).map(action => (
        <ConfirmButton
          key={action}
          isMain={action === 'accept'}
          label={t(`booking.${action}.label`)}
          title={t(`booking.${action}.title`)}
          text={`${spanText(booking, booking.timezone)}. ${t('booking.otherSideTold')}`}
          action={t(`booking.${action}.action`)}
          closeLabel={t('booking.goBack')}
          onConfirm={() => act(action)}
        />
      ))}
      {state === 'requested' && !canCancel && !isAsked && (
        <Text muted>{t('booking.tooLateToWithdraw')}</Text>
      )}
      {state === 'accepted' && !canCancel && (
        <Text muted>{t('refusal.tooLateToCancel')}</Text>
      )}
    </Card>
  );
}
