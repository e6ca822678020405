import {sql} from 'kysely';
import {SECOND} from '../../domain/time.js';

const DISK_FULL = '53100';
const READ_ONLY = '25006';

/** Whether the database refused to write for lack of room, or of the right to. */
export const isStorageFull = ({code}) => [DISK_FULL, READ_ONLY].includes(code);

// A new table needs new room on the disk, which a change to a row may not.
const WRITE_SOMETHING = sql`create temp table probe on commit drop as select 1`;

/** Makes a check that rejects unless the database can store. It tries once a second at most. */
export function createStorageCheck(db) {
  let latest = null;
  return () =>
    (latest ??= WRITE_SOMETHING.execute(db).finally(() =>
      setTimeout(() => (latest = null), SECOND).unref(),
    ));
}
