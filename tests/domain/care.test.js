import {test} from 'node:test';
import {expect} from 'expect';
import fc from 'fast-check';
import {
  estimateCost,
  requireBookableTimes,
} from '../../domain/care/bookings.js';
import {isAvailable} from '../../domain/care/caretakers.js';
import {cellOf, cellsAround, distanceKm} from '../../domain/care/distance.js';
import {flagOf} from '../../domain/health/readings.js';
import {reading} from '../../domain/input/health.js';
import {HOUR} from '../../domain/time.js';
import {findMedicineInfo} from '../../server/reference/medicineInfo.js';
import {MEDICINES} from '../../server/reference/medicines.js';
import {Home} from '../support/home.js';

const read = (type, value1, more) =>
  reading.safeParse({type, value1, at: 0, ...more});

test('each reading is accepted to the ends of its range, and no further', () => {
  const ranges = {
    bp: [60, 260],
    pulse: [30, 220],
    glucose: [20, 600],
    temp: [34, 43],
    weight: [20, 300],
    spo2: [50, 100],
  };
  for (const [type, [least, most]] of Object.entries(ranges)) {
    const accepted = [least - 0.1, least, most, most + 0.1].map(
      value => read(type, value, {value2: 40}).success,
    );
    expect([type, accepted]).toEqual([type, [false, true, true, false]]);
  }
  expect(
    [29, 30, 160, 161, ''].map(value2 => read('bp', 200, {value2}).success),
  ).toEqual([false, true, true, false, false]);
});

test('other units are converted before the range check, which speaks in them', () => {
  expect(
    [
      read('temp', '36,8'),
      read('temp', 93.2, {unit: 'f'}),
      read('glucose', '5,5', {unit: 'MMOL/L'}),
    ].map(({data}) => data.value1),
  ).toEqual([36.8, 34, 99.09]);
  expect(read('temp', 37, {unit: '°F'}).error.issues[0].message).toBe(
    'Temperature must be from 93.2 to 109.4 °F.',
  );
  expect([
    read('weight', '1,234').success,
    read('weight', 70, {unit: 'stone'}).success,
  ]).toEqual([false, false]);
});

test('swapped pressures are refused, and an appointment cannot be made in the past', () => {
  const {error} = reading.safeParse({
    type: 'bp',
    value1: '80',
    value2: '120',
    at: 0,
  });
  expect(error.issues).toMatchObject([
    {path: ['value2'], message: expect.stringMatching(/swapped/)},
  ]);
  const home = new Home();
  const appointment = {
    title: 'A',
    kind: 'check',
    remindMin: 0,
    at: home.at('09:00', -365),
  };
  expect(() =>
    home.write('saveAppointment', {entryId: 'a', appointment}),
  ).toThrow('already passed');
});

test('high and low are named', () => {
  const flags = [
    read('bp', 120, {value2: 95}),
    read('bp', 120, {value2: 80}),
    read('spo2', 90),
    read('weight', 299),
  ];
  expect(flags.map(({data}) => flagOf(data))).toEqual([
    'high',
    null,
    'low',
    null,
  ]);
});

test('a booking lasts from 2 hours to 14 days, and starts at least 3 hours ahead', () => {
  const check = (from, to) => () =>
    requireBookableTimes({start: from * HOUR, end: to * HOUR}, 0);
  for (const allowed of [check(3, 5), check(3, 339)])
    expect(allowed).not.toThrow();
  expect(check(2.99, 6)).toThrow('at least 3 hours');
  for (const refused of [check(3, 4.99), check(3, 339.01), check(6, 3)])
    expect(refused).toThrow('2 hours to 14 days');
});

test('cost is in exact cents, for the hours that really pass', () => {
  const home = new Home({date: '2027-03-27'});
  expect(
    estimateCost(20, {start: home.at('22:00'), end: home.at('06:00', 1)}),
  ).toBe(140);
  expect([
    estimateCost(16.15, {start: 0, end: 2.5 * HOUR}),
    estimateCost(0.07, {start: 0, end: 3 * HOUR}),
  ]).toEqual([40.38, 0.21]);
});

test('weekly hours cover a booking only with no gap, overnight ones too', () => {
  const home = new Home();
  const covers = (from, to, days, start, end) =>
    isAvailable(
      {availability: {days, from, to}, timezone: home.zone},
      {start: home.at(...start), end: home.at(...end)},
    );
  expect(covers('08:00', '18:00', [1, 2], ['08:00'], ['18:00'])).toBe(true);
  expect(covers('08:00', '18:00', [1, 2], ['10:00'], ['10:00', 1])).toBe(false);
  expect(covers('20:00', '06:00', [1], ['01:00', 1], ['05:00', 1])).toBe(true);
  expect(covers('00:00', '00:00', [1, 2], ['10:00'], ['23:00', 1])).toBe(true);
  expect(covers('00:00', '00:00', [1, 3], ['10:00'], ['10:00', 2])).toBe(false);
});

test('the cells around a place are just those within the radius', () => {
  const degrees = most => fc.double({min: -most, max: most, noNaN: true});
  fc.assert(
    fc.property(
      degrees(75),
      degrees(179.9),
      degrees(0.3),
      degrees(0.6),
      (latitude, longitude, north, east) => {
        const home = cellOf({latitude, longitude});
        const other = cellOf({
          latitude: latitude + north,
          longitude: ((longitude + east + 540) % 360) - 180,
        });
        const isListed = cellsAround(home, 25).some(({cell}) => cell === other);
        expect(isListed).toBe(distanceKm(home, other) <= 25);
      },
    ),
    {seed: 5, numRuns: 300},
  );
});

const infoName = (name, rxcui) => findMedicineInfo({name, rxcui})?.name ?? null;

test('Medicine Info is found by code, generic or brand name, in any case and with a strength', () => {
  expect(MEDICINES.length).toBeGreaterThanOrEqual(100);
  for (const {name, also, codes} of MEDICINES) {
    const found = [
      ...[name, ...also].map(one => infoName(`${one.toUpperCase()} 12,5mg`)),
      ...codes.map(code => infoName('', `${code}`)),
    ];
    expect(new Set(found)).toEqual(new Set([name]));
  }
  expect(
    [
      'Toprol-XL 50 mg tablets',
      'warfarin 3',
      'Lipitor 20',
      'Vitamin D3 1000 IU',
    ].map(name => infoName(name)),
  ).toEqual(['Metoprolol', 'Warfarin', 'Atorvastatin', 'Cholecalciferol']);
});

test('a near miss or a combination never shows another medicine’s text', () => {
  const names = [
    'Hydroxyzine',
    'Prednisolone',
    'Metformine',
    'Lisinopril/HCTZ',
    'Lisinopril-hydrochlorothiazide',
    'Lisinopril 20/12.5 mg',
    'Diovan HCT',
    'Tylenol PM',
    'Tylenol #3',
    'Tylenol 3 300 mg',
    'Claritin-D',
    'Amoxicillin clavulanate',
    'Aspirin + caffeine',
    'Vitamin D2',
    'Zyrtec eye drops',
    'Zyrtec 0.025%',
    'Claritin nasal spray',
    'Ibuprofen gel',
    'Insulin pen',
    'Albuterol ipratropium inhaler',
    'Amoxicillin 400 mg/57 mg/5 mL',
    'Amoxicillin 250/62.5 mg/5 mL',
    'Amoxicillin 400 mg/5 mL-57 mg/5 mL',
    'Insulin glargine 100 units/33 mcg per mL',
    'Lisinopril 20 mg 12.5 mg',
    'Lipitor (metformin)',
    'Tylenol (PM)',
    'Tylenol 3 tablets',
    '',
  ];
  expect(names.filter(name => infoName(name))).toEqual([]);
  expect([
    infoName('Metformin', '29046'),
    infoName('Lisinopril/HCTZ', '29046'),
  ]).toEqual([null, null]);
});
