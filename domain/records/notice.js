import * as z from 'zod';
import {amount, compartmentNo, id, instant, quantity} from './fields.js';
import {label} from './medicine.js';

const dosesThatWere = (...outcomes) =>
  z
    .array(
      z.strictObject({
        doseId: id, // The dose
        name: label.name, // As when it was due
        strength: label.strength, // Likewise
        unit: label.unit, // Likewise
        amount, // Likewise
        dueAt: instant, // Its time
        actedAt: instant.nullable(), // Its report's time
        outcome: z.enum(outcomes), // What the notice says of it
      }),
    )
    .min(1);

const heardFrom = z.strictObject({
  device: z.enum(['phone', 'box', 'unpairedBox']), // The senior's
  at: instant.nullish(), // When it was last heard from, if ever
});

const ofKind = (kind, fields) =>
  z.strictObject({
    id, // Made from its cause, so that each is told once
    kind: z.literal(kind), // Decides the other fields
    at: instant, // When it was made
    to: z.array(id).min(1), // The members that it is for
    ...fields,
  });

export const notice = z.discriminatedUnion('kind', [
  ofKind('missed', {
    doses: dosesThatWere('missed'), // Those found missed together
    heard: z.array(heardFrom), // Whether silence could explain it
    outage: z.strictObject({from: instant, until: instant}).optional(), // When the server was down, if that could
  }),
  ofKind('corrected', {
    // Those of an earlier alert that no longer holds
    doses: dosesThatWere(
      'taken',
      'opened',
      'skipped',
      'unscheduled',
      'paused',
      'undone',
      'allowed',
      'putBack',
    ),
  }),
  ofKind('tooMuch', {
    doses: dosesThatWere(
      'unplanned',
      'tooSoon',
      'overDayLimit',
      'surplus',
    ).optional(), // The dose, if it is about one
    loss: z
      .strictObject({no: compartmentNo, name: label.name, amount})
      .optional(), // Or else the pills that are missing
  }),
  ofKind('boxTrouble', {
    trouble: z.enum([
      'lowBattery',
      'flatBattery',
      'reset',
      'noPhone',
      'silent',
    ]), // What it is about
    isMended: z.boolean(), // Whether that is now over
    battery: z.int().nullable(), // Percent, as last heard
  }),
  ofKind('remindersEnding', {
    userId: id, // The member whose phone it is
    name: z.string(), // What they are called
    until: instant.nullable(), // That phone's last reminder
    isMended: z.boolean(), // Whether it has since planned more
  }),
  ofKind('refill', {
    medicineId: id, // What runs low
    name: label.name, // As it was then
    unit: label.unit, // Of stock and spare
    no: compartmentNo.nullable(), // Its compartment
    stock: quantity, // What was left
    spare: quantity.nullable(), // What else was at home
    need: z.enum(['refill', 'fill', 'order', 'fillAndOrder']), // What to do
  }),
  ofKind(['paused', 'resumed'], {
    name: label.name.nullable(), // The medicine; null for all
    from: instant, // The pause's start
    until: instant, // Its end, as known then
  }),
  ofKind(['openedAgain', 'lidForced'], {
    happenedAt: instant, // When the lid was opened
    no: compartmentNo, // Which one
    name: label.name, // The medicine in it
  }),
  ofKind('wrongCompartment', {
    happenedAt: instant, // When the lid was opened
    no: compartmentNo, // Which one
    dueNo: compartmentNo, // The one that was due
  }),
  ofKind('boxBehind', {
    happenedAt: instant, // From when the box is wrong
    no: compartmentNo, // The compartment that has not heard
  }),
]);
