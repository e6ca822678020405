import {perRecord} from '../household.js';
import {prescriptionAt} from '../medicines/prescriptions.js';
import {DAY, HOUR, MINUTE, dateOfDay, dayOfDate, instantOf} from '../time.js';
import {firstDayFrom} from './repeats.js';

// Doses are derived from a medicine's prescriptions, so a phone and the server
// make the same ones.

export const MISSED_AFTER = 60 * MINUTE;
export const WINDOW_LONGEST = 4 * HOUR;

/** An extra dose's id has no day or time. */
export function readDoseId(id) {
  const [, medicineId, date, hours, minutes] =
    /^([\w-]+)(?:_(\d{4}-\d\d-\d\d)_(\d\d)(\d\d)|:.+)$/.exec(id) ?? [];
  const day = date && dayOfDate(date);
  const time = date && `${hours}:${minutes}`;
  return !medicineId || Number.isNaN(day) ? null : {medicineId, day, time};
}

export const scheduleIdOf = (medicineId, index) =>
  index === 0 ? medicineId : `${medicineId}.${index + 1}`;

/** What a dose keeps of its prescription. */
export const labelOf = ({name, strength, unit, instructions, compartment}) => ({
  name,
  strength,
  unit,
  instructions,
  compartment,
});

export const byTime = (a, b) => a.dueAt - b.dueAt || (a.id < b.id ? -1 : 1);

/** One prescription's doses on a day, as if it had always been in force. */
export function dosesOfPrescription(medicineId, prescription, day) {
  if (!prescription.active) return [];
  return (
    prescription.schedules
      .flatMap((schedule, index) =>
        firstDayFrom(schedule, day) === day
          ? schedule.times.map(time => ({
              id: `${medicineId}_${dateOfDay(day)}_${time.replace(':', '')}`,
              medicineId,
              scheduleId: scheduleIdOf(medicineId, index),
              day,
              time,
              dueAt: instantOf(day, time, prescription.zone),
              amount: schedule.amount,
              ...labelOf(prescription),
            }))
          : [],
      )
      .sort(byTime)
      // A skipped time can land on another; that must not double the dose.
      .filter((dose, i, all) => dose.dueAt !== all[i + 1]?.dueAt)
  );
}

/** Those of `many` that lie nearest to one of `few` each, in their own order. */
function nearestOf(many, few) {
  const pairs = many
    .flatMap(a => few.map(b => ({a, b, apart: Math.abs(a.dueAt - b.dueAt)})))
    .sort((x, y) => x.apart - y.apart);
  const used = new Set();
  for (const {a, b} of pairs) {
    if (!used.has(a) && !used.has(b)) used.add(a).add(b);
  }
  return many.filter(dose => used.has(dose));
}

/**
 * Which dose of a day became which: maps an id in `before` to a dose in `after`.
 * A time in both is the same dose, and a time that went was moved to one that came.
 */
export function matchDoses(before, after) {
  const isIn = doses => dose => doses.some(({id}) => id === dose.id);
  const gone = before.filter(dose => !isIn(after)(dose));
  const come = after.filter(dose => !isIn(before)(dose));
  const targets = nearestOf(come, gone);
  return new Map([
    ...after.filter(isIn(before)).map(dose => [dose.id, dose]),
    ...nearestOf(gone, come).map(({id}, index) => [id, targets[index]]),
  ]);
}

/** Stopping a medicine also withdraws a dose that is due at that moment. */
const outlastsStops = (medicine, {dueAt}) =>
  prescriptionAt(medicine, dueAt + MISSED_AFTER - 1).active;

function underNext(doses, medicine, prescription, day) {
  const {fromAt, firstDoseAt} = prescription;
  const fresh = dosesOfPrescription(medicine.id, prescription, day);
  const past = doses.filter(({dueAt}) => dueAt < fromAt);
  const moves = past.length > 0 && matchDoses(doses, fresh);
  // A dose that the day already had does not come again at its new time.
  const repeats = past.map(({id}) => moves.get(id));
  const ahead = fresh.filter(
    dose =>
      dose.dueAt >= Math.max(fromAt, firstDoseAt) && !repeats.includes(dose),
  );
  return [...past, ...ahead.filter(dose => outlastsStops(medicine, dose))];
}

/** While a dose can still be taken, it is wherever its pills have been moved to. */
function followingPills(medicine, dose) {
  const later = prescriptionAt(medicine, dose.dueAt + WINDOW_LONGEST - 1);
  return later.active ? {...dose, compartment: later.compartment} : dose;
}

function planDay(medicine, day) {
  const {prescriptions} = medicine;
  return prescriptions
    .filter(({fromAt}, index) => {
      const endsAt = prescriptions[index + 1]?.fromAt ?? Infinity;
      return (
        fromAt < endsAt &&
        endsAt >= (day - 1) * DAY &&
        fromAt <= (day + 2) * DAY
      );
    })
    .reduce((doses, next) => underNext(doses, medicine, next, day), [])
    .map(dose => followingPills(medicine, dose));
}

const plannedDays = perRecord(() => new Map());

/** A day's doses by the prescriptions alone, before records and pauses. */
export function plannedOn(medicine, day) {
  const days = plannedDays(medicine.prescriptions);
  if (!days.has(day)) days.set(day, planDay(medicine, day));
  return days.get(day);
}

/** Whether the server had heard of a dose's schedule by the time it fell due. */
export function wasKnownInTime({id, prescriptions}, dose) {
  const known = prescriptions.findLast(
    ({fromAt, knownAt}) => Math.max(fromAt, knownAt) <= dose.dueAt,
  );
  return (
    Boolean(known) &&
    dosesOfPrescription(id, known, dose.day).some(one => one.id === dose.id)
  );
}
