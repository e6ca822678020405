import {EMPTY_HOUSEHOLD, mustFind, put, remove} from './household.js';
import {saveMedicine} from './medicines/editing.js';
import {startChoices} from './medicines/terms.js';
import {SENIOR_AND_FAMILY, SENIOR, membersWho} from './notices.js';
import {Refusal, refuseBeyond} from './refusal.js';
import {DAY} from './time.js';

const MOST_MEMBERS = 20;
export const MOST_CIRCLES = 20;
export const INVITATION_LIFE = 2 * DAY;
export const INVITABLE_ROLES = ['family', 'self'];

/**
 * A stranger gets the same answer as for a senior who does not exist. A
 * caretaker may look and log, but `manages` is for the senior and family.
 */
export function requireAccess(household, userId, now, {manages} = {}) {
  const member = mustFind(household, 'members', userId);
  if (now > member.accessEndsAt) throw new Refusal('bookingOver');
  if (manages && !SENIOR_AND_FAMILY(member)) throw new Refusal('notAllowed');
}

export const canManage = (household, userId) =>
  SENIOR_AND_FAMILY(household.members[userId] ?? {});

/** Gives a caretaker access for the bookings in `access`: id to its end. */
export function withCaretaker(household, {id, displayName}, access, now) {
  const [[bookingId, accessEndsAt] = []] = Object.entries(access).sort(
    (a, b) => b[1] - a[1],
  );
  if (!(accessEndsAt >= now)) return remove(household, 'members', id);
  const addedAt = household.members[id]?.addedAt ?? now;
  const member = {id, displayName, role: 'caretaker', addedAt};
  return put(household, 'members', {
    ...member,
    bookingId,
    accessEndsAt,
    access,
  });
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

const isLastMember = (household, userId) =>
  membersWho(household, SENIOR_AND_FAMILY).every(id => id === userId);

/** A deleted account takes its own household, and any that nobody else has. */
export const goesWithAccount = (household, userId) =>
  SENIOR(household.members[userId] ?? {}) || isLastMember(household, userId);

export function removeMember(household, {userId: id}) {
  if (SENIOR(mustFind(household, 'members', id))) {
    throw new Refusal('seniorStays');
  }
  if (isLastMember(household, id)) throw new Refusal('lastMember');
  return remove(household, 'members', id);
}

/** With `waits`, a change of zone brings no dose closer than is usual for it. */
export function editProfile(household, {changes, waits}, context) {
  const next = {...household, profile: {...household.profile, ...changes}};
  if (next.profile.timezone === household.profile.timezone) return next;
  const firstDoseAt = medicine =>
    waits
      ? startChoices(household, medicine, {zone: changes.timezone}, context.at)
          ?.later?.dueAt
      : undefined;
  return Object.values(next.medicines)
    .filter(medicine => medicine.active)
    .reduce(
      (moved, medicine) =>
        saveMedicine(moved, medicine, context, firstDoseAt(medicine)),
      next,
    );
}
