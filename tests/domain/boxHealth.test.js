import {test} from 'node:test';
import {expect} from 'expect';
import {troublesOf} from '../../domain/box/health.js';
import {Home} from '../support/home.js';

const greet = (home, memory, number = 1, fields, actorId) =>
  home.fromBox(
    'greetBox',
    {memory, number, phoneId: `p${number}`, ...fields},
    actorId,
  );
const boxed = (medicine, model = 'full') =>
  greet(new Home().add('a', {compartment: 3, ...medicine}).withBox(model), 'a1')
    .lock(3)
    .obey();
const troubles = home =>
  home
    .notices()
    .filter(({kind}) => kind === 'boxTrouble')
    .map(({trouble, isMended}) => (isMended ? `${trouble} mended` : trouble));
const contact = home => troublesOf(home.household, home.now).contact;
const gaps = home =>
  Object.values(home.household.openings).map(({cause, fromAt, at}) => [
    cause,
    fromAt,
    at,
  ]);

test('a low and a flat battery are each told once, and again when it is charged', () => {
  const home = boxed();
  const news = [21, 20, 19, 25, 6, 5, 3, 26, 21, 20].map((batt, minute) => {
    const before = troubles(home).length;
    return troubles(home.go(`06:1${minute}`).status({batt, 3: 30}))
      .slice(before)
      .join();
  });
  expect(news).toEqual([
    '',
    'lowBattery',
    '',
    '',
    '',
    'flatBattery',
    '',
    'flatBattery mended',
    '',
    'lowBattery',
  ]);
  expect(home.notices()[0]).toMatchObject({to: ['rose', 'tom'], battery: 20});
});

test('an older status changes nothing', () => {
  const home = boxed()
    .go('07:00')
    .status({batt: 80})
    .status({batt: 3}, {at: new Home().at('06:30')});
  expect(home.household.box).toMatchObject({battery: 80, lastSyncAt: home.now});
});

test('24 hours of silence while doses were due is told once, and again when it ends', () => {
  const home = boxed();
  expect(troubles(home.go('05:59', 1))).toEqual([]);
  expect(home.reviewAt).toBe(home.at('06:00', 1));
  expect(troubles(home.go('06:00', 1))).toEqual(['silent']);
  expect(troubles(home.edit('a', {active: false}).go('06:00', 12))).toEqual([
    'silent',
  ]);
  expect(troubles(home.status())).toEqual(['silent', 'silent mended']);
});

test('silence is no trouble until a dose is due from the box', () => {
  const weekly = boxed({days: [4]}).add('loose');
  expect([
    contact(weekly.go('07:59', 3)),
    contact(weekly.go('08:00', 3)),
    contact(weekly.go('07:00', 9)),
  ]).toEqual([null, 'silent', 'silent']);
  const away = boxed();
  away.write('takeAlong', {
    outingId: 'o',
    until: away.at('09:00', 2),
    items: [{medicineId: 'a', from: away.at('08:00'), amount: 3}],
  });
  expect(contact(away.go('12:00', 2))).toBeNull();
  const neverHeard = new Home().add('a', {compartment: 3}).withBox();
  expect([
    contact(neverHeard.go('05:59', 1)),
    contact(neverHeard.go('06:00', 1)),
  ]).toEqual([null, 'silent']);
});

test('a box that lost its memory is told of once, and again when all of it is set up', () => {
  const home = greet(boxed().go('07:00'), 'a2');
  expect([troubles(home), home.view(3).lock, gaps(home)]).toEqual([
    ['reset'],
    'unknown',
    [['reset', home.at('06:00'), home.now]],
  ]);
  home.go('07:01').fromBox('confirmSlots', {
    seenAt: home.now,
    held: {plan3: {rev: 0, value: 1}},
  });
  expect(troubles(home)).toEqual(['reset']);
  expect(troubles(home.go('07:02').obey())).toEqual(['reset', 'reset mended']);
  expect(troubles(home.go('07:03'))).toHaveLength(2);
});

test('a reset that was put right before the server heard is still told, beside other news', () => {
  const home = greet(boxed().go('07:00'), 'a2').obey().status({batt: 15});
  expect(troubles(home)).toEqual(['lowBattery', 'reset mended']);
  expect(troubles(greet(home.go('07:30'), 'a3').obey())).toHaveLength(3);
});

test('a second reset before the first is put right is not told as mended', () => {
  const home = greet(boxed().go('07:00'), 'a2');
  troubles(home);
  expect(troubles(greet(home.go('07:10'), 'a3'))).toEqual(['reset']);
});

test('connecting leaves a gap only for a basic box, and a late greeting undoes nothing', () => {
  expect(gaps(greet(boxed().go('07:00'), 'a1'))).toEqual([]);
  const basic = greet(
    greet(boxed({}, 'basic').go('07:00'), 'a1').obey().go('07:30'),
    'a1',
  );
  expect([gaps(basic).map(([cause]) => cause), basic.view(3).lock]).toEqual([
    ['away', 'away'],
    'locked',
  ]);
  const late = greet(boxed(), 'a0', 2, {at: new Home().at('05:00')});
  expect([gaps(late), contact(late), late.view(3).lock]).toEqual([
    [],
    null,
    'locked',
  ]);
});

test('no phone is told when the last one signs out or leaves, and again when one pairs', () => {
  const home = greet(boxed(), 'a1', 2, {}, 'tom');
  expect(troubles(home.fromBox('unpairPhone', {phoneId: 'p1'}))).toEqual([]);
  expect(
    troubles(home.write('unpairPhone', {serial: 'PB-2', phoneId: 'p2'})),
  ).toEqual([]);
  home.go('06:10').write('removeMember', {userId: 'tom'});
  expect([troubles(home), home.view(3).lock]).toEqual([['noPhone'], 'unknown']);
  expect(troubles(greet(home.go('06:20'), 'a1', 3))).toEqual([
    'noPhone',
    'noPhone mended',
  ]);
});

test('a factory reset unconfirms every lock, and leaves no phone paired but the next', () => {
  const home = greet(boxed(), 'a1', 2, {}, 'tom')
    .go('07:00')
    .fromBox('noteFactoryReset', {phoneId: 'p1'});
  expect([troubles(home), home.view(3)]).toMatchObject([
    ['reset'],
    {lock: 'unknown', waiting: ['lock', 'plan', 'count']},
  ]);
  greet(home.go('07:10'), 'a2', 1, {phoneId: 'p9'}).obey();
  expect([contact(home), home.view(3).lock]).toEqual([null, 'locked']);
  expect(contact(home.fromBox('unpairPhone', {phoneId: 'p9'}))).toBe('noPhone');
});

test('a phone that learns late of a reset, or of another box’s, only leaves', () => {
  const twoPhones = () => greet(boxed(), 'a1', 2, {}, 'tom').go('07:00').obey();
  const homes = [
    twoPhones().fromBox('noteFactoryReset', {
      phoneId: 'p1',
      at: new Home().at('06:59'),
    }),
    twoPhones()
      .fromBox('unpairPhone', {phoneId: 'p1'})
      .fromBox('noteFactoryReset', {phoneId: 'p1'}),
    twoPhones().write('noteFactoryReset', {serial: 'PB-2', phoneId: 'p1'}),
  ];
  expect(homes.map(home => home.view(3).lock)).toEqual(Array(3).fill('locked'));
  expect(contact(homes[0].fromBox('unpairPhone', {phoneId: 'p2'}))).toBe(
    'noPhone',
  );
  expect(
    contact(twoPhones().fromBox('noteFactoryReset', {phoneId: 'p7'})),
  ).toBe('reset');
  for (const type of ['unpairPhone', 'noteFactoryReset', 'forgetBox']) {
    expect(new Home().fromBox(type, {phoneId: 'p1'}).household.box).toBeNull();
  }
});

test('numbers that start again after a loss of memory mean that the other phones are forgotten', () => {
  const othersRemain = (memory, number, phoneId) => {
    const home = greet(boxed(), 'a1', 2, {}, 'tom').go('07:00');
    greet(home, memory, number, {phoneId})
      .obey()
      .fromBox('unpairPhone', {phoneId});
    return contact(home) !== 'noPhone';
  };
  expect([othersRemain('a2', 1, 'p9'), othersRemain('a2', 2, 'p9')]).toEqual([
    false,
    false,
  ]);
  expect([
    othersRemain('a2', 3, 'p9'),
    othersRemain('a2', 1, 'p1'),
    othersRemain('a1', 1, 'p9'),
  ]).toEqual([true, true, true]);
});

test('the list of phones stops growing, and never drops one that is paired', () => {
  const home = boxed();
  for (let number = 2; number < 25; number++) {
    greet(home, 'a1', number).fromBox('unpairPhone', {phoneId: `p${number}`});
  }
  expect([
    Object.keys(home.household.box.phones).length,
    contact(home),
  ]).toEqual([17, null]);
});

test('pairing the same box again keeps its locks, and another box starts afresh', () => {
  const home = boxed();
  expect(home.withBox('counts').view(3).lock).toBe('locked');
  expect(home.write('forgetBox', {serial: 'PB-2'}).household.box.counts).toBe(
    true,
  );
  home.write('pairBox', {serial: 'PB-2', firmware: '1'});
  expect([home.view(3), troubles(home)]).toMatchObject([
    {lock: 'unknown', lockChosen: false, countDiffers: false},
    [],
  ]);
  expect(() => greet(home, 'a1')).toThrow('no longer paired');
});
