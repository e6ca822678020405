import {isSnoozed} from '../../domain/doses/snoozing';
import {isExtra, isUnheard, outcomeOf} from '../../domain/doses/timeline';
import {isTakenAlong} from '../../domain/box/pocket';
import {openingFor} from '../../domain/box/questions';
import {namesakesOf} from '../../domain/medicines/namesakes';
import {tallyOf} from '../../domain/rounds';
import {localDay} from '../../domain/time';
import {amountText, nameText} from '../../domain/wording/amounts';
import {otherTakingsText} from '../../domain/wording/cautions';
import {momentText, timeText} from '../../domain/wording/clock';
import {say} from '../../domain/wording/say';

export const DOSE_LOOKS = {
  pending: {tone: 'plain', icon: 'clock-outline'},
  due: {tone: 'warn', icon: 'bell-ring'},
  taken: {tone: 'good', icon: 'check'},
  late: {tone: 'warn', icon: 'clock-check-outline'},
  extra: {tone: 'info', icon: 'plus'},
  skipped: {tone: 'plain', icon: 'minus'},
  missed: {tone: 'bad', icon: 'close'},
  paused: {tone: 'plain', icon: 'pause'},
  unknown: {tone: 'plain', icon: 'cloud-off-outline'},
};

export const UNIT_ICONS = {
  pill: 'pill',
  drop: 'water',
  puff: 'lungs',
  spray: 'spray',
  patch: 'bandage',
  ml: 'cup-water',
  unit: 'needle',
  dose: 'medical-bag',
};

export const capitalised = text => text[0].toUpperCase() + text.slice(1);

/** A round's time, with its day unless that is today. */
export const roundTitle = ({dueAt}, zone, now) =>
  localDay(dueAt, zone) === localDay(now, zone)
    ? timeText(dueAt, zone)
    : capitalised(momentText(dueAt, zone, now));

/** "Metformin and 2 more". */
export const namesText = doses =>
  say('round.names', {name: doses[0].name, count: doses.length - 1});

export function doseBadge(dose, now, newsAt = now) {
  const outcome =
    (isExtra(dose) && 'extra') ||
    (isUnheard(dose, newsAt, now) ? 'unknown' : outcomeOf(dose, now));
  return {...DOSE_LOOKS[outcome], label: say(`dose.state.${outcome}`)};
}

/** "4 taken, 1 missed". */
export const tallyText = (doses, now) =>
  Object.entries(tallyOf(doses, now))
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => say(`round.tally.${outcome}`, {count}))
    .join(', ');

/** A round in one line. A single dose is named. */
export function roundText(doses, now) {
  if (doses.length > 1) return tallyText(doses, now);
  const [dose] = doses;
  const isAhead = outcomeOf(dose, now) === 'pending';
  return [
    nameText(dose),
    amountText(dose),
    !isAhead && doseBadge(dose, now).label,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Why an unrecorded dose may already have been had. */
export function cautionsFor(household, dose, now) {
  const when = at => momentText(at, household.profile.timezone, now);
  const opening = openingFor(household, dose);
  const medicine = household.medicines[dose.medicineId];
  return [
    opening &&
      say('dose.caution.wasOpened', {no: opening.no, when: when(opening.at)}),
    ...otherTakingsText(household, dose, now),
    namesakesOf(household, medicine, now).length > 0 && say('reminder.double'),
  ].filter(Boolean);
}

/** How much to take, and from where. */
export function portionText(household, dose) {
  const {box} = household;
  if (isTakenAlong(household, dose))
    return `${amountText(dose)} · ${say('round.along')}`;
  const [amount, no] = [amountText(dose), dose.compartment];
  return box && no ? say('dose.fromCompartment', {amount, no}) : amount;
}

/** Who recorded a dose and when, or until when it is snoozed. */
export function historyText({members, profile}, dose, now) {
  const {report, ringsAgainAt} = dose;
  if (isSnoozed(dose, now)) {
    return say('dose.snoozedUntil', {
      time: timeText(ringsAgainAt, profile.timezone),
    });
  }
  if (!report) return null;
  // An opening shows that a lid moved, not that a pill was swallowed.
  const key =
    (report.takenAs && 'takenBefore') ||
    (report.source === 'box' ? 'opened' : report.state);
  const recorded = say(`dose.recorded.${key}`, {
    when: momentText(report.at, profile.timezone, now),
    who: members[report.by]?.displayName ?? say('circle.formerMember'),
  });
  return dose.out && dose.out !== dose.amount
    ? `${recorded}. ${say('opening.out', {count: dose.out})}`
    : recorded;
}
