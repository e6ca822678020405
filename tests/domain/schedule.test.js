import {test} from 'node:test';
import {expect} from 'expect';
import fc from 'fast-check';
import {dosesBetween, nextDose, windowOf} from '../../domain/doses/timeline.js';
import {formerCompartment} from '../../domain/medicines/occupants.js';
import {toSeconds} from '../../domain/time.js';
import {Home} from '../support/home.js';

test('days count from Sunday, and both end dates are included', () => {
  const home = new Home().add('a', {
    days: [0, 2],
    startDate: '2027-02-02',
    endDate: '2027-02-09',
  });
  const days = [...Array(17).keys()].filter(day => home.doses(day).length > 0);
  expect(days).toEqual([1, 6, 8]);
});

test('doses around midnight are found in the first and the last zone on Earth', () => {
  for (const zone of ['Pacific/Kiritimati', 'Etc/GMT+12']) {
    const home = new Home({zone}).add('a', {times: ['00:00', '23:59']});
    const {household} = home;
    for (const dueAt of [home.at('00:00', 2), home.at('23:59', 2)]) {
      expect([
        ...dosesBetween(household, dueAt, dueAt + 1),
        nextDose(household, household.medicines.a, dueAt),
      ]).toMatchObject([{dueAt}, {dueAt}]);
    }
  }
});

test('a course that would end before today is refused', () => {
  expect(() => new Home().add('a', {endDate: '2027-01-31'})).toThrow(
    'already passed',
  );
});

test('no dose is made for a time before its schedule was saved', () => {
  const home = new Home({time: '12:00'}).add('a', {
    times: ['08:00', '20:00'],
    startDate: '2027-01-01',
  });
  expect([home.times(-1), home.times(0), home.times(1)]).toEqual([
    [],
    ['20:00'],
    ['08:00', '20:00'],
  ]);
});

test('a start far ahead is found, and an ended course has no next dose', () => {
  const home = new Home()
    .add('a', {startDate: '2090-01-01'})
    .add('b', {endDate: '2027-02-01'})
    .go('09:00');
  expect(nextDose(home.household, home.medicine('a'), home.now).id).toBe(
    'a_2090-01-01_0800',
  );
  expect(
    nextDose(home.household, home.medicine('b'), home.now),
  ).toBeUndefined();
});

test('a skipped time that lands on another makes one dose', () => {
  const home = new Home({date: '2027-03-27'}).add('a', {
    times: ['02:30', '03:30'],
  });
  expect(home.doses(1)).toHaveLength(1);
});

test('moving a dose that the day already had gives no second one', () => {
  const home = new Home()
    .add('a')
    .go('08:05')
    .take()
    .go('08:30')
    .reschedule('a', {times: ['09:00']});
  expect([home.times(0), home.times(1)]).toEqual([['08:00'], ['09:00']]);
});

test('a dose taken early still counts when its time is then moved', () => {
  const home = new Home()
    .add('a')
    .go('07:40')
    .take()
    .go('07:45')
    .reschedule('a', {times: ['09:00']});
  expect(home.states()).toEqual(['taken']);
});

test('a dose taken under an old schedule replaces the moved one, and counts once', () => {
  const home = new Home().add('a', {times: ['08:00', '20:00']});
  const [old] = home.doses();
  home.go('07:00').reschedule('a', {times: ['09:00', '21:00']});
  const [moved] = home.doses();
  home.go('09:05').take(old).take(moved);
  expect(home.times()).toEqual(['08:00', '21:00']);
  expect(home.medicine('a').stock).toBe(29);
});

test('a box that still follows the old schedule has its opening recorded', () => {
  const home = new Home()
    .add('a', {compartment: 1})
    .withBox()
    .go('07:00')
    .reschedule('a', {times: ['12:00']});
  home.go('08:02').open(1, {due: toSeconds(home.at('08:00'))});
  expect([home.times(), home.states()]).toEqual([['08:00'], ['taken']]);
});

test('a change of zone moves later doses, and repeats none that day', () => {
  const home = new Home()
    .add('a')
    .go('09:00')
    .write('editProfile', {changes: {timezone: 'America/New_York'}});
  expect(
    [...home.doses(0), ...home.doses(1)].map(({dueAt}) =>
      new Date(dueAt).toISOString(),
    ),
  ).toEqual(['2027-02-01T07:00:00.000Z', '2027-02-02T13:00:00.000Z']);
});

test('moving a weekly dose closer offers the later start first', () => {
  const home = new Home()
    .add('a', {days: [1]})
    .go('08:00')
    .take()
    .go('10:00');
  const choicesFor = schedule =>
    home.questions('a', {schedule: {times: ['08:00'], days: [1], ...schedule}})
      .start;
  // Hours sooner must not cost a week, though a day sooner is asked about.
  expect(choicesFor({times: ['00:00']})).toBeUndefined();
  expect(choicesFor({days: [0]}).later.dueAt).toBe(home.at('08:00', 13));
  const {sooner, later} = choicesFor({days: [3]});
  expect([sooner.dueAt, later.dueAt]).toEqual([
    home.at('08:00', 2),
    home.at('08:00', 9),
  ]);

  home.reschedule('a', {days: [3]}, {firstDoseAt: later.dueAt});
  home.write('editMedicine', {medicineId: 'a', changes: {pillsPerDose: 2}});
  expect([home.times(2), home.times(9)]).toEqual([[], ['08:00']]);
});

test('a compartment holds one medicine, unless it is emptied first', () => {
  const home = new Home().add('a', {compartment: 3}).add('b');
  const move = {medicineId: 'b', changes: {compartment: 3}};
  expect(() => home.write('editMedicine', move)).toThrow(
    'Compartment 3 holds a.',
  );
  home.write('editMedicine', {...move, emptied: true});
  expect([
    home.medicine('a').compartment,
    home.medicine('b').compartment,
  ]).toEqual([null, 3]);
});

const time = fc
  .integer({min: 0, max: 95})
  .map(n => new Date(n * 900_000).toISOString().slice(11, 16));
const times = fc.uniqueArray(time, {minLength: 1, maxLength: 5});

test('edits never rewrite the past, or give a day more doses than either schedule', () => {
  const edits = fc.uniqueArray(fc.tuple(time, times), {
    selector: ([at]) => at,
    maxLength: 4,
  });
  fc.assert(
    fc.property(times, edits, (first, later) => {
      const home = new Home({time: '00:00'}).add('a', {times: first});
      for (const [at, newTimes] of later.sort()) {
        const past = () =>
          home.doses().filter(({dueAt}) => dueAt < home.at(at));
        const before = past();
        const had = home.doses().length;
        home.go(at).reschedule('a', {times: newTimes});
        expect(past()).toEqual(before);
        const ahead = home.doses().slice(before.length);
        expect(newTimes).toEqual(
          expect.arrayContaining(ahead.map(one => one.time)),
        );
        expect(home.doses().length).toBeLessThanOrEqual(
          Math.max(had, newTimes.length),
        );
      }
    }),
    {seed: 1, numRuns: 300},
  );
});

test('windows hold their dose and never overlap', () => {
  fc.assert(
    fc.property(times, list => {
      const home = new Home({time: '00:00', date: '2027-03-27'}).add('a', {
        times: list,
      });
      let closedAt = 0;
      for (const dose of [...home.doses(0), ...home.doses(1)]) {
        const {opensAt, closesAt} = windowOf(home.household, dose);
        expect(
          closedAt <= opensAt && opensAt < dose.dueAt && dose.dueAt < closesAt,
        ).toBe(true);
        closedAt = closesAt;
      }
    }),
    {seed: 2, numRuns: 200},
  );
});

test('a medicine that moves has its old compartment unlocked; a stopped one stays shut in', () => {
  const home = new Home()
    .add('a', {compartment: 3})
    .add('b', {compartment: 4})
    .withBox();
  for (const no of [3, 4]) home.write('setLock', {no, on: true});
  home.write('editMedicine', {medicineId: 'a', changes: {compartment: 5}});
  home.write('editMedicine', {medicineId: 'b', changes: {active: false}});
  expect(
    home.household.box.compartments.slice(2, 4).map(({lock}) => lock.on),
  ).toEqual([false, true]);
  expect(formerCompartment(home.household, home.medicine('b'))).toBe(4);
});

test('a taken dose keeps its strength when that is changed', () => {
  const home = new Home().add('a', {strength: 'low'}).go('08:00').take();
  home.write('editMedicine', {medicineId: 'a', changes: {strength: 'high'}});
  expect([0, 1].map(day => home.doses(day)[0].strength)).toEqual([
    'low',
    'high',
  ]);
});
