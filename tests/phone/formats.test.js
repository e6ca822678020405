import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {brotliDecompressSync} from 'node:zlib';
import {expect} from 'expect';
import {compartmentView} from '../../domain/box/view.js';
import {createHttpApi} from '../../src/services/api/httpApi.js';
import {Hardware} from '../../src/services/practiceBox/hardware.js';
import {Room} from '../../src/services/practiceBox/room.js';
import {createFolder} from '../support/database.js';
import {Handset} from '../support/handset.js';
import {startTestServer} from '../support/server.js';

// The samples are one household as a release stored it. Never make them again:
// a new format adds new samples, and a migration that keeps these passing.
const sample = name =>
  readFileSync(new URL(`../formats/${name}`, import.meta.url));

function expectWhole(household, now) {
  expect(household).toMatchObject({
    profile: {name: 'Rose', timezone: 'Europe/Berlin'},
    medicines: {aspirin: {stock: 39, schedule: {times: ['08:00', '20:00']}}},
    doses: {
      'aspirin_2027-02-01_0800': {report: {state: 'taken', source: 'box'}},
    },
    readings: {r: {value1: 37, shownUnit: '°F'}},
    milestones: {m: {title: 'Walked'}},
    appointments: {a: {title: 'Eyes'}},
  });
  expect(
    Object.values(household.members)
      .map(({role}) => role)
      .sort(),
  ).toEqual(['caretaker', 'family', 'self']);
  expect(compartmentView(household, 3, now).lock).toBe('locked');
}

test('format 1 opens whole on the phone and the server, and its queued write still lands', async t => {
  const folder = createFolder();
  execFileSync('tar', ['-x', '-C', folder.env.DATA_DIR], {
    input: brotliDecompressSync(sample('server-v1.tar.br')),
  });
  const server = await startTestServer({
    env: {...folder.env, DATABASE_URL: ''},
  });
  t.after(() => server.stop().then(folder.drop));
  const {
    savedAt,
    storage,
    secrets,
    box: data,
  } = JSON.parse(sample('phone-v1.json'));
  const {now, set} = server.clock;
  set(savedAt);

  const box = new Hardware({now, random: Math.random, data});
  const rose = new Handset({
    name: 'new',
    server: createHttpApi(server.url),
    now,
    room: new Room(box),
  });
  Object.entries(storage).forEach(row => rose.storage.rows.set(...row));
  Object.entries(secrets).forEach(row => rose.secrets.values.set(...row));
  await rose.start();
  expectWhole(rose.household, now());
  await rose.sync();
  expect(rose.senior.box.state.get().isConnected).toBe(true);

  rose.storage.rows.delete(`v1/senior/${rose.senior.id}/copy`);
  await rose.restart();
  await rose.sync();
  expectWhole(rose.household, now());
  expect((await rose.app.account.call('bookings')).items).toMatchObject([
    {state: 'accepted', estCost: 80},
  ]);
});
