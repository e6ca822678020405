import {useNavigation} from '@react-navigation/native';
import {momentText, timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {capitalised} from '../../utils/doseText';

import Row from '../ui/Row';

export default function AppointmentRow({appointment, isOfDay}) {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {zone, now, manages} = useSenior();
  const {at, title, place, kind} = appointment;
  const when = isOfDay
    ? timeText(at, zone)
    : capitalised(momentText(at, zone, now));
  return (
    <Row
      icon={kind === 'doctor' ? 'doctor' : 'stethoscope'}
      title={when}
      detail={[title, place, !isOfDay && t(`appointment.kind.${kind}`)]
        .filter(Boolean)
        .join(' · ')}
      onPress={
        manages
          ? () => navigate('AppointmentEditor', {entry: appointment})
          : undefined
      }
    />
  );
}
