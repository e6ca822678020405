import {randomUUID} from 'node:crypto';
import {parse} from 'cookie';
import {HOUR} from '../../domain/time.js';
import {redeemCode, sendCode} from '../accounts/codes.js';

export const COOKIE = 'staff';
export const SHIFT = 8 * HOUR;
const purpose = 'vetting';

/** Anyone else gets no code, and the same page, so the list stays private. */
export function sendStaffCode(services, contact, from) {
  if (!services.settings.staffEmails.includes(contact.address)) return;
  // Not awaited, since the wait would show who is staff. The sender logs a failure.
  sendCode(services, contact, {from, purpose}).catch(() => {});
}

export const openStaffSession = (services, contact, {code, from}) =>
  redeemCode(services, contact, {code, from, purpose}, async trx => {
    const token = randomUUID();
    const session = {
      hash: services.secret.hash(token),
      email: contact.address,
      expiresAt: services.now() + SHIFT,
    };
    await trx.insertInto('staffSessions').values(session).execute();
    return token;
  });

/** The signed-in member of staff, with the token that their forms must carry. */
export async function staffOf(request, {db, secret, settings, now}) {
  const token = parse(request.get('Cookie') ?? '')[COOKIE] ?? '';
  const session = await db
    .selectFrom('staffSessions')
    .selectAll()
    .where('hash', '=', secret.hash(token))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  return settings.staffEmails.includes(session?.email)
    ? {...session, formToken: secret.hash('form', token)}
    : null;
}

export const closeStaffSession = ({db}, {hash}) =>
  db.deleteFrom('staffSessions').where('hash', '=', hash).execute();
