import {latestOf} from '../medicines/prescriptions.js';
import {Refusal} from '../refusal.js';

export const COMPARTMENTS = [1, 2, 3, 4, 5, 6, 7];

/**
 * Everything the box is told carries a revision: the second in which it was
 * asked for, made to rise. It keeps an old phone from undoing a newer change.
 */
export const nextRev = (previous, rev) => Math.max((previous ?? 0) + 1, rev);

/** For a change that must not outrank a schedule which this phone has not heard of. */
export const SMALLEST_REV = 0;

export const medicineIn = (household, no) =>
  Object.values(household.medicines).find(
    medicine => latestOf(medicine).compartment === no,
  );

export function requireBox(household) {
  if (!household.box) throw new Refusal('noBox');
  return household.box;
}

export const compartmentOf = (household, no) =>
  requireBox(household).compartments[no - 1];

export const changeBox = (household, changes) => ({
  ...household,
  box: {...requireBox(household), ...changes},
});

export const changeCompartment = (household, no, changes) =>
  changeBox(household, {
    compartments: requireBox(household).compartments.map(compartment =>
      compartment.no === no ? {...compartment, ...changes} : compartment,
    ),
  });

/** Marks a compartment's plan or count as changed, if there is a box to tell. */
export function reviseSlot(household, no, key, rev) {
  if (!household.box || !no) return household;
  // Any phone may replace what is older than the pairing.
  const last = Math.max(
    compartmentOf(household, no)[key],
    key === 'planRev' ? household.box.pairedRev : 0,
  );
  const revised = nextRev(last, rev);
  return changeCompartment(household, no, {[key]: revised});
}

/** What the box last confirmed for a slot. A null value is not known. */
export const heldIn = (held, slot) => held[slot] ?? {rev: 0, value: null};
