import {troublesOf} from './box/health.js';
import {openQuestions} from './box/questions.js';
import {
  dosesBetween,
  isExtra,
  isRecorded,
  outcomeOf,
  stateOf,
} from './doses/timeline.js';
import {dosesToTake} from './doses/today.js';
import {isCorrected, isDanger} from './notices.js';
import {standingWarnings} from './reminderReach.js';
import {DAY} from './time.js';

// People take medicines in rounds: the doses that are due at one moment.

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

/** The rounds to take now: those that are due, or else one that is late or about to be. */
export function roundsAtHand(household, now) {
  const open = roundsOf(dosesToTake(household, now));
  const stateIs = state => round => stateOf(round.doses[0], now) === state;
  const due = open.filter(stateIs('due'));
  const other = open.findLast(stateIs('missed')) ?? open[0];
  return (due.length > 0 ? due : [other].filter(Boolean)).flatMap(({dueAt}) =>
    roundsOf(dosesBetween(household, dueAt, dueAt + 1)),
  );
}

export const leftOf = ({doses}) => doses.filter(dose => !isRecorded(dose));

/** What family should look at first, of the last 24 hours; null if all is well. */
export function worryAbout(household, now) {
  const notice = Object.values(household.notices)
    .filter(one => isDanger(one) && one.at > now - DAY)
    .sort((a, b) => b.at - a.at)
    .find(one => !isCorrected(household, one));
  if (notice) return {kind: 'notice', notice};
  const missed = dosesBetween(household, now - DAY, now).filter(
    dose => stateOf(dose, now) === 'missed',
  );
  if (missed.length > 0)
    return {kind: 'missed', round: roundsOf(missed).at(-1)};
  const [ending] = standingWarnings(household);
  if (ending) return {kind: 'notice', notice: ending};
  if (!household.box) return null;
  const [question] = openQuestions(household, now);
  if (question) return {kind: 'question', question};
  const {battery, contact} = troublesOf(household, now);
  return contact || battery ? {kind: 'box', trouble: contact ?? battery} : null;
}
