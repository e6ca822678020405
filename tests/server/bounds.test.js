import {after, before, test} from 'node:test';
import {expect} from 'expect';
import {LIMITS} from '../../domain/limits.js';
import {DAY, HOUR} from '../../domain/time.js';
import {runSql} from '../../server/database/runSql.js';
import {MOST_OLD_RECORDS} from '../../server/households/judging.js';
import {createReviewer} from '../../server/households/reviewing.js';
import {LARGE_HOUSEHOLD, createTurns} from '../../server/households/turns.js';
import {
  addFamily,
  addMedicine,
  fetchChanges,
  listOf,
  sendWrites,
  signUp,
} from '../support/client.js';
import {TWELVE_TIMES, growPastLimits} from '../support/costliest.js';
import {medicineWith} from '../support/medicines.js';
import {startTestServer} from '../support/server.js';

let server;
before(async () => void (server = await startTestServer()));
after(() => server.stop());

const now = () => server.clock.now();
const run = (text, ...values) => runSql(server.db, text, values);
const codesOf = ({body}) => body.results.map(({refusal}) => refusal?.code);
const adding = (medicineId, fields) => ({
  type: 'addMedicine',
  medicineId,
  medicine: medicineWith(fields),
});

test('of 100 medicines at 12 times a day, dated a year back, five are taken and their doses come in pages', async () => {
  const rose = await signUp(server, 'senior');
  const writes = Array.from({length: 100}, (_, n) =>
    adding(`m${n}`, {times: TWELVE_TIMES}),
  );
  const reply = await sendWrites(rose, now() - 365 * DAY, ...writes);
  expect(codesOf(reply)).toEqual([
    ...Array(5).fill(undefined),
    ...Array(95).fill('tooMany'),
  ]);
  const from = new Date(now() - 360 * DAY).toISOString();
  const {body} = await rose.get(`${rose.home}/doses?from=${from}`);
  expect([body.items.length, Boolean(body.next)]).toEqual([1000, true]);
});

test('a page of doses is filled from a long and sparse history', async () => {
  const rose = await signUp(server, 'senior');
  await sendWrites(rose, now() - 100 * DAY, adding('m', {}));
  const from = new Date(now() - 200 * DAY).toISOString();
  const doses = await listOf(rose, `doses?from=${from}`);
  expect([doses.length, new Set(doses.map(({id}) => id)).size]).toEqual([
    102, 102,
  ]);
});

test('a household stored past the limits opens, and is reviewed apart from the others', async () => {
  const [large, rose] = [
    await signUp(server, 'senior'),
    await signUp(server, 'senior'),
  ];
  const families = [];
  for (const senior of [large, rose]) {
    families.push(await addFamily(server, senior));
    await addMedicine(senior);
  }
  await growPastLimits(server.db, large.seniorId, {
    medicines: 200,
    zoneChanges: 10,
  });
  const told = () =>
    Promise.all(
      families.map(async one => (await one.get('/notices')).body.items.length),
    );

  // Its own clock keeps the server's reviewer out of this.
  const {reviewBatch, reviewLarge} = createReviewer(
    {
      db: server.db,
      store: {...createTurns(), noteAlive() {}},
      now: () => now() + 2 * HOUR,
      log: console,
    },
    new AbortController().signal,
  );
  while ((await reviewBatch()).more);
  expect(await told()).toEqual([0, 1]);
  while ((await reviewLarge()).more);
  expect(await told()).toEqual([1, 1]);

  const {changes} = (await fetchChanges(large)).body;
  expect(changes.filter(({kind}) => kind === 'medicines')).toHaveLength(200);
  const reply = await sendWrites(
    large,
    now(),
    {type: 'reportDose', doseId: 'copy7_2027-02-01_0800', state: 'taken'},
    {type: 'editMedicine', medicineId: 'copy8', changes: {active: false}},
    adding('more', {}),
  );
  expect(codesOf(reply)).toEqual([undefined, undefined, 'tooMany']);
});

test('a household is known to be large from the write that makes it so', async () => {
  const rose = await signUp(server, 'senior');
  const zones = Array.from({length: 12}, (_, n) => ({
    type: 'editProfile',
    changes: {timezone: n % 2 ? 'Europe/Berlin' : 'Europe/Paris'},
  }));
  const medicines = Array.from({length: 40}, (_, n) => adding(`m${n}`, {}));
  await sendWrites(rose, now(), ...medicines, ...zones);
  const [{size}] = await run(
    'select size from seniors where id = $1',
    rose.seniorId,
  );
  expect(size).toBeGreaterThan(LARGE_HOUSEHOLD);
});

test('a write that would load too much history is refused, and its neighbours are not', async () => {
  const rose = await signUp(server, 'senior');
  await sendWrites(rose, now() - 300 * DAY, adding('m', {}));
  const taking = date => ({
    type: 'reportDose',
    doseId: `m_${date}_0800`,
    state: 'taken',
  });
  await run(
    `insert into records select $1, 'moves', n, 1, $2::bigint, jsonb_build_object('id', n, 'at', $2::bigint)
     from generate_series(1, ${MOST_OLD_RECORDS}) n`,
    rose.seniorId,
    now() - 100 * DAY,
  );
  const far = [taking('2026-06-01'), taking('2027-01-18')];
  expect(codesOf(await sendWrites(rose, now(), ...far))).toEqual([
    'tooOld',
    undefined,
  ]);
  const near = await sendWrites(rose, now(), taking('2026-12-01'));
  expect(codesOf(near)).toEqual([undefined]);
});

test('readings count towards their limit however they are dated', async () => {
  const rose = await signUp(server, 'senior');
  await run(
    `insert into records select $1, 'readings', n, 1, $2::bigint, jsonb_build_object('id', n::text, 'at', $2::bigint)
     from generate_series(1, ${LIMITS.readings}) n`,
    rose.seniorId,
    now() - 60 * DAY,
  );
  const reading = {type: 'pulse', value1: 70};
  expect(await rose.post(`${rose.home}/readings`, reading)).toMatchObject({
    status: 409,
    body: {error: {message: expect.stringContaining('2000 readings')}},
  });
});

test('a phone that is very far behind gets a whole copy, not every change', async () => {
  const rose = await signUp(server, 'senior');
  const {version} = (await fetchChanges(rose)).body;
  await addMedicine(rose);
  await run(
    `insert into records select id, 'readings', n, version, null, null
     from seniors, generate_series(1, 10000) n where id = $1`,
    rose.seniorId,
  );
  const {isWhole, changes} = (await fetchChanges(rose, version)).body;
  expect([isWhole, changes.length]).toEqual([true, 3]);
});

/** Whether this thread was free to do anything else before a task was done. */
async function isJudgedAside(account, job, requestSize) {
  let wasFree = false;
  // From within a promise, this runs only once no other is ready.
  await Promise.resolve().then(() => process.nextTick(() => (wasFree = true)));
  await account.judge({task: 'read', writes: [], now: 0, ...job}, requestSize);
  return wasFree;
}

test('large households, large requests and costly accounts are judged on another thread', async () => {
  const {accountOf} = createTurns();
  const senior = {records: ' '.repeat(LARGE_HOUSEHOLD + 1)};
  expect(await isJudgedAside(accountOf('a'), {senior})).toBe(true);
  expect(await isJudgedAside(accountOf('b'), {}, 20_000)).toBe(true);

  const writes = Array(2000).fill({id: 'w', type: 'resendToBox', at: 0});
  const costly = accountOf('costly');
  let rounds = 0;
  while (!(await isJudgedAside(costly, {writes}))) {
    expect(++rounds).toBeLessThan(5000);
  }
  expect(rounds).toBeGreaterThan(0);
  expect(await isJudgedAside(accountOf('another'))).toBe(false);
});

test('an account that has moved many bytes waits behind others, and cannot pile up requests', async () => {
  const {accountOf} = createTurns();
  const order = [];
  const take = name =>
    accountOf(name).inTurn('reading', () => order.push(name));
  accountOf('busy').moved(5_600_000);
  const waiting = Array.from({length: 100}, () => take('busy'));
  await expect(take('busy')).rejects.toMatchObject({code: 'tooFast'});
  await take('other');
  expect(order).toEqual(['other']);
  await Promise.all(waiting);
  expect(order).toHaveLength(101);
});
