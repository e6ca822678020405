import {reviseSlot} from '../box/compartments.js';
import {dosesAhead, isTaken} from '../doses/timeline.js';
import {mustFind, put} from '../household.js';
import {SENIOR_AND_FAMILY, addNotice} from '../notices.js';
import {DAY, localDate} from '../time.js';

// Stock is a ledger. Its lines are taken doses and `moves` (refills and
// recounts). A recount sums up every line before it, whenever those arrive.

const FORECAST_LIMIT = 366 * DAY;

const withStock = (household, medicine, stock) =>
  put(household, 'medicines', {...medicine, stock});

export const isLow = medicine =>
  medicine.active && medicine.stock <= medicine.refillAt;

function deduct(household, dose) {
  const medicine = household.medicines[dose.medicineId];
  const {stock, countedAt} = medicine;
  const pills =
    dose.report.at < countedAt ? 0 : Math.min(stock, dose.report.pills);
  const next = put(household, 'doses', {
    ...dose,
    deduction: {pills, countedAt},
  });
  return withStock(next, medicine, stock - pills);
}

export function deductDose(household, doseId, {now}) {
  const dose = household.doses[doseId];
  const next = deduct(household, dose);
  const medicine = next.medicines[dose.medicineId];
  if (!isLow(medicine)) return next;
  const {id: medicineId, name, stock} = medicine;
  return addNotice(next, SENIOR_AND_FAMILY, {
    id: `refill-${medicineId}-${localDate(now, next.profile.timezone)}`,
    kind: 'refill',
    at: now,
    medicineId,
    name,
    stock,
  });
}

export function returnDose(household, {medicineId, deduction}) {
  const medicine = household.medicines[medicineId];
  const wasCountedSince = deduction.countedAt !== medicine.countedAt;
  return wasCountedSince
    ? household
    : withStock(household, medicine, medicine.stock + deduction.pills);
}

function addPills(household, {medicineId, pills, at}) {
  const medicine = household.medicines[medicineId];
  return at < medicine.countedAt
    ? household
    : withStock(household, medicine, medicine.stock + pills);
}

function recount(household, {medicineId, pills, at}) {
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
      .filter(move => move.kind === 'refill')
      .map(move => ({...move, replay: h => addPills(h, move)})),
  ]
    .filter(line => line.medicineId === medicineId && line.at > at)
    .sort((a, b) => a.at - b.at);
  return laterLines.reduce(
    (next, line) => line.replay(next),
    withStock(household, {...medicine, countedAt: at}, pills),
  );
}

export function moveStock(household, {medicineId, kind, pills}, context) {
  const {writeId: id, at, actorId: by, rev} = context;
  const {compartment} = mustFind(household, 'medicines', medicineId);
  const move = {id, medicineId, kind, pills, at, by};
  const moved = (kind === 'refill' ? addPills : recount)(household, move);
  return reviseSlot(put(moved, 'moves', move), compartment, 'countRev', rev);
}

/** The first dose that the stock cannot cover, if there is one within a year. */
export function firstDoseShort(household, medicine, now) {
  let left = medicine.stock;
  for (const dose of dosesAhead(household, medicine, now)) {
    if (dose.dueAt > now + FORECAST_LIMIT) break;
    left -= medicine.pillsPerDose;
    if (left < 0) return dose;
  }
  return null;
}
