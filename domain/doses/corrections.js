import {MOST_GAP_HOURS} from '../input/medicine.js';
import {deductDose, returnDose} from '../medicines/stock.js';
import {Refusal} from '../refusal.js';
import {HOUR, localDay} from '../time.js';
import {takeBackWarning, warnIfTooMuch} from './extras.js';
import {changeDose, clearReport, requireLikelyTime} from './reports.js';
import {findDose, isExtra, isTaken, takenDoses} from './timeline.js';

// A correction names its report, so that it cannot touch someone else's.

/** The server may have recorded a report under another id than the phone did. */
const reportedDose = (household, doseId, reportId) =>
  Object.values(household.doses).find(
    ({report}) => report?.id === reportId && !report.takenAs,
  ) ?? findDose(household, doseId);

/** A dose that is undone or moved may be all that made a neighbour too much. */
const recheckNeighbours = (household, {medicineId, dueAt}, context) =>
  takenDoses(household, medicineId)
    .filter(
      one =>
        one.warningId && Math.abs(one.dueAt - dueAt) < MOST_GAP_HOURS * HOUR,
    )
    .reduce((next, {id}) => warnIfTooMuch(next, id, context), household);

/** Clears a dose's record. `outcome` is what those who were warned of it are told. */
export function takeBackDose(household, dose, outcome, context) {
  const cleared = clearReport(household, dose, context);
  const next = takeBackWarning(cleared, dose, outcome, context);
  return recheckNeighbours(next, dose, context);
}

export function undoReport(household, {doseId, reportId}, context) {
  const dose = reportedDose(household, doseId, reportId);
  if (dose.report?.id !== reportId) return household;
  return takeBackDose(household, dose, 'undone', context);
}

/** Sets how many pills came out for a taken dose. An extra dose is just that many. */
export function setPillsOut(household, doseId, out, context) {
  const dose = household.doses[doseId];
  if (out === (dose.out ?? null)) return household;
  const changes = isExtra(dose) ? {out, amount: out ?? dose.amount} : {out};
  const changed = changeDose(
    returnDose(household, dose),
    dose,
    changes,
    context,
  );
  return warnIfTooMuch(deductDose(changed, doseId, context), doseId, context);
}

export function correctTime(household, write, context) {
  const {reportId, takenAt} = write;
  const dose = reportedDose(household, write.doseId, reportId);
  const doseId = dose.id;
  if (dose.report?.id !== reportId || !isTaken(dose)) {
    throw new Refusal('recordChanged');
  }
  requireLikelyTime(household, dose, takenAt, context);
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
  if (!isExtra(dose)) return next;
  return recheckNeighbours(warnIfTooMuch(next, doseId, context), dose, context);
}
