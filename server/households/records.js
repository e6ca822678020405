import {sql} from 'kysely';
import {PHONE_HISTORY} from '../../domain/household.js';
import {NAMED_KINDS} from './store.js';

// A phone that is further behind than this is sent a whole copy, which is bounded.
export const MOST_CHANGES = 10_000;

/**
 * What a phone at `version` lacks, leaving out history that it would not keep.
 * Each record's data is left as `json`, to be parsed a few at a time.
 */
export function changesSince(db, seniorId, version, now) {
  const ours = db
    .selectFrom('records')
    .select(['kind', 'id', 'version', sql`data::text`.as('json')])
    .where('seniorId', '=', seniorId);
  const shortest = Math.min(...Object.values(PHONE_HISTORY));
  if (version > 0) {
    // An edit can move an entry out of the phone's history; it must hear that.
    const isKept = sql`(at is null or at >= ${now - shortest} or kind = any(${NAMED_KINDS}))`;
    return ours
      .where('version', '>', version)
      .where(sql`version > 0`)
      .where(isKept)
      .limit(MOST_CHANGES)
      .execute();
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
