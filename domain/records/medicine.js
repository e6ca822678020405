import * as z from 'zod';
import {UNITS} from '../input/amount.js';
import {
  amount,
  compartmentNo,
  date,
  id,
  instant,
  quantity,
  time,
  version,
} from './fields.js';

export const schedule = z
  .strictObject({
    times: z.array(time).min(1), // In order
    amount, // For each of its doses, in the prescription's unit
    days: z.array(z.int().min(0).max(6)).min(1).optional(), // Weekdays; 0 is Sunday
    everyDays: z.int().positive().optional(), // Counted from startDate
    everyMonths: z.int().positive().optional(), // Likewise; a short month uses its last day
    startDate: date, // The first day
    endDate: date.nullable(), // The last day, included; null for no end
  })
  .refine(
    one =>
      [one.days, one.everyDays, one.everyMonths].filter(Boolean).length === 1,
    'A schedule repeats in exactly one way',
  );

const limits = z.strictObject({
  amount, // The usual dose
  gapHours: z.number().positive().nullable(), // The least time between doses
  mostPerDay: amount.nullable(), // The most in any 24 hours
});

/** What a dose keeps of its prescription. */
export const label = {
  name: z.string().min(1), // As on the label
  strength: z.string(), // Free text, never used in sums
  unit: z.enum(UNITS), // Of every amount, and of the stock
  instructions: z.string(), // One line, shown with each dose
  compartment: compartmentNo.nullable(), // Null if it is not in the box
};

export const prescription = z.strictObject({
  ...label,
  schedules: z.array(schedule), // Empty if it is taken as needed
  asNeeded: limits.nullable(), // Null if it has schedules
  active: z.boolean(), // False while the medicine is stopped
  zone: z.string(), // The zone of its times and dates
  fromAt: instant, // It is in force from then until the next one's
  knownAt: instant, // When the server heard of it; family is alerted of no earlier dose
  firstDoseAt: instant.nullable(), // No dose before this, so that a moved one is not too soon
  isPlanned: z.boolean(), // It was set to start on a later day
});

export const medicine = z.strictObject({
  id, // Made on the phone, and the start of each dose's id
  prescriptions: z.array(prescription).min(1), // Every one that it has had, oldest first
  rxcui: z.string().nullable(), // Its RxNorm code
  form: z.string(), // Free text, such as "injection"
  stock: quantity.nullable(), // What doses come out of; null if not counted
  spare: quantity.nullable(), // What else is at home; null if not said
  refillAt: quantity, // The stock at which to remind
  countedAt: instant.nullable(), // The last recount, which sums up all before it
  recordedDoses: z.int().min(0), // How many have a report; with none it can be deleted
  keptWith: z.array(id), // Namesakes that someone chose to keep beside it
  version, // Its parts are in medicines/parts.js
});

export const move = z.strictObject({
  id, // The write that made it
  medicineId: id, // Whose stock moved
  kind: z.enum(['refill', 'recount', 'delivery', 'takeAlong', 'putBack']), // Adds to stock, sets it, or adds to the spare
  amount: quantity.nullable(), // Null for a recount that stops the counting
  at: instant, // When it was made
  by: id, // Who made it
});
