import {test} from 'node:test';
import {expect} from 'expect';
import {compartmentView} from '../../domain/box/view.js';
import {dosesBetween} from '../../domain/doses/timeline.js';
import {noticeText} from '../../domain/wording/notices.js';
import {upgradeStorage} from '../../src/services/upgradeStorage.js';
import {
  fromArchive,
  fromRows,
  openSamples,
  sample,
} from '../formats/samples.js';
import {shapeFaults} from '../support/shapes.js';
import {createStorageFake} from '../support/storage.js';

function expectWhole(household, now) {
  expect(shapeFaults(household)).toEqual([]);
  expect(household).toMatchObject({
    profile: {name: 'Rose', timezone: 'Europe/Berlin'},
    medicines: {
      aspirin: {
        stock: 39,
        prescriptions: [{schedules: [{times: ['08:00', '20:00']}]}],
      },
    },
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
  const {rose, now, serversCopy} = await openSamples(
    t,
    'phone-v1.json',
    fromArchive('server-v1.tar.br'),
  );
  expectWhole(rose.household, now());
  await rose.sync();
  expect(rose.senior.box.state.get().isConnected).toBe(true);
  expectWhole(await serversCopy(), now());
  expect((await rose.app.account.call('bookings')).items).toMatchObject([
    {state: 'accepted', estCost: 80},
  ]);
});

// Three eventful days, and a queue with every kind of write. `doseIds` are those
// that the phone listed for nine days, before it was upgraded.
const BUSY = JSON.parse(sample('phone-v1-busy.json'));

function expectBusyWhole(household, weeklyAmount) {
  const {medicines, notices, openings, profile, readings, appointments} =
    household;
  const doses = dosesBetween(
    household,
    Date.parse('2027-01-31T23:00Z'),
    Date.parse('2027-02-09T23:00Z'),
  );
  expect(shapeFaults(household)).toEqual([]);
  expect(doses.map(({id}) => id)).toEqual(BUSY.doseIds);
  expect(Object.fromEntries(doses.map(dose => [dose.id, dose]))).toMatchObject({
    'aspirin_2027-02-01_0800': {snoozes: 1, report: {source: 'box'}},
    'aspirin_2027-02-02_0800': {report: {state: 'skipped'}},
    'aspirin_2027-02-03_0830': {report: {source: 'box'}},
    'stopped_2027-02-01_1200': {report: {state: 'taken'}},
    'edited_2027-02-01_2000': {amount: 1, alertedIds: [expect.any(String)]},
    'edited_2027-02-02_1900': {
      amount: 2,
      strength: '5 mg',
      deduction: {amount: 2},
    },
    'edited_2027-02-04_1800': {amount: 1, strength: '10 mg'},
    'queued_2027-02-03_0815': {amount: 2, snoozes: 1, report: {state: 'taken'}},
    'weekly_2027-02-08_0900': {amount: weeklyAmount},
  });
  expect(medicines).toMatchObject({
    aspirin: {stock: 24, recordedDoses: 3},
    weekly: {stock: 12},
    stopped: {stock: 29},
    edited: {stock: 40},
    queued: {stock: 13},
  });
  expect(
    Object.values(notices)
      .map(({kind}) => kind)
      .sort(),
  ).toEqual([
    'boxBehind',
    'corrected',
    'missed',
    'missed',
    'openedAgain',
    'refill',
    'wrongCompartment',
  ]);
  expect(
    JSON.stringify(Object.values(notices).map(one => noticeText(one, profile))),
  ).not.toMatch(/undefined|NaN|\{\{/);
  expect(
    Object.values(openings)
      .map(({verdict}) => verdict)
      .sort(),
  ).toEqual(['again', 'dose', 'dose', 'dose', 'unheard', 'wrong']);
  expect([
    profile.birthYear,
    Object.keys(readings),
    Object.values(appointments),
  ]).toMatchObject([1944, ['new'], [{remindMin: 30}]]);
}

test('a busy format 1 opens whole, and its queue lands but for an edit that is out of date', async t => {
  const {rose, serversCopy} = await openSamples(
    t,
    'phone-v1-busy.json',
    fromRows('server-v1-busy.json', '001-first-release'),
  );
  expectBusyWhole(rose.household, 3);
  const before = await serversCopy();
  expect([
    shapeFaults(before),
    before.box.compartments[0].change.isAnnounced,
  ]).toEqual([[], true]);
  // The second sends what the box said after the first.
  await rose.sync();
  await rose.sync();
  expect(rose.senior.copy.state.get()).toMatchObject({
    waiting: 0,
    refusals: [{code: 'staleEdit'}],
  });
  expectBusyWhole(rose.household, 2);
  expectBusyWhole(await serversCopy(), 2);
});

test('a kill at any step of the upgrade loses nothing', async () => {
  async function upgraded(stepsLeft) {
    const storage = createStorageFake();
    Object.entries(BUSY.storage).forEach(row => storage.rows.set(...row));
    const step =
      name =>
      (...parts) =>
        stepsLeft-- > 0
          ? storage[name](...parts)
          : Promise.reject(new RangeError());
    const mortal = Object.fromEntries(
      Object.keys(storage).map(name => [name, step(name)]),
    );
    await upgradeStorage(mortal).catch(error =>
      expect(error).toBeInstanceOf(RangeError),
    );
    await upgradeStorage(storage);
    return {wasKilled: stepsLeft < 0, rows: Object.fromEntries(storage.rows)};
  }
  const {rows} = await upgraded(Infinity);
  expect(Object.keys(rows)).toEqual(
    Object.keys(BUSY.storage).map(key => key.replace('v1', 'v2')),
  );
  for (let steps = 0, wasKilled = true; wasKilled; steps++) {
    const outcome = await upgraded(steps);
    expect(outcome.rows).toEqual(rows);
    ({wasKilled} = outcome);
  }
});
