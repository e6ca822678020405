import {useState} from 'react';
import {estimateCost, isOpen} from '../../../domain/care/bookings';
import {overlaps} from '../../../domain/care/visits';
import {bookingRequest} from '../../../domain/input/care';
import BookingFacts from '../../components/care/BookingFacts';
import BookingRow from '../../components/care/BookingRow';
import Submit from '../../components/form/Submit';
import Callout from '../../components/ui/Callout';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useBookings} from '../../hooks/useBookings';
import {useEntry} from '../../hooks/useEntry';
import {useServerChange} from '../../hooks/useServer';

export default function BookingReviewScreen({navigation, route}) {
  const {t} = useWords();
  const {id: seniorId, zone: timezone} = useSenior();
  const change = useServerChange();
  const [key] = useState(useRuntime().newId);
  const {caretaker, search} = route.params;
  const {userId: caretakerId, hourlyRate, currency} = caretaker;
  const request = {
    ...search,
    caretakerId,
    estCost: estimateCost(hourlyRate, search),
  };
  const bookings = useBookings();
  const clashes = (bookings.data ?? []).filter(
    one => one.seniorId === seniorId && isOpen(one) && overlaps(one, search),
  );
  const entry = useEntry(bookingRequest, request, async values => {
    // This form has no fields, so every refusal belongs by the button.
    const {id} = await change('requestBooking', seniorId, values, key).catch(
      error => {
        throw Object.assign(error, {field: undefined});
      },
    );
    navigation.popToTop();
    navigation.navigate('Booking', {id});
  });
  return (
    <Screen
      title={t('booking.review')}
      subtitle={t('booking.with', {name: caretaker.displayName})}>
      <Card>
        {timezone && (
          <BookingFacts
            booking={{...request, hourlyRate, currency, timezone}}
          />
        )}
      </Card>
      <Text>{t('booking.whatFollows', caretaker)}</Text>
      {clashes.length > 0 && (
        <Callout testID="clash" title={t('booking.clash')}>
          {clashes.map(booking => (
            <BookingRow key={booking.id} booking={booking} />
          ))}
        </Callout>
      )}
      {bookings.isFetchedAfterMount ? (
        <Submit
          steady
          entry={entry}
          label={t(clashes.length > 0 ? 'booking.sendAnyway' : 'booking.send')}
        />
      ) : (
        <Text role="status">{t('common.loading')}</Text>
      )}
    </Screen>
  );
}
