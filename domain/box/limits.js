import {takenDoses} from '../doses/timeline.js';
import {latestOf, prescriptionInForce} from '../medicines/prescriptions.js';
import {DAY, HOUR, MINUTE, toSeconds} from '../time.js';
import {isTakenInPieces} from './pieces.js';

// People tap first and open after, so a dose marked in the app locks no lid at once.
const TIME_TO_OPEN = 10 * MINUTE;
const MOST_LISTED = 48;

/** What a box needs to release an as-needed medicine by itself; undefined for any other. */
export function limitsFor(household, medicine, no, now) {
  const asNeeded =
    prescriptionInForce(medicine, now).asNeeded ?? latestOf(medicine).asNeeded;
  if (!asNeeded || !household.box.keepsLimits) return undefined;
  const doses = takenDoses(household, medicine.id).filter(
    ({openedAt, report}) => openedAt || now >= report.at + TIME_TO_OPEN,
  );
  const judged = Object.values(household.openings).filter(
    opening => opening.no === no && opening.trusted && !opening.isOpen,
  );
  return {
    gap: toSeconds((asNeeded.gapHours ?? 0) * HOUR),
    most: asNeeded.mostPerDay ?? 0,
    each: asNeeded.amount,
    pieces: isTakenInPieces(medicine, now),
    seen: toSeconds(Math.max(0, ...judged.map(({at}) => at))),
    taken: doses
      .filter(({report}) => report.at > doses[0].report.at - DAY)
      .slice(0, MOST_LISTED)
      .map(({report, amount}) => [toSeconds(report.at), amount]),
  };
}

/** Whether a box that holds these limits has the lid released. */
export function areLimitsMet({gap, most, taken}, now) {
  const t = toSeconds(now);
  const inLastDay = taken
    .filter(([at]) => at > t - toSeconds(DAY))
    .reduce((sum, [, amount]) => sum + amount, 0);
  return taken.every(([at]) => t >= at + gap) && !(most && inLastDay >= most);
}
