import {localDate} from '../time.js';

// A medicine keeps every prescription that it has had, each in force from its
// `fromAt`. The last may be a planned change, which starts on a later day.

export const latestOf = medicine => medicine.prescriptions.at(-1);

export const prescriptionAt = ({prescriptions}, at) =>
  prescriptions.findLast(({fromAt}) => fromAt <= at) ?? prescriptions[0];

export function plannedChange(medicine, now) {
  const latest = latestOf(medicine);
  return latest.isPlanned && latest.fromAt > now ? latest : null;
}

export const prescriptionInForce = (medicine, now) =>
  medicine.prescriptions.at(plannedChange(medicine, now) ? -2 : -1);

/** A medicine with the fields of its prescription in force, for showing. */
export const asItStands = (medicine, now) => ({
  ...medicine,
  ...prescriptionInForce(medicine, now),
});

export const usualAmount = ({asNeeded, schedules}) =>
  (asNeeded ?? schedules[0]).amount;

/** The last day of a course; null for a prescription with no end. */
export const lastDateOf = ({schedules}) =>
  schedules.length > 0 && schedules.every(({endDate}) => endDate)
    ? schedules
        .map(({endDate}) => endDate)
        .sort()
        .at(-1)
    : null;

export function hasEnded(prescription, now) {
  const lastDate = lastDateOf(prescription);
  return lastDate !== null && lastDate < localDate(now, prescription.zone);
}

/** "current", "finished" for a course past its last day, or "stopped". */
export function statusOf(medicine, now) {
  const latest = latestOf(medicine);
  if (!latest.active) return 'stopped';
  return hasEnded(latest, now) ? 'finished' : 'current';
}

export const isCurrent = (medicine, now) =>
  statusOf(medicine, now) === 'current';

export const currentMedicines = (household, now) =>
  Object.values(household.medicines).filter(one => isCurrent(one, now));
