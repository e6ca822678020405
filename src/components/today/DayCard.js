import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {outcomeOf} from '../../../domain/doses/timeline';
import {eventsOfDay} from '../../../domain/doses/today';
import {labelOfDose} from '../../../domain/reminders';
import {timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {doseBadge, historyText} from '../../utils/doseText';
import AppointmentRow from '../health/AppointmentRow';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import DoseDetails from './DoseDetails';

function DoseRow({dose, showsState}) {
  const {household, zone, now} = useSenior();
  const [isOpen, setOpen] = useState(false);
  const label = labelOfDose(household, dose);
  return (
    <>
      <Row
        title={`${timeText(dose.dueAt, zone)} · ${label}`}
        detail={historyText(household, dose, now)}
        onPress={() => setOpen(true)}>
        {(showsState || dose.report) && <Badge {...doseBadge(dose, now)} />}
      </Row>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DoseDetails dose={dose} />
        </Sheet>
      )}
    </>
  );
}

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
