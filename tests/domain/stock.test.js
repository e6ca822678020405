import {test} from 'node:test';
import {expect} from 'expect';
import {
  firstDoseShort,
  stockNeed,
  weeksSupply,
} from '../../domain/medicines/forecast.js';
import {statusOf} from '../../domain/medicines/prescriptions.js';
import {noticeText} from '../../domain/wording/notices.js';
import {dischargeList} from '../../scripts/dischargeList.mjs';
import {Home} from '../support/home.js';

const ask = (home, rule, id = 'a') =>
  rule(home.household, home.medicine(id), home.now);

test('a course with exactly enough pills never asks for a refill, and is then finished', () => {
  const home = new Home().add('a', {
    stock: 7,
    refillAt: 7,
    endDate: '2027-02-07',
  });
  for (let day = 0; day < 7; day++) {
    expect(ask(home.go('08:00', day), stockNeed)).toBeNull();
    home.take(home.doses(day)[0]);
  }
  home.go('08:00', 30);
  expect([
    home.notices(),
    ask(home, stockNeed),
    statusOf(home.medicine('a'), home.now),
  ]).toEqual([[], null, 'finished']);
});

test('a course that is half a pill short does ask', () => {
  const home = new Home().add('a', {
    stock: 6.5,
    refillAt: 7,
    endDate: '2027-02-07',
  });
  expect(ask(home, stockNeed)).toBe('refill');
});

test('the run-out day stays the same while today’s dose is ahead, due, late and taken', () => {
  const home = new Home().add('a', {days: [1], stock: 4});
  const shortAt = time => ask(home.go(time), firstDoseShort).dueAt;
  const days = ['07:00', '08:00', '10:00'].map(shortAt);
  home.take();
  expect([...days, shortAt('10:01')]).toEqual(
    Array(4).fill(home.at('08:00', 28)),
  );
});

test('the threshold proposed is a week’s doses', () => {
  const home = new Home();
  const proposed = dischargeList(home.date).map((medicine, index) =>
    ask(home.add(`m${index}`, medicine), weeksSupply, `m${index}`),
  );
  expect(proposed).toEqual([7, 21, 7, 7, 7, 10, 1, 4, 23, 6, 7, 84, 1]);
});

test('a refill comes out of the spare, and a delivery goes into it', () => {
  const home = new Home().add('a', {stock: 2, spare: 10});
  const after = (kind, amount) => {
    const {stock, spare} = home
      .write('moveStock', {medicineId: 'a', kind, amount})
      .medicine('a');
    return [stock, spare];
  };
  expect([
    after('refill', 7),
    after('delivery', 28),
    after('recount', 5),
    after('refill', 40),
  ]).toEqual([
    [9, 3],
    [9, 31],
    [5, 31],
    [45, 0],
  ]);
});

test('with a spare, filling is told from ordering, which comes a week before both run out', () => {
  const told = (stock, spare) => {
    const home = new Home()
      .add('a', {stock, spare, refillAt: 3, compartment: 2})
      .go('08:00')
      .take();
    return home
      .notices()
      .map(one => noticeText(one, home.household.profile).body)
      .join();
  };
  expect([told(5, 3), told(5, 2), told(4, 20), told(4, 2)]).toEqual([
    '',
    'a has 4 pills left. Order more.',
    'a has 3 pills left. Fill compartment 2 from the 20 pills at home.',
    'a has 3 pills left. Fill compartment 2 from the 2 pills at home. Order more.',
  ]);
});

test('an uncounted stock stays so through doses and undo, and never reminds', () => {
  const home = new Home()
    .add('a', {stock: null, refillAt: 5})
    .go('08:00')
    .take()
    .undo()
    .take();
  expect([home.medicine('a').stock, home.notices()]).toEqual([null, []]);
  home.go('08:10').edit('a', {stock: 9}).undo();
  expect(home.medicine('a').stock).toBe(9);
  expect(home.edit('a', {stock: null}).take().medicine('a').stock).toBeNull();
});

test('a refill that arrives after a later recount is not added again', () => {
  const home = new Home().add('a').go('10:00');
  const move = (kind, amount, time) =>
    home
      .write('moveStock', {medicineId: 'a', kind, amount, at: home.at(time)})
      .stock();
  expect([
    move('recount', 50, '09:00'),
    move('refill', 20, '08:59'),
    move('refill', 5, '09:00'),
  ]).toEqual([50, 50, 55]);
});

test('a recount that arrives late keeps what followed it, in order, unless a newer one stands', () => {
  const home = new Home()
    .add('a', {pillsPerDose: 2})
    .add('b')
    .go('08:00')
    .take();
  const move = (medicineId, kind, amount, time) =>
    home
      .go('12:00')
      .write('moveStock', {medicineId, kind, amount, at: home.at(time)})
      .stock();
  move('a', 'refill', 7, '06:30');
  move('a', 'refill', 10, '07:30');
  move('a', 'delivery', 100, '09:00');
  move('b', 'refill', 100, '09:00');
  expect([
    move('a', 'recount', 1, '06:30'),
    move('a', 'recount', 40, '06:29'),
  ]).toEqual([9, 9]);
});

test('a refill leaves an uncounted spare uncounted, and a delivery starts its count', () => {
  const home = new Home().add('a');
  const spareAfter = (kind, amount) =>
    home.write('moveStock', {medicineId: 'a', kind, amount}).medicine('a')
      .spare;
  expect([
    spareAfter('refill', 10),
    spareAfter('delivery', 0),
    spareAfter('delivery', 28),
  ]).toEqual([null, null, 28]);
});

test('an edit made before a delivery cannot put the old spare back', () => {
  const home = new Home().add('a', {spare: 10});
  const {version} = home.medicine('a');
  home.write('moveStock', {medicineId: 'a', kind: 'delivery', amount: 28});
  expect(() => home.edit('a', {spare: 12}, {version})).toThrow(
    'in the meantime',
  );
});
