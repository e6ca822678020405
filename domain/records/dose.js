import * as z from 'zod';
import {amount, id, instant, quantity, time, version} from './fields.js';
import {label} from './medicine.js';

export const report = z.strictObject({
  id, // The write or opening that made it, which an undo names
  state: z.enum(['taken', 'skipped']), // "Missed" is the lack of a report
  at: instant, // When it was taken or skipped
  by: id.nullable(), // Who said so; null for the box or a rule
  source: z.enum(['app', 'box']), // Where it came from
  takenAs: id.optional(), // On a skip: the dose that was taken on this one's old day
});

const deduction = z.strictObject({
  amount: quantity, // What left the stock, and an undo returns
  countedAt: instant.nullable(), // The recount that it was taken from
});

/** A scheduled dose is worked out from its medicine, and stored only once something happens to it. */
export const dose = z.strictObject({
  id, // "medicine_date_HHmm", or "medicine:report" for an extra dose
  medicineId: id, // Its medicine
  scheduleId: id.nullable(), // Null for an extra dose
  day: z.int(), // Its date, in days since 1970-01-01
  time: time.optional(), // Its schedule's time; an extra dose has none
  dueAt: instant, // For an extra dose, when it was taken
  amount, // As it was when due
  ...label,
  report: report.nullish(), // What became of it
  deduction: deduction.nullish(), // There while it is taken
  openedAt: instant.nullish(), // When its lid was opened
  out: z.int().positive().nullish(), // Pills that the box sensed leaving for it
  fromPocket: z.strictObject({outingId: id, amount}).nullish(), // What it drew from pills taken along
  undoneAt: instant.optional(), // When a report was last undone
  snoozes: z.int().positive().optional(), // How often it was snoozed
  ringsAgainAt: instant.optional(), // When the last snooze ends
  released: z.literal(true).optional(), // Someone asked a basic box to unlock for it
  alertedIds: z.array(id).nullish(), // Who was told that it is missed, until that is corrected
  warningId: id.nullish(), // The tooMuch notice that stands for it
  rev: z.int().optional(), // The revision of its last change, for the box
});

const announcement = z.strictObject({
  kind: z.enum(['paused', 'resumed']), // The notice's kind
  until: instant, // The end that it named
});

export const pause = z.strictObject({
  id, // Made on the phone
  medicineId: id.nullable(), // Null for all medicines
  from: instant, // Doses from then on are withdrawn
  until: instant, // A dose at this moment is due again
  by: id, // Who made it
  savedAt: instant, // When; an opening before then is still its dose
  unknownUntil: instant.nullable(), // If it was ended offline, until when the server did not know
  announced: announcement.nullable(), // What the circle was last told
  version, // Its one part is `until`
});
