import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isLow} from '../../../domain/medicines/stock';
import {doseLabel} from '../../../domain/reminders';
import {useSenior} from '../../context/SeniorProvider';
import {scheduleText, stockText} from '../../utils/medicineText';
import Badge from '../ui/Badge';
import Button, {ButtonRow} from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import RefillButton from './RefillButton';

export default function MedicineCard({medicine}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {household, now} = useSenior();
  const {id, active, compartment: no} = medicine;
  return (
    <Card title={doseLabel(medicine)} testID="medicine">
      {!active && (
        <Badge tone="plain" icon="stop-circle" label={t('medicine.stopped')} />
      )}
      {no && (
        <Badge tone="info" icon="archive" label={t('box.compartment', {no})} />
      )}
      {isLow(medicine) && (
        <Badge tone="warn" icon="alert" label={t('medicine.low')} />
      )}
      {active && <Text>{scheduleText(household, medicine, now)}</Text>}
      <Text muted>{stockText(household, medicine, now)}</Text>
      <ButtonRow>
        <Button
          grow
          tone="info"
          icon="pencil"
          label={t(active ? 'medicine.edit' : 'medicine.restart')}
          aria-label={`${t(active ? 'medicine.edit' : 'medicine.restart')} ${medicine.name}`}
          onPress={() => navigate('MedicineEditor', {id})}
        />
        {active && <RefillButton medicine={medicine} />}
        <Button
          grow
          tone="info"
          icon="information"
          label={t('info.button')}
          aria-label={t('info.named', medicine)}
          onPress={() => navigate('MedicineInfo', {id})}
        />
      </ButtonRow>
    </Card>
  );
}
