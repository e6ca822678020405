import {DAY, dayOfDate, weekdayOf} from '../time.js';

// On which days a schedule gives doses. Days are counted from 1970-01-01.

// Two schedules that have not met after this many leaps are taken never to.
const MOST_LEAPS = 1000;

function monthsLater(firstDay, months) {
  const first = new Date(firstDay * DAY);
  const dayOf = (month, date) =>
    Date.UTC(first.getUTCFullYear(), first.getUTCMonth() + month, date) / DAY;
  return Math.min(dayOf(months, first.getUTCDate()), dayOf(months + 1, 0));
}

/** The first day from `day` on that fits the repeat, as if it had no dates. */
export function nextRepeat({days, everyDays, everyMonths, startDate}, day) {
  if (days) {
    return day + Math.min(...days.map(one => (one - weekdayOf(day) + 7) % 7));
  }
  const first = dayOfDate(startDate);
  if (everyDays)
    return first + Math.ceil((day - first) / everyDays) * everyDays;
  const tooFew = Math.floor((day - first) / (30.44 * everyMonths)) - 1;
  for (let repeats = tooFew; ; repeats++) {
    const next = monthsLater(first, repeats * everyMonths);
    if (next >= day) return next;
  }
}

/** A schedule's first day of doses from `day` on; Infinity once it has ended. */
export function firstDayFrom(schedule, day) {
  const {startDate, endDate} = schedule;
  const next = nextRepeat(schedule, Math.max(day, dayOfDate(startDate)));
  return endDate && next > dayOfDate(endDate) ? Infinity : next;
}

function firstSharedDay(a, b, from) {
  for (let day = from, leaps = 0; leaps < MOST_LEAPS; leaps++) {
    const later = Math.max(firstDayFrom(a, day), firstDayFrom(b, day));
    if (later === day || later === Infinity) return later;
    day = later;
  }
  return Infinity;
}

/** The first {day, time}, from `day` on, at which two schedules both give a dose. */
export function firstClash(schedules, day) {
  return schedules
    .flatMap((a, index) =>
      schedules.slice(index + 1).flatMap(b => {
        const time = a.times.find(one => b.times.includes(one));
        return time ? {time, day: firstSharedDay(a, b, day)} : [];
      }),
    )
    .filter(clash => clash.day < Infinity)
    .sort((a, b) => a.day - b.day)[0];
}
