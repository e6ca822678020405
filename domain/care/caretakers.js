import {instantOf, localDay, weekdayOf} from '../time.js';
import {isSame} from '../versions.js';

/** Whether weekly hours cover a span. A `to` that is not after `from` is next day. */
export function isAvailable(
  {availability: {days, from, to}, timezone},
  {start, end},
) {
  let coveredUntil = start;
  for (let day = localDay(start, timezone) - 1; coveredUntil < end; day++) {
    const opensAt = instantOf(day, from, timezone);
    if (opensAt > coveredUntil) return false;
    if (!days.includes(weekdayOf(day))) continue;
    const closesAt = instantOf(to > from ? day : day + 1, to, timezone);
    coveredUntil = Math.max(coveredUntil, closesAt);
  }
  return true;
}

const VETTED = ['bio', 'qualifications', 'languages', 'services'];

/** Whether a profile now claims anything that staff have not read. */
export const needsReview = (before, after) =>
  VETTED.some(field => !isSame(before[field], after[field]));

/** A change to what staff vetted sends an approved profile back to review. */
export const statusAfterChange = status =>
  status === 'suspended' ? status : 'pending';
