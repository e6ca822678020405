import {setTimeout as pause} from 'node:timers/promises';
import {sql} from 'kysely';
import {DAY, HOUR, SECOND} from '../domain/time.js';
import {OLDEST_WRITE} from '../domain/writes.js';
import {SESSION_IDLE_LIMIT} from './accounts/sessions.js';
import {expireRequests} from './care/bookingChanges.js';
import {deliverBatch} from './delivery/outbox.js';
import {createReviewer} from './households/reviewing.js';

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
    await db
      .deleteFrom(table)
      .where(column, '<', now() - age)
      .execute();
  }
  // The embedded database has no background process to do this.
  if (!settings.databaseUrl) await sql`vacuum analyze`.execute(db);
}

/** Starts the server's timed work. Returns a function that stops it. */
export function startJobs(services) {
  const stopping = new AbortController();
  const {signal} = stopping;

  async function repeat(every, job) {
    while (!signal.aborted) {
      const outcome = await job(services).catch(error =>
        services.log.error({error}, `${job.name} failed`),
      );
      await pause(outcome?.more ? 0 : every, null, {signal}).catch(() => {});
    }
  }

  const reviewBatch = createReviewer(services);
  const running = [
    // Two, so that one judges a batch while the database stores the other's.
    repeat(SECOND, reviewBatch),
    repeat(SECOND, reviewBatch),
    repeat(SECOND, deliverBatch),
    repeat(SECOND, expireRequests),
    repeat(SECOND / 5, services.watcher.check),
    repeat(HOUR, tidy),
  ];
  return () => {
    stopping.abort();
    return Promise.all(running);
  };
}
