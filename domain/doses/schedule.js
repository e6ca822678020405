import {perRecord} from '../household.js';
import {
  DAY,
  MINUTE,
  dateOfDay,
  dayOfDate,
  instantOf,
  weekdayOf,
} from '../time.js';

// A medicine keeps every version of its terms, each in force from its `fromAt`.
// Doses are derived from those, so a phone and the server make the same ones.

export const MISSED_AFTER = 60 * MINUTE;

export const termsAt = (medicine, at) =>
  medicine.terms.findLast(terms => terms.fromAt <= at) ?? medicine.terms[0];

export function readDoseId(id) {
  const [, medicineId, date] = /^(.+)_(\d{4}-\d\d-\d\d)_\d{4}$/.exec(id) ?? [];
  const day = dayOfDate(date);
  return Number.isNaN(day) ? null : {medicineId, day};
}

/** One version's doses on a day, as if it had always been in force. */
export function dosesOfTerms(medicineId, terms, day) {
  if (!terms.active || !terms.days.includes(weekdayOf(day))) return [];
  const date = dateOfDay(day);
  if (date < terms.startDate || (terms.endDate && date > terms.endDate)) {
    return [];
  }
  return (
    terms.times
      .map(time => ({
        id: `${medicineId}_${date}_${time.replace(':', '')}`,
        medicineId,
        day,
        time,
        dueAt: instantOf(day, time, terms.zone),
      }))
      .sort((a, b) => a.dueAt - b.dueAt)
      // A skipped time can land on another; that must not double the dose.
      .filter((dose, i, all) => dose.dueAt !== all[i + 1]?.dueAt)
  );
}

export const dosesSinceSaved = (medicineId, terms, day) =>
  dosesOfTerms(medicineId, terms, day).filter(
    ({dueAt}) => dueAt >= Math.max(terms.fromAt, terms.firstDoseAt ?? 0),
  );

function planDay(medicine, day) {
  const doses = [];
  let limit = 0;
  medicine.terms.forEach((terms, index) => {
    const endsAt = medicine.terms[index + 1]?.fromAt ?? Infinity;
    if (endsAt < (day - 1) * DAY || terms.fromAt > (day + 2) * DAY) return;
    const ahead = dosesSinceSaved(medicine.id, terms, day).filter(
      ({id}) => !doses.some(dose => dose.id === id),
    );
    // Doses that the day already had count against the new schedule's times.
    const excess = doses.length + ahead.length - terms.times.length;
    const kept = ahead
      .slice(Math.max(0, excess))
      .filter(({dueAt}) => dueAt < endsAt)
      // Stopping a medicine also withdraws a dose that is due at that moment.
      .filter(({dueAt}) => termsAt(medicine, dueAt + MISSED_AFTER - 1).active);
    if (kept.length > 0) limit = Math.max(terms.times.length, doses.length);
    doses.push(...kept);
  });
  return {doses, limit};
}

const plannedDays = perRecord(() => new Map());

/** The doses planned for a day, and the most that the day may have. */
export function plannedOn(medicine, day) {
  const days = plannedDays(medicine.terms);
  if (!days.has(day)) days.set(day, planDay(medicine, day));
  return days.get(day);
}
