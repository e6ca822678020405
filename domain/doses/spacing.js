import {prescriptionAt} from '../medicines/prescriptions.js';
import {HOUR, dayOfDate, instantOf} from '../time.js';
import {nextRepeat} from './repeats.js';

// Asking about a smaller shift would offer to skip a whole dose to avoid it.
const harmlessShift = gap => Math.max(2 * HOUR, gap / 12);

/** How long a dose's own prescription leaves before it, had that always run. */
export function usualGap(medicine, dose) {
  const {schedules, zone} = prescriptionAt(medicine, dose.dueAt);
  const running = schedules.filter(
    ({startDate, endDate}) =>
      dayOfDate(startDate) <= dose.day && !(dayOfDate(endDate) < dose.day),
  );
  for (let day = dose.day; running.length > 0; day--) {
    const earlier = running
      .filter(schedule => nextRepeat(schedule, day) === day)
      .flatMap(({times}) => times.map(time => instantOf(day, time, zone)))
      .filter(at => at < dose.dueAt);
    if (earlier.length > 0) return dose.dueAt - Math.max(...earlier);
  }
  return 0;
}

/** Whether a planned dose follows another much sooner than is usual for it. */
export function isTooSoonAfter(medicine, dose, earlier) {
  const gap = usualGap(medicine, dose);
  return dose.dueAt - earlier.dueAt < gap - harmlessShift(gap);
}
