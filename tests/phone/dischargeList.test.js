import {test} from 'node:test';
import {expect} from 'expect';
import {Temporal} from 'temporal-polyfill';
import {eventsOfDay} from '../../domain/doses/today.js';
import {planReminders} from '../../domain/reminders.js';
import {dischargeList} from '../../scripts/dischargeList.mjs';
import {createFamily} from '../support/family.js';

// A Monday. The clocks change on day 20, and day 31 is a month later.
const FIRST = Temporal.PlainDate.from('2027-03-08');
const ZONE = 'Europe/Berlin';
const DAYS = 35;
const BOXED = [
  'Levothyroxine',
  'Metformin',
  'Metoprolol',
  'Lisinopril',
  'Atorvastatin',
  'Warfarin',
  'Alendronate',
];

const pills = amount => [
  amount,
  'pill',
  {0.5: '½ pill', 1: '1 pill'}[amount] ?? `${amount} pills`,
];

/** What the labels say for a day: for each time, each name's [amount, unit, words]. */
const labelsFor = day => ({
  '06:30': {Levothyroxine: pills(1), Alendronate: day % 7 === 6 && pills(1)},
  '08:00': {
    Metformin: pills(2),
    Metoprolol: pills(0.5),
    Lisinopril: pills(1),
    Furosemide: day % 2 === 0 && pills(1),
    Prednisone: day < 12 && pills([4, 4, 4, 3, 3, 3, 2, 2, 2, 1, 1, 1][day]),
  },
  '10:00': {'Vitamin B12': [0, 31].includes(day) && [1, 'dose', '1 dose']},
  '18:00': {
    Metformin: pills(1),
    Metoprolol: pills(0.5),
    Warfarin: pills([0, 2, 4].includes(day % 7) ? 2 : 1),
  },
  '21:00': {
    Atorvastatin: pills(1),
    Latanoprost: [1, 'drop', '1 drop'],
    'Insulin glargine': [12, 'unit', '12 units'],
  },
});

const rounds = Array.from({length: DAYS}, (_, day) =>
  Object.entries(labelsFor(day)).map(([plainTime, labels]) => ({
    at: FIRST.add({days: day}).toZonedDateTime({timeZone: ZONE, plainTime})
      .epochMilliseconds,
    due: Object.entries(labels)
      .filter(([, label]) => label)
      .sort(),
  })),
).flat();

async function discharged(options) {
  const family = await createFamily({
    date: FIRST.toString(),
    zone: ZONE,
    ...options,
  });
  for (const medicine of dischargeList(FIRST.toString())) {
    await family.add(medicine.name.split(' ')[0], {stock: null, ...medicine});
  }
  await family.rose.pair();
  return family;
}

const ringing = box =>
  BOXED.filter((name, index) => box.isRinging(index + 1)).sort();
const boxedAmong = due =>
  due.map(([name]) => name).filter(name => BOXED.includes(name));

for (const isBasic of [false, true]) {
  test(`for ${DAYS} days each dose shows, rings and leaves the stock as its label says: ${isBasic ? 'basic' : 'full'} box`, async () => {
    const {rose, box, clock, takeFromBox} = await discharged({isBasic});
    for (const {at, due} of rounds) {
      clock.set(at - 1000);
      await rose.syncBox();
      expect(ringing(box)).toEqual([]);
      const shown = eventsOfDay(rose.household, at, 0).filter(
        ({dueAt}) => dueAt === at,
      );
      expect(
        shown.map(({name, amount, unit}) => [name, amount, unit]).sort(),
      ).toEqual(due.map(([name, [amount, unit]]) => [name, amount, unit]));
      const [next] = planReminders([rose], clock.now());
      expect(next.at === at ? next.body.split('\n').sort() : []).toEqual(
        due.map(([name, [, , words]]) =>
          expect.stringMatching(`^${name}[^:]*: ${words}(\\.| from)`),
        ),
      );

      clock.set(at);
      await rose.syncBox();
      expect(ringing(box)).toEqual(boxedAmong(due));
      for (const {id: doseId, compartment, amount} of shown) {
        if (compartment) await takeFromBox(compartment, Math.floor(amount));
        else await rose.write('reportDose', {doseId, state: 'taken'});
      }
      await rose.sync();
    }
    const stocks = Object.values(rose.household.medicines).map(
      ({id, stock}) => [id, stock],
    );
    expect(Object.fromEntries(stocks)).toEqual({
      Levothyroxine: 21,
      Metformin: 15,
      Metoprolol: 7,
      Lisinopril: 21,
      Atorvastatin: 21,
      Warfarin: 10,
      Alendronate: 3,
      Furosemide: 10,
      Prednisone: 0,
      Paracetamol: 24,
      Latanoprost: null,
      Insulin: null,
      Vitamin: null,
    });
  });
}

test(`the box rings them for ${DAYS} days with no phone near`, async () => {
  const {box, clock, near} = await discharged();
  await near(false);
  for (const {at, due} of rounds) {
    const seen = [at - 1000, at].map(
      moment => (clock.set(moment), ringing(box)),
    );
    expect(seen).toEqual([[], boxedAmong(due)]);
  }
});

test('a reminder carries the instructions', async () => {
  const {rose, clock} = await discharged();
  expect(planReminders([rose], clock.now())[0].body).toMatch(
    /^Levothyroxine 75\smcg: 1 pill from compartment 1\. Before food\./,
  );
});
