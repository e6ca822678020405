import {EMPTY_HOUSEHOLD, mustFind, put, withChanges} from './household.js';
import {saveMedicine} from './medicines/editing.js';
import {EVERYONE, SENIOR, membersWho} from './notices.js';
import {Refusal, refuseBeyond} from './refusal.js';
import {DAY} from './time.js';

const MOST_MEMBERS = 20;
export const MOST_CIRCLES = 20;
export const INVITATION_LIFE = 2 * DAY;
export const INVITABLE_ROLES = ['family', 'self'];

/** A stranger gets the same answer as for a senior who does not exist. */
export function requireAccess(household, userId) {
  if (!EVERYONE(mustFind(household, 'members', userId))) {
    throw new Refusal('notAllowed');
  }
}

export const hasOwnAccount = household =>
  membersWho(household, SENIOR).length > 0;

export function requireOpenPlace(household, role) {
  refuseBeyond(MOST_MEMBERS, Object.keys(household.members), 'members');
  if (role === 'self' && hasOwnAccount(household)) {
    throw new Refusal('seniorTaken');
  }
}

export function addMember(household, user, role, now) {
  const {id, displayName} = user;
  if (
    user.role === 'caretaker' ||
    (role === 'self' && user.role !== 'senior')
  ) {
    throw new Refusal('notAllowed');
  }
  if (household.members[id]) throw new Refusal('alreadyMember');
  requireOpenPlace(household, role);
  return put(household, 'members', {id, displayName, role, addedAt: now});
}

export const newHousehold = (profile, user, role, now) =>
  addMember(
    {...EMPTY_HOUSEHOLD, profile: {...profile, ownerUserId: user.id}},
    user,
    role,
    now,
  );

export function removeMember(household, {userId: id}) {
  if (SENIOR(mustFind(household, 'members', id))) {
    throw new Refusal('seniorStays');
  }
  if (membersWho(household, EVERYONE).every(other => other === id)) {
    throw new Refusal('lastMember');
  }
  return withChanges(household, [{kind: 'members', id, data: null}]);
}

export function editProfile(household, {changes}, context) {
  const next = {...household, profile: {...household.profile, ...changes}};
  if (next.profile.timezone === household.profile.timezone) return next;
  return Object.values(next.medicines)
    .filter(medicine => medicine.active)
    .reduce((moved, medicine) => saveMedicine(moved, medicine, context), next);
}
