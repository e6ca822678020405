import {changesToMedicine} from '../input/medicineForm.js';
import {Refusal} from '../refusal.js';
import {localDate} from '../time.js';
import {addedMedicine, editedMedicine} from './editing.js';
import {weeksSupply} from './forecast.js';
import {hasEnded, isCurrent, latestOf, plannedChange} from './prescriptions.js';

function writeOf(household, {medicineId, opened, values, answers}, now) {
  if (!opened) {
    const fields = {
      medicineId,
      medicine: {...values, active: true},
      ...answers,
    };
    return {type: 'addMedicine', fields, make: addedMedicine};
  }
  if (!household.medicines[medicineId]) throw new Refusal('deletedMeanwhile');
  // With the start of a planned change cleared, that change starts today.
  const today = plannedChange(opened, now)
    ? localDate(now, household.profile.timezone)
    : undefined;
  const fields = {
    medicineId,
    changes: changesToMedicine(opened, values),
    startsOn: values.startsOn ?? today,
    ...answers,
  };
  return {type: 'editMedicine', fields, make: editedMedicine};
}

/** With a box, a medicine changes compartment only once its pills have been moved. */
function withMoveDeferred({box, medicines}, fields) {
  const {compartment: to, ...changes} = fields.changes ?? {};
  const from =
    to !== undefined && latestOf(medicines[fields.medicineId]).compartment;
  return box && from ? {...fields, changes, move: {to}} : fields;
}

/**
 * What the editor's `values` would save: the write's {type, fields}, and the
 * `medicine` after it. `opened` is the medicine that the form was opened with.
 */
export function draftOf(household, form, now) {
  const {opened, values} = form;
  const {type, fields, make} = writeOf(household, form, now);
  const medicine = make(household, fields, {at: now, now});
  if (values.refillAt === null) {
    const refillAt = weeksSupply(household, medicine, now);
    return draftOf(household, {...form, values: {...values, refillAt}}, now);
  }
  const isStarting = !opened || !isCurrent(opened, now);
  if (isStarting && hasEnded(latestOf(medicine), now)) {
    throw new Refusal('alreadyEnded', {field: 'patterns.0.endDate'});
  }
  return {type, fields: withMoveDeferred(household, fields), medicine};
}
