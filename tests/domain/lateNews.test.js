import {test} from 'node:test';
import {expect} from 'expect';
import {commandsFor} from '../../domain/box/commands.js';
import {Home} from '../support/home.js';

// Writes and openings that arrive after the household has moved on.

const boxed = (medicine, model = 'counts') =>
  new Home()
    .add('a', {compartment: 3, ...medicine})
    .withBox(model)
    .lock(3)
    .obey();
const sent = (home, only) =>
  home
    .commands()
    .map(({message}) => message)
    .filter(({op}) => op === only);
const move = (home, fields) =>
  home.write('movePills', {medicineId: 'a', from: 3, to: 5, ...fields});
const SHOWN = {amount: 1, unit: 'pill', strength: ''};

test('openings of a lid are judged again when a move into it arrives', () => {
  const home = boxed()
    .add('b', {compartment: 4, times: ['20:00']})
    .go('09:00');
  const openings = [
    [5, '08:20'],
    [5, '08:05'],
    [5, '06:59'],
    [5, '07:00'],
    [6, '08:06'],
  ];
  for (const [no, time] of openings) home.open(no, {t: home.t(time)});
  move(home, {at: home.at('07:00')});
  expect(
    Object.values(home.household.openings).map(({verdict}) => verdict),
  ).toEqual(['again', 'dose', 'emptyLid', 'unclear', 'emptyLid']);
  expect([home.doses()[0].report.at, home.stock()]).toEqual([
    home.at('08:05'),
    29,
  ]);
});

test('a dose that was put down to the lid’s last medicine goes to the one that had replaced it', () => {
  const home = boxed().add('b').go('08:05');
  home.open(3, {out: 1});
  home.edit('b', {compartment: 3}, {emptied: true, at: home.at('07:00')});
  expect([home.stock('a'), home.stock('b')]).toEqual([30, 29]);
});

test('pills that were moved while someone stopped their medicine are known to be in the new lid', () => {
  for (const movedAt of ['06:55', '07:05']) {
    const home = boxed()
      .edit('a', {}, {move: {to: 5}})
      .go('07:00')
      .edit('a', {active: false})
      .obey()
      .go('07:15');
    home.open(5, {out: 1});
    move(home, {at: home.at(movedAt)});
    expect([home.view(3), home.view(5)]).toMatchObject([
      {
        leftover: undefined,
        lockChosen: false,
        move: null,
        waiting: ['unlock', 'plan'],
      },
      {
        leftover: {name: 'a', active: false},
        lockChosen: true,
        waiting: ['lock', 'plan'],
      },
    ]);
    expect([home.stock(), home.doses()]).toEqual([29, []]);
    const heldAt = time => home.open(5, {t: home.t(time), out: 0}).medicineId;
    expect([heldAt('06:54'), heldAt(movedAt)]).toEqual([null, 'a']);
  }
});

test('a stopped medicine’s pills can be moved out of the box, but not from another lid or into a full one', () => {
  const home = boxed()
    .add('b', {compartment: 5})
    .go('07:00')
    .edit('a', {active: false})
    .go('07:10');
  expect(() => move(home)).toThrow('moved or stopped');
  expect(() => move(home, {from: 2, to: 6})).toThrow('moved or stopped');
  expect(move(home, {to: null}).view(3).leftover).toBeUndefined();
});

test('a Taken for a time that no prescription gives is the nearest dose, and can be corrected and undone', () => {
  const home = boxed().add('b').go('09:05');
  home.take(home.doses()[1]);
  const doseId = 'a_2027-02-01_0900';
  expect(() => home.take({id: doseId})).toThrow('does not exist');
  for (const id of ['a_2027-02-01_1300', 'x_2027-02-01_0800', 'a:w1', 'a']) {
    expect(() => home.take({id}, {shown: SHOWN})).toThrow('does not exist');
  }
  home.take({id: doseId}, {id: 'tap', shown: SHOWN});
  home.write('correctTime', {
    doseId,
    reportId: 'tap',
    takenAt: home.at('08:30'),
  });
  expect([home.doses()[0].report.at, home.stock()]).toEqual([
    home.at('08:30'),
    29,
  ]);
  expect(home.write('undoReport', {doseId, reportId: 'tap'}).states()).toEqual([
    'missed',
    'taken',
  ]);
});

test('a box that rang at a time which no prescription gives is taken to mean the nearest dose', () => {
  const home = boxed().go('07:00');
  expect(home.open(3, {due: home.t('07:00')}).doseId).toBe('a_2027-02-01_0800');
  expect(home.open(6, {due: home.t('08:00')}).verdict).toBe('emptyLid');
});

test('Yes about another medicine than the lid held records the one that it held', () => {
  const home = boxed()
    .add('b', {times: ['09:00']})
    .go('07:00');
  const opening = home.open(3);
  home.answer('yes', {opening, dose: {id: 'b_2027-02-01_0900'}});
  expect([home.states(), home.extras()]).toEqual([['taken', 'pending'], []]);
});

test('under another phone’s newer plan, no dose is marked and no lock is claimed', () => {
  const home = boxed().go('08:00').skip();
  const plan3 = {rev: home.t('07:00'), value: 1};
  const marks = by =>
    commandsFor(
      home.household,
      {...home.household.box.held, plan3: {...plan3, by}},
      home.now,
      1,
    ).filter(({message}) => message.op === 'dose');
  expect([marks(1).length, marks(2).length]).toEqual([1, 0]);
  expect(
    home.fromBox('confirmSlots', {seenAt: home.now, held: {plan3}}).view(3)
      .lock,
  ).toBe('unknown');
});

test('no release is claimed while another phone has read openings that have not arrived', () => {
  const home = boxed().status({3: 30}, {acks: {2: 5}});
  expect(['07:00', '08:00'].map(time => home.go(time).view(3).lock)).toEqual([
    'locked',
    'unknown',
  ]);
  expect(home.status({3: 30}).view(3).lock).toBe('unknown');
});

test('a sighting from before a reset confirms nothing', () => {
  const home = boxed()
    .fromBox('greetBox', {memory: 'a1'})
    .go('07:00')
    .fromBox('greetBox', {memory: 'a2'});
  const see = time =>
    home
      .fromBox('confirmSlots', {
        seenAt: home.at(time),
        held: {lock3: {rev: 1, value: false}},
      })
      .view(3).lock;
  expect([see('06:59'), see('07:00')]).toEqual(['unknown', 'unlocked']);
});

test('a new amount outranks older plans on a box that counts', () => {
  const home = boxed().go('07:00').edit('a', {pillsPerDose: 2});
  expect(sent(home, 'plan')).toMatchObject([{rev: home.t('07:00')}]);
});

test('a basic box’s opening during handling is no dose, though its clock is a little off', () => {
  const verdict = (model, time) => {
    const home = boxed({}, model).go('08:10').handle('fill', 3);
    return home.open(3, {t: home.t(time)}).verdict;
  };
  expect([
    verdict('basic', '08:06'),
    verdict('basic', '08:05'),
    verdict('first', '08:06'),
  ]).toEqual(['handling', 'dose', 'dose']);
});

test('the phone rings a basic box that an early look has silenced', () => {
  const rings = (no, time) => {
    const home = boxed({}, 'basic').go('08:00');
    for (const [c, at] of [
      [7, '06:10'],
      [no, time],
    ])
      home.open(c, {t: home.t(at), refill: true});
    return sent(home, 'alert').length;
  };
  expect([
    rings(3, '07:30'),
    rings(3, '07:29'),
    rings(3, '08:00'),
    rings(4, '07:45'),
  ]).toEqual([1, 0, 0, 0]);
});

test('a basic box keeps a time that an opening has silenced, unless it has lost its memory since', () => {
  const times = home => home.obey().household.box.held.plan3.value;
  const home = boxed({}, 'basic')
    .fromBox('greetBox', {memory: 'a1'})
    .go('07:30');
  home.open(3);
  expect(times(home)).toBe('08:00');
  expect(times(home.go('07:40').fromBox('greetBox', {memory: 'a2'}))).toBe('');
  const snoozed = boxed({}, 'basic').go('08:00');
  expect(
    times(snoozed.write('snoozeDose', {doseId: snoozed.doses()[0].id})),
  ).toBe('');
});

test('an as-needed lid is not claimed released for a day after an opening at an unknown time', () => {
  const home = boxed({asNeeded: {gapHours: 4}}).go('07:00');
  home.open(4, {t: 60});
  expect(home.view(3).lock).toBe('released');
  home.open(3, {t: 60});
  expect([home.view(3).lock, home.go('07:00', 1).view(3).lock]).toEqual([
    'unknown',
    'released',
  ]);
});

test('a phone’s own plan that the household never got is replaced, and another phone’s is not', () => {
  const revsSent = (isOwn, time) => {
    const home = boxed()
      .go('07:00')
      .reschedule('a', {times: ['09:00']})
      .obey()
      .go('08:00');
    const plan3 = {...home.household.box.held.plan3, rev: home.t(time), isOwn};
    home.fromBox('confirmSlots', {seenAt: home.now, held: {plan3}});
    const {household, now} = home;
    return commandsFor(household, household.box.held, now, 1).map(
      ({rev}) => rev - home.t(time),
    );
  };
  expect([
    revsSent(true, '07:30'),
    revsSent(false, '07:30'),
    revsSent(true, '07:00'),
  ]).toEqual([[1], [], []]);
});

test('a greeting from before a factory reset does not pair its phone again', () => {
  const greeting = {memory: 'a1', phoneId: 'p1', number: 1};
  const home = boxed()
    .fromBox('greetBox', greeting)
    .go('07:00')
    .fromBox('noteFactoryReset', {phoneId: 'p1'});
  home.fromBox('greetBox', {...greeting, at: home.at('06:30')});
  expect(home.obey().view(3).lock).toBe('unknown');
});

test('a look into a lid does not outrank another phone’s record of its dose', () => {
  for (const value of ['quiet', 'done']) {
    const home = boxed().go('08:10');
    const due = home.t('08:00');
    home.open(3, {due, out: 0});
    const held = {
      ...home.household.box.held,
      [`dose3@${due}`]: {rev: home.t('08:05'), by: 2, value},
    };
    expect(commandsFor(home.household, held, home.now, 1)).toEqual([]);
  }
});

test('after a reset, missing pills are told only once the lid has been counted', () => {
  const home = boxed()
    .fromBox('greetBox', {memory: 'a1'})
    .go('06:10')
    .fromBox('greetBox', {memory: 'a2'})
    .obey();
  const isTold = () => home.status({3: 20}).told().includes('tooMuch');
  expect(isTold()).toBe(false);
  home.go('06:20').edit('a', {stock: 25}).obey();
  expect(isTold()).toBe(true);
});

test('a basic box is not lit for a handling that it heard of too late', () => {
  const home = boxed({}, 'basic').go('14:00').handle('fill', 3).go('14:15');
  expect(home.commands()).toEqual([]);
});

test('a move that arrives late leaves alone the openings of other lids, earlier ones and its own', () => {
  const home = boxed()
    .add('b', {compartment: 4})
    .add('c', {compartment: 5, times: ['06:30']});
  home.go('06:30').open(5, {out: 1});
  home.go('06:40').edit('c', {active: false}).go('08:05').open(4, {out: 3});
  const {doses} = home.household;
  move(home, {at: home.at('07:00')});
  expect([home.household.doses, home.told().includes('corrected')]).toEqual([
    doses,
    false,
  ]);
});

test('a late count adds only what came out for that dose, since it was last undone', () => {
  const home = boxed({pillsPerDose: 3})
    .add('b', {compartment: 4})
    .obey()
    .go('08:00');
  home.open(3, {out: 3});
  home.go('08:01').undo().go('08:02').open(3, {out: 1});
  home.go('08:03').open(4, {out: 1});
  home.go('08:04').open(3, {out: 1});
  home.go('08:10').open(3);
  home.open(3, {out: 1});
  expect([home.stock(), home.doses()[0].out, home.told()]).toEqual([27, 3, []]);
});

test('a late count of halves infers nothing from an earlier one', () => {
  const home = boxed({pillsPerDose: 0.5});
  home.go('08:00').open(3, {out: 2});
  home.go('08:01').open(3);
  home.open(3, {out: 0});
  expect([home.stock(), home.told()]).toEqual([29.5, []]);
});

test('a late count keeps an as-needed warning, and with nothing out takes the dose back', () => {
  const after = out => {
    const home = boxed({asNeeded: {gapHours: 4}});
    for (const time of ['07:00', '07:30']) home.go(time).open(3);
    for (const count of [out, 9]) home.open(3, {out: count});
    return [home.stock(), home.obey().told()];
  };
  expect([after(2), after(0)]).toEqual([
    [27, ['tooMuch']],
    [29, ['tooMuch', 'corrected']],
  ]);
});

test('an opening that has its count is not waited for, and lids never share an id', () => {
  const home = boxed().go('07:00');
  expect(home.open(3, {open: true, out: 1})).toMatchObject({
    id: `3-${home.t('07:00')}`,
    verdict: 'extra',
  });
});

test('a dose that was taken from the box shows its lid locked before the box is told', () => {
  for (const due of [undefined, new Home().t('08:00')]) {
    const home = boxed().go('08:05');
    home.open(3, {due});
    expect(home.view(3).lock).toBe('locked');
  }
});
