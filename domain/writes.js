import * as z from 'zod';
import * as filling from './box/filling.js';
import * as handling from './box/handling.js';
import * as locks from './box/locks.js';
import * as messages from './box/messages.js';
import {takeExtraBeforeOpening, undoBeforeOpening} from './box/lateWrites.js';
import {isPlausible, openingId} from './box/openings.js';
import {endOuting, takeAlong} from './box/outings.js';
import {noteFactoryReset, unpairPhone} from './box/phones.js';
import {answerOpening} from './box/questions.js';
import * as box from './box/reports.js';
import {editProfile, removeMember, requireAccess} from './circle.js';
import {correctTime} from './doses/corrections.js';

import {addPause, movePauseEnd} from './doses/pauses.js';
import {reportDose} from './doses/reports.js';
import {readDoseId} from './doses/schedule.js';
import {snoozeDose} from './doses/snoozing.js';
import {DAYS_TO_CORRECT} from './doses/timeline.js';
import * as log from './health/log.js';
import {amount, stockCount} from './input/amount.js';
import * as health from './input/health.js';
import {
  calendarDate,
  instant,
  recordId,
  recordVersion,
} from './input/fields.js';
import * as medicine from './input/medicine.js';
import {profileChanges} from './input/people.js';
import {requireWithinLimits} from './limits.js';
import {
  addMedicine,
  deleteMedicine,
  editMedicine,
} from './medicines/editing.js';
import {keepBoth} from './medicines/namesakes.js';
import {moveStock} from './medicines/stock.js';
import {Refusal, accept} from './refusal.js';
import {noteReminders} from './reminderReach.js';
import {CLOCK_TOLERANCE, DAY, SECOND, toSeconds} from './time.js';

// Every change to a household is one of these writes. The phone applies it at
// once to its own copy; the server applies the same write with authority.

export const MOST_WRITES_AT_ONCE = 100;
export const OLDEST_WRITE = 366 * DAY;

/** The format of records and writes. A phone and a server sync only in the same one. */
export const FORMAT = 2;

const doseId = z.string().regex(/^[a-zA-Z\d][\w.:-]{0,199}$/);
export const medicineId = z.string().regex(/^[a-zA-Z\d][\w-]{0,63}$/);
const no = medicine.compartmentNo;
const lids = z.array(no).min(1).max(7);
const serial = messages.boxName;
const phoneId = z.string().regex(/^p\d{1,10}$/);
const feature = z.boolean().default(false);
const emptied = z.boolean().optional();
const keptWith = z.array(medicineId).max(200).optional();
const version = recordVersion.optional();
const {unit, strength} = medicine.medicineFields;

const RULES = {
  editProfile: [
    editProfile,
    {changes: profileChanges, version, waits: z.boolean().optional()},
  ],
  removeMember: [removeMember, {userId: recordId}],
  noteReminders: [noteReminders, {until: instant.nullable()}],
  addMedicine: [
    addMedicine,
    {medicineId, medicine: medicine.newMedicine, emptied, keptWith},
  ],
  editMedicine: [
    editMedicine,
    {
      medicineId,
      changes: medicine.medicineChanges,
      version,
      emptied,
      keptWith,
      startsOn: calendarDate.optional(),
      firstDoseAt: instant.optional(),
      insteadOf: doseId.optional(),
      move: z.object({to: no.nullable()}).optional(),
    },
  ],
  deleteMedicine: [deleteMedicine, {medicineId}],
  keepBoth: [keepBoth, {medicineIds: z.array(medicineId).length(2)}],
  moveStock: [
    moveStock,
    {
      medicineId,
      kind: z.enum(['refill', 'recount', 'delivery']),
      amount: stockCount,
    },
  ],
  reportDose: [
    reportDose,
    {
      doseId,
      state: z.enum(['taken', 'skipped']),
      takenAt: instant.optional(),
      shown: z.object({amount, unit, strength}).optional(),
    },
  ],
  snoozeDose: [snoozeDose, {doseId}],
  undoReport: [undoBeforeOpening, {doseId, reportId: recordId}],
  correctTime: [correctTime, {doseId, reportId: recordId, takenAt: instant}],
  takeExtraDose: [
    takeExtraBeforeOpening,
    {medicineId, amount: amount.optional(), takenAt: instant.optional()},
  ],
  addPause: [
    addPause,
    {
      pauseId: recordId,
      medicineId: medicineId.nullable().default(null),
      from: instant,
      until: instant,
    },
  ],
  movePauseEnd: [movePauseEnd, {pauseId: recordId, until: instant, version}],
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
  editAppointment: [
    log.editAppointment,
    {entryId: recordId, changes: health.appointmentChanges, version},
  ],
  deleteAppointment: [log.deleteAppointment, {entryId: recordId}],
  pairBox: [
    box.pairBox,
    {
      serial,
      firmware: messages.boxName,
      basic: feature,
      counts: feature,
      keepsLimits: feature,
    },
  ],
  forgetBox: [box.forgetBox, {serial}],
  resendToBox: [box.resendToBox, {}],
  setLock: [locks.setLock, {no, on: z.boolean()}],
  releaseDose: [locks.releaseDose, {doseId}],
  lockLids: [locks.lockLids, {lids}],
  startHandling: [
    handling.startHandling,
    {lids, purpose: z.enum(handling.PURPOSES)},
  ],
  endHandling: [handling.endHandling, {lids}],
  countLid: [filling.countLid, {no, medicineId, amount: stockCount}],
  movePills: [filling.movePills, {medicineId, from: no, to: no.nullable()}],
  callOffMove: [filling.callOffMove, {no}],
  emptyLid: [filling.emptyLid, {no}],
  takeAlong: [
    takeAlong,
    {
      outingId: recordId,
      until: instant,
      items: z
        .array(z.object({medicineId, from: instant, amount}))
        .min(1)
        .max(7),
    },
  ],
  endOuting: [endOuting, {outingId: recordId, returns: z.boolean()}],
  unpairPhone: [unpairPhone, {serial, phoneId}],
  noteFactoryReset: [noteFactoryReset, {serial, phoneId}],
  requestAlert: [locks.requestAlert, {no}],
  acknowledgeDropped: [locks.acknowledgeDropped, {no}],
  answerOpening: [
    answerOpening,
    {
      openingId: recordId,
      answer: z.enum(['yes', 'extra', 'no', 'seen']),
      isAtBox: z.boolean().default(false),
      doseId: doseId.nullish(),
    },
  ],
  greetBox: [
    box.greetBox,
    {
      serial,
      memory: messages.memoryName,
      phoneId: phoneId.optional(),
      number: z.int().min(0).default(0),
    },
  ],
  hearBoxEvents: [
    box.hearBoxEvents,
    {
      serial: serial.optional(),
      events: messages.boxEvents,
      caughtUp: z.boolean().default(true),
      phoneId: phoneId.optional(),
      acks: messages.acks.optional(),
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
          z.object({
            rev: z.int().min(0),
            value: messages.slotValue,
            isOwn: z.boolean().optional(),
          }),
        )
        .refine(held => Object.keys(held).length <= 64),
    },
  ],
};

const OPEN_TO_CARETAKERS = [
  'noteReminders',
  'reportDose',
  'snoozeDose',
  'undoReport',
  'correctTime',
  'takeExtraDose',
  'saveReading',
  'saveMilestone',
  'deleteEntry',
];

// By type, since a union would set up every type's schema during the first tap.
const SCHEMAS = new Map(
  Object.entries(RULES).map(([type, [, fields]]) => [
    type,
    z.object({id: recordId, type: z.literal(type), at: instant, ...fields}),
  ]),
);
const UNKNOWN = z.object({type: z.enum([...SCHEMAS.keys()])});

/** The clean form of a write, or a Refusal. */
export const readWrite = input =>
  accept(SCHEMAS.get(input?.type) ?? UNKNOWN, input);

/** Applies a write that readWrite has passed, or throws a Refusal. */
export function applyWrite(household, write, {actorId, now}) {
  const manages = !OPEN_TO_CARETAKERS.includes(write.type);
  requireAccess(household, actorId, now, {manages});
  if (write.at < now - OLDEST_WRITE) throw new Refusal('tooOld');
  const [rule] = RULES[write.type];
  const context = {
    writeId: write.id,
    actorId,
    now,
    at: Math.min(write.at, now),
    // The phone may already have given the box this revision, so it is kept.
    rev: toSeconds(write.at > now + CLOCK_TOLERANCE ? now : write.at),
  };
  const next = rule(household, write, context);
  return requireWithinLimits(household, next, context);
}

/** Whether a write can bear on any of the days that are open to correction. */
function reachesBack(write) {
  const {schedule, schedules = []} = write.changes ?? {};
  const mayEndCourse = [schedule, ...schedules].some(one => one?.endDate);
  const isAboutExtra = write.doseId?.includes(':');
  // An old dose may have been taken since the count was made.
  const isCount = write.kind === 'recount' || write.changes?.stock >= 0;
  return (
    mayEndCourse ||
    isAboutExtra ||
    isCount ||
    ['deleteMedicine', 'movePauseEnd', 'countLid'].includes(write.type)
  );
}

/** The earliest moment that a write is about, and the records it names. */
export function scopeOf(write, now) {
  const at = Math.min(write.at, now);
  const openings = (write.events ?? []).filter(({ev}) => ev === 'opened');
  const day = readDoseId(write.doseId ?? write.insteadOf ?? '')?.day;
  const daysBack = DAYS_TO_CORRECT + 1;
  const stated = write.takenAt ?? write.from;
  const openedSecond = Number(write.openingId?.split('-')[1]);
  const moments = [
    at,
    ...(day ? [(day - 1) * DAY] : []),
    ...(stated ? [Math.max(stated, at - daysBack * DAY)] : []),
    ...(write.waits || reachesBack(write) ? [at - daysBack * DAY] : []),
    ...[...openings, {t: openedSecond}]
      .filter(event => isPlausible(event, at))
      .map(({t}) => t * SECOND),
  ];
  return {
    since: Math.max(Math.min(...moments), now - 2 * OLDEST_WRITE),
    ids: [
      write.openingId,
      write.entryId,
      write.pauseId,
      write.outingId,
      ...openings.map(event => openingId(event, at)),
    ].filter(Boolean),
  };
}
