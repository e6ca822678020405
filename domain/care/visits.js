import {put, remove} from '../household.js';
import {accessEndOf} from './bookings.js';

// A visit is an accepted booking as its household knows it, so it shows offline.

function withAccess(household, {userId: id, displayName}, held, now) {
  const [[bookingId, accessEndsAt] = []] = Object.entries(held.access).sort(
    (a, b) => b[1] - a[1],
  );
  if (!(accessEndsAt >= now)) return remove(household, 'members', id);
  const addedAt = household.members[id]?.addedAt ?? now;
  const member = {id, displayName, role: 'caretaker', addedAt};
  return put(household, 'members', {
    ...member,
    ...held,
    bookingId,
    accessEndsAt,
  });
}

/** An accepted booking gives a visit and access. Any other state ends both. */
export function withBooking(household, booking, caretaker, now) {
  const {id, state, start, end} = booking;
  const member = household.members[caretaker.userId];
  const {[id]: had, ...access} = member?.access ?? {};
  const {[id]: visit, ...visits} = member?.visits ?? {};
  if (state === 'accepted') {
    access[id] = accessEndOf(booking);
    visits[id] = {start, end};
  } else if (!had) return household;
  return withAccess(household, caretaker, {access, visits}, now);
}

const visitsOf = ({displayName: caretakerName, visits = {}}) =>
  Object.entries(visits).map(([id, span]) => ({id, caretakerName, ...span}));

export const overlaps = (a, b) => a.start < b.end && b.start < a.end;

/** Every caretaker's visits that touch a span. */
export const visitsDuring = ({members}, span) =>
  Object.values(members)
    .flatMap(visitsOf)
    .filter(visit => overlaps(visit, span));

/** The visit that a caretaker is on, or else the nearest in time. */
export function nearestVisit(households, userId, now) {
  const distance = ({start, end}) => Math.max(start - now, now - end + 1, 0);
  return households
    .flatMap(({members, profile}) =>
      visitsOf(members[userId] ?? {}).map(visit => ({
        ...visit,
        seniorId: profile.id,
      })),
    )
    .sort((a, b) => distance(a) - distance(b))[0];
}
