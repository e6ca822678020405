import {useNavigation} from '@react-navigation/native';
import {visitsDuring} from '../../../domain/care/visits';
import {isExtra, isTaken} from '../../../domain/doses/timeline';
import {eventsOfDay, hasPausedDose} from '../../../domain/doses/today';
import {roundsOf} from '../../../domain/rounds';
import {localDay, startOfDay} from '../../../domain/time';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import VisitRow from '../care/VisitRow';
import RoundRow from '../doses/RoundRow';
import AppointmentRow from '../health/AppointmentRow';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';

function EmptyDay({day}) {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {household, manages} = useSenior();
  // Offering a schedule then would invite entering the same medicines again.
  if (
    Object.values(household.medicines).some(one =>
      hasPausedDose(household, one, day),
    )
  )
    return <Text>{t('today.paused')}</Text>;
  return (
    <>
      <Text>{t('today.nothing')}</Text>
      {manages && (
        <Button
          icon="plus"
          label={t('today.addSchedule')}
          onPress={() => navigate('MedicineEditor')}
        />
      )}
    </>
  );
}

const momentOf = ({dueAt, at, start}) => dueAt ?? at ?? start;

/** The timeline of the senior's today (0) or tomorrow (1), by round. */
export default function DayCard({daysAhead}) {
  const {t} = useWords();
  const {household, zone, now} = useSenior();
  const day = daysAhead === 0 ? 'today' : 'tomorrow';
  const events = eventsOfDay(household, now, daysAhead);
  const doses = events.filter(({dueAt}) => dueAt);
  const planned = doses.filter(dose => !isExtra(dose));
  const [start, end] = [daysAhead, daysAhead + 1].map(days =>
    startOfDay(localDay(now, zone) + days, zone),
  );
  const rows = [
    ...roundsOf(doses),
    ...events.filter(({at}) => at),
    ...visitsDuring(household, {start, end}),
  ].sort((a, b) => momentOf(a) - momentOf(b));
  const progress = {taken: planned.filter(isTaken).length, all: planned.length};
  return (
    <Card
      isList
      title={t(`today.${day}`)}
      note={
        daysAhead === 0 && progress.all > 0 && t('today.progress', progress)
      }
      testID={day}>
      {rows.map(row =>
        row.doses ? (
          <RoundRow key={row.id} round={row} />
        ) : row.start ? (
          <VisitRow key={row.id} visit={row} day={{start, end}} />
        ) : (
          <AppointmentRow key={row.id} appointment={row} isOfDay />
        ),
      )}
      {rows.length === 0 && <EmptyDay day={localDay(now, zone) + daysAhead} />}
    </Card>
  );
}
