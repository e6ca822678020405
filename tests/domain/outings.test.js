import {test} from 'node:test';
import {expect} from 'expect';
import {nextRelease} from '../../domain/box/locks.js';
import {openOutings, pillsToTakeAlong} from '../../domain/box/outings.js';
import {planReminders} from '../../domain/reminders.js';
import {Home} from '../support/home.js';

const boxed = (model = 'counts') =>
  new Home()
    .add('a', {compartment: 3, times: ['08:00', '18:00'], pillsPerDose: 2})
    .add('b', {compartment: 4, times: ['21:00']})
    .add('loose', {times: ['22:00']})
    .withBox(model)
    .write('lockLids', {lids: [3, 4]})
    .obey();
const toTake = (home, ...until) =>
  pillsToTakeAlong(home.household, home.at(...until), home.now);
const leave = (home, until, fields) =>
  home.write('takeAlong', {
    outingId: 'o',
    until: home.at(...until),
    items: toTake(home, ...until),
    ...fields,
  });
const end = (home, returns) =>
  home.write('endOuting', {outingId: 'o', returns});
const stocks = home => [home.stock('a'), home.stock('b')];
const inPocket = home =>
  openOutings(home.household, home.now).map(({items}) =>
    items.map(({left}) => left),
  );
const away = model => leave(boxed(model).go('12:30'), ['09:00', 1]);

test('each lid gives the doses up to the return, with one that is due and none that is recorded', () => {
  const home = boxed().go('08:30');
  expect(toTake(home, '21:00')).toEqual([
    {medicineId: 'a', no: 3, from: home.at('08:00'), amount: 4},
  ]);
  expect(toTake(home.take(), '21:01')).toEqual([
    {medicineId: 'a', no: 3, from: home.at('18:00'), amount: 2},
    {medicineId: 'b', no: 4, from: home.at('21:00'), amount: 1},
  ]);
  expect(toTake(leave(home, ['21:01']), '09:00', 1)).toMatchObject([
    {no: 3, amount: 2},
  ]);
});

test('stock drops when they are taken along, and not again when they are marked', () => {
  const home = away();
  expect([stocks(home), inPocket(home)]).toEqual([[26, 29], [[4, 1]]]);
  home.go('21:05').take(home.doses()[1]).take(home.doses()[2]);
  expect([stocks(home), inPocket(home)]).toEqual([[26, 29], [[2, 0]]]);
  home.undo(home.doses()[1]).skip(home.doses()[1]);
  expect([stocks(home), inPocket(home)]).toEqual([[26, 29], [[4, 0]]]);
});

test('a dose from before the outing, at its end, or an extra one, comes out of the stock', () => {
  const home = leave(boxed().go('12:30'), ['08:00', 1]).take();
  home.go('19:00').write('takeExtraDose', {medicineId: 'a'});
  home.go('08:00', 1).take(home.doses(1)[0]);
  expect([stocks(home), inPocket(home)]).toEqual([[22, 29], [[2, 1]]]);
});

test('what the pocket lacks after the amount was raised comes out of the stock', () => {
  const home = away().edit('a', {pillsPerDose: 3}).go('18:00');
  expect(home.take(home.doses()[1]).stock()).toBe(26);
  expect(home.go('08:00', 1).take(home.doses(1)[0]).stock()).toBe(24);
});

test('the lid stays locked for them, and the reminder says where they are', () => {
  const home = away().obey().go('17:45');
  expect([
    home.view(3).lock,
    nextRelease(home.household, 3, home.now).dose.dueAt,
  ]).toEqual(['locked', home.at('18:00', 1)]);
  expect(() => home.lock(3, false)).toThrow(/tomorrow at 5:30/);
  expect(planReminders([home], home.now)[0].body).toBe(
    'a: 2 pills. It was taken along, so do not use the box.',
  );
  expect(home.go('18:05').open(4).verdict).toBe('unclear');
  expect(home.take(home.doses()[1]).commands()).toMatchObject([
    {message: {op: 'dose', as: 'done'}},
  ]);
});

test('a basic box is not left ringing for them', () => {
  expect(
    away('basic')
      .commands()
      .map(({message}) => message)
      .filter(({op}) => op === 'setSchedule'),
  ).toEqual([
    {op: 'setSchedule', c: 3, times: []},
    {op: 'setSchedule', c: 4, times: []},
  ]);
});

test('a dose that comes from the box after all leaves the pocket as it is', () => {
  const home = away().go('18:05');
  home.open(3, {out: 2});
  expect([stocks(home), inPocket(home)]).toEqual([[24, 29], [[4, 1]]]);
});

test('pills from the box after a dose from the pocket are an extra dose', () => {
  const home = away().go('18:05');
  home.take(home.doses()[1]).open(3, {out: 2});
  expect([home.stock(), home.told().includes('tooMuch')]).toEqual([24, true]);
});

test('taking along ends the handling, and does not ask whether the due dose was taken', () => {
  const home = boxed().go('08:05').handle('takeAlong', 3).obey();
  home.open(3, {out: 2});
  leave(home.go('08:06'), ['12:00']).obey();
  expect([home.asked(), home.view(3).lock, home.stock()]).toEqual([
    [],
    'locked',
    28,
  ]);
  expect(planReminders([home], home.now)[0].body).not.toMatch(/opened/);
});

test('unused ones go back into the stock, once, and the box takes over again', () => {
  const home = away().obey().go('18:30');
  end(end(home.take(home.doses()[1]), true), true).obey();
  expect([stocks(home), inPocket(home), home.view(3).lock]).toEqual([
    [28, 30],
    [],
    'locked',
  ]);
  expect(home.go('21:00').view(4).lock).toBe('released');
  expect(home.take(home.doses()[2]).stock('b')).toBe(29);
});

test('a dose that is due on return is the box’s again', () => {
  const home = end(away().obey().go('18:30'), true).obey();
  expect([stocks(home), home.view(3).lock]).toEqual([[30, 30], 'released']);
});

test('leftovers are offered after the outing until they are put back or given up', () => {
  const home = away().go('21:00');
  home.take(home.doses()[2]).go('13:00', 2);
  expect(inPocket(home)).toEqual([[4, 0]]);
  expect([stocks(end(home, false)), inPocket(home)]).toEqual([[26, 29], []]);
  expect(home.take(home.doses(2)[0]).stock()).toBe(24);
});

test('an outing with an empty pocket is shown until its end', () => {
  const home = leave(boxed().go('17:00'), ['19:00']);
  home.take(home.doses()[1]);
  expect([inPocket(home.go('18:59')), inPocket(home.go('19:00'))]).toEqual([
    [[0]],
    [],
  ]);
});

test('a Taken from another phone that arrives before its outing is counted once', () => {
  const home = boxed().go('12:30');
  const items = toTake(home, '22:00');
  home.go('18:05').take(home.doses()[1]).take();
  leave(home, ['22:00'], {items, at: home.at('12:30')});
  expect([stocks(home), inPocket(home)]).toEqual([[26, 29], [[0, 1]]]);
});

test('a dose that was marked before the pills were packed is not drawn from the pocket', () => {
  const home = boxed().go('17:45');
  const items = toTake(home, '19:00');
  leave(home.take(home.doses()[1]).go('17:46'), ['19:00'], {items});
  expect([home.stock(), inPocket(home)]).toEqual([26, [[2]]]);
});

test('a recount that arrives late allows for the pills taken along and put back since', () => {
  const home = end(away().go('19:00').take({id: 'a_2027-02-01_1800'}), true);
  home.write('moveStock', {
    medicineId: 'a',
    kind: 'recount',
    amount: 20,
    at: home.at('12:00'),
  });
  expect(stocks(home)).toEqual([18, 30]);
});

test('an outing ends in the future, within 14 days, and is made once', () => {
  const home = boxed();
  const items = toTake(home, '09:00');
  const until =
    (...time) =>
    () =>
      leave(home, time, {items});
  expect(until('06:00')).toThrow(
    expect.objectContaining({code: 'inPast', field: 'until'}),
  );
  expect(until('06:01', 14)).toThrow('at most 14 days');
  expect(until('06:00', 14)).not.toThrow();
  expect(until('09:00')).toThrow('already exists');
});

test('a medicine deleted before or during an outing is left out of it', () => {
  const home = boxed().go('12:30');
  const items = toTake(home, '22:00');
  leave(home.write('deleteMedicine', {medicineId: 'b'}), ['22:00'], {items});
  expect(inPocket(home)).toEqual([[2]]);
  expect(
    inPocket(end(home.write('deleteMedicine', {medicineId: 'a'}), true)),
  ).toEqual([]);
});

test('the box’s plans lose the doses of every lid that was taken from', () => {
  const home = away();
  const plans = home.commands().filter(({message}) => message.op === 'plan');
  const firsts = plans.map(({message: {runs}}) => runs.map(([first]) => first));
  expect(firsts).toEqual([
    [home.t('08:00'), home.t('18:00', 1)],
    [home.t('21:00', 1)],
  ]);
});

test('a medicine that was not taken along stays the box’s', () => {
  const home = boxed().go('12:30');
  leave(home, ['22:00'], {items: toTake(home, '19:00')}).obey();
  expect(home.go('21:00').view(4).lock).toBe('released');
});

test('a second outing draws no dose again, and none that was skipped', () => {
  const home = away().go('21:00');
  home.take(home.doses()[1]).skip(home.doses()[2]);
  const items = [{medicineId: 'b', from: home.at('21:00', 1), amount: 1}];
  leave(home, ['22:00', 1], {outingId: 'p', items, at: home.at('13:00')});
  expect([stocks(home), inPocket(home)]).toEqual([
    [26, 28],
    [[2, 1], [1]],
  ]);
});

test('an edit that changes what an outing needs is asked about, and no other', () => {
  const home = leave(boxed().go('11:30'), ['20:00']);
  const asked = (id, changes) => home.questions(id, changes).along;
  const retimed = (...times) => ({schedule: {times}});
  const along = name => ({name, until: home.at('20:00')});
  expect([
    asked('a', {pillsPerDose: 1}),
    asked('a', {strength: '9 mg'}),
    asked('a', retimed('08:00', '20:30')),
    asked('a', retimed('08:00', '19:00')),
    asked('b', retimed('19:00')),
  ]).toEqual([along('a'), along('a'), along('a'), undefined, undefined]);
});
