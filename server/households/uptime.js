import {MINUTE} from '../../domain/time.js';
import {runSql} from '../database/runSql.js';
import {LONGEST_WAIT_AFTER_OUTAGE} from './postponing.js';

const NOTED_EVERY = MINUTE;
const SHORTEST_OUTAGE = 5 * MINUTE;

// So that no statement meets its deadline.
const MOST_AT_ONCE = 10_000;

// An outage within the wait for an earlier one makes one long outage.
const POSTPONE = `
  update seniors set review_at = $3, postponed = jsonb_build_object(
    'since', least(review_at, (postponed ->> 'since')::bigint),
    'until', $3::bigint,
    'outage', jsonb_build_object(
      'from', coalesce((postponed #>> '{outage,from}')::bigint, $1::bigint),
      'until', $2::bigint))
  where id = any(array(select id from seniors where review_at < $3 limit ${MOST_AT_ONCE}))
    and review_at < $3
  returning 1`;

/**
 * Notes each minute that some server is at work. One that starts, or gets its
 * database back, after a gap in that gives the phones time to be heard.
 */
export function createUptime(db) {
  let noting = null;
  let notedAt = null;

  const note = (now, isBack) =>
    db.transaction().execute(async trx => {
      const [{aliveAt}] = await runSql(
        trx,
        'select * from uptime for update',
        [],
      );
      const gap = now - aliveAt;
      if (isBack && aliveAt > 0 && gap > SHORTEST_OUTAGE) {
        const until = now + Math.min(gap, LONGEST_WAIT_AFTER_OUTAGE);
        while ((await runSql(trx, POSTPONE, [aliveAt, now, until])).length > 0);
      }
      await runSql(trx, 'update uptime set alive_at = $1', [now]);
    });

  async function noteOnce(now) {
    const isBack = notedAt === null;
    notedAt = null;
    await note(now, isBack).finally(() => (noting = null));
    notedAt = now;
  }

  /** Must come before any review. */
  return async function noteAlive(now) {
    if (notedAt !== null && Math.abs(now - notedAt) < NOTED_EVERY) return;
    await (noting ??= noteOnce(now));
  };
}
