import {useDeferredValue} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {dosesOn} from '../../../domain/doses/timeline';
import {dosesBeforeSaving} from '../../../domain/doses/today';
import {latestOf, plannedChange} from '../../../domain/medicines/prescriptions';
import {Refusal} from '../../../domain/refusal';
import {localDay} from '../../../domain/time';
import {amountText, sentenceText} from '../../../domain/wording/amounts';
import {dateText, timeText} from '../../../domain/wording/clock';
import {changeText} from '../../../domain/wording/prescription';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import Card from '../ui/Card';
import Text from '../ui/Text';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

function DayLine({medicine, day}) {
  const {t} = useWords();
  const {household, zone, now} = useSenior();
  const isToday = day === localDay(now, zone);
  const line = (key, dose) =>
    t(key, {amount: amountText(dose), times: timeText(dose.dueAt, zone)});
  const lines = [
    ...(isToday ? dosesBeforeSaving(household, medicine, now) : []).map(dose =>
      line('editor.passed', dose),
    ),
    ...dosesOn(household, medicine, day).map(dose => line('repeat.dose', dose)),
  ];
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text muted>{isToday ? t('tab.Today') : dateText(day)}</Text>
      <Text variant={lines.length > 0 ? 'strong' : 'body'}>
        {lines.join('\n') || t('editor.noDose')}
      </Text>
    </View>
  );
}

function Result({medicine, typedStock}) {
  const {t} = useWords();
  const {zone, now} = useSenior();
  const {asNeeded, instructions, unit} = latestOf(medicine);
  const today = localDay(now, zone);
  const planned = plannedChange(medicine, now);
  // A later change is shown from the day before it, where the two meet.
  const first = planned ? localDay(planned.fromAt, zone) - 1 : today;
  return (
    <>
      <Text variant="strong">{changeText(medicine, now)}</Text>
      {Boolean(instructions) && <Text>{sentenceText(instructions)}</Text>}
      {!asNeeded &&
        WEEK.map(n => <DayLine key={n} medicine={medicine} day={first + n} />)}
      <Text muted>
        {typedStock.trim()
          ? t('editor.remindsAt', {
              amount: amountText({amount: medicine.refillAt, unit}),
            })
          : t('medicine.uncounted')}
      </Text>
    </>
  );
}

function attempt(preview, typed) {
  try {
    return preview(typed) ?? {};
  } catch (error) {
    if (error instanceof Refusal) return {problem: error.message};
    throw error;
  }
}

/** The form as one sentence and the next seven days, to hold against the label. */
export default function ReadBack({form, preview}) {
  const {t} = useWords();
  const typed = useDeferredValue(useWatch({control: form.control}));
  const {medicine, problem} = attempt(preview, typed);
  return (
    <Card tone="info" title={t('editor.check')} testID="read-back">
      {medicine ? (
        <Result medicine={medicine} typedStock={typed.stock} />
      ) : (
        <Text>{problem ?? t('editor.incomplete')}</Text>
      )}
    </Card>
  );
}
