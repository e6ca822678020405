import {
  STATE_AFTER,
  accessEndOf,
  newBooking,
  requireAction,
  stateOfBooking,
} from '../../domain/care/bookings.js';
import {withCaretaker} from '../../domain/circle.js';
import {SENIOR_AND_FAMILY, membersWho} from '../../domain/notices.js';
import {Refusal} from '../../domain/refusal.js';
import {changeHousehold} from '../households/changing.js';
import {acceptedDuring, bookingsOf, sideOf, toBooking} from './bookings.js';
import {lockCaretaker} from './caretakers.js';
import {tellOfBooking} from './news.js';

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

/** Gives or ends the caretaker's access, and tells each side in `sidesToTell`. */
async function announce(trx, booking, caretaker, sidesToTell, now) {
  const {household} = await changeHousehold(
    trx,
    booking.seniorId,
    now,
    before => {
      const {[booking.id]: had, ...access} =
        before.members[caretaker.userId]?.access ?? {};
      if (booking.state === 'accepted')
        access[booking.id] = accessEndOf(booking);
      else if (!had) return before;
      return withCaretaker(
        before,
        {...caretaker, id: caretaker.userId},
        access,
        now,
      );
    },
  );
  const sides = {
    circle: membersWho(household, SENIOR_AND_FAMILY),
    caretaker: [caretaker.userId],
  };
  await tellOfBooking(
    trx,
    booking,
    {
      concerned: Object.values(sides).flat(),
      recipients: sidesToTell.flatMap(side => sides[side]),
    },
    now,
  );
}

async function moveTo(trx, booking, state, caretaker, sidesToTell, now) {
  await trx
    .updateTable('bookings')
    .set({state})
    .where('id', '=', booking.id)
    .execute();
  await announce(trx, {...booking, state}, caretaker, sidesToTell, now);
}

export const requestBooking = ({db, now}, {id, requesterId, senior, request}) =>
  db.transaction().execute(async trx => {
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
      terms,
    };
    await trx.insertInto('bookings').values(row).execute();
    await announce(trx, toBooking(row), caretaker, ['caretaker'], now());
  });

async function rate(trx, booking, {rating, review}) {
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
}

export const actOnBooking = ({db, now}, {id, user, action, rating}) =>
  db.transaction().execute(async trx => {
    const visible = await bookingsOf(trx, user, now())
      .where('bookings.id', '=', id)
      .executeTakeFirst();
    if (!visible) throw new Refusal('notFound');
    const caretaker = await lockCaretaker(trx, visible.caretakerId);
    const booking = await lockBooking(trx, id);
    const side = sideOf(user);
    requireAction(action, booking, side, now());
    if (action === 'rate') return rate(trx, booking, rating);
    if (action === 'accept') {
      if (caretaker.status !== 'approved') throw new Refusal('notApproved');
      if (await isBusy(trx, user.id, booking)) throw new Refusal('overlap');
    }
    const otherSide = side === 'circle' ? 'caretaker' : 'circle';
    return moveTo(
      trx,
      booking,
      STATE_AFTER[action],
      caretaker,
      [otherSide],
      now(),
    );
  });

/** For a suspension or a deleted account: cancels what is open, and ends access. */
export async function endOpenBookings(trx, column, id, now) {
  const rows = await trx
    .selectFrom('bookings')
    .selectAll()
    .where(column, '=', id)
    .where('state', 'in', ['requested', 'accepted'])
    .where('caretakerId', 'is not', null)
    .execute();
  for (const row of rows.filter(booking => accessEndOf(booking) >= now)) {
    const caretaker = await lockCaretaker(trx, row.caretakerId);
    const booking = await lockBooking(trx, row.id);
    const state = stateOfBooking(booking, now);
    if (state === 'completed') {
      await announce(trx, {...booking, state}, caretaker, [], now);
    } else if (['requested', 'accepted', 'active'].includes(state)) {
      await moveTo(
        trx,
        booking,
        'cancelled',
        caretaker,
        ['circle', 'caretaker'],
        now,
      );
    }
  }
}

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
        await moveTo(trx, booking, 'expired', caretaker, ['circle'], now());
    });
  }
  return {more: rows.length === EXPIRY_BATCH};
}
