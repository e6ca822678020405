import {isTakenAlong} from './box/pocket.js';
import {openingFor} from './box/questions.js';
import {extraBefore} from './doses/extras.js';
import {MISSED_AFTER} from './doses/schedule.js';
import {dosesAhead, stateOf} from './doses/timeline.js';
import {dosesToTake} from './doses/today.js';
import {namesakesOf} from './medicines/namesakes.js';
import {latestOf} from './medicines/prescriptions.js';
import {SENIOR} from './notices.js';
import {canManage, hasOwnAccount, hostsOf} from './circle.js';
import {DAY, MINUTE} from './time.js';
import {amountText, nameText, sentenceText} from './wording/amounts.js';
import {momentText, timeText} from './wording/clock.js';
import {say} from './wording/say.js';

// iOS keeps 64 pending notifications. Four are left for appointments.
const MOST_REMINDERS = 60;
const FEWEST_REPEATS = 3;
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
  const extra = extraBefore(household, dose);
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
    extra &&
      say('reminder.extra', {
        amount: amountText(extra),
        when: momentText(extra.dueAt, zone, at),
      }),
    opening
      ? say('reminder.opened', values)
      : isBoxed && say('reminder.mayBeOpened'),
    namesakesOf(household, medicine, at).length > 0 && say('reminder.double'),
  ]
    .filter(Boolean)
    .join(' ');
}

function toReminder({household, isOwn, at, doses}) {
  const {id: seniorId, name: senior, timezone} = household.profile;

  const time = timeText(doses[0].dueAt, timezone);
  return {
    id: `dose-${seniorId}-${at}`,
    at,
    seniorId,
    isLoud: true,
    doseIds: doses.map(({id}) => id),
    title: say(isOwn ? 'reminder.title' : 'reminder.titleFor', {senior, time}),
    body: doses.map(dose => doseLine(household, dose, at)).join('\n'),
  };
}

/** Every moment at which a household's next doses should ring. */
function ringsOf({household, isOwn}, now, most) {
  const rings = new Map();
  function add(at, dose, rank) {
    if (at <= now) return;
    const ring = rings.get(at) ?? {household, isOwn, at, rank, doses: []};
    rings.set(at, {
      ...ring,
      rank: Math.min(rank, ring.rank),
      doses: [...ring.doses, dose],
    });
  }
  for (const medicine of Object.values(household.medicines)) {
    let count = 0;
    for (const dose of dosesAhead(
      household,
      medicine,
      now - 2 * MISSED_AFTER,
    )) {
      if (!latestOf(medicine).active || count > most) break;
      if (dose.dueAt > now) count += 1;
      const ringsAt = dose.ringsAgainAt ?? dose.dueAt;
      add(ringsAt, dose, 0);
      REPEATS.map(delay => dose.dueAt + delay)
        .filter(at => at > ringsAt && at < now + DAY)
        .forEach(at => add(at, dose, 1));
    }
  }
  return [...rings.values()];
}

/**
 * The reminders that a phone should have pending, soonest first. Doses at one
 * time share a reminder. If there are more than fit, the last says so.
 */
export function planReminders(cared, now, most = MOST_REMINDERS) {
  const rings = cared
    .flatMap(one => ringsOf(one, now, most))
    .sort((a, b) => a.at - b.at);
  const firsts = rings.filter(({rank}) => rank === 0);
  const repeats = rings
    .filter(({rank}) => rank === 1)
    .slice(0, Math.max(FEWEST_REPEATS, most - firsts.length));
  const kept = firsts.slice(0, most - repeats.length);
  const reminders = [...kept, ...repeats]
    .sort((a, b) => a.at - b.at)
    .map(toReminder);
  if (kept.length === firsts.length) return reminders;
  const last = reminders.pop();
  const title = say('reminder.lastTitle');
  return [
    ...reminders,
    {...last, title, body: `${say('reminder.last')}\n${last.body}`},
  ];
}

/** Doses whose reminder still stands: past their time, and not snoozed. */
export const ringingDoses = (household, now) =>
  dosesToTake(household, now).filter(
    ({ringsAgainAt, dueAt}) => now >= (ringsAgainAt ?? dueAt),
  );

/**
 * A reminder for now, for due doses that have had none: a restart lost it, or
 * the phone heard of them only after their time.
 */
export function catchUpReminder(cared, reminded, now) {
  const doses = ringingDoses(cared.household, now).filter(
    dose => stateOf(dose, now) === 'due' && !reminded.has(dose.id),
  );
  return doses.length > 0 ? [toReminder({...cared, at: now, doses})] : [];
}
