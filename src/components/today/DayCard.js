import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isExtra, isTaken} from '../../../domain/doses/timeline';
import {eventsOfDay} from '../../../domain/doses/today';
import {roundsOf} from '../../../domain/rounds';
import {useSenior} from '../../context/SeniorProvider';
import RoundRow from '../doses/RoundRow';
import AppointmentRow from '../health/AppointmentRow';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';

/** The timeline of the senior's today (0) or tomorrow (1), by round. */
export default function DayCard({daysAhead}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {household, now, manages} = useSenior();
  const day = daysAhead === 0 ? 'today' : 'tomorrow';
  const events = eventsOfDay(household, now, daysAhead);
  const doses = events.filter(({dueAt}) => dueAt);
  const planned = doses.filter(dose => !isExtra(dose));
  const rows = [...roundsOf(doses), ...events.filter(({at}) => at)].sort(
    (a, b) => (a.dueAt ?? a.at) - (b.dueAt ?? b.at),
  );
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
        ) : (
          <AppointmentRow key={row.id} appointment={row} isOfDay />
        ),
      )}
      {rows.length === 0 && <Text>{t('today.nothing')}</Text>}
      {rows.length === 0 && manages && (
        <Button
          icon="plus"
          label={t('today.addSchedule')}
          onPress={() => navigate('MedicineEditor')}
        />
      )}
    </Card>
  );
}
