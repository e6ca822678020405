import {lookUp, mustFind, put, remove} from '../household.js';
import {Refusal} from '../refusal.js';
import {CLOCK_TOLERANCE} from '../time.js';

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

export function deleteEntry(household, {kind, entryId}, {actorId}) {
  requireAuthor(mustFind(household, kind, entryId), actorId);
  return remove(household, kind, entryId);
}

export function saveAppointment(household, {entryId: id, appointment}, {at}) {
  const isMoved = lookUp(household, 'appointments', id)?.at !== appointment.at;
  if (isMoved && appointment.at < at)
    throw new Refusal('inPast', {field: 'at'});
  return put(household, 'appointments', {...appointment, id});
}

export const deleteAppointment = (household, {entryId}) =>
  remove(household, 'appointments', entryId);

export const newestFirst = records =>
  Object.values(records).sort((a, b) => b.at - a.at);

export const appointmentsBetween = (household, from, to = Infinity) =>
  newestFirst(household.appointments)
    .filter(({at}) => at >= from && at < to)
    .reverse();
