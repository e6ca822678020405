import {perRecord} from '../household.js';
import {WINDOW_LEAD, isExtra, isTaken, medicineDoses} from './timeline.js';

// A dose that is taken very late or very early can double the one beside it.

const apart = (a, b) => Math.abs(a - b);

const takenOffTime = perRecord(doses =>
  Object.values(doses).filter(
    dose =>
      isTaken(dose) &&
      !isExtra(dose) &&
      apart(dose.report.at, dose.dueAt) > WINDOW_LEAD,
  ),
);

/** Another of a medicine's doses that was taken nearer to this one's time than to any other's. */
export function otherTakenNear(household, {medicineId, dueAt}) {
  const medicine = household.medicines[medicineId];
  return takenOffTime(household.doses).findLast(other => {
    const {at} = other.report;
    const gap = apart(at, dueAt);
    return (
      other.medicineId === medicineId &&
      gap < apart(at, other.dueAt) &&
      medicineDoses(household, medicine, at - gap + 1, at + gap).length === 0
    );
  });
}

/** The dose that a taken one doubled: they were under half as far apart as planned. */
export function doubledBy(household, dose) {
  const other = isTaken(dose) && otherTakenNear(household, dose);
  return other &&
    apart(dose.report.at, other.report.at) < apart(dose.dueAt, other.dueAt) / 2
    ? other
    : undefined;
}
