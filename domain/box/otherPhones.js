import crc32 from 'crc-32';
import {CLOCK_TOLERANCE, MINUTE, SECOND, toSeconds} from '../time.js';
import {heldIn, medicineIn} from './compartments.js';

// What another phone has told the box may be news that this one has not heard.

const CHECKSUM_BITS = 20;

const tagOf = medicine =>
  medicine ? 1 + ((crc32.str(medicine.id) >>> 0) % 4095) : 0;

const tagIn = ({value}) => value >>> CHECKSUM_BITS;

/** A plan's id starts with a tag for its medicine, so that other phones can tell whose it is. */
export const planId = (medicine, checksum) =>
  tagOf(medicine) * 2 ** CHECKSUM_BITS +
  ((checksum >>> 0) % 2 ** CHECKSUM_BITS);

export const isOtherMedicinesPlan = (household, no, plan) =>
  plan.value !== null && tagIn(plan) !== tagOf(medicineIn(household, no));

/** When the medicine that is now in a lid came into it, in seconds. */
export function secondOfArrival(household, no) {
  const {prescriptions} = medicineIn(household, no);
  const before = prescriptions.findLastIndex(
    ({compartment}) => compartment !== no,
  );
  return toSeconds(prescriptions[before + 1].fromAt);
}

const wasIn = ({prescriptions}, no, at) =>
  prescriptions.some(
    ({compartment, fromAt}, index) =>
      compartment === no &&
      fromAt <= at + MINUTE &&
      !(prescriptions[index + 1]?.fromAt < at - MINUTE),
  );

/** Whether a plan shows that pills came into a lid, or left it, unknown to this phone. */
function showsUnheardMove(household, no, plan) {
  const {box, medicines} = household;
  if (
    box.basic ||
    plan.rev <= box.pairedRev ||
    plan.rev === box.compartments[no - 1].planRev ||
    !isOtherMedicinesPlan(household, no, plan)
  )
    return false;
  if (tagIn(plan) === 0) return secondOfArrival(household, no) < plan.rev;
  return !Object.values(medicines).some(
    medicine =>
      tagOf(medicine) === tagIn(plan) && wasIn(medicine, no, plan.rev * SECOND),
  );
}

/** The phone that wrote a slot has since sent the household all that it knew. */
export function isVouchedFor(box, slot, {rev, value}) {
  const known = heldIn(box.held, slot);
  return Boolean(known.isVouched) && known.rev === rev && known.value === value;
}

/**
 * Whether a slot holds a change that this phone has not heard of, and must leave alone.
 * `phone` is the number by which the box knows this one: it may take back its own.
 */
export function isUnheard(household, {slot, rev}, held, now, phone) {
  const {box} = household;
  const has = heldIn(held, slot);
  if (has.by === phone || isVouchedFor(box, slot, has)) return false;
  if (has.rev > toSeconds(now + CLOCK_TOLERANCE)) return false;
  return (
    has.rev > Math.max(rev, box.pairedRev) ||
    (slot.startsWith('plan') &&
      showsUnheardMove(household, Number(slot.at(-1)), has))
  );
}
