import {dosesOfRuns, isOver} from './compartment.js';

// What each compartment command does. `slot` names what it sets, and `apply`
// returns the value that `state` reports for it.

const ALERT_SECONDS = 30;

const isTime = time => /^([01]\d|2[0-3]):[0-5]\d$/.test(time);
const isWhole = value => Number.isInteger(value) && value >= 0;
const isRun = run =>
  Array.isArray(run) && isWhole(run[0]) && /^[\da-f]{1,16}$/.test(run[1]);

export const BASIC_COMMANDS = {
  setSchedule: {
    slot: ({c}) => `plan${c}`,
    accepts: ({times}) => Array.isArray(times) && times.every(isTime),
    apply(compartment, {times}) {
      Object.assign(compartment, {
        times: [...times].sort(),
        dues: [],
        until: 0,
        limits: undefined,
      });
      return null;
    },
  },
  lock: {
    slot: ({c}) => `lock${c}`,
    accepts: ({on}) => typeof on === 'boolean',
    apply: (compartment, {on}) => (compartment.locked = on),
  },
  alert: {
    slot: ({c}) => `alert${c}`,
    accepts: () => true,
    apply(compartment, message, t) {
      compartment.alertUntil = t + ALERT_SECONDS;
      return null;
    },
  },
  setCount: {
    slot: ({c}) => `count${c}`,
    accepts: ({n}) => isWhole(n),
    apply(compartment, {n}) {
      compartment.count = n;
      return null;
    },
  },
};

export const FULL_COMMANDS = {
  ...BASIC_COMMANDS,
  plan: {
    slot: ({c}) => `plan${c}`,
    accepts: ({runs, until, id}) =>
      Array.isArray(runs) && runs.every(isRun) && isWhole(until) && isWhole(id),
    apply(compartment, {runs, until, id, limits}, t, features) {
      const doses = dosesOfRuns(runs);
      Object.assign(compartment, {
        dues: doses.map(([due]) => due),
        pills: Object.fromEntries(doses.filter(([, pills]) => pills)),
        until,
        times: [],
        limits: features.includes('limits') ? limits : undefined,
      });
      return id;
    },
  },
  dose: {
    slot: ({c, due}) => `dose${c}@${due}`,
    accepts: ({due, as}) =>
      isWhole(due) && ['due', 'quiet', 'done'].includes(as),
    apply({marks}, {due, as, ringAt, undone, left}, t) {
      const {lastOpened, ...known} = marks[due] ?? {};
      const isForgotten = (lastOpened ?? known.opened) <= undone;
      marks[due] =
        isForgotten || !marks[due]
          ? {as, ringAt, left}
          : {...known, lastOpened, as, ringAt};
      for (const old of Object.keys(marks))
        if (isOver(old, t)) delete marks[old];
      return as;
    },
  },
  refill: {
    slot: ({c}) => `refill${c}`,
    accepts: ({until}) => isWhole(until),
    apply: (compartment, {until}) => (compartment.refillUntil = until),
  },
};
