import {useTranslation} from 'react-i18next';
import {useShowProblem} from '../../context/ProblemProvider';
import {useServerChange} from '../../hooks/useServer';
import Button, {ButtonRow} from '../ui/Button';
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
      {isAsked && (
        <ButtonRow>
          <Button
            grow
            label={t('booking.accept')}
            onPress={() => act('accept')}
          />
          <Button
            grow
            tone="plain"
            label={t('booking.decline')}
            onPress={() => act('decline')}
          />
        </ButtonRow>
      )}
      {canCancel && !isAsked && (
        <ConfirmButton
          label={t('booking.cancel.label')}
          title={t('booking.cancel.title')}
          text={t('booking.cancel.text')}
          action={t('booking.cancel.action')}
          closeLabel={t('booking.cancel.keep')}
          onConfirm={() => act('cancel')}
        />
      )}
      {state === 'accepted' && !canCancel && (
        <Text muted>{t('refusal.tooLateToCancel')}</Text>
      )}
    </Card>
  );
}
