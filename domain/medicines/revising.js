import {firstClash} from '../doses/repeats.js';
import {requireRecent} from '../doses/timeline.js';
import {requireSaneAmount} from '../input/amount.js';
import {Refusal, invalid} from '../refusal.js';
import {dayOfDate, localDay, startOfDay} from '../time.js';
import {isSame} from '../versions.js';
import {fullDateText, wallTimeText} from '../wording/clock.js';
import {
  lastDateOf,
  latestOf,
  plannedChange,
  prescriptionInForce,
} from './prescriptions.js';

// How an edit becomes a medicine's next prescription.

/** The fields that say how much is taken and when. */
export const DOSING = ['strength', 'unit', 'schedules', 'asNeeded'];

/** The fields that may wait for a later day. */
const LABEL = ['name', 'instructions', 'firstDoseAt', ...DOSING];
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
    if (!next.active) next.compartment = null;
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
  const fromAt = startOfDay(dayOfDate(firstEnd) + 1, zone);
  requireRecent(zone, fromAt - 1, at, 'schedule.endDate');
  return revise(prescriptions, fromAt, now, past => ({
    schedules: past.schedules.map(old => ({
      ...old,
      endDate: earlierEnd(old) ?? old.endDate,
    })),
  }));
}

const timingOf = ({schedules}) => schedules.map(withoutEnd);

/**
 * A planned change that is called off stays in the list, in force for no time at
 * all, so that a dose taken under it on a phone that has not heard is still known.
 */
function keepingCalledOff(prescriptions, planned, at) {
  const last = prescriptions.at(-1);
  const fromAt = Math.max(last.fromAt, at);
  const moment = {fromAt, knownAt: last.knownAt, isPlanned: false};
  return [
    ...prescriptions.slice(0, last.fromAt === fromAt ? -1 : undefined),
    {...planned, ...moment},
    {...last, ...moment},
  ];
}

/** An edit for now also goes into a planned change, and must not make a dose of half of each. */
export function requireWholeDosing(medicine, changes, at) {
  const planned = plannedChange(medicine, at);
  if (!planned) return;
  const inForce = prescriptionInForce(medicine, at);
  const differs = other => key => !isSame(other[key], inForce[key]);
  const [named, unnamed] = [true, false].map(isNamed =>
    DOSING.filter(key => (changes[key] !== undefined) === isNamed),
  );
  if (named.some(differs(changes)) && unnamed.some(differs(planned))) {
    const date = fullDateText(localDay(planned.fromAt, planned.zone));
    throw new Refusal('changePlanned', {field: 'startsOn', date});
  }
}

/** Refuses a prescription that cannot be followed. */
export function requireSound(prescription, at) {
  const {schedules, asNeeded, unit, zone} = prescription;
  if (Boolean(asNeeded) === schedules.length > 0) {
    throw invalid('schedules', 'schedulesOrAsNeeded');
  }
  for (const {amount} of asNeeded ? [asNeeded] : schedules) {
    requireSaneAmount({amount, unit}, 'amount');
  }
  if (asNeeded?.mostPerDay && asNeeded.amount > asNeeded.mostPerDay) {
    throw invalid('asNeeded.mostPerDay', 'overDayLimit');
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
  const planned = plannedChange(medicine, at);
  const atOnce = pick(changes, AT_ONCE);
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
  const isAhead = ahead?.active && !saysTheSame(ahead, list.at(-1));
  if (planned && !(isAhead && isSame(timingOf(ahead), timingOf(planned)))) {
    list = keepingCalledOff(list, planned, at);
  }
  if (isAhead) list.push(ahead);
  return isSame(list, medicine.prescriptions)
    ? medicine
    : {...medicine, prescriptions: list};
}
