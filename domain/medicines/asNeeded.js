import {takenDoses} from '../doses/timeline.js';
import {DAY, HOUR} from '../time.js';
import {prescriptionInForce} from './prescriptions.js';

const inDayUpTo = (doses, at) =>
  doses
    .filter(({report}) => report.at > at - DAY && report.at <= at)
    .reduce((sum, {amount}) => sum + amount, 0);

/** The limit that a dose passes, "tooSoon" or "overDayLimit", or null. */
export function limitPassed(household, {gapHours, mostPerDay}, dose) {
  const {id, medicineId, amount, dueAt: at} = dose;
  const others = takenDoses(household, medicineId).filter(one => one.id !== id);
  // One logged afterwards also counts in the 24 hours of those that followed it.
  const dayEnds = others
    .map(({report}) => report.at)
    .filter(later => later > at && later < at + DAY);
  const most = Math.max(...[at, ...dayEnds].map(end => inDayUpTo(others, end)));
  if (mostPerDay && most + amount > mostPerDay) return 'overDayLimit';
  const isNear = ({report}) => Math.abs(report.at - at) < gapHours * HOUR;
  return others.some(isNear) ? 'tooSoon' : null;
}

/** The `last` dose, the amount `inLastDay`, and `allowedAt` for the usual amount. */
export function asNeededState(household, medicine, now) {
  const {amount, gapHours, mostPerDay} = prescriptionInForce(
    medicine,
    now,
  ).asNeeded;
  const taken = takenDoses(household, medicine.id);
  const [last] = taken;
  const earliest = Math.max(now, last ? last.report.at + gapHours * HOUR : now);
  const moments = taken
    .map(({report}) => report.at + DAY)
    .filter(at => at > earliest)
    .reverse();
  const fits = at => !mostPerDay || inDayUpTo(taken, at) + amount <= mostPerDay;
  return {
    last,
    inLastDay: inDayUpTo(taken, Math.max(now, last?.report.at ?? 0)),
    allowedAt: [earliest, ...moments].find(fits),
  };
}
