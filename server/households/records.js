import {sql} from 'kysely';
import {CONTEXT_NEEDED} from '../../domain/authority.js';
import {
  EMPTY_HOUSEHOLD,
  changesBetween,
  instantOfRecord,
  withChanges,
} from '../../domain/household.js';

// A household's records are rows of JSON. Each carries the household's version
// when it last changed, and a removed record stays as a row with no data.

const recordsOf = (db, seniorId) =>
  db
    .selectFrom('records')
    .select(['kind', 'id', 'data'])
    .where('seniorId', '=', seniorId);

/** Everything that rules need to judge the time from `since` to `until`. */
export async function loadHousehold(db, seniorId, reach) {
  const {since, until = Number.MAX_SAFE_INTEGER, openingIds = []} = reach;
  const rows = await recordsOf(db, seniorId)
    .where(
      sql`(at is null
        or at between ${since - CONTEXT_NEEDED} and ${until}
        or (kind = 'openings' and id = any(${openingIds})))`,
    )
    .execute();
  return withChanges(EMPTY_HOUSEHOLD, rows);
}

export const changesSince = (db, seniorId, version, historyFrom) =>
  recordsOf(db, seniorId)
    .where('version', '>', version)
    .where(sql`(at is null or at >= ${historyFrom})`)
    .execute();

/** Stores what differs between two states. Returns the household's version. */
export async function saveChanges(trx, senior, before, after, reviewAt) {
  const changes = changesBetween(before, after);
  const version = senior.version + Math.sign(changes.length);
  const rows = changes.map(change => ({
    ...change,
    at: change.data && instantOfRecord(change),
  }));
  await sql`
    with bumped as (
      update seniors set version = ${version}, review_at = ${reviewAt}
      where id = ${senior.id}
    )
    insert into records (senior_id, kind, id, version, at, data)
    select ${senior.id}, kind, id, ${version}, at, data
    from jsonb_to_recordset(${JSON.stringify(rows)})
      as change (kind text, id text, at bigint, data jsonb)
    on conflict (senior_id, kind, id) do update
    set version = excluded.version, at = excluded.at, data = excluded.data
  `.execute(trx);
  return version;
}

/** The households whose circles hold these users, as a query to refine. */
export const memberships = (db, userIds) =>
  db
    .selectFrom('records as member')
    .where('member.kind', '=', sql.lit('members'))
    .where('member.id', '=', sql`any(${userIds})`)
    .where('member.data', 'is not', null);

/** A user's own records of one kind, across all of their circles. */
export const recordsVisibleTo = (db, userId, kind) =>
  memberships(db, [userId])
    .innerJoin('records', 'records.seniorId', 'member.seniorId')
    .select(['records.seniorId', 'records.data'])
    .where('records.kind', '=', sql.lit(kind));
