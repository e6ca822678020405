import {doseToRelease, nextRelease} from '../../domain/box/locks';
import {localDay, weekdayOf} from '../../domain/time';
import {shortDateText, timeText, weekdayText} from '../../domain/wording/clock';
import {say} from '../../domain/wording/say';

export const LOCK_LOOKS = {
  locked: {tone: 'info', icon: 'lock'},
  unlocked: {tone: 'plain', icon: 'lock-open-variant-outline'},
  released: {tone: 'good', icon: 'lock-open-check'},
  handling: {tone: 'good', icon: 'lock-open-check'},
  flat: {tone: 'bad', icon: 'lock-open-alert'},
  unknown: {tone: 'warn', icon: 'lock-question'},
};

/** A moment in as few words as will fit a row. */
function briefly(at, zone, now) {
  const day = localDay(at, zone);
  const daysAhead = day - localDay(now, zone);
  const named =
    daysAhead < 7 ? weekdayText(weekdayOf(day)) : shortDateText(day);
  return [['', say('box.tomorrow')][daysAhead] ?? named, timeText(at, zone)]
    .join(' ')
    .trim();
}

/** A lock as the box has confirmed it, and when it next opens by itself. */
export function lockText(household, {no, lock}, now) {
  const dose = lock === 'released' && doseToRelease(household, no, now);
  // It waits for someone who tapped first, and must not invite a second dose.
  if (dose?.report && !dose.openedAt) return say('box.lock.marked');
  const next =
    lock === 'locked' &&
    !household.box.basic &&
    nextRelease(household, no, now);
  return next
    ? say('box.lockedUntil', {
        when: briefly(next.opensAt, household.profile.timezone, now),
      })
    : say(`box.lock.${lock}`);
}

export const waitingText = ({waiting}) =>
  say('box.waiting.label', {
    list: waiting.map(what => say(`box.waiting.${what}`)).join(', '),
  });
