import {lookUp, put, remove} from '../household.js';
import {Refusal} from '../refusal.js';
import {CLOCK_TOLERANCE} from '../time.js';
import {editOfFields, requireUnchanged, withEdits} from '../versions.js';
import {momentText} from '../wording/clock.js';
import {say} from '../wording/say.js';

function requireAuthor(entry, actorId) {
  if (entry && entry.authorId !== actorId) throw new Refusal('notYours');
}

function saveEntry(household, kind, entry, {actorId, now}) {
  requireAuthor(lookUp(household, kind, entry.id), actorId);
  if (entry.at > now + CLOCK_TOLERANCE)
    throw new Refusal('inFuture', {field: 'at'});
  // The name is kept with the entry, since its author may leave the circle.
  const {displayName: authorName} = household.members[actorId];
  return put(household, kind, {...entry, authorId: actorId, authorName});
}

export const saveReading = (household, {entryId: id, reading}, context) =>
  saveEntry(household, 'readings', {...reading, id}, context);

export const saveMilestone = (household, {entryId: id, milestone}, context) =>
  saveEntry(household, 'milestones', {...milestone, id}, context);

/** An entry older than a phone's history is not in its copy, so the server judges it. */
export function deleteEntry(household, {kind, entryId}, {actorId}) {
  requireAuthor(lookUp(household, kind, entryId), actorId);
  return remove(household, kind, entryId);
}

function requireAhead(moment, {at}) {
  if (moment < at) throw new Refusal('inPast', {field: 'at'});
}

export function editAppointment(household, write, context) {
  const {entryId, changes, version} = write;
  const appointment = lookUp(household, 'appointments', entryId);
  if (!appointment) throw new Refusal('deletedMeanwhile');
  const edit = editOfFields(appointment, changes, {
    at: at => momentText(at, household.profile.timezone),
    kind: kind => say(`stale.${kind}`),
    remindMin: String,
  });
  requireUnchanged(household, appointment, edit, version, context);
  if (edit.at) requireAhead(changes.at, context);
  const edited = withEdits({...appointment, ...changes}, edit, context);
  return put(household, 'appointments', edited);
}

/** Adds an appointment, or sets every field of one that is there. */
export function saveAppointment(household, {entryId, appointment}, context) {
  if (lookUp(household, 'appointments', entryId)) {
    return editAppointment(household, {entryId, changes: appointment}, context);
  }
  requireAhead(appointment.at, context);
  return put(household, 'appointments', {
    ...appointment,
    id: entryId,
    version: {},
  });
}

export const deleteAppointment = (household, {entryId}) =>
  remove(household, 'appointments', entryId);

export const newestFirst = records =>
  Object.values(records).sort((a, b) => b.at - a.at);

export const appointmentsBetween = (household, from, to = Infinity) =>
  newestFirst(household.appointments)
    .filter(({at}) => at >= from && at < to)
    .reverse();
