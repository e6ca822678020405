import {bookingRating} from '../../../domain/input/care';
import {useWords} from '../../context/WordsProvider';
import {useEntry} from '../../hooks/useEntry';
import {useServerChange} from '../../hooks/useServer';
import {ChoiceField} from '../form/Choices';
import Field from '../form/Field';
import Submit from '../form/Submit';
import Card from '../ui/Card';

export default function RatingCard({booking}) {
  const {t} = useWords();
  const change = useServerChange();
  const entry = useEntry(bookingRating, {rating: null, review: ''}, rating =>
    change('actOnBooking', booking.id, 'rate', rating),
  );
  const options = [1, 2, 3, 4, 5].map(value => ({value, label: String(value)}));
  return (
    <Card title={t('booking.rate.title')}>
      <ChoiceField
        form={entry.form}
        name="rating"
        label={t('booking.rate.stars')}
        options={options}
      />
      <Field
        form={entry.form}
        name="review"
        label={t('booking.rate.review')}
        multiline
      />
      <Submit entry={entry} label={t('booking.rate.submit')} />
    </Card>
  );
}
