import {sql} from 'kysely';
import {messageRecipients} from '../../domain/notices.js';
import {DAY, MINUTE, SECOND} from '../../domain/time.js';
import {noticeText} from '../../domain/wording/notices.js';
import {batched} from '../database/batching.js';
import {runSql} from '../database/runSql.js';

const BATCH = 20;
const LEASE = 2 * MINUTE;
const GIVE_UP_AFTER = 3 * DAY;

export const messagesForNewNotices = (before, after) =>
  Object.values(after.notices)
    .filter(({id}) => !before.notices[id])
    .flatMap(notice =>
      messageRecipients(after, notice).map(recipient => ({
        recipient,
        ...noticeText(notice, after.profile),
      })),
    );

/** SQL that queues the `messages` of each row of `source`, for those who want them. */
export const insertMessagesFrom = (source, now) => `
  insert into messages (user_id, title, body, created_at, send_at)
  select recipient, title, body, ${now}, ${now}
  from ${source}, jsonb_to_recordset(messages) as message (recipient text, title text, body text)
  where (select preferences -> 'alertsByMessage' from users where id = recipient) = 'true'`;

/** Queues each {recipient, title, body}, for those who want messages. */
export const queueMessages = (db, messages, now) =>
  runSql(db, insertMessagesFrom('(select $1::jsonb as messages) given', '$2'), [
    JSON.stringify(messages),
    now,
  ]);

// Only a person's oldest message is taken, so a correction never comes first.
const claim = (db, now) =>
  sql`
    with ready as materialized (
      select id from messages oldest
      where send_at <= ${now} and not exists (
        select from messages where user_id = oldest.user_id and id < oldest.id
      )
      order by send_at limit ${BATCH} for update skip locked
    )
    update messages set send_at = ${now + LEASE}, tries = tries + 1
    from ready, users
    where messages.id = ready.id and users.id = user_id
    returning messages.*, email, phone
  `.execute(db);

async function deliver({db, sender, now, log}, forget, message) {
  const {id, email, phone, tries, createdAt} = message;
  const contact = {channel: email ? 'email' : 'phone', address: email ?? phone};
  try {
    await sender.send(contact, message);
  } catch (error) {
    const givesUp = now() > createdAt + GIVE_UP_AFTER;
    log.warn({error, id, tries, givesUp}, 'a message could not be sent');
    if (!givesUp) {
      const sendAt = now() + Math.min(5 * SECOND * 2 ** tries, 5 * MINUTE);
      await db
        .updateTable('messages')
        .set({sendAt})
        .where('id', '=', id)
        .execute();
      return;
    }
  }
  await forget(id);
}

export async function deliverBatch(services) {
  const {db, now} = services;
  const forget = batched(async ids => {
    await db.deleteFrom('messages').where('id', 'in', ids).execute();
    return ids;
  });
  const {rows} = await claim(db, now());
  await Promise.all(rows.map(message => deliver(services, forget, message)));
  return {more: rows.length > 0};
}
