import {test} from 'node:test';
import {expect} from 'expect';
import {commandsFor} from '../../domain/box/commands.js';
import {isVouchedFor, planId} from '../../domain/box/otherPhones.js';
import {isListed} from '../../domain/box/phones.js';
import {Home} from '../support/home.js';

// Phone 1 finds a slot that phone 2 wrote. Lid 1 held `a` from 06:00, and `b` from 09:00.

function swapped() {
  const home = new Home()
    .add('a', {compartment: 1})
    .add('b', {compartment: 2})
    .withBox('full')
    .obey()
    .go('09:00');
  home.write('movePills', {medicineId: 'a', from: 1, to: 3});
  home.write('movePills', {medicineId: 'b', from: 2, to: 1});
  return home.go('12:00').reschedule('b', {times: ['20:00']});
}

function replaces(home, id, rev) {
  const held = {plan1: {rev, by: 2, value: planId(id && {id}, 7)}};
  return commandsFor(home.household, held, home.now, 1).some(
    ({slot}) => slot === 'plan1',
  );
}

for (const [id, time, isReplaced] of [
  ['a', '07:00', true],
  ['a', '09:01', true],
  ['a', '09:01:01', false],
  ['b', '10:00', true],
  ['c', '07:00', false],
  [null, '07:00', true],
  [null, '09:00', true],
  [null, '09:00:01', false],
]) {
  test(`a plan for ${id ?? 'nothing'} from ${time} is ${isReplaced ? 'replaced' : 'left alone'}`, () => {
    const home = swapped();
    expect(replaces(home, id, home.t(time))).toBe(isReplaced);
  });
}

test('a plan for a medicine from before it was known to be in that lid is left alone', () => {
  const home = swapped().edit('b', {active: false});
  expect(
    ['08:58:59', '08:59', '11:00'].map(time =>
      replaces(home, 'b', home.t(time)),
    ),
  ).toEqual([false, true, true]);
});

test('a plan of any id is replaced if it has this phone’s revision, or is no newer than the pairing', () => {
  const home = swapped();
  const {pairedRev, compartments} = home.household.box;
  expect(
    [pairedRev, compartments[0].planRev].map(rev => replaces(home, 'c', rev)),
  ).toEqual([true, true]);
});

test('only its writer vouches for a slot, however late, and only for what it wrote', () => {
  const home = swapped();
  const see = (time, seen) =>
    home.fromBox('confirmSlots', {held: {lock1: seen}, seenAt: home.at(time)});
  const isVouched = seen => isVouchedFor(home.household.box, 'lock1', seen);
  const locked = {rev: 5, value: true};
  see('11:00', locked);
  expect(isVouched(locked)).toBe(false);
  see('10:00', {...locked, isOwn: true});
  see('11:30', locked);
  expect(
    [locked, {rev: 6, value: true}, {rev: 5, value: false}].map(isVouched),
  ).toEqual([true, false, false]);
});

test('a phone is listed from its greeting until it leaves, and only one that names itself', () => {
  const home = swapped().fromBox('greetBox', {memory: 'm'});
  expect(home.household.box.phones).toEqual({});
  const greet = () =>
    home.fromBox('greetBox', {memory: 'm', phoneId: 'p1', number: 1});
  const listed = () => isListed(home.household.box, 'p1');
  expect([listed(), greet() && listed()]).toEqual([false, true]);
  home.fromBox('unpairPhone', {phoneId: 'p1'});
  expect([listed(), greet() && listed()]).toEqual([false, true]);
});
