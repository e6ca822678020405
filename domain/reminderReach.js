import {hasOwnAccount} from './circle.js';
import {nextDose} from './doses/timeline.js';
import {put} from './household.js';
import {SENIOR, SENIOR_AND_FAMILY, addNotice, noticesFor} from './notices.js';
import {DAY, HOUR} from './time.js';

// A phone holds only so many reminders, and plans more only while the app runs.
// It tells the household how far they reach, so that the server can warn in time.

const LONGEST_WARNING = 2 * DAY;
const WORTH_TELLING = 6 * HOUR;

/** Whether a reach differs enough from the one last told. Null is "no end". */
export const isNewReach = (told, until) =>
  told && until ? Math.abs(until - told) >= WORTH_TELLING : told !== until;

export function noteReminders(household, {until}, {actorId, at}) {
  const member = household.members[actorId];
  const isWarned = member.reminders?.isWarned ?? false;
  return put(household, 'members', {
    ...member,
    reminders: {at, until, isWarned},
  });
}

/** A phone that holds only a few days' reminders is not warned of at once. */
const warningAt = ({at, until}) =>
  Math.max(until - LONGEST_WARNING, (at + until) / 2);

const areEnding = (household, reminders, now) =>
  reminders.until !== null &&
  now >= warningAt(reminders) &&
  Object.values(household.medicines).some(medicine =>
    nextDose(household, medicine, Math.max(now, reminders.until + 1)),
  );

// A relative's own copy of the reminders is nobody else's worry.
const isReliedOn = (household, member) =>
  SENIOR(member) || !hasOwnAccount(household);

function announce(household, userId, now) {
  const member = household.members[userId];
  if (!member) return household;
  const {reminders} = member;
  const isWarned = areEnding(household, reminders, now);
  if (isWarned === reminders.isWarned) return household;
  const hears = one =>
    one.id === userId
      ? isWarned
      : isReliedOn(household, member) && SENIOR_AND_FAMILY(one);
  return addNotice(
    put(household, 'members', {...member, reminders: {...reminders, isWarned}}),
    hears,
    {
      id: `reminders-${userId}-${isWarned ? 'ending' : 'mended'}-${now}`,
      kind: 'remindersEnding',
      at: now,
      userId,
      name: member.displayName,
      until: reminders.until,
      isMended: !isWarned,
    },
  );
}

/** The warning, while it holds, for each phone that the senior relies on. */
export const standingWarnings = household =>
  Object.values(household.members)
    .filter(one => one.reminders?.isWarned && isReliedOn(household, one))
    .flatMap(
      ({id}) =>
        noticesFor(household, id).find(
          ({kind, userId}) => kind === 'remindersEnding' && userId === id,
        ) ?? [],
    );

/** The review's tasks: to warn once before reminders end, and say when they go on. */
export const reminderWarnings = ({members}, now) =>
  Object.values(members)
    .filter(({reminders}) => reminders)
    .flatMap(({id, reminders}) =>
      [now, ...(reminders.until ? [warningAt(reminders)] : [])].map(at => ({
        at,
        run: next => announce(next, id, now),
      })),
    );
