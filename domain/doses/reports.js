import {SMALLEST_REV, nextRev, reviseSlot} from '../box/compartments.js';
import {put} from '../household.js';
import {deductDose, returnDose} from '../medicines/stock.js';
import {Refusal} from '../refusal.js';
import {MINUTE} from '../time.js';
import {termsAt} from './schedule.js';
import {
  DOSE_HORIZON,
  dosesOn,
  findDose,
  isRecorded,
  isTaken,
  stateOf,
} from './timeline.js';

const SNOOZE_LENGTH = 10 * MINUTE;
const MOST_SNOOZES = 3;

/** Stores a change to a dose, in a way that the box will hear of. */
export function changeDose(household, dose, changes, {rev}) {
  const changed = {...dose, ...changes, rev: nextRev(dose.rev, rev)};
  const next = put(household, 'doses', changed);
  const medicine = household.medicines[dose.medicineId];
  const timesIn = state =>
    dosesOn(state, medicine, dose.day)
      .map(({dueAt}) => dueAt)
      .join();
  return timesIn(next) === timesIn(household)
    ? next
    : reviseSlot(next, medicine.compartment, 'planRev', SMALLEST_REV);
}

export function recordDose(household, dose, report, context) {
  const medicine = household.medicines[dose.medicineId];
  const {pillsPerDose: pills} = termsAt(medicine, report.at);
  const openedAt = report.source === 'box' ? report.at : null;
  const changes = {
    report: {...report, pills, strength: medicine.strength},
    openedAt,
  };
  const next = changeDose(household, dose, changes, context);
  return report.state === 'taken' ? deductDose(next, dose.id, context) : next;
}

export function reportDose(household, {doseId, state}, context) {
  const {writeId: id, at, actorId: by} = context;
  const dose = findDose(household, doseId);
  if (dose.dueAt > context.now + DOSE_HORIZON) throw new Refusal('notFound');
  if (isRecorded(dose)) return household;
  const report = {id, state, at, by, source: 'app'};
  return recordDose(household, dose, report, context);
}

/** Names the report that it undoes, so that it cannot undo someone else's. */
export function undoReport(household, {doseId, reportId}, context) {
  const dose = findDose(household, doseId);
  if (dose.report?.id !== reportId) return household;
  const restocked = isTaken(dose) ? returnDose(household, dose) : household;
  const changes = {
    report: null,
    deduction: null,
    openedAt: null,
    undoneAt: context.at,
  };
  return changeDose(restocked, dose, changes, context);
}

export const snoozesLeft = dose => MOST_SNOOZES - (dose.snoozes ?? 0);

export const canSnooze = (dose, now) =>
  stateOf(dose, now) === 'due' && snoozesLeft(dose) > 0;

export function snoozeDose(household, {doseId}, context) {
  const dose = findDose(household, doseId);
  if (isRecorded(dose)) return household;
  if (stateOf(dose, context.at) !== 'due') throw new Refusal('notDue');
  if (snoozesLeft(dose) === 0) {
    throw new Refusal('snoozedEnough', {most: MOST_SNOOZES});
  }
  const changes = {
    snoozes: (dose.snoozes ?? 0) + 1,
    ringsAgainAt: context.at + SNOOZE_LENGTH,
  };
  return changeDose(household, dose, changes, context);
}
