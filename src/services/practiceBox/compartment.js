// One compartment of the stand-in's firmware, written from docs/box-protocol.md.
// It shares no code with the app's scheduling, so that it can disagree with it.
// Times are seconds on the box's own clock.

const MINUTE = 60;
const HOUR = 3600;
const DAY = 86400;

export const emptyCompartment = () => ({
  dues: [],
  until: 0,
  times: [],
  marks: {},
  locked: false,
  count: 0,
  alertUntil: 0,
  refillUntil: 0,
});

/** Each dose of a plan as [due, pills], the earliest first. */
export const dosesOfRuns = runs =>
  runs
    .flatMap(([first, hex, pills]) =>
      [...hex]
        .flatMap(digit => [...parseInt(digit, 16).toString(2).padStart(4, '0')])
        .flatMap((bit, day) =>
          bit === '1' ? [[first + day * DAY, pills]] : [],
        ),
    )
    .sort(([a], [b]) => a - b);

function duesOfTimes(times, t, offset) {
  const midnight = t - ((t + offset) % DAY);
  return [-DAY, 0, DAY].flatMap(shift =>
    times.map(time => {
      const [hours, minutes] = time.split(':');
      return midnight + shift + hours * HOUR + minutes * MINUTE;
    }),
  );
}

/** The due time whose window holds `t`. */
export function dueAt({dues, times}, t, offset) {
  const list = times.length > 0 ? duesOfTimes(times, t, offset) : dues;
  const after = list.find(due => due > t) ?? Infinity;
  const before = list.findLast(due => due <= t) ?? -Infinity;
  if (t - before < after - t) return t < before + 4 * HOUR ? before : undefined;
  return t >= after - 30 * MINUTE ? after : undefined;
}

const isSpent = (mark = {}) => mark.as === 'done' || mark.opened !== undefined;

export const isReleased = (compartment, due) =>
  due !== undefined && !isSpent(compartment.marks[due]);

export function isCalling(compartment, due, t) {
  if (!isReleased(compartment, due)) return false;
  const {as = 'due', ringAt = due, isBegun} = compartment.marks[due] ?? {};
  const stopsAt = Math.max(due + HOUR, ringAt + 10 * MINUTE);
  return as === 'due' && !isBegun && t >= ringAt && t < stopsAt;
}

/** A lid closed on fewer pills than its dose needs. */
export const isUnfinished = (compartment, due) =>
  isReleased(compartment, due) && compartment.marks[due]?.left > 0;

export function isWithinLimits({limits, ownDoses = []}, t) {
  if (!limits) return false;
  const doses = [
    ...limits.taken,
    ...ownDoses.filter(([at]) => at > limits.seen),
  ];
  const inLastDay = doses.reduce(
    (sum, [at, pills]) => sum + (at > t - DAY ? pills : 0),
    0,
  );
  return (
    doses.every(([at]) => t >= at + limits.gap) &&
    (!limits.most || inLastDay < limits.most)
  );
}

/** Notes that a lid has opened for a dose. Returns whether that is what spent it. */
export function spend(compartment, due, t) {
  const wasReleased = isReleased(compartment, due);
  compartment.marks[due] = {
    ...compartment.marks[due],
    opened: t,
    lastOpened: t,
  };
  return wasReleased;
}

/** A box that counts takes that back if the lid closes on too few pills. */
export function countTowards(compartment, due, out) {
  const mark = compartment.marks[due];
  const needed = mark?.left ?? compartment.pills?.[due];
  if (!mark || !needed) return;
  mark.left = needed - Math.max(out, 0);
  mark.isBegun ||= out > 0;
  if (mark.left > 0) mark.opened = undefined;
}

export const hasPlan = ({until, times}, t) => t < until || times.length > 0;

export const isOver = (due, t) => t >= Number(due) + 4 * HOUR;
