import {randomUUID, subtle} from 'node:crypto';
import {SignJWT, jwtVerify} from 'jose';
import QuickLRU from 'quick-lru';
import {Refusal} from '../../domain/refusal.js';
import {DAY, MINUTE} from '../../domain/time.js';
import {runSql} from '../database/runSql.js';
import {isStorageFull} from '../database/space.js';
import {batched} from '../database/batching.js';
import {toUser} from './users.js';

/** A session ends only when it has not been used for this long. */
export const SESSION_IDLE_LIMIT = 180 * DAY;

const USERS_OF_SESSIONS = `-- prepared
  select found.* from json_array_elements_text($1) wanted, lateral (
    select hash, id, role, display_name, email, phone, preferences, created_at, seen_at
    from sessions join users on id = user_id where hash = wanted and seen_at > $2 limit 1
  ) found`;

export async function createSessions({db, secret, now}) {
  const algorithm = {name: 'HMAC', hash: 'SHA-256'};
  const uses = ['sign', 'verify'];
  const key = await subtle.importKey('raw', secret.key, algorithm, false, uses);
  const signedOut = () => {
    throw new Refusal('signedOut');
  };

  // Only the signature check is remembered. Revocation is looked up every time.
  const verified = new QuickLRU({maxSize: 10_000});
  async function sessionOf(token) {
    if (!verified.has(token)) {
      const {payload} = await jwtVerify(token, key).catch(signedOut);
      verified.set(token, secret.hash(payload.jti));
    }
    return verified.get(token);
  }

  const userOfSession = batched(async hashes => {
    const usedSince = now() - SESSION_IDLE_LIMIT;
    const rows = await runSql(db, USERS_OF_SESSIONS, [
      JSON.stringify(hashes),
      usedSince,
    ]);
    return hashes.map(hash => rows.find(row => row.hash === hash));
  });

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
      const askedAt = now();
      const session = await sessionOf(token);
      const row = await userOfSession(session);
      if (!row) signedOut();
      if (row.seenAt < askedAt - MINUTE) {
        await db
          .updateTable('sessions')
          .set({seenAt: askedAt})
          .where('hash', '=', session)
          .execute()
          // Reading goes on when the disk is full.
          .catch(error => isStorageFull(error) || Promise.reject(error));
      }
      return {user: toUser(row), session};
    },

    close: session =>
      db.deleteFrom('sessions').where('hash', '=', session).execute(),
  };
}
