import {useState} from 'react';
import {lastTaken} from '../../../domain/doses/timeline';
import {
  asItStands,
  currentMedicines,
} from '../../../domain/medicines/prescriptions';
import {DAY} from '../../../domain/time';
import {nameText} from '../../../domain/wording/amounts';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {UNIT_ICONS} from '../../utils/doseText';
import {asNeededText} from '../../utils/medicineText';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import ExtraDoseForm from './ExtraDoseForm';

export default function AsNeededRows() {
  const {t} = useWords();
  const {household, now} = useSenior();
  const [openId, setOpenId] = useState(null);
  const medicines = currentMedicines(household, now)
    .map(medicine => asItStands(medicine, now))
    .filter(({asNeeded}) => asNeeded);
  const open = medicines.find(({id}) => id === openId);
  const close = () => setOpenId(null);
  const isRecent = ({id}) => lastTaken(household, id)?.report.at > now - DAY;
  return (
    <>
      {medicines.map(medicine => (
        <Row
          key={medicine.id}
          testID="as-needed"
          icon={UNIT_ICONS[medicine.unit]}
          title={nameText(medicine)}
          detail={
            isRecent(medicine)
              ? asNeededText(household, medicine, now)
              : t('extra.asNeeded')
          }
          onPress={() => setOpenId(medicine.id)}
        />
      ))}
      {open && (
        <Sheet title={nameText(open)} onClose={close}>
          <ExtraDoseForm medicine={open} onDone={close} />
        </Sheet>
      )}
    </>
  );
}
