import {SECOND} from '../../../domain/time.js';

const LONGEST_PAUSE = 15 * SECOND;

function pause(length, signal) {
  return new Promise(resolve => {
    if (signal.aborted) resolve();
    if (length < Infinity) setTimeout(resolve, length);
    signal.addEventListener('abort', resolve);
  });
}

/** Listens to the server for as long as the app runs, backing off on failure. */
export function keepInSync(phone) {
  const {account} = phone;
  let round = new AbortController();

  // When a write fails, the request that waits for news is most likely dead too.
  let wasOnline = true;
  phone.state.subscribe(({link}) => {
    if (wasOnline && link !== 'online') round.abort();
    wasOnline = link === 'online';
  });

  async function start() {
    for (let failures = 0; ;) {
      round = new AbortController();
      const {signal} = round;
      try {
        await account.revokeOldToken();
        await (account.user ? phone.refresh(signal) : pause(Infinity, signal));
        failures = 0;
      } catch {
        // The phone's state already says that it is offline.
        await pause(Math.min(SECOND * 2 ** failures++, LONGEST_PAUSE), signal);
      }
    }
  }

  return {start, hurry: () => round.abort()};
}
