import {Temporal} from 'temporal-polyfill';

// What a run of labels means, worked out apart from domain/.

const instants = new Map();

export function momentOf(date, time, timeZone) {
  const key = `${date} ${time} ${timeZone}`;
  if (!instants.has(key)) {
    const zoned = Temporal.PlainDate.from(date).toZonedDateTime({
      timeZone,
      plainTime: time,
    });
    instants.set(key, zoned.epochMilliseconds);
  }
  return instants.get(key);
}

export const daysAfter = (date, days) =>
  Temporal.PlainDate.from(date).add({days}).toString();

/** The dates on which a schedule gives doses, up to `lastDate`. */
export function datesOf(
  {days, everyDays = 1, everyMonths, startDate, endDate},
  lastDate,
) {
  const first = Temporal.PlainDate.from(startDate);
  const dates = [];
  for (let n = 0; ; n++) {
    const day = first.add(
      everyMonths ? {months: n * everyMonths} : {days: n * everyDays},
    );
    const date = day.toString();
    if (date > lastDate || (endDate && date > endDate)) return dates;
    if (!days || days.includes(day.dayOfWeek % 7)) dates.push(date);
  }
}

/** A label's doses, as {date, time, dueAt, amount, strength}. */
export const dosesOf = ({schedules, strength}, zone, lastDate) =>
  schedules.flatMap(schedule =>
    datesOf(schedule, lastDate).flatMap(date =>
      schedule.times.map(time => ({
        date,
        time,
        dueAt: momentOf(date, time, zone),
        amount: schedule.amount,
        strength,
      })),
    ),
  );
