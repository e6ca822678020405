import * as z from 'zod';
import {COMPARTMENTS} from '../box/compartments.js';
import {say} from '../wording/say.js';
import {UNITS, amount, stockCount} from './amount.js';
import {
  blankAsNull,
  calendarDate,
  decimal,
  drugCode,
  fault,
  text,
  timeOfDay,
  wholeNumber,
} from './fields.js';

export const MOST_TIMES = 12;
export const MOST_SCHEDULES = 12;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const MOST_GAP_HOURS = 48;

export const compartmentNo = wholeNumber(1, COMPARTMENTS.length);
export const everyDays = wholeNumber(1, 366);
export const everyMonths = wholeNumber(1, 24);

const timesCount = say('input.timesCount', {most: MOST_TIMES});

const times = z
  .array(timeOfDay, timesCount)
  .min(1, timesCount)
  .max(MOST_TIMES, timesCount)
  .check(context => {
    // "8" twice is more likely a forgotten "pm" than a repeat to drop.
    const {value} = context;
    const repeat = value.findIndex((time, i) => value.indexOf(time) < i);
    if (repeat >= 0) fault(context, [repeat], 'timeRepeated');
  })
  .transform(list => [...list].sort());

export const weekdays = z
  .array(z.literal(EVERY_DAY, say('input.weekday')), say('input.days'))
  .min(1, say('input.days'))
  .transform(list => EVERY_DAY.filter(day => list.includes(day)));

const optional = field => blankAsNull(field).default(null);

/** Refuses a field that it does not know: ignoring one could change what is taken. */
const exactly = shape =>
  z.strictObject(shape, {
    error: ({keys}) => keys && say('input.unknownField', {field: keys[0]}),
  });

const schedule = exactly({
  id: z.any().optional(),
  medicineId: z.any().optional(),
  times,
  amount: amount.nullish(),
  days: weekdays.nullish(),
  everyDays: everyDays.nullish(),
  everyMonths: everyMonths.nullish(),
  startDate: optional(calendarDate),
  endDate: optional(calendarDate),
}).transform((given, context) => {
  const {startDate, endDate} = given;
  const present = keys =>
    keys.filter(key => given[key]).map(key => [key, given[key]]);
  const repeats = present(['days', 'everyDays', 'everyMonths']);
  if (repeats.length > 1) return fault(context, [repeats[1][0]], 'oneRepeat');
  if (endDate < startDate) return fault(context, ['endDate'], 'endBeforeStart');
  return {
    ...Object.fromEntries([
      ...present(['times', 'amount']),
      repeats[0] ?? ['days', EVERY_DAY],
    ]),
    startDate,
    endDate,
  };
});

export const schedules = z
  .array(schedule)
  .max(MOST_SCHEDULES, say('input.schedulesCount', {most: MOST_SCHEDULES}))
  .refine(
    list => new Set(list.flatMap(one => one.times)).size <= MOST_TIMES,
    timesCount,
  );

export const gapHours = optional(
  decimal.refine(
    hours => hours > 0 && hours <= MOST_GAP_HOURS,
    say('input.gapHours', {most: MOST_GAP_HOURS}),
  ),
);

const asNeeded = exactly({
  amount: amount.optional(),
  gapHours,
  mostPerDay: optional(amount),
});

export const medicineFields = {
  name: text(80, {required: true}),
  rxcui: blankAsNull(drugCode),
  strength: text(40),
  form: text(40),
  unit: z.enum(UNITS, say('input.unit', {units: UNITS.join(', ')})),
  instructions: text(200),
  compartment: blankAsNull(compartmentNo),
  stock: blankAsNull(stockCount),
  spare: blankAsNull(stockCount),
  refillAt: stockCount,
  active: z.boolean(),
};

const dosing = {
  schedules: schedules.optional(),
  schedule: schedule.nullish(),
  asNeeded: asNeeded.nullish(),
  pillsPerDose: amount.optional(),
};

export const medicineChanges = z
  .object({...medicineFields, ...dosing})
  .partial();

const DEFAULTS = {
  rxcui: null,
  strength: '',
  form: '',
  unit: 'pill',
  instructions: '',
  compartment: null,
  stock: null,
  spare: null,
  refillAt: 0,
  active: true,
};

export const newMedicine = z.object({
  ...medicineFields,
  ...Object.fromEntries(
    Object.entries(DEFAULTS).map(([key, value]) => [
      key,
      medicineFields[key].default(value),
    ]),
  ),
  ...dosing,
});
