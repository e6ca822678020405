import {test} from 'node:test';
import {expect} from 'expect';
import {
  changesBetween,
  EMPTY_HOUSEHOLD,
  withChanges,
} from '../../domain/household.js';
import {withLostRecords} from '../../domain/restore/puttingBack.js';
import {Home} from '../support/home.js';
import {shapeFaults} from '../support/shapes.js';

const versioned = (before, after, version) =>
  changesBetween(before, after).map(change => ({...change, version}));

/** From one backup, `lose` happens at 08:05 and is lost, and `redo` happens at 08:30. */
function restored({setUp, lose, redo}) {
  const home = new Home().add('a', {compartment: 1}).withBox();
  setUp?.(home);
  const backup = home.household;
  lose(home.go('08:05'));
  const lost = versioned(backup, home.household, home.now);
  home.household = backup;
  redo(home.go('08:30'));
  const stored = [
    ...versioned(EMPTY_HOUSEHOLD, backup, 1),
    ...versioned(backup, home.household, home.now),
  ];
  const {records, problems} = withLostRecords(stored, lost, {
    restoredAt: home.at('08:20'),
    newVersion: home.now + 1,
    missingUserIds: [],
  });
  home.household = withChanges(home.household, records);
  expect(shapeFaults(home.household)).toEqual([]);
  return Object.assign(home, {problems});
}

const withMember = (home, id, role) =>
  (home.household = withChanges(home.household, [
    {kind: 'members', id, data: {id, displayName: id, role, addedAt: home.now}},
  ]));

for (const [name, redo, state, stock] of [
  [
    'a snooze',
    home => home.write('snoozeDose', {doseId: home.doses()[0].id}),
    'taken',
    29,
  ],
  ['a skip', home => home.skip(), 'taken', 29],
  ['an undo', home => home.take().undo(), 'due', 30],
]) {
  test(`a lost Taken and ${name} made since leave the dose ${state}`, () => {
    const home = restored({lose: one => one.take(), redo});
    expect([home.states(), home.stock()]).toEqual([[state], stock]);
    expect(home.medicine('a').recordedDoses).toBe(30 - stock);
  });
}

test('a lost stop stands against a dose taken since, which keeps its stock', () => {
  const home = restored({
    lose: one => one.edit('a', {active: false}),
    redo: one => one.take(),
  });
  expect([home.medicine('a').active, home.stock(), home.problems]).toEqual([
    false,
    29,
    [],
  ]);
});

test('a lost recount is named if the medicine has been taken since', () => {
  const home = restored({
    lose: one =>
      one.write('moveStock', {medicineId: 'a', kind: 'recount', amount: 5}),
    redo: one => one.take(),
  });
  expect(home.problems).toEqual(['The stock of a needs counting again.']);
});

test('a lost deletion does not remove a medicine that has been taken since', () => {
  const home = restored({
    lose: one => one.write('deleteMedicine', {medicineId: 'a'}),
    redo: one => one.take(),
  });
  expect([home.stock(), home.problems.length]).toEqual([29, 1]);
});

test('locks from before and after the restore both hold', () => {
  const home = restored({lose: one => one.lock(1), redo: one => one.lock(2)});
  const locks = home.household.box.compartments.map(({lock}) => lock.on);
  expect(locks.slice(0, 3)).toEqual([true, true, false]);
});

test('a forgotten box stays forgotten, unless it has been paired again', () => {
  const lose = one => one.fromBox('forgetBox');
  expect(restored({lose, redo: one => one.lock(2)}).household.box).toBe(null);
  const redo = one => lose(one).withBox();
  expect(restored({lose, redo}).household.box.id).toBe('PB-1');
});

test('a lost removal spares someone who has joined again since', () => {
  const home = restored({
    lose: one => one.write('removeMember', {userId: 'tom'}),
    redo: one => withMember(one, 'tom', 'family'),
  });
  expect(Object.keys(home.household.members)).toEqual(['rose', 'tom']);
});

test('a household never gets two seniors', () => {
  const home = restored({
    setUp: one => withMember(one, 'rose', 'family'),
    lose: one => withMember(one, 'old', 'self'),
    redo: one => withMember(one, 'new', 'self'),
  });
  expect(home.household.members.old).toBeUndefined();
  expect(home.problems).toEqual([
    expect.stringContaining('old was not put back'),
  ]);
});
