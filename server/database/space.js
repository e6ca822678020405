import {sql} from 'kysely';
import {SECOND} from '../../domain/time.js';

const DISK_FULL = '53100';
const READ_ONLY = '25006';
export const DISK_FAULT = '58030';

/** Whether the database refused because it cannot write to its disk. */
export const isStorageFull = ({code}) =>
  [DISK_FULL, READ_ONLY, DISK_FAULT].includes(code);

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
