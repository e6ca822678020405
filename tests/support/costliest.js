import {runSql} from '../../server/database/runSql.js';

export const TWELVE_TIMES = Array.from(
  {length: 12},
  (_, index) => `${String(2 * index).padStart(2, '0')}:00`,
);

/**
 * Makes a household of one medicine into what a release without limits could store:
 * `medicines` copies of it, each after `zoneChanges` changes of zone, a second apart.
 */
export async function growPastLimits(db, seniorId, {medicines, zoneChanges}) {
  await runSql(
    db,
    `insert into records
     select senior_id, kind, 'copy' || n, version, null,
       data || jsonb_build_object('id', 'copy' || n, 'prescriptions', (
         select jsonb_agg(first || jsonb_build_object(
           'zone', case change % 2 when 0 then 'Europe/Berlin' else 'Europe/London' end,
           'fromAt', (first ->> 'fromAt')::bigint + change * 1000) order by change)
         from generate_series(0, $3::int) change))
     from records, generate_series(2, $2::int) n, lateral (select data #> '{prescriptions,0}' as first) one
     where senior_id = $1 and kind = 'medicines'`,
    [seniorId, medicines, zoneChanges],
  );
  // As the upgrade measures it.
  await runSql(
    db,
    `update seniors set size = (select sum(length(data::text)) from records where senior_id = $1) where id = $1`,
    [seniorId],
  );
}
