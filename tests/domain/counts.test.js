import {test} from 'node:test';
import {expect} from 'expect';
import {Home} from '../support/home.js';

// The box's count of a compartment, held against the ledger's 30.

const greet = (home, number = 1) =>
  home.fromBox('greetBox', {memory: 'a1', number, phoneId: `p${number}`});
const boxed = (medicine, model = 'full') =>
  greet(
    new Home()
      .add('a', {compartment: 3, pillsPerDose: 2, ...medicine})
      .withBox(model),
  )
    .obey()
    .go('06:30');
const recount = (home, amount) =>
  home.write('moveStock', {medicineId: 'a', kind: 'recount', amount});
const losses = home => home.notices().flatMap(({loss}) => loss?.amount ?? []);
const heard = (home, count, fields) => [
  home.status({3: count}, fields).view(3).countDiffers,
  losses(home),
];

test('any difference is shown, and a dose or more that is missing is told to family', () => {
  expect([30, 35, 29, 28].map(count => heard(boxed(), count))).toEqual([
    [false, []],
    [true, []],
    [true, []],
    [true, [2]],
  ]);
  expect(boxed().status({3: 22}).notices()).toMatchObject([
    {kind: 'tooMuch', to: ['tom'], loss: {no: 3, name: 'a', amount: 8}},
  ]);
  expect(
    heard(
      boxed({
        schedules: [
          {times: ['8'], amount: 3},
          {times: ['20'], amount: 1},
        ],
      }),
      29,
    ),
  ).toEqual([true, [1]]);
});

test('missing pills are told once, and again only after the counts have agreed', () => {
  const home = boxed();
  for (const [time, count] of [
    ['06:31', 22],
    ['06:32', 22],
    ['06:33', 20],
  ])
    home.go(time).status({3: count});
  expect(losses(home)).toEqual([8]);
  recount(home, 20).obey().status({3: 20});
  expect(heard(home.go('06:40'), 17)).toEqual([true, [8, 3]]);
});

test('nothing is concluded where the two counts cannot be compared', () => {
  const lifted = boxed();
  lifted.open(3, {open: true});
  const homes = [
    boxed({stock: null}),
    boxed({pillsPerDose: 0.5}),
    boxed({unit: 'ml'}),
    boxed({stock: 29.5}),
    boxed().handle('fill', 3),
    recount(boxed(), 40),
    lifted,
  ];
  expect(homes.map(home => heard(home, 20))).toEqual(
    Array(7).fill([false, []]),
  );
  expect(homes.map(home => home.view(3).pillCount)).toEqual(Array(7).fill(20));
  expect(recount(boxed(), 40).status({3: 20}).obey().view(3).countDiffers).toBe(
    false,
  );
});

test('a difference is no longer shown once it is being put right or explained', () => {
  const shown = change => {
    const home = boxed().status({3: 28});
    change(home);
    return home.view(3).countDiffers;
  };
  expect(
    [
      home => home.handle('fill', 3),
      home => recount(home, 40),
      home => home.take(),
    ].map(shown),
  ).toEqual([false, false, false]);
});

test('a dose marked Taken may be inside or out, and the box’s count allows for it', () => {
  const tapped = () => boxed().go('08:00').take();
  expect([30, 28, 29].map(count => heard(tapped(), count)[0])).toEqual([
    false,
    false,
    true,
  ]);
  const countSent = home =>
    home
      .write('moveStock', {medicineId: 'a', kind: 'refill', amount: 10})
      .commands()
      .at(-1).message.n;
  expect([
    countSent(tapped()),
    countSent(boxed().go('08:00')),
    countSent(boxed({stock: 29.5})),
  ]).toEqual([40, 40, 40]);
  const short = boxed().go('08:00');
  short.open(3, {out: 1});
  expect(countSent(short.go('08:01'))).toBe(39);
});

test('nothing is told while the box has openings to hand over', () => {
  const home = boxed();
  expect(heard(home, 22, {caughtUp: false})).toEqual([true, []]);
  expect(heard(home, 22)).toEqual([true, [8]]);
});

test('nothing is told while another phone has read openings that have not arrived', () => {
  const home = greet(boxed(), 2);
  const acks = {1: 0, 2: home.t('06:30')};
  home.fromBox('hearBoxEvents', {phoneId: 'p2', events: []});
  expect(heard(home, 22, {acks})).toEqual([true, []]);
  const events = [{ev: 'opened', c: 7, t: home.t('06:20')}];
  expect(
    heard(home.fromBox('hearBoxEvents', {phoneId: 'p1', events}), 22, {acks}),
  ).toEqual([true, []]);
  expect(
    heard(home.fromBox('hearBoxEvents', {phoneId: 'p2', events}), 22, {acks}),
  ).toEqual([true, [8]]);
});

test('a second reading in the same second is waited for too', () => {
  const home = boxed();
  const read = () =>
    home.fromBox('hearBoxEvents', {
      phoneId: 'p1',
      events: [{ev: 'opened', c: 7, t: 60}],
    });
  const acks = {1: home.t('06:30:01')};
  expect([heard(read(), 22, {acks})[1], heard(read(), 22, {acks})[1]]).toEqual([
    [],
    [8],
  ]);
});

test('a box that does not say who has read it is believed only with a single phone', () => {
  const home = greet(boxed({}, 'first'), 2);
  expect(heard(home, 22)).toEqual([true, []]);
  expect(heard(home.fromBox('unpairPhone', {phoneId: 'p2'}), 22)).toEqual([
    true,
    [8],
  ]);
});

test('a basic box that had no phone near is believed only after a recount', () => {
  const home = greet(boxed({}, 'basic'));
  expect(heard(home, 22)).toEqual([true, []]);
  recount(home, 22).obey().go('06:40').open(7);
  expect(heard(home, 20)).toEqual([true, [2]]);
});

test('a box that only the API feeds is believed once it has held pills', () => {
  const home = new Home().add('a', {compartment: 3}).withBox();
  expect(heard(home, 0)).toEqual([false, []]);
  expect(losses(home.status({3: 30}).status({3: 0}))).toEqual([30]);
  expect(
    losses(new Home().add('a', {compartment: 3}).withBox().status({3: 25})),
  ).toEqual([5]);
});
