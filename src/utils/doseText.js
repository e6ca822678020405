import {isSnoozed} from '../../domain/doses/snoozing';
import {isExtra, outcomeOf} from '../../domain/doses/timeline';
import {amountText} from '../../domain/wording/amounts';
import {momentText, timeText} from '../../domain/wording/clock';
import {say} from '../../domain/wording/say';

export const DOSE_LOOKS = {
  pending: {tone: 'plain', icon: 'clock-outline'},
  due: {tone: 'info', icon: 'bell-ring'},
  taken: {tone: 'good', icon: 'check-circle'},
  late: {tone: 'good', icon: 'check-circle'},
  extra: {tone: 'good', icon: 'plus-circle'},
  skipped: {tone: 'warn', icon: 'minus-circle'},
  missed: {tone: 'bad', icon: 'alert-circle'},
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

export function doseBadge(dose, now) {
  const outcome = isExtra(dose) ? 'extra' : outcomeOf(dose, now);
  return {...DOSE_LOOKS[outcome], label: say(`dose.state.${outcome}`)};
}

/** How much to take, and from where. */
export function portionText({box}, dose) {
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
  return say(`dose.recorded.${key}`, {
    when: momentText(report.at, profile.timezone, now),
    who: members[report.by]?.displayName ?? say('circle.formerMember'),
  });
}
