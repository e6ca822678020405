import {signatureOf} from '../../domain/authority.js';
import {circlesOf} from './circles.js';

const LONGEST_WAIT = 25_000;

/**
 * Holds requests until one of the caller's households changes. It looks in the
 * database, one query for all who wait, so it sees other processes' changes.
 */
export function createWatcher({db}) {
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
      const circles = new Map(waiting.map(({userId}) => [userId, []]));
      for (const circle of await circlesOf(db, [...circles.keys()])) {
        circles.get(circle.userId).push(circle);
      }
      waiting
        .filter(({userId, signature}) => {
          return signatureOf(circles.get(userId)) !== signature;
        })
        .forEach(({release}) => release());
    },

    close() {
      closed = true;
      waiters.forEach(({release}) => release());
    },
  };
}
