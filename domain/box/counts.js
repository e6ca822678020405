import {isTaken} from '../doses/timeline.js';
import {heldIn, medicineIn} from './compartments.js';
import {doseToRelease} from './locks.js';

/** The stock, plus a dose that was marked taken but still lies in the box. */
export function expectedCount(household, no, at) {
  const dose = doseToRelease(household, no, at);
  const stillInside = dose && isTaken(dose) ? dose.deduction.pills : 0;
  return (medicineIn(household, no)?.stock ?? 0) + stillInside;
}

export const isCountWaiting = (box, no) =>
  heldIn(box.held, `count${no}`).rev < box.compartments[no - 1].countRev;

/** Whether a count that the box observed disagrees with the ledger. */
export function countDiffers(household, no, pillCount, at) {
  const medicine = medicineIn(household, no);
  return (
    Boolean(medicine) &&
    !isCountWaiting(household.box, no) &&
    ![medicine.stock, expectedCount(household, no, at)].includes(pillCount)
  );
}
