import {notePlanChange} from '../box/plan.js';
import {lookUp, mustFind, put, remove} from '../household.js';
import {latestOf} from '../medicines/prescriptions.js';
import {SENIOR_AND_FAMILY, addNotice} from '../notices.js';
import {Refusal, refuseBeyond} from '../refusal.js';
import {HOUR, localDay} from '../time.js';
import {requireUnchanged, withEdits} from '../versions.js';
import {momentText} from '../wording/clock.js';
import {say} from '../wording/say.js';
import {dosesBetween, pausesOf, requireRecent, stateOf} from './timeline.js';

const MOST_DAYS_AHEAD = 30;
const MOST_PAUSES = 50;

/** Pauses that are under way or still to come, the earliest first. */
export const openPauses = ({pauses}, now) =>
  Object.values(pauses)
    .filter(({until}) => until > now)
    .sort((a, b) => a.from - b.from);

/** Where a pause "from now" starts: it takes in a dose that is ringing. */
export const startOfPauseNow = (household, medicineId, now) =>
  dosesBetween(household, now - HOUR, now).find(
    dose =>
      (medicineId ?? dose.medicineId) === dose.medicineId &&
      stateOf(dose, now) === 'due',
  )?.dueAt ?? now;

function requireNearEnd({profile: {timezone}}, until, at) {
  if (localDay(until, timezone) > localDay(at, timezone) + MOST_DAYS_AHEAD) {
    throw new Refusal('pauseTooLong', {field: 'until', most: MOST_DAYS_AHEAD});
  }
}

const tellingBox = (before, after, {medicineId}, context) =>
  Object.values(after.medicines)
    .filter(({id}) => (medicineId ?? id) === id)
    .map(medicine => latestOf(medicine).compartment)
    .reduce((next, no) => notePlanChange(before, next, no, context), after);

export function addPause(household, write, context) {
  const {pauseId: id, medicineId, from, until} = write;
  const {at, actorId: by} = context;
  const zone = household.profile.timezone;
  if (lookUp(household, 'pauses', id)) throw new Refusal('idTaken');
  if (medicineId) mustFind(household, 'medicines', medicineId);
  refuseBeyond(MOST_PAUSES, openPauses(household, at), 'pauses');
  if (until <= from) throw new Refusal('pauseBackwards', {field: 'until'});
  requireRecent(zone, from, at, 'from');
  requireNearEnd(household, until, at);
  const pause = {
    id,
    medicineId,
    from,
    until,
    by,
    savedAt: at,
    version: {},
    unknownUntil: null,
    announced: null,
  };
  return tellingBox(household, put(household, 'pauses', pause), pause, context);
}

/** An end before its start calls a pause off. Doses that it withdrew never come back. */
export function movePauseEnd(household, write, context) {
  const {at, now} = context;
  const pause = mustFind(household, 'pauses', write.pauseId);
  const until = Math.max(write.until, Math.min(at, pause.until));
  if (until === pause.until) return household;
  const endText = end =>
    say('pause.end', {when: momentText(end, household.profile.timezone)});
  const edit = {until: () => [pause.until, until].map(endText)};
  requireUnchanged(household, pause, edit, write.version, context);
  requireRecent(household.profile.timezone, pause.until, at, 'until');
  requireNearEnd(household, until, at);
  const moved = {
    ...withEdits(pause, edit, context),
    until: Math.max(until, pause.from),
    unknownUntil:
      until < now
        ? Math.max(pause.unknownUntil, Math.min(pause.until, now))
        : pause.unknownUntil,
  };
  const next =
    moved.until === pause.from && now < pause.from
      ? remove(household, 'pauses', pause.id)
      : put(household, 'pauses', moved);
  return tellingBox(household, next, pause, context);
}

/** Whether the server still took a dose to be paused when it fell due. */
export const wasThoughtPaused = (household, {medicineId, dueAt}) =>
  pausesOf(household, medicineId).some(
    ({from, unknownUntil}) => from <= dueAt && dueAt < unknownUntil,
  );

function announce(household, pause, now) {
  const {id, medicineId, from, until} = pause;
  const kind = now < until ? 'paused' : 'resumed';
  const medicine = lookUp(household, 'medicines', medicineId);
  const next = put(household, 'pauses', {...pause, announced: {kind, until}});
  return addNotice(next, SENIOR_AND_FAMILY, {
    id: `${kind}-${id}-${now}`,
    kind,
    at: now,
    name: medicine ? latestOf(medicine).name : null,
    from,
    until,
  });
}

/** The review's tasks: to tell the circle when a pause starts, is moved or ends. */
export const pauseAnnouncements = (household, now) =>
  Object.values(household.pauses).flatMap(pause => {
    const {from, until, announced} = pause;
    const isCurrent = announced?.until === until;
    if (isCurrent && announced.kind === 'resumed') return [];
    const run = next => announce(next, pause, now);
    const end = {at: until, run};
    return isCurrent || now >= until ? end : [{at: from, run}, end];
  });
