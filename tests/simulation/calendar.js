import {Temporal} from 'temporal-polyfill';

// The judge's own idea of when doses are due. It shares nothing with domain/.

const MINUTE = 60_000;
const known = new Map();

/** The fortnight's days in a zone, each with a way to turn a time into an instant. */
export function daysFrom(firstDate, zone) {
  const key = firstDate + zone;
  if (!known.has(key)) {
    const first = Temporal.PlainDate.from(firstDate);
    const days = Array.from({length: 19}, (_, index) => {
      const day = first.add({days: index - 1});
      const instants = {};
      const at = plainTime =>
        (instants[plainTime] ??= day.toZonedDateTime({
          timeZone: zone,
          plainTime,
        }).epochMilliseconds);
      return {date: day.toString(), weekday: day.dayOfWeek % 7, at};
    });
    known.set(key, days);
  }
  return known.get(key);
}

/** Every dose of a schedule, each with its date and its window. */
export function dosesOf(schedule, days) {
  const doses = days
    .filter(({weekday}) => schedule?.days.includes(weekday))
    .flatMap(({date, at}) =>
      schedule.times.map(time => ({date, due: at(time)})),
    )
    .sort((a, b) => a.due - b.due);
  return doses.map((dose, index) => ({
    ...dose,
    opens: Math.max(
      dose.due - 30 * MINUTE,
      (dose.due + (doses[index - 1]?.due ?? 0)) / 2,
    ),
    closes: Math.min(
      dose.due + 240 * MINUTE,
      (dose.due + (doses[index + 1]?.due ?? Infinity)) / 2,
    ),
  }));
}
