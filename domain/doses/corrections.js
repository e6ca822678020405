import {deductDose, returnDose} from '../medicines/stock.js';
import {Refusal} from '../refusal.js';
import {localDay} from '../time.js';
import {takeBackWarning, warnIfTooMuch} from './extras.js';
import {changeDose, clearReport, requireLikelyTime} from './reports.js';
import {findDose, isExtra, isTaken} from './timeline.js';

// Each names the report that it corrects, so that it cannot touch someone else's.

export function undoReport(household, {doseId, reportId}, context) {
  const dose = findDose(household, doseId);
  if (dose.report?.id !== reportId) return household;
  return takeBackWarning(clearReport(household, dose, context), dose, context);
}

export function correctTime(household, {doseId, reportId, takenAt}, context) {
  const dose = findDose(household, doseId);
  if (dose.report?.id !== reportId || !isTaken(dose)) {
    throw new Refusal('recordChanged');
  }
  requireLikelyTime(dose, takenAt, context);
  const changes = {
    report: {...dose.report, at: takenAt, by: context.actorId, source: 'app'},
    ...(isExtra(dose) && {
      dueAt: takenAt,
      day: localDay(takenAt, household.profile.timezone),
    }),
  };
  // The new time may lie on the other side of a recount.
  const moved = changeDose(returnDose(household, dose), dose, changes, context);
  const next = deductDose(moved, doseId, context);
  return isExtra(dose) ? warnIfTooMuch(next, doseId, context) : next;
}
