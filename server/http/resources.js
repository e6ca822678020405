import {compartmentView} from '../../domain/box/view.js';
import {stateOf} from '../../domain/doses/timeline.js';
import {noticeText} from '../../domain/wording/notices.js';

// Records as the REST API shows them.

export function medicineResource({profile}, medicine) {
  const {terms, countedAt, schedule, ...fields} = medicine;
  const {id} = medicine;
  return {
    ...fields,
    seniorId: profile.id,
    schedule: {id, medicineId: id, ...schedule},
  };
}

export const doseResource = ({profile}, dose, now) => ({
  id: dose.id,
  seniorId: profile.id,
  medicineId: dose.medicineId,
  scheduleId: dose.medicineId,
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
