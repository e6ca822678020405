import {put} from '../household.js';
import {Refusal} from '../refusal.js';
import {CLOCK_TOLERANCE} from '../time.js';
import {
  COMPARTMENTS,
  changeBox,
  heldIn,
  medicineIn,
  requireBox,
  reviseSlot,
} from './compartments.js';
import {countDiffers} from './counts.js';
import {hearOpening} from './openings.js';

export function pairBox(household, {serial, firmware, basic}, {at, rev}) {
  if (household.box?.id === serial) {
    return changeBox(household, {firmware, basic});
  }
  const compartments = COMPARTMENTS.map(no => ({
    no,
    planRev: 0,
    countRev: medicineIn(household, no) ? rev : 0,
    lock: {on: false, at: 0, rev: 0},
    refill: null,
    alert: null,
    change: null,
    pillCount: 0,
    countDiffers: false,
  }));
  const box = {id: serial, firmware, basic, compartments, pairedRev: rev};
  const unheard = {battery: null, lastSyncAt: null, memory: null, held: {}};
  return {...household, box: {...box, ...unheard, pairedAt: at}};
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

function hearStatus(household, {batt, counts}, {at}) {
  const {box} = household;
  if (at < box.lastSyncAt) return household;
  return changeBox(household, {
    battery: batt,
    compartments: box.compartments.map((compartment, index) => ({
      ...compartment,
      pillCount: counts[index],
      countDiffers: countDiffers(household, compartment.no, counts[index], at),
    })),
  });
}

/**
 * `caughtUp` says that the box has handed over every opening up to now. Only
 * then does it count as heard from, since a later unheard spell starts at that moment.
 */
export function hearBoxEvents(household, write, context) {
  const {serial, events, caughtUp} = write;
  const box = requireSameBox(household, serial);
  const openings = events
    .filter(({ev}) => ev === 'opened')
    .sort((a, b) => a.t - b.t);
  const status = events.findLast(({ev}) => ev === 'status');
  let next = openings.reduce(
    (heard, event) => hearOpening(heard, event, context),
    household,
  );
  if (status) next = hearStatus(next, status, context);
  return caughtUp
    ? changeBox(next, {lastSyncAt: Math.max(box.lastSyncAt, context.at)})
    : next;
}

/** A connection has begun. Notes the spell in which openings may have been lost. */
export function greetBox(household, {serial, memory}, {at, writeId}) {
  const box = requireSameBox(household, serial);
  if (at < box.lastSyncAt) return household;
  const forgot = box.memory !== null && box.memory !== memory;
  const next = changeBox(household, {memory, held: forgot ? {} : box.held});
  if (!forgot && !(box.basic && box.memory)) return next;
  return put(next, 'openings', {
    id: `unheard-${writeId}`,
    verdict: 'unheard',
    cause: forgot ? 'reset' : 'away',
    fromAt: box.lastSyncAt ?? box.pairedAt,
    at,
  });
}

const RING_MEMORY = 24 * CLOCK_TOLERANCE;

/** Stores what the box confirmed. For each slot, the latest sighting wins. */
export function confirmSlots(household, {serial, held, seenAt}, {now}) {
  const box = requireSameBox(household, serial);
  const at = Math.min(seenAt, now + CLOCK_TOLERANCE);
  const kept = Object.entries(box.held).filter(
    ([slot, seen]) => !slot.startsWith('ring') || seen.at > at - RING_MEMORY,
  );
  const fresh = Object.entries(held)
    .filter(([slot]) => at >= (box.held[slot]?.at ?? 0))
    .map(([slot, seen]) => [slot, {...seen, at}]);
  const merged = Object.fromEntries([...kept, ...fresh]);
  return changeBox(household, {
    held: merged,
    compartments: box.compartments.map(compartment =>
      heldIn(merged, `alert${compartment.no}`).rev >= compartment.alert?.rev
        ? {...compartment, alert: null}
        : compartment,
    ),
  });
}
