import {sql} from 'kysely';
import {CONTEXT_NEEDED} from '../../domain/authority.js';
import {
  EMPTY_HOUSEHOLD,
  PHONE_HISTORY,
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

const NAMED_KINDS = ['openings', 'readings', 'milestones', 'appointments'];

/** What rules need to judge the time from `since` to `until`, and records by id. */
export async function loadHousehold(db, seniorId, reach) {
  const {since, until = Number.MAX_SAFE_INTEGER, ids = []} = reach;
  const ours = recordsOf(db, seniorId).where('data', 'is not', null);
  const parts = [
    ours.where('at', 'is', null),
    ours.where('at', '>=', since - CONTEXT_NEEDED).where('at', '<=', until),
    ...(ids.length > 0
      ? [ours.where('kind', 'in', NAMED_KINDS).where('id', 'in', ids)]
      : []),
  ];
  const rows = await parts.reduce((all, part) => all.unionAll(part)).execute();
  return withChanges(EMPTY_HOUSEHOLD, rows);
}

/** What a phone at `version` lacks, leaving out history that it would not keep. */
export function changesSince(db, seniorId, version, now) {
  const ours = recordsOf(db, seniorId);
  const shortest = Math.min(...Object.values(PHONE_HISTORY));
  if (version > 0) {
    // An edit can move an entry out of the phone's history; it must hear that.
    const isKept = sql`(at is null or at >= ${now - shortest} or kind = any(${NAMED_KINDS}))`;
    return ours.where('version', '>', version).where(isKept).execute();
  }
  return Object.entries(PHONE_HISTORY)
    .filter(([, length]) => length > shortest)
    .map(([kind, length]) =>
      ours
        .where('kind', '=', sql.lit(kind))
        .where('at', '>=', now - length)
        .where('at', '<', now - shortest),
    )
    .reduce(
      (all, part) => all.unionAll(part),
      ours.where('at', '>=', now - shortest),
    )
    .unionAll(ours.where('at', 'is', null).where('data', 'is not', null))
    .execute();
}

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
export const memberships = (db, userIds, now) =>
  db
    .selectFrom('records as member')
    .where('member.kind', '=', sql.lit('members'))
    .where('member.id', '=', sql`any(${userIds})`)
    .where('member.data', 'is not', null)
    .where(
      sql`coalesce((member.data ->> 'accessEndsAt')::bigint >= ${now}, true)`,
    );

/** A user's own records of one kind, across all of their circles. */
export const recordsVisibleTo = ({db, now}, userId, kind) =>
  memberships(db, [userId], now())
    .innerJoin('records', 'records.seniorId', 'member.seniorId')
    .select(['records.seniorId', 'records.data'])
    .where('records.kind', '=', sql.lit(kind));
