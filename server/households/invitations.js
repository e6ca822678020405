import {randomInt} from 'node:crypto';
import {sql} from 'kysely';
import {
  INVITATION_LIFE,
  addMember,
  goesWithAccount,
  hostsOf,
  requireOpenPlace,
} from '../../domain/circle.js';
import {withDosesTakenIn} from '../../domain/joining.js';
import {currentMedicines} from '../../domain/medicines/prescriptions.js';
import {Refusal} from '../../domain/refusal.js';
import {tellOfCircle} from '../accounts/telling.js';
import {changeHousehold} from './changing.js';
import {lockHousehold, ownHouseholds, requireFewCircles} from './circles.js';
import {giveUp} from './leaving.js';

// No letter or digit that could be misread as another.
const INVITATION_LETTERS = 'ACDEFHJKMNPRTUVWXY3479';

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

/** The user's own households, with whether anything but a name was ever saved in each. */
const ownOf = (trx, user, now) =>
  ownHouseholds(trx, user.id, now)
    .select(
      sql`exists (
        select from records where senior_id = member.senior_id and data is not null and case kind
          when 'profile' then (data -> 'version') - 'name' <> '{}'
          when 'members' then id <> member.id
          else true end
      )`.as('isUsed'),
    )
    .orderBy('member.version', 'desc')
    .execute();

/**
 * What a code offers this user, or the Refusal that joining would meet. A used
 * code is filed under whoever used it, so that only their retry finds it.
 */
async function readOffer(trx, {secret, now}, code, user) {
  const wrong = new Refusal('wrongInvitation', {field: 'code'});
  const usedHash = secret.hash(code, user.id);
  // One at a time, or two codes could each make them a senior.
  await sql`select pg_advisory_xact_lock(hashtext(${user.id}))`.execute(trx);
  const invitation = await trx
    .selectFrom('invitations')
    .selectAll()
    .where('hash', 'in', [secret.hash(code), usedHash])
    .where('expiresAt', '>', now())
    .forUpdate()
    .executeTakeFirst();
  if (!invitation) throw wrong;
  const {hash, seniorId, invitedBy, role} = invitation;
  const household = await lockHousehold(trx, seniorId, now());
  const isUsed = hash === usedHash;
  // Someone who was removed must not come back on a code of their own.
  if (!household.members[isUsed ? user.id : invitedBy]) throw wrong;
  if (isUsed) return {invitation, isUsed};
  addMember(household, user, role, now());
  const owned = role === 'self' ? await ownOf(trx, user, now()) : [];
  const ownId = owned.find(one => one.isUsed)?.seniorId;
  const own = ownId && (await lockHousehold(trx, ownId, now()));
  return {invitation, usedHash, household, owned, own};
}

export const previewInvitation = (services, code, user) =>
  services.db.transaction().execute(async trx => {
    const {invitation, isUsed, household, own} = await readOffer(
      trx,
      services,
      code,
      user,
    );
    if (isUsed) throw new Refusal('alreadyMember');
    const countIn = one => currentMedicines(one, services.now()).length;
    return {
      name: household.profile.name,
      role: invitation.role,
      invitedBy: household.members[invitation.invitedBy].displayName,
      ...(own && {
        choice: {
          invitedMedicines: countIn(household),
          ownMedicines: countIn(own),
          deletesOwn: goesWithAccount(own, user.id),
        },
      }),
    };
  });

async function joinInvited(
  trx,
  {invitation, household, owned, own},
  user,
  now,
) {
  const {seniorId, role} = invitation;
  const joined = await changeHousehold(trx, seniorId, now, present => {
    const next = addMember(present, user, role, now);
    return own ? withDosesTakenIn(next, own, {actorId: user.id, now}) : next;
  });
  for (const one of owned) {
    await giveUp(trx, one.seniorId, user, 'profileReplaced', now);
  }
  await requireFewCircles(trx, user.id, now);
  if (role === 'self') {
    const event = {household, user, now};
    await tellOfCircle(trx, hostsOf(joined.household), 'seniorJoined', event);
  }
  return seniorId;
}

/** The inviter joins the senior instead. A code gives no right to delete what they made. */
async function keepOwn(trx, {invitation, household, own}, user, now) {
  const inviter = household.members[invitation.invitedBy];
  await changeHousehold(trx, own.profile.id, now, present => {
    const next = withDosesTakenIn(present, household, {actorId: user.id, now});
    return next.members[inviter.id]
      ? next
      : addMember(next, inviter, 'family', now);
  });
  await requireFewCircles(trx, inviter.id, now);
  await tellOfCircle(trx, [inviter.id], 'keptOwn', {household, user, now});
  return own.profile.id;
}

/** A senior whose own profile is in use must say which of the two to `keep`. */
export const acceptInvitation = (services, {code, keep}, user) =>
  services.db.transaction().execute(async trx => {
    const offer = await readOffer(trx, services, code, user);
    const {invitation, isUsed, usedHash, own} = offer;
    const reply = {userId: user.id, role: invitation.role};
    if (isUsed) return {seniorId: invitation.seniorId, ...reply};
    if (own && !keep) throw new Refusal('twoProfiles');
    const join = own && keep === 'own' ? keepOwn : joinInvited;
    const seniorId = await join(trx, offer, user, services.now());
    await trx
      .updateTable('invitations')
      .set({hash: usedHash, seniorId})
      .where('hash', '=', invitation.hash)
      .execute();
    return {seniorId, ...reply};
  });
