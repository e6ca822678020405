import {editOfFields, isSame} from '../versions.js';
import {quantityText} from '../wording/amounts.js';
import {changeText} from '../wording/prescription.js';
import {say} from '../wording/say.js';
import {latestOf, plannedChange, prescriptionInForce} from './prescriptions.js';
import {DOSING, pick} from './revising.js';

// Two people may change different parts of a medicine at once. Whatever decides
// how much is taken and when is one part: half of each of two changes could harm.
const DOSING_PART = [...DOSING, 'firstDoseAt'];
const OTHERS = [
  'name',
  'instructions',
  'compartment',
  'active',
  'rxcui',
  'form',
  'refillAt',
  'spare',
];

const optionalQuantity = value => (value === null ? '' : quantityText(value));
const TEXTS = {
  active: active => say(active ? 'stale.active' : 'stale.stopped'),
  refillAt: optionalQuantity,
  spare: optionalQuantity,
};

function dosingOf(medicine, now) {
  const inForce = pick(prescriptionInForce(medicine, now), DOSING_PART);
  const ahead = pick(latestOf(medicine), DOSING_PART);
  const fromAt = !isSame(inForce, ahead) && plannedChange(medicine, now).fromAt;
  return {inForce, ahead, fromAt};
}

/** The parts in which two states of a medicine differ, as an edit for versions.js. */
export function editOfMedicine(before, after, now) {
  const [old, fresh] = [before, after].map(medicine =>
    pick({...medicine, ...latestOf(medicine)}, OTHERS),
  );
  const edit = editOfFields(old, fresh, TEXTS);
  // A stop frees the compartment and calls off a planned change, whoever made those.
  if (old.active && !fresh.active) return {active: edit.active};
  return isSame(dosingOf(before, now), dosingOf(after, now))
    ? edit
    : {...edit, dosing: () => [before, after].map(one => changeText(one, now))};
}
