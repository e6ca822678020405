import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {pillsEntry} from '../../../domain/input/medicine';
import {useSenior} from '../../context/SeniorProvider';
import {useEntry} from '../../hooks/useEntry';
import {useStartRefill} from '../../hooks/useStartRefill';
import Field from '../form/Field';
import Submit from '../form/Submit';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';

function AddPillsSheet({medicine, onClose}) {
  const {t} = useTranslation();
  const {copy} = useSenior();
  const entry = useEntry(pillsEntry, {pills: ''}, async ({pills}) => {
    await copy.write('moveStock', {
      medicineId: medicine.id,
      kind: 'refill',
      pills,
    });
    onClose();
  });
  return (
    <Sheet
      title={t('refill.named', medicine)}
      closeLabel={t('common.cancel')}
      onClose={onClose}>
      <Field
        form={entry.form}
        name="pills"
        label={t('refill.added')}
        hint={t('medicine.left', {count: medicine.stock})}
        inputMode="numeric"
        autoFocus
      />
      <Submit entry={entry} label={t('refill.add')} />
    </Sheet>
  );
}

/** A medicine in the box gets the guided refill; any other, a simple count. */
export default function RefillButton({medicine, tone = 'info'}) {
  const {t} = useTranslation();
  const {box} = useSenior().household;
  const startRefill = useStartRefill();
  const [isAdding, setAdding] = useState(false);
  const no = box && medicine.compartment;
  return (
    <>
      <Button
        grow
        tone={tone}
        icon="pill-multiple"
        label={t('refill.title')}
        aria-label={t('refill.named', medicine)}
        steady
        onPress={() => (no ? startRefill(no) : setAdding(true))}
      />
      {isAdding && (
        <AddPillsSheet medicine={medicine} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
