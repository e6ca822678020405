import {changesBetween, withChanges} from '../../domain/household.js';
import {Refusal} from '../../domain/refusal.js';
import {MOST_WRITES_AT_ONCE} from '../../domain/writes.js';
import {judgeAside} from './aside.js';
import judge from './judging.js';
import {householdOf} from './outcome.js';
import {storeIn} from './store.js';
import {hasIssued, updateOf} from './updates.js';
import {LARGE_HOUSEHOLD} from './turns.js';

const LOG_OF_WRITE = {saveReading: 'readings', saveMilestone: 'milestones'};

async function loadSenior(store, scope) {
  const senior = await store.load(scope);
  if (!senior) throw new Refusal('notFound');
  return senior;
}

/** Returns null if the household changed meanwhile. */
async function attempt(store, scope, outcomeFor) {
  const senior = await loadSenior(store, scope);
  const outcome = await outcomeFor(senior);
  const update = updateOf(senior, outcome, scope.now);
  if (update.isNeeded && !(await store.save(update))) return null;
  return {
    ...outcome,
    loadedVersion: senior.version,
    version: update.version,
    skippedVersions: update.skipped_versions,
  };
}

async function attemptUnderLock(trx, scope, outcomeFor) {
  await trx
    .selectFrom('seniors')
    .select('id')
    .where('id', '=', scope.id)
    .forUpdate()
    .execute();
  return attempt(storeIn(trx), scope, outcomeFor);
}

/** Changes a household as part of a larger transaction. */
export const changeHousehold = (trx, id, now, change) =>
  attemptUnderLock(trx, {id, now}, async senior => {
    const before = householdOf(senior);
    const changes = changesBetween(before, change(before));
    const isLarge = senior.records.length > LARGE_HOUSEHOLD;
    const job = {task: 'review', senior, now, changes};
    const {value} = await (isLarge ? judgeAside : judge)(job);
    return {...value, household: withChanges(before, value.changes)};
  });

/**
 * Applies writes in order, each once, however often they are sent. With a `view`,
 * the answer has what it has `shown`. `sync` is given for a phone's queue.
 */
export async function applyWrites({db, store}, request) {
  const {seniorId: id, actorId, writes, now, fingerprint = null} = request;
  const {view, sync} = request;
  const account = store.accountOf(actorId);
  // An older app does not say, but fills each batch except the last.
  const hasMore = sync?.hasMore ?? writes.length === MOST_WRITES_AT_ONCE;
  // A server that cannot store can still say what it holds.
  await store.noteAlive(now).catch(error => {
    if (writes.length > 0) throw error;
  });

  return account.inTurn('writing', async () => {
    const size = JSON.stringify(writes).length;
    const batch = await account.judge({task: 'read', writes, now}, size);
    const scope = {
      id,
      now,
      since: batch.since,
      ids: batch.ids,
      writeIds: writes.map(write => write.id),
      logs: [
        ...new Set(
          batch.entries.flatMap(({write}) => LOG_OF_WRITE[write?.type] ?? []),
        ),
      ],
    };
    async function outcomeFor(senior) {
      const outcome = await account.judge(
        {
          ...{task: 'write', senior, batch, actorId, now, fingerprint, view},
          sync: sync && {hasMore},
        },
        size,
      );
      // Only now, since a stranger must not learn that the household exists.
      if (sync?.putsBack && !hasIssued(senior, sync.knownVersion))
        throw new Refusal('restored');
      return outcome;
    }
    // Two servers rarely meet at a household, so a lock is taken only after losing.
    return store.atHousehold(
      id,
      async () =>
        (await attempt(store, scope, outcomeFor)) ??
        db
          .transaction()
          .execute(trx => attemptUnderLock(trx, scope, outcomeFor)),
    );
  });
}

/** One of views.js, by default the household itself. */
export function readHousehold(store, request) {
  const {seniorId: id, actorId, now, manages, since, until} = request;
  const {view = {name: 'household'}} = request;
  const account = store.accountOf(actorId);
  return account.inTurn('reading', async () => {
    const senior = await loadSenior(store, {id, now, since, until});
    return account.judge({task: 'view', senior, actorId, now, manages, view});
  });
}
