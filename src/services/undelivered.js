import {PHONE_HISTORY} from '../../domain/household.js';
import {warningOf} from './sync/warnings.js';

/** Warns once of each trouble with the user's e-mail or texts that the server reports. */
export async function noteUndelivered(account, {user, undelivered}, now) {
  if (!undelivered || account.user?.id !== user.id) return;
  const {delayedAt, lostAt} = undelivered;
  const known = account.state.get().undelivered ?? {};
  const warn = kind =>
    account.warn(warningOf(kind, kind, {name: user.email ?? user.phone}));
  if (!delayedAt) await account.dismissWarning('messagesDelayed');
  else if (!known.delayedAt) await warn('messagesDelayed');
  if (lostAt !== known.lostAt && lostAt > now - PHONE_HISTORY.notices)
    await warn('messageLost');
  await account.save({undelivered});
}
