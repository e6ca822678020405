import {sql} from 'kysely';
import {PHONE_HISTORY, instantOfRecord} from '../../domain/household.js';
import {Refusal} from '../../domain/refusal.js';
import {withLostRecords} from '../../domain/restore/puttingBack.js';
import {say} from '../../domain/wording/say.js';
import {deletedAmong} from '../accounts/puttingBack.js';
import {isSameSeal, sealOfRecord, sealOfVersion} from '../seals.js';
import {postponement} from './postponing.js';

// Records go back under their old versions, so that a phone with newer ones can
// still replace them. Other phones would not hear of such records, so the
// versions that they may hold are skipped too, as a range with this mark.
const FETCH_WHOLE = 'fetchWhole';

/** The range of lost versions that holds `known`, if it was lost. */
function lostRange({version, skippedVersions}, known, newVersion) {
  if (known > version) return [version, newVersion];
  return skippedVersions.find(
    ([before, after, mark]) => !mark && before < known && known < after,
  );
}

function skipping({skippedVersions}, range, version) {
  const [lost, marked] = [false, true].map(isMarked =>
    skippedVersions.filter(
      one => one !== range && Boolean(one[2]) === isMarked,
    ),
  );
  const from = Math.min(range[1] - 1, ...marked.map(([before]) => before));
  return [...lost, range, [from, version, FETCH_WHOLE]];
}

/** The review waits for the phone's queue, and then goes over the lost time again. */
function reviewAfter(senior, lostAfter, actorId, now) {
  const since = Math.min(
    senior.reviewAt,
    senior.postponed?.since ?? now,
    Math.max(lostAfter, now - PHONE_HISTORY.doses),
  );
  const {postponed = null} = postponement(
    senior,
    {since, now},
    {actorId, hasMore: true},
  );
  return {postponed, reviewAt: postponed?.until ?? since};
}

const lockedSenior = (trx, id) =>
  trx
    .selectFrom('seniors')
    .select(['version', 'skippedVersions', 'reviewAt', 'postponed'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();

const storedRecords = (trx, seniorId, records) =>
  trx
    .selectFrom('records')
    .select(['kind', 'id', 'version', 'data'])
    .where('seniorId', '=', seniorId)
    .where(
      sql`(at is null and data is not null or id = any(${records.map(({id}) => id)}))`,
    )
    .execute();

function saveRecords(trx, seniorId, records) {
  const rows = records.map(record => ({
    ...record,
    at: record.data && instantOfRecord(record),
  }));
  return sql`
    insert into records (senior_id, kind, id, version, at, data)
    select ${seniorId}, kind, id, version, at, data
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
      as record (kind text, id text, version bigint, at bigint, data jsonb)
    on conflict (senior_id, kind, id) do update
    set version = excluded.version, at = excluded.at, data = excluded.data`.execute(
    trx,
  );
}

async function store(trx, seniorId, sealed, options) {
  const ids = sealed.flatMap(({kind, id, data}) =>
    kind === 'members' && data ? id : [],
  );
  const users = await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql`any(${ids})`)
    .execute();
  const missingUserIds = ids.filter(id => !users.some(user => user.id === id));
  const deleted = await deletedAmong(trx, missingUserIds);
  const {records, problems} = withLostRecords(
    await storedRecords(trx, seniorId, sealed),
    sealed.filter(({kind, id}) => kind !== 'members' || !deleted.includes(id)),
    {...options, missingUserIds},
  );
  await saveRecords(trx, seniorId, records);
  return problems;
}

/**
 * Takes back records that a restore lost. `lostAfter` is the last version that
 * survived, or null if the phone's was never lost. The seals are the authority,
 * since the caller's own place in the circle may be among what was lost.
 */
export function putBack({db, secret, now}, seniorId, user, request) {
  const {knownVersion: known, seal, records} = request;
  if (!isSameSeal(seal, sealOfVersion(secret, seniorId, user.id, known)))
    throw new Refusal('notFound');
  const sealed = records.filter(record =>
    isSameSeal(record.seal, sealOfRecord(secret, seniorId, record)),
  );
  const count = records.length - sealed.length;
  return db.transaction().execute(async trx => {
    if (sealed.some(({kind}) => kind === 'profile')) {
      await trx
        .insertInto('seniors')
        .values({id: seniorId, version: 0, reviewAt: now()})
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    const senior = await lockedSenior(trx, seniorId);
    if ((await deletedAmong(trx, [seniorId])).length > 0)
      throw new Refusal('notFound');
    if (!senior && records.length > 0) throw new Refusal('notFound');
    if (!senior) return {lostAfter: 0, problems: []};
    const newVersion = Math.max(senior.version + 1, known + 1, now());
    const range = lostRange(senior, known, newVersion);
    if (!range) return {lostAfter: null, problems: []};
    const [lostAfter, restoredAt] = range;
    if (records.length === 0) return {lostAfter, problems: []};
    const problems = await store(trx, seniorId, sealed, {
      restoredAt,
      newVersion,
    });
    // Above any record's, or a phone that is sent one meanwhile would count as up to date.
    const version = newVersion + 1;
    await trx
      .updateTable('seniors')
      .set({
        version,
        skippedVersions: JSON.stringify(skipping(senior, range, version)),
        size: sql`size + ${JSON.stringify(sealed).length}`,
        ...reviewAfter(senior, lostAfter, user.id, now()),
      })
      .where('id', '=', seniorId)
      .execute();
    if (count > 0) problems.push(say('putBack.unreadable', {count}));
    return {lostAfter, problems};
  });
}
