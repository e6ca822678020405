import {medicineIn, reviseSlot} from '../box/compartments.js';
import {notePlanChange} from '../box/plan.js';
import {lookUp, mustFind, put} from '../household.js';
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
  let next = put(household, 'medicines', medicine);
  if (medicine.terms === before?.terms) return next;
  const touched = new Set([before?.compartment, medicine.compartment]);
  for (const no of touched) {
    next = notePlanChange(household, next, no, context);
    if (touched.size > 1) next = reviseSlot(next, no, 'countRev', context.rev);
  }
  return next;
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
