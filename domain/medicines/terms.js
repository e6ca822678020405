import {dosesOfTerms} from '../doses/schedule.js';
import {dosesAhead, lastTaken, nextDose} from '../doses/timeline.js';
import {HOUR, localDate, localDay} from '../time.js';

// Asking about a smaller shift would offer to skip a whole dose to avoid it.
const harmlessShift = gap => Math.max(2 * HOUR, gap / 12);

const sameSchedule = (a, b) =>
  ['times', 'days', 'startDate'].every(key => `${a[key]}` === `${b[key]}`);

/** The medicine with its present fields as the terms in force from `at`. */
export function withNewTerms(medicine, {zone, at, firstDoseAt}) {
  const last = medicine.terms.at(-1);
  const schedule = {
    ...medicine.schedule,
    startDate: medicine.schedule.startDate ?? localDate(at, zone),
  };
  const {active, pillsPerDose, compartment} = medicine;
  const keepsStart = last && sameSchedule(last, schedule);
  const terms = {
    ...schedule,
    zone,
    active,
    pillsPerDose,
    compartment,
    firstDoseAt: firstDoseAt ?? (keepsStart ? last.firstDoseAt : null),
  };
  const unchanged =
    last && Object.keys(terms).every(key => `${terms[key]}` === `${last[key]}`);
  if (unchanged) return {...medicine, schedule};
  const fromAt = Math.max(at, last?.fromAt ?? 0);
  return {
    ...medicine,
    schedule,
    terms: [...medicine.terms, {...terms, fromAt}],
  };
}

/** How long the schedule itself leaves before this dose. */
function usualGap(medicine, dose) {
  const terms = {...medicine.terms.at(-1), startDate: '', endDate: null};
  for (let day = dose.day; ; day--) {
    const before = dosesOfTerms(medicine.id, terms, day).findLast(
      ({dueAt}) => dueAt < dose.dueAt,
    );
    if (before) return dose.dueAt - before.dueAt;
  }
}

/** The medicine as it would be after an edit, or with `zone` after a move. */
export const asEdited = (
  household,
  medicine,
  {zone = household.profile.timezone, ...changes},
  at,
) => withNewTerms({...medicine, ...changes}, {zone, at});

/**
 * If an edit would bring the next dose too close to the last one taken: that
 * last dose, the early start, and the first safe one (absent if it ends first).
 */
export function startChoices(household, medicine, changes, now) {
  const last = lastTaken(household, medicine.id);
  const edited = asEdited(household, medicine, changes, now);
  const isRetimed =
    changes.zone || !sameSchedule(medicine.schedule, edited.schedule);
  if (!last || !edited.active || !isRetimed) return null;
  function isSafe(dose) {
    const gap = usualGap(edited, dose);
    return dose.dueAt - last.dueAt >= gap - harmlessShift(gap);
  }
  const sooner = nextDose(household, edited, now);
  if (!sooner || isSafe(sooner)) return null;
  for (const later of dosesAhead(household, edited, now)) {
    if (isSafe(later)) return {last, sooner, later};
  }
  return {last, sooner};
}

/** If an edit would end today's doses early: the one dropped, and the next after. */
export function droppedToday(household, medicine, changes, now) {
  const edited = asEdited(household, medicine, changes, now);
  const today = localDay(now, household.profile.timezone);
  const [dropped, next] = [medicine, edited].map(one =>
    nextDose(household, one, now),
  );
  return edited.active && dropped?.day === today && next?.day !== today
    ? {dropped, next}
    : null;
}
