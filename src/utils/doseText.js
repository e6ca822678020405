import {outcomeOf} from '../../domain/doses/timeline';
import {momentText, timeText} from '../../domain/wording/clock';
import {say} from '../../domain/wording/say';

export const DOSE_LOOKS = {
  pending: {tone: 'plain', icon: 'clock-outline'},
  due: {tone: 'info', icon: 'bell-ring'},
  taken: {tone: 'good', icon: 'check-circle'},
  late: {tone: 'good', icon: 'check-circle'},
  skipped: {tone: 'warn', icon: 'minus-circle'},
  missed: {tone: 'bad', icon: 'alert-circle'},
};

export const capitalised = text => text[0].toUpperCase() + text.slice(1);

export function doseBadge(dose, now) {
  const outcome = outcomeOf(dose, now);
  return {...DOSE_LOOKS[outcome], label: say(`dose.state.${outcome}`)};
}

export function amountText({box, medicines}, dose) {
  const {pillsPerDose, compartment: no} = medicines[dose.medicineId];
  const pills = say('pills', {count: dose.report?.pills ?? pillsPerDose});
  return box && no ? say('dose.fromCompartment', {pills, no}) : pills;
}

/** Who recorded a dose and when, or until when it is snoozed. */
export function historyText({members, profile}, {report, ringsAgainAt}, now) {
  if (!report) {
    const time = ringsAgainAt > now && timeText(ringsAgainAt, profile.timezone);
    return time ? say('dose.snoozedUntil', {time}) : null;
  }
  // An opening shows that a lid moved, not that a pill was swallowed.
  const key = report.source === 'box' ? 'opened' : report.state;
  return say(`dose.recorded.${key}`, {
    when: momentText(report.at, profile.timezone, now),
    who: members[report.by]?.displayName ?? say('circle.formerMember'),
  });
}
