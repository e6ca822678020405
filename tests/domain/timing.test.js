import {test} from 'node:test';
import {expect} from 'expect';
import {extraBefore} from '../../domain/doses/extras.js';
import {needsItsTime} from '../../domain/doses/reports.js';
import {usualGap} from '../../domain/doses/spacing.js';
import {lastTaken, nextDose, windowOf} from '../../domain/doses/timeline.js';
import {asNeededState} from '../../domain/medicines/asNeeded.js';
import {stockNeed} from '../../domain/medicines/forecast.js';
import {HOUR} from '../../domain/time.js';
import {Home} from '../support/home.js';

// Where the edges of doses, windows and limits lie.

const homeWith = medicine => new Home().add('a', medicine);
const next = home =>
  nextDose(home.household, home.household.medicines.a, home.now);
const missed = home =>
  home
    .notices()
    .filter(({kind}) => kind === 'missed')
    .flatMap(({doses}) => doses.map(({doseId}) => doseId.slice(-4)));

test('close doses share the time between them at its middle', () => {
  const home = homeWith({times: ['08:00', '08:40', '14:00']});
  expect(home.doses().map(dose => windowOf(home.household, dose))).toEqual(
    [
      ['07:30', '08:20'],
      ['08:20', '11:20'],
      ['13:30', '18:00'],
    ].map(([opens, closes]) => ({
      opensAt: home.at(opens),
      closesAt: home.at(closes),
    })),
  );
});

test('every second month keeps its date, or uses the month’s last day', () => {
  const home = homeWith({everyMonths: 2, startDate: '2026-12-31'});
  const dateFrom = days => next(home.go('06:00', days)).id.slice(2, 12);
  expect([0, 27, 28, 89, 400].map(dateFrom)).toEqual([
    '2027-02-28',
    '2027-02-28',
    '2027-04-30',
    '2027-06-30',
    '2028-04-30',
  ]);
});

test('a dose that is removed or added is the one furthest from those that moved', () => {
  const after = (times, now, changed) =>
    homeWith({times}).go(now).reschedule('a', {times: changed}).times();
  expect(after(['08:00', '20:00'], '12:00', ['19:00'])).toEqual([
    '08:00',
    '19:00',
  ]);
  expect(after(['08:00', '20:00'], '12:00', ['13:00'])).toEqual(['08:00']);
  expect(after(['12:00'], '12:30', ['07:00', '13:00', '22:00'])).toEqual([
    '12:00',
    '22:00',
  ]);
  expect(
    after(['08:00', '09:00', '20:00'], '10:00', ['11:00', '23:00']),
  ).toEqual(['08:00', '09:00', '23:00']);
  expect(after(['08:00', '14:00'], '12:00', ['14:00', '20:00'])).toEqual([
    '08:00',
    '14:00',
  ]);
});

test('a stop withdraws a dose during its hour, and not after', () => {
  const left = time => homeWith().go(time).edit('a', {active: false}).times();
  expect([left('08:59'), left('09:00')]).toEqual([[], ['08:00']]);
});

test('a dose follows its pills to another lid for as long as its window', () => {
  const lid = time =>
    homeWith({compartment: 3}).go(time).edit('a', {compartment: 5}).doses()[0]
      .compartment;
  expect([lid('11:59'), lid('12:00')]).toEqual([5, 3]);
});

test('doses stay in order when one was taken under an old schedule', () => {
  const home = homeWith({times: ['08:00', '20:00']});
  const [old] = home.doses();
  home
    .go('07:00')
    .reschedule('a', {times: ['09:00', '20:00']})
    .go('08:05')
    .take(old)
    .take(old);
  expect([home.times(), home.states(), home.stock()]).toEqual([
    ['08:00', '20:00'],
    ['taken', 'pending'],
    29,
  ]);
  expect(home.states(1)).toEqual(['pending', 'pending']);
});

test('the doses before a planned change are found, however far off its own are', () => {
  const home = homeWith().edit(
    'a',
    {schedule: {times: ['09:00'], startDate: '2027-03-01'}},
    {startsOn: '2027-02-04'},
  );
  expect([0, 2, 3].map(days => next(home.go('06:00', days)).dueAt)).toEqual([
    home.at('08:00'),
    home.at('08:00', 2),
    home.at('09:00', 28),
  ]);
});

test('a dose from before a medicine’s first, or of a stopped one, cannot be recorded', () => {
  const take = (home, day) => () => home.take({id: `a_2027-${day}_0800`});
  const waiting = homeWith().edit(
    'a',
    {schedule: {times: ['09:00']}},
    {firstDoseAt: new Home().at('09:00', 1)},
  );
  expect(take(homeWith(), '01-31')).toThrow('does not exist');
  expect(take(homeWith({active: false}), '02-01')).toThrow('does not exist');
  expect(() => waiting.take({id: 'a_2027-02-01_0900'})).toThrow(
    'does not exist',
  );
  expect(() =>
    waiting.write('snoozeDose', {doseId: 'x_2027-02-01_0800'}),
  ).toThrow('does not exist');
});

test('family is not alerted about a time that the server heard of only afterwards', () => {
  const home = homeWith({times: ['07:00', '12:00']}).go('10:00');
  home.reschedule(
    'a',
    {times: ['07:00', '08:00', '10:00', '12:00']},
    {at: home.at('06:30')},
  );
  expect(missed(home.go('14:00'))).toEqual(['0700', '1000', '1200']);
});

test('the usual gap before a dose is that of the schedules running on its day', () => {
  const steps = [
    {times: ['08:00', '14:00', '20:00'], endDate: '2027-02-02'},
    {times: ['08:00'], startDate: '2027-02-03', endDate: '2027-02-04'},
    {times: ['08:00', '22:00'], startDate: '2027-02-05'},
  ];
  const home = homeWith({schedules: steps});
  const gaps = day =>
    home
      .doses(day)
      .map(dose => usualGap(home.household.medicines.a, dose) / HOUR);
  expect([1, 2, 3, 4].map(gaps)).toEqual([[12, 6, 6], [24], [24], [10, 14]]);
});

test('a dose that comes up to 2 hours sooner than usual raises no question', () => {
  const asks = times => {
    const home = homeWith({times: ['08:00', '20:00']}).go('20:00');
    home.take(home.doses()[1]).go('21:00');
    return Boolean(home.questions('a', {schedule: {times}}).start);
  };
  expect([asks(['06:00', '18:00']), asks(['05:59', '17:59'])]).toEqual([
    false,
    true,
  ]);
});

test('a daily dose taken at its old time, or a weekly one taken as planned, skips no other', () => {
  const daily = homeWith({times: ['23:00']});
  const [old] = daily.doses();
  daily
    .go('12:00')
    .reschedule('a', {times: ['07:00']})
    .go('23:00')
    .take(old);
  expect(daily.states(1)).toEqual(['pending']);
  const weekly = homeWith({days: [1]})
    .go('09:00')
    .reschedule('a', {days: [2]});
  weekly.write('takeExtraDose', {medicineId: 'a'}).take();
  expect(weekly.states(1)).toEqual(['pending']);
});

test('a second report changes nothing, even if it was made earlier', () => {
  const second = (first, state, time) => {
    const home = homeWith()
      .go('08:10')
      .take(undefined, {id: 'first', state: first});
    return home.take(undefined, {state, at: home.at(time)}).doses()[0].report
      .id;
  };
  expect([
    second('taken', 'taken', '08:05'),
    second('skipped', 'skipped', '08:05'),
    second('skipped', 'taken', '08:10'),
  ]).toEqual(Array(3).fill('first'));
  expect(
    homeWith()
      .write('undoReport', {doseId: 'a_2027-02-01_0800', reportId: 'r'})
      .states(),
  ).toEqual(['pending']);
});

test('a missed dose is asked for its time if the pills were counted since it was due', () => {
  const asks = (countedAt, now) => {
    const home = homeWith().go(countedAt).edit('a', {stock: 20}).go(now);
    return needsItsTime(home.household, home.doses()[0], home.now);
  };
  expect([
    asks('08:10', '09:00'),
    asks('08:10', '08:59'),
    asks('08:00', '09:00'),
  ]).toEqual([true, false, false]);
});

test('only a medicine’s own extra dose, up to the end of a window, is a caution', () => {
  const home = homeWith({times: ['08:00', '20:00']})
    .add('b')
    .go('08:00')
    .take();
  const cautions = () =>
    home.doses().map(dose => Boolean(extraBefore(home.household, dose)));
  expect(cautions()).toEqual([false, false, false]);
  home.go('12:00').write('takeExtraDose', {medicineId: 'a'});
  expect([cautions(), lastTaken(home.household, 'b')]).toEqual([
    [false, false, true],
    undefined,
  ]);
});

test('what the box counted is recorded, however much it is', () => {
  const home = homeWith({compartment: 3}).withBox('counts');
  home.open(3, {out: 25});
  expect(home.stock()).toBe(5);
});

test('as-needed limits look at just the 24 hours around a dose', () => {
  const home = homeWith({asNeeded: {mostPerDay: 2}});
  const take = (...time) =>
    home.write('takeExtraDose', {medicineId: 'a', takenAt: home.at(...time)});
  const state = () =>
    asNeededState(home.household, home.household.medicines.a, home.now);
  expect(state()).toEqual({last: undefined, inLastDay: 0, allowedAt: home.now});
  home.go('12:00', 1);
  for (const time of [['09:00', 1], ['10:00', 1], ['09:00']]) take(...time);
  expect([home.told(), state()]).toMatchObject([
    [],
    {inLastDay: 2, allowedAt: home.at('09:00', 2)},
  ]);
  expect(home.go('09:30', 2) && state()).toMatchObject({
    inLastDay: 1,
    allowedAt: home.now,
  });
  expect(take('09:33', 2) && state().inLastDay).toBe(2);
});

test('as-needed pills are ordered when stock and spare together reach the threshold', () => {
  const need = (stock, spare) => {
    const home = homeWith({asNeeded: {}, stock, spare, refillAt: 6});
    return stockNeed(home.household, home.household.medicines.a, home.now);
  };
  expect([need(7, 0), need(6, 0), need(4, 2), need(4, 3)]).toEqual([
    null,
    'order',
    'fillAndOrder',
    'fill',
  ]);
});
