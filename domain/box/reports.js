import {put} from '../household.js';
import {Refusal} from '../refusal.js';
import {CLOCK_TOLERANCE, HOUR} from '../time.js';
import {
  COMPARTMENTS,
  changeBox,
  compartmentOf,
  heldIn,
  medicineIn,
  requireBox,
  reviseSlot,
} from './compartments.js';
import {hearCount} from './counts.js';
import {isOver} from './marks.js';
import {hearOpening} from './openings.js';
import {hasEveryOpening, listPhone, noteRead} from './phones.js';
import {isPlanWaiting} from './plan.js';

export function pairBox(household, write, {at, rev}) {
  const {serial, firmware, basic, counts, keepsLimits} = write;
  const model = {firmware, basic, counts, keepsLimits};
  if (household.box?.id === serial) return changeBox(household, model);
  const compartments = COMPARTMENTS.map(no => ({
    no,
    planRev: 0,
    countRev: medicineIn(household, no) ? rev : 0,
    lock: {on: false, at: 0, rev: 0},
    handling: {spans: [], rev: 0},
    move: null,
    emptiedAt: at,
    alert: null,
    change: null,
    pillCount: 0,
    countDiffers: false,
    isLossAnnounced: false,
  }));
  const box = {
    ...{id: serial, ...model, compartments, pairedAt: at, pairedRev: rev},
    ...{battery: null, lastSyncAt: null, memory: null, held: {}, phones: {}},
    resetAt: null,
    isBlank: false,
    announced: {battery: null, contact: null, resetAt: null},
  };
  return {...household, box};
}

export const forgetBox = (household, {serial}) =>
  household.box?.id === serial ? {...household, box: null} : household;

/** Makes this household's settings newer than any that the box holds. */
export const resendToBox = (household, write, {rev}) =>
  COMPARTMENTS.reduce(
    (next, no) => reviseSlot(next, no, 'planRev', rev),
    changeBox(household, {pairedRev: rev}),
  );

function requireSameBox(household, serial) {
  const box = requireBox(household);
  if (serial && serial !== box.id) throw new Refusal('otherBox');
  return box;
}

function hearStatus(household, {batt, counts}, {caughtUp, acks}, context) {
  if (context.at < household.box.lastSyncAt) return household;
  const isWhole = caughtUp && hasEveryOpening(household, acks);
  return COMPARTMENTS.reduce(
    (next, no) => hearCount(next, no, counts[no - 1], isWhole, context),
    changeBox(household, {battery: batt, ...(acks && {acks})}),
  );
}

/**
 * `caughtUp` says that the box has handed over every opening up to now. Only
 * then does it count as heard from, since a later unheard spell starts at that moment.
 */
export function hearBoxEvents(household, write, context) {
  const {serial, events, caughtUp, phoneId} = write;
  const box = requireSameBox(household, serial);
  const openings = events
    .filter(({ev}) => ev === 'opened')
    .sort((a, b) => a.t - b.t);
  const status = events.findLast(({ev}) => ev === 'status');
  let next = openings.reduce(
    (heard, event) => hearOpening(heard, event, context),
    household,
  );
  if (openings.length > 0) next = noteRead(next, phoneId, context);
  if (status) next = hearStatus(next, status, write, context);
  return caughtUp
    ? changeBox(next, {lastSyncAt: Math.max(box.lastSyncAt, context.at)})
    : next;
}

/** A connection has begun. Notes the spell in which openings may have been lost. */
export function greetBox(household, write, context) {
  const {serial, memory} = write;
  const {at, writeId} = context;
  const box = requireSameBox(household, serial);
  const forgot = box.memory !== null && box.memory !== memory;
  // A greeting from before a factory reset must not make its key count again.
  if (at < box.resetAt && box.phones[write.phoneId]?.hasLeft) return household;
  if (at < box.lastSyncAt) return listPhone(household, write, false, context);
  const lost = forgot && {held: {}, resetAt: at, isBlank: true};
  const next = changeBox(listPhone(household, write, forgot, context), {
    memory,
    ...lost,
  });
  if (!forgot && !(box.basic && box.memory)) return next;
  return put(next, 'openings', {
    id: `unheard-${writeId}`,
    verdict: 'unheard',
    cause: forgot ? 'reset' : 'away',
    fromAt: box.lastSyncAt ?? box.pairedAt,
    at,
  });
}

/**
 * A phone's sighting of its own plan follows the writes that made it. If the household's
 * is still older, those were refused or came to nothing, and any phone may replace it.
 */
const outrankOwnPlans = (household, held) =>
  COMPARTMENTS.reduce((next, no) => {
    const {rev, isOwn} = heldIn(held, `plan${no}`);
    return isOwn && rev > compartmentOf(next, no).planRev
      ? reviseSlot(next, no, 'planRev', rev + 1)
      : next;
  }, household);

function latestSighting(known, {rev, value, isOwn}, at) {
  const isSame = known?.rev === rev && known.value === value;
  if (!isSame && at < known?.at) return known;
  const isVouched = isOwn || (isSame && known.isVouched);
  return {
    rev,
    value,
    at: Math.max(at, known?.at ?? 0),
    ...(isVouched && {isVouched}),
  };
}

/** Stores what the box confirmed. For each slot, the latest sighting wins. */
export function confirmSlots(start, {serial, held, seenAt}, {now}) {
  requireSameBox(start, serial);
  const household = outrankOwnPlans(start, held);
  const {box} = household;
  const at = Math.min(seenAt, now + CLOCK_TOLERANCE);
  // A phone that was offline may tell of what the box has since forgotten.
  if (at < box.resetAt) return household;
  const kept = Object.entries(box.held).filter(
    ([slot]) => !isOver(slot, at - HOUR),
  );
  const fresh = Object.entries(held).map(([slot, seen]) => [
    slot,
    latestSighting(box.held[slot], seen, at),
  ]);
  const merged = Object.fromEntries([...kept, ...fresh]);
  return changeBox(household, {
    held: merged,
    isBlank:
      box.isBlank &&
      COMPARTMENTS.some(no => isPlanWaiting({...box, held: merged}, no)),
    compartments: box.compartments.map(compartment =>
      heldIn(merged, `alert${compartment.no}`).rev >= compartment.alert?.rev
        ? {...compartment, alert: null}
        : compartment,
    ),
  });
}
