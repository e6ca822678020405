import {after, before, beforeEach, test} from 'node:test';
import {expect} from 'expect';
import {DAY, HOUR} from '../../domain/time.js';
import {dischargeList} from '../../scripts/dischargeList.mjs';
import {
  addFamily,
  addMedicine,
  listOf,
  sendWrites,
  signUp,
} from '../support/client.js';
import {eventually} from '../support/eventually.js';
import {MONDAY_MORNING, startTestServer} from '../support/server.js';

let server;
let rose;
let tom;
before(async () => void (server = await startTestServer()));
after(() => server.stop());
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  rose = await signUp(server, 'senior');
  tom = await addFamily(server, rose);
});

/** So many days after 07:00 on Monday, February 1. Doses are at 08:00. */
const day = days =>
  new Date(Date.parse(MONDAY_MORNING) + days * DAY).toISOString();
const goTo = days => server.clock.set(day(days));
const doses = (from = 0, to = 300) =>
  listOf(rose, `doses?from=${day(from)}&to=${day(to)}`);
const dates = async (...range) =>
  (await doses(...range)).map(({dueAt}) => dueAt.slice(5, 10));
const add = fields =>
  rose.post(`${rose.home}/medicines`, {name: 'A', ...fields});
const patch = ({id}, changes) => rose.patch(`/medicines/${id}`, changes);
const pause = (from, until, fields) =>
  rose.post(`${rose.home}/pauses`, {
    from: day(from),
    until: day(until),
    ...fields,
  });
const take = ({id}) => rose.post(`/doses/${id}/reports`, {state: 'taken'});
const notices = async kind =>
  (await tom.get('/notices')).body.items.filter(one => one.kind === kind);
const alerted = async () => (await notices('missed')).flatMap(one => one.doses);
const untilAlerted = count =>
  eventually(async () => expect(await alerted()).toHaveLength(count));
const refusal = (status, message) => ({
  status,
  body: {error: {message: expect.stringMatching(message)}},
});

test('the discharge list goes in, and each reply can be sent back unchanged', async () => {
  for (const medicine of dischargeList('2027-02-01')) {
    const {status, body} = await add(medicine);
    expect([status, body.schedule]).toEqual([201, body.schedules[0] ?? null]);
    expect((await patch(body, body)).body).toEqual(body);
  }
  const morning = (await doses(0, 0.1)).map(
    ({name, amount, unit}) => `${name} ${amount} ${unit}`,
  );
  expect(morning.sort()).toEqual([
    'Furosemide 1 pill',
    'Lisinopril 1 pill',
    'Metformin 2 pill',
    'Metoprolol 0.5 pill',
    'Prednisone 4 pill',
  ]);
  expect(
    (await listOf(rose, 'medicines')).find(({name}) => name === 'Latanoprost'),
  ).toMatchObject({
    unit: 'drop',
    stock: null,
    spare: null,
    asNeeded: null,
  });
});

test('a schedule’s amount is pillsPerDose unless it has its own, and each dose names its schedule', async () => {
  const {body} = await add({
    pillsPerDose: '1 1/2',
    schedules: [{times: ['8']}, {times: ['20'], amount: '½'}],
  });
  expect(await doses(0, 1)).toMatchObject([
    {amount: 1.5, scheduleId: body.schedules[0].id},
    {amount: 0.5, scheduleId: body.schedules[1].id},
  ]);
  expect(await patch(body, {schedule: {times: ['9']}})).toMatchObject(
    refusal(409, /several schedules/),
  );
  expect(await patch(body, {pillsPerDose: 3})).toMatchObject(
    refusal(409, /several amounts/),
  );
});

test('a prescription that cannot be followed is a 400 that says why', async () => {
  const times = ['8'];
  const cases = [
    [{schedule: {times, everyWeeks: 2}}, /no field “everyWeeks”/],
    [{schedule: {times, days: [1], everyDays: 2}}, /only one of/],
    [{schedule: {times, everyDays: 0}}, /from 1 to 366/],
    [{schedule: {times, amount: 500}}, /not the strength/],
    [{schedule: {times}, unit: 'mg'}, /one of these units/],
    [{schedule: {times}, asNeeded: {}}, /not both/],
    [{}, /either schedules or asNeeded/],
    [{asNeeded: {mostPerDay: 1}, pillsPerDose: 2}, /One dose is more/],
    [{schedules: Array(13).fill({times})}, /at most 12/],
    [
      {
        schedules: [
          {times, days: [4]},
          {times, everyDays: 2},
        ],
      },
      /February 11.* at 8:00/,
    ],
  ];
  for (const [fields, message] of cases)
    expect(await add(fields)).toMatchObject(refusal(400, message));
});

test('a month without the date uses its last day', async () => {
  await addMedicine(rose, {everyMonths: 1, startDate: '2027-01-31'});
  goTo(120);
  expect(await dates()).toEqual(['02-28', '03-31', '04-30', '05-31']);
});

test('a change can start on a later day, and a stale one is a 409', async () => {
  const medicine = await addMedicine(rose);
  const {version} = medicine;
  const {body} = await patch(medicine, {
    pillsPerDose: 2,
    startsOn: '2027-02-02',
    version,
  });
  expect(body).toMatchObject({
    pillsPerDose: 1,
    plannedChange: {startsOn: '2027-02-02', pillsPerDose: 2},
  });
  expect(await doses()).toMatchObject([{amount: 1}, {amount: 2}]);
  expect(await patch(medicine, {pillsPerDose: 3, version})).toMatchObject(
    refusal(409, /2 pills.*You had.*3 pills/s),
  );
  goTo(1);
  expect(
    (await patch(medicine, {instructions: 'With food', version})).body,
  ).toMatchObject({pillsPerDose: 2, plannedChange: null});
});

test('an extra dose is recorded once, listed, and told only past a limit', async () => {
  const {id} = await addMedicine(rose, {
    asNeeded: {gapHours: 4, mostPerDay: 6},
  });
  const log = (key, body) =>
    rose.post(`/medicines/${id}/doses`, body, {'Idempotency-Key': key});
  goTo(10);
  const first = await log('a', {at: day(1), amount: 2});
  expect(first).toMatchObject({
    status: 201,
    body: {amount: 2, state: 'taken', scheduleId: null, actedAt: day(1)},
  });
  expect([
    await log('a', {at: day(1), amount: 2}),
    await notices('tooMuch'),
  ]).toEqual([first, []]);
  await log('b', {at: day(1.125)});
  expect(await notices('tooMuch')).toMatchObject([
    {doses: [{outcome: 'tooSoon'}]},
  ]);
  expect(await doses()).toMatchObject([{amount: 2}, {amount: 1}]);
  expect(await listOf(rose, 'medicines')).toMatchObject([
    {stock: 27, schedules: []},
  ]);
  expect(await log('c', {at: day(11)})).toMatchObject(
    refusal(400, /still to come/),
  );
});

test('a medicine can be deleted until a dose is recorded, however long ago', async () => {
  const kept = await addMedicine(rose, {endDate: '2027-02-01'});
  await take((await doses())[0]);
  goTo(60);
  const mistake = await addMedicine(rose, {name: 'B'});
  goTo(65);
  await untilAlerted(5);
  const remove = ({id}) =>
    rose.delete(`/medicines/${id}`, undefined, {'Idempotency-Key': id});
  expect([
    (await remove(kept)).status,
    (await remove(mistake)).status,
    (await remove(mistake)).status,
  ]).toEqual([409, 200, 200]);
  expect(await listOf(rose, 'medicines')).toMatchObject([
    {id: kept.id, status: 'finished'},
  ]);
  expect((await notices('corrected')).map(one => one.doses.length)).toEqual([
    5,
  ]);
});

test('paused doses are not listed or missed, also when asked for long afterwards', async () => {
  await addMedicine(rose, {endDate: '2027-02-22'});
  const headers = {'Idempotency-Key': 'pause'};
  const send = () =>
    rose.post(`${rose.home}/pauses`, {from: day(1), until: day(10)}, headers);
  const {body} = await send();
  expect([(await send()).body, await listOf(rose, 'pauses')]).toEqual([
    body,
    [body],
  ]);
  goTo(2);
  await eventually(async () => expect(await notices('paused')).toHaveLength(1));
  await rose.patch(`${rose.home}/pauses/${body.id}`, {until: day(21)});
  goTo(100);
  await untilAlerted(2);
  expect([await dates(), await dates(2, 4), await dates(19, 22)]).toEqual([
    ['02-01', '02-22'],
    [],
    ['02-22'],
  ]);
  expect([
    (await notices('resumed')).length,
    await listOf(rose, 'pauses'),
  ]).toEqual([1, []]);
});

test('a pause reaches 14 days back and 30 ahead', async () => {
  expect(await pause(-15, 1)).toMatchObject(refusal(400, /14 days/));
  expect(await pause(0, 31)).toMatchObject(refusal(400, /30 days/));
  expect(await pause(2, 1)).toMatchObject(refusal(400, /end after/));
  expect((await pause(0, 1, {medicineId: 'none'})).status).toBe(404);
  expect((await pause(-14, 30)).status).toBe(201);
});

const WITHDRAWALS = {
  pause: () => pause(7, 30),
  'last day': medicine =>
    patch(medicine, {schedule: {times: ['8'], endDate: '2027-02-07'}}),
};
for (const [name, withdraw] of Object.entries(WITHDRAWALS)) {
  test(`a ${name} in the past withdraws only unrecorded doses, with one correction`, async () => {
    const medicine = await addMedicine(rose);
    goTo(9.1);
    await untilAlerted(10);
    await patch(medicine, {pillsPerDose: 2});
    goTo(10.05);
    await take((await doses(10))[0]);
    goTo(20);
    await untilAlerted(19);
    await withdraw(medicine);
    expect(await dates(6)).toEqual(['02-07', '02-11']);
    expect((await notices('corrected')).map(one => one.doses.length)).toEqual([
      12,
    ]);
    expect(await alerted()).toHaveLength(19);
  });
}

test('a last day lies at most 14 days back', async () => {
  const medicine = await addMedicine(rose);
  goTo(20);
  const end = endDate => patch(medicine, {schedule: {times: ['8'], endDate}});
  expect(await end('2027-02-06')).toMatchObject(refusal(400, /14 days/));
  expect((await end('2027-02-07')).body.status).toBe('finished');
});

test('family is not alerted about doses that the server did not expect, even later', async () => {
  await addMedicine(rose);
  const {id: pauseId} = (await pause(0, 20)).body;
  goTo(10);
  const medicine = {name: 'B', schedule: {times: ['8']}};
  await sendWrites(
    rose,
    day(1),
    {type: 'movePauseEnd', pauseId, until: day(1)},
    {type: 'addMedicine', medicineId: 'late', medicine},
  );
  await take((await doses(7))[0]);
  expect([(await doses(1, 10)).length, await alerted()]).toEqual([18, []]);
  goTo(11);
  await untilAlerted(2);
});

test('a count that arrives late allows for an old dose that was taken after it', async () => {
  const {id: medicineId} = await addMedicine(rose);
  goTo(6);
  await take((await doses())[0]);
  await sendWrites(tom, server.clock.now() - HOUR, {
    type: 'moveStock',
    medicineId,
    kind: 'recount',
    amount: 20,
  });
  expect(await listOf(rose, 'medicines')).toMatchObject([{stock: 19}]);
});

test('an app of another format is refused whole, and an old one’s user gets one message', async () => {
  const {id: medicineId} = await addMedicine(rose);
  const writes = [{id: 'w', at: day(0), type: 'deleteMedicine', medicineId}];
  const sync = fields => rose.post(`${rose.home}/sync`, {...fields, writes});
  for (const fields of [{version: 0}, {format: 1}])
    expect(await sync(fields)).toMatchObject(refusal(426, /update it/));
  expect(await sync({format: 99})).toMatchObject(
    refusal(409, /server is too old/),
  );
  expect(await listOf(rose, 'medicines')).toHaveLength(1);
  await eventually(async () =>
    expect(
      await server.db
        .selectFrom('messages')
        .select('id')
        .where('userId', '=', rose.user.id)
        .execute(),
    ).toEqual([]),
  );
  expect(
    server.printed.filter(
      line => line.startsWith(`To ${rose.contact}`) && /too old/.test(line),
    ),
  ).toHaveLength(1);
});
