import {changeDose} from '../doses/reports.js';
import {doseInWindow, isTaken} from '../doses/timeline.js';
import {mustFind, put} from '../household.js';
import {editMedicine} from '../medicines/editing.js';
import {leftIn, medicineHeldAt} from '../medicines/occupants.js';
import {isCurrent, latestOf} from '../medicines/prescriptions.js';
import {countAfterFilling} from '../medicines/stock.js';
import {Refusal} from '../refusal.js';
import {
  changeCompartment,
  compartmentOf,
  medicineIn,
  reviseSlot,
} from './compartments.js';
import {endHandling} from './handling.js';
import {chooseLock} from './locks.js';
import {rejudgeLid} from './openings.js';

// How each way of handling a lid's pills ends.

/** A dose that was marked taken is out by the time its lid has been counted. */
function withTappedDoseOut(household, medicineId, context) {
  const medicine = mustFind(household, 'medicines', medicineId);
  const dose = doseInWindow(household, medicine, context.at);
  return dose && isTaken(dose) && !dose.openedAt
    ? changeDose(household, dose, {openedAt: context.at}, context)
    : household;
}

export function countLid(household, {no, medicineId, amount}, context) {
  const ended = endHandling(household, {lids: [no]}, context);
  const settled = withTappedDoseOut(ended, medicineId, context);
  return countAfterFilling(settled, {medicineId, amount}, context);
}

/** A medicine that someone stopped meanwhile has still left its pills in the new lid. */
function moveLeftover(household, medicine, {from, to}, context) {
  const {at, rev} = context;
  const emptied = changeCompartment(household, from, {
    move: null,
    emptiedAt: at,
  });

  const moved = put(emptied, 'medicines', leftIn(medicine, to, context));
  const told = reviseSlot(
    reviseSlot(moved, from, 'planRev', rev),
    to,
    'planRev',
    rev,
  );
  const {on} = compartmentOf(household, from).lock;
  return rejudgeLid(
    on ? chooseLock(told, from, false, context) : told,
    to,
    medicine.id,
    context,
  );
}

/** The pills are now in `to`, or out of the box if that is null. Their lock goes with them. */
export function movePills(household, write, context) {
  const {medicineId, from, to} = write;
  const medicine = mustFind(household, 'medicines', medicineId);
  const {name, compartment, active} = latestOf(medicine);
  const isLeftover =
    !active &&
    medicineHeldAt(household, from, context.at) === medicine &&
    !(to && medicineIn(household, to));
  if (compartment !== from && !isLeftover)
    throw new Refusal('movedMeanwhile', {name});
  const {on} = compartmentOf(household, from).lock;
  const lids = to ? [from, to] : [from];
  const ended = endHandling(household, {lids}, context);
  const moved = isLeftover
    ? moveLeftover(ended, medicine, write, context)
    : editMedicine(ended, {medicineId, changes: {compartment: to}}, context);
  return to ? chooseLock(moved, to, on, context) : moved;
}

/** What a stopped or finished medicine left behind has been taken out. */
export function emptyLid(household, {no}, context) {
  const {at, rev} = context;
  const holder = medicineIn(household, no);
  if (holder && isCurrent(holder, at)) {
    throw new Refusal('compartmentTaken', {no, name: latestOf(holder).name});
  }
  const ended = endHandling(household, {lids: [no]}, context);
  const freed = holder
    ? editMedicine(
        ended,
        {medicineId: holder.id, changes: {compartment: null}},
        context,
      )
    : ended;
  const emptied = changeCompartment(freed, no, {emptiedAt: at});
  return chooseLock(
    reviseSlot(emptied, no, 'countRev', rev),
    no,
    false,
    context,
  );
}

export const callOffMove = (household, {no}) =>
  changeCompartment(household, no, {move: null});
