import {put} from '../household.js';

// Doses that were taken along come out of a pocket, and not out of the box.

const itemFor = ({until, items}, {medicineId, dueAt}) =>
  items.find(
    item =>
      item.medicineId === medicineId && item.from <= dueAt && dueAt < until,
  );

const outingOf = ({outings}, dose) =>
  Object.values(outings).find(outing => itemFor(outing, dose));

export const isTakenAlong = (household, dose) =>
  dose.scheduleId !== null && Boolean(outingOf(household, dose));

function addToPocket(household, outing, medicineId, amount) {
  const items = outing.items.map(item =>
    item.medicineId === medicineId ? {...item, left: item.left + amount} : item,
  );
  return put(household, 'outings', {...outing, items});
}

/** Draws a taken dose from the pocket, as far as that goes. */
export function drawFromPocket(household, dose) {
  const outing =
    isTakenAlong(household, dose) &&
    !dose.openedAt &&
    outingOf(household, dose);
  const amount = outing && Math.min(itemFor(outing, dose).left, dose.amount);
  if (!amount) return household;
  return put(
    addToPocket(household, outing, dose.medicineId, -amount),
    'doses',
    {
      ...dose,
      fromPocket: {outingId: outing.id, amount},
    },
  );
}

export function returnToPocket(household, {medicineId, fromPocket}) {
  const outing = household.outings[fromPocket?.outingId];
  return outing
    ? addToPocket(household, outing, medicineId, fromPocket.amount)
    : household;
}
