import {MINUTE} from '../../domain/time.js';
import {changeHousehold, lockSenior} from './changing.js';

const BATCH = 100;

const reviewOne = (db, id, now) =>
  db.transaction().execute(async trx => {
    const senior = await lockSenior(trx, id)
      .where('reviewAt', '<=', now)
      .skipLocked()
      .executeTakeFirst();
    if (senior) await changeHousehold(trx, senior, {now}, same => same);
  });

/** Marks missed doses and tells family, with every phone off. */
export function createReviewer({db, now, log}) {
  // One household that fails must not hold up the others.
  const failedAt = new Map();
  return async function reviewBatch() {
    for (const [id, at] of failedAt) {
      if (at < now() - MINUTE) failedAt.delete(id);
    }
    const rows = await db
      .selectFrom('seniors')
      .select('id')
      .where('reviewAt', '<=', now())
      .orderBy('reviewAt')
      .limit(BATCH + failedAt.size)
      .execute();
    const due = rows.filter(({id}) => !failedAt.has(id));
    for (const {id} of due) {
      await reviewOne(db, id, now()).catch(error => {
        failedAt.set(id, now());
        log.error({error, seniorId: id}, 'a household could not be reviewed');
      });
    }
    return {more: due.length >= BATCH};
  };
}
