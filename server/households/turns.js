import {setTimeout as pause} from 'node:timers/promises';
import {Mutex} from 'async-mutex';
import QuickLRU from 'quick-lru';
import {Refusal} from '../../domain/refusal.js';
import {HOUR, SECOND} from '../../domain/time.js';
import {judgeAside} from './aside.js';
import judge from './judging.js';

// One thread answers every family, so no account may have much of it. Work that is
// large, or whose account has been costly, is judged aside. And an account that has
// moved many bytes rests before its next turn. Everyday use meets neither.

/** The most bytes of a household, and of a request, that are judged on this thread. */
export const LARGE_HOUSEHOLD = 128 * 1024;
const LARGE_REQUEST = 8 * 1024;

const MOST_WAITING = 100;

// Each cost is paid off as time passes. An account may owe `allowed` ms.
const JUDGING = {owedPerMs: 100, allowed: 50 * SECOND, most: HOUR};
const MOVING = {
  freeBytes: LARGE_HOUSEHOLD,
  owedPerByte: 1 / 1000,
  allowed: 5 * SECOND,
  most: 10 * SECOND,
};

function createDebt({allowed, most}) {
  let paidAt = 0;
  return {
    add(owed) {
      const now = performance.now();
      paidAt = Math.min(Math.max(paidAt, now) + owed, now + most);
    },
    excess: () => paidAt - performance.now() - allowed,
  };
}

function createAccount() {
  const judging = createDebt(JUDGING);
  const moving = createDebt(MOVING);
  const lines = {reading: new Mutex(), writing: new Mutex()};
  let waiting = 0;

  function moved(bytes) {
    moving.add(Math.max(0, bytes - MOVING.freeBytes) * MOVING.owedPerByte);
  }

  return {
    moved,

    /** Runs `work` after this account's earlier work in that line, and its rest. */
    async inTurn(line, work) {
      if (waiting >= MOST_WAITING) throw new Refusal('tooFast', {minutes: 1});
      waiting++;
      try {
        return await lines[line].runExclusive(async () => {
          if (moving.excess() > 0)
            await pause(moving.excess(), null, {ref: false});
          return work();
        });
      } finally {
        waiting--;
      }
    },

    /** Does one of judging.js's tasks. */
    async judge(job, requestSize = 0) {
      const size = job.senior?.records.length ?? 0;
      const isCostly =
        size > LARGE_HOUSEHOLD ||
        requestSize > LARGE_REQUEST ||
        judging.excess() > 0;
      const {value, refusal, took} = await (isCostly ? judgeAside : judge)(job);
      judging.add(took * JUDGING.owedPerMs);
      moved(size + requestSize);
      if (refusal) throw Refusal.fromJSON(refusal);
      return value;
    },
  };
}

function oneForEach(create) {
  const made = new QuickLRU({maxSize: 5000});
  return key => {
    if (!made.has(key)) made.set(key, create());
    return made.get(key);
  };
}

export function createTurns() {
  const lineOf = oneForEach(() => new Mutex());
  return {
    accountOf: oneForEach(createAccount),
    /** Changes to one household take turns, so that none is judged twice. */
    atHousehold: (id, work) => lineOf(id).runExclusive(work),
  };
}
