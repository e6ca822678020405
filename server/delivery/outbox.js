import {MINUTE} from '../../domain/time.js';
import {runSql} from '../database/runSql.js';

// `messages` holds what waits to be sent. A person's row in `recipients` holds
// their allowances, and lets one process at a time send to them.

const LEASE = MINUTE;

/** SQL that queues the `messages` of each row of `source`. See queueMessages. */
export const insertMessagesFrom = (source, now) => `
  insert into messages (user_id, channel, title, body, summary, senior_id, pace, topics, created_at, send_at)
  select recipient, channel, title, body, summary, "seniorId",
    coalesce(pace, 'news'), coalesce(topics, '[]'), ${now}, ${now}
  from ${source}, jsonb_to_recordset(messages) as message (recipient text, title text, body text,
      summary text, "seniorId" text, pace text, topics jsonb, "isRequired" boolean),
    lateral (select case when email is null then 'phone' else 'email' end as channel, preferences
      from users where users.id = recipient limit 1) person
  where "isRequired" or preferences -> 'alertsByMessage' = 'true'`;

/**
 * Queues each {recipient, title, body}, for those who want messages unless it
 * `isRequired`. One with a `seniorId` is withheld from someone who has left that
 * circle. Those that share one of their `topics` arrive in order.
 */
export const queueMessages = (db, messages, now) =>
  runSql(db, insertMessagesFrom('(select $1::jsonb as messages) given', '$2'), [
    JSON.stringify(messages),
    now,
  ]);

// The limit is hidden in a query, so that the planner walks the index even if it
// thinks that the table is still empty.
const dueIn = ({name, channel, isRetry, room}) => `(
  select user_id, '${name}' as name from messages
  where channel = '${channel}' and tries ${isRetry ? '>' : '='} 0 and send_at <= $1
    and user_id <> all($2)
    and coalesce((select busy_until <= $1 from recipients where user_id = messages.user_id), true)
  order by send_at limit (select ${room}))`;

const claimIn = lanes => `
  with due as materialized (
    select distinct on (user_id) * from (${lanes.map(dueIn).join(' union all ')}) message,
      lateral (select from users where id = user_id for no key update skip locked) person
    order by user_id, name
  ), claimed as (
    insert into recipients (user_id, busy_until) select user_id, $1 + ${LEASE} from due
    on conflict (user_id) do update set busy_until = excluded.busy_until
    where recipients.busy_until <= $1
    returning user_id, paces
  ) select user_id, paces, name as lane from claimed join due using (user_id)`;

const LOAD = `
  select message.*, email, phone, undelivered,
    senior_id is null or preferences -> 'alertsByMessage' = 'true' and (
      select data from records
      where senior_id = message.senior_id and kind = 'members' and id = person.id
    ) is not null as is_wanted
  from unnest($1::text[]) wanted,
    lateral (select * from users where id = wanted limit 1) person,
    lateral (select * from messages where user_id = wanted order by id) message
  order by message.id`;

/** Takes up to `room` people for each lane who have a message due, with their messages. */
export async function claimRecipients(db, lanes, busyIds, now) {
  const claimed = await runSql(db, claimIn(lanes), [now, busyIds]);
  if (claimed.length === 0) return [];
  const rows = await runSql(db, LOAD, [claimed.map(({userId}) => userId)]);
  return claimed.map(person => {
    const queued = rows.filter(({userId}) => userId === person.userId);
    const {email, phone, undelivered} = queued[0] ?? {};
    return {
      ...person,
      channel: email ? 'email' : 'phone',
      address: email ?? phone,
      undelivered,
      queued,
    };
  });
}

// Users are locked first, as when an account is deleted, so that the two cannot deadlock.
const SETTLE = `
  with outcome as materialized (
    select given.* from users, jsonb_to_recordset($2) as given ("userId" text, paces jsonb,
      undelivered jsonb, "isNews" boolean, "doneIds" bigint[], "putOff" jsonb)
    where id = any($1) and id = "userId" order by id for no key update of users
  ), done as (
    delete from messages where id = any(array(select unnest("doneIds") from outcome))
  ), put_off as (
    update messages set tries = later.tries, send_at = "sendAt"
    from outcome, jsonb_to_recordset("putOff") as later (id bigint, tries int, "sendAt" bigint)
    where messages.id = any($3) and messages.id = later.id
  ), told as (
    update users set undelivered = outcome.undelivered, news_version = news_version + 1
    from outcome where id = any($1) and id = "userId" and "isNews"
  )
  update recipients set busy_until = 0, paces = outcome.paces
  from outcome where user_id = any($1) and user_id = "userId"`;

/** Stores what became of claimed people's messages, and lets go of them. */
export const settleRecipients = (db, outcomes) =>
  runSql(db, SETTLE, [
    outcomes.map(({userId}) => userId),
    JSON.stringify(outcomes),
    outcomes.flatMap(({putOff}) => putOff.map(({id}) => id)),
  ]);
