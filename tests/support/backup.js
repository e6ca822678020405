import {sql} from 'kysely';

// In the order of their references. Rows that hang on them go with them.
const TABLES = ['users', 'sessions', 'seniors', 'records', 'writes'];

/** Copies a running test server's accounts and households. Resolves to a function that restores them. */
export async function backUp({db}) {
  const rowsOf = async table =>
    (
      await sql`select coalesce(json_agg(one), '[]')::text as json from ${sql.table(table)} one`.execute(
        db,
      )
    ).rows[0].json;
  const copies = await Promise.all(TABLES.map(rowsOf));
  return () =>
    db.transaction().execute(async trx => {
      await sql`truncate users, seniors, deleted_ids cascade`.execute(trx);
      for (const [index, name] of TABLES.entries()) {
        const table = sql.table(name);
        await sql`insert into ${table}
          select * from json_populate_recordset(null::${table}, ${copies[index]}::text::json)`.execute(
          trx,
        );
      }
    });
}
