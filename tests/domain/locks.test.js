import {test} from 'node:test';
import {expect} from 'expect';
import {
  needsPhoneToOpen,
  nextRelease,
  unlockedFilledLids,
} from '../../domain/box/locks.js';
import {Home} from '../support/home.js';

const unlocked = (model = 'full', medicine) =>
  new Home()
    .add('a', {compartment: 3, ...medicine})
    .withBox(model)
    .obey();
const locked = (...parts) =>
  unlocked(...parts)
    .lock(3)
    .obey();
const sent = home => home.commands().map(({message}) => message);
const shown = home => home.view(3).lock;
const AS_NEEDED = {asNeeded: {gapHours: 4}};

test('unlock is refused over 30 minutes ahead, and says when it opens', () => {
  const home = locked();
  const unlock = (no, time) => () => home.go(time).lock(no, false);
  expect(unlock(3, '07:29')).toThrow(
    /compartment 3. It opens for its next dose today at 7:30/,
  );
  expect(unlock(5, '07:29')).not.toThrow();
  for (const time of ['07:30', '09:30']) expect(unlock(3, time)).not.toThrow();
  home.open(3);
  expect(unlock(3, '09:30')).toThrow(/tomorrow at 7:30/);
  home.handle('fill', 3);
  expect(unlock(3, '09:30')).not.toThrow();
});

test('unlock is allowed 30 minutes ahead even where the window opens later', () => {
  const home = locked('full', {times: ['08:00', '08:40']})
    .go('08:00')
    .skip();
  expect(() => home.go('08:09').lock(3, false)).toThrow(/today at 8:20/);
  expect(home.go('08:10').lock(3, false).view(3).waiting).toEqual(['unlock']);
  expect(nextRelease(home.household, 5, home.now)).toBeUndefined();
});

test('a lock that is still waiting shows so, and can be taken back', () => {
  const home = unlocked().lock(3);
  expect(home.view(3)).toMatchObject({
    lock: 'unlocked',
    lockChosen: true,
    waiting: ['lock'],
  });
  home.lock(3, false).go('07:00');
  expect(home.view(3)).toMatchObject({
    lock: 'unlocked',
    lockChosen: false,
    waiting: [],
    dropped: [],
  });
});

test('a choice that waited on an offline phone loses to a newer one', () => {
  const home = unlocked().go('07:45').lock(3);
  home.write('setLock', {no: 3, on: false, at: home.at('07:44')});
  expect(home.view(3).lockChosen).toBe(true);
});

test('Lock all is offered the filled lids that are unlocked, and locks them', () => {
  const home = locked()
    .add('b', {compartment: 4})
    .add('c', {compartment: 7})
    .obey();
  expect(unlockedFilledLids(home.household)).toEqual([4, 7]);
  expect(sent(home.write('lockLids', {lids: [4, 7]}))).toEqual([
    {op: 'lock', c: 4, on: true},
    {op: 'lock', c: 7, on: true},
  ]);
});

test('an unlock is dropped after 30 minutes and an alert after 2, until that is read', () => {
  const home = locked()
    .go('07:45')
    .lock(3, false)
    .write('requestAlert', {no: 3});
  const state = time => {
    const {waiting, dropped, lockChosen} = home.go(time).view(3);
    return [sent(home).map(({op}) => op), waiting, dropped, lockChosen];
  };
  home.write('acknowledgeDropped', {no: 3});
  expect(['07:47', '07:48', '08:15', '08:16'].map(state)).toEqual([
    [['lock', 'alert'], ['unlock', 'alert'], [], false],
    [['lock'], ['unlock'], ['alert'], false],
    [['lock'], ['unlock'], ['alert'], false],
    [[], [], ['unlock', 'alert'], true],
  ]);
  expect(home.write('acknowledgeDropped', {no: 3}).view(3)).toMatchObject({
    dropped: [],
    lockChosen: true,
  });
});

test('an unlock that arrived is not dropped later, and a lock never is', () => {
  const arrived = locked().go('07:45').lock(3, false);
  arrived.fromBox('confirmSlots', {
    seenAt: arrived.now,
    held: {lock3: {rev: arrived.t('07:45'), value: null}},
  });
  expect(arrived.go('15:00').view(3).dropped).toEqual([]);
  const late = locked().go('07:00').lock(3).go('15:00');
  expect([late.view(3).dropped, sent(late)]).toEqual([
    [],
    [{op: 'lock', c: 3, on: true}],
  ]);
});

test('the screen shows a release for the window of a dose that is still to be had', () => {
  const home = locked();
  expect(
    ['07:29', '07:30', '11:59', '12:00'].map(time => shown(home.go(time))),
  ).toEqual(['locked', 'released', 'released', 'locked']);
});

test('the screen goes by what the box was last told of a dose', () => {
  const home = locked().go('08:00');
  const steps = [
    () => home.skip(),
    () => home.obey(),
    () => home.undo(),
    () => home.obey(),
    () => home.take().obey(),
    () => home.go('08:01').open(3, {due: home.t('08:00')}),
    () => home.obey(),
    () => home.undo(),
    () => home.skip(),
    () => home.undo().obey(),
  ];
  expect(steps.map(step => (step(), shown(home)))).toEqual([
    'released',
    'locked',
    'locked',
    'released',
    'released',
    'unknown',
    'locked',
    'unknown',
    'unknown',
    'released',
  ]);
});

test('after an opening that was not the dose, no release is claimed until the box has heard', () => {
  const home = locked().go('08:00');
  home.open(3, {due: home.t('08:00'), out: 0});
  expect([shown(home), shown(home.obey())]).toEqual(['unknown', 'released']);
});

test('no lock is claimed before the box has said, while a plan waits, or once it may have run out', () => {
  const fresh = new Home().add('a', {compartment: 3}).withBox();
  expect(fresh.view(3)).toMatchObject({
    lock: 'unknown',
    waiting: ['plan', 'count'],
    newerOnBox: false,
  });
  expect(fresh.view(4).waiting).toEqual([]);
  expect(shown(locked().reschedule('a', {times: ['09:00']}))).toBe('unknown');
  expect(locked().edit('a', {active: false}).view(3).waiting).toEqual(['plan']);
  expect([
    shown(locked().go('06:00', 35)),
    shown(locked().go('06:01', 35)),
  ]).toEqual(['locked', 'unknown']);
});

test('a basic box stays locked until its dose is asked for, and locks after it', () => {
  const home = locked('basic').go('08:00');
  expect([shown(home), sent(home)]).toEqual(['locked', []]);
  home.write('releaseDose', {doseId: home.doses()[0].id});
  expect([home.view(3).waiting, shown(home.obey())]).toEqual([
    ['unlock'],
    'unlocked',
  ]);
  home.go('08:05').open(3);
  expect(sent(home)).toEqual([{op: 'lock', c: 3, on: true}]);
});

test('a lock needs a phone on a basic box, and for as-needed pills on a box without limits', () => {
  const needs = (model, medicine, no = 3) =>
    needsPhoneToOpen(unlocked(model, medicine).household, no);
  expect([needs('basic'), needs('first', AS_NEEDED)]).toEqual([true, true]);
  expect([
    needs('first'),
    needs('first', AS_NEEDED, 4),
    needs('full', AS_NEEDED),
  ]).toEqual([false, false, false]);
});

test('a medicine that becomes as-needed is unlocked only where the box cannot release it', () => {
  const stays = (model, from, changes) =>
    locked(model, from).edit('a', changes).view(3).lockChosen;
  expect([
    stays('first', {}, AS_NEEDED),
    stays('full', {}, AS_NEEDED),
    stays('first', AS_NEEDED, {name: 'b'}),
    stays('basic', {}, {name: 'b'}),
  ]).toEqual([false, true, true, true]);
  const entered = locked('first')
    .lock(4)
    .add('b', {compartment: 4, ...AS_NEEDED});
  expect(entered.view(4).lockChosen).toBe(false);
});

test('nothing can be asked of a box when there is none', () => {
  expect(() => new Home().lock(3)).toThrow('No pill box is paired');
});
