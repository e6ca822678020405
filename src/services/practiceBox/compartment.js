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

export const duesOfRuns = runs =>
  runs
    .flatMap(([first, hex]) =>
      [...hex]
        .flatMap(digit => [...parseInt(digit, 16).toString(2).padStart(4, '0')])
        .flatMap((bit, day) => (bit === '1' ? first + day * DAY : [])),
    )
    .sort((a, b) => a - b);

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
  const {as = 'due', ringAt = due} = compartment.marks[due] ?? {};
  const stopsAt = Math.max(due + HOUR, ringAt + 10 * MINUTE);
  return as === 'due' && t >= ringAt && t < stopsAt;
}

export const hasPlan = ({until, times}, t) => t < until || times.length > 0;

export const isOver = (due, t) => t >= Number(due) + 4 * HOUR;
