import {useFormState, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {timeOfDay} from '../../../domain/input/fields';
import {wallTimeText} from '../../../domain/wording/clock';
import {useWords} from '../../context/WordsProvider';
import DateField from './DateField';
import Field from './Field';
import {ErrorText} from './Labelled';

const PARTS_OF_DAY = [
  ['05', 'night'],
  ['12', 'morning'],
  ['18', 'afternoon'],
  ['24', 'evening'],
];

/** A time is read back with its part of the day, so that "8" cannot mislead. */
export function TimeField({form, name, label, blankHint, ...field}) {
  const {t} = useWords();
  const {data: time} = timeOfDay.safeParse(
    useWatch({control: form.control, name}),
  );
  const [, part] = PARTS_OF_DAY.find(([end]) => time < end) ?? [];
  const hint = time
    ? t(`editor.${part}`, {time: wallTimeText(time)})
    : (blankHint ?? t('editor.timeHint'));
  return (
    <Field
      form={form}
      name={name}
      label={label}
      hint={hint}
      autoCapitalize="none"
      {...field}
    />
  );
}

export default function MomentField({
  form,
  name,
  dateLabel,
  timeLabel,
  timeHint,
  earliest,
}) {
  const {t} = useWords();
  const {errors} = useFormState({control: form.control, name});
  return (
    <View className="gap-3">
      <DateField
        form={form}
        name={`${name}.date`}
        label={dateLabel ?? t('log.date')}
        hint={t(earliest ? 'editor.dateHint' : 'log.dateHint')}
        earliest={earliest}
      />
      <TimeField
        form={form}
        name={`${name}.time`}
        label={timeLabel ?? t('editor.time')}
        blankHint={timeHint}
      />
      <ErrorText error={errors[name]} />
    </View>
  );
}
