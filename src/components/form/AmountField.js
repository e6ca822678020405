import {useWatch} from 'react-hook-form';
import {splitUnit, stockCount} from '../../../domain/input/amount';
import {amountText} from '../../../domain/wording/amounts';
import Field from './Field';

/** An amount, read back with its unit. The full keyboard has "/" for a fraction. */
export default function AmountField({form, name, unit, hint, ...field}) {
  const {number} = splitUnit(useWatch({control: form.control, name}));
  const {data: amount} = stockCount.safeParse(number);
  return (
    <Field
      form={form}
      name={name}
      hint={amount === undefined ? hint : amountText({amount, unit})}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      selectTextOnFocus
      {...field}
    />
  );
}
