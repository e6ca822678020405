import {
  STATE_AFTER,
  accessEndOf,
  isOpen,
  newBooking,
  requireAction,
  stateOfBooking,
} from '../../domain/care/bookings.js';
import {withBooking} from '../../domain/care/visits.js';
import {SENIOR_AND_FAMILY, membersWho} from '../../domain/notices.js';
import {Refusal} from '../../domain/refusal.js';
import {changeHousehold} from '../households/changing.js';
import {townOf} from '../reference/places.js';
import {acceptedDuring, bookingsOf, sideOf, toBooking} from './bookings.js';
import {lockCaretaker} from './caretakers.js';
import {bumpNews, tellOfBooking} from './news.js';

// Locks are always taken in this order: caretaker, booking, household.

const EXPIRY_BATCH = 50;

const lockBooking = (trx, id) =>
  trx
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow()
    .then(toBooking);

const isBusy = (trx, caretakerId, span) =>
  acceptedDuring(trx, caretakerId, span).executeTakeFirst();

const sidesOf = (household, {caretakerId}) => ({
  circle: membersWho(household, SENIOR_AND_FAMILY),
  caretaker: [caretakerId],
});

/** Gives or ends the caretaker's access, and tells those concerned. */
async function announce(trx, booking, change, now) {
  const {household} = await changeHousehold(
    trx,
    booking.seniorId,
    now,
    before => withBooking(before, booking, change.caretaker, now),
  );
  await tellOfBooking(
    trx,
    booking,
    {...change, senior: household.profile},
    sidesOf(household, booking),
    now,
  );
}

/** `by` is the user who does it, if anyone. */
async function moveTo(trx, booking, state, {caretaker, by}, now) {
  await trx
    .updateTable('bookings')
    .set({state})
    .where('id', '=', booking.id)
    .execute();
  const change = {was: booking.state, caretaker, by};
  await announce(trx, {...booking, state}, change, now);
}

export async function requestBooking(
  {db, now},
  {id, requesterId, senior, request},
) {
  // Found first, so that no lock waits for it.
  const town = senior.area && (await townOf(senior.area));
  await db.transaction().execute(async trx => {
    const caretaker = await lockCaretaker(trx, request.caretakerId);
    if (
      await trx
        .selectFrom('bookings')
        .select('id')
        .where('id', '=', id)
        .executeTakeFirst()
    )
      return;
    if (caretaker?.status !== 'approved') throw new Refusal('notFound');
    const booking = newBooking(request, caretaker.profile, senior, now());
    const {caretakerId, state, start, end, expiresAt, ...terms} = booking;
    if (await isBusy(trx, caretakerId, booking))
      throw new Refusal('notAvailable');
    const row = {
      id,
      seniorId: senior.id,
      requesterId,
      caretakerId,
      state,
      start,
      end,
      expiresAt,
      terms: {...terms, town},
    };
    await trx.insertInto('bookings').values(row).execute();
    await announce(trx, toBooking(row), {caretaker}, now());
  });
}

async function rate(trx, booking, {rating, review}, now) {
  await trx
    .updateTable('bookings')
    .set({rating, review})
    .where('id', '=', booking.id)
    .execute();
  await trx
    .updateTable('caretakers')
    .set(({eb}) => ({
      ratingSum: eb('ratingSum', '+', rating),
      ratingCount: eb('ratingCount', '+', 1),
    }))
    .where('userId', '=', booking.caretakerId)
    .execute();
  const {household} = await changeHousehold(
    trx,
    booking.seniorId,
    now,
    same => same,
  );
  await bumpNews(trx, Object.values(sidesOf(household, booking)).flat());
}

export const actOnBooking = ({db, now}, {id, user, action, rating}) =>
  db.transaction().execute(async trx => {
    const visible = await bookingsOf(trx, user, now())
      .where('bookings.id', '=', id)
      .executeTakeFirst();
    if (!visible) throw new Refusal('notFound');
    const caretaker = await lockCaretaker(trx, visible.caretakerId);
    const booking = await lockBooking(trx, id);
    requireAction(action, booking, sideOf(user), now());
    if (action === 'rate') return rate(trx, booking, rating, now());
    if (action === 'accept') {
      if (caretaker.status !== 'approved') throw new Refusal('notApproved');
      if (await isBusy(trx, user.id, booking)) throw new Refusal('overlap');
    }
    const state = STATE_AFTER[action];
    return moveTo(trx, booking, state, {caretaker, by: user}, now());
  });

async function endBookings(trx, columns, by, now) {
  const rows = await trx
    .selectFrom('bookings')
    .selectAll()
    .where(({and}) => and(columns))
    .where('state', 'in', ['requested', 'accepted'])
    .where('caretakerId', 'is not', null)
    .execute();
  for (const row of rows.filter(booking => accessEndOf(booking) >= now)) {
    const caretaker = await lockCaretaker(trx, row.caretakerId);
    const booking = await lockBooking(trx, row.id);
    const state = stateOfBooking(booking, now);
    if (state === 'completed')
      await announce(trx, {...booking, state}, {caretaker}, now);
    else if (isOpen({state}))
      await moveTo(trx, booking, 'cancelled', {caretaker, by}, now);
  }
}

/** For a suspension or a deleted account: cancels what is open, and ends access. */
export const endOpenBookings = (trx, column, id, now) =>
  endBookings(trx, {[column]: id}, undefined, now);

/** The same, when the user `by` takes a caretaker out of one circle. */
export const endBookingsWith = (trx, {seniorId, caretakerId, by}, now) =>
  endBookings(trx, {seniorId, caretakerId}, by, now);

/** Tells the family of each request that went unanswered. */
export async function expireRequests({db, now}) {
  const rows = await db
    .selectFrom('bookings')
    .select(['id', 'caretakerId'])
    .where('state', '=', 'requested')
    .where('expiresAt', '<=', now())
    .where('caretakerId', 'is not', null)
    .limit(EXPIRY_BATCH)
    .execute();
  for (const {id, caretakerId} of rows) {
    await db.transaction().execute(async trx => {
      const caretaker = await lockCaretaker(trx, caretakerId);
      const booking = await lockBooking(trx, id);
      if (booking.state === 'requested')
        await moveTo(trx, booking, 'expired', {caretaker}, now());
    });
  }
  return {more: rows.length === EXPIRY_BATCH};
}
