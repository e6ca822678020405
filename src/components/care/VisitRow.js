import {useNavigation} from '@react-navigation/native';
import {momentText, timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import Row from '../ui/Row';

/** A caretaker's visit, in the timeline of a `day` that it may begin before or outlast. */
export default function VisitRow({visit, day}) {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {zone, now, manages} = useSenior();
  const {id, start, end, caretakerName: name} = visit;
  const until =
    end < day.end ? timeText(end, zone) : momentText(end, zone, now);
  return (
    <Row
      icon="hand-heart"
      title={start < day.start ? t('visit.goesOn') : timeText(start, zone)}
      detail={t('visit.until', {name, until})}
      onPress={manages ? () => navigate('Booking', {id}) : undefined}
    />
  );
}
