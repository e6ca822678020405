import {sql} from 'kysely';
import {bookingNoticeText} from '../../domain/wording/notices.js';
import {insertMessagesFrom} from '../delivery/outbox.js';
import {runSql} from '../database/runSql.js';

/** Wakes these users' open apps, which then fetch what they show. */
export const bumpNews = (trx, userIds) =>
  sql`
    update users set news_version = news_version + 1
    where id in (select id from users where id = any(${userIds}) order by id for no key update)
  `.execute(trx);

export async function tellOfBooking(trx, booking, {concerned, recipients}, at) {
  await bumpNews(trx, concerned);
  if (recipients.length === 0) return;
  const {id: bookingId, state, start, end, timezone} = booking;
  const text = bookingNoticeText(booking);
  const id = `booking-${bookingId}-${state}`;
  const data = {
    id,
    kind: 'booking',
    at,
    bookingId,
    state,
    start,
    end,
    timezone,
    ...text,
  };
  await trx
    .insertInto('userNotices')
    .values(recipients.map(userId => ({userId, id, at, data})))
    .execute();
  const messages = JSON.stringify(
    recipients.map(recipient => ({recipient, ...text})),
  );
  await runSql(
    trx,
    insertMessagesFrom('(select $1::jsonb as messages) given', '$2'),
    [messages, at],
  );
}
