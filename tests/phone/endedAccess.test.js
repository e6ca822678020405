import {after, before, test} from 'node:test';
import {expect} from 'expect';
import {DAY, HOUR} from '../../domain/time.js';
import {createHttpApi} from '../../src/services/api/httpApi.js';
import {
  addCaretaker,
  bookAndAccept,
  openConsole,
  seniorAt,
} from '../support/care.js';
import {addMedicine, listOf, signUp} from '../support/client.js';
import {createFamily} from '../support/family.js';
import {Handset} from '../support/handset.js';
import {startTestServer} from '../support/server.js';

let server;
before(async () => {
  const started = await startTestServer();
  server = {...started, api: createHttpApi(started.url)};
});
after(() => server.stop());

const holds = ({storage}, text) =>
  `${[...storage.rows.values()]}`.includes(text);

async function signIn(phone, contact) {
  await phone.api.requestCode({contact});
  await phone.app.signIn({contact, code: server.codeFor(contact)});
}

async function phoneOf({contact}) {
  const phone = new Handset({
    name: 'p',
    server: server.api,
    now: server.clock.now,
  });
  await phone.start();
  await signIn(phone, contact);
  await phone.sync();
  return phone;
}

const writePulse = phone =>
  phone.write('saveReading', {
    entryId: 'r',
    reading: {type: 'pulse', value1: 72, at: phone.now()},
  });

/** A caretaker whose booking ends in 8 hours, offline with a reading to send. */
async function bookedCaretaker() {
  const senior = await seniorAt(server);
  await addMedicine(senior, {name: 'Warfarin'});
  const caretaker = await addCaretaker(server, await openConsole(server));
  await bookAndAccept(server, senior, caretaker, 4, 8);
  const carla = await phoneOf(caretaker);
  carla.api.faults.fail = 'request';
  await writePulse(carla);
  return {senior, carla};
}

for (const [name, wake] of Object.entries({
  running: phone => phone.app.keepTime(),
  closed: phone => phone.restart(),
})) {
  test(`offline, a caretaker’s ${name} app forgets the senior 24 hours after the booking`, async () => {
    const {carla} = await bookedCaretaker();
    server.clock.advance(32 * HOUR);
    await wake(carla);
    expect(holds(carla, 'Warfarin')).toBe(true);
    server.clock.advance(1);
    await wake(carla);
    expect([carla.app.seniors, holds(carla, 'Warfarin')]).toEqual([[], false]);
    expect(carla.app.account.state.get().leftCircleOf).toBe('Rose');

    carla.api.faults.fail = null;
    await carla.restart();
    await carla.sync();
    expect(carla.warnings).toEqual([
      expect.stringMatching(/for Rose were not saved.*\n• Pulse 72/s),
    ]);
    expect(`${[...carla.storage.rows.keys()]}`).not.toContain('senior/');
  });
}

test('a wrong clock that ends a caretaker’s access costs no entry', async () => {
  const {senior, carla} = await bookedCaretaker();
  carla.clockError = 3 * DAY;
  await carla.restart();
  expect(carla.app.seniors).toEqual([]);
  carla.api.faults.fail = null;
  await carla.sync();
  expect([carla.household.profile.name, carla.warnings]).toEqual(['Rose', []]);
  expect(await listOf(senior, 'readings')).toHaveLength(1);
});

test('a member who was removed is shown each entry that was never sent', async () => {
  const {rose, add, addTom, go, doses} = await createFamily();
  await add('Warfarin');
  const tom = await addTom();
  await go('08:05');
  await tom.write('reportDose', {doseId: doses()[0].id, state: 'taken'});
  await writePulse(tom);
  await rose.write('removeMember', {userId: tom.app.account.user.id});
  for (const phone of [rose, tom]) await phone.sync();
  await tom.restart();
  expect(tom.warnings).toEqual([
    expect.stringMatching(
      /access ended.*\n• Warfarin taken, .*8:05.*\n• Pulse 72/s,
    ),
  ]);
});

/** The other phone of a senior who has deleted the account. */
async function secondPhone() {
  const senior = await signUp(server, 'senior');
  await addMedicine(senior, {name: 'Warfarin'});
  const phone = await phoneOf(senior);
  await writePulse(phone);
  await senior.delete('/me');
  return {phone, contact: senior.contact};
}

test('a deleted account’s other phone empties itself, and says why', async () => {
  const {phone, contact} = await secondPhone();
  await expect(phone.sync()).rejects.toThrow(/sign in again/);
  await phone.restart();
  expect([phone.app.account.user, phone.app.seniors]).toEqual([null, []]);
  expect([holds(phone, 'Warfarin'), holds(phone, contact)]).toEqual([
    false,
    false,
  ]);
  expect(phone.warnings).toEqual([
    expect.stringMatching(/was deleted.*1 change/s),
  ]);
  expect((await signUp(server, 'family', {contact})).user.role).toBe('family');
});

for (const isTaken of [false, true]) {
  test(`signing in again to a deleted account is no dead end${isTaken ? ', if it has a successor' : ''}`, async () => {
    const {phone, contact} = await secondPhone();
    const {user} = isTaken ? await signUp(server, 'family', {contact}) : {};
    await signIn(phone, contact);
    expect([phone.app.account.user?.id, holds(phone, 'Warfarin')]).toEqual([
      user?.id,
      false,
    ]);
    expect(phone.warnings).toEqual([expect.stringContaining('was deleted')]);
  });
}

test('a session that has only ended keeps everything', async () => {
  const senior = await signUp(server, 'senior');
  const phone = await phoneOf(senior);
  await writePulse(phone);
  await phone.api.signOut(await phone.secrets.read('token'));
  await expect(phone.sync()).rejects.toThrow(/sign in again/);
  expect(phone.app.state.get().link).toBe('expired');
  await signIn(phone, senior.contact);
  await phone.sync();
  expect(await listOf(senior, 'readings')).toHaveLength(1);
});
