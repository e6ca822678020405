import {plannedOn} from './doses/schedule.js';
import {isExtra} from './doses/timeline.js';
import {
  PHONE_HISTORY,
  instantOfRecord,
  perRecord,
  withChanges,
} from './household.js';
import {
  currentMedicines,
  latestOf,
  prescriptionInForce,
} from './medicines/prescriptions.js';
import {Refusal} from './refusal.js';
import {DAY} from './time.js';

// How much a household may hold. Each limit lies a little above the heaviest real
// use, and together they bound the work of a write, a review and a phone.

export const LIMITS = {
  currentMedicines: 40,
  medicines: 150,
  dosesADay: 60,
  // About 1,500 prescriptions. A change of zone adds one to each medicine.
  medicineKilobytes: 600,
  // Within the history that a phone keeps.
  readings: 2000,
  milestones: 200,
  // Still to come.
  appointments: 100,
  outings: 20,
  boxSettings: 1000,
};

/** How many records of a kind can be dated on one day. Doses count beyond the schedule. */
export const DAILY_LIMITS = {
  doses: 100,
  moves: 100,
  pauses: 50,
  outings: 50,
  appointments: 50,
};

/**
 * Of a day's openings, and of the extra doses that they made, only the latest are kept.
 * None is refused: the box would offer it for ever, and hold back all that follow.
 */
export const MOST_OPENINGS = 300;

/** Of any 24 hours, only the latest are kept. All of them are sent. */
export const MOST_NOTICES = 200;

const sum = (list, valueOf) =>
  list.reduce((total, one) => total + valueOf(one), 0);

const timesIn = ({schedules}) =>
  new Set(schedules.flatMap(({times}) => times)).size;

const dosesADay = (household, at) =>
  sum(currentMedicines(household, at), medicine =>
    Math.max(
      timesIn(latestOf(medicine)),
      timesIn(prescriptionInForce(medicine, at)),
    ),
  );

const bytesOf = perRecord(
  value => new TextEncoder().encode(JSON.stringify(value)).length,
);

const countFrom = (household, kind, from) =>
  Object.values(household[kind]).filter(
    data => instantOfRecord({kind, data}) >= from,
  ).length;

const ofMedicines = {
  currentMedicines: (household, {at}) => currentMedicines(household, at).length,
  medicines: ({medicines}) => Object.keys(medicines).length,
  dosesADay: (household, {at}) => dosesADay(household, at),
  medicineKilobytes: ({medicines}) =>
    sum(
      Object.values(medicines),
      ({prescriptions, keptWith}) =>
        sum(prescriptions, bytesOf) + bytesOf(keptWith),
    ) / 1000,
};

const kept =
  kind =>
  (household, {now}) =>
    countFrom(household, kind, now - PHONE_HISTORY[kind]);
const ahead =
  kind =>
  (household, {now}) =>
    countFrom(household, kind, now);

/** Under each part of a household, how to measure it against LIMITS. */
const MEASURES = {
  medicines: ofMedicines,
  readings: {readings: kept('readings')},
  milestones: {milestones: kept('milestones')},
  appointments: {appointments: ahead('appointments')},
  outings: {outings: ahead('outings')},
  box: {boxSettings: ({box}) => Object.keys(box?.held ?? {}).length},
};

/** Neither a dose, which only moves stock, nor a stop is ever refused for the medicines' sake. */
const addsToMedicines = (before, after) =>
  Object.values(after.medicines).some(medicine => {
    const old = before.medicines[medicine.id];
    if (medicine.prescriptions === old?.prescriptions) {
      return medicine.keptWith !== old.keptWith;
    }
    return !old || latestOf(medicine).active || !latestOf(old).active;
  });

function requireRoom(before, after, context) {
  for (const [part, measures] of Object.entries(MEASURES)) {
    if (before[part] === after[part]) continue;
    if (part === 'medicines' && !addsToMedicines(before, after)) continue;
    for (const [name, measure] of Object.entries(measures)) {
      const [most, held] = [LIMITS[name], measure(after, context)];
      if (held > most && held > measure(before, context)) {
        throw new Refusal('tooMany', {most, context: name});
      }
    }
  }
}

function byDay(household, kind) {
  const days = new Map();
  for (const data of Object.values(household[kind])) {
    const day = Math.floor(instantOfRecord({kind, data}) / DAY);
    if (!days.has(day)) days.set(day, []);
    days.get(day).push(data);
  }
  return days;
}

const isFromBox = dose => dose.report?.source === 'box';

/** A dose that is scheduled, or that the box saw, can always be recorded. */
const isLimitedDose = ({medicines}, dose) =>
  !isFromBox(dose) &&
  medicines[dose.medicineId] &&
  !plannedOn(medicines[dose.medicineId], dose.day).some(
    ({id}) => id === dose.id,
  );

function requireRoomEachDay(before, after) {
  for (const [kind, most] of Object.entries(DAILY_LIMITS)) {
    if (before[kind] === after[kind]) continue;
    const countOf = (household, records = []) =>
      records.filter(one => kind !== 'doses' || isLimitedDose(household, one))
        .length;
    const changed = Object.values(after[kind]).filter(
      one => one !== before[kind][one.id],
    );
    if (countOf(after, changed) === 0) continue;
    for (const [day, records] of byDay(after, kind)) {
      if (records.length <= most) continue;
      const held = countOf(after, records);
      if (held > most && held > countOf(before, byDay(before, kind).get(day)))
        throw new Refusal('tooMany', {most, context: `${kind}Daily`});
    }
  }
}

/** The changes that remove all but the `most` latest of some records. */
const allButLatest = (most, kind, records) =>
  records
    .map(data => ({id: data.id, at: instantOfRecord({kind, data})}))
    .sort((a, b) => b.at - a.at)
    .slice(most)
    .map(({id}) => ({kind, id, data: null}));

const without = (household, removals) =>
  removals.length > 0 ? withChanges(household, removals) : household;

const withoutSurplusOpenings = household =>
  without(household, [
    ...[...byDay(household, 'openings').values()].flatMap(openings =>
      allButLatest(MOST_OPENINGS, 'openings', openings),
    ),
    ...[...byDay(household, 'doses').values()].flatMap(doses =>
      allButLatest(
        MOST_OPENINGS,
        'doses',
        doses.filter(isExtra).filter(isFromBox),
      ),
    ),
  ]);

/**
 * Refuses a change that takes a household past a limit. One that is already past
 * it can still do anything that adds nothing to that excess.
 */
export function requireWithinLimits(before, after, context) {
  requireRoom(before, after, context);
  requireRoomEachDay(before, after);
  return before.openings === after.openings
    ? after
    : withoutSurplusOpenings(after);
}

export function withoutSurplusNotices(household, now) {
  const day = Object.values(household.notices).filter(({at}) => at > now - DAY);
  const isEarlier = ({id}) => household.notices[id].at < now;
  return without(
    household,
    allButLatest(MOST_NOTICES, 'notices', day).filter(isEarlier),
  );
}
