import {compartmentView} from '../../domain/box/view.js';
import {labelOf, scheduleIdOf} from '../../domain/doses/schedule.js';
import {stateOf} from '../../domain/doses/timeline.js';
import {
  plannedChange,
  prescriptionInForce,
  statusOf,
  usualAmount,
} from '../../domain/medicines/prescriptions.js';
import {localDate} from '../../domain/time.js';
import {noticeText} from '../../domain/wording/notices.js';

// Records as the REST API shows them.

function prescriptionFields(medicineId, prescription) {
  const {amount, ...limits} = prescription.asNeeded ?? {};
  const schedules = prescription.schedules.map((schedule, index) => ({
    id: scheduleIdOf(medicineId, index),
    medicineId,
    ...schedule,
  }));
  return {
    ...labelOf(prescription),
    pillsPerDose: usualAmount(prescription),
    asNeeded: prescription.asNeeded && limits,
    schedules,
    schedule: schedules[0] ?? null,
  };
}

export function medicineResource({profile}, medicine, now) {
  const {id, rxcui, form, stock, spare, refillAt, version} = medicine;
  const prescription = prescriptionInForce(medicine, now);
  const planned = plannedChange(medicine, now);
  return {
    ...{id, seniorId: profile.id, rxcui, form, stock, spare, refillAt, version},
    ...prescriptionFields(id, prescription),
    active: prescription.active,
    status: statusOf(medicine, now),
    plannedChange: planned && {
      startsOn: localDate(planned.fromAt, profile.timezone),
      ...prescriptionFields(id, planned),
    },
  };
}

export function pauseResource({profile}, pause) {
  const {id, medicineId, from, until, version} = pause;
  return {id, seniorId: profile.id, medicineId, from, until, version};
}

export const doseResource = ({profile}, dose, now) => ({
  id: dose.id,
  seniorId: profile.id,
  medicineId: dose.medicineId,
  scheduleId: dose.scheduleId,
  ...labelOf(dose),
  amount: dose.amount,
  dueAt: dose.dueAt,
  state: stateOf(dose, now),
  actedAt: dose.report?.at ?? null,
  actedBy: dose.report?.by ?? null,
  source: dose.report?.source ?? null,
});

export function boxResource(household, now) {
  const {id, firmware, battery, lastSyncAt, compartments} = household.box;
  return {
    id,
    seniorId: household.profile.id,
    firmware,
    battery,
    lastSyncAt,
    compartments: compartments.map(({no}) => {
      const {lock, pillCount, waiting} = compartmentView(household, no, now);
      return {no, locked: lock === 'locked', pillCount, waiting};
    }),
  };
}

export const noticeResource = (profile, {to, ...notice}) => ({
  ...notice,
  seniorId: profile.id,
  ...noticeText(notice, profile),
});
