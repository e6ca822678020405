import {test} from 'node:test';
import {expect} from 'expect';
import {boxedFamily} from '../support/family.js';

// Two phones share a box, and one has missed what the other did. Neither is online until told.

async function twoAtBox(medicines, model = 'counts') {
  const family = await boxedFamily(medicines, {model});
  const {rose, tom, near, clock, at} = family;
  async function bring(phone) {
    await near(false, phone === rose ? tom : rose);
    await near(true, phone);
  }
  await tom.sync();
  await bring(tom);
  await tom.pair();
  for (const phone of [tom, rose]) await phone.sync();
  return {...family, bring, set: time => clock.set(at(time))};
}

const TWO = {a: {compartment: 1}, b: {compartment: 2, times: ['12:00']}};

async function swappedByTom() {
  const family = await twoAtBox(TWO);
  family.set('09:00');
  await family.tom.write('movePills', {medicineId: 'a', from: 1, to: 3});
  await family.tom.write('movePills', {medicineId: 'b', from: 2, to: 1});
  family.set('10:00');
  await family.bring(family.rose);
  return family;
}

for (const [name, changes] of [
  ['stops', {active: false}],
  ['retimes', {schedule: {times: ['18:00']}}],
]) {
  test(`a phone that missed a move and ${name} the medicine leaves its old lid to the new one`, async () => {
    const {edit, set, seen, view, box} = await swappedByTom();
    await edit('a', changes);
    expect(view(1)).toMatchObject({lock: 'unknown', newerOnBox: true});
    expect(box.compartment(1).count).toBe(30);
    set('12:00');
    expect(seen(1)).toBe('free, ringing');
  });
}

test('it does not ring a lid that has been emptied, and its edit follows the pills once both have synced', async () => {
  const {rose, tom, edit, set, seen} = await swappedByTom();
  await edit('b', {schedule: {times: ['13:00']}});
  set('13:00');
  expect(seen(2)).toBe('free');
  for (const phone of [tom, rose]) await phone.sync();
  expect([seen(1), seen(2)]).toEqual(['free, ringing', 'free']);
});

test('pills that it puts into a lid which another phone emptied do ring', async () => {
  const {rose, add, edit, set, seen} = await swappedByTom();
  await edit('b', {active: false});
  await add('c', {compartment: 2, times: ['15:00']});
  await rose.write('setLock', {no: 2, on: true});
  set('15:00');
  expect(seen(2)).toBe('free, ringing');
});

test('a later edit replaces another phone’s unheard edit of the same medicine', async () => {
  const {rose, tom, bring, edit, set, seen} = await twoAtBox(TWO);
  set('09:00');
  await tom.write('editMedicine', {
    medicineId: 'b',
    changes: {schedule: {times: ['16:00']}},
  });
  set('10:00');
  await bring(rose);
  await edit('b', {schedule: {times: ['13:00']}});
  set('13:00');
  expect(seen(2)).toBe('free, ringing');
});

test('a mark that proves wrong is taken back by any phone, once its maker has synced', async () => {
  const {rose, tom, bring, set, seen, takeFromBox} = await twoAtBox(
    TWO,
    'full',
  );
  set('07:40');
  await tom.write('startHandling', {lids: [1], purpose: 'fill'});
  set('07:40:20');
  await tom.write('countLid', {no: 1, medicineId: 'a', amount: 30});
  set('07:41');
  await bring(rose);
  await takeFromBox(1, 0);
  await bring(tom);
  set('08:00');
  expect(seen(1)).toBe('locked');
  for (const phone of [tom, rose, tom]) await phone.sync();
  expect(seen(1)).toBe('free, ringing');
});

test('a mark that was made for another medicine goes with that medicine’s plan', async () => {
  const {rose, tom, bring, set, seen, doses} = await twoAtBox({
    a: {compartment: 1},
    b: {compartment: 2},
  });
  set('06:30');
  await rose.write('movePills', {medicineId: 'a', from: 1, to: 3});
  await rose.write('movePills', {medicineId: 'b', from: 2, to: 1});
  set('07:00');
  const {id: doseId} = doses().find(({medicineId}) => medicineId === 'a');
  await tom.write('reportDose', {doseId, state: 'skipped'});
  await bring(rose);
  set('08:00');
  expect(seen(1)).toBe('free, ringing');
});

test('openings that a phone reads as it is paired are not taken for missing pills', async () => {
  const {rose, tom, near, clock, at, takeFromBox, told} = await boxedFamily(
    TWO,
    {model: 'full'},
  );
  await tom.sync();
  await near(false);
  clock.set(at('08:00'));
  await takeFromBox(1);
  await tom.pair();
  await near(false, tom);
  clock.set(at('08:10'));
  await near(true);
  expect(await told()).toEqual([]);
  await rose.sync();
  expect(rose.household.medicines.a.stock).toBe(29);
});
