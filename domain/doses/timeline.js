import {lookUp, perRecord} from '../household.js';
import {Refusal} from '../refusal.js';
import {DAY, HOUR, MINUTE, dayOfDate, nearestTo} from '../time.js';
import {
  MISSED_AFTER,
  dosesSinceSaved,
  plannedOn,
  readDoseId,
} from './schedule.js';

export const DOSE_HORIZON = 48 * HOUR;
export const WINDOW_LEAD = 30 * MINUTE;
export const WINDOW_LONGEST = 4 * HOUR;

export const isRecorded = dose => Boolean(dose.report);

export function stateOf(dose, now) {
  if (dose.report) return dose.report.state;
  if (now < dose.dueAt) return 'pending';
  return now < dose.dueAt + MISSED_AFTER ? 'due' : 'missed';
}

export const isTaken = dose => dose.report?.state === 'taken';

/** As stateOf, but tells a dose taken late from one taken on time. */
export const outcomeOf = (dose, now) =>
  isTaken(dose) && dose.report.at >= dose.dueAt + MISSED_AFTER
    ? 'late'
    : stateOf(dose, now);

const byTime = (a, b) => a.dueAt - b.dueAt || (a.id < b.id ? -1 : 1);

const recordedByDay = perRecord(doses => {
  const index = new Map();
  for (const dose of Object.values(doses)) {
    if (!index.has(dose.day)) index.set(dose.day, []);
    if (isRecorded(dose)) index.get(dose.day).push(dose);
  }
  return index;
});

/**
 * A medicine's doses on a day. One recorded under a schedule that has since
 * changed still stands, and takes the place of the nearest planned one.
 */
export function dosesOn(household, medicine, day) {
  const planned = plannedOn(medicine, day);
  let doses = planned.doses.map(dose => {
    const stored = household.doses[dose.id];
    if (!stored) return dose;
    return isRecorded(stored) ? stored : {...stored, dueAt: dose.dueAt};
  });
  for (const stray of recordedByDay(household.doses).get(day) ?? []) {
    if (stray.medicineId !== medicine.id || doses.includes(stray)) continue;
    const open = doses.filter(dose => !isRecorded(dose));
    const replaced =
      doses.length >= planned.limit && nearestTo(stray.dueAt, open);
    doses = [...doses.filter(dose => dose !== replaced), stray].sort(byTime);
  }
  return doses;
}

/** One medicine's doses that are due from `from` up to, but not at, `to`. */
export function medicineDoses(household, medicine, from, to) {
  const doses = [];
  const firstDay = Math.floor(Math.max(from, medicine.terms[0].fromAt) / DAY);
  for (let day = firstDay - 1; day <= to / DAY + 1; day++) {
    for (const dose of dosesOn(household, medicine, day)) {
      if (dose.dueAt >= from && dose.dueAt < to) doses.push(dose);
    }
  }
  return doses;
}

export const dosesBetween = (household, from, to) =>
  Object.values(household.medicines)
    .flatMap(medicine => medicineDoses(household, medicine, from, to))
    .sort(byTime);

/** A medicine's unrecorded doses from `from` on. It may never end. */
export function* dosesAhead(household, medicine, from) {
  const terms = medicine.terms.at(-1);
  const startsAt = Math.max(
    (dayOfDate(terms.startDate) - 1) * DAY,
    terms.firstDoseAt ?? 0,
  );
  const settledAt = Math.max(from, terms.fromAt) + 2 * DAY;
  const lastDay = Math.max(
    settledAt / DAY,
    terms.active ? dayOfDate(terms.endDate ?? '9999-12-31') : 0,
  );
  for (let day = Math.floor(from / DAY) - 1; day <= lastDay; day++) {
    if (day > settledAt / DAY) {
      day = Math.max(day, Math.floor(startsAt / DAY) - 1);
    }
    for (const dose of dosesOn(household, medicine, day)) {
      if (dose.dueAt >= from && !isRecorded(dose)) yield dose;
    }
  }
}

export const nextDose = (household, medicine, from) =>
  dosesAhead(household, medicine, from).next().value;

export const lastTaken = (household, medicineId) =>
  Object.values(household.doses)
    .filter(dose => dose.medicineId === medicineId && isTaken(dose))
    .sort((a, b) => b.report.at - a.report.at)[0];

/** When a dose can be taken from the box. Windows never overlap. */
export function windowOf(household, {medicineId, dueAt}) {
  const medicine = household.medicines[medicineId];
  const reach = 2 * WINDOW_LONGEST;
  const halfways = medicineDoses(
    household,
    medicine,
    dueAt - reach,
    dueAt + reach,
  )
    .filter(other => other.dueAt !== dueAt)
    .map(other => (other.dueAt + dueAt) / 2);
  return {
    opensAt: Math.max(
      dueAt - WINDOW_LEAD,
      ...halfways.filter(at => at < dueAt),
    ),
    closesAt: Math.min(
      dueAt + WINDOW_LONGEST,
      ...halfways.filter(at => at > dueAt),
    ),
  };
}

export const doseInWindow = (household, medicine, at) =>
  medicineDoses(
    household,
    medicine,
    at - WINDOW_LONGEST,
    at + WINDOW_LEAD + 1,
  ).find(dose => {
    const {opensAt, closesAt} = windowOf(household, dose);
    return opensAt <= at && at < closesAt;
  });

/**
 * The dose that a phone or box means when it still follows an older schedule:
 * that dose itself, or the one that replaced it if that is already recorded.
 */
export function formerDose(household, medicine, day, matches) {
  for (const terms of [...medicine.terms].reverse()) {
    const dose = dosesSinceSaved(medicine.id, terms, day).find(candidate =>
      matches(candidate, terms),
    );
    if (!dose) continue;
    const replacement = nearestTo(
      dose.dueAt,
      dosesOn(household, medicine, day).filter(
        ({time}) => !terms.times.includes(time),
      ),
    );
    const stored = household.doses[dose.id];
    if (stored && isRecorded(stored)) return stored;
    return replacement && isRecorded(replacement)
      ? replacement
      : {...stored, ...dose};
  }
}

export function findDose(household, id) {
  const {medicineId, day} = readDoseId(id) ?? {};
  const medicine = lookUp(household, 'medicines', medicineId);
  const hasId = dose => dose.id === id;
  const dose =
    medicine &&
    (dosesOn(household, medicine, day).find(hasId) ??
      formerDose(household, medicine, day, hasId));
  if (!dose) throw new Refusal('notFound');
  return dose;
}
