import {sql} from 'kysely';
import {recordsFromFormat1} from '../../domain/formats/fromFormat1.js';

/** One household at a time, so that memory does not grow with their number. */
export async function toFormat2(db) {
  await sql`alter table seniors rename gaps to skipped_versions`.execute(db);
  const seniors = await sql`select id from seniors`.execute(db);
  for (const {id} of seniors.rows) {
    const {rows} = await sql`
      select kind, id, data from records
      where senior_id = ${id} and data is not null`.execute(db);
    await sql`
      insert into records (senior_id, kind, id, version, data)
      select ${id}, kind, id, 0, data
      from jsonb_to_recordset(${JSON.stringify(recordsFromFormat1(rows))})
        as upgraded (kind text, id text, data jsonb)
      on conflict (senior_id, kind, id) do update set data = excluded.data`.execute(
      db,
    );
  }
}
