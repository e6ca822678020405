import {mustFind, put} from '../household.js';
import {requireSaneAmount} from '../input/amount.js';
import {limitPassed} from '../medicines/asNeeded.js';
import {prescriptionAt, usualAmount} from '../medicines/prescriptions.js';
import {FAMILY, addNotice, doseForNotice} from '../notices.js';
import {localDay} from '../time.js';
import {recordDose, requireLikelyTime} from './reports.js';
import {labelOf} from './schedule.js';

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

/** Keeps family warned of an extra dose, unless it is within as-needed limits. */
export function warnIfTooMuch(household, doseId, context) {
  const dose = household.doses[doseId];
  const medicine = household.medicines[dose.medicineId];
  const {asNeeded} = prescriptionAt(medicine, dose.dueAt);
  const cause = asNeeded ? limitPassed(household, asNeeded, dose) : 'unplanned';
  if (Boolean(cause) === Boolean(dose.warningId)) return household;
  const warningId = cause && `tooMuch-${doseId}-${dose.rev}`;
  const next = put(household, 'doses', {...dose, warningId});
  if (!cause) return takeBackWarning(next, dose, 'allowed', context);
  return addNotice(next, FAMILY, {
    id: warningId,
    kind: 'tooMuch',
    at: context.now,
    doses: [doseForNotice(dose, cause)],
  });
}

export function recordExtra(household, medicine, amount, report, context) {
  const prescription = prescriptionAt(medicine, report.at);
  const dose = {
    id: extraDoseId(medicine.id, report.id),
    medicineId: medicine.id,
    scheduleId: null,
    day: localDay(report.at, household.profile.timezone),
    dueAt: report.at,
    amount: amount ?? usualAmount(prescription),
    ...labelOf(prescription),
  };
  requireSaneAmount(dose, 'amount');
  const taken = {...report, state: 'taken'};
  const next = recordDose(household, dose, taken, context);
  return warnIfTooMuch(next, dose.id, context);
}

export function takeExtraDose(household, write, context) {
  const {writeId: id, at, actorId: by} = context;
  const {medicineId, amount, takenAt = at} = write;
  const medicine = mustFind(household, 'medicines', medicineId);
  requireLikelyTime(household, {scheduleId: null}, takenAt, context);
  const report = {id, at: takenAt, by, source: 'app'};
  return recordExtra(household, medicine, amount, report, context);
}
