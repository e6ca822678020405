import {isTaken} from '../doses/timeline.js';
import {prescriptionAt} from '../medicines/prescriptions.js';
import {heldIn, medicineIn} from './compartments.js';
import {doseToRelease} from './locks.js';

/** The stock in pieces, plus a dose that was marked taken but still lies in the box. */
export function expectedCount(household, no, at) {
  const dose = doseToRelease(household, no, at);
  const stillInside = dose && isTaken(dose) ? dose.deduction.amount : 0;
  return Math.ceil((medicineIn(household, no)?.stock ?? 0) + stillInside);
}

/** A box senses pieces, which says nothing of fractions, drops or an uncounted stock. */
function isCountedInPieces(medicine, at) {
  const {unit, asNeeded, schedules} = prescriptionAt(medicine, at);
  const amounts = (asNeeded ? [asNeeded] : schedules).map(one => one.amount);
  return (
    unit === 'pill' && [medicine.stock, ...amounts].every(Number.isInteger)
  );
}

export const isCountWaiting = (box, no) =>
  heldIn(box.held, `count${no}`).rev < box.compartments[no - 1].countRev;

/** Whether a count that the box observed disagrees with the ledger. */
export function countDiffers(household, no, pillCount, at) {
  const medicine = medicineIn(household, no);
  return (
    Boolean(medicine) &&
    isCountedInPieces(medicine, at) &&
    !isCountWaiting(household.box, no) &&
    ![medicine.stock, expectedCount(household, no, at)].includes(pillCount)
  );
}
