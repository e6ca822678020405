import * as z from 'zod';
import {slotName, slotValue} from '../box/messages.js';
import {compartmentNo, id, instant} from './fields.js';

/** The second in which a change was asked for, made to rise. */
const rev = z.int().min(0);

const lock = z.strictObject({
  on: z.boolean(), // What was last chosen
  at: instant, // When
  rev, // Of that choice
});

const refill = z.strictObject({
  startedAt: instant, // Openings from then on are not doses
  endsAt: instant, // When it was finished, or runs out
  rev, // Of its start or end
});

const alert = z.strictObject({
  at: instant, // When it was asked for; it soon goes stale
  isTest: z.boolean(), // False if it points away from a wrong lid
  rev, // Of the request
});

const change = z.strictObject({
  by: id, // Who last changed the plan
  at: instant, // When
  affectsAt: instant, // From when the box is wrong until it hears
  isAnnounced: z.boolean(), // Whether the boxBehind notice has gone out
});

const compartment = z.strictObject({
  no: compartmentNo, // As printed on the lid
  planRev: rev, // Of its due times
  countRev: rev, // Of the count that the box should be given
  lock, // What is wanted; `held` has what is confirmed
  refill: refill.nullable(), // The last refill
  alert: alert.nullable(), // An alert that the box has not confirmed
  change: change.nullable(), // The last change to its due times
  pillCount: z.int().min(0), // What the box last sensed
  countDiffers: z.boolean(), // Whether that disagreed with the stock
});

const sighting = z.strictObject({
  rev, // The revision that the box held
  value: slotValue, // What it held
  at: instant, // When a phone saw that
});

export const box = z.strictObject({
  id, // Its serial
  firmware: z.string(), // As it said at pairing
  basic: z.boolean(), // It knows only the four basic commands
  pairedAt: instant, // When it was paired
  pairedRev: rev, // Anything older on the box may be replaced
  battery: z.int().min(0).max(100).nullable(), // Percent; null until heard
  lastSyncAt: instant.nullable(), // Every opening up to then has been handed over
  memory: z.string().nullable(), // Names its memory; a new name means that it forgot
  held: z.record(slotName, sighting), // What it has confirmed, by slot
  compartments: z.array(compartment).length(7), // In order
});

const lidOpening = z.strictObject({
  id, // From its lid and the box's time, so that a repeat is known
  no: compartmentNo, // Which lid
  at: instant, // The box's time if trusted, or else when it was heard of
  trusted: z.boolean(), // Whether the box's clock could be believed
  // How it was judged, by the table in docs/pill-box.md
  verdict: z.enum([
    'ignored',
    'refill',
    'dose',
    'confirms',
    'again',
    'asNeeded',
    'wrong',
    'unclear',
  ]),
  doseId: id.nullable(), // The dose that it was, or may have been, for
  dueNo: compartmentNo.optional(), // For a wrong lid, the one that was due
  answer: z.enum(['yes', 'no', 'seen']).optional(), // The person's reply
  isAnnounced: z.literal(true).optional(), // Family was told of a wrong lid
});

const unheardSpell = z.strictObject({
  id, // From the write that found it
  verdict: z.literal('unheard'), // Openings in it may have been lost
  cause: z.enum(['reset', 'away']), // The box forgot, or is basic and had no phone near
  fromAt: instant, // Its start
  at: instant, // Its end
});

export const opening = z.discriminatedUnion('verdict', [
  lidOpening,
  unheardSpell,
]);
