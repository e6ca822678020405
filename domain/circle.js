import {EMPTY_HOUSEHOLD, mustFind, put, remove} from './household.js';
import {saveMedicine} from './medicines/editing.js';
import {latestOf} from './medicines/prescriptions.js';
import {startChoices} from './medicines/questions.js';
import {revised} from './medicines/revising.js';
import {FAMILY, SENIOR_AND_FAMILY, SENIOR, membersWho} from './notices.js';
import {Refusal, refuseBeyond} from './refusal.js';
import {DAY} from './time.js';
import {editOfFields, requireUnchanged, withEdits} from './versions.js';
import {say} from './wording/say.js';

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

/** A senior who came in on a family code can still take their own place. */
export function addMember(household, user, role, now) {
  const {id, displayName} = user;
  if (user.role === 'caretaker') throw new Refusal('notAllowed');
  const present = household.members[id];
  if (present && (present.role === role || SENIOR(present))) {
    throw new Refusal('alreadyMember');
  }
  if (role === 'self' && user.role !== 'senior') {
    throw new Refusal('codeForSenior', household.profile);
  }
  requireOpenPlace(
    present ? remove(household, 'members', id) : household,
    role,
  );
  return put(household, 'members', {id, displayName, role, addedAt: now});
}

function requireBorn({birthYear}, now) {
  if (birthYear > new Date(now).getUTCFullYear()) {
    const reason = say('input.bornLater', {birthYear});
    throw new Refusal('invalid', {field: 'birthYear', reason});
  }
}

export function newHousehold(fields, user, role, now) {
  requireBorn(fields, now);
  const profile = {...fields, ownerUserId: user.id, version: {}};
  return addMember({...EMPTY_HOUSEHOLD, profile}, user, role, now);
}

const isLastMember = (household, userId) =>
  membersWho(household, SENIOR_AND_FAMILY).every(id => id === userId);

const ownsAlone = (household, userId) =>
  SENIOR(household.members[userId] ?? {}) && hostsOf(household).length === 0;

/**
 * A deleted account takes its own household, and any that nobody else has. One
 * that the senior was invited to stays with its hosts.
 */
export const goesWithAccount = (household, userId) =>
  ownsAlone(household, userId) || isLastMember(household, userId);

/** Only the senior and their hosts can undo the senior's joining. */
export function removalRefusal(household, userId, actorId) {
  const mayUndo = [userId, ...hostsOf(household)].includes(actorId);
  if (
    ownsAlone(household, userId) ||
    (SENIOR(household.members[userId]) && !mayUndo)
  ) {
    return new Refusal('seniorStays');
  }
  return isLastMember(household, userId) ? new Refusal('lastMember') : null;
}

export function withoutMember(household, userId, actorId) {
  const refusal = removalRefusal(household, userId, actorId);
  if (refusal) throw refusal;
  return remove(household, 'members', userId);
}

/** The queued form. Removing anyone but family changes more than the household. */
export function removeMember(household, {userId}, {actorId}) {
  const member = mustFind(household, 'members', userId);
  const next = withoutMember(household, userId, actorId);
  if (!FAMILY(member)) throw new Refusal('cannotQueueRemoval', member);
  return next;
}

/** The senior's own profile follows their account's name, unless they have made it differ. */
export function withNewName(household, displayName, context) {
  const member = household.members[context.actorId];
  if (!member) return household;
  const next = put(household, 'members', {...member, displayName});
  return SENIOR(member) && household.profile.name === member.displayName
    ? editProfile(next, {changes: {name: displayName}}, context)
    : next;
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
  requireBorn(changes, context.now);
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
