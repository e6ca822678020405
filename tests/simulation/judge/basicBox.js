import {DAY, HOUR, MINUTE, SECOND, when} from './calendar.js';
import {
  LIDS,
  doseInWindow,
  dosesOf,
  medicineIn,
  outingFor,
  ringsAt,
} from './story.js';

// A basic box rings daily times for ever, by the last offset from UTC that it
// was given. A phone withholds a time whose ring would be wrong, and rings the rest.

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const RING_WITH_SLACK = HOUR + 2 * MINUTE;

const isDaily = ({schedules}, time) =>
  WEEK.every(weekday =>
    schedules.some(
      ({times, days = WEEK, endDate, everyDays, everyMonths}) =>
        times.includes(time) &&
        days.includes(weekday) &&
        !endDate &&
        !everyDays &&
        !everyMonths,
    ),
  );

function dailyTimes({days, memory}, {story, at}, lid) {
  const medicine = medicineIn(story, lid);
  if (!medicine || medicine.pauses.some(({until}) => until > at)) return [];
  const doseAt = due => dosesOf(medicine).find(dose => dose.due === due);
  const mayRing = dose =>
    dose &&
    !dose.record &&
    !outingFor(medicine, dose) &&
    !medicine.snoozes[dose.due];
  const isSpent = dose =>
    dose?.record?.openedAt >=
    Math.max(dose?.due - 30 * MINUTE, memory.blankUntil);
  return [...new Set(medicine.schedules.flatMap(({times}) => times))]
    .filter(time => isDaily(medicine, time))
    .filter(time => {
      const day = days.findIndex(one => one.at(time) + RING_WITH_SLACK > at);
      const [first, next] = [day, day + 1].map(one =>
        doseAt(days[one].at(time)),
      );
      return mayRing(isSpent(first) ? next : first);
    });
}

const timesTold = new WeakMap();

export function ringsByItself(judge, lid, t) {
  const {plan, openings} = judge.memory.lids[lid];
  if (!plan) return false;
  if (!timesTold.has(plan)) timesTold.set(plan, {});
  const times = (timesTold.get(plan)[lid] ??= dailyTimes(judge, plan, lid));
  return times.some(time => {
    const wall = time.slice(0, 2) * HOUR + time.slice(3) * MINUTE;
    const sinceDue = (t + judge.box.data.offset * SECOND - wall) % DAY;
    return (
      sinceDue < HOUR && !openings.some(({boxDue}) => boxDue === t - sinceDue)
    );
  });
}

/** After an undisturbed exchange, each due dose has been rung in one way or the other. */
export function judgeBasicContact(judge, handset, disturbedAt) {
  const {box, memory, hearsay, days, coverage, now, fail} = judge;
  const day = days.findLast(one => one.at('00:00') <= now());
  const offset = Date.parse(`${day.date}T12:00Z`) - day.at('12:00');
  if (now() > day.at('05:00') && box.data.offset * SECOND !== offset)
    fail('the box has the wrong offset from UTC');
  for (const lid of LIDS) {
    const medicine = medicineIn(hearsay.storyOf(handset), lid);
    const dose = medicine && doseInWindow(medicine, now());
    if (!dose || dose.record || outingFor(medicine, dose)) continue;
    const from = ringsAt(medicine, dose);
    const {alertedAt, openings} = memory.lids[lid];
    // An alert is sent at most once, so a fault at that moment can lose it. An opening silences the box.
    const isExcused =
      disturbedAt >= from ||
      openings.some(
        one =>
          one.happenedAt >= from || (one.wasLost && one.boxDue === dose.due),
      );
    if (
      Math.min(now(), box.time * SECOND) < from + MINUTE ||
      now() >= dose.due + HOUR - MINUTE
    )
      continue;
    if (alertedAt >= from || box.isRingingForDose(lid))
      coverage.note('rang', medicine, dose);
    else if (!isExcused) fail(`lid ${lid} was not rung for ${when(dose.due)}`);
  }
}
