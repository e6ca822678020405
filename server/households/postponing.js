import {HOUR, MINUTE} from '../../domain/time.js';

// A household's review waits while a phone is known to hold news that the server
// lacks: between the batches of a long queue, and after an outage. The `postponed`
// column of a senior then holds:
//   since   the earliest moment that is unreviewed
//   until   when the review goes ahead in any case
//   outage  {from, until}, if it waits for the senior's phone after one
//   by      the user whose queue it waits for, otherwise
//   latest  the furthest that a queue can put `until`

/** No longer than a dose takes to be missed, so one due after an outage is told on time. */
export const LONGEST_WAIT_AFTER_OUTAGE = HOUR;
const WAIT_FOR_NEXT_BATCH = 2 * MINUTE;
const LONGEST_WAIT_FOR_QUEUE = 15 * MINUTE;

function forNextBatch(postponed, {actorId: by, now}) {
  const end = Math.max(now, postponed?.until ?? 0);
  const latest = postponed?.latest ?? end + LONGEST_WAIT_FOR_QUEUE;
  const until = Math.min(Math.max(end, now + WAIT_FOR_NEXT_BATCH), latest);
  return {...postponed, by, until, latest};
}

/**
 * What a review must wait for now, or else the outage that it must mention. `batch`
 * is the sync that this follows, if any: {actorId, isSenior, hasMore}.
 */
export function postponement({postponed}, {since, now}, batch) {
  const isAwaited = postponed?.outage
    ? batch?.isSenior
    : batch && batch.actorId === postponed?.by;
  if (isAwaited && !batch.hasMore) return {};
  const next = batch?.hasMore
    ? forNextBatch(postponed, {...batch, now})
    : postponed;
  return next?.until > now
    ? {postponed: {...next, since}}
    : {outage: postponed?.outage};
}
