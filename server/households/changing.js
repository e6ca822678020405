import {sql} from 'kysely';
import {readBatch, settleBatch} from '../../domain/authority.js';
import {requireAccess} from '../../domain/circle.js';
import {Refusal} from '../../domain/refusal.js';
import {review} from '../../domain/review.js';
import {messagesForNewNotices, queueMessages} from '../delivery/outbox.js';
import {loadHousehold, saveChanges} from './records.js';

const phoneHeardAt = sql`(
  select max(seen_at) from sessions join records member on member.id = user_id
  where member.senior_id = seniors.id and member.kind = 'members'
    and member.data ->> 'role' = 'self'
)`.as('phoneHeardAt');

/** Changes to one household take turns, so its versions commit in order. */
export const lockSenior = (trx, id) =>
  trx
    .selectFrom('seniors')
    .select(['id', 'version', 'reviewAt', phoneHeardAt])
    .where('id', '=', id)
    .forUpdate();

/** Loads a locked household, changes it, does its timed work and stores it. */
export async function changeHousehold(trx, senior, {now, ...reach}, change) {
  if (!senior) throw new Refusal('notFound');
  const since = Math.min(reach.since ?? now, senior.reviewAt);
  const before = await loadHousehold(trx, senior.id, {...reach, since});
  const {household, nextReviewAt} = review(await change(before), {
    now,
    since,
    phoneHeardAt: senior.phoneHeardAt,
  });
  const version = await saveChanges(
    trx,
    senior,
    before,
    household,
    nextReviewAt,
  );
  await queueMessages(trx, messagesForNewNotices(before, household), now);
  return {household, version};
}

/** As changeHousehold, for a change that is not one of a phone's writes. */
export async function changeHouseholdOf(trx, seniorId, now, change) {
  const senior = await lockSenior(trx, seniorId).executeTakeFirst();
  return changeHousehold(trx, senior, {now}, change);
}

async function settledWrites(trx, seniorId, ids, fingerprint) {
  const rows = await trx
    .selectFrom('writes')
    .select(['id', 'refusal', 'fingerprint'])
    .where('seniorId', '=', seniorId)
    .where('id', '=', sql`any(${ids})`)
    .execute();
  if (rows.some(row => row.fingerprint !== fingerprint)) {
    throw new Refusal('keyReused');
  }
  return new Map(rows.map(({id, refusal}) => [id, refusal]));
}

/** Applies writes in order, each once, however often they are sent. */
export async function applyWrites(trx, request) {
  const {seniorId, actorId, writes, now, fingerprint = null} = request;
  const batch = readBatch(writes, now);
  const senior = await lockSenior(trx, seniorId).executeTakeFirst();
  let results;
  const settle = async household => {
    requireAccess(household, actorId, now);
    const ids = writes.map(({id}) => id);
    const settled = await settledWrites(trx, seniorId, ids, fingerprint);
    const outcome = settleBatch(household, batch, {settled, actorId, now});
    const rows = [...outcome.fresh].map(([id, refusal]) => ({
      seniorId,
      id,
      fingerprint,
      refusal,
      at: now,
    }));
    if (rows.length > 0) await trx.insertInto('writes').values(rows).execute();
    ({results} = outcome);
    return outcome.household;
  };
  const reach = {now, since: batch.since, ids: batch.ids};
  return {...(await changeHousehold(trx, senior, reach, settle)), results};
}

export async function readHousehold(
  db,
  {seniorId, actorId, now, manages, ...reach},
) {
  const household = await loadHousehold(db, seniorId, reach);
  requireAccess(household, actorId, now, {manages});
  return household;
}
