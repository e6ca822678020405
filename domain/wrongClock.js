import {MISSED_AFTER, readDoseId} from './doses/schedule.js';
import {DOSE_HORIZON, isRecorded, medicineDoses} from './doses/timeline.js';
import {lookUp} from './household.js';
import {Refusal} from './refusal.js';
import {CLOCK_TOLERANCE, DAY, instantOf, nearestTo} from './time.js';

// A write that waits on a phone may have been made by a wrong clock. That is
// certain only if its time is impossible: before the phone last heard from the
// server (`heardAt`), or still to come.

const HALF_WEEK = 3.5 * DAY;

export const isPossibleTime = (at, {heardAt = 0, now}) =>
  at >= heardAt - CLOCK_TOLERANCE && at <= now + CLOCK_TOLERANCE;

/** A screen that was drawn before the clock jumped may show another day's dose as due. */
export function requireSameClock(drawnAt, now) {
  if (!isPossibleTime(drawnAt, {now}) || drawnAt < now - MISSED_AFTER)
    throw new Refusal('timeChanged');
}

/** Times that were read off the clock move. An appointment's, say, was chosen. */
function moved(write, shift) {
  const next = {...write};
  for (const key of ['at', 'takenAt', 'seenAt'])
    if (write[key]) next[key] += shift;
  for (const key of ['reading', 'milestone'])
    if (write[key]) next[key] = moved(write[key], shift);
  return next;
}

/** The dose that stood where the wrong clock showed another. */
function doseMeant(household, {medicineId, day, time}, shift) {
  const medicine = lookUp(household, 'medicines', medicineId);
  if (!medicine) return undefined;
  const at = instantOf(day, time, household.profile.timezone) + shift;
  return nearestTo(
    at,
    medicineDoses(household, medicine, at - HALF_WEEK, at + HALF_WEEK),
  );
}

/**
 * A write with an impossible time, as a right clock would have made it, if that
 * clock is `shift` later. Null if there is no telling which dose it was about.
 */
export function atTrueTime(household, write, {shift, heardAt, now}) {
  const isExplained = isPossibleTime(write.at + shift, {heardAt, now});
  const next = moved(write, isExplained ? shift : now - write.at);
  const named = readDoseId(write.doseId ?? '');
  if (!named?.day) return next;
  const dose = isExplained && doseMeant(household, named, shift);
  if (!dose || dose.dueAt > now + DOSE_HORIZON) return null;
  const wouldBeIgnored =
    write.type === 'reportDose' && dose.id !== write.doseId && isRecorded(dose);
  return wouldBeIgnored ? null : {...next, doseId: dose.id};
}
