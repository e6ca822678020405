import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {appointmentsBetween} from '../../../domain/health/log';
import {useSenior} from '../../context/SeniorProvider';
import AppointmentRow from '../health/AppointmentRow';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';

export default function AppointmentCard() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {household, now} = useSenior();
  const [next] = appointmentsBetween(household, now);
  return (
    <Card title={t('appointment.next')} testID="next-appointment">
      {next ? (
        <AppointmentRow appointment={next} />
      ) : (
        <Text muted>{t('appointment.count', {count: 0})}</Text>
      )}
      <Button
        tone="info"
        icon="calendar"
        label={t('appointment.list')}
        onPress={() => navigate('Appointments')}
      />
    </Card>
  );
}
