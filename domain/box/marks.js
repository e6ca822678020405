import {WINDOW_LONGEST} from '../doses/schedule.js';
import {
  DOSE_HORIZON,
  WINDOW_LEAD,
  isRecorded,
  medicineDoses,
} from '../doses/timeline.js';
import {perRecord} from '../household.js';
import {SECOND, toSeconds} from '../time.js';
import {medicineIn} from './compartments.js';
import {isFinished} from './locks.js';
import {isVouchedFor, secondOfArrival} from './otherPhones.js';
import {isShort} from './pieces.js';

// The box marks a dose spent when its lid opens, and keeps what phones tell it
// by due time. The app's verdict is the one that counts, so wherever the box
// may hold a mark, it is told what the dose really is.

/** A compartment's doses around now. One taken along is the box's again if the outing ends early. */
export function dosesOnBox(household, no, now) {
  const medicine = medicineIn(household, no);
  return medicine
    ? medicineDoses(
        household,
        medicine,
        now - WINDOW_LONGEST,
        now + DOSE_HORIZON,
      )
    : [];
}

export const markSlot = (no, due) => `dose${no}@${due}`;

/** A slot that is named by a time means nothing once that dose's window has closed. */
export const isOver = (slot, at) =>
  slot.split('@')[1] * SECOND + WINDOW_LONGEST <= at;

/** When each dose's lid last opened. One that was only ever forced had been spent before. */
const lastOpenings = perRecord(openings => {
  const times = new Map();
  for (const {no, mark, wasForced} of Object.values(openings)) {
    if (!mark) continue;
    const slot = markSlot(no, mark.due);
    const {t = 0, onlyForced = true} = times.get(slot) ?? {};
    times.set(slot, {
      t: Math.max(mark.t, t),
      onlyForced: onlyForced && wasForced,
    });
  }
  return times;
});

/** What the box should hold for a dose, as a slot; null if it needs telling nothing. */
export function markFor(household, no, dose, held) {
  const due = toSeconds(dose.dueAt);
  const slot = markSlot(no, due);
  const {t, onlyForced} = lastOpenings(household.openings).get(slot) ?? {};
  const opened = onlyForced && !dose.rev ? undefined : t;
  // Any mark from before a medicine came into its lid was another medicine's.
  const arrival = secondOfArrival(household, no);
  const cameLate = arrival * SECOND >= dose.dueAt - WINDOW_LEAD;
  if (!dose.rev && !opened && !held[slot] && !cameLate) return null;
  // Its former lid may hold another medicine by now, so that opening locks nothing here.
  const cause = household.openings[dose.report?.id];
  if (cause?.no && cause.no !== no && toSeconds(cause.at) > arrival)
    return null;
  // A mere look into the lid must not outrank a record that only another phone has.
  const isHandledElsewhere =
    !isRecorded(dose) &&
    ['quiet', 'done'].includes(held[slot]?.value) &&
    !isVouchedFor(household.box, slot, held[slot]);
  const rev = Math.max(
    dose.rev ?? 0,
    opened && !isHandledElsewhere ? opened + 1 : 0,
    arrival,
  );
  const quiet = isRecorded(dose) ? 'quiet' : 'due';
  const as = isFinished(dose) ? 'done' : quiet;
  const message = {op: 'dose', c: no, rev, due, as};
  if (dose.ringsAgainAt) message.ringAt = toSeconds(dose.ringsAgainAt);
  const undone = Math.max(
    opened ?? 0,
    toSeconds(dose.undoneAt ?? 0),
    cameLate ? arrival : 0,
  );
  if (undone && as !== 'done') message.undone = undone;
  if (isShort(dose)) message.left = dose.amount - dose.out;
  return {slot, rev, value: as, message, wasOpened: Boolean(opened)};
}
