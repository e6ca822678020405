import {sql} from 'kysely';
import {MINUTE} from '../../domain/time.js';
import {judgeAside, reviewManyAside} from './aside.js';
import reviewMany from './reviewMany.js';
import {loadSeniors, savePacked, saveSeniors} from './store.js';
import {LARGE_HOUSEHOLD} from './turns.js';
import {updateOf} from './updates.js';

// A batch ends at whichever of these comes first. It holds its households' locks.
const MOST_HOUSEHOLDS = 200;
const MOST_BYTES = 2 * 1024 * 1024;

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

  function noteFailure({id: seniorId, error}) {
    failedAt.set(seniorId, now());
    if (!stopping.aborted)
      log.error({error, seniorId}, 'a household could not be reviewed');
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
    const isBacklog = due.length === MOST_HOUSEHOLDS || bytes > MOST_BYTES;
    const reviewThere = isBacklog ? reviewManyAside : reviewMany;
    const {toSave, failures} = await reviewThere({seniors, now: at});
    failures.forEach(noteFailure);
    await savePacked(trx, toSave);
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
        const updates = await judgeAside(
          {task: 'review', senior, now: at},
          stopping,
        )
          .then(({value}) => [updateOf(senior, value, at)])
          .catch(error => {
            noteFailure({id: senior.id, error});
            return [];
          });
        await saveSeniors(db, updates);
      });
      return {more: true};
    },
  };
}
