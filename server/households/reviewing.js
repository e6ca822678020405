import {sql} from 'kysely';
import {MINUTE} from '../../domain/time.js';
import {reviewed} from './changing.js';
import {loadSeniors, saveSeniors, updateOf} from './store.js';

// Small enough that the API never waits long for its turn.
const BATCH = 200;

/** Marks missed doses and tells family, with every phone off. */
export function createReviewer({db, now, log}) {
  // One household that fails must not hold up the others.
  const failedAt = new Map();

  function tryReview(senior, at) {
    try {
      return updateOf(
        senior,
        reviewed(senior, senior.household, {now: at}),
        at,
      );
    } catch (error) {
      failedAt.set(senior.id, at);
      log.error(
        {error, seniorId: senior.id},
        'a household could not be reviewed',
      );
      return [];
    }
  }

  return function reviewBatch() {
    const at = now();
    for (const [id, failed] of failedAt)
      if (failed < at - MINUTE) failedAt.delete(id);
    return db.transaction().execute(async trx => {
      const due = await trx
        .selectFrom('seniors')
        .select('id')
        .where('reviewAt', '<=', at)
        .where('id', '<>', sql`all(${[...failedAt.keys()]})`)
        .orderBy('reviewAt')
        .limit(BATCH)
        .forUpdate()
        .skipLocked()
        .execute();
      if (due.length === 0) return {more: false};
      const seniors = await loadSeniors(
        trx,
        due.map(({id}) => ({id, since: at})),
      );
      await saveSeniors(
        trx,
        seniors.flatMap(senior => tryReview(senior, at)),
      );
      return {more: due.length === BATCH};
    });
  };
}
