import {surplusOf} from '../box/pieces.js';
import {mustFind, perRecord, put} from '../household.js';
import {requireSaneAmount} from '../input/amount.js';
import {limitPassed} from '../medicines/asNeeded.js';
import {prescriptionAt, usualAmount} from '../medicines/prescriptions.js';
import {
  FAMILY,
  SENIOR_AND_FAMILY,
  addNotice,
  doseForNotice,
} from '../notices.js';
import {localDay} from '../time.js';
import {recordDose, requireLikelyTime} from './reports.js';
import {WINDOW_LONGEST, labelOf} from './schedule.js';
import {isExtra, medicineDoses} from './timeline.js';

export const extraDoseId = (medicineId, reportId) =>
  `${medicineId}:${reportId}`;

/** Tells those who were warned of an extra dose why that no longer holds. */
export function takeBackWarning(household, dose, outcome, {now}) {
  const warning = household.notices[dose.warningId];
  if (!warning) return household;
  return addNotice(household, ({id}) => warning.to.includes(id), {
    id: `corrected-${warning.id}`,
    kind: 'corrected',
    at: now,
    doses: [doseForNotice(dose, outcome)],
  });
}

function causeForWarning(household, dose) {
  if (!isExtra(dose)) return surplusOf(dose) > 0 ? 'surplus' : null;
  const medicine = household.medicines[dose.medicineId];
  const {active, asNeeded} = prescriptionAt(medicine, dose.dueAt);
  return active && asNeeded
    ? limitPassed(household, asNeeded, dose)
    : 'unplanned';
}

/** Keeps family warned of a surplus, or of an extra dose beyond any as-needed limits. */
export function warnIfTooMuch(household, doseId, context) {
  const dose = household.doses[doseId];
  const cause = causeForWarning(household, dose);
  if (Boolean(cause) === Boolean(dose.warningId)) return household;
  const warningId = cause && `tooMuch-${doseId}-${dose.rev}`;
  const next = put(household, 'doses', {...dose, warningId});
  if (!cause) {
    return takeBackWarning(
      next,
      dose,
      isExtra(dose) ? 'allowed' : 'putBack',
      context,
    );
  }
  // Whoever recorded it in the app has just been warned there.
  const isFromBox = dose.report.source === 'box' || cause === 'surplus';
  return addNotice(next, isFromBox ? SENIOR_AND_FAMILY : FAMILY, {
    id: warningId,
    kind: 'tooMuch',
    at: context.now,
    doses: [doseForNotice(dose, cause)],
  });
}

/** Without an `amount` it is the usual one. `out` and `openedAt` come from an opening. */
export function recordExtra(household, medicine, given, report, context) {
  const {amount, out = null, ...opened} = given;
  const prescription = prescriptionAt(medicine, report.at);
  const dose = {
    id: extraDoseId(medicine.id, report.id),
    medicineId: medicine.id,
    scheduleId: null,
    day: localDay(report.at, household.profile.timezone),
    dueAt: report.at,
    amount: amount ?? usualAmount(prescription),
    out,
    ...labelOf(prescription),
  };
  if (out === null) requireSaneAmount(dose, 'amount');
  const taken = {...report, state: 'taken'};
  const next = recordDose(household, dose, taken, context, opened);
  return warnIfTooMuch(next, dose.id, context);
}

export function takeExtraDose(household, write, context) {
  const {writeId: id, at, actorId: by} = context;
  const {medicineId, amount, takenAt = at} = write;
  const medicine = mustFind(household, 'medicines', medicineId);
  requireLikelyTime(household, {scheduleId: null}, takenAt, context);
  const report = {id, at: takenAt, by, source: 'app'};
  return recordExtra(household, medicine, {amount}, report, context);
}

const extrasIn = perRecord(doses =>
  Object.values(doses)
    .filter(isExtra)
    .sort((a, b) => b.dueAt - a.dueAt),
);

/** The extra dose that a scheduled one is the next to follow, if there is one. */
export function extraBefore(household, {medicineId, dueAt}) {
  const extra = extrasIn(household.doses).find(
    one => one.medicineId === medicineId && one.dueAt < dueAt + WINDOW_LONGEST,
  );
  const medicine = household.medicines[medicineId];
  return extra &&
    medicineDoses(household, medicine, extra.dueAt, dueAt).length === 0
    ? extra
    : undefined;
}
