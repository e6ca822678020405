import {after, before, test} from 'node:test';
import {expect} from 'expect';
import {createHttpApi} from '../../src/services/api/httpApi.js';
import {createDice} from '../support/dice.js';
import {createFamily} from '../support/family.js';
import {startTestServer} from '../support/server.js';

let backend;
before(async () => {
  const server = await startTestServer();
  backend = {...server, api: createHttpApi(server.url)};
});
after(() => backend.stop());

const waiting = handset => handset.senior.copy.state.get().waiting;

test('200 mixed offline writes apply exactly once, across kills and lost replies', async () => {
  const {rose, go, add, doses, signIn} = await createFamily({
    backend,
    tag: 'replay',
  });
  const dice = createDice(7);
  rose.api.faults.fail = 'request';
  await add('a', {
    stock: 500,
    pillsPerDose: 2,
    times: ['08:00', '14:00', '20:00'],
  });
  let stock = 500;
  for (let turn = 0; waiting(rose) < 200; turn++) {
    const day = Math.floor(turn / 3);
    await go(['08:01', '14:01', '20:01'][turn % 3], day);
    const dose = () => doses(day)[turn % 3];
    const doseId = dose().id;
    await rose.write('snoozeDose', {doseId});
    await rose.write('reportDose', {doseId, state: 'skipped'});
    await rose.write('undoReport', {doseId, reportId: dose().report.id});
    await rose.write('reportDose', {doseId, state: 'taken'});
    const amount = dice.between(1, 9);
    await rose.write('moveStock', {medicineId: 'a', kind: 'refill', amount});
    stock += amount - 2;
  }

  rose.api.faults.fail = 'reply';
  expect(await rose.sync()).toBe(false);
  rose.api.faults.fail = null;
  const seen = new Set();
  for (let steps = 0; waiting(rose) > 0; steps++) {
    rose.killAfter(steps);
    await rose.sync();
    await rose.restart();
    expect(rose.household.medicines.a.stock).toBe(stock);
    seen.add(waiting(rose));
  }
  expect([...seen]).toContain(101);

  const newPhone = await signIn('New', 'senior');
  await newPhone.sync();
  const {medicines, doses: stored, moves} = newPhone.household;
  expect(medicines.a.stock).toBe(stock);
  expect(Object.keys(moves)).toHaveLength(40);
  expect(
    Object.values(stored).map(
      ({snoozes, report}) => `${snoozes} ${report.state}`,
    ),
  ).toEqual(Array(40).fill('1 taken'));
});

for (const fault of [
  {fail: 'request'},
  {fail: 'reply'},
  {refuse: 'tooFast'},
  {refuse: 'signedOut'},
  {refuse: 'notFound'},
]) {
  test(`a write outlasts ${JSON.stringify(fault)}`, async () => {
    const {rose, add} = await createFamily();
    Object.assign(rose.api.faults, fault);
    await add('a');
    await rose.sync();
    expect(rose.app.state.get().link).toBe(
      fault.refuse === 'signedOut' ? 'expired' : 'offline',
    );
    await rose.restart();
    expect(waiting(rose)).toBe(1);
    Object.assign(rose.api.faults, {fail: null, refuse: null});
    await rose.sync();
    expect([waiting(rose), Object.keys(rose.household.medicines)]).toEqual([
      0,
      ['a'],
    ]);
  });
}

test('a write shows at once, however slow the server is', async () => {
  const {rose, add} = await createFamily();
  rose.api.faults.delay = 30;
  const syncing = rose.sync();
  await add('a');
  expect([waiting(rose), rose.household.medicines.a.stock]).toEqual([1, 30]);
  await syncing;
  expect(waiting(rose)).toBe(0);
});

test('a refused write is shown and dropped, and the rest go on', async () => {
  const {rose, add, addTom} = await createFamily();
  const tom = await addTom();
  const medicine = {
    name: 'Theirs',
    stock: 1,
    compartment: 3,
    schedule: {times: ['9']},
  };
  await tom.write('addMedicine', {medicineId: 'theirs', medicine});
  await tom.sync();
  await add('mine', {compartment: 3});
  await add('other');
  await rose.sync();
  await rose.restart();
  expect(rose.senior.copy.state.get()).toMatchObject({
    waiting: 0,
    refusals: [{message: expect.stringContaining('holds Theirs')}],
  });
  expect(Object.keys(rose.household.medicines)).toEqual(['theirs', 'other']);
});

test('a write that cannot be stored fails aloud, and leaves the screen', async () => {
  const {rose, add} = await createFamily();
  rose.storage.setItem = () => Promise.reject(new Error('disk full'));
  await expect(add('a')).rejects.toThrow('storageFull');
  expect(rose.household.medicines).toEqual({});
});

test('a keychain that cannot be read signs nobody out', async () => {
  const {rose} = await createFamily();
  rose.secrets.read = () => Promise.reject(new Error('The key was lost'));
  await rose.restart();
  await rose.sync();
  expect([rose.household.profile.name, rose.app.state.get().link]).toEqual([
    'Rose',
    'offline',
  ]);
});

test('removal and signing out clear the phone, and the token is revoked later', async () => {
  const {rose, add, addTom} = await createFamily();
  await add('Warfarin');
  const tom = await addTom();
  const holds = ({storage}) => /Warfarin/.test([...storage.rows.values()]);
  expect(holds(tom)).toBe(true);
  await rose.write('removeMember', {userId: tom.app.account.user.id});
  for (const handset of [rose, tom]) await handset.sync();
  expect([holds(tom), tom.app.seniors]).toEqual([false, []]);

  const token = await rose.secrets.read('token');
  await rose.app.signOut();
  expect(holds(rose)).toBe(false);
  await rose.app.account.revokeOldToken();
  await expect(rose.api.me(token)).rejects.toThrow(/sign in again/);
});

test('the local copy stops growing, far within Android’s limits', async () => {
  const {rose, go, add, doses} = await createFamily();
  for (let index = 0; index < 12; index++)
    await add(`m${index}`, {times: ['08:00', '14:00', '20:00'], stock: 9000});
  const sizes = [];
  for (let day = 0; day < 60; day++) {
    await go('20:30', day);
    for (const {id} of doses(day))
      await rose.write('reportDose', {doseId: id, state: 'taken'});
    await rose.sync();
    sizes.push(rose.storage.size());
  }
  expect(sizes[59]).toBeLessThan(sizes[20] * 1.05);
  expect(sizes[59]).toBeLessThan(500_000);
});
