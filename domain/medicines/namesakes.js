import {lookUp, perRecord, put} from '../household.js';
import {folded} from '../input/fields.js';
import {isCurrent, latestOf} from './prescriptions.js';

// Two current medicines with one name may be a double, until someone keeps both.

const foldedName = perRecord(({name}) => folded(name) || name);

/** Other current medicines of this name, which nobody has chosen to keep beside it. */
export const namesakesOf = (household, medicine, now) =>
  isCurrent(medicine, now)
    ? Object.values(household.medicines).filter(
        other =>
          other.id !== medicine.id &&
          foldedName(latestOf(other)) === foldedName(latestOf(medicine)) &&
          isCurrent(other, now) &&
          !(
            other.keptWith.includes(medicine.id) &&
            medicine.keptWith.includes(other.id)
          ),
      )
    : [];

/** Each pair that is still in question. */
export const possibleDoubles = (household, now) =>
  Object.values(household.medicines).flatMap(medicine =>
    namesakesOf(household, medicine, now)
      .filter(({id}) => id > medicine.id)
      .map(other => [medicine, other]),
  );

export function keepBoth(household, {medicineIds}) {
  const pair = medicineIds.map(id => lookUp(household, 'medicines', id));
  if (!pair.every(Boolean)) return household;
  return pair.reduce((next, medicine, index) => {
    const keptWith = [...new Set([...medicine.keptWith, pair[1 - index].id])];
    return put(next, 'medicines', {...medicine, keptWith});
  }, household);
}
