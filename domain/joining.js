import {doseNear, isExtra, isTaken, takenDoses} from './doses/timeline.js';
import {folded} from './input/fields.js';
import {currentMedicines, latestOf} from './medicines/prescriptions.js';
import {DAY, HOUR} from './time.js';
import {applyWrite} from './writes.js';

/** Of a senior's two profiles: the one that they were invited to, or their own. */
export const PROFILES_TO_KEEP = ['invited', 'own'];

/** The write that records, on a namesake, a dose that was taken in another household. */
function writeFor(household, taken, now) {
  const shares = field => one =>
    folded(latestOf(one)[field]) === folded(taken[field]);
  const namesakes = currentMedicines(household, now).filter(shares('name'));
  const medicine = namesakes.find(shares('strength')) ?? namesakes[0];
  if (!medicine) return null;
  const takenAt = taken.report.at;
  if (latestOf(medicine).asNeeded) {
    const isKnown = takenDoses(household, medicine.id).some(
      ({report}) => Math.abs(report.at - takenAt) < HOUR,
    );
    return (
      !isKnown && {type: 'takeExtraDose', medicineId: medicine.id, takenAt}
    );
  }
  const dose = !isExtra(taken) && doseNear(household, medicine, taken.dueAt);
  return dose && {type: 'reportDose', doseId: dose.id, state: 'taken', takenAt};
}

/** What was taken in the last day in `other` is not due again in `kept`. */
export const withDosesTakenIn = (kept, other, {actorId, now}) =>
  Object.values(other.doses)
    .filter(dose => isTaken(dose) && dose.report.at > now - DAY)
    .reduce((household, taken, index) => {
      const write = writeFor(household, taken, now);
      const id = `joined-${now}-${index}`;
      return write
        ? applyWrite(household, {...write, id, at: now}, {actorId, now})
        : household;
    }, kept);
