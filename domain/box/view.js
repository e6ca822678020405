import {doseInWindow, isRecorded} from '../doses/timeline.js';
import {leftoverIn} from '../medicines/occupants.js';
import {asItStands} from '../medicines/prescriptions.js';
import {DAY, SECOND} from '../time.js';
import {wantedLock} from './commands.js';
import {heldIn, medicineIn} from './compartments.js';
import {isCountWaiting} from './counts.js';
import {isBeingHandled, isHandlingConfirmed} from './handling.js';
import {hasFlatBattery} from './health.js';
import {areLimitsMet, limitsFor} from './limits.js';
import {isAlertStale, isFinished, isUnlockStale} from './locks.js';
import {markFor} from './marks.js';
import {isUnheard} from './otherPhones.js';
import {hasEveryOpening, hasNoPhone} from './phones.js';
import {PLAN_LASTS_AT_LEAST, isPlanWaiting, timesOf} from './plan.js';
import {isTakenAlong} from './pocket.js';

/** The box counts such an opening against its limits, by a clock that the app cannot follow. */
const hasUndatedOpening = ({openings}, no, now) =>
  Object.values(openings).some(
    one => one.no === no && !one.trusted && one.at > now - DAY,
  );

/** What a box that holds the present plan does with a lock at this moment. */
function lockUnderPlan(household, no, now) {
  const {held} = household.box;
  const medicine = medicineIn(household, no);
  if (!medicine) return 'locked';
  const limits = limitsFor(household, medicine, no, now);
  if (limits && areLimitsMet(limits, now))
    return hasUndatedOpening(household, no, now) ? 'unknown' : 'released';
  const dose = doseInWindow(household, medicine, now);
  if (!dose || isTakenAlong(household, dose)) return 'locked';
  const wanted = markFor(household, no, dose, held);
  const state = isFinished(dose) ? 'locked' : 'released';
  // The box is not told of a dose that was put down to another lid.
  if (!wanted) return isRecorded(dose) ? 'unknown' : state;
  const {rev, value} = heldIn(held, wanted.slot);
  if (rev === wanted.rev && value === wanted.value) return state;
  // The box has not heard. Without an opening, it goes by the last that it was told.
  if (wanted.wasOpened || dose.report?.source === 'box')
    return state === 'locked' && !dose.undoneAt ? state : 'unknown';
  return value === 'done' ? 'locked' : 'released';
}

/** What the box has confirmed about a lock. It is never what was only asked. */
function confirmedLock(household, no, now) {
  const {box} = household;
  const {value} = heldIn(box.held, `lock${no}`);
  if (value === null || hasNoPhone(household)) return 'unknown';
  if (!value) return 'unlocked';
  if (hasFlatBattery(box)) return 'flat';
  if (box.basic) return 'locked';
  if (now > box.lastSyncAt + PLAN_LASTS_AT_LEAST) return 'unknown';
  if (heldIn(box.held, `refill${no}`).value * SECOND > now) return 'handling';
  const isOtherPlan =
    isPlanWaiting(box, no) ||
    heldIn(box.held, `plan${no}`).rev > box.compartments[no - 1].planRev;
  const lock = isOtherPlan ? 'unknown' : lockUnderPlan(household, no, now);
  // An opening that only another phone has heard of may have locked it again.
  const isBehind = box.acks && !hasEveryOpening(household, box.acks);
  return lock === 'released' && isBehind ? 'unknown' : lock;
}

/** One compartment for the screen: confirmed state apart from waiting state. */
export function compartmentView(household, no, now) {
  const {box} = household;
  const compartment = box.compartments[no - 1];
  const medicine = medicineIn(household, no);
  const leftover = leftoverIn(household, no, now);
  const heldLock = heldIn(box.held, `lock${no}`);
  const wanted = wantedLock(household, compartment, box.held, now);
  const isHandled = isBeingHandled(compartment, now);
  const lockWaits = wanted.value !== heldLock.value && wanted.rev > 0;
  const testAsked = Boolean(compartment.alert?.isTest);
  const alertIsStale = isAlertStale(compartment, now);
  const listOf = flags => Object.keys(flags).filter(name => flags[name]);
  return {
    no,
    medicine: medicine && asItStands(medicine, now),
    leftover: leftover && asItStands(leftover, now),
    move: compartment.move,
    pillCount: compartment.pillCount,
    countDiffers:
      compartment.countDiffers &&
      !isHandled &&
      !isCountWaiting(box, no) &&
      Boolean(medicine) &&
      compartment.pillCount !== medicine.stock,
    lock: confirmedLock(household, no, now),
    lockChosen:
      compartment.lock.on || isUnlockStale(compartment, box.held, now),
    waiting: listOf({
      lock: lockWaits && wanted.value,
      unlock: lockWaits && !wanted.value,
      refill: isHandled && !isHandlingConfirmed(household, no, now),
      plan: Boolean(medicine || compartment.planRev) && isPlanWaiting(box, no),
      count: Boolean(medicine) && isCountWaiting(box, no),
      alert: testAsked && !alertIsStale,
    }),
    dropped: listOf({
      unlock: isUnlockStale(compartment, box.held, now),
      alert: testAsked && alertIsStale,
    }),
    newerOnBox: [
      {slot: `lock${no}`, rev: wanted.rev},
      {slot: `plan${no}`, rev: compartment.planRev},
    ].some(slot => isUnheard(household, slot, box.held, now, null)),
  };
}

/** Whether the box will ring for a medicine with no phone near. */
export const ringsByItself = ({box}, {compartment, schedules}) =>
  !box.basic ||
  heldIn(box.held, `plan${compartment}`).value === timesOf(schedules).join();
