import {useTranslation} from 'react-i18next';
import {spanText} from '../../../domain/wording/clock';
import {useShowProblem} from '../../context/ProblemProvider';
import {useServerChange} from '../../hooks/useServer';
import Card from '../ui/Card';
import ConfirmButton from '../ui/Confirm';
import Row from '../ui/Row';
import Text from '../ui/Text';
import BookingFacts from './BookingFacts';
import {BookingBadge, useBookingTitle} from './BookingRow';

export default function BookingCard({booking}) {
  const {t} = useTranslation();
  const change = useServerChange();
  const showProblem = useShowProblem();
  const {id, state, actions, contact, rating, review} = booking;
  const act = action => change('actOnBooking', id, action).catch(showProblem);
  const isAsked = actions.includes('accept');
  const canCancel = actions.includes('cancel');
  return (
    <Card title={useBookingTitle(booking)} testID="booking">
      <BookingBadge booking={booking} />
      <BookingFacts booking={booking} />
      {contact && (
        <Row
          icon="card-account-phone"
          title={t('booking.contact')}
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
      {state === 'accepted' && !canCancel && (
        <Text muted>{t('refusal.tooLateToCancel')}</Text>
      )}
    </Card>
  );
}
