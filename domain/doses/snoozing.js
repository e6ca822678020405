import {Refusal} from '../refusal.js';
import {MINUTE} from '../time.js';
import {changeDose} from './reports.js';
import {MISSED_AFTER} from './schedule.js';
import {findDose, isRecorded, stateOf} from './timeline.js';

const SNOOZE_LENGTH = 10 * MINUTE;
const MOST_SNOOZES = 3;

/** A snooze is cut short so that the dose rings once more before it is missed. */
export const snoozeEnd = ({dueAt}, now) =>
  Math.min(now + SNOOZE_LENGTH, dueAt + MISSED_AFTER - MINUTE);

export const isSnoozed = (dose, now) =>
  stateOf(dose, now) === 'due' && now < dose.ringsAgainAt;

/** Why a dose cannot be snoozed, or null if it can. */
export function snoozeRefusal(dose, now) {
  if (stateOf(dose, now) !== 'due') return new Refusal('notDue');
  if (dose.snoozes >= MOST_SNOOZES) {
    return new Refusal('snoozedEnough', {most: MOST_SNOOZES});
  }
  return snoozeEnd(dose, now) > now ? null : new Refusal('tooLateToSnooze');
}

export function snoozeDose(household, {doseId}, context) {
  const dose = findDose(household, doseId);
  if (isRecorded(dose) || isSnoozed(dose, context.at)) return household;
  const refusal = snoozeRefusal(dose, context.at);
  if (refusal) throw refusal;
  const changes = {
    snoozes: (dose.snoozes ?? 0) + 1,
    ringsAgainAt: snoozeEnd(dose, context.at),
  };
  return changeDose(household, dose, changes, context);
}
