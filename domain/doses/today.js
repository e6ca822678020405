import {appointmentsBetween} from '../health/log.js';
import {latestOf, prescriptionInForce} from '../medicines/prescriptions.js';
import {DAY, localDay, startOfDay} from '../time.js';
import {
  MISSED_AFTER,
  WINDOW_LONGEST,
  dosesOfPrescription,
  matchDoses,
  plannedOn,
} from './schedule.js';
import {
  WINDOW_LEAD,
  allDosesBetween,
  dosesBetween,
  dosesOn,
  isPaused,
  isRecorded,
  nextDose,
  outcomeOf,
  recordableOn,
  windowOf,
} from './timeline.js';

/** The doses and appointments of the senior's today (0), or of a day near it. */
export function eventsOfDay(household, now, daysAhead) {
  const zone = household.profile.timezone;
  const day = localDay(now, zone) + daysAhead;
  const span = [startOfDay(day, zone), startOfDay(day + 1, zone)];
  return [
    ...allDosesBetween(household, ...span),
    ...appointmentsBetween(household, ...span),
  ].sort((a, b) => (a.dueAt ?? a.at) - (b.dueAt ?? b.at));
}

/**
 * Today's doses whose time had passed when their schedule was saved. They never
 * ring and are never missed, but can be recorded.
 */
export function dosesBeforeSaving(household, medicine, now) {
  const prescription = prescriptionInForce(medicine, now);
  const today = localDay(now, household.profile.timezone);
  if (localDay(prescription.fromAt, prescription.zone) < today) return [];
  const moves = matchDoses(
    dosesOfPrescription(medicine.id, prescription, today),
    dosesOn(household, medicine, today),
  );
  return recordableOn(medicine.id, prescription, today).filter(
    ({id, dueAt}) =>
      dueAt < prescription.fromAt &&
      !moves.has(id) &&
      !isPaused(household, medicine.id, dueAt),
  );
}

function isInWindow(household, dose, now) {
  const {opensAt, closesAt} = windowOf(household, dose);
  return opensAt <= now && now < closesAt;
}

const dosesInWindow = (household, now) =>
  dosesBetween(household, now - WINDOW_LONGEST, now + WINDOW_LEAD + 1).filter(
    dose =>
      latestOf(household.medicines[dose.medicineId]).active &&
      isInWindow(household, dose, now),
  );

/** Unrecorded doses that can be taken now, late ones included. */
export const dosesToTake = (household, now) =>
  dosesInWindow(household, now).filter(dose => !isRecorded(dose));

export const isJustRecorded = ({report}, now) => report?.at > now - WINDOW_LEAD;

/**
 * Those, and any just recorded, so that no row moves under a second tap. One
 * taken before its window stays through its hour, so that it is not taken again.
 */
export const dosesAtHand = (household, now) =>
  dosesInWindow(household, now).filter(
    ({report, dueAt}) =>
      !report ||
      isJustRecorded({report}, now) ||
      (report.state === 'taken' &&
        report.at < dueAt - WINDOW_LEAD &&
        now < dueAt + MISSED_AFTER),
  );

/** The next dose to fall due, with any others at the same moment. */
export function nextDoses(household, now) {
  const firsts = Object.values(household.medicines)
    .map(medicine => nextDose(household, medicine, now))
    .filter(Boolean);
  const soonest = Math.min(...firsts.map(({dueAt}) => dueAt));
  return firsts.filter(({dueAt}) => dueAt === soonest);
}

export function lastSevenDays(household, now) {
  const zone = household.profile.timezone;
  const from = startOfDay(localDay(now, zone) - 6, zone);
  const tally = {taken: 0, late: 0, skipped: 0, missed: 0};
  for (const dose of dosesBetween(household, from, now + DAY)) {
    const outcome = outcomeOf(dose, now);
    // One that was taken on its old day has been counted there.
    if (outcome in tally && !dose.report?.takenAs) tally[outcome] += 1;
  }
  return tally;
}

export const hasPausedDose = (household, medicine, day) =>
  plannedOn(medicine, day).some(({dueAt}) =>
    isPaused(household, medicine.id, dueAt),
  );
