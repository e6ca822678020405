import {EMPTY_HOUSEHOLD, mustFind, put, remove} from './household.js';
import {saveMedicine} from './medicines/editing.js';
import {latestOf} from './medicines/prescriptions.js';
import {startChoices} from './medicines/questions.js';
import {revised} from './medicines/revising.js';
import {FAMILY, SENIOR_AND_FAMILY, SENIOR, membersWho} from './notices.js';
import {Refusal, refuseBeyond} from './refusal.js';
import {DAY} from './time.js';
import {editOfFields, requireUnchanged, withEdits} from './versions.js';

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

/** The family who kept a profile before its senior joined it by invitation. */
export function hostsOf(household) {
  const senior = Object.values(household.members).find(SENIOR);
  if (!senior || senior.id === household.profile.ownerUserId) return [];
  return membersWho(
    household,
    member => FAMILY(member) && member.addedAt <= senior.addedAt,
  );
}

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
    {
      ...EMPTY_HOUSEHOLD,
      profile: {...profile, ownerUserId: user.id, version: {}},
    },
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

/** A medicine in another zone, and the `later` dose to wait for if one comes too soon. */
export function movedToZone(household, medicine, zone, context) {
  const moved = revised(medicine, {zone}, context);
  const {later} = startChoices(household, medicine, moved, context.at) ?? {};
  return {moved, later};
}

const PROFILE_TEXTS = {area: area => area?.name || area?.geohash};

/** With `waits`, a change of zone brings no dose closer than is usual for it. */
export function editProfile(household, {changes, version, waits}, context) {
  const {profile} = household;
  const edit = editOfFields(profile, changes, PROFILE_TEXTS);
  requireUnchanged(household, profile, edit, version, context);
  const next = {
    ...household,
    profile: withEdits({...profile, ...changes}, edit, context),
  };
  if (!edit.timezone) return next;
  const zone = changes.timezone;
  return Object.values(next.medicines)
    .filter(medicine => latestOf(medicine).active)
    .reduce((all, medicine) => {
      const {later} = waits
        ? movedToZone(household, medicine, zone, context)
        : {};
      const moved = revised(
        medicine,
        {zone, firstDoseAt: later?.dueAt},
        context,
      );
      return saveMedicine(all, moved, context);
    }, next);
}
