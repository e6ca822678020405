import {asItStands} from '../medicines/prescriptions.js';
import {SECOND} from '../time.js';
import {isNewerOnBox, wantedLock} from './commands.js';
import {heldIn, medicineIn} from './compartments.js';
import {isCountWaiting} from './counts.js';
import {
  doseToRelease,
  isAlertStale,
  isRefilling,
  isUnlockStale,
} from './locks.js';
import {PLAN_LASTS_AT_LEAST, isPlanWaiting, timesOf} from './plan.js';

const LOW_BATTERY = 20;
const FLAT_BATTERY = 5;

export const hasLowBattery = ({battery}) =>
  battery !== null && battery <= LOW_BATTERY;

/** What the box has confirmed about a lock. It is never what was only asked. */
function confirmedLock(household, no, now) {
  const {box} = household;
  const {value} = heldIn(box.held, `lock${no}`);
  if (value === null) return 'unknown';
  if (!value) return 'unlocked';
  if (box.battery !== null && box.battery <= FLAT_BATTERY) return 'flat';
  if (box.basic) return 'locked';
  if (now > box.lastSyncAt + PLAN_LASTS_AT_LEAST) return 'unknown';
  if (heldIn(box.held, `refill${no}`).value * SECOND > now) return 'refilling';
  const released = !isPlanWaiting(box, no) && doseToRelease(household, no, now);
  return released ? 'released' : 'locked';
}

/** One compartment for the screen: confirmed state apart from waiting state. */
export function compartmentView(household, no, now) {
  const {box} = household;
  const compartment = box.compartments[no - 1];
  const medicine = medicineIn(household, no);
  const heldLock = heldIn(box.held, `lock${no}`);
  const wanted = wantedLock(household, compartment, box.held, now);
  const refilling = isRefilling(compartment, now);
  const lockWaits = wanted.value !== heldLock.value && wanted.rev > 0;
  const testAsked = Boolean(compartment.alert?.isTest);
  const alertIsStale = isAlertStale(compartment, now);
  const listOf = flags => Object.keys(flags).filter(name => flags[name]);
  return {
    no,
    medicine: medicine && asItStands(medicine, now),
    pillCount: compartment.pillCount,
    countDiffers:
      compartment.countDiffers &&
      !isCountWaiting(box, no) &&
      compartment.pillCount !== medicine?.stock,
    lock: confirmedLock(household, no, now),
    lockChosen:
      compartment.lock.on || isUnlockStale(compartment, box.held, now),
    refilling,
    waiting: listOf({
      lock: lockWaits && wanted.value,
      unlock: lockWaits && !wanted.value,
      refill:
        refilling &&
        heldIn(box.held, `refill${no}`).rev < compartment.refill.rev,
      plan: Boolean(medicine || compartment.planRev) && isPlanWaiting(box, no),
      count: Boolean(medicine) && isCountWaiting(box, no),
      alert: testAsked && !alertIsStale,
    }),
    dropped: listOf({
      unlock: isUnlockStale(compartment, box.held, now),
      alert: testAsked && alertIsStale,
    }),
    newerOnBox:
      isNewerOnBox(box, heldLock, wanted.rev, now) ||
      isNewerOnBox(
        box,
        heldIn(box.held, `plan${no}`),
        compartment.planRev,
        now,
      ),
  };
}

/** Whether the box will ring for a medicine with no phone near. */
export const ringsByItself = ({box}, {compartment, schedules}) =>
  !box.basic ||
  heldIn(box.held, `plan${compartment}`).value === timesOf(schedules).join();
