import {canRecordTaken} from '../doses/reports.js';
import {
  doseInWindow,
  doseNear,
  formerDose,
  isExtra,
  isRecorded,
  isTaken,
  medicineDoses,
  pausesOf,
  takenDoses,
} from '../doses/timeline.js';
import {medicineHeldAt} from '../medicines/occupants.js';
import {hasEnded, prescriptionAt} from '../medicines/prescriptions.js';
import {
  CLOCK_TOLERANCE,
  HOUR,
  MINUTE,
  SECOND,
  localDay,
  nearestTo,
} from '../time.js';
import {COMPARTMENTS, compartmentOf} from './compartments.js';
import {isShort, isTakenInPieces, surplusOf} from './pieces.js';
import {isTakenAlong} from './pocket.js';

// The table of openings in docs/pill-box.md. The first row that fits applies.

const SAME_OPENING = 2 * MINUTE;
export const TAP_THEN_OPEN = 10 * MINUTE;
const JUST_TAKEN = 4 * HOUR;
const QUESTION_REACH = 12 * HOUR;

/** The dose that the box rang for, under a plan that has since changed. */
function doseBoxMeant(household, occupant, {no, mark}) {
  const dueAt = mark.due * SECOND;
  const day = localDay(dueAt, household.profile.timezone);
  const matches = dose =>
    dose.dueAt === dueAt && (occupant || dose.compartment === no);
  const former = (occupant ? [occupant] : Object.values(household.medicines))
    .map(medicine => formerDose(household, medicine, day, matches))
    .find(Boolean);
  return former ?? (occupant && doseNear(household, occupant, dueAt));
}

/** Whether a dose's medicine had been stopped or paused by the time of an opening. */
function wasWithdrawn(household, {medicineId, dueAt}, at) {
  const prescription = prescriptionAt(household.medicines[medicineId], at);
  return (
    !prescription.active ||
    hasEnded(prescription, dueAt) ||
    pausesOf(household, medicineId).some(
      ({from, until, savedAt}) =>
        savedAt <= at && from <= dueAt && dueAt < until,
    )
  );
}

/** A lid that was waiting to be opened for its dose. */
const lidDue = (household, at) =>
  COMPARTMENTS.find(no => {
    const medicine = medicineHeldAt(household, no, at);
    const dose = medicine && doseInWindow(household, medicine, at);
    return (
      dose?.dueAt <= at && !isRecorded(dose) && !isTakenAlong(household, dose)
    );
  });

function nearestUnrecorded(household, medicine, at) {
  const doses = medicineDoses(
    household,
    medicine,
    at - QUESTION_REACH,
    at + QUESTION_REACH,
  );
  return nearestTo(
    at,
    doses.filter(dose => !isRecorded(dose) && !isTakenAlong(household, dose)),
  );
}

const surplusJustTaken = (household, medicine, at) =>
  takenDoses(household, medicine.id).find(
    dose =>
      surplusOf(dose) > 0 &&
      dose.openedAt <= at &&
      at - dose.openedAt <= JUST_TAKEN,
  );

const isAwaitingItsPills = dose =>
  isTaken(dose) && !dose.openedAt && !dose.fromPocket;

/** Whether an opening belongs to a dose that is already recorded. */
function isPartOf(dose, at, out) {
  if (isAwaitingItsPills(dose) || isShort(dose)) return true;
  return out === null && Math.abs(at - dose.openedAt) <= SAME_OPENING;
}

function whileHandled(household, opening, {medicine, dose, out, handling}) {
  const {at} = opening;
  const surplus =
    handling?.purpose === 'surplus' &&
    out < 0 &&
    surplusJustTaken(household, medicine, at);
  if (surplus) return {verdict: 'putBack', dose: surplus};
  const wasDue = dose?.dueAt <= at && !isRecorded(dose);
  return {verdict: 'handling', dose: wasDue ? dose : undefined};
}

function asNeeded(household, {at}, {medicine, out}) {
  const dose = takenDoses(household, medicine.id)
    .filter(
      one => isExtra(one) && Math.abs(at - one.report.at) <= TAP_THEN_OPEN,
    )
    .find(one => isPartOf(one, at, out));
  return dose ? {verdict: 'confirms', dose} : {verdict: 'asNeeded'};
}

function forDose(household, {at}, {dose, out, handlings}) {
  if (wasWithdrawn(household, dose, at) && !isRecorded(dose))
    return {verdict: 'extra'};
  if (canRecordTaken(dose, at)) {
    // A lid lifted again just after handling is likelier a last look than an early dose.
    const isLastLook =
      out === null &&
      at < dose.dueAt &&
      handlings.some(({endsAt}) => endsAt <= at && at - endsAt <= SAME_OPENING);
    return {verdict: isLastLook ? 'unclear' : 'dose', dose};
  }
  if (isPartOf(dose, at, out)) return {verdict: 'confirms', dose};
  return out > 0 ? {verdict: 'extra'} : {verdict: 'again', dose};
}

function verdictOn(household, opening, facts) {
  const {at, trusted} = opening;
  const {medicine, dose, out, handling} = facts;
  if (opening.wasReleasedForHandling || handling) {
    return whileHandled(household, opening, facts);
  }
  if (out < 0) {
    const surplus = trusted && surplusJustTaken(household, medicine, at);
    return surplus ? {verdict: 'putBack', dose: surplus} : {verdict: 'pillsIn'};
  }
  if (out === 0) {
    return {
      verdict: 'nothingOut',
      dose: dose && !isRecorded(dose) ? dose : undefined,
    };
  }
  if (dose) return forDose(household, opening, facts);
  if (!medicine) return {verdict: 'emptyLid'};
  const {active, asNeeded: limits} = prescriptionAt(medicine, at);
  if (trusted && active && limits) return asNeeded(household, opening, facts);
  if (trusted && out > 0) return {verdict: 'extra'};
  const isWrong = trusted && lidDue(household, at);
  return {
    verdict: isWrong ? 'wrong' : 'unclear',
    dose: nearestUnrecorded(household, medicine, at),
  };
}

const NEEDS_NO_LIGHT = [
  'handling',
  'asNeeded',
  'confirms',
  'putBack',
  'pillsIn',
];

/**
 * What an opening was: {verdict, medicine, dose, out, dueNo}. `out` is null where
 * nothing can be inferred from it, and `dueNo` is the lid that should have been opened.
 */
export function judge(household, opening) {
  const {no, at, trusted, mark} = opening;
  const occupant = medicineHeldAt(household, no, at);
  const dose = trusted
    ? ((occupant && doseInWindow(household, occupant, at)) ??
      (mark ? doseBoxMeant(household, occupant, opening) : undefined))
    : undefined;
  const medicine = dose ? household.medicines[dose.medicineId] : occupant;
  const out = medicine && isTakenInPieces(medicine, at) ? opening.out : null;
  const {spans: handlings} = compartmentOf(household, no).handling;
  const handling =
    trusted &&
    handlings.find(({startedAt, endsAt}) => startedAt <= at && at < endsAt);
  const facts = {medicine, dose, out, handling, handlings};
  const judged = verdictOn(household, opening, facts);
  const isBeforePairing = at < household.box.pairedAt - CLOCK_TOLERANCE;
  if (isBeforePairing && judged.verdict !== 'dose') {
    return {verdict: 'history', medicine, out: null};
  }
  const isAstray = trusted && !dose && !NEEDS_NO_LIGHT.includes(judged.verdict);
  return {
    ...judged,
    medicine,
    out,
    dueNo: isAstray ? lidDue(household, at) : undefined,
  };
}
