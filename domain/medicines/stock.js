import {reviseSlot} from '../box/compartments.js';
import {returnToPocket} from '../box/pocket.js';
import {isTaken} from '../doses/timeline.js';
import {mustFind, put} from '../household.js';
import {SENIOR_AND_FAMILY, addNotice} from '../notices.js';
import {localDate} from '../time.js';
import {withEdits} from '../versions.js';
import {stockNeed} from './forecast.js';
import {latestOf, prescriptionInForce} from './prescriptions.js';

// Stock is a ledger. Its lines are taken doses and `moves` (refills, outings
// and recounts). A recount sums up every line before it, whenever those arrive.
// Amounts are quarters, which floating point adds exactly.

const withStockAdded = (household, medicine, amount) =>
  medicine.stock === null
    ? household
    : put(household, 'medicines', {
        ...medicine,
        stock: Math.max(0, medicine.stock + amount),
      });

function deduct(household, dose) {
  const medicine = household.medicines[dose.medicineId];
  const {stock, countedAt} = medicine;
  const fromStock = (dose.out ?? dose.amount) - (dose.fromPocket?.amount ?? 0);
  const amount =
    dose.report.at < countedAt ? 0 : Math.min(stock ?? 0, fromStock);
  const next = put(household, 'doses', {
    ...dose,
    deduction: {amount, countedAt},
  });
  return withStockAdded(next, medicine, -amount);
}

export function deductDose(household, doseId, {now}) {
  const dose = household.doses[doseId];
  const next = deduct(household, dose);
  const medicine = next.medicines[dose.medicineId];
  const need = stockNeed(next, medicine, now);
  if (!need) return next;
  const {id: medicineId, stock, spare} = medicine;
  const {name, unit, compartment: no} = prescriptionInForce(medicine, now);
  return addNotice(next, SENIOR_AND_FAMILY, {
    id: `refill-${medicineId}-${localDate(now, next.profile.timezone)}`,
    kind: 'refill',
    at: now,
    ...{medicineId, name, unit, no, stock, spare, need},
  });
}

export function returnDose(household, {medicineId, deduction}) {
  const medicine = household.medicines[medicineId];
  const wasCountedSince = deduction.countedAt !== medicine.countedAt;
  return wasCountedSince
    ? household
    : withStockAdded(household, medicine, deduction.amount);
}

/** As returnDose, for a dose that was never taken: a pocket gets its part back too. */
export const restock = (household, dose) =>
  returnToPocket(returnDose(household, dose), dose);

const DIRECTIONS = {refill: 1, putBack: 1, takeAlong: -1};

function shift(household, {medicineId, kind, amount, at}) {
  const medicine = household.medicines[medicineId];
  return at < medicine.countedAt
    ? household
    : withStockAdded(household, medicine, DIRECTIONS[kind] * amount);
}

function recount(household, {medicineId, amount, at}) {
  const medicine = household.medicines[medicineId];
  if (at < medicine.countedAt) return household;
  const laterLines = [
    ...Object.values(household.doses)
      .filter(isTaken)
      .map(dose => ({
        ...dose,
        at: dose.report.at,
        replay: h => deduct(h, dose),
      })),
    ...Object.values(household.moves)
      .filter(move => move.kind in DIRECTIONS)
      .map(move => ({...move, replay: h => shift(h, move)})),
  ]
    .filter(line => line.medicineId === medicineId && line.at > at)
    .sort((a, b) => a.at - b.at);
  return laterLines.reduce(
    (next, line) => line.replay(next),
    put(household, 'medicines', {...medicine, stock: amount, countedAt: at}),
  );
}

function withSpareAdded(household, medicineId, amount, context) {
  const medicine = household.medicines[medicineId];
  if (amount <= 0 && !(medicine.spare && amount)) return household;
  const spare = Math.max(0, medicine.spare + amount);
  const moved = withEdits({...medicine, spare}, {spare}, context);
  return put(household, 'medicines', moved);
}

/** A refill comes out of the spare, and a delivery goes into it. */
export function moveStock(household, {medicineId, kind, amount}, context) {
  const {writeId: id, at, actorId: by, rev} = context;
  const {compartment} = latestOf(mustFind(household, 'medicines', medicineId));
  const move = {id, medicineId, kind, amount, at, by};
  const noted = put(household, 'moves', move);
  if (kind === 'delivery') {
    return withSpareAdded(noted, medicineId, amount, context);
  }
  const counted = (kind === 'recount' ? recount : shift)(noted, move);
  const moved =
    kind === 'refill'
      ? withSpareAdded(counted, medicineId, -amount, context)
      : counted;
  // The box has sensed these itself, and this phone's ledger may be behind.
  if (kind === 'takeAlong' || kind === 'putBack') return moved;
  return reviseSlot(moved, compartment, 'countRev', rev);
}

/** A count made after filling: what it adds to the stock came out of the spare. */
export function countAfterFilling(household, {medicineId, amount}, context) {
  const {stock} = mustFind(household, 'medicines', medicineId);
  const next = moveStock(
    household,
    {medicineId, kind: 'recount', amount},
    context,
  );
  const added = stock === null ? 0 : next.medicines[medicineId].stock - stock;
  return withSpareAdded(next, medicineId, -Math.max(0, added), context);
}
