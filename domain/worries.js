import {troublesOf} from './box/health.js';
import {openQuestions} from './box/questions.js';
import {doubledBy} from './doses/nearness.js';
import {
  WINDOW_LEAD,
  dosesBetween,
  isLeftOut,
  stateOf,
} from './doses/timeline.js';
import {isCorrected, isDanger} from './notices.js';
import {standingWarnings} from './reminderReach.js';
import {roundsOf} from './rounds.js';
import {DAY} from './time.js';

function aboutDoses(kind, doses) {
  const round = roundsOf(doses).at(-1);
  return round ? {kind, doses: round.doses, count: doses.length} : null;
}

function aboutBox(household, now) {
  if (!household.box) return null;
  const [question] = openQuestions(household, now);
  if (question) return {kind: 'question', question};
  const {battery, contact} = troublesOf(household, now);
  return contact || battery ? {kind: 'box', trouble: contact ?? battery} : null;
}

/** What family should look at first, of the last 24 hours; null if all is well. */
export function worryAbout(household, now) {
  const notice = Object.values(household.notices)
    .filter(one => isDanger(one) && one.at > now - DAY)
    .sort((a, b) => b.at - a.at)
    .find(one => !isCorrected(household, one));
  if (notice) return {kind: 'notice', notice};
  const doses = dosesBetween(household, now - DAY, now + WINDOW_LEAD + 1);
  const missed = doses.filter(dose => stateOf(dose, now) === 'missed');
  const double = doses.findLast(dose => doubledBy(household, dose));
  // Nothing clears a double or a skip, so they must not hide a later miss.
  if (double && !missed.some(({dueAt}) => dueAt > double.dueAt))
    return {kind: 'doubled', doses: [doubledBy(household, double), double]};
  if (missed.length > 0) return aboutDoses('missed', missed);
  const [ending] = standingWarnings(household);
  if (ending) return {kind: 'notice', notice: ending};
  return (
    aboutBox(household, now) ?? aboutDoses('skipped', doses.filter(isLeftOut))
  );
}
