import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {dateFrom} from '../../../domain/input/fields';
import {dayOfDate} from '../../../domain/time';
import {fullDateText} from '../../../domain/wording/clock';
import DatePicker from './DatePicker';
import Field from './Field';

/** A date that is typed or picked, and read back. With `earliest`, it needs no year. */
export default function DateField({form, name, label, hint, earliest}) {
  const date = dateFrom(earliest).safeParse(
    useWatch({control: form.control, name}),
  ).data;
  const pick = value =>
    form.setValue(name, value, {shouldDirty: true, shouldValidate: true});
  return (
    <View className="gap-2">
      <Field
        form={form}
        name={name}
        label={label}
        hint={date ? fullDateText(dayOfDate(date)) : hint}
      />
      <DatePicker label={label} date={date} onPick={pick} />
    </View>
  );
}
