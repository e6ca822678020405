import {doseInWindow, dosesAhead} from '../doses/timeline.js';
import {localDay} from '../time.js';
import {isCurrent, lastDateOf, latestOf} from './prescriptions.js';

const DAYS_FORECAST = 366;
const DAYS_TO_ORDER = 7;

/** The first dose that a supply cannot cover, if there is one within `days`. */
export function firstDoseShort(household, medicine, now, options = {}) {
  const {supply = medicine.stock, days = DAYS_FORECAST} = options;
  const lastDay = localDay(now, household.profile.timezone) + days;
  // A dose that is due, or late but still to be had, needs its pills too.
  const from = Math.min(
    now,
    doseInWindow(household, medicine, now)?.dueAt ?? now,
  );
  let left = supply;
  for (const dose of dosesAhead(household, medicine, from)) {
    if (dose.day > lastDay) break;
    left -= dose.amount;
    if (left < 0) return dose;
  }
  return null;
}

/**
 * What a medicine's stock calls for, or null. It is "refill" where the spare is
 * not known, and otherwise "fill", "order" or "fillAndOrder".
 */
export function stockNeed(household, medicine, now) {
  const {stock, spare, refillAt} = medicine;
  if (stock === null || !isCurrent(medicine, now)) return null;
  const latest = latestOf(medicine);
  const isLow =
    stock <= refillAt &&
    !(lastDateOf(latest) && !firstDoseShort(household, medicine, now));
  if (spare === null) return isLow ? 'refill' : null;
  const supply = stock + spare;
  const mustOrder = latest.asNeeded
    ? supply <= refillAt
    : firstDoseShort(household, medicine, now, {supply, days: DAYS_TO_ORDER});
  if (isLow && spare > 0) return mustOrder ? 'fillAndOrder' : 'fill';
  return isLow || mustOrder ? 'order' : null;
}

/** The refill threshold to propose: a week's doses, and at least one. */
export function weeksSupply(household, medicine, now) {
  const {asNeeded, fromAt} = latestOf(medicine);
  if (asNeeded) return asNeeded.mostPerDay ?? asNeeded.amount;
  const unpaused = {...household, pauses: {}, doses: {}};
  let total = 0;
  let first;
  for (const dose of dosesAhead(unpaused, medicine, Math.max(now, fromAt))) {
    first ??= dose;
    const days = dose.day - first.day;
    if (days > 7 || (days === 7 && dose.time >= first.time)) break;
    total += dose.amount;
  }
  return total;
}
