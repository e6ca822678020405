import {test} from 'node:test';
import {expect} from 'expect';
import {openPauses, startOfPauseNow} from '../../domain/doses/pauses.js';
import {readDoseId} from '../../domain/doses/schedule.js';
import {allDosesBetween} from '../../domain/doses/timeline.js';
import {
  dosesAtHand,
  dosesBeforeSaving,
  dosesToTake,
  eventsOfDay,
  nextDoses,
} from '../../domain/doses/today.js';
import {possibleDoubles} from '../../domain/medicines/namesakes.js';
import {
  currentMedicines,
  lastDateOf,
} from '../../domain/medicines/prescriptions.js';
import {Home} from '../support/home.js';

// The lists that screens are made from.

const names = doses => doses.map(({name, title}) => name ?? title).join();
const pause = (home, pauseId, from, until, medicineId) =>
  home.write('addPause', {
    pauseId,
    medicineId,
    from: home.at(from),
    until: home.at(until),
  });

test('a day lists its doses, extra doses and appointments in order', () => {
  const home = new Home()
    .add('a', {times: ['20:00']})
    .add('b')
    .add('c', {asNeeded: {}});
  const appointment = {
    title: 'Eyes',
    kind: 'check',
    at: home.at('10:00'),
    remindMin: 60,
  };
  home.write('saveAppointment', {entryId: 'e', appointment});
  for (const time of [['07:00'], ['00:00', 1]])
    home.go(...time).write('takeExtraDose', {medicineId: 'c'});
  expect(
    [-1, 0, 1].map(days => names(eventsOfDay(home.household, home.now, days))),
  ).toEqual(['c,b,Eyes,a', 'c,b,a', 'b,a']);
  home.take(home.doses()[0]);
  expect(
    names(allDosesBetween(home.household, home.at('00:00'), home.now)),
  ).toBe('c,b,a');
});

test('a dose can be taken during its window, unless it is recorded or stopped', () => {
  const home = new Home().add('a', {times: ['08:00', '10:00']}).add('b');
  const open = time =>
    dosesToTake(home.household, home.at(time))
      .map(dose => `${dose.name} ${dose.time}`)
      .join();
  expect(
    ['07:29', '07:30', '09:00', '09:30', '11:59', '12:00'].map(open),
  ).toEqual([
    '',
    'a 08:00,b 08:00',
    'b 08:00',
    'b 08:00,a 10:00',
    'b 08:00,a 10:00',
    'a 10:00',
  ]);
  home.go('10:00').take(home.doses()[2]).edit('b', {active: false});
  expect(open('10:00')).toBe('');
});

test('a recorded dose stays at hand for 30 minutes, or through its hour if taken early', () => {
  const isAtHand = (state, at, now) => {
    const home = new Home().add('a').go(at);
    if (state) home.take(undefined, {state});
    return dosesAtHand(home.household, home.at(now)).length === 1;
  };
  expect([
    isAtHand(null, '08:00', '11:00'),
    isAtHand('skipped', '08:00', '08:29'),
    isAtHand('taken', '07:29', '08:59'),
  ]).toEqual([true, true, true]);
  expect([
    isAtHand('taken', '08:00', '08:30'),
    isAtHand('taken', '07:30', '08:30'),
    isAtHand('taken', '07:29', '09:00'),
    isAtHand('skipped', '07:29', '08:30'),
  ]).toEqual([false, false, false, false]);
});

test('the next doses are those that fall due first, together', () => {
  const home = new Home()
    .add('a', {times: ['09:00']})
    .add('b')
    .add('c')
    .add('d', {asNeeded: {}});
  expect(
    ['06:00', '08:01'].map(time =>
      names(nextDoses(home.household, home.at(time))),
    ),
  ).toEqual(['b,c', 'a']);
});

test('times that had passed at saving are offered that day, unless paused or recorded', () => {
  const home = new Home()
    .go('12:00')
    .add('a', {times: ['07:00', '08:00', '09:00', '12:00', '20:00']});
  const offered = () =>
    dosesBeforeSaving(home.household, home.household.medicines.a, home.now);
  const times = () => offered().map(({time}) => time);
  expect(times()).toEqual(['07:00', '08:00', '09:00']);
  pause(home.take(offered()[0]), 'p', '08:30', '09:30');
  expect([times(), home.go('06:00', 1) && times()]).toEqual([['08:00'], []]);
});

test('a pause from now takes in a ringing dose of its own medicine', () => {
  const home = new Home()
    .add('a')
    .add('b', {times: ['08:10']})
    .add('c', {times: ['07:50']})
    .go('08:30');
  home.take(home.doses()[0]);
  expect(
    [null, 'b', 'c'].map(id => startOfPauseNow(home.household, id, home.now)),
  ).toEqual(['08:00', '08:10', '08:30'].map(time => home.at(time)));
});

test('open pauses are listed by their start, and a deleted medicine takes only its own along', () => {
  const home = new Home().add('a').add('b');
  pause(home, 'late', '12:00', '13:00', 'a');
  pause(home, 'early', '07:00', '14:00', 'b');
  pause(home, 'over', '05:00', '06:00');
  const ids = () => openPauses(home.household, home.now).map(({id}) => id);
  expect(ids()).toEqual(['early', 'late']);
  expect(home.write('deleteMedicine', {medicineId: 'b'}) && ids()).toEqual([
    'late',
  ]);
});

test('a pause is told when it starts, is moved and ends, and one called off in time never', () => {
  const home = pause(
    new Home().add('a', {times: ['22:00']}),
    'p',
    '07:00',
    '09:00',
    'a',
  );
  const end = (pauseId, time) =>
    home.write('movePauseEnd', {pauseId, until: home.at(time)});
  pause(home, 'off', '12:00', '13:00');
  end('off', '06:00');
  expect([
    Object.keys(home.household.pauses),
    home.told(),
    home.reviewAt,
  ]).toEqual([['p'], [], home.at('07:00')]);
  home.go('07:00').notices();
  expect([home.go('07:30').told(), home.reviewAt]).toEqual([
    ['paused'],
    home.at('09:00'),
  ]);
  end('p', '10:00').notices();
  home.go('10:00').notices();
  expect(home.go('11:00').notices()).toMatchObject([
    {kind: 'paused', name: 'a', until: home.at('09:00'), to: ['rose', 'tom']},
    {kind: 'paused', until: home.at('10:00')},
    {kind: 'resumed', at: home.at('10:00')},
  ]);
});

test('a dose is not missed while the server took it to be paused', () => {
  const home = pause(
    new Home().add('a', {times: ['07:00', '08:00', '10:00', '12:00']}),
    'p',
    '08:00',
    '12:00',
  );
  home.go('14:00').write('movePauseEnd', {
    pauseId: 'p',
    until: home.at('07:30'),
    at: home.at('07:30'),
  });
  const missed = home
    .notices()
    .flatMap(({doses = []}) => doses.map(({dueAt}) => dueAt));
  expect([home.times(), missed]).toEqual([
    ['07:00', '08:00', '10:00', '12:00'],
    [home.at('07:00'), home.at('12:00')],
  ]);
});

test('a pause revises the plans of just its own medicines', () => {
  const waiting = medicineId => {
    const home = new Home()
      .add('a', {compartment: 1})
      .add('b', {compartment: 2})
      .withBox()
      .obey();
    pause(home, 'p', '07:00', '09:00', medicineId);
    return [1, 2].map(no => home.view(no).waiting.length);
  };
  expect([waiting('b'), waiting()]).toEqual([
    [0, 1],
    [1, 1],
  ]);
});

test('only current medicines are listed, or questioned as doubles', () => {
  const home = new Home()
    .add('a')
    .add('b', {name: 'A'})
    .add('c', {name: 'a', endDate: '2027-02-01'})
    .add('d', {name: 'a', active: false})
    .add('e')
    .go('06:00', 1);
  const pairs = () =>
    possibleDoubles(home.household, home.now).map(pair =>
      pair.map(({id}) => id),
    );
  expect([
    currentMedicines(home.household, home.now).map(({id}) => id),
    pairs(),
  ]).toEqual([['a', 'b', 'e'], [['a', 'b']]]);
  expect(
    home.write('keepBoth', {medicineIds: ['a', 'x']}) && pairs(),
  ).toHaveLength(1);
  expect(home.edit('a', {}, {keptWith: ['b']}) && pairs()).toEqual([]);
});

test('a course ends with the last of its schedules, if all of them end', () => {
  const ends = (...dates) =>
    lastDateOf({schedules: dates.map(endDate => ({endDate}))});
  expect([
    ends('2027-03-01', '2027-04-01', '2027-02-01'),
    ends('2027-03-01', null),
    ends(),
  ]).toEqual(['2027-04-01', null, null]);
});

test('a dose’s id gives its medicine, and for a scheduled one its day', () => {
  expect(['a-1_1970-01-03_0830', 'a:w12'].map(readDoseId)).toEqual([
    {medicineId: 'a-1', day: 2, time: '08:30'},
    {medicineId: 'a'},
  ]);
  expect(
    ['a_1970-13-03_0830', 'a_1970-01-03_08300', '.a:w1', 'a'].map(readDoseId),
  ).toEqual([null, null, null, null]);
  const home = new Home().add('a', {
    schedules: [{times: ['8']}, {times: ['9']}],
  });
  expect(home.doses().map(({scheduleId}) => scheduleId)).toEqual(['a', 'a.2']);
});
