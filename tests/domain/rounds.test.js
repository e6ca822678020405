import {test} from 'node:test';
import {expect} from 'expect';
import {
  lastTapOf,
  outcomeOfAll,
  roundJustFinished,
  roundsAtHand,
  roundsOf,
  tallyOf,
} from '../../domain/rounds.js';
import {
  dateText,
  setReaderPlace,
  timeText,
} from '../../domain/wording/clock.js';
import {dayOfDate} from '../../domain/time.js';
import {Home} from '../support/home.js';

const morning = () =>
  new Home()
    .add('zinc', {times: ['08:00'], compartment: 2})
    .add('drops', {times: ['08:00']})
    .add('aspirin', {times: ['08:00'], compartment: 5})
    .add('statin', {times: ['08:40']});

const namesIn = rounds => rounds.map(({doses}) => doses.map(({name}) => name));
const atHand = home => namesIn(roundsAtHand(home.household, home.now));
const doseOf = (home, name) => home.doses().find(dose => dose.name === name);

test('a round is in lid order, with the rest after, and an extra dose stands alone', () => {
  const home = morning().go('08:00');
  home.write('takeExtraDose', {medicineId: 'statin', takenAt: home.now});
  const rounds = namesIn(roundsOf([...home.doses(), ...home.extras()]));
  expect(rounds).toContainEqual(['zinc', 'aspirin', 'drops']);
  expect(rounds).toHaveLength(3);
});

test('what is due hides what is coming or late, and a taken dose stays in its round', () => {
  const home = morning();
  const eight = ['zinc', 'aspirin', 'drops'];
  expect(atHand(home.go('07:00'))).toEqual([]);
  expect(atHand(home.go('07:45'))).toEqual([eight]);
  expect(atHand(home.go('08:20').take(doseOf(home, 'zinc')))).toEqual([eight]);
  expect(atHand(home.go('08:45'))).toEqual([eight, ['statin']]);
  expect(atHand(home.go('09:10'))).toEqual([['statin']]);
  expect(atHand(home.take(doseOf(home, 'statin')))).toEqual([eight]);
});

test('one missed dose outweighs those that were taken', () => {
  const home = morning().go('08:05');
  home.take(doseOf(home, 'zinc')).skip(doseOf(home, 'drops')).go('09:10');
  expect(tallyOf(home.doses(), home.now)).toMatchObject({
    taken: 1,
    skipped: 1,
    missed: 1,
    due: 1,
  });
  expect(outcomeOfAll(home.doses(), home.now)).toBe('missed');
});

test('a round that has just been begun shows, early or late, after what is due', () => {
  const home = morning().add('early', {times: ['06:30']});
  const eight = ['zinc', 'aspirin', 'drops'];
  expect(atHand(home.go('07:45'))).toEqual([['early']]);
  expect(atHand(home.take(doseOf(home, 'zinc')))).toEqual([eight]);
  home.go('09:05').take(doseOf(home, 'drops'));
  expect(atHand(home)).toEqual([['statin'], eight]);
  expect(atHand(home.go('09:35'))).toEqual([['statin']]);
});

test('a finished round holds its place for 30 minutes, or until another falls due', () => {
  const home = morning().add('early', {times: ['06:30']});
  const finishedAt = time => {
    const {household, now} = home.go(time);
    return roundJustFinished(household, roundsAtHand(household, now), now)
      ?.doses[0].time;
  };
  home.go('08:20').take(doseOf(home, 'zinc')).take(doseOf(home, 'aspirin'));
  expect(finishedAt('08:20')).toBeUndefined();
  home.skip(doseOf(home, 'drops'));
  expect(['08:39', '08:40'].map(finishedAt)).toEqual(['08:00', undefined]);
  home.take(doseOf(home, 'statin'));
  expect(['08:40', '09:09', '09:10'].map(finishedAt)).toEqual([
    '08:40',
    '08:40',
    undefined,
  ]);
});

test('a last tap is one person’s, of one round, whichever round is due later', () => {
  const home = morning().add('early', {times: ['06:30']});
  const lastOf = who =>
    lastTapOf(home.household, who, home.now).map(({name}) => name);
  const mark = (time, name, who) =>
    home
      .go(time)
      .write(
        'reportDose',
        {doseId: doseOf(home, name).id, state: 'taken'},
        who,
      );
  mark('08:41:00', 'drops', 'tom');
  mark('08:41:00', 'aspirin');
  mark('08:41:01', 'zinc');
  expect([lastOf('rose'), lastOf('tom')]).toEqual([
    ['zinc', 'aspirin'],
    ['drops'],
  ]);
  mark('08:41:02', 'statin');
  expect(lastOf('rose')).toEqual(['statin']);
  mark('08:42', 'early');
  expect(lastOf('rose')).toEqual(['early']);
  home.go('09:12');
  expect(lastOf('rose')).toEqual([]);
});

test('a last tap leaves out earlier taps on its round, and a dose whose lid was opened', () => {
  const home = morning().withBox('counts').obey();
  const last = () =>
    lastTapOf(home.household, 'rose', home.now).map(({name}) => name);
  home.go('08:01:00').take(doseOf(home, 'drops'));
  home.go('08:01:02').take(doseOf(home, 'zinc')).take(doseOf(home, 'aspirin'));
  expect(last()).toEqual(['zinc', 'aspirin']);
  home.go('08:02').open(2, {out: 1});
  expect(last()).toEqual(['aspirin']);
  home.open(5, {out: 1});
  expect(last()).toEqual([]);
});

test('a time names its zone, and a date its year, only where they are not the reader’s', t => {
  const now = Date.parse('2027-02-01T07:00Z');
  setReaderPlace({zone: () => 'Europe/Paris', now: () => now});
  t.after(() => setReaderPlace({}));
  expect(timeText(now, 'Europe/Berlin')).toMatch(/^8:00\sAM$/);
  expect(timeText(now, 'America/New_York')).toMatch(/^2:00\sAM in New York$/);
  expect(dateText(dayOfDate('2027-03-01'))).toBe('Monday, March 1');
  expect(dateText(dayOfDate('2026-12-28'))).toBe('Monday, December 28, 2026');
});
