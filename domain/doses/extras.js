import {mustFind} from '../household.js';
import {requireSaneAmount} from '../input/amount.js';
import {limitPassed} from '../medicines/asNeeded.js';
import {prescriptionAt, usualAmount} from '../medicines/prescriptions.js';
import {FAMILY, addNotice, doseForNotice} from '../notices.js';
import {Refusal} from '../refusal.js';
import {localDay} from '../time.js';
import {recordDose, requirePast} from './reports.js';
import {labelOf} from './schedule.js';
import {DAYS_TO_CORRECT} from './timeline.js';

export const extraDoseId = (medicineId, reportId) =>
  `${medicineId}:${reportId}`;

const warningId = doseId => `tooMuch-${doseId}`;

/** Tells family of an extra dose, unless it is within a medicine's as-needed limits. */
export function warnIfTooMuch(household, doseId, {now}) {
  const dose = household.doses[doseId];
  const medicine = household.medicines[dose.medicineId];
  const {asNeeded} = prescriptionAt(medicine, dose.dueAt);
  const cause = asNeeded ? limitPassed(household, asNeeded, dose) : 'unplanned';
  if (!cause) return household;
  return addNotice(household, FAMILY, {
    id: warningId(doseId),
    kind: 'tooMuch',
    at: now,
    doses: [doseForNotice(dose, cause)],
  });
}

export function takeBackWarning(household, dose, {now}) {
  const warning = household.notices[warningId(dose.id)];
  if (!warning) return household;
  return addNotice(household, ({id}) => warning.to.includes(id), {
    id: `corrected-${dose.id}`,
    kind: 'corrected',
    at: now,
    doses: [doseForNotice(dose, 'undone')],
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
  const zone = household.profile.timezone;
  requirePast(takenAt, context);
  if (localDay(takenAt, zone) < localDay(at, zone) - DAYS_TO_CORRECT) {
    throw new Refusal('tooFarBack', {field: 'at', most: DAYS_TO_CORRECT});
  }
  const report = {id, at: takenAt, by, source: 'app'};
  return recordExtra(household, medicine, amount, report, context);
}
