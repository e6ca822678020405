import {test} from 'node:test';
import {expect} from 'expect';
import {
  outcomeOfAll,
  roundsAtHand,
  roundsOf,
  tallyOf,
  worryAbout,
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

test('family’s worry is too many pills, then a missed dose, then the box', () => {
  const home = new Home().add('a', {compartment: 1}).withBox('counts').obey();
  const worry = () => home.notices() && worryAbout(home.household, home.now);
  expect(worry()).toBeNull();
  home.status({batt: 10, 1: 30});
  expect(worry()).toEqual({kind: 'box', trouble: 'lowBattery'});
  home.go('09:30');
  expect(worry().kind).toBe('missed');
  home.go('15:00').open(1, {out: 3});
  expect(worry().notice.kind).toBe('tooMuch');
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
