import {setImmediate as nextTurn} from 'node:timers/promises';
import {sql} from 'kysely';
import {MINUTE} from '../../domain/time.js';
import {judgeAside} from './aside.js';
import judge from './judging.js';
import {loadSeniors, saveSeniors, updateOf} from './store.js';
import {LARGE_HOUSEHOLD} from './turns.js';

// A batch ends at whichever of these comes first. It holds its households' locks.
const MOST_HOUSEHOLDS = 200;
const MOST_BYTES = 2 * 1024 * 1024;
const MOST_JUDGING = 200;

/** Requests get their turn after this many milliseconds of judging. */
const SLICE = 10;

/**
 * Marks missed doses and tells family, with every phone off. Large households
 * have a job of their own, so that no other waits for one.
 */
export function createReviewer({db, store, now, log}, stopping) {
  // One household that fails must not hold up the others.
  const failedAt = new Map();

  function dueIn(database, at) {
    for (const [id, failed] of failedAt)
      if (failed < at - MINUTE) failedAt.delete(id);
    return database
      .selectFrom('seniors')
      .select(['id', 'size'])
      .where('reviewAt', '<=', at)
      .where('id', '<>', sql`all(${[...failedAt.keys()]})`);
  }

  async function tryReview(judgeThere, senior, at) {
    try {
      const {value, took} = await judgeThere(
        {task: 'review', senior, now: at},
        stopping,
      );
      return {took, updates: [updateOf(senior, value, at)]};
    } catch (error) {
      failedAt.set(senior.id, now());
      if (!stopping.aborted) {
        const seniorId = senior.id;
        log.error({error, seniorId}, 'a household could not be reviewed');
      }
      return {took: 0, updates: []};
    }
  }

  async function reviewSmall(trx, at) {
    const due = await dueIn(trx, at)
      .where('size', '<=', sql.lit(LARGE_HOUSEHOLD))
      .orderBy('reviewAt')
      .limit(MOST_HOUSEHOLDS)
      .forUpdate()
      .skipLocked()
      .execute();
    if (due.length === 0) return {more: false};
    let bytes = 0;
    const seniors = await loadSeniors(
      trx,
      due
        .filter(({size}) => (bytes += size) <= MOST_BYTES)
        .map(({id}) => ({id, now: at})),
    );
    const updates = [];
    let [spent, sliceEnd] = [0, SLICE];
    for (const senior of seniors) {
      const reviewed = await tryReview(judge, senior, at);
      updates.push(...reviewed.updates);
      spent += reviewed.took;
      if (spent > MOST_JUDGING) break;
      if (spent < sliceEnd) continue;
      sliceEnd = spent + SLICE;
      await nextTurn();
    }
    await saveSeniors(trx, updates);
    return {more: true};
  }

  return {
    async reviewBatch() {
      const at = now();
      await store.noteAlive(at);
      return db.transaction().execute(trx => reviewSmall(trx, at));
    },

    /** The smallest first. It takes no lock, which would hold the embedded database. */
    async reviewLarge() {
      await store.noteAlive(now());
      const due = await dueIn(db, now())
        .where('size', '>', sql.lit(LARGE_HOUSEHOLD))
        .orderBy('size')
        .limit(1)
        .executeTakeFirst();
      if (!due) return {more: false};
      await store.atHousehold(due.id, async () => {
        const at = now();
        const [senior] = await loadSeniors(db, [{id: due.id, now: at}]);
        if (!senior) return;
        const {updates} = await tryReview(judgeAside, senior, at);
        await saveSeniors(db, updates);
      });
      return {more: true};
    },
  };
}
