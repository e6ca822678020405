import {changeDose} from '../doses/reports.js';
import {
  WINDOW_LEAD,
  doseInWindow,
  dosesAhead,
  findDose,
  isTaken,
  isRecorded,
  windowOf,
} from '../doses/timeline.js';
import {latestOf} from '../medicines/prescriptions.js';
import {Refusal} from '../refusal.js';
import {MINUTE} from '../time.js';
import {momentText} from '../wording/clock.js';
import {
  COMPARTMENTS,
  changeCompartment,
  compartmentOf,
  heldIn,
  medicineIn,
  nextRev,
} from './compartments.js';
import {isBeingHandled} from './handling.js';
import {isShort} from './pieces.js';
import {isTakenAlong} from './pocket.js';

const UNLOCK_LIFE = 30 * MINUTE;
const ALERT_LIFE = 2 * MINUTE;

/** Taken in the app is not enough: people tap first and open after. */
export const isFinished = dose =>
  isRecorded(dose) &&
  (!isTaken(dose) ||
    (Boolean(dose.openedAt ?? dose.fromPocket) && !isShort(dose)));

/** The dose that a compartment should be open for at this moment. */
export function doseToRelease(household, no, at) {
  const medicine = medicineIn(household, no);
  const dose = medicine && doseInWindow(household, medicine, at);
  return dose && !isFinished(dose) && !isTakenAlong(household, dose)
    ? dose
    : undefined;
}

/** When a compartment next opens for a scheduled dose, if it ever does. */
export function nextRelease(household, no, at) {
  const medicine = medicineIn(household, no);
  for (const dose of medicine ? dosesAhead(household, medicine, at) : []) {
    if (!isTakenAlong(household, dose))
      return {dose, ...windowOf(household, dose)};
  }
  return undefined;
}

/** Whether a lock would keep a compartment shut until a phone opens it. */
export function needsPhoneToOpen(household, no) {
  const medicine = medicineIn(household, no);
  const {basic, keepsLimits} = household.box;
  return (
    basic || Boolean(medicine && latestOf(medicine).asNeeded && !keepsLimits)
  );
}

/** Why Unlock is not allowed without "Refill", or null when it is. */
export function unlockRefusal(household, no, at) {
  const compartment = compartmentOf(household, no);
  // A lock that never reached the box can be taken back.
  const isOnlyAsked = heldIn(household.box.held, `lock${no}`).value === false;
  const isOpen =
    isBeingHandled(compartment, at) || doseToRelease(household, no, at);
  const next = !isOnlyAsked && !isOpen && nextRelease(household, no, at);
  if (!next || next.dose.dueAt - at <= WINDOW_LEAD) return null;
  const when = momentText(next.opensAt, household.profile.timezone, at);
  return new Refusal('tooEarlyToUnlock', {no, when});
}

export function chooseLock(household, no, on, {at, rev}) {
  const {lock} = compartmentOf(household, no);
  // A choice that waited on an offline phone loses to a newer one.
  if (at < lock.at) return household;
  return changeCompartment(household, no, {
    lock: {on, at, rev: nextRev(lock.rev, rev)},
  });
}

export function setLock(household, {no, on}, context) {
  const refusal = !on && unlockRefusal(household, no, context.at);
  if (refusal) throw refusal;
  return chooseLock(household, no, on, context);
}

export const unlockedFilledLids = household =>
  COMPARTMENTS.filter(
    no => medicineIn(household, no) && !compartmentOf(household, no).lock.on,
  );

export const lockLids = (household, {lids}, context) =>
  lids.reduce((next, no) => chooseLock(next, no, true, context), household);

/** A basic box cannot release a dose by itself, so the person asks. */
export const releaseDose = (household, {doseId}, context) =>
  changeDose(household, findDose(household, doseId), {released: true}, context);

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
    ? chooseLock(next, no, true, context)
    : next;
}
