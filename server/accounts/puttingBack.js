import {sql} from 'kysely';
import {Refusal} from '../../domain/refusal.js';
import {isSameSeal, sealOfUser} from '../seals.js';

export const deletedAmong = async (db, ids) =>
  (
    await db
      .selectFrom('deletedIds')
      .select('id')
      .where('id', '=', sql`any(${ids})`)
      .execute()
  ).map(({id}) => id);

/** Makes again an account that a restore lost. Its owner still needs a code to sign in. */
export async function putBackAccount({db, secret}, {user, seal}) {
  if (!isSameSeal(seal, sealOfUser(secret, user)))
    throw new Refusal('signedOut');
  const {id, role, displayName, email, phone, createdAt, ...preferences} = user;
  return db.transaction().execute(async trx => {
    const added = await trx
      .insertInto('users')
      .values({id, role, displayName, email, phone, createdAt, preferences})
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    // Asked second, since the insert waits for a deletion that is under way.
    const isDeleted = (await deletedAmong(trx, [id])).length > 0;
    if (added && isDeleted)
      await trx.deleteFrom('users').where('id', '=', id).execute();
    return {isDeleted};
  });
}
