import {appointmentsBetween} from '../../../domain/health/log';
import AppointmentRow from '../../components/health/AppointmentRow';
import CalendarButton from '../../components/health/CalendarButton';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useWhose} from '../../hooks/useWhose';

export default function AppointmentsScreen({navigation}) {
  const {t} = useWords();
  const {household, now} = useSenior();
  const whose = useWhose();
  const coming = appointmentsBetween(household, now);
  const past = appointmentsBetween(household, 0, now).reverse();
  return (
    <Screen
      title={t('appointment.list')}
      subtitle={whose(t('appointment.count', {count: coming.length}))}>
      <Button
        icon="plus"
        label={t('log.addAppointment')}
        onPress={() => navigation.navigate('AppointmentEditor')}
      />
      {coming.map(appointment => (
        <Card key={appointment.id}>
          <AppointmentRow appointment={appointment} />
          <CalendarButton appointment={appointment} />
        </Card>
      ))}
      {past.length > 0 && (
        <Card title={t('appointment.past')}>
          {past.map(appointment => (
            <AppointmentRow key={appointment.id} appointment={appointment} />
          ))}
        </Card>
      )}
    </Screen>
  );
}
