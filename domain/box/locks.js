import {changeDose} from '../doses/reports.js';
import {
  WINDOW_LEAD,
  doseInWindow,
  findDose,
  isTaken,
  isRecorded,
  nextDose,
  windowOf,
} from '../doses/timeline.js';
import {latestOf} from '../medicines/prescriptions.js';
import {countAfterFilling} from '../medicines/stock.js';
import {Refusal} from '../refusal.js';
import {MINUTE, SECOND} from '../time.js';
import {momentText} from '../wording/clock.js';
import {
  changeCompartment,
  compartmentOf,
  heldIn,
  medicineIn,
  nextRev,
} from './compartments.js';

const REFILL_LENGTH = 15 * MINUTE;
const UNLOCK_LIFE = 30 * MINUTE;
const ALERT_LIFE = 2 * MINUTE;

/** Taken in the app is not enough: people tap first and open after. */
export const isFinished = dose =>
  isRecorded(dose) && (!isTaken(dose) || Boolean(dose.openedAt));

/** The dose that a compartment should be open for at this moment. */
export function doseToRelease(household, no, at) {
  const medicine = medicineIn(household, no);
  const dose = medicine && doseInWindow(household, medicine, at);
  return dose && !isFinished(dose) ? dose : undefined;
}

function holdsAsNeeded(household, no) {
  const medicine = medicineIn(household, no);
  return Boolean(medicine && latestOf(medicine).asNeeded);
}

/** Why Unlock is not allowed without "Refill", or null when it is. */
export function unlockRefusal(household, no, at) {
  const medicine = medicineIn(household, no);
  if (
    !medicine ||
    holdsAsNeeded(household, no) ||
    doseToRelease(household, no, at)
  )
    return null;
  const next = nextDose(household, medicine, at);
  if (!next || next.dueAt - at <= WINDOW_LEAD) return null;
  const {opensAt} = windowOf(household, next);
  const when = momentText(opensAt, household.profile.timezone, at);
  return new Refusal('tooEarlyToUnlock', {no, when});
}

export const isRefilling = ({refill}, at) =>
  Boolean(refill) && refill.startedAt <= at && at < refill.endsAt;

export function setLock(household, {no, on}, {at, rev}) {
  const compartment = compartmentOf(household, no);
  const {lock} = compartment;
  const refusal =
    !on && !isRefilling(compartment, at) && unlockRefusal(household, no, at);
  if (refusal) throw refusal;
  if (on && holdsAsNeeded(household, no)) throw new Refusal('asNeededLock');
  // A choice that waited on an offline phone loses to a newer one.
  if (at < lock.at) return household;
  return changeCompartment(household, no, {
    lock: {on, at, rev: nextRev(lock.rev, rev)},
  });
}

/** A basic box cannot release a dose by itself, so the person asks. */
export const releaseDose = (household, {doseId}, context) =>
  changeDose(household, findDose(household, doseId), {released: true}, context);

export function startRefill(household, {no}, {at, rev}) {
  const {refill} = compartmentOf(household, no);
  if (at < refill?.startedAt) return household;
  return changeCompartment(household, no, {
    refill: {
      // The box tells time in whole seconds.
      startedAt: at - (at % SECOND),
      endsAt: at + REFILL_LENGTH,
      rev: nextRev(refill?.rev, rev),
    },
  });
}

/** Ends a refill. Without an `amount` it was called off, and no stock moves. */
export function finishRefill(household, {no, medicineId, amount}, context) {
  const compartment = compartmentOf(household, no);
  const {refill} = compartment;
  const ended = isRefilling(compartment, context.at)
    ? changeCompartment(household, no, {
        refill: {
          ...refill,
          endsAt: context.at,
          rev: nextRev(refill.rev, context.rev),
        },
      })
    : household;
  return amount === undefined
    ? ended
    : countAfterFilling(ended, {medicineId, amount}, context);
}

export const requestAlert = (household, {no, isTest = true}, {at, rev}) =>
  changeCompartment(household, no, {alert: {at, rev, isTest}});

export const isAlertStale = ({alert}, now) =>
  Boolean(alert) && now > alert.at + ALERT_LIFE;

/** An unlock that missed its moment must not open the box hours later. */
export function isUnlockStale({no, lock}, held, now) {
  const {rev, value} = heldIn(held, `lock${no}`);
  return (
    !lock.on && now > lock.at + UNLOCK_LIFE && rev < lock.rev && value !== false
  );
}

/** The person has read that a stale alert or unlock was dropped. */
export function acknowledgeDropped(household, {no}, context) {
  const compartment = compartmentOf(household, no);
  const next = isAlertStale(compartment, context.at)
    ? changeCompartment(household, no, {alert: null})
    : household;
  return isUnlockStale(compartment, household.box.held, context.at)
    ? setLock(next, {no, on: true}, context)
    : next;
}
