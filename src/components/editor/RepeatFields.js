import {useWatch} from 'react-hook-form';
import {weekdayText} from '../../../domain/wording/clock';
import {useWords} from '../../context/WordsProvider';
import AmountField from '../form/AmountField';
import {ChoiceField} from '../form/Choices';
import Field from '../form/Field';
import FieldRow from '../form/FieldRow';
import DoseAmountField from './DoseAmountField';
import StepsField from './StepsField';

const WEEK = [1, 2, 3, 4, 5, 6, 0];
const WEEK_IN_PAIRS = [[1, 2], [3, 4], [5, 6], [0]];

function Weekdays({form, name}) {
  const {t} = useWords();
  return (
    <ChoiceField
      form={form}
      name={`${name}.days`}
      several
      label={t('editor.whichDays')}
      options={WEEK.map(value => ({value, label: weekdayText(value)}))}
    />
  );
}

function WeekAmounts({form, name}) {
  const {t} = useWords();
  return WEEK_IN_PAIRS.map(days => (
    <FieldRow key={days[0]}>
      {days.map(day => (
        <DoseAmountField
          key={day}
          form={form}
          name={`${name}.weekAmounts.${day}`}
          label={weekdayText(day)}
          hint={t('editor.zeroForNone')}
        />
      ))}
    </FieldRow>
  ));
}

function Interval({form, name, repeat}) {
  const {t} = useWords();
  return (
    <Field
      form={form}
      name={`${name}.every`}
      label={t(`editor.${repeat}`)}
      hint={t(`editor.${repeat}Hint`)}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}

function Limits({form, name}) {
  const {t} = useWords();
  const unit = useWatch({control: form.control, name: 'unit'});
  return (
    <>
      <DoseAmountField
        form={form}
        name={`${name}.times.0.amount`}
        label={t('editor.amount')}
      />
      <Field
        form={form}
        name="gapHours"
        label={t('editor.gapHours')}
        hint={t('editor.noLimit')}
        inputMode="decimal"
      />
      <AmountField
        form={form}
        name="mostPerDay"
        unit={unit}
        label={t('editor.mostPerDay')}
        hint={t('editor.noLimit')}
      />
    </>
  );
}

const FIELDS = {
  weekdays: Weekdays,
  byWeekday: WeekAmounts,
  everyDays: Interval,
  everyMonths: Interval,
  steps: ({form, name}) => <StepsField form={form} name={`${name}.steps`} />,
  asNeeded: Limits,
};

/** The fields that only one way of repeating has. */
export default function RepeatFields(props) {
  const Fields = FIELDS[props.repeat];
  return Fields && <Fields {...props} />;
}
