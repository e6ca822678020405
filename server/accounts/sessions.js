import {randomUUID, subtle} from 'node:crypto';
import {SignJWT, jwtVerify} from 'jose';
import {Refusal} from '../../domain/refusal.js';
import {DAY, MINUTE} from '../../domain/time.js';
import {toUser} from './users.js';

/** A session ends only when it has not been used for this long. */
export const SESSION_IDLE_LIMIT = 180 * DAY;

export async function createSessions({db, secret, now}) {
  const algorithm = {name: 'HMAC', hash: 'SHA-256'};
  const uses = ['sign', 'verify'];
  const key = await subtle.importKey('raw', secret.key, algorithm, false, uses);
  const signedOut = () => {
    throw new Refusal('signedOut');
  };

  return {
    async open(trx, userId) {
      const id = randomUUID();
      await trx
        .insertInto('sessions')
        .values({hash: secret.hash(id), userId, seenAt: now()})
        .execute();
      return new SignJWT({sub: userId, jti: id})
        .setProtectedHeader({alg: 'HS256'})
        .sign(key);
    },

    async identify(token) {
      const {payload} = await jwtVerify(token, key).catch(signedOut);
      const session = secret.hash(payload.jti);
      const row = await db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .selectAll('users')
        .select('seenAt')
        .where('hash', '=', session)
        .where('seenAt', '>', now() - SESSION_IDLE_LIMIT)
        .executeTakeFirst();
      if (!row) signedOut();
      if (row.seenAt < now() - MINUTE) {
        await db
          .updateTable('sessions')
          .set({seenAt: now()})
          .where('hash', '=', session)
          .execute();
      }
      return {user: toUser(row), session};
    },

    close: session =>
      db.deleteFrom('sessions').where('hash', '=', session).execute(),
  };
}
