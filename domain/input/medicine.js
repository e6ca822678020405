import * as z from 'zod';
import {COMPARTMENTS} from '../box/compartments.js';
import {say} from '../wording/say.js';
import {
  blankAsNull,
  calendarDate,
  drugCode,
  fault,
  pillNumber,
  text,
  timeOfDay,
  wholeNumber,
} from './fields.js';

export const MOST_TIMES = 12;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const compartmentNo = wholeNumber(1, COMPARTMENTS.length);
export const stockCount = pillNumber(0, 9999);

export const pillsEntry = z.object({pills: stockCount});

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

const schedule = z
  .object({
    times,
    days: weekdays.default(EVERY_DAY),
    startDate: blankAsNull(calendarDate).default(null),
    endDate: blankAsNull(calendarDate).default(null),
  })
  .refine(({startDate, endDate}) => !(endDate && endDate < startDate), {
    path: ['endDate'],
    error: say('input.endBeforeStart'),
  });

const fields = {
  name: text(80, {required: true}),
  rxcui: blankAsNull(drugCode),
  strength: text(40),
  form: text(40),
  pillsPerDose: pillNumber(1, 20),
  compartment: blankAsNull(compartmentNo),
  stock: stockCount,
  refillAt: stockCount,
  active: z.boolean(),
  schedule,
};

export const medicineChanges = z.object(fields).partial();

export const newMedicine = z.object({
  ...fields,
  rxcui: fields.rxcui.default(null),
  strength: fields.strength.default(''),
  form: fields.form.default(''),
  pillsPerDose: fields.pillsPerDose.default(1),
  compartment: fields.compartment.default(null),
  refillAt: fields.refillAt.default(0),
  active: fields.active.default(true),
});
