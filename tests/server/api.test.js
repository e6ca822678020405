import {after, before, beforeEach, test} from 'node:test';
import {expect} from 'expect';
import {DAY, HOUR, toSeconds} from '../../domain/time.js';
import {
  addFamily,
  addMedicine,
  fetchChanges,
  listOf,
  sendWrites,
  signUp,
} from '../support/client.js';
import {MONDAY_MORNING, startTestServer} from '../support/server.js';

let server;
let rose;
before(async () => void (server = await startTestServer()));
after(() => server.stop());
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  rose = await signUp(server, 'senior');
});

const stock = async () => (await listOf(rose, 'medicines'))[0].stock;
const take = (person, {id}, headers) =>
  person.post(`/doses/${id}/reports`, {state: 'taken'}, headers);

test('a medicine has the spec’s fields, and doses for the next 48 hours', async () => {
  const medicine = await addMedicine(rose, {
    times: ['8 pm', '8'],
    compartment: '3',
    stock: ' 10 ',
  });
  expect(medicine).toMatchObject({
    seniorId: rose.seniorId,
    compartment: 3,
    stock: 10,
    active: true,
    schedule: {
      times: ['08:00', '20:00'],
      days: [0, 1, 2, 3, 4, 5, 6],
      startDate: '2027-02-01',
      endDate: null,
    },
  });
  const doses = await listOf(
    rose,
    'doses?from=2027-02-01T00:00:00+01:00&to=2027-03-01',
  );
  expect(doses).toHaveLength(4);
  expect(
    await listOf(
      rose,
      'doses?from=2027-02-01T08:01+01:00&to=2027-03-01T00:00Z',
    ),
  ).toEqual(doses.slice(1));
  expect(doses[0]).toMatchObject({
    medicineId: medicine.id,
    dueAt: '2027-02-01T07:00:00.000Z',
    state: 'pending',
  });
  const {body} = await rose.patch(`/medicines/${medicine.id}`, {
    strength: '75 mg',
  });
  expect(body).toEqual({
    ...medicine,
    strength: '75 mg',
    version: {dosing: expect.anything()},
  });
});

test('reports from the app and the box at one moment deduct once', async () => {
  await addMedicine(rose, {compartment: 3, pillsPerDose: 2});
  const tom = await addFamily(server, rose);
  await rose.put(`${rose.home}/box`, {id: 'PB-1', firmware: '1.0'});
  server.clock.advance(HOUR);
  const [dose] = await listOf(rose, 'doses');
  const events = [{ev: 'opened', c: 3, t: toSeconds(server.clock.now())}];
  const replies = await Promise.all(
    [rose, tom, rose, tom].flatMap(person => [
      take(person, dose),
      person.post(`${rose.home}/box/events`, {events}),
    ]),
  );
  expect(replies.map(({status}) => status)).toEqual(Array(8).fill(200));
  expect(await stock()).toBe(28);
});

test('a status updates the box, and leaves the stock alone', async () => {
  await addMedicine(rose, {compartment: 3});
  await rose.put(`${rose.home}/box`, {id: 'PB-1', firmware: '1.0'});
  const events = [{ev: 'status', batt: 82, counts: [0, 0, 28, 0, 0, 0, 0]}];
  const {body} = await rose.post(`${rose.home}/box/events`, {events});
  expect([body.battery, body.compartments[2], await stock()]).toMatchObject([
    82,
    {no: 3, locked: false, pillCount: 28},
    30,
  ]);
});

test('a repeated Idempotency-Key applies once, and is refused for another request', async () => {
  const post = (path, body) => rose.post(path, body, {'Idempotency-Key': path});
  const medicine = {name: 'A', stock: 1, schedule: {times: ['8']}};
  const path = `${rose.home}/medicines`;
  const [first, second] = await Promise.all([
    post(path, medicine),
    post(path, medicine),
  ]);
  expect(second).toEqual(first);
  expect((await post(path, {...medicine, name: 'B'})).status).toBe(422);
  expect(await listOf(rose, 'medicines')).toHaveLength(1);

  const profile = {name: 'Al', timezone: 'UTC'};
  expect(await post('/seniors', profile)).toEqual(
    await post('/seniors', profile),
  );
});

test('bad input gets a 4xx that names the cause', async () => {
  await addMedicine(rose, {compartment: 1});
  const medicines = `${rose.home}/medicines`;
  const good = {name: 'A', stock: 1, schedule: {times: ['8']}};
  const cases = [
    [
      rose.post(medicines, {...good, pillsPerDose: '1,3'}),
      400,
      /pillsPerDose.*halves or quarters/,
    ],
    [
      rose.post(medicines, {...good, schedule: {times: ['25']}}),
      400,
      /schedule.times.0/,
    ],
    [rose.post(medicines, {...good, compartment: 8}), 400, /from 1 to 7/],
    [rose.post(medicines, {...good, compartment: 1}), 409, /holds Aspirin/],
    [rose.post(medicines, '{"name":'), 400, /well-formed JSON/],
    [
      rose.post(medicines, '['.repeat(100_000) + ']'.repeat(100_000)),
      400,
      /JSON/,
    ],
    [rose.post(medicines, {name: 'x'.repeat(2_000_000)}), 413, /too large/],
    [rose.get(`${rose.home}/doses?from=yesterday`), 400, /ISO 8601/],
    [rose.get(`${rose.home}/doses?from=1970-01-01`), 400, /at most 400 days/],
    [rose.post(`${rose.home}/box/events`, {events: []}), 409, /No pill box/],
    [
      rose.post('/doses/constructor_2027-02-01_0800/reports', {state: 'taken'}),
      404,
      /not exist/,
    ],
    [rose.get('/seniors/%00/medicines'), 404, /not exist/],
  ];
  for (const [request, status, message] of cases) {
    expect(await request).toMatchObject({
      status,
      body: {error: {message: expect.stringMatching(message)}},
    });
  }
});

test('a long list of doses comes in pages', async () => {
  await addMedicine(rose, {
    times: Array.from({length: 12}, (_, index) => `${index + 8}`),
  });
  server.clock.advance(100 * DAY);
  const path = `${rose.home}/doses?from=2027-02-01&to=2027-05-01`;
  const {body: first} = await rose.get(path);
  const {body: second} = await rose.get(`${path}&cursor=${first.next}`);
  expect(
    new Set([...first.items, ...second.items].map(({id}) => id)).size,
  ).toBe(89 * 12);
  expect([first.items.length, second.items.length, second.next]).toEqual([
    1000,
    68,
    undefined,
  ]);
});

test('sync fetches only what changed, and misses nothing under concurrent writers', async () => {
  const {id: medicineId} = await addMedicine(rose, {stock: 0});
  const refill = {type: 'moveStock', medicineId, kind: 'refill', amount: 1};
  const moves = [];
  let version = 0;
  async function pull() {
    const {body} = await fetchChanges(rose, version);
    ({version} = body);
    moves.push(...body.changes.filter(({kind}) => kind === 'moves'));
    return body.changes;
  }
  const writing = Promise.all(
    Array.from({length: 40}, () =>
      sendWrites(rose, server.clock.now(), refill),
    ),
  );
  for (let turn = 0; turn < 20; turn++) await pull();
  await writing;
  await pull();
  expect([moves.length, await stock(), await pull()]).toEqual([40, 40, []]);
});

test('a phone that is many changes behind still gets only those', async () => {
  const {id} = await addMedicine(rose);
  const {version} = (await fetchChanges(rose)).body;
  for (let count = 0; count < 80; count++)
    await rose.patch(`/medicines/${id}`, {refillAt: count});
  const {body} = await fetchChanges(rose, version);
  expect(body).toMatchObject({isWhole: false, changes: [{kind: 'medicines'}]});
});

test('a waiting request returns when the household changes', async () => {
  const [{id, version}] = (await rose.get('/me')).body.circles;
  const waiting = rose.get(`/me?unless=0,${id}:${version}`);
  await addMedicine(rose);
  expect((await waiting).body.circles[0].version).toBeGreaterThan(version);
});
