import {Refusal} from './refusal.js';
import {DAY} from './time.js';

// A household is everything about one senior. It is never changed in place, so
// the records that a rule touched are the ones with a new identity.
const SINGLES = ['profile', 'box'];
const STANDING = ['members', 'medicines'];

/** How much of each history a phone keeps. This bounds its storage and start time. */
export const PHONE_HISTORY = {
  doses: 15 * DAY,
  openings: 15 * DAY,
  moves: 15 * DAY,
  pauses: 15 * DAY,
  outings: 15 * DAY,
  notices: 15 * DAY,
  appointments: 15 * DAY,
  readings: 90 * DAY,
  milestones: 730 * DAY,
};
const HISTORY = Object.keys(PHONE_HISTORY);

export const EMPTY_HOUSEHOLD = Object.fromEntries([
  ...SINGLES.map(kind => [kind, null]),
  ...[...STANDING, ...HISTORY].map(kind => [kind, {}]),
]);

export const put = (household, kind, record) => ({
  ...household,
  [kind]: {...household[kind], [record.id]: record},
});

export const remove = (household, kind, id) =>
  withChanges(household, [{kind, id, data: null}]);

/** A record by an id that came from outside, which may be "constructor". */
export const lookUp = (household, kind, id) =>
  Object.hasOwn(household[kind], id) ? household[kind][id] : undefined;

export function mustFind(household, kind, id) {
  const record = lookUp(household, kind, id);
  if (!record) throw new Refusal('notFound');
  return record;
}

/** Where a record stands in history; null for one that never grows old. */
export const instantOfRecord = ({kind, data}) =>
  HISTORY.includes(kind)
    ? (data.dueAt ?? data.at ?? Math.max(data.until, data.unknownUntil ?? 0))
    : null;

/** The changed records, as {kind, id, data}. A removed one has null data. */
export function changesBetween(before, after) {
  const singles = SINGLES.filter(kind => before[kind] !== after[kind]).map(
    kind => ({kind, id: kind, data: after[kind]}),
  );
  const others = [...STANDING, ...HISTORY]
    .filter(kind => before[kind] !== after[kind])
    .flatMap(kind =>
      [...new Set([...Object.keys(before[kind]), ...Object.keys(after[kind])])]
        .filter(id => before[kind][id] !== after[kind][id])
        .map(id => ({kind, id, data: after[kind][id] ?? null})),
    );
  return [...singles, ...others];
}

export function withChanges(household, changes) {
  const next = {...household};
  for (const {kind, id, data} of changes) {
    if (SINGLES.includes(kind)) {
      next[kind] = data;
      continue;
    }
    if (next[kind] === household[kind]) next[kind] = {...household[kind]};
    if (data) next[kind][id] = data;
    else delete next[kind][id];
  }
  return next;
}

export const withoutOldHistory = (household, now) =>
  withChanges(
    household,
    HISTORY.flatMap(kind =>
      Object.values(household[kind])
        .filter(
          data => instantOfRecord({kind, data}) < now - PHONE_HISTORY[kind],
        )
        .map(({id}) => ({kind, id, data: null})),
    ),
  );

/** Caches a function of a record, for as long as that record lives. */
export function perRecord(compute) {
  const results = new WeakMap();
  return record => {
    if (!results.has(record)) results.set(record, compute(record));
    return results.get(record);
  };
}
