import {
  CONTEXT_NEEDED,
  readBatch,
  settleBatch,
} from '../../domain/authority.js';
import {requireAccess} from '../../domain/circle.js';
import {DAYS_TO_CORRECT} from '../../domain/doses/timeline.js';
import {
  EMPTY_HOUSEHOLD,
  changesBetween,
  instantOfRecord,
} from '../../domain/household.js';
import {SENIOR} from '../../domain/notices.js';
import {Refusal} from '../../domain/refusal.js';
import {DAY} from '../../domain/time.js';
import {scopeOf} from '../../domain/writes.js';
import {householdOf, outcomeOf, outcomeOfReview} from './outcome.js';
import {VIEWS} from './views.js';

// All that the server asks of the rules. Only plain data goes in and comes out,
// so that costly work can be done on another thread (see turns.js).

/** A load takes all of the recent history, and at most MOST_OLD_RECORDS from before it. */
export const RECENT = (DAYS_TO_CORRECT + 2) * DAY + CONTEXT_NEEDED;
export const MOST_OLD_RECORDS = 15_000;

/** A write is never judged on a part of the history that it is about. */
function withinReach(batch, household, now) {
  const isOld = since => since - CONTEXT_NEEDED < now - RECENT;
  if (!isOld(batch.since)) return batch;
  const old = changesBetween(EMPTY_HOUSEHOLD, household).filter(
    record => (instantOfRecord(record) ?? now) < now - RECENT,
  );
  if (old.length < MOST_OLD_RECORDS) return batch;
  const values = {context: 'history', most: DAYS_TO_CORRECT};
  const refusal = new Refusal('tooOld', values).toJSON();
  const entries = batch.entries.map(({id, write, ...entry}) =>
    write && isOld(scopeOf(write, now).since)
      ? {id, refusal}
      : {id, write, ...entry},
  );
  return {...batch, entries};
}

// These come every few minutes and can safely be repeated, so are not logged.
const isSignOfLife = ({write}) =>
  write?.events?.every(({ev}) => ev === 'status');

const seen = (household, view, now) => VIEWS[view.name](household, view, now);

const TASKS = {
  read: ({writes, now}) => readBatch(writes, now),

  write({senior, batch, actorId, now, fingerprint, sync, view}) {
    const before = householdOf(senior);
    requireAccess(before, actorId, now);
    if (senior.settled.some(row => row.fingerprint !== fingerprint))
      throw new Refusal('keyReused');
    const settled = new Map(senior.settled.map(row => [row.id, row.refusal]));
    const applied = settleBatch(before, withinReach(batch, before, now), {
      settled,
      actorId,
      now,
    });
    const {results, fresh} = applied;
    const {household, outcome} = outcomeOf(
      senior,
      before,
      applied.household,
      {now, since: batch.since},
      sync && {
        actorId,
        isSenior: SENIOR(before.members[actorId]),
        hasMore: sync.hasMore,
      },
    );
    const unlogged = batch.entries.filter(isSignOfLife).map(({id}) => id);
    return {
      ...outcome,
      results,
      writes: [...fresh]
        .filter(([id]) => !unlogged.includes(id))
        .map(([id, refusal]) => ({id, fingerprint, refusal})),
      shown:
        view && !results.some(({refusal}) => refusal)
          ? seen(household, view, now)
          : null,
    };
  },

  review: outcomeOfReview,

  view({senior, actorId, now, manages, view}) {
    const household = householdOf(senior);
    requireAccess(household, actorId, now, {manages});
    return seen(household, view, now);
  },
};

/** Returns {value} or {refusal}, and how many milliseconds it `took`. */
export default function judge({task, ...input}) {
  const startedAt = performance.now();
  const timed = answer => ({...answer, took: performance.now() - startedAt});
  try {
    return timed({value: TASKS[task](input)});
  } catch (error) {
    if (error instanceof Refusal) return timed({refusal: error.toJSON()});
    throw error;
  }
}
