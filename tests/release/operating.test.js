import {execSync} from 'node:child_process';
import fs from 'node:fs';
import {test} from 'node:test';
import {expect} from 'expect';
import {HOUR} from '../../domain/time.js';
import {createHttpApi} from '../../src/services/api/httpApi.js';
import {
  addFamily,
  addMedicine,
  clientOf,
  fetchChanges,
  listOf,
  sendWrites,
  signUp,
} from '../support/client.js';
import {createFolder, createStorage} from '../support/database.js';
import {eventually} from '../support/eventually.js';
import {Handset} from '../support/handset.js';
import {openMailbox} from '../support/mailbox.js';
import {spawnServer} from '../support/process.js';
import {codeIn, startTestServer} from '../support/server.js';

test('servers that share PostgreSQL make nothing twice, and pass on live updates', async t => {
  const server = await startTestServer({withMail: true});
  const others = [await server.startAnother(), await server.startAnother()];
  t.after(() =>
    Promise.all(others.map(other => other.stop())).then(server.stop),
  );
  const homes = [];
  for (let count = 0; count < 20; count++) {
    const rose = await signUp(server, 'senior');
    homes.push({
      rose,
      tom: await addFamily(server, rose),
      medicine: await addMedicine(rose),
    });
  }

  const [{rose, tom, medicine}] = homes;
  const [{id, version}] = (await tom.get('/me')).body.circles;
  const waiting = clientOf(others[0], tom.token).get(
    `/me?unless=0,${id}:${version}`,
  );
  const refill = {
    id: 'once',
    type: 'moveStock',
    medicineId: medicine.id,
    kind: 'refill',
    amount: 5,
  };
  await Promise.all(
    [server, others[1], others[1]].map(one =>
      sendWrites(
        {...clientOf(one, rose.token), home: rose.home},
        server.clock.now(),
        refill,
      ),
    ),
  );
  expect((await waiting).body.circles[0].version).toBeGreaterThan(version);
  expect((await listOf(rose, 'medicines'))[0].stock).toBe(35);

  server.clock.advance(2 * HOUR);
  const mails = () =>
    homes.map(home => server.mailbox.alertsTo(home.tom.contact).length);
  await eventually(() => expect(mails()).not.toContain(0));
  await eventually(async () =>
    expect(
      await server.db.selectFrom('messages').select('id').execute(),
    ).toEqual([]),
  );
  expect(mails()).toEqual(homes.map(() => 1));
  for (const home of homes)
    expect((await home.tom.get('/notices')).body.items).toHaveLength(1);
});

test('in production nothing private is logged, also when mail fails, and it stops cleanly', async t => {
  const [storage, mailbox] = [await createStorage(), await openMailbox()];
  t.after(() => mailbox.close().then(storage.drop));
  const env = {...storage.env, NODE_ENV: 'production'};
  await expect(spawnServer(env)).rejects.toThrow(
    /Set SMTP_URL or SMS_WEBHOOK_URL/,
  );
  const server = await spawnServer({...env, SMTP_URL: mailbox.url});
  server.codeFor = () => codeIn(mailbox.mails.at(-1).text);
  const rose = await signUp(server, 'senior');
  const tom = await addFamily(server, rose);
  expect((await rose.get('/health')).body.practiceBox).toBe(false);

  mailbox.isDown = true;
  await addMedicine(rose, {name: 'Warfarin', stock: 1, refillAt: 5});
  await rose.post(`/doses/${(await listOf(rose, 'doses'))[0].id}/reports`, {
    state: 'taken',
  });
  await eventually(() =>
    expect(server.output()).toContain('a message could not be sent'),
  );
  const [{id, version}] = (await tom.get('/me')).body.circles;
  const waiting = tom.get(`/me?unless=0,${id}:${version}`);
  await rose.get('/me');
  expect([await server.stop(), (await waiting).status]).toEqual([0, 200]);
  const codes = mailbox.mails.map(({text}) => `\\b${codeIn(text)}\\b`);
  expect(server.output()).not.toMatch(
    new RegExp(
      ['Warfarin', 'Rose', '@example', rose.token, ...codes].join('|'),
    ),
  );
});

// The commands that docs/server.md gives.
const BACKUPS = {
  embedded: [
    createFolder,
    ({DATA_DIR}, file) => `tar -czf ${file} -C ${DATA_DIR} database`,
    ({DATA_DIR}, file) => `tar -xzf ${file} -C ${DATA_DIR}`,
  ],
  PostgreSQL: [
    createStorage,
    ({DATABASE_URL}, file) => `pg_dump -Fc -f ${file} ${DATABASE_URL}`,
    ({DATABASE_URL}, file) =>
      `pg_restore --no-owner -d ${DATABASE_URL} ${file}`,
  ],
};

for (const [name, [create, backUp, restore]] of Object.entries(BACKUPS)) {
  test(`a backup restores, and a phone that was ahead of it puts back the rest: ${name}`, async t => {
    const [old, fresh, backups] = [
      await create(),
      await create(),
      createFolder(),
    ];
    const file = `${backups.env.DATA_DIR}/backup`;
    let server = await spawnServer(old.env);
    t.after(() =>
      server
        .stop()
        .then(() => Promise.all([old, fresh, backups].map(({drop}) => drop()))),
    );
    const account = await signUp(server, 'senior');
    const rose = () => ({
      ...clientOf(server, account.token),
      home: account.home,
    });
    const sync = async version => (await fetchChanges(rose(), version)).body;
    await addMedicine(rose(), {name: 'Before'});
    await server.stop();
    execSync(backUp(old.env, file));
    expect(fs.statSync(file).size).toBeGreaterThan(0);

    server = await spawnServer(old.env);
    await addMedicine(rose(), {name: 'Lost'});
    const {version} = await sync(0);
    const api = createHttpApi(server.url);
    const phone = new Handset({name: 'p', server: api, now: Date.now});
    await phone.secrets.save('token', account.token);
    await phone.start();
    await phone.app.account.save({user: account.user});
    await phone.sync();
    await server.stop();

    execSync(restore(fresh.env, file));
    server = await spawnServer({...fresh.env, PORT: new URL(server.url).port});
    await addMedicine(rose(), {name: 'After'});
    const {isWhole, changes} = await sync(version);
    const namesOf = medicines =>
      medicines.map(({prescriptions}) => prescriptions[0].name).sort();
    const medicinesIn = records =>
      records.flatMap(({kind, data}) => (kind === 'medicines' ? data : []));
    expect([isWhole, namesOf(medicinesIn(changes))]).toEqual([
      true,
      ['After', 'Before'],
    ]);

    await phone.sync();
    const onPhone = Object.values(phone.household.medicines);
    for (const medicines of [onPhone, medicinesIn((await sync(0)).changes)])
      expect(namesOf(medicines)).toEqual(['After', 'Before', 'Lost']);
  });
}
