import {useNavigation} from '@react-navigation/native';
import {eventsOfDay} from '../../../domain/doses/today';
import {appointmentsBetween, newestFirst} from '../../../domain/health/log';
import {roundsOf} from '../../../domain/rounds';
import {momentText, timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useBoxStatus} from '../../hooks/useBoxStatus';
import {capitalised, roundText} from '../../utils/doseText';
import {valueText} from '../../utils/readingText';
import AsNeededRows from '../doses/AsNeededRows';
import Card from '../ui/Card';
import Row from '../ui/Row';

function TomorrowRow() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {household, zone, now} = useSenior();
  const doses = eventsOfDay(household, now, 1).filter(({dueAt}) => dueAt);
  const [first] = roundsOf(doses);
  return (
    first && (
      <Row
        testID="tomorrow-row"
        icon="weather-sunset-up"
        title={t('today.tomorrowFrom', {time: timeText(first.dueAt, zone)})}
        detail={roundText(doses, now)}
        onPress={() => navigate('Tomorrow')}
      />
    )
  );
}

function BoxRow() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {line, isConnected} = useBoxStatus();
  return (
    <Row
      icon="archive-lock"
      tone={isConnected ? 'good' : 'plain'}
      title={t('box.status')}
      detail={line}
      onPress={() => navigate('Box')}
    />
  );
}

/** Tomorrow, the box, the next appointment and the latest reading, a row each. */
export default function GlanceCard() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {household, zone, now} = useSenior();
  const [next] = appointmentsBetween(household, now);
  const [reading] = newestFirst(household.readings);
  const when = at => capitalised(momentText(at, zone, now));
  return (
    <Card isList>
      <AsNeededRows />
      <TomorrowRow />
      {household.box && <BoxRow />}
      <Row
        testID="next-appointment"
        icon="calendar"
        title={t('appointment.list')}
        detail={
          next
            ? `${next.title} · ${when(next.at)}`
            : t('appointment.count', {count: 0})
        }
        onPress={() => navigate('Appointments')}
      />
      {reading && (
        <Row
          testID="latest-reading"
          icon="heart-pulse"
          title={`${t(`reading.${reading.type}`)} ${valueText(reading)}`}
          detail={when(reading.at)}
          onPress={() => navigate('Health')}
        />
      )}
    </Card>
  );
}
