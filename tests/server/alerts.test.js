import {after, before, beforeEach, test} from 'node:test';
import {expect} from 'expect';
import {HOUR, MINUTE} from '../../domain/time.js';
import {addFamily, addMedicine, listOf, signUp} from '../support/client.js';
import {eventually} from '../support/eventually.js';
import {MONDAY_MORNING, startTestServer} from '../support/server.js';

let server;
let rose;
let tom;
before(async () => void (server = await startTestServer({withMail: true})));
after(() => server.stop());
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  rose = await signUp(server, 'senior');
  tom = await addFamily(server, rose);
});

const mails = person => server.mailbox.alertsTo(person.contact);
const notices = async person => (await person.get('/notices')).body.items;

async function takeFirstDose() {
  const [{id}] = await listOf(rose, 'doses');
  await rose.post(`/doses/${id}/reports`, {state: 'taken'});
}

test('with every phone off, doses missed together make one e-mail, then a correction', async () => {
  await addMedicine(rose, {name: 'Warfarin'});
  await addMedicine(rose, {name: '<b>{{senior}}</b> $t(pills)'});
  server.clock.advance(2 * HOUR);
  await eventually(() => expect(mails(tom)).toHaveLength(1));
  expect(mails(tom)[0]).toMatchObject({
    subject: 'Rose may have missed 2 doses',
    text: expect.stringContaining('<b>{{senior}}</b> $t(pills)'),
  });
  expect(mails(tom)[0].text).toContain('Their phone has not been heard from');

  await takeFirstDose();
  await eventually(() => expect(mails(tom)[1].subject).toMatch(/^Correction/));
  expect((await notices(tom)).map(({kind}) => kind).sort()).toEqual([
    'corrected',
    'missed',
  ]);
  expect([await notices(rose), mails(rose)]).toEqual([[], []]);
});

test('a missed-dose notice says when the phone was heard from', async () => {
  await addMedicine(rose);
  server.clock.advance(HOUR + 20 * MINUTE);
  await rose.get('/me');
  server.clock.advance(HOUR);
  await eventually(async () =>
    expect((await notices(tom))[0].body).toMatch(
      /phone was last heard from .* 8:20/,
    ),
  );
});

test('messages wait while the mail server is down, and then arrive once, in order', async () => {
  await addMedicine(rose, {stock: 5, refillAt: 5});
  server.mailbox.isDown = true;
  server.clock.advance(2 * HOUR);
  await eventually(() => expect(server.mailbox.turnedAway).toBeGreaterThan(0));
  await eventually(async () => expect(await notices(tom)).toHaveLength(1));
  await takeFirstDose();
  await server.restart();
  server.mailbox.isDown = false;
  server.clock.advance(10 * MINUTE);
  await eventually(() => expect(mails(tom)).toHaveLength(3));
  expect(mails(tom).map(({subject}) => subject)).toEqual([
    'Rose may have missed a dose',
    'Rose needs a refill',
    expect.stringMatching(/^Correction/),
  ]);
});

test('someone who turned messages off still gets the notice', async () => {
  const sue = await addFamily(server, rose);
  await sue.patch('/me', {alertsByMessage: false});
  await addMedicine(rose);
  server.clock.advance(2 * HOUR);
  await eventually(() => expect(mails(tom)).toHaveLength(1));
  expect([(await notices(sue)).length, mails(sue)]).toEqual([1, []]);
});
