import {CLOCK_TOLERANCE} from '../time.js';
import {hasEnded, prescriptionAt} from './prescriptions.js';

/** When a medicine that was stopped by `at` was stopped in that compartment; 0 if it was not. */
function stoppedIn({prescriptions}, no, at) {
  const past = prescriptions.filter(({fromAt}) => fromAt <= at);
  const last = past.findLastIndex(({active}) => active);
  const [held, stop] = [past[last], past[last + 1]];
  if (held?.compartment !== no || !stop) return 0;
  // Pills that were moved after their stop came in just after that lid was emptied for them.
  return Math.max(stop.fromAt, held.fromAt + 1);
}

/** Whose pills lay in a compartment at a moment. A stopped medicine's stay until it is emptied. */
export function medicineHeldAt({medicines, box}, no, at) {
  const all = Object.values(medicines);
  const current = all.find(
    medicine =>
      medicine.prescriptions[0].fromAt <= at + CLOCK_TOLERANCE &&
      prescriptionAt(medicine, at).compartment === no,
  );
  if (current) return current;
  const {emptiedAt} = box.compartments[no - 1];
  const since = emptiedAt <= at ? emptiedAt : 0;
  return all
    .filter(medicine => stoppedIn(medicine, no, at) > since)
    .sort((a, b) => stoppedIn(b, no, at) - stoppedIn(a, no, at))[0];
}

/** A stopped medicine, with its pills in another compartment from `at` on. */
export function leftIn(medicine, compartment, {at, now}) {
  const {prescriptions} = medicine;
  const past = prescriptions.filter(({fromAt}) => fromAt <= at);
  const later = prescriptions
    .slice(past.length)
    .map(one => (one.active ? {...one, compartment} : one));
  const moment = {fromAt: at, knownAt: now};
  const moved = {
    ...past.findLast(({active}) => active),
    ...moment,
    compartment,
  };
  // If it was stopped by then, the one that names the compartment is in force for no time.
  const stop = past.at(-1).active ? [] : [{...past.at(-1), ...moment}];
  return {...medicine, prescriptions: [...past, moved, ...stop, ...later]};
}

/** A stopped or finished medicine whose pills are still to be taken out of a compartment. */
export function leftoverIn(household, no, now) {
  const medicine = medicineHeldAt(household, no, now);
  const prescription = medicine && prescriptionAt(medicine, now);
  const isOver =
    medicine && (!prescription.active || hasEnded(prescription, now));
  return isOver && medicine.stock !== 0 ? medicine : undefined;
}

/** The other medicine whose pills may still lie in a compartment. */
export function formerOccupant(household, no, medicineId) {
  const leftAt = ({prescriptions}) => {
    const last = prescriptions.findLastIndex(
      ({compartment}) => compartment === no,
    );
    return last < 0 ? 0 : (prescriptions[last + 1]?.fromAt ?? Number.MAX_VALUE);
  };
  const [latest] = Object.values(household.medicines)
    .filter(leftAt)
    .sort((a, b) => leftAt(b) - leftAt(a));
  const isEmptied =
    latest && household.box?.compartments[no - 1].emptiedAt >= leftAt(latest);
  return isEmptied || latest?.id === medicineId ? undefined : latest;
}

/** The compartment that a stopped medicine had, if nothing has used it since. */
export function formerCompartment(household, {id, prescriptions}) {
  const no = prescriptions.findLast(({active}) => active)?.compartment;
  return no && !formerOccupant(household, no, id) ? no : null;
}
