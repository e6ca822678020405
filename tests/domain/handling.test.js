import {test} from 'node:test';
import {expect} from 'expect';
import {isHandlingConfirmed} from '../../domain/box/handling.js';
import {formerCompartment} from '../../domain/medicines/occupants.js';
import {Home} from '../support/home.js';

const boxed = (medicine, model = 'counts') =>
  new Home()
    .add('a', {compartment: 3, ...medicine})
    .withBox(model)
    .lock(3)
    .obey();
const count = (home, amount) =>
  home.write('countLid', {no: 3, medicineId: 'a', amount});
const sent = home => home.commands().map(({message}) => message);
const locks = home => [3, 5].map(no => home.view(no).lockChosen);

test('an opening during a refill is never a dose, and the refill ends by asking', () => {
  const home = boxed().go('08:00').handle('fill', 3);
  expect(home.open(3).verdict).toBe('handling');
  expect([home.states(), home.stock(), home.asked()]).toEqual([
    ['due'],
    30,
    [],
  ]);
  expect(count(home.go('08:08'), 50).asked()).toMatchObject([
    {kind: 'handling', answers: ['yes', 'no']},
  ]);
  expect([home.answer('yes').states(), home.stock()]).toEqual([['taken'], 50]);
});

test('a refill before a dose is due, or after it is recorded, asks nothing', () => {
  const early = boxed().go('07:40').handle('fill', 3);
  early.open(3);
  expect(count(early.go('07:41'), 50).go('08:00').asked()).toEqual([]);
  const undone = boxed().go('08:00').skip().handle('fill', 3);
  undone.open(3);
  expect(count(undone.go('08:01'), 50).undo().asked()).toEqual([]);
});

test('handling covers its own lids, from its first second until it ends or 15 minutes pass', () => {
  const home = boxed().go('13:00');
  home.now += 500;
  home.handle('fill', 3).go('14:00').handle('fill', 3);
  home
    .go('14:05')
    .write('endHandling', {lids: [3]})
    .go('15:00');
  const isHandled = (time, no = 3) =>
    home.open(no, {t: home.t(time)}).verdict === 'handling';
  expect(
    ['12:59:59', '13:00', '13:15', '13:15:01', '14:04:59', '14:05'].map(time =>
      isHandled(time),
    ),
  ).toEqual([false, true, true, false, true, false]);
  expect(isHandled('13:05', 4)).toBe(false);
});

test('the last ten handlings of a lid are known to openings that come late', () => {
  const home = boxed();
  for (let hour = 23; hour >= 13; hour--) {
    home.go('23:30').write('startHandling', {
      lids: [3],
      purpose: 'fill',
      at: home.at(`${hour}:00`),
    });
  }
  expect(
    ['13:01', '14:01', '23:01'].map(
      time => home.open(3, {t: home.t(time)}).verdict,
    ),
  ).toEqual(['unclear', 'handling', 'handling']);
});

test('starting again ends the handling before it', () => {
  const home = boxed().go('08:05');
  home.open(3, {out: 3});
  home
    .go('08:06')
    .handle('fill', 3)
    .go('08:07')
    .handle('surplus', 3)
    .open(3, {out: -2});
  expect(home.stock()).toBe(29);
});

test('only pills put in for that purpose count against a surplus', () => {
  for (const [purpose, out] of [
    ['fill', -20],
    ['surplus', 0],
    ['surplus', 1],
  ]) {
    const home = boxed().go('08:05');
    home.open(3, {out: 3});
    expect(home.go('08:06').handle(purpose, 3).open(3, {out}).verdict).toBe(
      'handling',
    );
    expect(home.stock()).toBe(27);
  }
});

test('a last look just after a refill is no early dose, unless pills come out or it is due', () => {
  const verdict = (endedAt, openedAt, event) => {
    const home = boxed()
      .go('06:30')
      .handle('fill', 3)
      .go('07:50')
      .handle('fill', 3);
    return count(home.go(endedAt), 40)
      .go('09:00')
      .open(3, {t: home.t(openedAt), ...event}).verdict;
  };
  expect([
    verdict('07:52', '07:52'),
    verdict('07:52', '07:54'),
    verdict('07:52', '07:54:01'),
    verdict('07:52', '07:53', {out: 1}),
    verdict('07:59', '08:00'),
    verdict('07:52', '07:45'),
  ]).toEqual(['unclear', 'unclear', 'dose', 'dose', 'dose', 'dose']);
});

test('a lid may be opened only while the box has confirmed the handling', () => {
  for (const model of ['counts', 'basic']) {
    const home = boxed({}, model).go('14:00');
    const mayOpen = () => isHandlingConfirmed(home.household, 3, home.now);
    expect(mayOpen()).toBe(false);
    home.handle('fill', 3);
    expect([mayOpen(), home.view(3).waiting.includes('refill')]).toEqual([
      false,
      true,
    ]);
    home.obey();
    expect([mayOpen(), home.view(3).waiting]).toEqual([true, []]);
    expect(home.go('14:15') && mayOpen()).toBe(false);
  }
});

test('a basic box must also have unlocked, and is lit by an alert', () => {
  const home = boxed({}, 'basic').go('14:00').handle('fill', 3);
  expect(sent(home)).toEqual([
    {op: 'lock', c: 3, on: false},
    {op: 'alert', c: 3},
  ]);
  home.fromBox('confirmSlots', {
    seenAt: home.now,
    held: {refill3: {rev: home.t('14:00'), value: null}},
  });
  expect(isHandlingConfirmed(home.household, 3, home.now)).toBe(false);
  expect(sent(home.obey().go('14:15'))).toEqual([{op: 'lock', c: 3, on: true}]);
});

test('the box is told when handling starts and ends, and nothing of one that it missed', () => {
  const home = boxed().go('14:00').handle('fill', 3);
  expect(sent(home)).toEqual([
    {op: 'refill', c: 3, rev: home.t('14:00'), until: home.t('14:15')},
  ]);
  expect(home.obey().view(3).lock).toBe('handling');
  home.go('14:05').write('endHandling', {lids: [3, 4]});
  expect(sent(home)).toEqual([
    {op: 'refill', c: 3, rev: home.t('14:05'), until: home.t('14:05')},
  ]);
  expect(home.obey().view(3).lock).toBe('locked');
  expect(sent(home.go('15:00').handle('fill', 3).go('15:15'))).toEqual([]);
});

test('a count takes what it adds from the spare, and needs no box', () => {
  const spareAfter = (stock, amount) => {
    const home = count(new Home().add('a', {stock, spare: 50}), amount);
    return [home.stock(), home.medicine('a').spare];
  };
  expect([
    spareAfter(30, 40),
    spareAfter(30, 20),
    spareAfter(null, 40),
  ]).toEqual([
    [40, 40],
    [20, 50],
    [40, 50],
  ]);
});

test('a count takes a dose marked Taken to be out, and leaves any other as it is', () => {
  const openedAt = record => {
    const home = boxed().go('08:00');
    record(home);
    const at = count(home.go('08:05'), 40).doses()[0].openedAt;
    return at ? (at - home.at('08:00')) / 60_000 : 'inside';
  };
  expect(
    [home => home.take(), home => home.open(3), () => {}].map(openedAt),
  ).toEqual([5, 0, 'inside']);
});

test('a medicine changes lid only when its pills have moved, and its lock goes with it', () => {
  const home = boxed()
    .go('14:00')
    .edit('a', {}, {move: {to: 5}});
  expect([
    home.medicine('a').compartment,
    home.view(3).move,
    locks(home),
    sent(home),
  ]).toEqual([3, {to: 5}, [true, false], []]);
  home
    .handle('move', 3, 5)
    .obey()
    .go('14:02')
    .write('movePills', {medicineId: 'a', from: 3, to: 5});
  expect([
    home.medicine('a').compartment,
    home.view(3).move,
    locks(home),
  ]).toEqual([5, null, [false, true]]);
  expect(sent(home).filter(({op}) => op === 'setCount')).toEqual([
    {op: 'setCount', c: 3, n: 0},
    {op: 'setCount', c: 5, n: 30},
  ]);
  expect([3, 5].map(no => home.obey().view(no).lock)).toEqual([
    'unlocked',
    'locked',
  ]);
});

test('pills can be moved out of the box, and a move can be called off', () => {
  const home = boxed().edit('a', {}, {move: {to: null}});
  expect(home.write('callOffMove', {no: 3}).view(3).move).toBeNull();
  home
    .handle('move', 3)
    .go('06:01')
    .write('movePills', {medicineId: 'a', from: 3, to: null});
  expect([
    home.medicine('a').compartment,
    locks(home),
    home.view(3).waiting.includes('refill'),
  ]).toEqual([null, [false, false], false]);
});

test('a move into a full lid, or of pills that are elsewhere by now, is refused', () => {
  const home = boxed().add('b', {compartment: 4});
  expect(() => home.edit('a', {}, {move: {to: 4}})).toThrow(
    'Compartment 4 holds b',
  );
  expect(() =>
    home.write('movePills', {medicineId: 'a', from: 2, to: 5}),
  ).toThrow('a was moved or stopped');
});

test('a stopped medicine stays locked in, and named, until it is emptied', () => {
  const home = boxed()
    .go('14:00')
    .edit('a', {}, {move: {to: 5}})
    .edit('a', {active: false})
    .obey();
  expect(home.view(3)).toMatchObject({
    lock: 'locked',
    medicine: undefined,
    leftover: {name: 'a', stock: 30},
    move: null,
  });
  expect(home.view(4).leftover).toBeUndefined();
  expect(formerCompartment(home.household, home.household.medicines.a)).toBe(3);
  home.go('15:00').handle('empty', 3).go('15:01').write('emptyLid', {no: 3});
  expect(sent(home)).toEqual([
    {op: 'lock', c: 3, on: false},
    {op: 'setCount', c: 3, n: 0},
  ]);
  expect(home.view(3).leftover).toBeUndefined();
  expect(
    ['14:30', '15:01'].map(time => home.open(3, {t: home.t(time)}).medicineId),
  ).toEqual(['a', null]);
});

test('of two stopped medicines, the lid holds the later', () => {
  const home = new Home()
    .add('b', {compartment: 3})
    .withBox()
    .go('06:10')
    .edit('b', {active: false});
  home
    .go('06:20')
    .add('a', {compartment: 3})
    .go('06:30')
    .edit('a', {active: false})
    .go('06:40');
  expect(home.view(3).leftover.name).toBe('a');
  expect(
    ['06:14', '06:35'].map(time => home.open(3, {t: home.t(time)}).medicineId),
  ).toEqual(['b', 'a']);
  expect(
    formerCompartment(home.household, home.household.medicines.b),
  ).toBeNull();
});

test('a finished course is offered for emptying if pills are left, and a current one never', () => {
  const home = boxed({endDate: '2027-02-01'});
  expect(home.view(3).leftover).toBeUndefined();
  expect(() => home.write('emptyLid', {no: 3})).toThrow(
    'Compartment 3 holds a',
  );
  expect(home.go('06:00', 1).view(3).leftover.name).toBe('a');
  expect(home.write('emptyLid', {no: 3}).view(3)).toMatchObject({
    medicine: undefined,
    leftover: undefined,
    lockChosen: false,
  });
  expect(
    boxed({endDate: '2027-02-01', stock: 0}).go('06:00', 1).view(3).leftover,
  ).toBeUndefined();
});

test('filling a lid asks whether its last pills are out, until it has been emptied', () => {
  const home = boxed().add('b').go('07:00');
  const question = () => home.questions('b', {compartment: 3}).emptied;
  expect(question()).toEqual({no: 3, name: 'a', isInUse: true});
  expect(home.edit('a', {active: false}) && question()).toEqual({
    no: 3,
    name: 'a',
    isInUse: false,
  });
  expect(home.write('emptyLid', {no: 3}) && question()).toBeUndefined();
});

test('a box whose clock is a little behind still finds a medicine that was just added', () => {
  const home = new Home().withBox().go('07:00').add('a', {compartment: 3});
  expect(
    ['06:54:59', '06:55'].map(
      time => home.open(3, {t: home.t(time)}).medicineId,
    ),
  ).toEqual([null, 'a']);
});

test('with no box too, a lid is asked about only if it has held another medicine', () => {
  const home = new Home()
    .add('a', {compartment: 3})
    .add('b')
    .add('c', {active: false});
  expect(
    [3, 4].map(compartment => home.questions('b', {compartment}).emptied?.name),
  ).toEqual(['a', undefined]);
  expect(
    formerCompartment(home.household, home.household.medicines.c),
  ).toBeNull();
});
