import {DAY, HOUR, withWindows} from './calendar.js';

// A story is what follows from the facts that a phone or the server has heard:
// what people did, and which lids moved. This file reads one; telling.js adds a fact.

export const LIDS = [1, 2, 3, 4, 5, 6, 7];

export const EMPTY_STORY = {
  heard: 0n,
  medicines: {},
  locks: {},
  pauses: [],
  spans: [],
  openings: {},
  told: [],
};

export const hasHeard = (story, fact) => (story.heard & fact.bit) !== 0n;

export const lidOf = ({stoppedAt, places}) =>
  stoppedAt ? null : places.at(-1).lid;

export const medicineIn = (story, lid) =>
  Object.values(story.medicines).find(one => lidOf(one) === lid);

/** Whose pills lay in a lid, stopped or not. */
export const holderOf = (story, lid, at) =>
  Object.values(story.medicines).findLast(
    ({places}) => places.findLast(place => place.at <= at)?.lid === lid,
  );

export const isPaused = ({pauses}, due) =>
  pauses.some(({from, until}) => from <= due && due < until);

/** A stop also withdraws a dose that is still ringing. */
export const isWithdrawn = (medicine, {due}) =>
  due + HOUR > medicine.stoppedAt || isPaused(medicine, due);

export const outingFor = ({outings}, {due}) =>
  Object.values(outings).find(({from, until}) => from <= due && due < until);

const listed = new WeakMap();

/** A medicine's scheduled doses, each with its `record` if it has one. */
export function dosesOf(medicine) {
  if (!listed.has(medicine)) {
    const doses = medicine.plan.flatMap(dose => {
      const record = medicine.records[dose.key];
      if (!record) return isWithdrawn(medicine, dose) ? [] : dose;
      return {...dose, due: record.due, amount: record.amount, record};
    });
    listed.set(medicine, withWindows(doses));
  }
  return listed.get(medicine);
}

export const doseInWindow = (medicine, at) =>
  dosesOf(medicine).find(({opens, closes}) => opens <= at && at < closes);

/** A dose as it is, or as it was when it fell at `due`; for a refused edit's time, the nearest. */
export function doseOnceDueAt(medicine, due) {
  const dose = medicine.plan.find(one => one.amountsByDue[due]);
  const record = dose && medicine.records[dose.key];
  if (record) return {...dose, due: record.due, amount: record.amount, record};
  if (dose) return {...dose, due, amount: dose.amountsByDue[due]};
  const apart = one => Math.abs(one.due - due);
  const nearest = doses =>
    doses
      .filter(one => apart(one) <= 4 * HOUR)
      .sort((a, b) => apart(a) - apart(b))[0];
  return nearest(dosesOf(medicine)) ?? nearest(medicine.plan);
}

export const ringsAt = ({snoozes}, {due}) => snoozes[due] ?? due;

export const isTaken = record => record?.state === 'taken';

export const isShort = ({out, amount}) => out !== null && out < amount;

export const surplusOf = ({out, amount, isExtra}) =>
  out ? Math.max(0, out - (isExtra ? 0 : amount)) : 0;

/** Whether a dose has no more need of its lid. */
export const isFinished = ({record}) =>
  Boolean(record) &&
  (!isTaken(record) ||
    (Boolean(record.openedAt ?? record.fromPocket) && !isShort(record)));

export const takenOf = ({records}) => Object.values(records).filter(isTaken);

export const isHandled = (story, lid, at) =>
  story.spans.find(
    span => span.lid === lid && span.from <= at && at < span.until,
  );

/** The last count, and all that went in or out after it. */
export function stockOf(medicine) {
  const {count, moves} = medicine;
  if (count.pills === undefined) return null;
  const doses = takenOf(medicine).map(({at, out, amount, fromPocket = 0}) => ({
    at,
    pills: fromPocket - (out ?? amount),
  }));
  const stock = [...moves, ...doses]
    .filter(({at}) => at >= count.at)
    .reduce((sum, {pills}) => sum + pills, count.pills);
  return Math.max(0, stock);
}

/** Whether an as-needed dose comes too soon after another, or overfills some 24 hours. */
export function passesLimit(medicine, {key, at, amount}) {
  const {gapHours, mostPerDay} = medicine.asNeeded;
  const others = takenOf(medicine).filter(one => one.key !== key);
  const upTo = end =>
    others
      .filter(one => one.at > end - DAY && one.at <= end)
      .reduce((sum, one) => sum + one.amount, amount);
  return (
    others.some(one => Math.abs(one.at - at) < gapHours * HOUR) ||
    [at, ...others.map(one => one.at)]
      .filter(end => end >= at && end < at + DAY)
      .some(end => upTo(end) > mostPerDay)
  );
}
