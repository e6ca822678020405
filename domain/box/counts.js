import {isExtra, takenDoses} from '../doses/timeline.js';
import {latestOf} from '../medicines/prescriptions.js';
import {FAMILY, addNotice} from '../notices.js';
import {
  changeCompartment,
  compartmentOf,
  heldIn,
  medicineIn,
} from './compartments.js';
import {isBeingHandled} from './handling.js';
import {doseToRelease} from './locks.js';
import {isLidOpen} from './openings.js';
import {amountsAt, isTakenInPieces} from './pieces.js';
import {TAP_THEN_OPEN} from './verdicts.js';

/** The stock in pieces, plus any dose that was marked taken but still lies in the box. */
export function expectedCount(household, no, at) {
  const medicine = medicineIn(household, no);
  const released = doseToRelease(household, no, at);
  const inside = takenDoses(household, medicine?.id).filter(
    dose =>
      !dose.openedAt &&
      (isExtra(dose)
        ? at - dose.report.at <= TAP_THEN_OPEN
        : dose.id === released?.id),
  );
  return Math.ceil(
    inside.reduce(
      (sum, {deduction}) => sum + deduction.amount,
      medicine?.stock ?? 0,
    ),
  );
}

export const isCountWaiting = (box, no) =>
  heldIn(box.held, `count${no}`).rev < box.compartments[no - 1].countRev;

/** Whether the box's count of a compartment can be held against the ledger. */
function isComparable(household, no, pillCount, at) {
  const {box} = household;
  const medicine = medicineIn(household, no);
  const compartment = compartmentOf(household, no);
  // A box that only the API feeds confirms nothing, so it is believed once it has held pills.
  const isCounting =
    box.memory === null
      ? pillCount + compartment.pillCount > 0
      : heldIn(box.held, `count${no}`).rev === compartment.countRev;
  return (
    isCounting &&
    Number.isInteger(medicine?.stock) &&
    isTakenInPieces(medicine, at) &&
    !isBeingHandled(compartment, at) &&
    !isLidOpen(household, no, at)
  );
}

// After a reset, the box counts on from what some phone believed.
const wasUnheardSince = ({box, openings}, countedAt) =>
  box.resetAt > countedAt ||
  Object.values(openings).some(
    ({cause, at}) => cause === 'away' && at > countedAt,
  );

/**
 * Takes a compartment's count from the box. With `hasEveryOpening`, one that is
 * a dose or more below the ledger is told to family, once until they agree again.
 */
export function hearCount(
  household,
  no,
  pillCount,
  hasEveryOpening,
  {at, now},
) {
  if (!isComparable(household, no, pillCount, at)) {
    return changeCompartment(household, no, {pillCount, countDiffers: false});
  }
  const medicine = medicineIn(household, no);
  const missing = medicine.stock - pillCount;
  const isLoss = missing >= Math.min(...amountsAt(medicine, at));
  const {isLossAnnounced} = compartmentOf(household, no);
  const isNews =
    isLoss &&
    !isLossAnnounced &&
    hasEveryOpening &&
    !wasUnheardSince(household, medicine.countedAt);
  const next = changeCompartment(household, no, {
    pillCount,
    countDiffers:
      missing !== 0 && pillCount !== expectedCount(household, no, at),
    isLossAnnounced: isLoss && (isNews || isLossAnnounced),
  });
  if (!isNews) return next;
  return addNotice(next, FAMILY, {
    id: `missing-${no}-${at}`,
    kind: 'tooMuch',
    at: now,
    loss: {no, name: latestOf(medicine).name, amount: missing},
  });
}
