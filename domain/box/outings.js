import {
  medicineDoses,
  doseInWindow,
  isRecorded,
  isTaken,
} from '../doses/timeline.js';
import {lookUp, mustFind, put} from '../household.js';
import {medicineHeldAt} from '../medicines/occupants.js';
import {deductDose, moveStock, returnDose} from '../medicines/stock.js';
import {Refusal} from '../refusal.js';
import {DAY} from '../time.js';
import {COMPARTMENTS, medicineIn} from './compartments.js';
import {endHandling} from './handling.js';
import {notePlanChange} from './plan.js';
import {drawFromPocket, isTakenAlong} from './pocket.js';

// An outing is a time for which doses were taken along.

const MOST_DAYS = 14;

export function requireOutingEnd(until, at) {
  if (until <= at) throw new Refusal('inPast', {field: 'until'});
  if (until > at + MOST_DAYS * DAY) {
    throw new Refusal('outingTooLong', {field: 'until', most: MOST_DAYS});
  }
}

/** What to take from each lid to be away until then: {medicineId, no, from, amount}. */
export const pillsToTakeAlong = (household, until, now) =>
  COMPARTMENTS.flatMap(no => {
    const medicine = medicineIn(household, no);
    if (!medicine) return [];
    const from = Math.min(
      now,
      doseInWindow(household, medicine, now)?.dueAt ?? now,
    );
    const doses = medicineDoses(household, medicine, from, until).filter(
      dose => !isRecorded(dose) && !isTakenAlong(household, dose),
    );
    const amount = doses.reduce((sum, dose) => sum + dose.amount, 0);
    return amount > 0
      ? {medicineId: medicine.id, no, from: doses[0].dueAt, amount}
      : [];
  });

/** Outings under way, and past ones with pills that have not been put back. */
export const openOutings = ({outings}, now) =>
  Object.values(outings).filter(
    ({until, items}) => until > now || items.some(({left}) => left > 0),
  );

/** Also the lid of a medicine that someone has stopped meanwhile. */
const lidsOf = (household, items, at) =>
  COMPARTMENTS.filter(no => {
    const holder = household.box && medicineHeldAt(household, no, at);
    return items.some(({medicineId}) => medicineId === holder?.id);
  });

function settle(before, after, items, kind, context) {
  const moved = items.reduce(
    (next, {medicineId, amount}, index) =>
      amount > 0
        ? moveStock(
            next,
            {medicineId, kind, amount},
            {...context, writeId: `${context.writeId}.${index}`},
          )
        : next,
    after,
  );
  const lids = lidsOf(before, items, context.at);
  return lids.reduce(
    (next, no) => notePlanChange(before, next, no, context),
    endHandling(moved, {lids}, context),
  );
}

const ofKnownMedicines = (household, items) =>
  items.filter(({medicineId}) => lookUp(household, 'medicines', medicineId));

/** Another phone's Taken can arrive before the outing that it was drawn from. */
const redrawn = (household, context) =>
  Object.values(household.doses)
    .filter(
      dose => isTaken(dose) && !dose.fromPocket && dose.report.at >= context.at,
    )
    .filter(dose => isTakenAlong(household, dose))
    .reduce(
      (next, dose) =>
        deductDose(
          drawFromPocket(returnDose(next, dose), dose),
          dose.id,
          context,
        ),
      household,
    );

export function takeAlong(
  household,
  {outingId: id, until, items: given},
  context,
) {
  if (lookUp(household, 'outings', id)) throw new Refusal('idTaken');
  requireOutingEnd(until, context.at);
  const items = ofKnownMedicines(household, given).map(item => ({
    ...item,
    left: item.amount,
  }));
  const next = put(household, 'outings', {
    id,
    by: context.actorId,
    until,
    items,
  });
  return settle(household, redrawn(next, context), items, 'takeAlong', context);
}

/** Ends an outing. With `returns`, what is left of it goes back into the box. */
export function endOuting(household, {outingId, returns}, context) {
  const outing = mustFind(household, 'outings', outingId);
  // A dose that can still be taken is the box's again.
  const stillOpen = ofKnownMedicines(household, outing.items)
    .map(({medicineId}) =>
      doseInWindow(household, household.medicines[medicineId], context.at),
    )
    .filter(dose => dose && !isRecorded(dose))
    .map(({dueAt}) => dueAt);
  const next = put(household, 'outings', {
    ...outing,
    until: Math.min(outing.until, context.at, ...stillOpen),
    items: outing.items.map(item => ({...item, left: 0})),
  });
  const unused = ofKnownMedicines(household, outing.items).map(
    ({medicineId, left}) => ({
      medicineId,
      amount: returns ? left : 0,
    }),
  );
  return settle(household, next, unused, 'putBack', context);
}
