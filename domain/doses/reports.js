import {SMALLEST_REV, nextRev, reviseSlot} from '../box/compartments.js';
import {drawFromPocket} from '../box/pocket.js';
import {put, remove} from '../household.js';
import {latestOf} from '../medicines/prescriptions.js';
import {deductDose, restock} from '../medicines/stock.js';
import {Refusal} from '../refusal.js';
import {CLOCK_TOLERANCE, DAY} from '../time.js';
import {plannedOn} from './schedule.js';
import {isTooSoonAfter, usualGap} from './spacing.js';
import {
  DOSE_HORIZON,
  dosesOn,
  isExtra,
  isRecorded,
  isTaken,
  lookUpDose,
  lookUpShownDose,
  medicineDoses,
  nextDose,
  requireRecent,
  stateOf,
  windowOf,
} from './timeline.js';

/** Stores a change to a dose, in a way that the box will hear of. */
export function changeDose(household, dose, changes, {rev}) {
  const changed = {...dose, ...changes, rev: nextRev(dose.rev, rev)};
  const medicine = household.medicines[dose.medicineId];
  const added = isRecorded(changed) - isRecorded(dose);
  const stored = put(household, 'doses', changed);
  const next = added
    ? put(stored, 'medicines', {
        ...medicine,
        recordedDoses: medicine.recordedDoses + added,
      })
    : stored;
  const timesIn = state =>
    dosesOn(state, medicine, dose.day)
      .map(({dueAt}) => dueAt)
      .join();
  const {compartment, asNeeded} = latestOf(medicine);
  return !asNeeded && timesIn(next) === timesIn(household)
    ? next
    : reviseSlot(next, compartment, 'planRev', SMALLEST_REV);
}

/** A weekly dose taken on its old day must not be taken again on its new one. */
function skipItsDouble(household, dose, context) {
  const medicine = household.medicines[dose.medicineId];
  const isPlanned = plannedOn(medicine, dose.day).some(
    ({id}) => id === dose.id,
  );
  const next =
    !isPlanned && !isExtra(dose) && nextDose(household, medicine, dose.dueAt);
  const isDouble =
    next &&
    usualGap(medicine, next) > 1.5 * DAY &&
    isTooSoonAfter(medicine, next, dose) &&
    // If it was moved to a nearer day before it, the next is next week's own dose.
    medicineDoses(household, medicine, 2 * dose.dueAt - next.dueAt, dose.dueAt)
      .length === 0;
  if (!isDouble) return household;
  const report = {
    ...dose.report,
    state: 'skipped',
    by: null,
    source: 'app',
    takenAs: dose.id,
  };
  return changeDose(household, next, {report}, context);
}

/** `opened` gives the `openedAt` of a dose that a person says an opening was for. */
export function recordDose(household, dose, report, context, opened) {
  const openedAt = report.source === 'box' ? report.at : null;
  const stored = changeDose(
    household,
    dose,
    {report, openedAt, ...opened},
    context,
  );
  if (report.state !== 'taken') return stored;
  const next = drawFromPocket(stored, stored.doses[dose.id]);
  const single = skipItsDouble(next, next.doses[dose.id], context);
  return deductDose(single, dose.id, context);
}

/** The first report wins, except that a Taken made earlier replaces a Skip. */
export const canRecordTaken = ({report}, madeAt) =>
  !report || (report.state === 'skipped' && madeAt < report.at);

export function requireLikelyTime({profile}, dose, takenAt, {at, now}) {
  if (takenAt > now + CLOCK_TOLERANCE) {
    throw new Refusal('inFuture', {field: 'at'});
  }
  if (isExtra(dose)) {
    requireRecent(profile.timezone, takenAt, at, 'at');
  } else if (takenAt < dose.dueAt - DOSE_HORIZON) {
    throw new Refusal('longBeforeDue', {field: 'at'});
  }
}

/** `shown` is what the phone showed, which an edit on its way cannot change. */
export function reportDose(household, write, context) {
  const {doseId, state, takenAt, shown} = write;
  const {writeId: id, at, actorId: by} = context;
  const dose = (shown ? lookUpShownDose : lookUpDose)(household, doseId);
  if (!dose || dose.dueAt > context.now + DOSE_HORIZON)
    throw new Refusal('notFound');
  if (state === 'taken' ? !canRecordTaken(dose, at) : isRecorded(dose)) {
    return household;
  }
  if (takenAt) requireLikelyTime(household, dose, takenAt, context);
  const report = {id, state, at: takenAt ?? at, by, source: 'app'};
  return recordDose(household, {...dose, ...shown}, report, context);
}

/** Whether "just now" is too doubtful a time for a dose being marked taken. */
export const needsItsTime = (household, dose, now) =>
  now >= windowOf(household, dose).closesAt ||
  (stateOf(dose, now) === 'missed' &&
    household.medicines[dose.medicineId].countedAt > dose.dueAt);

export function clearReport(household, dose, context) {
  const restocked = isTaken(dose) ? restock(household, dose) : household;
  const changes = {
    report: null,
    deduction: null,
    openedAt: null,
    out: null,
    fromPocket: null,
    warningId: null,
    undoneAt: context.at,
  };
  const cleared = changeDose(restocked, dose, changes, context);
  if (isExtra(dose)) return remove(cleared, 'doses', dose.id);
  return Object.values(cleared.doses)
    .filter(({report}) => report?.takenAs === dose.id)
    .reduce((next, double) => clearReport(next, double, context), cleared);
}
