import {isTakenAlong} from '../box/pocket.js';
import {dosesOfPrescription, matchDoses, plannedOn} from '../doses/schedule.js';
import {isTooSoonAfter, usualGap} from '../doses/spacing.js';
import {
  dosesAhead,
  dosesOn,
  isRecorded,
  isTaken,
  medicineDoses,
  nextDose,
  stateOf,
  windowOf,
} from '../doses/timeline.js';
import {DAY, dayOfDate, localDay} from '../time.js';
import {namesakesOf} from './namesakes.js';
import {formerOccupant} from './occupants.js';
import {
  isCurrent,
  lastDateOf,
  latestOf,
  plannedChange,
} from './prescriptions.js';

// What a person must be asked before a medicine is saved. Each question compares
// the medicine `before`, if there was one, with what it would be `after`.

// "Jan 3", typed on January 6, is nearly a year away.
const SUSPECT_DAYS_AHEAD = 330;

const isSameDose = (a, b) =>
  ['dueAt', 'amount', 'unit', 'strength'].every(key => a[key] === b[key]);

const todayOf = ({profile}, now) => localDay(now, profile.timezone);

/** A time still ahead today that would be left out for an untaken dose before it. */
function movedFromUntaken(household, before, after, now) {
  if (plannedChange(after, now)) return null;
  const today = todayOf(household, now);
  const planned = plannedOn(before, today);
  const moves = matchDoses(
    planned,
    dosesOfPrescription(after.id, latestOf(after), today),
  );
  const last = planned
    .map(dose => ({...household.doses[dose.id], ...dose}))
    .findLast(
      dose =>
        !isTaken(dose) &&
        (dose.dueAt < now || isRecorded(dose)) &&
        moves.get(dose.id)?.dueAt >= now &&
        moves.get(dose.id).id !== dose.id,
    );
  if (!last) return null;
  const sooner = moves.get(last.id);
  const later = nextDose(household, after, sooner.dueAt + 1);
  return {last, sooner, later, canReplace: true, isLeftOut: true};
}

/**
 * If the next dose would come too close to the last that is taken, due or missed:
 * that `last`, the `sooner` dose, and the first safe one, `later`, if there is any.
 * With `canReplace`, the sooner one can be taken instead of an unrecorded last.
 */
export function startChoices(household, before, after, now) {
  const sooner = nextDose(
    household,
    after,
    Math.max(now, latestOf(after).fromAt),
  );
  if (!sooner) return null;
  const isUnchanged = dosesOn(household, before, sooner.day).some(dose =>
    isSameDose(dose, sooner),
  );
  const from = sooner.dueAt - usualGap(after, sooner);
  const last = medicineDoses(household, after, from, sooner.dueAt + DAY)
    .filter(
      dose => isTaken(dose) || (!isRecorded(dose) && dose.dueAt < sooner.dueAt),
    )
    .at(-1);
  if (isUnchanged || !last || !isTooSoonAfter(after, sooner, last)) return null;
  const canReplace =
    !isRecorded(last) &&
    last.dueAt <= now &&
    !plannedChange(after, now) &&
    (last.day === todayOf(household, now) ||
      now < windowOf(household, last).closesAt);
  for (const later of dosesAhead(household, after, sooner.dueAt)) {
    if (!isTooSoonAfter(after, later, last)) {
      return {last, sooner, later, canReplace};
    }
  }
  return {last, sooner, canReplace};
}

/** A dose that is ringing, and what it would be if the edit applied to it too. */
function changedWhileDue(household, before, after, now) {
  if (plannedChange(after, now)) return null;
  const due = medicineDoses(household, after, now - DAY, now).findLast(
    dose => stateOf(dose, now) === 'due',
  );
  const doseUnder = medicine =>
    dosesOfPrescription(after.id, latestOf(medicine), due.day).find(
      ({id}) => id === due.id,
    );
  const changed = due && doseUnder(after);
  const isNews =
    changed &&
    !isSameDose(changed, due) &&
    !isSameDose(changed, doseUnder(before) ?? due);
  return isNews ? {due, changed} : null;
}

/** Today's doses that an edit would drop, and the next one after it. */
function droppedToday(household, before, after, now) {
  const today = todayOf(household, now);
  const [old, fresh] = [before, after].map(one =>
    dosesOn(household, one, today),
  );
  const moves = matchDoses(old, fresh);
  const dropped = old.filter(
    dose =>
      ['pending', 'due'].includes(stateOf(dose, now)) && !moves.has(dose.id),
  );
  return dropped.length > 0
    ? {dropped, next: nextDose(household, after, now)}
    : null;
}

/** Pills that were taken along, if an edit changes what their outing needs. */
function alreadyTakenAlong(household, before, after, now) {
  const needs = (medicine, {until}) =>
    medicineDoses(household, medicine, now, until)
      .filter(dose => !isRecorded(dose) && isTakenAlong(household, dose))
      .map(({amount, strength}) => `${amount} ${strength}`)
      .join();
  const outing = Object.values(household.outings).find(
    one => needs(before, one) !== needs(after, one),
  );
  return outing && {name: latestOf(after).name, until: outing.until};
}

function farOffDate(household, before, after, now) {
  const datesOf = medicine =>
    latestOf(medicine).schedules.flatMap(one => [one.startDate, one.endDate]);
  const daysAhead = date => dayOfDate(date) - todayOf(household, now);
  const date = datesOf(after)
    .filter(one => !(before && datesOf(before).includes(one)))
    .find(one => daysAhead(one) > SUSPECT_DAYS_AHEAD && daysAhead(one) <= 366);
  return date && {day: dayOfDate(date)};
}

function boxQuestions(household, before, after) {
  const from = before ? latestOf(before).compartment : null;
  const no = latestOf(after).compartment;
  const occupant = no && no !== from && formerOccupant(household, no, after.id);
  const {name, compartment} = occupant ? latestOf(occupant) : {};
  return {
    emptied: occupant && {no, name, isInUse: compartment === no},
    moved: household.box && from && no !== from && {from, no},
  };
}

/** The questions, in order, each as {kind, facts}. A stop has none. */
export function questionsBeforeSaving(household, after, now) {
  if (!latestOf(after).active) return [];
  const before = household.medicines[after.id];
  const isRestart = before && !isCurrent(before, now);
  const isNewName =
    !before || isRestart || latestOf(before).name !== latestOf(after).name;
  const namesakes = isNewName ? namesakesOf(household, after, now) : [];
  const compare = question => before && question(household, before, after, now);
  const questions = {
    double: namesakes.length > 0 && {namesakes},
    farOff: farOffDate(household, before, after, now),
    endless:
      isRestart &&
      lastDateOf(latestOf(before)) &&
      !lastDateOf(latestOf(after)) &&
      {},
    start: compare(movedFromUntaken) || compare(startChoices),
    due: compare(changedWhileDue),
    dropped: compare(droppedToday),
    along: compare(alreadyTakenAlong),
    ...boxQuestions(household, before, after),
  };
  return Object.entries(questions)
    .filter(([, facts]) => facts)
    .map(([kind, facts]) => ({kind, facts}));
}
