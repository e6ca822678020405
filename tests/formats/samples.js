import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {brotliDecompressSync} from 'node:zlib';
import {Kysely, Migrator, PostgresDialect, sql} from 'kysely';
import {openEmbeddedPool} from '../../server/database/embedded.js';
import {migrations} from '../../server/database/migrations.js';
import {createHttpApi} from '../../src/services/api/httpApi.js';
import {Hardware} from '../../src/services/practiceBox/hardware.js';
import {Room} from '../../src/services/practiceBox/room.js';
import {createFolder} from '../support/database.js';
import {Handset} from '../support/handset.js';
import {startTestServer} from '../support/server.js';

// Each pair of samples is one household as a release stored it. Never make them
// again: a new format adds new samples, and a migration that keeps these passing.
export const sample = name => readFileSync(new URL(name, import.meta.url));

/** A server's whole data folder. */
export const fromArchive = name => folder =>
  execFileSync('tar', ['-x', '-C', folder], {
    input: brotliDecompressSync(sample(name)),
  });

/** A server's rows, in the tables that `migration` leaves. */
export const fromRows = (name, migration) => async folder => {
  const pool = await openEmbeddedPool(folder, {});
  const db = new Kysely({dialect: new PostgresDialect({pool})});
  const provider = {getMigrations: async () => migrations};
  await new Migrator({db, provider}).migrateTo(migration);
  for (const [table, rows] of Object.entries(JSON.parse(sample(name)))) {
    await sql`insert into ${sql.table(table)}
      select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`.execute(
      db,
    );
  }
  await db.destroy();
};

/** The present server and app, started on the samples' data. */
export async function openSamples(t, phoneSample, fillFolder) {
  const {
    savedAt,
    storage,
    secrets,
    box: data,
  } = JSON.parse(sample(phoneSample));
  const folder = createFolder();
  await fillFolder(folder.env.DATA_DIR);
  const server = await startTestServer({
    env: {...folder.env, DATABASE_URL: ''},
  });
  t.after(() => server.stop().then(folder.drop));
  const {now, set} = server.clock;
  set(savedAt);

  async function startPhone(isWanted = () => true) {
    const room = new Room(
      new Hardware({now, random: Math.random, data: structuredClone(data)}),
    );
    const phone = new Handset({
      name: 'new',
      server: createHttpApi(server.url),
      now,
      room,
    });
    Object.entries(storage)
      .filter(([key]) => isWanted(key))
      .forEach(row => phone.storage.rows.set(...row));
    Object.entries(secrets).forEach(row => phone.secrets.values.set(...row));
    await phone.start();
    return phone;
  }

  /** The household as a phone with nothing but its sign-in is sent it. */
  async function serversCopy() {
    const phone = await startPhone(key => key.includes('/account/'));
    await phone.sync();
    return phone.household;
  }

  return {now, rose: await startPhone(), serversCopy};
}
