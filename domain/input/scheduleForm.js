import {dateOfDay, dayOfDate} from '../time.js';
import {isSame} from '../versions.js';
import {quantityText} from '../wording/amounts.js';
import {isBlank, timeOfDay, wholeNumber} from './fields.js';
import {EVERY_DAY, everyDays, everyMonths, weekdays} from './medicine.js';

// A label is entered as `patterns`, such as "an amount for each weekday". Each
// pattern stands for one schedule or several.

export const REPEATS = [
  'daily',
  'weekdays',
  'byWeekday',
  'everyDays',
  'everyMonths',
  'steps',
  'asNeeded',
];

export const BLANK_STEP = {amount: '', days: ''};

export const blankPattern = () => ({
  repeat: 'daily',
  times: [{time: '', amount: '1'}],
  days: [],
  weekAmounts: EVERY_DAY.map(() => ''),
  every: '',
  steps: [BLANK_STEP],
  startDate: '',
  endDate: '',
});

export const hasAmountPerTime = repeat =>
  !['byWeekday', 'steps'].includes(repeat);

/** Whether a pattern counts its days from its first one. */
export const countsFromStart = repeat =>
  ['everyDays', 'everyMonths', 'steps'].includes(repeat);

const stepLength = wholeNumber(1, 366);

/** [amount, items] for each different amount. */
function byAmount(items, amounts) {
  return [...new Set(amounts)].map(amount => [
    amount,
    items.filter((item, index) => amounts[index] === amount),
  ]);
}

function readTimes({times: rows}, reader) {
  const times = rows.map((row, index) =>
    reader.read(timeOfDay, 'times', index, 'time'),
  );
  // "8" twice is more likely a forgotten "pm" than a repeat to drop.
  const repeat = times.findIndex((time, i) => time && times.indexOf(time) < i);
  if (repeat >= 0) reader.refuse('timeRepeated', 'times', repeat, 'time');
  return times;
}

function readSteps({steps}, reader, base) {
  // A blank step always waits at the end.
  const count = steps.findLastIndex(
    step => !Object.values(step).every(isBlank),
  );
  let [day, length] = [dayOfDate(base.startDate), undefined];
  return steps.slice(0, Math.max(count, 0) + 1).map((step, index) => {
    if (index === 0 || !isBlank(step.days)) {
      length = reader.read(stepLength, 'steps', index, 'days');
    }
    const [first, last] = [day, (day += length) - 1];
    const amount = reader.amount('steps', index, 'amount');
    const dates = last >= first && {
      startDate: dateOfDay(first),
      endDate: dateOfDay(last),
    };
    return {...base, amount, days: EVERY_DAY, ...dates};
  });
}

function readWeek(reader, base) {
  const amounts = EVERY_DAY.map(day => reader.amountOrNone('weekAmounts', day));
  if (amounts.every(amount => amount === 0)) {
    reader.refuse('noAmounts', 'weekAmounts', 1);
  }
  return byAmount(EVERY_DAY, amounts)
    .filter(([amount]) => amount > 0)
    .map(([amount, days]) => ({...base, amount, days}));
}

const READ_REPEAT = {
  daily: () => ({days: EVERY_DAY}),
  weekdays: ({read}) => ({days: read(weekdays, 'days')}),
  everyDays: ({read}) => ({everyDays: read(everyDays, 'every')}),
  everyMonths: ({read}) => ({everyMonths: read(everyMonths, 'every')}),
};

/** A pattern's schedules. `reader` checks each field, and notes its faults. */
export function schedulesOfPattern(pattern, reader, today) {
  const {repeat} = pattern;
  const times = readTimes(pattern, reader);
  const startDate = reader.date('startDate') ?? today;
  const endDate = repeat === 'steps' ? null : reader.date('endDate');
  if (endDate < startDate) reader.refuse('endBeforeStart', 'endDate');
  const base = {times: [...times].sort(), startDate, endDate};
  if (repeat === 'steps') return readSteps(pattern, reader, base);
  if (repeat === 'byWeekday') return readWeek(reader, base);
  const days = READ_REPEAT[repeat](reader);
  const amounts = times.map((time, index) =>
    reader.amount('times', index, 'amount'),
  );
  return byAmount(times, amounts).map(([amount, own]) => ({
    ...base,
    ...days,
    amount,
    times: own.sort(),
  }));
}

const allAgree = (schedules, ...keys) =>
  schedules.every(one =>
    keys.every(key => isSame(one[key], schedules[0][key])),
  );

function basePattern(schedules) {
  const [{startDate, endDate}] = schedules;
  const rows = schedules.flatMap(({times, amount}) =>
    times.map(time => ({time, amount: quantityText(amount)})),
  );
  const times = rows
    .filter((row, i) => rows.findIndex(({time}) => time === row.time) === i)
    .sort((a, b) => (a.time < b.time ? -1 : 1));
  return {...blankPattern(), times, startDate, endDate: endDate ?? ''};
}

function plainPattern(schedules) {
  const [{days, everyDays: inDays, everyMonths: inMonths}] = schedules;
  const base = basePattern(schedules);
  if (days) {
    const isDaily = days.length === EVERY_DAY.length;
    return isDaily ? base : {...base, repeat: 'weekdays', days};
  }
  const repeat = inDays ? 'everyDays' : 'everyMonths';
  return {...base, repeat, every: String(inDays ?? inMonths)};
}

const weekPattern = schedules => ({
  ...basePattern(schedules),
  repeat: 'byWeekday',
  weekAmounts: EVERY_DAY.map(day =>
    quantityText(schedules.find(({days}) => days.includes(day))?.amount ?? 0),
  ),
});

const stepsPattern = schedules => ({
  ...basePattern(schedules),
  repeat: 'steps',
  endDate: '',
  steps: [
    ...schedules.map(({amount, startDate, endDate}) => ({
      amount: quantityText(amount),
      days: String(dayOfDate(endDate) - dayOfDate(startDate) + 1),
    })),
    BLANK_STEP,
  ],
});

const areSteps = schedules =>
  schedules.every(
    ({days, startDate, endDate}, index) =>
      days?.length === EVERY_DAY.length &&
      endDate &&
      (index === 0 ||
        dayOfDate(startDate) === dayOfDate(schedules[index - 1].endDate) + 1),
  );

/** Stored schedules as one pattern, or else as one each, so that nothing is lost. */
export function patternsOf(schedules) {
  const dates = ['startDate', 'endDate'];
  if (allAgree(schedules, ...dates, 'days', 'everyDays', 'everyMonths')) {
    return [plainPattern(schedules)];
  }
  if (
    allAgree(schedules, 'times', ...dates) &&
    schedules.every(({days}) => days)
  ) {
    return [weekPattern(schedules)];
  }
  return allAgree(schedules, 'times') && areSteps(schedules)
    ? [stepsPattern(schedules)]
    : schedules.map(one => plainPattern([one]));
}
