import {firstClash} from '../doses/repeats.js';
import {DAYS_TO_CORRECT} from '../doses/timeline.js';
import {requireSaneAmount} from '../input/amount.js';
import {Refusal, invalid} from '../refusal.js';
import {dayOfDate, localDay, startOfDay} from '../time.js';
import {isSame} from '../versions.js';
import {fullDateText, wallTimeText} from '../wording/clock.js';
import {lastDateOf, latestOf, plannedChange} from './prescriptions.js';

// How an edit becomes a medicine's next prescription.

/** The fields that may wait for a later day. */
const LABEL = [
  'name',
  'strength',
  'unit',
  'instructions',
  'schedules',
  'asNeeded',
  'firstDoseAt',
];
const AT_ONCE = ['active', 'compartment', 'zone'];

export const pick = (record, keys) =>
  Object.fromEntries(
    keys
      .filter(key => record[key] !== undefined)
      .map(key => [key, record[key]]),
  );

export const labelFieldsOf = prescription => pick(prescription, LABEL);

const saysTheSame = (a, b) =>
  [...LABEL, ...AT_ONCE].every(key => isSame(a[key], b[key]));

/**
 * Changes whatever is in force from `fromAt` on. What it replaces stays in the
 * list, since a phone or a box that has not heard may still follow that.
 */
const revise = (prescriptions, fromAt, now, changesTo) =>
  prescriptions.flatMap((old, index) => {
    const startsAt = Math.max(old.fromAt, fromAt);
    if (prescriptions[index + 1]?.fromAt <= startsAt) return old;
    const next = {...old, ...changesTo(old), isPlanned: false};
    return saysTheSame(next, old)
      ? old
      : [old, {...next, fromAt: startsAt, knownAt: now}];
  });

const withoutEnd = ({times, startDate, days, everyDays, everyMonths}) => ({
  times,
  startDate,
  days,
  everyDays,
  everyMonths,
});

/** Carries a last day that lies in the past back to the prescriptions since. */
function withPastEnds(prescriptions, edited, {at, now}) {
  const {schedules, zone} = edited;
  const today = localDay(at, zone);
  function earlierEnd(old) {
    const twin = schedules.find(one =>
      isSame(withoutEnd(one), withoutEnd(old)),
    );
    const end = twin ? twin.endDate : lastDateOf(edited);
    return dayOfDate(end) < today && !(old.endDate <= end) ? end : null;
  }
  const [firstEnd] = prescriptions
    .at(-1)
    .schedules.map(earlierEnd)
    .filter(Boolean)
    .sort();
  if (!firstEnd) return prescriptions;
  if (dayOfDate(firstEnd) < today - DAYS_TO_CORRECT) {
    const field = 'schedule.endDate';
    throw new Refusal('tooFarBack', {field, most: DAYS_TO_CORRECT});
  }
  const fromAt = startOfDay(dayOfDate(firstEnd) + 1, zone);
  return revise(prescriptions, fromAt, now, past => ({
    schedules: past.schedules.map(old => ({
      ...old,
      endDate: earlierEnd(old) ?? old.endDate,
    })),
  }));
}

const timingOf = ({schedules}) => schedules.map(withoutEnd);

/** Refuses a prescription that cannot be followed. */
export function requireSound(prescription, at) {
  const {schedules, asNeeded, unit, zone} = prescription;
  if (Boolean(asNeeded) === schedules.length > 0) {
    throw invalid('schedules', 'schedulesOrAsNeeded');
  }
  for (const {amount} of asNeeded ? [asNeeded] : schedules) {
    requireSaneAmount({amount, unit}, 'amount');
  }
  if (schedules.some(({startDate, endDate}) => endDate < startDate)) {
    throw new Refusal('alreadyEnded', {field: 'schedule.endDate'});
  }
  const clash = firstClash(schedules, localDay(at, zone));
  if (clash) {
    throw new Refusal('schedulesClash', {
      field: 'schedules',
      date: fullDateText(clash.day),
      time: wallTimeText(clash.time),
    });
  }
}

export const firstPrescription = (fields, zone, {at, now}) => ({
  ...pick({...fields, zone, firstDoseAt: null}, [...LABEL, ...AT_ONCE]),
  compartment: fields.active ? fields.compartment : null,
  fromAt: at,
  knownAt: now,
  isPlanned: false,
});

/**
 * A medicine after `changes`. With `startsAt`, the label's fields change from
 * then, in place of any change that was planned. Without it they change from
 * `at`, in a planned change too.
 */
export function revised(medicine, changes, {at, now, startsAt}) {
  const latest = latestOf(medicine);
  const planned = plannedChange(medicine, now);
  const atOnce = pick(changes, AT_ONCE);
  if (!(changes.active ?? latest.active)) atOnce.compartment = null;
  const label = pick(changes, LABEL);
  if (label.schedules && !isSame(timingOf(label), timingOf(latest))) {
    label.firstDoseAt ??= null;
  }

  let list = medicine.prescriptions.slice(0, planned ? -1 : undefined);
  let ahead = planned && {...planned, ...atOnce, ...label};
  if (label.schedules && !(startsAt > now)) {
    list = withPastEnds(list, {...latest, ...label}, {at, now});
  }
  if (startsAt === undefined) {
    list = revise(list, at, now, () => ({...atOnce, ...label}));
  } else {
    const whole = {...labelFieldsOf(planned ?? {}), ...label};
    list = revise(list, at, now, () => atOnce);
    if (startsAt <= now) list = revise(list, startsAt, now, () => whole);
    const timing = {fromAt: startsAt, knownAt: now, isPlanned: true};
    ahead = startsAt > now && {...list.at(-1), ...whole, ...timing};
  }
  if (ahead?.active && !saysTheSame(ahead, list.at(-1))) list.push(ahead);
  return isSame(list, medicine.prescriptions)
    ? medicine
    : {...medicine, prescriptions: list};
}
