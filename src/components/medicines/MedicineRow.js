import {useState} from 'react';
import {isPaused} from '../../../domain/doses/timeline';
import {stockNeed} from '../../../domain/medicines/forecast';
import {plannedChange, statusOf} from '../../../domain/medicines/prescriptions';
import {nameText} from '../../../domain/wording/amounts';
import {dosingText} from '../../../domain/wording/prescription';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {UNIT_ICONS} from '../../utils/doseText';
import {supplyText} from '../../utils/medicineText';
import Badge from '../ui/Badge';
import Row from '../ui/Row';
import Text from '../ui/Text';
import MedicineSheet from './MedicineSheet';

export default function MedicineRow({medicine}) {
  const {t} = useWords();
  const {household, now} = useSenior();
  const [isOpen, setOpen] = useState(false);
  const {id, unit, stock, compartment} = medicine;
  const status = statusOf(medicine, now);
  const isCurrent = status === 'current';
  const badge = (tone, icon, key) => (
    <Badge tone={tone} icon={icon} label={t(`medicine.${key}`)} />
  );
  return (
    <>
      <Row
        testID="medicine"
        icon={UNIT_ICONS[unit]}
        tone={isCurrent ? 'info' : 'plain'}
        title={nameText(medicine)}
        detail={isCurrent ? dosingText(medicine, now) : t(`medicine.${status}`)}
        onPress={() => setOpen(true)}>
        {isCurrent && (compartment || stock !== null) && (
          <Text muted>{supplyText(medicine)}</Text>
        )}
        {stockNeed(household, medicine, now) && badge('warn', 'alert', 'low')}
        {isCurrent &&
          isPaused(household, id, now) &&
          badge('plain', 'pause', 'paused')}
        {plannedChange(medicine, now) &&
          badge('info', 'calendar', 'changePlanned')}
      </Row>
      {isOpen && (
        <MedicineSheet medicine={medicine} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
