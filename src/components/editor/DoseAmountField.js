import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {splitUnit} from '../../../domain/input/amount';
import {useWords} from '../../context/WordsProvider';
import AmountField from '../form/AmountField';

/** "12 units" can be typed as the label has it, which also chooses the unit. */
export default function DoseAmountField({form, name, ...field}) {
  const {t} = useWords();
  const [typed, unit] = useWatch({control: form.control, name: [name, 'unit']});
  const typedUnit = splitUnit(typed).unit;
  useEffect(() => {
    if (typedUnit) form.setValue('unit', typedUnit, {shouldDirty: true});
  }, [form, typedUnit]);
  return (
    <AmountField
      form={form}
      name={name}
      unit={unit}
      hint={t('editor.amountHint')}
      {...field}
    />
  );
}
