import {test} from 'node:test';
import {expect} from 'expect';
import {asNeededState} from '../../domain/medicines/asNeeded.js';
import {Home} from '../support/home.js';

// Amounts stay with their own medicine and their own moment, in whatever order news arrives.

const twoLids = (a, b) =>
  new Home()
    .add('a', {compartment: 1, ...a})
    .add('b', {compartment: 2, ...b})
    .withBox('counts')
    .obey();

const doseOf = (home, id) =>
  home.doses().find(({medicineId}) => medicineId === id);

const outing = (home, fields) =>
  home.write('takeAlong', {
    outingId: 'o',
    until: home.at('12:00'),
    items: [{medicineId: 'a', from: home.at('08:00'), amount: 1}],
    ...fields,
  });

test('a dose of a medicine that was not taken along comes out of its own stock', () => {
  const home = outing(twoLids().go('07:00')).go('08:00');
  for (const id of ['a', 'b']) home.take(doseOf(home, id));
  expect([home.stock('a'), home.stock('b')]).toEqual([29, 29]);
});

for (const [what, time, stock] of [
  ['take', '08:00', 29],
  ['take', '07:45', 29],
  ['take', '07:40', 28],
  ['skip', '08:00', 29],
]) {
  test(`a ${what} at ${time}, heard before the outing of 07:45, leaves ${stock}`, () => {
    const home = twoLids().go(time);
    home[what](doseOf(home, 'a')).take(doseOf(home, 'b'));
    outing(home.go('09:00'), {at: home.at('07:45')});
    expect([home.stock('a'), home.stock('b')]).toEqual([stock, 29]);
  });
}

test('an outing revises the plan of each lid that it draws on, and of no other', () => {
  const home = twoLids().add('c', {compartment: 3}).obey().go('07:00');
  const items = ['a', 'b'].map(medicineId => ({
    medicineId,
    from: home.at('08:00'),
    amount: 1,
  }));
  outing(home, {items});
  expect([1, 2, 3].map(no => home.view(no).waiting)).toEqual([
    ['plan'],
    ['plan'],
    [],
  ]);
});

test('coming home without the pills adds no line to the ledger', () => {
  const home = outing(twoLids().go('07:00'));
  home.go('13:00').write('endOuting', {outingId: 'o', returns: false});
  expect(Object.values(home.household.moves).map(({kind}) => kind)).toEqual([
    'takeAlong',
  ]);
});

test('a late recount replays the lines of its own medicine only', () => {
  const home = twoLids().go('08:00');
  for (const id of ['a', 'b']) home.take(doseOf(home, id));
  home.write('moveStock', {
    medicineId: 'a',
    kind: 'recount',
    amount: 10,
    at: home.at('07:00'),
  });
  expect([home.stock('a'), home.stock('b')]).toEqual([9, 29]);
});

test('a dose that is taken in the moment of a count, just after it, is deducted', () => {
  const home = twoLids().go('08:00');
  home.write('moveStock', {medicineId: 'a', kind: 'recount', amount: 10});
  expect(home.take(doseOf(home, 'a')).stock()).toBe(9);
});

test('a refill leaves an uncounted spare uncounted, and a delivery starts it', () => {
  const home = twoLids({}, {spare: 20});
  const move = (medicineId, kind, amount) =>
    home.write('moveStock', {medicineId, kind, amount}).medicine(medicineId)
      .spare;
  expect([
    move('a', 'refill', 5),
    move('a', 'delivery', 0),
    move('a', 'delivery', 7),
    move('b', 'refill', 5),
  ]).toEqual([null, null, 7, 15]);
});

test('a count that takes nothing from the spare does not stand in the way of an edit of it', () => {
  const home = twoLids({spare: 20});
  const {version} = home.medicine('a');
  home.go('07:00').write('countLid', {no: 1, medicineId: 'a', amount: 30});
  expect(home.edit('a', {spare: 50}, {version}).medicine('a').spare).toBe(50);
  home.write('countLid', {no: 1, medicineId: 'a', amount: 40});
  const seen = home.medicine('a').version;
  home.write('countLid', {no: 1, medicineId: 'a', amount: 45});
  expect(() => home.edit('a', {spare: 1}, {version: seen})).toThrow(
    expect.objectContaining({code: 'staleEdit'}),
  );
});

test('an opening that turns out to be another medicine’s gives back the pills that it had added to a tap', () => {
  const home = twoLids({pillsPerDose: 2}).go('08:00');
  home.take(doseOf(home, 'a')).go('08:02').open(1, {out: 3});
  expect(home.stock('a')).toBe(27);
  const at = home.at('07:00');
  home.write('movePills', {medicineId: 'a', from: 1, to: 3, at});
  home.write('movePills', {medicineId: 'b', from: 2, to: 1, at});
  expect(doseOf(home, 'a')).toMatchObject({
    out: null,
    openedAt: null,
    warningId: null,
  });
  home.go('08:05').open(3, {out: 2});
  expect([home.stock('a'), home.stock('b')]).toEqual([28, 27]);
});

test('a forced look into a lid that another phone saw spent does not release it again', () => {
  const home = twoLids().go('11:00');
  home.open(1, {out: 0, forced: true, due: home.t('08:00')});
  expect(home.commands().filter(({message}) => message.op === 'dose')).toEqual(
    [],
  );
  home.go('11:01').open(1, {out: 0, due: home.t('08:00')});
  home.go('11:02').open(1, {out: 0, forced: true, due: home.t('08:00')});
  expect(home.commands().map(({message}) => message.undone)).toContain(
    home.t('11:02'),
  );
});

test('a dose exactly a day after another is not in the same 24 hours', () => {
  const home = new Home().add('a', {asNeeded: {mostPerDay: 1}});
  home.go('10:00', 1).write('takeExtraDose', {medicineId: 'a'});
  home.write('takeExtraDose', {medicineId: 'a', takenAt: home.at('10:00')});
  expect(home.told()).toEqual([]);
  expect(
    asNeededState(home.household, home.household.medicines.a, home.now)
      .allowedAt,
  ).toBe(home.at('10:00', 2));
});

test('a trouble that comes, goes and comes back in one moment is told each time', () => {
  const home = twoLids();
  for (const batt of [10, 90, 10, 90])
    home.status({batt, 1: 30, 2: 30}).notices();
  expect(home.notices().map(({isMended}) => isMended)).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

test('a dose that was put down to its former lid claims no lock of its present one', () => {
  const home = twoLids().lock(1).go('07:00');
  home.write('movePills', {medicineId: 'a', from: 1, to: 3}).obey();
  home.go('08:00').open(1, {out: 1, due: home.t('08:00')});
  expect([doseOf(home, 'a').report.state, home.view(3).lock]).toEqual([
    'taken',
    'unknown',
  ]);
});

test('a count that waits for the box allows for an as-needed pill that was tapped and is still inside', () => {
  const home = twoLids({asNeeded: {gapHours: 4}}).go('09:00');
  home.write('countLid', {no: 1, medicineId: 'a', amount: 20});
  home.go('10:00').write('takeExtraDose', {medicineId: 'a'});
  const countAt = time =>
    home
      .go(time)
      .commands()
      .find(({slot}) => slot === 'count1').message.n;
  expect(['10:10', '10:10:01'].map(countAt)).toEqual([20, 19]);
  home.go('10:01').open(1, {out: 1});
  expect(countAt('10:02')).toBe(19);
});
