import * as z from 'zod';
import {PURPOSES} from '../box/handling.js';
import {acks, slotName, slotValue} from '../box/messages.js';
import {amount, compartmentNo, id, instant, quantity} from './fields.js';

/** The second in which a change was asked for, made to rise. */
const rev = z.int().min(0);

const lock = z.strictObject({
  on: z.boolean(), // What was last chosen
  at: instant, // When
  rev, // Of that choice
});

const span = z.strictObject({
  purpose: z.enum(PURPOSES), // What the pills were handled for
  startedAt: instant, // Openings from then on are not doses
  endsAt: instant, // When it was finished, or runs out
});

const handling = z.strictObject({
  spans: z.array(span), // The last few, oldest first
  rev, // Of the last start or end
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
  handling, // When its pills were being handled
  move: z.strictObject({to: compartmentNo.nullable()}).nullable(), // Where its pills are still to be moved; null is out of the box
  emptiedAt: instant.nullable(), // When it last held nobody's pills
  alert: alert.nullable(), // An alert that the box has not confirmed
  change: change.nullable(), // The last change to its due times
  pillCount: z.int().min(0), // What the box last sensed
  countDiffers: z.boolean(), // Whether that disagreed with the stock
  isLossAnnounced: z.boolean(), // Whether family has been told that pills are missing
});

const sighting = z.strictObject({
  rev, // The revision that the box held
  value: slotValue, // What it held
  at: instant, // When a phone saw that
  isVouched: z.literal(true).optional(), // The phone that wrote it saw it, so its writes up to then are in
});

const phone = z.strictObject({
  userId: id, // Whose it is
  number: z.int(), // What the box knows it by
  hasLeft: z.boolean(), // It signed out, or the box forgot it
  readRev: rev, // Rises whenever it hands over openings
});

const announced = z.strictObject({
  battery: z.enum(['lowBattery', 'flatBattery']).nullable(), // The trouble that stands
  contact: z.enum(['reset', 'noPhone', 'silent']).nullable(), // Likewise
  resetAt: instant.nullable(), // The last reset that was told
});

export const box = z.strictObject({
  id, // Its serial
  firmware: z.string(), // As it said at pairing
  basic: z.boolean(), // It knows only the four basic commands
  counts: z.boolean(), // It stores how many pills left with each opening
  keepsLimits: z.boolean(), // It can release an as-needed compartment by itself
  phones: z.record(id, phone), // Those that hold or held a key, by an id made from it
  acks: acks.optional(), // How far each phone had read its openings, if it has said
  resetAt: instant.nullable(), // When it was last found to have lost its memory
  isBlank: z.boolean(), // It has not been set up again since
  announced, // What the circle was last told of its health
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
  out: z.int().nullable(), // Pills sensed leaving, negative for going in; null if not known
  isOpen: z.boolean(), // A box that counts has not yet said that the lid closed
  mark: z.strictObject({due: z.int(), t: z.int()}).nullable(), // The dose that the box took it for, in its own seconds
  wasReleasedForHandling: z.boolean(), // The box knew that pills were being handled
  wasForced: z.boolean(), // The lid was locked, and opened by its manual release
  // How it was judged, by the table in docs/pill-box.md
  verdict: z.enum([
    'history',
    'open',
    'handling',
    'putBack',
    'pillsIn',
    'nothingOut',
    'dose',
    'confirms',
    'extra',
    'asNeeded',
    'emptyLid',
    'again',
    'wrong',
    'unclear',
  ]),
  medicineId: id.nullable(), // Whose pills lay there
  doseId: id.nullable(), // The dose that it was, or may have been, for
  dueNo: compartmentNo.nullable(), // Another lid that was due instead
  answer: z.enum(['yes', 'extra', 'no', 'seen']).optional(), // The person's reply
  isAnnounced: z.literal(true).optional(), // Family was told of a wrong lid
});

const unheardSpell = z.strictObject({
  id, // From the write that found it
  verdict: z.literal('unheard'), // Openings in it may have been lost
  cause: z.enum(['reset', 'away']), // The box forgot, or is basic and had no phone near
  fromAt: instant, // Its start
  at: instant, // Its end
});

const item = z.strictObject({
  medicineId: id, // What was taken along
  from: instant, // Its first dose that the box leaves alone
  amount, // How much left the box
  left: quantity, // How much of that is still in the pocket
});

export const outing = z.strictObject({
  id, // Made on the phone
  by: id, // Who took the pills out
  until: instant, // A dose at this moment is the box's again
  items: z.array(item), // One for each medicine
});

export const opening = z.discriminatedUnion('verdict', [
  lidOpening,
  unheardSpell,
]);
