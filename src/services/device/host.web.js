/** The server that served the page. */
export const serverUrl = '/';

export const offersPracticeBox = account => account.practiceBox;

/** A closed page does nothing. Family then relies on e-mail or text. */
export const checkInBackground = async () => {};

/**
 * Two tabs would overwrite each other's queue, so a tab waits until it is the
 * only one. Locks exist only on HTTPS and localhost.
 */
export const whenAlone = () =>
  new Promise(resolve => {
    if (!navigator.locks) return resolve();
    navigator.locks.request('localCopy', () => new Promise(() => resolve()));
  });
