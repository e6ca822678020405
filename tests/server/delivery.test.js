import {after, afterEach, before, test} from 'node:test';
import {expect} from 'expect';
import {signatureOf} from '../../domain/authority.js';
import {DAY, HOUR, MINUTE} from '../../domain/time.js';
import {queueMessages} from '../../server/delivery/outbox.js';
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
before(async () => {
  server = await startTestServer({
    withMail: true,
    withTexts: true,
    env: {LOG_LEVEL: 'silent'},
  });
});
after(() => server.stop());
afterEach(async () => {
  await server.db.deleteFrom('seniors').execute();
  await server.db.deleteFrom('messages').execute();
  server.mailbox.replyTo = () => {};
  server.gateway.misbehave = () => false;
  server.clock.set(MONDAY_MORNING);
});

let lastNumber = 14155550100;
const byText = () => ({contact: `+${++lastNumber}`});
const subjects = ({contact}) =>
  server.mailbox.alertsTo(contact).map(({subject}) => subject);
const texts = ({contact}) => server.gateway.alertsTo(contact);
const me = async person => (await person.get('/me')).body;
const queued = () => server.db.selectFrom('messages').selectAll().execute();
const allTried = () =>
  eventually(async () =>
    expect((await queued()).map(({tries}) => tries > 0)).toEqual([true]),
  );
const tell = (people, title) =>
  queueMessages(
    server.db,
    people.map(({user}) => ({recipient: user.id, title, body: 'Body'})),
    server.clock.now(),
  );

test('a message refused for good holds up no other, and the app hears of it', async () => {
  const tom = await signUp(server, 'family');
  const waiting = tom.get(`/me?unless=${signatureOf(await me(tom))}`);
  server.mailbox.replyTo = ({subject}) => subject === 'First' && 554;
  await tell([tom], 'First');
  await tell([tom], 'Second');
  await eventually(async () => expect(await queued()).toEqual([]));
  expect(subjects(tom)).toEqual(['Second']);
  expect((await waiting).body.undelivered).toEqual({
    delayedAt: null,
    lostAt: new Date(server.clock.now()).toISOString(),
  });
});

test('the app hears of a delay until it is over, and of a message given up', async () => {
  const tom = await signUp(server, 'family');
  const hears = undelivered =>
    eventually(async () => expect(await me(tom)).toMatchObject({undelivered}));
  server.mailbox.replyTo = () => 451;
  await tell([tom], 'Late');
  await allTried();
  await hears(null);
  server.clock.advance(10 * MINUTE);
  await hears({delayedAt: expect.any(String), lostAt: null});

  server.mailbox.replyTo = ({subject}) => subject === 'Never' && 451;
  server.clock.advance(10 * MINUTE);
  await hears({delayedAt: null, lostAt: null});
  await tell([tom], 'Never');
  server.clock.advance(4 * DAY);
  await hears({delayedAt: null, lostAt: expect.any(String)});
  expect([subjects(tom), await queued()]).toEqual([['Late'], []]);
});

test('sends that hang hold up nobody else, nor the server’s stop, and are made again', async () => {
  const stuck = [];
  while (stuck.length < 21)
    stuck.push(await signUp(server, 'family', byText()));
  const [ann, slow] = [
    await signUp(server, 'family'),
    await signUp(server, 'family'),
  ];
  const bob = await signUp(server, 'family', byText());
  let hanging = 0;
  server.gateway.misbehave = ({to}, response) =>
    to !== bob.contact && ++hanging && response.on('close', () => hanging--);
  server.mailbox.replyTo = ({to}) =>
    to === slow.contact && new Promise(() => {});
  for (const title of ['1', '2', '3']) await tell([slow], title);
  await tell(stuck, 'Stuck');
  await eventually(() => expect(hanging).toBe(21));

  await tell([ann, bob], 'Alert');
  await eventually(() =>
    expect([subjects(ann), texts(bob)]).toEqual([['Alert'], ['Alert\nBody']]),
  );
  expect(hanging).toBe(21);

  await server.restart(() => {
    server.gateway.misbehave = () => false;
    server.mailbox.replyTo = () => {};
    // Less than the lease, so the stop must have let go of them.
    server.clock.advance(MINUTE / 2);
  });
  await eventually(async () => expect(await queued()).toEqual([]));
  expect(stuck.map(texts)).toEqual(stuck.map(() => ['Stuck\nBody']));
});

test('a queued alert does not reach someone who was removed, or turned messages off', async () => {
  const rose = await signUp(server, 'senior');
  const [tom, sue, ann] = [
    await addFamily(server, rose),
    await addFamily(server, rose),
    await addFamily(server, rose),
  ];
  await addMedicine(rose);
  server.mailbox.replyTo = () => 451;
  server.clock.advance(2 * HOUR);
  await eventually(async () =>
    expect((await queued()).map(({tries}) => tries)).toEqual([1, 1, 1]),
  );
  const removal = {type: 'removeMember', userId: tom.user.id};
  await sendWrites(rose, server.clock.now(), removal);
  await sue.patch('/me', {alertsByMessage: false});
  server.mailbox.replyTo = () => {};
  server.clock.advance(MINUTE);
  await eventually(async () => expect(await queued()).toEqual([]));
  expect([tom, sue, ann].map(one => subjects(one).length)).toEqual([0, 0, 1]);
});

test('skipping and undoing a dose again and again sends a few texts, and the next miss its own', async () => {
  const rose = await signUp(server, 'senior');
  const tom = await addFamily(server, rose, byText());
  await addMedicine(rose, {times: ['8']});
  await addMedicine(rose, {name: 'Warfarin', times: ['8:30']});
  const [{id: doseId}] = await listOf(rose, 'doses');
  server.clock.advance(2 * HOUR + 20 * MINUTE);
  await eventually(() => expect(texts(tom)).toHaveLength(1));
  for (let time = 0; time < 20; time++) {
    const reportId = `skip-${time}`;
    for (const write of [
      {id: reportId, type: 'reportDose', doseId, state: 'skipped'},
      {type: 'undoReport', doseId, reportId},
    ]) {
      await sendWrites(rose, server.clock.now(), write);
    }
  }
  expect((await tom.get('/notices')).body.items).toHaveLength(41);

  const aboutWarfarin = () => texts(tom).filter(text => /Warfarin/.test(text));
  server.clock.advance(10 * MINUTE);
  await eventually(() => expect(aboutWarfarin()).toHaveLength(1));
  server.clock.advance(HOUR);
  await eventually(async () => expect(await queued()).toEqual([]));
  expect(texts(tom).length).toBeLessThanOrEqual(8);
  expect(aboutWarfarin()).toHaveLength(1);
  expect(texts(tom).findLast(text => /Aspirin/.test(text))).toMatch(
    /nothing recorded/,
  );
});
