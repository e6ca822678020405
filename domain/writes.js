import * as z from 'zod';
import * as locks from './box/locks.js';
import * as messages from './box/messages.js';
import {answerOpening, isPlausible, openingId} from './box/openings.js';
import * as box from './box/reports.js';
import {editProfile, removeMember, requireAccess} from './circle.js';
import {reportDose, snoozeDose, undoReport} from './doses/reports.js';
import {readDoseId} from './doses/schedule.js';
import * as log from './health/log.js';
import * as health from './input/health.js';
import {instant, recordId} from './input/fields.js';
import * as medicine from './input/medicine.js';
import {profileChanges} from './input/people.js';
import {addMedicine, editMedicine} from './medicines/editing.js';
import {moveStock} from './medicines/stock.js';
import {Refusal, accept} from './refusal.js';
import {CLOCK_TOLERANCE, DAY, SECOND, toSeconds} from './time.js';

// Every change to a household is one of these writes. The phone applies it at
// once to its own copy; the server applies the same write with authority.

export const MOST_WRITES_AT_ONCE = 100;
export const OLDEST_WRITE = 366 * DAY;

const doseId = recordId;
const medicineId = z.string().regex(/^[a-zA-Z\d][\w-]{0,63}$/);
const no = medicine.compartmentNo;
const serial = messages.boxName;
const emptied = z.boolean().optional();
const pills = medicine.stockCount;

const RULES = {
  editProfile: [
    editProfile,
    {changes: profileChanges, waits: z.boolean().optional()},
  ],
  removeMember: [removeMember, {userId: recordId}],
  addMedicine: [
    addMedicine,
    {medicineId, medicine: medicine.newMedicine, emptied},
  ],
  editMedicine: [
    editMedicine,
    {
      medicineId,
      changes: medicine.medicineChanges,
      emptied,
      firstDoseAt: instant.optional(),
    },
  ],
  moveStock: [
    moveStock,
    {medicineId, kind: z.enum(['refill', 'recount']), pills},
  ],
  reportDose: [reportDose, {doseId, state: z.enum(['taken', 'skipped'])}],
  snoozeDose: [snoozeDose, {doseId}],
  undoReport: [undoReport, {doseId, reportId: recordId}],
  saveReading: [log.saveReading, {entryId: recordId, reading: health.reading}],
  saveMilestone: [
    log.saveMilestone,
    {entryId: recordId, milestone: health.milestone},
  ],
  deleteEntry: [
    log.deleteEntry,
    {entryId: recordId, kind: z.enum(['readings', 'milestones'])},
  ],
  saveAppointment: [
    log.saveAppointment,
    {entryId: recordId, appointment: health.appointment},
  ],
  deleteAppointment: [log.deleteAppointment, {entryId: recordId}],
  pairBox: [
    box.pairBox,
    {serial, firmware: messages.boxName, basic: z.boolean().default(false)},
  ],
  forgetBox: [box.forgetBox, {serial}],
  resendToBox: [box.resendToBox, {}],
  setLock: [locks.setLock, {no, on: z.boolean()}],
  releaseDose: [locks.releaseDose, {doseId}],
  startRefill: [locks.startRefill, {no}],
  finishRefill: [
    locks.finishRefill,
    {no, medicineId: medicineId.optional(), pills: pills.optional()},
  ],
  requestAlert: [locks.requestAlert, {no}],
  acknowledgeDropped: [locks.acknowledgeDropped, {no}],
  answerOpening: [
    answerOpening,
    {
      openingId: recordId,
      answer: z.enum(['yes', 'no', 'seen']),
      doseId: doseId.nullish(),
    },
  ],
  greetBox: [box.greetBox, {serial, memory: messages.memoryName}],
  hearBoxEvents: [
    box.hearBoxEvents,
    {
      serial: serial.optional(),
      events: messages.boxEvents,
      caughtUp: z.boolean().default(true),
    },
  ],
  confirmSlots: [
    box.confirmSlots,
    {
      serial,
      seenAt: instant,
      held: z
        .record(
          messages.slotName,
          z.object({rev: z.int().min(0), value: messages.slotValue}),
        )
        .refine(held => Object.keys(held).length <= 64),
    },
  ],
};

const OPEN_TO_CARETAKERS = [
  'reportDose',
  'snoozeDose',
  'undoReport',
  'saveReading',
  'saveMilestone',
  'deleteEntry',
];

const anyWrite = z.discriminatedUnion(
  'type',
  Object.entries(RULES).map(([type, [, fields]]) =>
    z.object({id: recordId, type: z.literal(type), at: instant, ...fields}),
  ),
);

/** The clean form of a write, or a Refusal. */
export const readWrite = input => accept(anyWrite, input);

/** Applies a write that readWrite has passed, or throws a Refusal. */
export function applyWrite(household, write, {actorId, now}) {
  const manages = !OPEN_TO_CARETAKERS.includes(write.type);
  requireAccess(household, actorId, now, {manages});
  if (write.at < now - OLDEST_WRITE) throw new Refusal('tooOld');
  const [rule] = RULES[write.type];
  return rule(household, write, {
    writeId: write.id,
    actorId,
    now,
    at: Math.min(write.at, now),
    // The phone may already have given the box this revision, so it is kept.
    rev: toSeconds(write.at > now + CLOCK_TOLERANCE ? now : write.at),
  });
}

/** The earliest moment that a write is about, and the records it names. */
export function scopeOf(write, now) {
  const at = Math.min(write.at, now);
  const openings = (write.events ?? []).filter(({ev}) => ev === 'opened');
  const day = write.doseId && readDoseId(write.doseId)?.day;
  const openedSecond = Number(write.openingId?.split('-')[1]);
  const moments = [
    at,
    ...(day ? [(day - 1) * DAY] : []),
    // A weekly medicine was last taken up to a week ago.
    ...(write.waits ? [at - 7 * DAY] : []),
    ...[...openings, {t: openedSecond}]
      .filter(event => isPlausible(event, at))
      .map(({t}) => t * SECOND),
  ];
  return {
    since: Math.max(Math.min(...moments), now - 2 * OLDEST_WRITE),
    ids: [
      write.openingId,
      write.entryId,
      ...openings.map(event => openingId(event, at)),
    ].filter(Boolean),
  };
}
