import {useEffect} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {isBlank} from '../../../domain/input/fields';
import {MOST_SCHEDULES} from '../../../domain/input/medicine';
import {BLANK_STEP} from '../../../domain/input/scheduleForm';
import {useWords} from '../../context/WordsProvider';
import Field from '../form/Field';
import FieldRow from '../form/FieldRow';
import DoseAmountField from './DoseAmountField';

/** A taper. A blank step always waits at the end, so none has to be added. */
export default function StepsField({form, name}) {
  const {t} = useWords();
  const {fields, append} = useFieldArray({control: form.control, name});
  const steps = useWatch({control: form.control, name});
  const needsMore =
    !isBlank(steps.at(-1).amount) && steps.length < MOST_SCHEDULES;
  useEffect(() => {
    if (needsMore) append(BLANK_STEP, {shouldFocus: false});
  }, [needsMore, append]);
  return fields.map(({id}, index) => (
    <FieldRow key={id}>
      <DoseAmountField
        form={form}
        name={`${name}.${index}.amount`}
        label={t('editor.stepAmount', {no: index + 1})}
        hint={t(index === 0 ? 'editor.amountHint' : 'editor.noMoreSteps')}
      />
      <Field
        form={form}
        name={`${name}.${index}.days`}
        label={t('editor.stepDays', {no: index + 1})}
        hint={index > 0 && isBlank(steps[index]?.days) && t('editor.sameDays')}
        inputMode="numeric"
      />
    </FieldRow>
  ));
}
