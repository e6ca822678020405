import {test} from 'node:test';
import {expect} from 'expect';
import {lastSevenDays} from '../../domain/doses/today.js';
import {noticeText} from '../../domain/wording/notices.js';
import {Home} from '../support/home.js';

const move = (home, kind, amount, fields) =>
  home.write('moveStock', {medicineId: 'a', kind, amount, ...fields});
const kinds = home => home.notices().map(({kind}) => kind);

test('a dose is due at its time and missed 60 minutes later, snoozed or not', () => {
  const home = new Home().add('a');
  const statesAt = (...times) => times.flatMap(time => home.go(time).states());
  expect(statesAt('07:59', '08:00', '08:55')).toEqual([
    'pending',
    'due',
    'due',
  ]);
  home.write('snoozeDose', {doseId: home.doses()[0].id});
  expect(statesAt('08:59', '09:00')).toEqual(['due', 'missed']);
});

test('the first report wins, and a later one changes nothing', () => {
  const home = new Home().add('a', {pillsPerDose: 2}).go('08:00').take();
  const {household} = home;
  expect(home.skip().take().household).toBe(household);
  expect(home.medicine('a').stock).toBe(28);
});

test('undo returns what was deducted, and only for the report that it names', () => {
  const home = new Home()
    .add('a', {stock: 1, pillsPerDose: 2})
    .go('08:00')
    .take();
  home.write('undoReport', {doseId: home.doses()[0].id, reportId: 'another'});
  expect(home.medicine('a').stock).toBe(0);
  expect(home.undo().medicine('a').stock).toBe(1);
});

test('refills from two phones add up, and an edit leaves the count alone', () => {
  const home = new Home().add('a').go('09:00');
  move(move(home, 'refill', 10), 'refill', 5, {at: home.at('07:00')});
  home.write('editMedicine', {
    medicineId: 'a',
    changes: {name: 'b'},
    at: home.at('06:30'),
  });
  expect(home.medicine('a').stock).toBe(45);
});

test('a recount holds whichever of it and a dose arrives first', () => {
  const early = new Home().add('a').go('10:00');
  move(early, 'recount', 20).take(undefined, {at: early.at('08:00')});
  expect(early.medicine('a').stock).toBe(20);

  const late = new Home().add('a', {stock: 0}).go('08:00').take().go('10:00');
  move(late, 'recount', 20, {at: late.at('07:00')});
  expect(late.medicine('a').stock).toBe(19);
  expect(late.undo().medicine('a').stock).toBe(20);
});

test('undo after a recount does not count the pill twice', () => {
  const home = new Home().add('a').go('08:00').take().go('08:10');
  expect(move(home, 'recount', 30).undo().medicine('a').stock).toBe(30);
});

test('a refill reminder goes out at most once a day for a medicine', () => {
  const home = new Home().add('a', {
    times: ['08:00', '12:00'],
    stock: 9,
    refillAt: 8,
  });
  home.go('08:00').take().go('12:00').take(home.doses()[1]);
  expect(home.notices()).toMatchObject([
    {kind: 'refill', stock: 8, to: ['rose', 'tom']},
  ]);
  home.go('08:00', 1).take(home.doses(1)[0]);
  expect(kinds(home)).toEqual(['refill', 'refill']);
});

test('doses missed together make one notice to family, with no name in its title', () => {
  const home = new Home().add('Warfarin').add('Digoxin');
  expect(kinds(home.go('08:59'))).toEqual([]);
  expect(home.reviewAt).toBe(home.at('09:00'));
  home.go('09:00').notices();
  const notices = home.go('09:30').notices();
  expect(notices).toMatchObject([{kind: 'missed', to: ['tom']}]);
  const {title, body} = noticeText(notices[0], home.household.profile);
  expect(title).toBe('Rose may have missed 2 doses');
  expect(body).toMatch(
    /Digoxin.* and Warfarin.*\nTheir phone has not been heard from/,
  );
});

test('a schedule change that arrives late corrects the missed dose that it removed', () => {
  const home = new Home().add('a');
  home.go('10:00').notices();
  home.reschedule('a', {times: ['11:00']}, {at: home.at('07:00')});
  expect(home.notices()[1]).toMatchObject({
    kind: 'corrected',
    doses: [{outcome: 'unscheduled'}],
  });
  expect(home.states()).toEqual(['pending']);
});

test('a dose that is undone after its hour is told as missed', () => {
  const home = new Home().add('a').go('08:00').take().go('09:30');
  expect(kinds(home)).toEqual([]);
  expect(kinds(home.undo())).toEqual(['missed']);
});

test('the last seven days tell taken, late, skipped and missed apart', () => {
  const home = new Home().add('a');
  home
    .go('08:10', 1)
    .take(home.doses(1)[0])
    .go('09:00', 2)
    .take(home.doses(2)[0]);
  home.go('08:00', 3).skip(home.doses(3)[0]).go('08:30', 7);
  expect(lastSevenDays(home.household, home.now)).toEqual({
    taken: 1,
    late: 1,
    skipped: 1,
    missed: 3,
  });
});
