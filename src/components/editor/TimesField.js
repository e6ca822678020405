import {useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {View} from 'react-native';
import {MOST_TIMES} from '../../../domain/input/medicine';
import {useWords} from '../../context/WordsProvider';
import FieldRow from '../form/FieldRow';
import {TimeField} from '../form/MomentField';
import Button from '../ui/Button';
import DoseAmountField from './DoseAmountField';

export default function TimesField({form, name, hasAmounts}) {
  const {t} = useWords();
  const {fields, append, remove} = useFieldArray({control: form.control, name});
  const [addedAt, setAddedAt] = useState(null);
  const numbered = (key, index) =>
    t(index === 0 ? `editor.${key}` : `editor.${key}No`, {no: index + 1});

  function add() {
    const {amount} = form.getValues(name).at(-1);
    setAddedAt(fields.length);
    append({time: '', amount}, {shouldFocus: false});
  }

  return (
    <>
      {fields.map(({id}, index) => (
        <View key={id} className="gap-2">
          <FieldRow>
            <TimeField
              form={form}
              name={`${name}.${index}.time`}
              label={numbered('time', index)}
              autoFocus={index === addedAt}
            />
            {hasAmounts && (
              <DoseAmountField
                form={form}
                name={`${name}.${index}.amount`}
                label={numbered('amount', index)}
              />
            )}
          </FieldRow>
          {fields.length > 1 && (
            <Button
              steady
              tone="plain"
              icon="minus"
              label={t('editor.removeTime', {no: index + 1})}
              onPress={() => remove(index)}
            />
          )}
        </View>
      ))}
      {fields.length < MOST_TIMES && (
        <Button
          tone="info"
          icon="plus"
          label={t('editor.addTime')}
          onPress={add}
        />
      )}
    </>
  );
}
