import {lookUp, perRecord} from '../household.js';
import {latestOf} from '../medicines/prescriptions.js';
import {Refusal} from '../refusal.js';
import {
  DAY,
  HOUR,
  MINUTE,
  earliestDayAt,
  instantOf,
  latestDayAt,
  localDay,
  nearestTo,
} from '../time.js';
import {firstDayFrom} from './repeats.js';
import {
  MISSED_AFTER,
  WINDOW_LONGEST,
  byTime,
  dosesOfPrescription,
  matchDoses,
  plannedOn,
  readDoseId,
} from './schedule.js';

export const DOSE_HORIZON = 48 * HOUR;
export const WINDOW_LEAD = 30 * MINUTE;

/** How many days back a dose, a pause or a last day can be put right. */
export const DAYS_TO_CORRECT = 14;

export function requireRecent(zone, moment, at, field) {
  if (localDay(moment, zone) < localDay(at, zone) - DAYS_TO_CORRECT) {
    throw new Refusal('tooFarBack', {field, most: DAYS_TO_CORRECT});
  }
}

export const isRecorded = dose => Boolean(dose.report);

export function stateOf(dose, now) {
  if (dose.report) return dose.report.state;
  if (now < dose.dueAt) return 'pending';
  return now < dose.dueAt + MISSED_AFTER ? 'due' : 'missed';
}

/** It looks missed, but only since the last news, at `newsAt`. */
export const isUnheard = (dose, newsAt, now) =>
  stateOf(dose, now) === 'missed' && stateOf(dose, newsAt) !== 'missed';

export const isTaken = dose => dose.report?.state === 'taken';

/** Left out by a person. One that was taken on its old day is skipped too, but was had. */
export const isLeftOut = ({report}) =>
  report?.state === 'skipped' && !report.takenAs;

/** A dose outside the schedules: as needed, or taken by mistake. */
export const isExtra = dose => dose.scheduleId === null;

/** As stateOf, but tells a dose taken late from one taken on time. */
export const outcomeOf = (dose, now) =>
  isTaken(dose) && dose.report.at >= dose.dueAt + MISSED_AFTER
    ? 'late'
    : stateOf(dose, now);

export const pausesOf = ({pauses}, medicineId) =>
  Object.values(pauses).filter(
    pause => (pause.medicineId ?? medicineId) === medicineId,
  );

export const isPaused = (household, medicineId, at) =>
  pausesOf(household, medicineId).some(
    ({from, until}) => from <= at && at < until,
  );

const recordedByDay = perRecord(doses => {
  const index = new Map();
  for (const dose of Object.values(doses)) {
    if (!index.has(dose.day)) index.set(dose.day, []);
    if (isRecorded(dose) && !isExtra(dose)) index.get(dose.day).push(dose);
  }
  return index;
});

/** The one of a day's `doses` that a dose of an earlier prescription became. */
function successorOf({id, prescriptions}, dose, doses) {
  const ownDay = prescriptions
    .map(prescription => dosesOfPrescription(id, prescription, dose.day))
    .findLast(day => day.some(other => other.id === dose.id));
  return matchDoses(ownDay ?? [], doses).get(dose.id);
}

/**
 * One recorded under a prescription that has since changed still stands, and
 * takes the place of the one that it became.
 */
function workOutDoses(household, medicine, day) {
  let doses = plannedOn(medicine, day).map(dose => {
    const stored = household.doses[dose.id];
    if (!stored) return dose;
    return isRecorded(stored) ? stored : {...stored, ...dose};
  });
  for (const stray of recordedByDay(household.doses).get(day) ?? []) {
    if (stray.medicineId !== medicine.id || doses.includes(stray)) continue;
    const successor = successorOf(medicine, stray, doses);
    const others = doses.filter(dose => dose !== successor || isRecorded(dose));
    doses = [...others, stray].sort(byTime);
  }
  return doses.filter(
    dose => isRecorded(dose) || !isPaused(household, medicine.id, dose.dueAt),
  );
}

const daysWorkedOut = perRecord(() =>
  perRecord(() => perRecord(() => new Map())),
);

/** A medicine's scheduled doses on a day. */
export function dosesOn(household, medicine, day) {
  const {pauses, doses} = household;
  const days = daysWorkedOut(pauses)(doses)(medicine.prescriptions);
  if (!days.has(day)) days.set(day, workOutDoses(household, medicine, day));
  return days.get(day);
}

/** One medicine's doses that are due from `from` up to, but not at, `to`. */
export function medicineDoses(household, medicine, from, to) {
  const doses = [];
  const addedAt = medicine.prescriptions[0].fromAt;
  const firstDay = earliestDayAt(Math.max(from, addedAt - DAY));
  for (let day = firstDay; day <= latestDayAt(to); day++) {
    for (const dose of dosesOn(household, medicine, day)) {
      if (dose.dueAt >= from && dose.dueAt < to) doses.push(dose);
    }
  }
  return doses;
}

export const dosesBetween = (household, from, to) =>
  Object.values(household.medicines)
    .flatMap(medicine => medicineDoses(household, medicine, from, to))
    .sort(byTime);

/** As dosesBetween, with the extra doses among them. */
export const allDosesBetween = (household, from, to) =>
  [
    ...dosesBetween(household, from, to),
    ...Object.values(household.doses).filter(
      dose => isExtra(dose) && dose.dueAt >= from && dose.dueAt < to,
    ),
  ].sort(byTime);

/** A medicine's unrecorded doses from `from` on. Without a `lastDay`, it may never end. */
export function* dosesAhead(household, medicine, from, lastDay = Infinity) {
  const {fromAt, firstDoseAt, active, schedules} = latestOf(medicine);
  const firstDay = earliestDayAt(firstDoseAt);
  // From this day on only the latest prescription counts, so its rests can be leapt.
  const settledDay = fromAt / DAY + 2;
  const dayFrom = day =>
    day < settledDay
      ? day
      : Math.min(
          ...(active ? schedules : []).map(s =>
            firstDayFrom(s, Math.max(day, firstDay)),
          ),
        );
  let day = dayFrom(earliestDayAt(from));
  for (; day < lastDay + 1; day = dayFrom(day + 1)) {
    for (const dose of dosesOn(household, medicine, day)) {
      if (dose.dueAt >= from && !isRecorded(dose)) yield dose;
    }
  }
}

export const nextDose = (household, medicine, from, lastDay) =>
  dosesAhead(household, medicine, from, lastDay).next().value;

/** A medicine's taken doses, extra ones too, the latest first. */
export const takenDoses = (household, medicineId) =>
  Object.values(household.doses)
    .filter(dose => dose.medicineId === medicineId && isTaken(dose))
    .sort((a, b) => b.report.at - a.report.at);

export const lastTaken = (household, medicineId) =>
  takenDoses(household, medicineId)[0];

/** When a dose can be taken from the box. Windows never overlap. */
export function windowOf(household, {medicineId, dueAt}) {
  const medicine = household.medicines[medicineId];
  const around = 2 * WINDOW_LONGEST;
  const halfways = medicineDoses(
    household,
    medicine,
    dueAt - around,
    dueAt + around,
  ).map(other => (other.dueAt + dueAt) / 2);
  return {
    opensAt: Math.max(
      dueAt - WINDOW_LEAD,
      ...halfways.filter(at => at < dueAt),
    ),
    closesAt: Math.min(
      dueAt + WINDOW_LONGEST,
      ...halfways.filter(at => at > dueAt),
    ),
  };
}

export const doseInWindow = (household, medicine, at) =>
  medicineDoses(
    household,
    medicine,
    at - WINDOW_LONGEST,
    at + WINDOW_LEAD + 1,
  ).find(dose => at < windowOf(household, dose).closesAt);

/** A prescription's doses on a day, with those of its first day that came before it. */
export const recordableOn = (medicineId, prescription, day) =>
  day < localDay(prescription.fromAt, prescription.zone)
    ? []
    : dosesOfPrescription(medicineId, prescription, day).filter(
        ({dueAt}) => dueAt >= prescription.firstDoseAt,
      );

/**
 * The dose that a phone or box means when it is not in the day's list, as under
 * an older schedule: that dose itself, or the one it became if that is recorded.
 */
export function formerDose(household, medicine, day, matches) {
  const dose = medicine.prescriptions
    .flatMap(prescription => recordableOn(medicine.id, prescription, day))
    .findLast(matches);
  if (!dose) return undefined;
  const stored = household.doses[dose.id];
  if (stored && isRecorded(stored)) return stored;
  const doses = dosesOn(household, medicine, day);
  const successor = successorOf(medicine, dose, doses);
  return successor && isRecorded(successor) ? successor : {...stored, ...dose};
}

export function lookUpDose(household, id) {
  const {medicineId, day} = readDoseId(id) ?? {};
  const medicine = lookUp(household, 'medicines', medicineId);
  if (!medicine) return undefined;
  if (day === undefined) return lookUp(household, 'doses', id);
  const hasId = dose => dose.id === id;
  return (
    dosesOn(household, medicine, day).find(hasId) ??
    formerDose(household, medicine, day, hasId)
  );
}

/** The dose that is meant by a time which no prescription gives, as that of an edit which was refused. */
export function doseNear(household, medicine, at) {
  const [from, to] = [at - WINDOW_LONGEST, at + WINDOW_LONGEST];
  const day = localDay(at, latestOf(medicine).zone);
  return (
    nearestTo(at, medicineDoses(household, medicine, from, to)) ??
    formerDose(
      household,
      medicine,
      day,
      ({dueAt}) => from <= dueAt && dueAt < to,
    )
  );
}

/** As lookUpDose, for a dose that a phone has shown. */
export function lookUpShownDose(household, id) {
  const {medicineId, day, time} = readDoseId(id) ?? {};
  const medicine = lookUp(household, 'medicines', medicineId);
  const dose = lookUpDose(household, id);
  return dose || !medicine || !time
    ? dose
    : doseNear(
        household,
        medicine,
        instantOf(day, time, latestOf(medicine).zone),
      );
}

export function findDose(household, id) {
  const dose = lookUpDose(household, id);
  if (!dose) throw new Refusal('notFound');
  return dose;
}
