import {useWatch} from 'react-hook-form';
import {EVERY_DAY} from '../../../domain/input/medicine';
import {
  REPEATS,
  countsFromStart,
  hasAmountPerTime,
} from '../../../domain/input/scheduleForm';
import {useWords} from '../../context/WordsProvider';
import {useDates} from '../../hooks/useDates';
import DateField from '../form/DateField';
import Disclosure from '../form/Disclosure';
import PickField from '../form/PickField';
import Card from '../ui/Card';
import RepeatFields from './RepeatFields';
import TimesField from './TimesField';

const FIRST_INTERVAL = {everyDays: '2', everyMonths: '1'};

/** One way in which a medicine is taken: its times, amounts, days and dates. */
export default function PatternCard({
  form,
  index,
  isAlone,
  needsDates,
  children,
}) {
  const {t} = useWords();
  const {today} = useDates();
  const name = `patterns.${index}`;
  const {repeat, startDate, endDate} = useWatch({control: form.control, name});

  function chooseRepeat(chosen) {
    const set = (key, value) =>
      form.setValue(`${name}.${key}`, value, {shouldDirty: true});
    const usual = form.getValues(`${name}.times.0.amount`);
    form.clearErrors('patterns');
    set('repeat', chosen);
    set('every', FIRST_INTERVAL[chosen] ?? '');
    if (chosen === 'byWeekday')
      set(
        'weekAmounts',
        EVERY_DAY.map(() => usual),
      );
    // Counted from a first day long past, it would start somewhere in the middle.
    if (countsFromStart(chosen) && startDate < today) set('startDate', '');
  }

  const dateField = key => (
    <DateField
      form={form}
      name={`${name}.${key}`}
      label={t(`editor.${key}`)}
      hint={t(`editor.${key}Hint`)}
      earliest={today}
    />
  );
  return (
    <Card
      title={
        isAlone ? t('editor.when') : t('editor.scheduleNo', {no: index + 1})
      }>
      <PickField
        icon="calendar-sync"
        label={t('editor.howOften')}
        value={repeat}
        onChange={chooseRepeat}
        options={REPEATS.filter(one => isAlone || one !== 'asNeeded').map(
          value => ({
            value,
            label: t(`editor.repeat.${value}`),
            detail: t(`editor.repeat.${value}Hint`, ''),
          }),
        )}
      />
      {repeat !== 'asNeeded' && (
        <TimesField
          form={form}
          name={`${name}.times`}
          hasAmounts={hasAmountPerTime(repeat)}
        />
      )}
      <RepeatFields form={form} name={name} repeat={repeat} />
      {children}
      {repeat !== 'asNeeded' && (
        <Disclosure
          label={t('editor.setDates')}
          isOpen={
            needsDates ||
            countsFromStart(repeat) ||
            startDate > today ||
            Boolean(endDate)
          }>
          {dateField('startDate')}
          {repeat !== 'steps' && dateField('endDate')}
        </Disclosure>
      )}
    </Card>
  );
}
