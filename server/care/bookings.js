import {sql} from 'kysely';
import {
  LONGEST_BOOKING,
  actionsFor,
  showsContact,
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

// Whoever asked, while they are in the circle. Then the senior, then the family.
const circleContact = sql`(
  select json_build_object('name', display_name, 'address', coalesce(email, phone))
  from records member join users on users.id = member.id
  where member.senior_id = bookings.senior_id and member.kind = 'members'
    and member.at is null and member.data ->> 'role' in ('self', 'family')
  order by member.id is not distinct from bookings.requester_id desc,
    member.data ->> 'role' = 'self' desc, member.data -> 'addedAt', member.id
  limit 1
)`;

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
    .selectAll('bookings')
    .select([
      'caretaker.displayName as caretakerName',
      sql`senior.data ->> 'name'`.as('seniorName'),
      sql`coalesce(caretaker.email, caretaker.phone)`.as('caretakerContact'),
      circleContact.as('circleContact'),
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
    town,
    caretakerContact,
    circleContact: inCircle,
    ...booking
  } = toBooking(row);
  const side = sideOf(user);
  const state = stateOfBooking(booking, now);
  const knowsPeople = side === 'circle' || booking.state === 'accepted';
  const other =
    side === 'circle'
      ? {name: booking.caretakerName, address: caretakerContact}
      : inCircle;
  return {
    ...booking,
    ...(knowsPeople && {seniorId, seniorName, requesterId, town}),
    ...(showsContact(booking, now) && {
      contact: other.address,
      contactName: other.name,
    }),
    state,
    actions: actionsFor(booking, side, now),
  };
}
