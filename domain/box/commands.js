import {WINDOW_LEAD, stateOf} from '../doses/timeline.js';
import {toSeconds} from '../time.js';
import {COMPARTMENTS, heldIn} from './compartments.js';
import {expectedCount} from './counts.js';
import {isBeingHandled, lastHandling} from './handling.js';
import {doseToRelease, isAlertStale, isUnlockStale} from './locks.js';
import {dosesOnBox, markFor} from './marks.js';
import {isLidOpen} from './openings.js';
import {isOtherMedicinesPlan, isUnheard} from './otherPhones.js';
import {dailyTimesFor, planFor} from './plan.js';
import {isTakenAlong} from './pocket.js';

// The box's queue is the difference between what the household wants in each
// slot and what the box holds there. So it is stored before it is sent, it
// survives a kill, and a command whose outcome is unknown is settled by looking.
// A slot with no `value` is a one-time act, done once for each revision.

function planSlot(household, {no: c, planRev: rev}, held, now) {
  const plan = planFor(household, c, now);
  const message = {op: 'plan', c, rev, ...plan};
  return {slot: `plan${c}`, rev, value: plan.id, message};
}

function dailyPlanSlot(household, {no: c, planRev: rev}, held, now) {
  const times = dailyTimesFor(household, c, now);
  const message = {op: 'setSchedule', c, times};
  return {slot: `plan${c}`, rev, value: times.join(), message};
}

const hasUnheardPlan = (household, {no, planRev: rev}, ...rest) =>
  isUnheard(household, {slot: `plan${no}`, rev}, ...rest);

/** Under a plan that this phone has not heard of, a mark could lock up another medicine's dose. */
function doseSlots(household, compartment, held, now, phone) {
  const {no} = compartment;
  if (
    isLidOpen(household, no, now) ||
    hasUnheardPlan(household, compartment, held, now, phone)
  )
    return [];
  // Marks that were made under another medicine's plan go with that plan.
  const overrules = isOtherMedicinesPlan(
    household,
    no,
    heldIn(held, `plan${no}`),
  );
  return dosesOnBox(household, no, now)
    .flatMap(dose => markFor(household, no, dose, held) ?? [])
    .map(mark => ({...mark, overrules}));
}

/** The phone rings a basic box for what `setSchedule` could not say, or an early look has silenced. */
function ringSlots(household, {no: c}, held, now) {
  const dailyTimes = String(heldIn(held, `plan${c}`).value).split(',');
  const wasOpenedBefore = ({dueAt}) =>
    Object.values(household.openings).some(
      ({no, at}) => no === c && at >= dueAt - WINDOW_LEAD && at < dueAt,
    );
  return dosesOnBox(household, c, now)
    .filter(
      dose => stateOf(dose, now) === 'due' && !isTakenAlong(household, dose),
    )
    .filter(dose =>
      dose.ringsAgainAt
        ? now >= dose.ringsAgainAt
        : !dailyTimes.includes(dose.time) || wasOpenedBefore(dose),
    )
    .map(dose => toSeconds(dose.ringsAgainAt ?? dose.dueAt))
    .map(rev => ({slot: `ring${c}@${rev}`, rev, message: {op: 'alert', c}}));
}

/** The lock setting that the box should hold now. */
export function wantedLock(household, compartment, held, now) {
  const {no, lock} = compartment;
  const isStale = isUnlockStale(compartment, held, now);
  const heldOpen =
    household.box.basic &&
    (isBeingHandled(compartment, now) ||
      doseToRelease(household, no, now)?.released);
  return {
    rev: isStale ? heldIn(held, `lock${no}`).rev : lock.rev,
    value: (lock.on || isStale) && !heldOpen,
  };
}

function lockSlot(household, compartment, held, now) {
  const {no: c} = compartment;
  const {rev, value} = wantedLock(household, compartment, held, now);
  return {slot: `lock${c}`, rev, value, message: {op: 'lock', c, on: value}};
}

function refillSlot(household, compartment, held, now) {
  const {
    no: c,
    handling: {rev},
  } = compartment;
  const slot = `refill${c}`;
  const boxIsRefilling = heldIn(held, slot).value > toSeconds(now);
  if (!rev || !(isBeingHandled(compartment, now) || boxIsRefilling)) return [];
  const until = toSeconds(lastHandling(compartment).endsAt);
  return {slot, rev, value: until, message: {op: 'refill', c, rev, until}};
}

/** A basic box has no refill light, so its alert shows the compartment. */
function refillLightSlot(household, compartment, held, now) {
  if (!isBeingHandled(compartment, now)) return [];
  const {no: c, handling} = compartment;
  return {slot: `refill${c}`, rev: handling.rev, message: {op: 'alert', c}};
}

function countSlot(household, compartment, held, now, phone) {
  const {no: c, countRev: rev} = compartment;

  if (
    isLidOpen(household, c, now) ||
    hasUnheardPlan(household, compartment, held, now, phone)
  )
    return [];
  return {
    slot: `count${c}`,
    rev,
    message: {op: 'setCount', c, n: expectedCount(household, c, now)},
  };
}

function alertSlot(household, compartment, held, now) {
  const {no: c, alert} = compartment;
  if (!alert || isAlertStale(compartment, now)) return [];
  return {slot: `alert${c}`, rev: alert.rev, message: {op: 'alert', c}};
}

// Handled doses go before their plan, so a repaired box never rings for them.
const FULL_BOX = [
  doseSlots,
  planSlot,
  lockSlot,
  refillSlot,
  countSlot,
  alertSlot,
];
const BASIC_BOX = [
  ringSlots,
  dailyPlanSlot,
  lockSlot,
  refillLightSlot,
  countSlot,
  alertSlot,
];

/** What the phone numbered `phone` sends to a box that holds `held`, oldest change first. */
export function commandsFor(household, held, now, phone) {
  const {box} = household;
  const isWaiting = ({slot, rev, value, overrules}) => {
    const has = heldIn(held, slot);
    if (value === undefined) return rev > has.rev;
    if (!overrules && isUnheard(household, {slot, rev}, held, now, phone))
      return false;
    return has.rev !== rev || has.value !== value;
  };
  const commands = box.compartments
    .flatMap(compartment =>
      (box.basic ? BASIC_BOX : FULL_BOX).flatMap(slotsOf =>
        slotsOf(household, compartment, held, now, phone),
      ),
    )
    .filter(isWaiting);
  const rank = ({slot, rev}) => (/^(dose|ring)/.test(slot) ? -1 : rev);
  return commands.sort((a, b) => rank(a) - rank(b));
}

/** The spec's messages have no room for a revision, so it is sent ahead. */
export function messagesFor(commands) {
  const revs = commands
    .filter(({message}) => !('rev' in message))
    .map(({slot, rev}) => [slot, rev]);
  return [
    ...(revs.length > 0 ? [{op: 'revs', of: Object.fromEntries(revs)}] : []),
    ...commands.map(({message}) => message),
  ];
}

/** Unlocks and silences a box that is being forgotten. */
export const FAREWELL = [
  ...COMPARTMENTS.map(c => ({op: 'lock', c, on: false})),
  ...COMPARTMENTS.map(c => ({op: 'setSchedule', c, times: []})),
];
