import {medicineIn, reviseSlot} from '../box/compartments.js';
import {setLock} from '../box/locks.js';
import {notePlanChange} from '../box/plan.js';
import {lookUp, mustFind, put} from '../household.js';
import {folded} from '../input/fields.js';
import {Refusal, refuseBeyond} from '../refusal.js';
import {moveStock} from './stock.js';
import {withNewTerms} from './terms.js';

const MOST_MEDICINES = 200;
const MOST_EDITS = 500;

/** Stores a medicine, and marks what the box must now be told. */
export function saveMedicine(household, fields, context, firstDoseAt) {
  const before = household.medicines[fields.id];
  const medicine = withNewTerms(
    {...fields, compartment: fields.active ? fields.compartment : null},
    {zone: household.profile.timezone, at: context.at, firstDoseAt},
  );
  const {startDate, endDate} = medicine.schedule;
  if (endDate && endDate < startDate)
    throw new Refusal('alreadyEnded', {field: 'schedule.endDate'});
  let next = put(household, 'medicines', medicine);
  if (medicine.terms === before?.terms) return next;
  const touched = new Set([before?.compartment, medicine.compartment]);
  for (const no of touched) {
    next = notePlanChange(household, next, no, context);
    if (touched.size > 1) next = reviseSlot(next, no, 'countRev', context.rev);
  }
  // A medicine still being taken must not have its pills locked in behind it.
  const left = medicine.active && touched.size > 1 && before?.compartment;
  const isLocked = left && next.box?.compartments[left - 1].lock.on;
  return isLocked ? setLock(next, {no: left, on: false}, context) : next;
}

function makeRoom(household, medicine, emptied, context) {
  const no = medicine.active ? medicine.compartment : null;
  const holder = no && medicineIn(household, no);
  if (!holder || holder.id === medicine.id) return household;
  if (emptied) {
    return saveMedicine(household, {...holder, compartment: null}, context);
  }
  const {name} = holder;
  throw new Refusal('compartmentTaken', {field: 'compartment', no, name});
}

export function addMedicine(household, write, context) {
  const {medicineId: id, medicine: fields, emptied} = write;
  if (lookUp(household, 'medicines', id)) throw new Refusal('idTaken');
  refuseBeyond(MOST_MEDICINES, Object.keys(household.medicines), 'medicines');
  const medicine = {...fields, id, countedAt: null, terms: []};
  const roomy = makeRoom(household, medicine, emptied, context);
  return saveMedicine(roomy, medicine, context);
}

export function editMedicine(household, write, context) {
  const {medicineId, changes, emptied, firstDoseAt} = write;
  const {stock, ...fields} = changes;
  const medicine = {...mustFind(household, 'medicines', medicineId), ...fields};
  if (medicine.active) refuseBeyond(MOST_EDITS, medicine.terms, 'edits');
  const roomy = makeRoom(household, medicine, emptied, context);
  const next = saveMedicine(roomy, medicine, context, firstDoseAt);
  return stock === undefined
    ? next
    : moveStock(next, {medicineId, kind: 'recount', pills: stock}, context);
}

/** The other medicine whose pills may still lie in a compartment. */
export function formerOccupant(household, no, medicineId) {
  const leftAt = ({terms}) => {
    const last = terms.findLastIndex(({compartment}) => compartment === no);
    return last < 0 ? 0 : (terms[last + 1]?.fromAt ?? Number.MAX_VALUE);
  };
  const [latest] = Object.values(household.medicines)
    .filter(leftAt)
    .sort((a, b) => leftAt(b) - leftAt(a));
  return latest?.id === medicineId ? undefined : latest;
}

/** The compartment that a stopped medicine had, if nothing has used it since. */
export function formerCompartment(household, {id, terms}) {
  const no = terms.findLast(({active}) => active)?.compartment;
  return no && !formerOccupant(household, no, id) ? no : null;
}

/** Another medicine being taken that has this name, which may be a double. */
export const namesake = (household, name, medicineId) =>
  Object.values(household.medicines).find(
    other =>
      other.active &&
      other.id !== medicineId &&
      folded(other.name) === folded(name),
  );
