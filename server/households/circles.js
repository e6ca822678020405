import {randomInt} from 'node:crypto';
import {sql} from 'kysely';
import {
  INVITATION_LIFE,
  MOST_CIRCLES,
  addMember,
  newHousehold,
  requireOpenPlace,
} from '../../domain/circle.js';
import {Refusal, refuseBeyond} from '../../domain/refusal.js';
import {changeHousehold} from './changing.js';
import {memberships} from './records.js';

// No letter or digit that could be misread as another.
const INVITATION_LETTERS = 'ACDEFHJKMNPRTUVWXY3479';

/** Each of these users' circles, with the version of its household. */
export const circlesOf = (db, userIds, now) =>
  memberships(db, userIds, now)
    .innerJoin('seniors', 'seniors.id', 'member.seniorId')
    .select(['member.id as userId', 'seniors.id', 'seniors.version'])
    .orderBy('seniors.id')
    .execute();

const requireRoomForCircle = async (db, user, now) =>
  refuseBeyond(MOST_CIRCLES, await circlesOf(db, [user.id], now), 'seniors');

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
  await requireRoomForCircle(trx, user, now);
  await changeHousehold(trx, senior.id, now, () => household);
}

export async function invite({db, secret, now}, household, user, role) {
  requireOpenPlace(household, role);
  const code = Array.from(
    {length: 8},
    () => INVITATION_LETTERS[randomInt(INVITATION_LETTERS.length)],
  ).join('');
  const expiresAt = now() + INVITATION_LIFE;
  await db
    .insertInto('invitations')
    .values({
      hash: secret.hash(code),
      seniorId: household.profile.id,
      invitedBy: user.id,
      role,
      expiresAt,
    })
    .execute();
  return {code, role, expiresAt};
}

/** The profile that signing up made, if it has never been changed. */
const dropUnusedProfiles = (trx, user, keptId, now) =>
  trx
    .deleteFrom('seniors')
    .where(
      'id',
      'in',
      memberships(trx, [user.id], now)
        .select('member.seniorId')
        .where(sql`member.data ->> 'role' = 'self'`),
    )
    .where('id', '<>', keptId)
    .where(
      sql`not exists (select from records where senior_id = seniors.id and version < seniors.version)`,
    )
    .execute();

export const acceptInvitation = ({db, secret, now}, code, user) =>
  db.transaction().execute(async trx => {
    const wrong = new Refusal('wrongInvitation', {field: 'code'});
    const invitation = await trx
      .deleteFrom('invitations')
      .where('hash', '=', secret.hash(code))
      .where('expiresAt', '>', now())
      .returningAll()
      .executeTakeFirst();
    if (!invitation) throw wrong;
    await requireRoomForCircle(trx, user, now());
    const {seniorId, invitedBy, role} = invitation;
    await changeHousehold(trx, seniorId, now(), household => {
      // Someone who was removed must not come back on a code of their own.
      const inviter = household.members[invitedBy];
      if (!inviter) throw wrong;
      return addMember(household, user, role, now());
    });
    if (role === 'self') await dropUnusedProfiles(trx, user, seniorId, now());
    return {seniorId, userId: user.id, role};
  });
