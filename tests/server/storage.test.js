import {once} from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {expect} from 'expect';
import {sql} from 'kysely';
import {HOUR} from '../../domain/time.js';
import {openDatabase} from '../../server/database/open.js';
import {errorForLog} from '../../server/log.js';
import {SetupError} from '../../server/settings.js';
import {
  addFamily,
  addMedicine,
  fetchChanges,
  listOf,
  signUp,
} from '../support/client.js';
import {
  createFolder,
  createStorage,
  usesRealPostgres,
} from '../support/database.js';
import {eventually} from '../support/eventually.js';
import {startTestServer} from '../support/server.js';

const QUIET = {LOG_LEVEL: 'silent'};
const systemError = code => Object.assign(new Error(code), {code});
const leaveFree = (t, megabytes) =>
  t.mock.method(fs, 'statfsSync', () => ({bavail: megabytes, bsize: 2 ** 20}));
const healthIs = (person, status) =>
  eventually(
    async () => expect((await person.get('/health')).status).toBe(status),
    60_000,
  );
const names = async rose =>
  (await listOf(rose, 'medicines')).map(({name}) => name).sort();

// After an outage, the review waits to hear from the senior's phone.
const expectMissTold = (server, rose, tom) =>
  eventually(async () => {
    await fetchChanges(rose);
    expect(server.printed.at(-1)).toMatch(`To ${tom.contact}: Aspirin`);
  });

async function expectNothingStored(rose) {
  await expect(addMedicine(rose, {name: 'Refused'})).rejects.toThrow(
    /cannot store anything/,
  );
  await healthIs(rose, 503);
}

let server;
before(async () => void (server = await startTestServer({env: QUIET})));
after(() => server.stop());

test('an error in the log quotes no value and no contact', async () => {
  const errors = [
    await sql`select ${'Warfarin'}::int`
      .execute(server.db)
      .catch(error => error),
    new Error('<ann@example.com> and +14155550123 are unknown'),
  ];
  const logged = JSON.stringify(errors.map(errorForLog));
  expect(logged).toMatch(/invalid input.*are unknown/);
  expect(logged).not.toMatch(/Warfarin|ann@|4155550123/);
});

test('what has expired is cleared away, however much it is', async () => {
  await sql`insert into sign_in_codes (address, hash, tries, expires_at)
    select no, '', 0, ${server.clock.now()}::bigint - no
    from generate_series(0, 10001) no`.execute(server.db);
  await server.restart();
  await eventually(async () =>
    expect(
      await server.db
        .selectFrom('signInCodes')
        .select('address')
        .limit(2)
        .execute(),
    ).toEqual([{address: '0'}]),
  );
});

describe('the embedded database', {skip: usesRealPostgres}, () => {
  test('is only read while the disk is nearly full, and then catches up', async t => {
    const rose = await signUp(server, 'senior');
    const tom = await addFamily(server, rose);
    await addMedicine(rose);
    const disk = leaveFree(t, 14);
    server.clock.advance(2 * HOUR);
    await expectNothingStored(rose);
    expect(await names(rose)).toEqual(['Aspirin']);

    disk.mock.restore();
    await healthIs(rose, 200);
    await expectMissTold(server, rose, tom);
  });

  test('starts again, with nothing lost, after the disk filled in the middle of a write', async t => {
    const rose = await signUp(server, 'senior');
    await addMedicine(rose, {name: 'Before'});
    const {writeSync} = fs;
    const disk = t.mock.method(fs, 'writeSync', (file, ...rest) => {
      if (fs.fstatSync(file).isFile() && file > 2) throw systemError('ENOSPC');
      return writeSync(file, ...rest);
    });
    await expectNothingStored(rose);

    disk.mock.restore();
    await healthIs(rose, 200);
    await addMedicine(rose, {name: 'After'});
    await server.restart();
    expect(await names(rose)).toEqual(['After', 'Before']);
  });

  test('says what is wrong with a folder that it cannot use', async t => {
    const folder = createFolder();
    t.after(folder.drop);
    const dataDir = folder.env.DATA_DIR;
    const refusalOf = async dataDir => {
      const error = await openDatabase({dataDir}).catch(error => error);
      expect(error).toBeInstanceOf(SetupError);
      return error.message;
    };
    fs.writeFileSync(join(dataDir, 'file'), '');
    expect(await refusalOf(join(dataDir, 'file'))).toMatch(/Cannot keep data/);
    leaveFree(t, 14);
    expect(await refusalOf(dataDir)).toMatch(/has 14 MB free/);
    t.mock.method(fs, 'accessSync', () => {
      throw systemError('EROFS');
    });
    expect(await refusalOf(dataDir)).toMatch(/EROFS.*can write to/);
  });
});

/** Passes connections on to the test's PostgreSQL, until told to `cut` them without a word. */
async function openRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const {port, hostname} = url;
  const sockets = [];
  const relay = net.createServer({allowHalfOpen: true}, near => {
    const far = net.connect(port, hostname);
    near.pipe(far).pipe(near);
    sockets.push(...[near, far].map(socket => socket.on('error', () => {})));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  url.search = 'query_timeout=2000';
  return {
    url: url.href,
    cut: () => sockets.forEach(socket => socket.unpipe().pause()),
    close() {
      sockets.forEach(socket => socket.destroy());
      relay.close();
    },
  };
}

describe('PostgreSQL', {skip: !usesRealPostgres, concurrency: 2}, () => {
  test('connections that go silent end, with their locks, and alerts go on', async t => {
    const storage = await createStorage();
    const relay = await openRelay(storage.env.DATABASE_URL);
    const env = {...QUIET, DATABASE_URL: relay.url};
    const server = await startTestServer({env});
    t.after(async () => {
      relay.cut();
      await server.stop();
      relay.close();
      await storage.drop();
    });
    const rose = await signUp(server, 'senior');
    const tom = await addFamily(server, rose);
    await addMedicine(rose);

    const holding = server.db.transaction().execute(async trx => {
      await sql`select from seniors for update`.execute(trx);
      relay.cut();
      await sql`select 1`.execute(trx);
    });
    await expect(holding).rejects.toThrow();
    server.clock.advance(2 * HOUR);
    await expectMissTold(server, rose, tom);
  });

  test('a database that takes no writes is not called healthy', async t => {
    const server = await startTestServer({env: QUIET});
    t.after(server.stop);
    const rose = await signUp(server, 'senior');
    const name = new URL(server.storage.env.DATABASE_URL).pathname.slice(1);
    await sql`alter database ${sql.id(name)} set default_transaction_read_only = on`.execute(
      server.db,
    );
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() order by pid = pg_backend_pid()`
      .execute(server.db)
      .catch(() => {});
    await healthIs(rose, 503);
    // A request may still be handed a connection that is being ended.
    await eventually(() => expectNothingStored(rose));
    expect(await eventually(() => names(rose))).toEqual([]);
  });
});
