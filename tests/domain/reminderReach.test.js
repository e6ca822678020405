import {test} from 'node:test';
import {expect} from 'expect';
import {review} from '../../domain/review.js';
import {worryAbout} from '../../domain/worries.js';
import {Home} from '../support/home.js';

/** Runs the review at a time, and returns the warnings so far. */
function warningsAt(home, time, days) {
  const {now} = home.go(time, days);
  home.household = review(home.household, {now, since: now}).household;
  return Object.values(home.household.notices)
    .filter(({kind}) => kind === 'remindersEnding')
    .map(({to, isMended}) => ({to, isMended}));
}

const reaching = (days, actorId) => {
  const home = new Home().add('a');
  const until = days && home.at('06:00', days);
  return home.write('noteReminders', {until}, actorId);
};

test('two days before a phone’s reminders end, both are told once, and family again when they go on', () => {
  const home = reaching(30);
  const warning = {to: ['rose', 'tom'], isMended: false};
  expect(warningsAt(home, '05:59', 28)).toEqual([]);
  expect(warningsAt(home, '06:00', 28)).toEqual([warning]);
  expect(warningsAt(home, '06:00', 31)).toEqual([warning]);
  // Of a moment before any dose was missed, so that nothing else is a worry.
  const worry = () => worryAbout(home.household, home.at('06:00'));
  expect(worry().notice.kind).toBe('remindersEnding');
  home.write('noteReminders', {until: home.at('06:00', 61)});
  expect(warningsAt(home, '06:01', 31)).toEqual([
    warning,
    {to: ['tom'], isMended: true},
  ]);
  expect(worry()).toBeNull();
});

test('a phone that holds two days’ reminders is warned of halfway', () => {
  const home = reaching(2);
  expect(warningsAt(home, '05:59', 1)).toEqual([]);
  expect(warningsAt(home, '06:00', 1)).toHaveLength(1);
});

test('only a relative hears of the end of their own copy of the reminders', () => {
  expect(warningsAt(reaching(5, 'tom'), '06:00', 4)).toEqual([
    {to: ['tom'], isMended: false},
  ]);
});

test('nobody is warned if the reminders have no end, or no dose comes after it', () => {
  expect(warningsAt(reaching(null), '06:00', 90)).toEqual([]);
  const stopped = reaching(5).edit('a', {active: false});
  expect(warningsAt(stopped, '06:00', 4)).toEqual([]);
});
