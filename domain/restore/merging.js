import {isTaken} from '../doses/timeline.js';
import {latestOf} from '../medicines/prescriptions.js';
import {pick} from '../medicines/revising.js';
import {momentText} from '../wording/clock.js';
import {say} from '../wording/say.js';

// What becomes of a record that was changed both before a restore, which lost
// that change, and after it. Each rule takes the `lost` and the `current` data,
// and gives the data that stands. `lostAt` is when the lost change was made.

const later = (key, a, b) => ((b[key] ?? 0) > (a[key] ?? 0) ? b : a);

const hasNewerEdit = (a, b) =>
  Object.entries(a).some(([part, {at}]) => at > (b[part]?.at ?? 0));

/** The one that holds all of the other's edits. If neither does, the current one. */
function byEdits(lost, current, {tell}, editsOf = ({version}) => version) {
  if (!hasNewerEdit(editsOf(lost), editsOf(current))) return current;
  if (!hasNewerEdit(editsOf(current), editsOf(lost))) return lost;
  tell('changedSince', {name: nameOf(current)});
  return current;
}

export const nameOf = data =>
  data.prescriptions
    ? latestOf(data).name
    : (data.name ?? data.title ?? say('stale.pause'));

// A change of zone edits no part, and a refill edits only the spare.
const editsOfMedicine = ({version: {spare, ...parts}, prescriptions}) => ({
  ...parts,
  prescriptions: {at: Math.max(...prescriptions.map(({knownAt}) => knownAt))},
});

/** The stock goes on from the current figure. */
function medicines(lost, current, context) {
  const edited = byEdits(lost, current, context, editsOfMedicine);
  if (edited === current) return current;
  const ledger = pick(current, [
    'stock',
    'spare',
    'countedAt',
    'recordedDoses',
  ]);
  return {...lost, ...ledger};
}

function doses(lost, current, {lostAt, zone, tell}) {
  if (isTaken(lost) && isTaken(current)) {
    if (lost.report.id !== current.report.id && current.report.at > lostAt)
      tell('takenTwice', {name: lost.name, when: momentText(lost.dueAt, zone)});
    return current;
  }
  const stands =
    !(current.undoneAt > lostAt) &&
    (isTaken(lost) || later('rev', current, lost) === lost);
  // Those who have been told that it was missed get a correction.
  return stands
    ? {...lost, alertedIds: current.alertedIds ?? lost.alertedIds ?? null}
    : current;
}

const compartment = (seen, other) => ({
  ...seen,
  ...pick(later('planRev', seen, other), [
    'planRev',
    'change',
    'move',
    'emptiedAt',
  ]),
  countRev: Math.max(seen.countRev, other.countRev),
  lock: later('rev', seen.lock, other.lock),
  handling: later('rev', seen.handling, other.handling),
});

function box(lost, current) {
  if (lost.pairedAt !== current.pairedAt)
    return later('pairedAt', current, lost);
  const seen = later('lastSyncAt', current, lost);
  const other = seen === lost ? current : lost;
  return {
    ...seen,
    announced: current.announced,
    phones: {...other.phones, ...seen.phones},
    compartments: seen.compartments.map((one, index) =>
      compartment(one, other.compartments[index]),
    ),
  };
}

const RULES = {
  medicines,
  doses,
  box,
  profile: byEdits,
  appointments: byEdits,
  pauses: byEdits,
};

export function merged(kind, lost, current, context) {
  if (!current) return null;
  if (lost) return RULES[kind]?.(lost, current, context) ?? current;
  const madeAt = {members: current.addedAt, box: current.pairedAt}[kind];
  if (madeAt) return madeAt > context.lostAt ? current : null;
  if (['medicines', 'appointments', 'pauses'].includes(kind))
    context.tell('changedSince', {name: nameOf(current)});
  return current;
}
