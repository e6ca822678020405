import {CONTEXT_NEEDED} from '../../domain/authority.js';
import {PHONE_HISTORY} from '../../domain/household.js';
import {runSql} from '../database/runSql.js';
import {batched} from '../database/batching.js';
import {insertMessagesFrom} from '../delivery/outbox.js';
import {MOST_OLD_RECORDS, RECENT} from './judging.js';
import {LARGE_HOUSEHOLD, createTurns} from './turns.js';
import {numbered, packed} from './updates.js';
import {createUptime} from './uptime.js';

// A household's records are rows of JSON. Each carries the household's version
// when it last changed, and a removed record stays as a row with no data. Every
// change is one LOAD and one SAVE, for one household or for many.

/** Records that a write can name by id, however old they are. */
export const NAMED_KINDS = [
  'openings',
  'readings',
  'milestones',
  'appointments',
  'pauses',
  'outings',
];

// No rule looks at other entries of a log than the one that it writes, except to count them.
const LOGS = ['readings', 'milestones'];

const HISTORY = `select kind, id, data from records
  where senior_id = senior.id and kind <> all('{${LOGS}}')`;

// Each "lateral … limit 1" looks up one key. Given a list, the planner reads a
// household's whole history if most households are new.
const LOAD = `-- prepared
  select place, senior.*,
    (select max(seen_at) from records member, sessions
      where member.senior_id = senior.id and kind = 'members'
        and data ->> 'role' = 'self' and user_id = member.id) as phone_heard_at,
    case when "onlySmall" and size > ${LARGE_HOUSEHOLD} then null
    else (select coalesce(json_agg(record), '[]')::text from (
      select kind, id, data from records
        where senior_id = senior.id and at is null and data is not null
      union all ${HISTORY}
        and at between greatest(first, recent) and coalesce(until, ${Number.MAX_SAFE_INTEGER})
      union all (${HISTORY} and first < recent and at >= first and at < recent
        limit ${MOST_OLD_RECORDS})
      union all select kind, id, data from (select kind, id, data, at from records
        where senior_id = senior.id and kind in ('pauses', 'outings') and until is not null offset 0
      ) pause where at > until
      union all select named.* from unnest(ids) wanted,
        unnest('{${NAMED_KINDS}}'::text[]) wanted_kind,
        lateral (select kind, id, data from records where senior_id = senior.id
          and kind = wanted_kind and id = wanted and data is not null limit 1) named
      ${LOGS.map(
        kind => `union all select kind, id, data from records
          where '${kind}' = any(logs) and senior_id = senior.id and kind = '${kind}'
            and at >= now - ${PHONE_HISTORY[kind]}`,
      ).join(' ')}
    ) record) end as records,
    (select json_agg(write) from unnest("writeIds") wanted, lateral (
      select * from writes where senior_id = senior.id and id = wanted limit 1
    ) write) as settled
  from json_to_recordset($1) as asked (place int, id text, now bigint, since bigint,
      until bigint, ids text[], "writeIds" text[], logs text[], "onlySmall" boolean),
    lateral (select * from seniors where id = asked.id limit 1) senior,
    lateral (select
      least(now, since, review_at, (postponed ->> 'since')::bigint) - ${CONTEXT_NEEDED} as first,
      case when until is null then now - ${RECENT} else 0 end as recent
    ) span`;

// It waits for no lock, so that two batches cannot deadlock.
const SAVE = `-- prepared
  with saved as (
    update seniors set version = new.version, review_at = new.review_at, skipped_versions = new.skipped_versions,
      size = new.size, postponed = new.postponed
    from jsonb_to_recordset($2) as new (place int, id text, loaded bigint, version bigint,
      review_at bigint, skipped_versions jsonb, size int, postponed jsonb,
      now bigint, records jsonb, writes jsonb, messages jsonb)
    where seniors.id = any(array(
        select id from seniors where id = any($1) for no key update skip locked
      )) and seniors.id = new.id and seniors.version = loaded
    returning new.*
  ), records_saved as (
    insert into records (senior_id, kind, id, version, at, data)
    select saved.id, kind, record.id, version, at, data
    from saved, jsonb_to_recordset(records) as record (kind text, id text, at bigint, data jsonb)
    on conflict (senior_id, kind, id) do update
    set version = excluded.version, at = excluded.at, data = excluded.data
  ), writes_saved as (
    insert into writes (senior_id, id, fingerprint, refusal, at)
    select saved.id, write.id, fingerprint, refusal, now
    from saved, jsonb_to_recordset(writes) as write (id text, fingerprint text, refusal jsonb)
    on conflict do nothing
  ), messages_saved as (${insertMessagesFrom('saved', 'now')})
  select place from saved`;

/**
 * For each {id, now, since, until, ids, writeIds, logs}: what rules need to judge the
 * time from `since` to `until`, with the records in `ids` and the kinds in `logs`, and
 * what became of any of `writeIds` before. Null if there is no such senior. Its
 * `records` stay text, for the thread that judges them to parse.
 */
export async function loadSeniors(db, scopes) {
  const seniors = scopes.map(() => null);
  for (const row of await runSql(db, LOAD, [numbered(scopes)])) {
    const {place, settled, ...senior} = row;
    seniors[place] = {...senior, settled: settled ?? []};
  }
  return seniors;
}

/** Saves each household that nobody else has changed or locked. */
export const savePacked = (db, values) => runSql(db, SAVE, values);

/** As savePacked, and says which were saved. */
export async function saveSeniors(db, updates) {
  const rows = await savePacked(db, packed(updates));
  const saved = new Set(rows.map(({place}) => place));
  return updates.map((update, place) => saved.has(place));
}

/**
 * Loads and saves one household at a time, on a database or in a transaction.
 * Small ones that come together share a statement, which a large one would hold up.
 */
export function storeIn(db) {
  const loadSmall = batched(scopes => loadSeniors(db, scopes));
  const saveSmall = batched(updates => saveSeniors(db, updates));
  return {
    async load(scope) {
      const {now, since = now, logs = []} = scope;
      if (since >= now - CONTEXT_NEEDED && logs.length === 0) {
        const senior = await loadSmall({...scope, onlySmall: true});
        if (senior?.records !== null) return senior;
      }
      return (await loadSeniors(db, [scope]))[0];
    },
    save: async update =>
      update.size > LARGE_HOUSEHOLD
        ? (await saveSeniors(db, [update]))[0]
        : saveSmall(update),
  };
}

/** A server's way to its households. */
export const createStore = db => ({
  ...storeIn(db),
  ...createTurns(),
  noteAlive: createUptime(db),
});
