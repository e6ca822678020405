import {CompiledQuery} from 'kysely';

/** Runs plain SQL. A statement that starts with "-- prepared" is planned once. */
export const runSql = async (db, text, values) =>
  (await db.executeQuery(CompiledQuery.raw(text, values))).rows;
