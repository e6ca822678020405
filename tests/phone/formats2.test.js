import {test} from 'node:test';
import {expect} from 'expect';
import {compartmentView} from '../../domain/box/view.js';
import {dosesBetween} from '../../domain/doses/timeline.js';
import {HOUR} from '../../domain/time.js';
import {fromArchive, openSamples} from '../formats/samples.js';
import {shapeFaults} from '../support/shapes.js';

function expectWhole(household, now) {
  const amountsOf = id =>
    dosesBetween(household, Date.parse('2027-02-01'), Date.parse('2027-02-06'))
      .filter(({medicineId}) => medicineId === id)
      .map(({amount}) => amount);
  expect(shapeFaults(household)).toEqual([]);
  expect(Object.keys(household.medicines)).toHaveLength(13);
  expect(household).toMatchObject({
    medicines: {
      Levothyroxine: {stock: 55},
      Metoprolol: {stock: 41.5},
      Warfarin: {stock: 58, spare: 28},
      Paracetamol: {stock: 22},
      Insulin: {stock: null, prescriptions: [{unit: 'unit'}]},
    },
    doses: {'Lisinopril_2027-02-01_0800': {report: {source: 'box'}, out: 1}},
    outings: {o: {items: [{medicineId: 'Warfarin', amount: 2, left: 2}]}},
    box: {counts: true, announced: {battery: 'lowBattery'}},
    readings: {r: {value1: 37, shownUnit: '°F'}},
    milestones: {m: {title: 'Walked'}},
    appointments: {a: {title: 'Eyes'}},
  });
  expect(
    ['Warfarin', 'Prednisone', 'Furosemide', 'Lisinopril', 'Atorvastatin'].map(
      amountsOf,
    ),
  ).toEqual([
    [2, 1, 2, 1, 2],
    [4, 4, 4, 3, 3],
    [1, 1, 1],
    [1, 1, 1, 2, 2],
    [1, 1],
  ]);
  expect(Object.values(household.notices).map(({kind}) => kind)).toEqual(
    expect.arrayContaining(['missed', 'paused', 'tooMuch', 'boxTrouble']),
  );
  expect(compartmentView(household, 4, now).lock).toBe('locked');
}

test('format 2 opens whole on the phone and the server, and its queued write still lands', async t => {
  const {rose, now, serversCopy} = await openSamples(
    t,
    'phone-v2.json',
    fromArchive('server-v2.tar.br'),
  );
  expectWhole(rose.household, now());
  await rose.sync();
  expect(rose.senior.box.state.get().isConnected).toBe(true);
  expectWhole(await serversCopy(), now());
});

test('a sealed copy and migration 003 open whole, with a visit and a queued write', async t => {
  const {rose, now, serversCopy} = await openSamples(
    t,
    'phone-v2-sealed.json',
    fromArchive('server-v3.tar.br'),
  );
  const stored = rose.household;
  await rose.sync();
  expect(rose.warnings).toEqual([]);
  for (const household of [stored, await serversCopy()]) {
    expectWhole(household, now());
    expect(household.milestones.queued.title).toBe('Climbed the stairs');
    expect(
      Object.values(household.members).flatMap(({visits = {}}) =>
        Object.values(visits),
      ),
    ).toEqual([{start: now() + 4 * HOUR, end: now() + 8 * HOUR}]);
  }
});
