import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dosesOfDay} from '../../../domain/doses/today';
import {doseLabel} from '../../../domain/reminders';
import {timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {doseBadge, historyText} from '../../utils/doseText';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import DoseDetails from './DoseDetails';

export default function DayCard({daysAhead}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {household, zone, now} = useSenior();
  const [openId, setOpenId] = useState(null);
  const doses = dosesOfDay(household, now, daysAhead);
  const open = doses.find(({id}) => id === openId);
  const labelOf = dose => doseLabel(household.medicines[dose.medicineId]);
  const day = daysAhead === 0 ? 'today' : 'tomorrow';
  if (daysAhead > 0 && doses.length === 0) return null;
  return (
    <Card title={t(`today.${day}`)} testID={day}>
      {doses.map(dose => (
        <Row
          key={dose.id}
          title={`${timeText(dose.dueAt, zone)} · ${labelOf(dose)}`}
          detail={historyText(household, dose, now)}
          onPress={() => setOpenId(dose.id)}>
          {(daysAhead === 0 || dose.report) && (
            <Badge {...doseBadge(dose, now)} />
          )}
        </Row>
      ))}
      {doses.length === 0 && (
        <>
          <Text>{t('today.nothing')}</Text>
          <Button
            icon="plus"
            label={t('today.addSchedule')}
            onPress={() => navigate('MedicineEditor')}
          />
        </>
      )}
      {open && (
        <Sheet title={labelOf(open)} onClose={() => setOpenId(null)}>
          <DoseDetails dose={open} />
        </Sheet>
      )}
    </Card>
  );
}
