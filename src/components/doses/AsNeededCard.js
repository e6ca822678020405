import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  asItStands,
  currentMedicines,
} from '../../../domain/medicines/prescriptions';
import {nameText} from '../../../domain/wording/amounts';
import {useSenior} from '../../context/SeniorProvider';
import {UNIT_ICONS} from '../../utils/doseText';
import {asNeededText} from '../../utils/medicineText';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import ExtraDoseForm from './ExtraDoseForm';

export default function AsNeededCard() {
  const {t} = useTranslation();
  const {household, now} = useSenior();
  const [openId, setOpenId] = useState(null);
  const medicines = currentMedicines(household, now)
    .map(medicine => asItStands(medicine, now))
    .filter(({asNeeded}) => asNeeded);
  const open = medicines.find(({id}) => id === openId);
  const close = () => setOpenId(null);
  if (medicines.length === 0) return null;
  return (
    <Card title={t('extra.asNeeded')} testID="as-needed">
      {medicines.map(medicine => (
        <Row
          key={medicine.id}
          icon={UNIT_ICONS[medicine.unit]}
          title={nameText(medicine)}
          detail={asNeededText(household, medicine, now)}
          onPress={() => setOpenId(medicine.id)}
        />
      ))}
      {open && (
        <Sheet title={nameText(open)} onClose={close}>
          <ExtraDoseForm medicine={open} onDone={close} />
        </Sheet>
      )}
    </Card>
  );
}
