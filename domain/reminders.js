import {isTakenAlong} from './box/pocket.js';
import {openingFor} from './box/questions.js';
import {MISSED_AFTER} from './doses/schedule.js';
import {dosesAhead, stateOf} from './doses/timeline.js';
import {dosesToTake} from './doses/today.js';
import {namesakesOf} from './medicines/namesakes.js';
import {latestOf} from './medicines/prescriptions.js';
import {SENIOR} from './notices.js';
import {canManage, hasOwnAccount, hostsOf} from './circle.js';
import {MINUTE, localDay} from './time.js';
import {amountText, nameText, sentenceText} from './wording/amounts.js';
import {otherTakingsText} from './wording/cautions.js';
import {timeText} from './wording/clock.js';
import {say} from './wording/say.js';

const USUAL_CAPACITY = 60;
const REPEATS = [20 * MINUTE, 40 * MINUTE];

/** Reminders ring for the senior, and for family who were there before the senior had a phone. */
export const remindsByDefault = (household, userId) =>
  SENIOR(household.members[userId] ?? {}) ||
  hostsOf(household).includes(userId) ||
  (canManage(household, userId) && !hasOwnAccount(household));

function doseLine(household, dose, at) {
  const zone = household.profile.timezone;
  const opening = openingFor(household, dose);
  const isAlong = isTakenAlong(household, dose);
  const isBoxed = household.box && dose.compartment && !isAlong;
  const values = {
    name: nameText(dose),
    amount: amountText(dose),
    no: dose.compartment,
    time: opening && timeText(opening.at, zone),
  };
  const medicine = household.medicines[dose.medicineId];
  return [
    say(isBoxed ? 'reminder.boxed' : 'reminder.loose', values),
    isAlong && say('reminder.takenAlong'),
    sentenceText(dose.instructions),
    ...otherTakingsText(household, dose, at),
    opening
      ? say('reminder.opened', values)
      : isBoxed && say('reminder.mayBeOpened'),
    namesakesOf(household, medicine, at).length > 0 && say('reminder.double'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** A repeat says what its first ring said, unless "today" has become "yesterday". */
function lineOnce(lines, household, dose, at) {
  const key = `${dose.id} ${localDay(at, household.profile.timezone)}`;
  if (!lines.has(key)) lines.set(key, doseLine(household, dose, at));
  return lines.get(key);
}

function toReminder({household, isOwn, at, doses, lines = new Map()}) {
  const {id: seniorId, name: senior, timezone} = household.profile;
  const time = timeText(doses[0].dueAt, timezone);
  return {
    id: `dose-${seniorId}-${at}`,
    at,
    seniorId,
    sound: 'dose',
    doseIds: doses.map(({id}) => id),
    title: say(isOwn ? 'reminder.title' : 'reminder.titleFor', {senior, time}),
    body: doses.map(dose => lineOnce(lines, household, dose, at)).join('\n'),
  };
}

function ringTimes({dueAt, ringsAgainAt}) {
  const first = ringsAgainAt ?? dueAt;
  return [first, ...REPEATS.map(wait => dueAt + wait).filter(at => at > first)];
}

/** The next moments at which a household's doses ring: more than `most`, if there are. */
function ringsOf({household, isOwn}, now, most) {
  const rings = new Map();
  const lines = new Map();
  // No dose after this can be among them.
  let horizon = Infinity;
  const latestNeeded = () => [...rings.keys()].sort((a, b) => a - b)[most];
  for (const medicine of Object.values(household.medicines)) {
    if (!latestOf(medicine).active) continue;
    const doses = dosesAhead(household, medicine, now - 2 * MISSED_AFTER);
    for (const dose of doses) {
      if (dose.dueAt > horizon) break;
      for (const at of ringTimes(dose).filter(time => time > now)) {
        if (!rings.has(at))
          rings.set(at, {household, isOwn, at, lines, doses: []});
        rings.get(at).doses.push(dose);
      }
      if (horizon === Infinity && rings.size > most) horizon = latestNeeded();
    }
    if (rings.size > most) horizon = latestNeeded();
  }
  return [...rings.values()];
}

/**
 * The reminders that a phone should have pending, soonest first. Doses at one
 * time share a reminder, and every round has its repeats. If there are more
 * than fit, the last says so and has `isLast`.
 */
export function planReminders(cared, now, most = USUAL_CAPACITY) {
  const rings = cared
    .flatMap(one => ringsOf(one, now, most))
    .sort((a, b) => a.at - b.at);
  const reminders = rings.slice(0, most).map(toReminder);
  if (rings.length <= most) return reminders;
  const last = reminders.pop();
  return [
    ...reminders,
    {
      ...last,
      isLast: true,
      title: say('reminder.lastTitle'),
      body: `${say('reminder.last')}\n${last.body}`,
    },
  ];
}

/** Doses whose reminder still stands: past their time, and not snoozed. */
export const ringingDoses = (household, now) =>
  dosesToTake(household, now).filter(
    ({ringsAgainAt, dueAt}) => now >= (ringsAgainAt ?? dueAt),
  );

/**
 * A reminder for now, for due doses that have had none: a reboot lost it, or
 * the phone heard of them only after their time. `remindedAt` gives, by its id,
 * the latest moment at which a dose rang or is set to.
 */
export function catchUpReminder(cared, remindedAt, now) {
  const doses = ringingDoses(cared.household, now).filter(
    dose =>
      stateOf(dose, now) === 'due' && remindedAt(dose.id) < ringTimes(dose)[0],
  );
  return doses.length > 0 ? [toReminder({...cared, at: now, doses})] : [];
}
