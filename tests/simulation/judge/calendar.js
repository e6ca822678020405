import {Temporal} from 'temporal-polyfill';

// The judge's own idea of when doses are due.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DAYS_KNOWN = 16;
const known = new Map();

/** The days from `firstDate` on, each with a way to turn a time into an instant. */
export function daysFrom(firstDate, timeZone) {
  const key = firstDate + timeZone;
  if (!known.has(key)) {
    const days = Array.from({length: DAYS_KNOWN}, (_, index) => {
      const day = Temporal.PlainDate.from(firstDate).add({days: index});
      const instants = {};
      const at = plainTime =>
        (instants[plainTime] ??= day.toZonedDateTime({
          timeZone,
          plainTime,
        }).epochMilliseconds);
      return {date: day.toString(), weekday: day.dayOfWeek % 7, at};
    });
    known.set(key, days);
  }
  return known.get(key);
}

function fallsOn(schedule, {date, weekday}) {
  const {startDate, endDate, days, everyDays, everyMonths} = schedule;
  if (date < startDate || date > endDate) return false;
  if (everyMonths) return date === startDate;
  const daysIn = (Date.parse(date) - Date.parse(startDate)) / DAY;
  return everyDays
    ? daysIn % everyDays === 0
    : (days?.includes(weekday) ?? true);
}

/** A label's doses. A dose keeps its `key` when its time or amount is edited. */
export const dosesOfLabel = (schedules, days) =>
  days.flatMap(day =>
    schedules.flatMap((schedule, line) =>
      fallsOn(schedule, day)
        ? schedule.times.map((time, turn) => ({
            key: `${day.date}/${line}/${turn}`,
            time,
            due: day.at(time),
            amount: schedule.amount ?? 1,
          }))
        : [],
    ),
  );

/** Adds when each dose's window `opens` and `closes`. */
export const withWindows = doses =>
  doses
    .sort((a, b) => a.due - b.due)
    .map((dose, index) => ({
      ...dose,
      opens: Math.max(
        dose.due - 30 * MINUTE,
        (dose.due + (doses[index - 1]?.due ?? 0)) / 2,
      ),
      closes: Math.min(
        dose.due + 4 * HOUR,
        (dose.due + (doses[index + 1]?.due ?? Infinity)) / 2,
      ),
    }));

export const when = at => new Date(at).toISOString().slice(5, 19);
