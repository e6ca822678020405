import {compartmentView} from '../../domain/box/view.js';

// The checks that hold at every moment. Each returns what it found wrong.

const MINUTE = 60_000;
const SHOWN_AS_LOCKED = ['locked', 'released', 'refilling'];

const same = (a, b) => `${a?.times} ${a?.days}` === `${b?.times} ${b?.days}`;
const when = at => new Date(at).toISOString();

/** The server can refuse an unlock that a phone allowed. It is then taken back. */
export const wasRefused = (handsets, writtenAt) =>
  handsets.some(({senior}) =>
    senior.copy.state.get().refusals.some(({at}) => at === writtenAt),
  );

/** Notes a command that the box obeyed, and checks that it is not an old one. */
export function judgeCommand({record, box}, handset, {op, c, on}) {
  const compartment = record.compartments[c];
  if (op === 'lock') {
    if (on) compartment.unlockKnownTo = new Set();
    else record.noteUnlockKnown(c, handset);
    const {at} = handset.household.box.compartments[c - 1].lock;
    const isOlder =
      at < compartment.toldLock &&
      !box.data.isBasic &&
      !wasRefused([handset], compartment.toldLock);
    compartment.toldLock = at;
    return isOlder
      ? [`an older lock choice for ${c} replaced a newer one`]
      : [];
  }
  if (op !== 'plan' && op !== 'setSchedule') return [];
  // The schedule confirmed is the one that the sending phone was showing.
  const latest = Object.values(handset.household.medicines)
    .find(({prescriptions}) => prescriptions[0].compartment === c)
    ?.prescriptions.at(-1);
  const shown = latest?.compartment === c ? latest.schedules[0] : undefined;
  const told = compartment.schedules.findLast(
    ({schedule, at}) => at <= latest.fromAt && same(schedule, shown),
  );
  const isOlder = told?.at < compartment.told?.at && !box.data.isBasic;
  compartment.told = told && {
    ...told,
    toldAt: record.now(),
    offset: box.data.offset,
  };
  return isOlder ? [`an older schedule for ${c} replaced a newer one`] : [];
}

/** A day on which the schedule changed, or on which an old one was followed. */
export function isMixedDay(record, c, {doses, at}, date) {
  const followsOld = ({c: no, due}) =>
    no === c &&
    due &&
    record.dateOf(due) === date &&
    !doses.some(dose => dose.due === due);
  return (
    date <= record.dateOf(at) ||
    record.taps.some(followsOld) ||
    record.openings.some(followsOld)
  );
}

/** A weekly dose that was taken on its old day may be withheld on its next new one. */
function wasTakenOnOldDay(record, c, {schedule, doses}, dose) {
  const isOld = ({c: no, due}) =>
    no === c &&
    due < dose.due &&
    due > dose.due - 6.5 * 24 * 60 * MINUTE &&
    !doses.some(one => one.due === due);
  const takes = record.taps.filter(({type}) => ['taken', 'yes'].includes(type));
  return (
    schedule.days.length === 1 && [...takes, ...record.openings].some(isOld)
  );
}

function judgeRinging({record, box}, c, boxAt) {
  const {told, schedules} = record.compartments[c];
  if (!box.isRingingForDose(c)) return [];
  const rings = ({due}) => boxAt >= due && boxAt < due + 70 * MINUTE;
  const explains = ({doses}) =>
    doses.some(dose => rings(dose) && isMixedDay(record, c, told, dose.date));
  // A basic box keeps its offset from UTC until a phone is near.
  const shift = box.data.isBasic ? [0, 60, -60] : [0];
  const isRight =
    told?.schedule &&
    (told.doses.some(({due}) =>
      shift.some(by => rings({due: due + by * MINUTE})),
    ) ||
      (!box.data.isBasic && schedules.some(explains)));
  return isRight
    ? []
    : [`${c} rings at ${when(boxAt)}, against its confirmed schedule`];
}

function judgeWindow({record, box}, c, boxAt) {
  const {told} = record.compartments[c];
  const dose = told?.doses.find(
    ({opens, closes}) => opens <= boxAt && boxAt < closes,
  );
  if (!dose || box.data.isBasic || isMixedDay(record, c, told, dose.date))
    return [];
  const taps = record.taps.filter(tap => tap.c === c && tap.due === dose.due);
  const has = (...types) => taps.some(({type}) => types.includes(type));
  const openings = record.openings.filter(
    opening =>
      opening.c === c &&
      opening.boxAt >= dose.opens &&
      opening.boxAt < dose.closes,
  );
  if (openings.length === 0 && wasTakenOnOldDay(record, c, told, dose))
    return [];
  const name = `the dose of ${c} due ${when(dose.due)}`;
  if (openings.length === 0 && !has('skipped', 'yes')) {
    const shouldRing =
      taps.length === 0 && boxAt >= dose.due && boxAt < dose.due + 60 * MINUTE;
    return [
      box.isLocked(c) && `${name} is withheld`,
      shouldRing && !box.isRinging(c) && `${name} does not ring`,
    ];
  }
  const wasReleased = openings.some(
    ({at, due}) => due === dose.due && !(at <= record.memoryLostAt),
  );
  const mustHold =
    box.compartment(c).locked && box.data.battery > 5 && !box.isRefilling(c);
  if (!wasReleased || has('undo')) return [];
  return [
    mustHold && !box.isLocked(c) && `${name} is released twice`,
    box.isRingingForDose(c) && `${name} rings after it was opened`,
  ];
}

function judgeScreen({record, box, now}, handset, c) {
  if (!handset.household?.box) return [];
  const isCaughtUp =
    handset.senior.box.state.get().isConnected && !box.data.isBasic;
  if (isCaughtUp && !box.compartment(c).locked)
    record.noteUnlockKnown(c, handset);
  const {unlockKnownTo} = record.compartments[c];
  if (unlockKnownTo !== 'all' && !unlockKnownTo.has(handset)) return [];
  const {lock} = compartmentView(handset.household, c, now());
  return SHOWN_AS_LOCKED.includes(lock)
    ? [`${handset.name} claims an unconfirmed lock on ${c}`]
    : [];
}

export function judgeMoment(world) {
  const boxAt = world.box.time * 1000;
  return world.numbers
    .flatMap(c => [
      ...judgeRinging(world, c, boxAt),
      ...judgeWindow(world, c, boxAt),
      ...world.handsets.flatMap(handset => judgeScreen(world, handset, c)),
    ])
    .filter(Boolean);
}
