import {
  plannedChange,
  prescriptionInForce,
} from '../medicines/prescriptions.js';
import {dayOfDate, localDay} from '../time.js';
import {amountText, nameText} from './amounts.js';
import {dateText, dayText, wallTimeText, weekdayText} from './clock.js';
import {say} from './say.js';

export const listText = items =>
  items.length < 2
    ? items.join()
    : say('list', {first: items.slice(0, -1).join(', '), last: items.at(-1)});

function repeatText({days, everyDays, everyMonths}) {
  if (everyMonths) return say('repeat.months', {count: everyMonths});
  if (everyDays || days.length === 7) {
    return say('repeat.days', {count: everyDays ?? 1});
  }
  return say('repeat.weekdays', {days: listText(days.map(weekdayText))});
}

function datesText({days, startDate, endDate}, today, showsStart) {
  const [from, to] = [startDate, endDate].map(
    date => date && dayText(dayOfDate(date), today),
  );
  // An interval means nothing without the day that it counts from.
  const hasStart = showsStart || !days || dayOfDate(startDate) > today;
  if (hasStart) return say(to ? 'repeat.fromTo' : 'repeat.from', {from, to});
  return to ? say('repeat.until', {to}) : '';
}

function schedulesText({schedules, unit}, today) {
  const areSteps = new Set(schedules.map(one => one.startDate)).size > 1;
  // Schedules that share their days and dates are told together.
  const clauses = new Map();
  for (const schedule of schedules) {
    const when =
      `${repeatText(schedule)} ${datesText(schedule, today, areSteps)}`.trim();
    clauses.set(when, [...(clauses.get(when) ?? []), schedule]);
  }
  const doseText = ({amount, times}) =>
    say('repeat.dose', {
      amount: amountText({amount, unit}),
      times: listText(times.map(wallTimeText)),
    });
  return [...clauses]
    .map(([when, shared]) => `${listText(shared.map(doseText))}, ${when}`)
    .join('; ');
}

const asNeededText = ({asNeeded: {amount, gapHours, mostPerDay}, unit}) =>
  [
    say('asNeeded.amount', {amount: amountText({amount, unit})}),
    gapHours && say('asNeeded.gap', {count: gapHours}),
    mostPerDay &&
      say('asNeeded.most', {amount: amountText({amount: mostPerDay, unit})}),
  ]
    .filter(Boolean)
    .join(', ');

/** How much is taken and when, as one sentence. */
export const dosingText = (prescription, now) =>
  `${
    prescription.asNeeded
      ? asNeededText(prescription)
      : schedulesText(prescription, localDay(now, prescription.zone))
  }.`;

export const prescriptionText = (prescription, now) =>
  `${nameText(prescription)}: ${dosingText(prescription, now)}`;

/** The sentence for a change that starts on a later day, if there is one. */
export function plannedText(medicine, now) {
  const planned = plannedChange(medicine, now);
  return (
    planned &&
    say('repeat.planned', {
      date: dateText(localDay(planned.fromAt, planned.zone)),
      text: prescriptionText(planned, now),
    })
  );
}

/** The prescription in force, and any change that is planned. */
export const changeText = (medicine, now) =>
  [
    prescriptionText(prescriptionInForce(medicine, now), now),
    plannedText(medicine, now),
  ]
    .filter(Boolean)
    .join(' ');
