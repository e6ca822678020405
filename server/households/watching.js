import {sql} from 'kysely';
import {signatureOf} from '../../domain/authority.js';
import {circlesOf} from './circles.js';

const LONGEST_WAIT = 25_000;

/** For each user, the versions of their circles and news, and any trouble with their messages. */
export async function versionsOf(db, userIds, now) {
  const versions = new Map(
    userIds.map(id => [id, {circles: [], newsVersion: null}]),
  );
  const users = await db
    .selectFrom('users')
    .select(['id', 'newsVersion', 'undelivered'])
    .where('id', '=', sql`any(${userIds})`)
    .execute();
  for (const {id, ...news} of users) Object.assign(versions.get(id), news);
  for (const {userId, ...circle} of await circlesOf(db, userIds, now)) {
    versions.get(userId).circles.push(circle);
  }
  return versions;
}

/**
 * Holds requests until one of the caller's households changes. It looks in the
 * database, one query for all who wait, so it sees other processes' changes.
 */
export function createWatcher({db, now}) {
  const waiters = new Set();
  let closed = false;
  return {
    wait(userId, signature, response) {
      if (closed) return undefined;
      return new Promise(resolve => {
        const waiter = {userId, signature, release};
        const timer = setTimeout(release, LONGEST_WAIT);
        function release() {
          clearTimeout(timer);
          waiters.delete(waiter);
          resolve();
        }
        waiters.add(waiter);
        response.once('close', release);
      });
    },

    async check() {
      const waiting = [...waiters];
      if (waiting.length === 0) return;
      const userIds = waiting.map(({userId}) => userId);
      const versions = await versionsOf(db, userIds, now());
      waiting
        .filter(
          ({userId, signature}) =>
            signatureOf(versions.get(userId)) !== signature,
        )
        .forEach(({release}) => release());
    },

    close() {
      closed = true;
      waiters.forEach(({release}) => release());
    },
  };
}
