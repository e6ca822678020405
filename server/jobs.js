import {setTimeout as pause} from 'node:timers/promises';
import {sql} from 'kysely';
import {DAY, HOUR, MINUTE, SECOND} from '../domain/time.js';
import {OLDEST_WRITE} from '../domain/writes.js';
import {SESSION_IDLE_LIMIT} from './accounts/sessions.js';
import {expireRequests} from './care/bookingChanges.js';
import {createCourier} from './delivery/courier.js';
import {createReviewer} from './households/reviewing.js';

const MOST_DELETED_AT_ONCE = 10_000;

/** In parts, so that no statement meets its deadline. */
async function deleteOlder(db, table, column, before) {
  const some = db
    .selectFrom(table)
    .select('ctid')
    .where(column, '<', before)
    .limit(MOST_DELETED_AT_ONCE);
  const {numDeletedRows} = await db
    .deleteFrom(table)
    .where('ctid', '=', sql`any(array(${some}))`)
    .executeTakeFirst();
  if (numDeletedRows >= MOST_DELETED_AT_ONCE)
    await deleteOlder(db, table, column, before);
}

async function tidy({db, now, settings}) {
  const expired = [
    ['signInCodes', 'expiresAt', 0],
    ['invitations', 'expiresAt', 0],
    ['staffSessions', 'expiresAt', 0],
    ['rateLimits', 'expire', 2 * DAY],
    ['sessions', 'seenAt', SESSION_IDLE_LIMIT],
    ['writes', 'at', OLDEST_WRITE + DAY],
  ];
  for (const [table, column, age] of expired) {
    await deleteOlder(db, table, column, now() - age);
  }
  // The embedded database has no background process to do these.
  if (settings.databaseUrl) return;
  await sql`vacuum analyze`.execute(db);
  await sql`checkpoint`.execute(db);
}

/** Starts the server's timed work. Returns a function that stops it. */
export function startJobs(services) {
  const stopping = new AbortController();
  const {signal} = stopping;

  // The log may share a full disk, so a job that keeps failing is logged seldom.
  const loggedAt = new Map();
  const attempt = job =>
    job(services).catch(error => {
      if (Date.now() < loggedAt.get(job) + MINUTE) return;
      loggedAt.set(job, Date.now());
      services.log.error({error}, `${job.name} failed`);
    });

  async function repeat(every, job) {
    while (!signal.aborted) {
      const outcome = await attempt(job);
      await pause(outcome?.more ? 0 : every, null, {signal}).catch(() => {});
    }
  }

  const {reviewBatch, reviewLarge} = createReviewer(services, signal);
  const courier = createCourier(services);
  const running = [
    // Two, so that one judges a batch while the database stores the other's.
    repeat(SECOND, reviewBatch),
    repeat(SECOND, reviewBatch),
    repeat(SECOND, reviewLarge),
    repeat(SECOND, courier.deliver).then(() => attempt(courier.finish)),
    repeat(SECOND, expireRequests),
    repeat(SECOND / 5, services.watcher.check),
    repeat(HOUR, tidy),
  ];
  return () => {
    stopping.abort();
    return Promise.all(running);
  };
}
