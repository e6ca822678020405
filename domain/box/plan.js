import crc32 from 'crc-32';
import {EVERY_DAY} from '../input/medicine.js';
import {MISSED_AFTER} from '../doses/schedule.js';
import {
  WINDOW_LEAD,
  dosesOn,
  isRecorded,
  medicineDoses,
  nextDose,
  pausesOf,
} from '../doses/timeline.js';
import {perRecord} from '../household.js';
import {latestOf, plannedChange} from '../medicines/prescriptions.js';
import {
  DAY,
  MINUTE,
  instantOf,
  localDate,
  localDay,
  toSeconds,
} from '../time.js';
import {
  SMALLEST_REV,
  changeCompartment,
  compartmentOf,
  heldIn,
  medicineIn,
  reviseSlot,
} from './compartments.js';
import {limitsFor} from './limits.js';
import {planId} from './otherPhones.js';
import {isTakenInPieces} from './pieces.js';
import {isTakenAlong} from './pocket.js';

// A plan covers fixed weeks, so every phone makes the same one, and it is sent
// again only weekly. It always reaches at least five weeks ahead.
const WEEK = 7 * DAY;
const PLAN_LENGTH = 6 * WEEK;
export const PLAN_LASTS_AT_LEAST = PLAN_LENGTH - WEEK;

const MOST_RUNS = 64;

const boxDoses = (household, medicine, from, to) =>
  (medicine ? medicineDoses(household, medicine, from, to) : []).filter(
    dose => !isTakenAlong(household, dose),
  );

/** Groups doses into [first due, one hex bit for each following day, pills if known]. */
function toRuns(doses, pillsOf) {
  const runs = new Map();
  for (const dose of doses) {
    const {dueAt} = dose;
    const pills = pillsOf(dose);
    const key = `${dueAt % DAY} ${pills}`;
    if (!runs.has(key)) runs.set(key, {dueAt, pills, digits: []});
    const {dueAt: first, digits} = runs.get(key);
    const index = (dueAt - first) / DAY;
    digits[index >> 2] |= 8 >> (index & 3);
  }
  return [...runs.values()].map(({dueAt, digits, pills}) => [
    toSeconds(dueAt),
    Array.from(digits, digit => (digit ?? 0).toString(16)).join(''),
    ...(pills ? [pills] : []),
  ]);
}

function runsFor(household, medicine, from, to) {
  const doses = boxDoses(household, medicine, from, to);
  const counted = toRuns(doses, ({amount, dueAt}) =>
    household.box.counts && isTakenInPieces(medicine, dueAt) ? amount : null,
  );
  return counted.length <= MOST_RUNS ? counted : toRuns(doses, () => null);
}

const lastPlanOf = perRecord(() => ({}));

/** A compartment's due times as instants, so the box needs no calendar. */
export function planFor(household, no, now) {
  const {box, pauses, outings} = household;
  const medicine = medicineIn(household, no);
  const weekStart = now - (now % WEEK);
  const {planRev} = compartmentOf(household, no);
  const limits = medicine && limitsFor(household, medicine, no, now);
  // A plan changes only with the prescriptions and what is in this key.
  const last = medicine ? lastPlanOf(medicine.prescriptions) : {};
  const key = JSON.stringify([
    weekStart,
    planRev,
    box.counts,
    pauses,
    outings,
    limits,
  ]);
  if (last.key !== key) {
    const endsAt = weekStart + PLAN_LENGTH;
    const runs = runsFor(household, medicine, weekStart - DAY, endsAt);
    const plan = {until: toSeconds(endsAt), runs, ...(limits && {limits})};
    last.key = key;
    last.plan = {
      id: planId(medicine, crc32.str(JSON.stringify(Object.values(plan)))),
      ...plan,
    };
  }
  return last.plan;
}

/** The times at which a medicine is taken every day, with no end, change or pause ahead. */
function steadyTimes(household, medicine, now) {
  const isPausing = pausesOf(household, medicine.id).some(
    ({until}) => until > now,
  );
  if (isPausing || plannedChange(medicine, now)) return [];
  const {schedules, zone} = latestOf(medicine);
  const open = schedules.filter(
    ({startDate, endDate}) => !endDate && startDate <= localDate(now, zone),
  );
  const isDaily = time =>
    EVERY_DAY.every(weekday =>
      open.some(
        ({times, days, everyDays}) =>
          times.includes(time) && (everyDays === 1 || days?.includes(weekday)),
      ),
    );
  return timesOf(open).filter(isDaily);
}

export const timesOf = schedules =>
  [...new Set(schedules.flatMap(({times}) => times))].sort();

/**
 * The times that a basic box may ring by itself. It rings them daily for ever,
 * for an hour, so a time is left out while its present or next ring would be wrong.
 */
export function dailyTimesFor(household, no, now) {
  const medicine = medicineIn(household, no);
  const zone = household.profile.timezone;
  if (!medicine) return [];
  // The box's clock may run a little behind the phone's.
  const from = now - MISSED_AFTER - 2 * MINUTE;
  const today = localDay(from, zone);
  const startsAt = latestOf(medicine).firstDoseAt ?? 0;
  const mayRing = dose =>
    dose?.dueAt >= startsAt &&
    !isRecorded(dose) &&
    !dose.ringsAgainAt &&
    !isTakenAlong(household, dose);
  // An opening in its window has silenced it, unless the box has forgotten that.
  const isSilenced = ({openedAt, dueAt} = {}) =>
    openedAt >= Math.max(dueAt - WINDOW_LEAD, household.box.resetAt);
  return steadyTimes(household, medicine, now).filter(time => {
    const day = instantOf(today, time, zone) > from ? today : today + 1;
    const doseOn = one =>
      dosesOn(household, medicine, one).find(dose => dose.time === time);
    return mayRing(doseOn(isSilenced(doseOn(day)) ? day + 1 : day));
  });
}

export const isPlanWaiting = (box, no) => {
  const held = heldIn(box.held, `plan${no}`);
  return held.value === null || held.rev < box.compartments[no - 1].planRev;
};

function firstDifference(before, after, no, at) {
  const [old, now] = [before, after].map(household => {
    const medicine = medicineIn(household, no);
    const first = medicine && nextDose(household, medicine, at);
    const doses = boxDoses(household, medicine, at, at + PLAN_LENGTH);
    const isBeyond = first?.dueAt >= at + PLAN_LENGTH;
    const dues = (isBeyond ? [first] : doses).map(({dueAt}) => dueAt);
    return {id: medicine?.id, dues};
  });
  const differing = [...old.dues, ...now.dues].filter(
    dueAt =>
      old.id !== now.id ||
      old.dues.includes(dueAt) !== now.dues.includes(dueAt),
  );
  return Math.min(...differing);
}

/** Revises a plan, and notes from when the box is wrong until it hears. */
export function notePlanChange(before, after, no, {at, rev, actorId}) {
  if (!after.box || !no) return after;
  const differsAt = firstDifference(before, after, no, at);
  const [old, fresh] = [before, after].map(
    one => `${medicineIn(one, no)?.id} ${planFor(one, no, at).id}`,
  );
  const isChanged = differsAt < Infinity || old !== fresh;
  const revised = reviseSlot(
    after,
    no,
    'planRev',
    isChanged ? rev : SMALLEST_REV,
  );
  const earlier = isPlanWaiting(after.box, no)
    ? compartmentOf(after, no).change
    : null;
  const affectsAt = Math.min(differsAt, earlier?.affectsAt ?? Infinity);
  const change = {by: actorId, at, affectsAt, isAnnounced: false};
  return changeCompartment(revised, no, {
    change: affectsAt === Infinity ? null : change,
  });
}

/** Changes to a schedule or a stop that the box has not confirmed. */
export const undeliveredChanges = ({box}) =>
  (box?.compartments ?? [])
    .filter(({no, change}) => change && isPlanWaiting(box, no))
    .map(({no, change}) => ({no, ...change}));
