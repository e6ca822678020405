import {useFieldArray, useFormState, useWatch} from 'react-hook-form';
import {COMPARTMENTS} from '../../../domain/box/compartments';
import {UNITS} from '../../../domain/input/amount';
import {MOST_SCHEDULES} from '../../../domain/input/medicine';
import {blankPattern} from '../../../domain/input/scheduleForm';
import {useWords} from '../../context/WordsProvider';
import AmountField from '../form/AmountField';
import {ChoiceField} from '../form/Choices';
import Disclosure from '../form/Disclosure';
import Field from '../form/Field';
import PickField from '../form/PickField';
import Button from '../ui/Button';
import Card from '../ui/Card';
import PatternCard from './PatternCard';

const RARE = ['refillAt', 'spare', 'form', 'rxcui'];

export default function MedicineFields({form, isNew, needsDates}) {
  const {t} = useWords();
  const {control} = form;
  const patterns = useFieldArray({control, name: 'patterns'});
  const [unit, repeat] = useWatch({
    control,
    name: ['unit', 'patterns.0.repeat'],
  });
  const {errors} = useFormState({control});
  const isAlone = patterns.fields.length === 1;
  const words = name => ({
    form,
    name,
    label: t(`editor.${name}`),
    hint: t(`editor.${name}Hint`, ''),
  });
  const compartments = [
    ...COMPARTMENTS.map(no => ({
      value: no,
      label: String(no),
      name: t('box.compartment', {no}),
    })),
    {value: null, label: t('editor.noCompartment')},
  ];
  return (
    <>
      <Card title={t('editor.what')}>
        <Field {...words('name')} autoFocus={isNew} />
        <Field {...words('strength')} />
        <Field {...words('instructions')} />
        <PickField
          icon="pill"
          label={t('editor.unit')}
          value={unit}
          onChange={chosen =>
            form.setValue('unit', chosen, {shouldDirty: true})
          }
          options={UNITS.map(value => ({
            value,
            label: t(`editor.units.${value}`),
            detail: t(`editor.units.${value}Hint`, ''),
          }))}
        />
      </Card>
      {patterns.fields.map(({id}, index) => (
        <PatternCard key={id} {...{form, index, isAlone, needsDates}}>
          {!isAlone && (
            <Button
              steady
              tone="plain"
              icon="minus"
              label={t('editor.removeSchedule', {no: index + 1})}
              onPress={() => patterns.remove(index)}
            />
          )}
        </PatternCard>
      ))}
      <Card title={t('editor.where')}>
        <AmountField
          {...words('stock')}
          unit={unit}
          keyboardType="decimal-pad"
        />
        <ChoiceField {...words('compartment')} options={compartments} />
      </Card>
      <Disclosure
        label={t('editor.more')}
        isOpen={RARE.some(name => errors[name])}>
        <Card title={t('editor.more')}>
          <AmountField
            {...words('refillAt')}
            unit={unit}
            keyboardType="decimal-pad"
          />
          <AmountField
            {...words('spare')}
            unit={unit}
            keyboardType="decimal-pad"
          />
          <Field {...words('form')} />
          <Field {...words('rxcui')} inputMode="numeric" />
          {repeat !== 'asNeeded' && patterns.fields.length < MOST_SCHEDULES && (
            <Button
              tone="info"
              icon="plus"
              label={t('editor.addSchedule')}
              onPress={() =>
                patterns.append(blankPattern(), {
                  focusName: `patterns.${patterns.fields.length}.times.0.time`,
                })
              }
            />
          )}
        </Card>
      </Disclosure>
    </>
  );
}
