import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {outcomeOf} from '../../../domain/doses/timeline';
import {eventsOfDay} from '../../../domain/doses/today';
import {useSenior} from '../../context/SeniorProvider';
import AppointmentRow from '../health/AppointmentRow';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import DoseRow from './DoseRow';

export default function DayCard({daysAhead}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {household, now, manages} = useSenior();
  const day = ['yesterday', 'today', 'tomorrow'][daysAhead + 1];
  // Of yesterday, only what may still need correcting.
  const events = eventsOfDay(household, now, daysAhead).filter(
    event =>
      daysAhead >= 0 || (event.dueAt && outcomeOf(event, now) !== 'taken'),
  );
  if (daysAhead !== 0 && events.length === 0) return null;
  return (
    <Card title={t(`today.${day}`)} testID={day}>
      {events.map(event =>
        event.dueAt ? (
          <DoseRow key={event.id} dose={event} showsState={daysAhead <= 0} />
        ) : (
          <AppointmentRow key={event.id} appointment={event} isOfDay />
        ),
      )}
      {events.length === 0 && <Text>{t('today.nothing')}</Text>}
      {events.length === 0 && manages && (
        <Button
          icon="plus"
          label={t('today.addSchedule')}
          onPress={() => navigate('MedicineEditor')}
        />
      )}
    </Card>
  );
}
