import {WINDOW_LONGEST} from './doses/schedule.js';
import {
  WINDOW_LEAD,
  dosesBetween,
  isExtra,
  isRecorded,
  outcomeOf,
  stateOf,
} from './doses/timeline.js';
import {dosesToTake, isJustRecorded} from './doses/today.js';
import {SECOND} from './time.js';

// People take medicines in rounds: the doses that are due at one moment.

// The reports of one tap are made one after another.
const ONE_TAP = 2 * SECOND;

const byLid = (a, b) =>
  (a.compartment ?? Infinity) - (b.compartment ?? Infinity) ||
  a.name.localeCompare(b.name);

/** Doses in order of time, as {id, dueAt, doses}. An extra dose stands alone. */
export function roundsOf(doses) {
  const rounds = new Map();
  for (const dose of doses) {
    const id = isExtra(dose) ? dose.id : String(dose.dueAt);
    if (!rounds.has(id)) rounds.set(id, {id, dueAt: dose.dueAt, doses: []});
    rounds.get(id).doses.push(dose);
  }
  return [...rounds.values()].map(round => ({
    ...round,
    doses: round.doses.sort(byLid),
  }));
}

/** How many doses have each outcome, the most pressing first. */
export function tallyOf(doses, now) {
  const tally = {
    missed: 0,
    due: 0,
    pending: 0,
    skipped: 0,
    late: 0,
    taken: 0,
    extra: 0,
  };
  for (const dose of doses)
    tally[isExtra(dose) ? 'extra' : outcomeOf(dose, now)] += 1;
  return tally;
}

export const outcomeOfAll = (doses, now) =>
  Object.entries(tallyOf(doses, now)).find(([, count]) => count > 0)?.[0];

export const leftOf = ({doses}) => doses.filter(dose => !isRecorded(dose));

/** Of a round with doses left: "pending", "due" or "missed". */
export const stateOfRound = (round, now) => stateOf(leftOf(round)[0], now);

/** The rounds with a dose that can be taken now, late ones included. */
export const openRounds = (household, now) =>
  roundsOf(dosesToTake(household, now)).flatMap(({dueAt}) =>
    roundsOf(dosesBetween(household, dueAt, dueAt + 1)),
  );

/** The rounds to take now: those that are due or just begun, or else one that is late or about to be due. */
export function roundsAtHand(household, now) {
  const open = openRounds(household, now);
  const stateIs = state => round => stateOfRound(round, now) === state;
  const isBegun = ({doses}) => doses.some(dose => isJustRecorded(dose, now));
  const first = new Set([
    ...open.filter(stateIs('due')),
    ...open.filter(isBegun),
  ]);
  const other = open.findLast(stateIs('missed')) ?? open[0];
  return first.size > 0 ? [...first] : [other].filter(Boolean);
}

const dosesAround = (household, now) =>
  dosesBetween(
    household,
    now - WINDOW_LONGEST - WINDOW_LEAD,
    now + WINDOW_LEAD + 1,
  );

const lastRecordedFirst = (doses, now) =>
  doses
    .filter(dose => isJustRecorded(dose, now))
    .sort((a, b) => b.report.at - a.report.at);

/** The round that was last finished, unless one of those `atHand` has fallen due since. */
export function roundJustFinished(household, atHand, now) {
  const finished = roundsOf(dosesAround(household, now)).filter(
    round => leftOf(round).length === 0,
  );
  const [last] = lastRecordedFirst(
    finished.flatMap(({doses}) => doses),
    now,
  );
  const isDueSince = ({dueAt}) => last.report.at < dueAt && dueAt <= now;
  return last && !atHand.some(isDueSince)
    ? finished.find(({doses}) => doses.includes(last))
    : undefined;
}

/** The doses that one person's last tap recorded, but for any whose lid has been opened. */
export function lastTapOf(household, userId, now) {
  const own = lastRecordedFirst(dosesAround(household, now), now).filter(
    ({report}) => report.by === userId,
  );
  return own
    .filter(
      ({dueAt, report, openedAt}) =>
        dueAt === own[0].dueAt &&
        report.at > own[0].report.at - ONE_TAP &&
        !openedAt,
    )
    .sort(byLid);
}
