import {DAYS_TO_CORRECT, allDosesBetween} from '../../domain/doses/timeline';
import {localDay, startOfDay} from '../../domain/time';

/** A dose as the API lists it, in the shape that the phone keeps. */
const fromApi = ({state, actedAt: at, actedBy: by, source, ...dose}, zone) => ({
  ...dose,
  day: localDay(dose.dueAt, zone),
  report: at ? {state, at, by, source} : null,
});

/**
 * For the days from `first` to `last`: the `range` that only the server has, if
 * any, and `merge`, which adds its doses to those that the phone has itself.
 */
export function pastDoses(household, first, last, now) {
  const zone = household.profile.timezone;
  const firstKept = Math.min(
    Math.max(first, localDay(now, zone) - DAYS_TO_CORRECT),
    last + 1,
  );
  const [from, kept, to] = [first, firstKept, last + 1].map(day =>
    startOfDay(day, zone),
  );
  return {
    range: from < kept ? {from, to: kept - 1} : null,
    merge: (listed = []) => [
      ...listed.map(dose => fromApi(dose, zone)),
      ...allDosesBetween(household, kept, to),
    ],
  };
}

/** Doses in groups, one for each medicine, in order of name. */
export const byMedicine = doses =>
  [...new Set(doses.map(({medicineId}) => medicineId))]
    .map(id => doses.filter(({medicineId}) => medicineId === id))
    .sort((a, b) => a.at(-1).name.localeCompare(b.at(-1).name));
