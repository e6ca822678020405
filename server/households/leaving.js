import {
  goesWithAccount,
  hasOwnAccount,
  requireAccess,
  withoutMember,
} from '../../domain/circle.js';
import {lookUp, remove} from '../../domain/household.js';
import {FAMILY, SENIOR, membersWho} from '../../domain/notices.js';
import {Refusal} from '../../domain/refusal.js';
import {tellOfCircle} from '../accounts/telling.js';
import {endBookingsWith, endOpenBookings} from '../care/bookingChanges.js';
import {changeHousehold} from './changing.js';
import {addOwnHousehold, lockHousehold, ownHouseholds} from './circles.js';

const tellFamily = (trx, news, event) =>
  tellOfCircle(
    trx,
    membersWho(event.household, FAMILY).filter(id => id !== event.user.id),
    news,
    event,
  );

async function deleteHousehold(trx, news, event) {
  const {id} = event.household.profile;
  await endOpenBookings(trx, 'seniorId', id, event.now);
  await trx.deleteFrom('seniors').where('id', '=', id).execute();
  await tellFamily(trx, news, event);
}

/** Takes a user out of a household for good. `news` says why, if it goes with them. */
export async function giveUp(trx, seniorId, user, news, now) {
  const household = await lockHousehold(trx, seniorId, now);
  const event = {household, user, now};
  if (goesWithAccount(household, user.id)) {
    await deleteHousehold(trx, news, event);
    return;
  }
  await changeHousehold(trx, seniorId, now, present =>
    remove(present, 'members', user.id),
  );
  if (SENIOR(household.members[user.id] ?? {})) {
    await tellFamily(trx, 'seniorLeft', event);
  }
}

export const deleteProfile = ({db, now}, seniorId, user) =>
  db.transaction().execute(async trx => {
    const household = await lockHousehold(trx, seniorId, now());
    requireAccess(household, user.id, now(), {manages: true});
    if (hasOwnAccount(household)) {
      throw new Refusal('profileInUse', household.profile);
    }
    await deleteHousehold(trx, 'profileDeleted', {household, user, now: now()});
  });

/** A senior's account is never without a profile. */
async function startAfresh(trx, member, {profile}, now) {
  if (await ownHouseholds(trx, member.id, now).executeTakeFirst()) return;
  await addOwnHousehold(
    trx,
    {...member, role: 'senior'},
    profile.timezone,
    now,
  );
}

/** Removing someone who is already out does nothing, so that a retry succeeds. */
export const removeFromCircle = ({db, now}, {seniorId, userId, user}) =>
  db.transaction().execute(async trx => {
    await endBookingsWith(
      trx,
      {seniorId, caretakerId: userId, by: user},
      now(),
    );
    const household = await lockHousehold(trx, seniorId, now());
    requireAccess(household, user.id, now(), {manages: true});
    const member = lookUp(household, 'members', userId);
    if (!member) return;
    await changeHousehold(trx, seniorId, now(), present =>
      withoutMember(present, userId, user.id),
    );
    const event = {household, user, now: now()};
    if (userId !== user.id) await tellOfCircle(trx, [userId], 'removed', event);
    if (!SENIOR(member)) return;
    await tellFamily(trx, 'seniorLeft', event);
    await startAfresh(trx, member, household, now());
  });
