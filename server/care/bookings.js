import {sql} from 'kysely';
import {
  LONGEST_BOOKING,
  actionsFor,
  stateOfBooking,
} from '../../domain/care/bookings.js';
import {memberships} from '../households/records.js';

export const toBooking = ({terms, ...columns}) => ({...terms, ...columns});

export const acceptedDuring = (db, caretakerId, {start, end}) =>
  db
    .selectFrom('bookings')
    .select('id')
    .where('caretakerId', '=', caretakerId)
    .where('state', '=', 'accepted')
    .where('start', '>', start - LONGEST_BOOKING)
    .where('start', '<', end)
    .where('end', '>', start);

export const sideOf = user =>
  user.role === 'caretaker' ? 'caretaker' : 'circle';

/** A caretaker's own bookings, or those of a person's circles. */
export function bookingsOf(db, user, now) {
  const circles = memberships(db, [user.id], now).select('member.seniorId');
  return db
    .selectFrom('bookings')
    .innerJoin('records as senior', join =>
      join
        .onRef('senior.seniorId', '=', 'bookings.seniorId')
        .on('senior.kind', '=', 'profile'),
    )
    .leftJoin('users as caretaker', 'caretaker.id', 'caretakerId')
    .leftJoin('users as requester', 'requester.id', 'requesterId')
    .selectAll('bookings')
    .select([
      'caretaker.displayName as caretakerName',
      sql`senior.data ->> 'name'`.as('seniorName'),
      sql`coalesce(caretaker.email, caretaker.phone)`.as('caretakerContact'),
      sql`coalesce(requester.email, requester.phone)`.as('requesterContact'),
    ])
    .where(({eb}) =>
      sideOf(user) === 'caretaker'
        ? eb('caretakerId', '=', user.id)
        : eb('bookings.seniorId', 'in', circles),
    );
}

/** Until they accept, a caretaker sees the request and not the people. */
export function bookingResource(row, user, now) {
  const {
    seniorId,
    seniorName,
    requesterId,
    caretakerContact,
    requesterContact,
    ...booking
  } = toBooking(row);
  const side = sideOf(user);
  const state = stateOfBooking(booking, now);
  const knowsPeople = side === 'circle' || booking.state === 'accepted';
  const contact = side === 'circle' ? caretakerContact : requesterContact;
  return {
    ...booking,
    ...(knowsPeople && {seniorId, seniorName, requesterId}),
    ...(['accepted', 'active'].includes(state) && {contact}),
    state,
    actions: actionsFor(booking, side, now),
  };
}
