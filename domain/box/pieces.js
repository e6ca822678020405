import {prescriptionAt} from '../medicines/prescriptions.js';

// What follows from the pills that a box senses. A dose's `out` is their sum.

export function amountsAt(medicine, at) {
  const {asNeeded, schedules} = prescriptionAt(medicine, at);
  return (asNeeded ? [asNeeded] : schedules).map(({amount}) => amount);
}

/** A box senses pieces, which says nothing of fractions or drops. */
export const isTakenInPieces = (medicine, at) =>
  prescriptionAt(medicine, at).unit === 'pill' &&
  amountsAt(medicine, at).every(Number.isInteger);

/** Whether fewer pills came out for a dose than it needs. */
export const isShort = ({out, amount}) => (out ?? amount) < amount;

/** How many of the pills that came out were not for a scheduled dose. */
export const surplusOf = ({out, amount, scheduleId}) =>
  out ? Math.max(0, out - (scheduleId ? amount : 0)) : 0;
