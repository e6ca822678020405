import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {MOST_CIRCLES, newHousehold} from '../../domain/circle.js';
import {newProfile} from '../../domain/input/people.js';
import {accept, refuseBeyond} from '../../domain/refusal.js';
import {changeHousehold} from './changing.js';
import {memberships} from './records.js';

/** Each of these users' circles, with the version of its household. */
export const circlesOf = (db, userIds, now) =>
  memberships(db, userIds, now)
    .innerJoin('seniors', 'seniors.id', 'member.seniorId')
    .select(['member.id as userId', 'seniors.id', 'seniors.version'])
    .orderBy('seniors.id')
    .execute();

/** The households whose senior is this user, as a query to refine. */
export const ownHouseholds = (db, userId, now) =>
  memberships(db, [userId], now)
    .select('member.seniorId')
    .where(sql`member.data ->> 'role' = 'self'`);

/** A household that nobody else can change until the transaction ends. */
export const lockHousehold = async (trx, seniorId, now) =>
  (await changeHousehold(trx, seniorId, now, same => same)).household;

/** Checked once the user is in the new circle, so that a swap needs no spare room. */
export async function requireFewCircles(db, userId, now) {
  const circles = await circlesOf(db, [userId], now);
  refuseBeyond(MOST_CIRCLES, circles.slice(1), 'seniors');
}

/** Does nothing if a household with this profile's id was already made. */
export async function addHousehold(trx, profile, user, role, now) {
  const household = newHousehold(profile, user, role, now);
  const senior = await trx
    .insertInto('seniors')
    .values({id: profile.id, version: 0, reviewAt: now})
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!senior) return;
  await changeHousehold(trx, senior.id, now, () => household);
  await requireFewCircles(trx, user.id, now);
}

export function addOwnHousehold(trx, user, timezone, now) {
  const fields = accept(newProfile, {name: user.displayName, timezone});
  return addHousehold(trx, {id: randomUUID(), ...fields}, user, 'self', now);
}
