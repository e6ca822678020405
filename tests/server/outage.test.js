import {after, before, beforeEach, test} from 'node:test';
import {randomUUID} from 'node:crypto';
import {expect} from 'expect';
import {DAY, HOUR, MINUTE} from '../../domain/time.js';
import {FORMAT} from '../../domain/writes.js';
import {runSql} from '../../server/database/runSql.js';
import {addFamily, addMedicine, signUp} from '../support/client.js';
import {eventually} from '../support/eventually.js';
import {MONDAY_MORNING, startTestServer} from '../support/server.js';

let server;
before(async () => void (server = await startTestServer({withMail: true})));
after(() => server.stop());
beforeEach(() => server.clock.set(MONDAY_MORNING));

const TIMES = ['08:00', '14:00', '20:00'];

async function household() {
  const rose = await signUp(server, 'senior');
  const tom = await addFamily(server, rose);
  const {id} = await addMedicine(rose, {times: TIMES, stock: null});
  const taken = [1, 2, 3].flatMap(day =>
    TIMES.map(time => ({
      type: 'reportDose',
      doseId: `${id}_2027-02-0${day}_${time.replace(':', '')}`,
      state: 'taken',
      at: Date.parse(`2027-02-0${day}T${time}+01:00`),
    })),
  );
  const notices = async () => (await tom.get('/notices')).body.items;
  return {rose, tom, taken, notices};
}

async function sync(person, writes, more) {
  const {status} = await person.post(`${person.home}/sync`, {
    format: FORMAT,
    writes: writes.map(write => ({id: randomUUID(), ...write})),
    ...more,
  });
  expect(status).toBe(200);
}

const reviewsDone = () =>
  eventually(async () =>
    expect(
      await runSql(server.db, 'select id from seniors where review_at <= $1', [
        server.clock.now(),
      ]),
    ).toEqual([]),
  );

async function pass(length) {
  server.clock.advance(length);
  await reviewsDone();
}

test('after three days down, only what the phones show to be missed is told as missed', async () => {
  const [faithful, forgetful, unheard] = [
    await household(),
    await household(),
    await household(),
  ];
  await server.restart(() => server.clock.advance(3 * DAY));
  // Neither family's own phones nor a second restart end the wait.
  await sync(unheard.tom, []);
  await pass(MINUTE);
  await server.restart();
  await pass(20 * MINUTE);
  expect(await unheard.notices()).toEqual([]);

  await sync(faithful.rose, faithful.taken.slice(0, 4), {hasMore: true});
  await sync(faithful.rose, faithful.taken.slice(4));
  await sync(forgetful.rose, forgetful.taken.slice(1));
  expect(await forgetful.notices()).toMatchObject([
    {title: 'Rose may have missed a dose'},
  ]);

  await pass(40 * MINUTE);
  expect(await faithful.notices()).toEqual([]);
  await eventually(() =>
    expect(server.mailbox.alertsTo(unheard.tom.contact)).toMatchObject([
      {
        subject: 'No record yet of 9 of Rose’s doses',
        text: expect.stringMatching(/server was down from Mon.* until Thu/),
      },
    ]),
  );

  // The first dose after the outage is told on time, and without excuse.
  await pass(59 * MINUTE);
  expect((await unheard.notices())[0].title).toBe(
    'Rose may have missed a dose',
  );
});

test('a quick restart delays no alert', async () => {
  const {tom, notices} = await household();
  await pass(HOUR + 58 * MINUTE);
  await sync(tom, []);
  await server.restart(() => server.clock.advance(3 * MINUTE));
  await reviewsDone();
  expect(await notices()).toMatchObject([{kind: 'missed'}]);
});

test('a database that was out of reach is an outage too', async () => {
  const {rose, tom, taken, notices} = await household();
  await runSql(server.db, 'alter table uptime rename to gone', []);
  server.clock.advance(DAY);
  const {status} = await rose.post(`/doses/${taken[0].doseId}/reports`, {
    state: 'taken',
  });
  expect(status).toBe(500);
  await runSql(server.db, 'alter table gone rename to uptime', []);
  await sync(tom, []);
  await sync(rose, taken.slice(0, 3));
  await pass(HOUR);
  expect(await notices()).toEqual([]);
});

/** Takes the first dose, and returns writes that undo that and take it again. */
async function secondThoughts({rose, taken: [first]}) {
  await sync(rose, [{...first, id: 'tap'}]);
  await pass(3 * HOUR);
  const at = server.clock.now();
  const undo = {type: 'undoReport', doseId: first.doseId, reportId: 'tap', at};
  return [undo, {...first, at}];
}

test('nothing is told between the batches of a queue, also of an app that does not say', async () => {
  const home = await household();
  const [undo, takeAgain] = await secondThoughts(home);
  const filler = {type: 'resendToBox', at: undo.at};
  await sync(home.rose, [...Array(99).fill(filler), undo]);
  await sync(home.tom, []);
  await pass(MINUTE);
  await sync(home.rose, [takeAgain]);
  await pass(5 * MINUTE);
  expect(await home.notices()).toEqual([]);
});

test('a queue that breaks off, or never ends, cannot keep a miss from being told', async () => {
  const broken = await household();
  const [undo] = await secondThoughts(broken);
  await sync(broken.rose, [undo], {hasMore: true});
  await pass(2 * MINUTE);
  expect(await broken.notices()).toMatchObject([{kind: 'missed'}]);

  server.clock.set(MONDAY_MORNING);
  const endless = await household();
  await pass(2 * HOUR - MINUTE);
  for (let minutes = 0; minutes < 15; minutes++) {
    await sync(endless.rose, [], {hasMore: true});
    expect(await endless.notices()).toEqual([]);
    server.clock.advance(MINUTE);
  }
  await sync(endless.rose, [], {hasMore: true});
  expect(await endless.notices()).toMatchObject([{kind: 'missed'}]);
});
