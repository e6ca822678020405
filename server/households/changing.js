import {readBatch, settleBatch} from '../../domain/authority.js';
import {requireAccess} from '../../domain/circle.js';
import {Refusal} from '../../domain/refusal.js';
import {mayNeedReview, review} from '../../domain/review.js';
import {createStore, updateOf} from './store.js';

async function loadSenior(store, id, scope) {
  const senior = await store.load({id, ...scope});
  if (!senior) throw new Refusal('notFound');
  return senior;
}

/** The household after its timed work, with when that is next needed. */
export const reviewed = (
  {reviewAt, phoneHeardAt},
  household,
  {now, since = now},
) => review(household, {now, since: Math.min(since, reviewAt), phoneHeardAt});

/** Returns null if the household changed meanwhile. */
async function attempt(store, seniorId, {now, ...scope}, change) {
  const senior = await loadSenior(store, seniorId, {since: now, ...scope});
  const changed = change(senior);
  const outcome =
    changed.isRoutine && senior.reviewAt > now
      ? {...changed, nextReviewAt: senior.reviewAt}
      : {
          ...changed,
          ...reviewed(senior, changed.household, {now, since: scope.since}),
        };
  const update = updateOf(senior, outcome, now);
  if (update.isNeeded && !(await store.save(update))) return null;
  return {
    ...outcome,
    version: update.version,
    skippedVersions: update.skipped_versions,
  };
}

async function attemptInTurn(trx, seniorId, ...rest) {
  await trx
    .selectFrom('seniors')
    .select('id')
    .where('id', '=', seniorId)
    .forUpdate()
    .execute();
  return attempt(createStore(trx), seniorId, ...rest);
}

/** Changes a household as part of a larger transaction. */
export const changeHousehold = (trx, seniorId, now, change) =>
  attemptInTurn(trx, seniorId, {now}, ({household}) => ({
    household: change(household),
  }));

/** Applies writes in order, each once, however often they are sent. */
export async function applyWrites({db, store}, request) {
  const {seniorId, actorId, writes, now, fingerprint = null} = request;
  const batch = readBatch(writes, now);
  const scope = {
    now,
    since: batch.since,
    ids: batch.ids,
    writeIds: writes.map(({id}) => id),
  };

  // These come every few minutes and can safely be repeated, so are not logged.
  const signsOfLife = new Set(
    batch.entries
      .filter(({write}) => write?.events?.every(({ev}) => ev === 'status'))
      .map(({id}) => id),
  );

  function settle({household: before, settled: rows}) {
    requireAccess(before, actorId, now);
    if (rows.some(row => row.fingerprint !== fingerprint))
      throw new Refusal('keyReused');
    const settled = new Map(rows.map(({id, refusal}) => [id, refusal]));
    const {household, results, fresh} = settleBatch(before, batch, {
      settled,
      actorId,
      now,
    });
    return {
      household,
      results,
      isRoutine: !mayNeedReview(before, writes),
      writes: [...fresh]
        .filter(([id]) => !signsOfLife.has(id))
        .map(([id, refusal]) => ({id, fingerprint, refusal})),
    };
  }

  // Two writers rarely meet, so a lock is taken only after losing to one.
  return (
    (await attempt(store, seniorId, scope, settle)) ??
    db.transaction().execute(trx => attemptInTurn(trx, seniorId, scope, settle))
  );
}

export async function readHousehold(
  store,
  {seniorId, actorId, now, manages, ...scope},
) {
  const {household} = await loadSenior(store, seniorId, scope);
  requireAccess(household, actorId, now, {manages});
  return household;
}
