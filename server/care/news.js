import {sql} from 'kysely';
import {
  bookingNoticeText,
  bookingTitle,
} from '../../domain/wording/bookings.js';
import {queueMessages} from '../delivery/outbox.js';

/** Wakes these users' open apps, which then fetch what they show. */
export const bumpNews = (trx, userIds) =>
  sql`
    update users set news_version = news_version + 1
    where id in (select id from users where id = any(${userIds}) order by id for no key update)
  `.execute(trx);

const noticeId = (bookingId, state) => `booking-${bookingId}-${state}`;

/** Whom each new state is news to, leaving aside whoever brought it about. */
const SIDES_TOLD = {
  requested: ['caretaker'],
  accepted: ['circle'],
  declined: ['circle'],
  expired: ['circle'],
  cancelled: ['circle', 'caretaker'],
};

/** `change` is {was, by, caretaker, senior}, and `sides` has each side's user ids. */
export async function tellOfBooking(trx, booking, change, sides, at) {
  const {id: bookingId, state, start, end, timezone} = booking;
  const {by} = change;
  await bumpNews(trx, Object.values(sides).flat());
  // Whoever cancels gets no notice to replace the one that said it was accepted.
  if (by && state === 'cancelled')
    await trx
      .deleteFrom('userNotices')
      .where('userId', '=', by.id)
      .where('id', '=', noticeId(bookingId, 'accepted'))
      .execute();
  const told = (SIDES_TOLD[state] ?? []).flatMap(side => {
    const title = bookingTitle(side, {...change, state});
    const text = bookingNoticeText({...booking, title});
    return sides[side]
      .filter(userId => userId !== by?.id)
      .map(userId => ({userId, side, text}));
  });
  if (told.length === 0) return;
  const id = noticeId(bookingId, state);
  const data = {
    id,
    kind: 'booking',
    at,
    bookingId,
    state,
    start,
    end,
    timezone,
  };
  await trx
    .insertInto('userNotices')
    .values(
      told.map(({userId, text}) => ({
        userId,
        id,
        at,
        data: {...data, ...text},
      })),
    )
    .execute();
  const messages = told.map(({userId: recipient, side, text}) => ({
    recipient,
    ...text,
    topics: [bookingId],
    ...(side === 'circle' && {seniorId: booking.seniorId}),
  }));
  await queueMessages(trx, messages, at);
}
