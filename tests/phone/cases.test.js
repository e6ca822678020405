import {test} from 'node:test';
import {expect} from 'expect';
import {
  allDosesBetween,
  outcomeOf,
  stateOf,
} from '../../domain/doses/timeline.js';
import {firstDoseShort, stockNeed} from '../../domain/medicines/forecast.js';
import {noticesFor} from '../../domain/notices.js';
import {planReminders} from '../../domain/reminders.js';
import {localDay} from '../../domain/time.js';
import {noticeText} from '../../domain/wording/notices.js';
import {dischargeList} from '../../scripts/dischargeList.mjs';
import {createFamily} from '../support/family.js';

// Failures that users of other medicine apps reported. "Travel" and "Long name"
// need a screen, and are in tests/browser. "Reboot" is in tests/native.

async function familyWith(medicine, options) {
  const family = await createFamily(options);
  const {rose, clock, doses} = family;
  await family.add('A', {compartment: 1, ...medicine});
  await rose.pair();
  return {
    ...family,
    stock: () => rose.household.medicines.A.stock,
    take: (dose = doses()[0], fields) =>
      rose.write('reportDose', {doseId: dose.id, state: 'taken', ...fields}),
    reminders: () =>
      planReminders([{household: rose.household, isOwn: true}], clock.now()),
    async ringsAt(time, days) {
      await family.go(time, days);
      return family.box.isRinging(1);
    },
  };
}

const iso = at => new Date(at).toISOString().slice(0, 16);

test('Skipped hour: one dose and one reminder, at 03:30', async () => {
  const {doses, reminders, at} = await familyWith(
    {times: ['02:30']},
    {zone: 'America/New_York', date: '2027-03-12'},
  );
  const [{id, dueAt}, ...others] = doses(2);
  expect([iso(dueAt), others]).toEqual(['2027-03-14T07:30', []]);
  expect(reminders().filter(({doseIds}) => doseIds.includes(id))).toMatchObject(
    // The later two are its repeats.
    ['03:30', '03:50', '04:10'].map(time => ({at: at(time, 2)})),
  );
});

test('Clock change: 08:00 in Berlin is 07:00Z, then 06:00Z, on phone and box', async () => {
  const {doses, near, box, clock} = await familyWith({}, {date: '2027-03-27'});
  const dues = [doses(0)[0].dueAt, doses(1)[0].dueAt];
  expect(dues.map(iso)).toEqual(['2027-03-27T07:00', '2027-03-28T06:00']);
  await near(false);
  const ringing = dues
    .flatMap(dueAt => [dueAt - 1000, dueAt])
    .map(at => (clock.set(at), box.isRinging(1)));
  expect(ringing).toEqual([false, true, false, true]);
});

test('Late dose: confirming 08:30 at 11:19 leaves 12:30 ringing', async () => {
  const {go, take, reminders, at, ringsAt} = await familyWith({
    times: ['08:30', '12:30'],
  });
  await go('11:19');
  await take();
  expect(reminders()[0].at).toBe(at('12:30'));
  expect(await ringsAt('12:30')).toBe(true);
});

test('Moved time: 16:00 becomes 17:50 at noon, with one reminder, and the box agrees', async () => {
  const {rose, go, reminders, at, ringsAt} = await familyWith({
    times: ['16:00'],
  });
  await go('12:00');
  await rose.write('editMedicine', {
    medicineId: 'A',
    changes: {schedule: {times: ['17:50']}},
  });
  expect(reminders().filter(one => one.at <= at('17:50'))).toMatchObject([
    {at: at('17:50')},
  ]);
  expect([await ringsAt('16:00'), await ringsAt('17:50')]).toEqual([
    false,
    true,
  ]);
});

test('Undo: 79, 78, 79; due again, and the reminder is back', async () => {
  const {rose, go, take, stock, doses, reminders, at, clock} = await familyWith(
    {stock: 79},
  );
  await go('08:01');
  await take();
  expect([stock(), reminders()[0].at]).toEqual([78, at('08:00', 1)]);
  await rose.write('undoReport', {
    doseId: doses()[0].id,
    reportId: doses()[0].report.id,
  });
  expect([
    stock(),
    stateOf(doses()[0], clock.now()),
    reminders()[0].at,
  ]).toEqual([79, 'due', at('08:20')]);
});

test('Strength: 150 mg takes one pill from 150', async () => {
  const {take, stock} = await familyWith({strength: '150 mg', stock: 150});
  await take();
  expect(stock()).toBe(149);
});

test('Fractions: ½, 1½ and 1½, never 5, 15 or 1', async () => {
  const seen = [];
  for (const pillsPerDose of ['.5', '1,5', '1.5']) {
    const {reminders, take, stock} = await familyWith({pillsPerDose});
    const [, shown] = /A: (.*) from/.exec(reminders()[0].body);
    await take();
    seen.push([shown, stock()]);
  }
  expect(seen).toEqual([
    ['½ pill', 29.5],
    ['1½ pills', 28.5],
    ['1½ pills', 28.5],
  ]);
});

test('Empty stock: recorded, stock stays 0, with a warning', async () => {
  const {rose, take, stock, doses, clock} = await familyWith({stock: 0});
  await take();
  const {medicines, notices, profile} = rose.household;
  expect([
    doses()[0].report.state,
    stock(),
    stockNeed(rose.household, medicines.A, clock.now()),
  ]).toEqual(['taken', 0, 'refill']);
  expect(noticeText(Object.values(notices)[0], profile).body).toBe(
    'A has run out.',
  );
});

test('Run-out day: 103 pills at two a day are 51 full days', async () => {
  const {rose, clock} = await familyWith({
    stock: 103,
    times: ['08:00', '20:00'],
  });
  const short = firstDoseShort(
    rose.household,
    rose.household.medicines.A,
    clock.now(),
  );
  expect(short.day - localDay(clock.now(), 'Europe/Berlin')).toBe(51);
});

test('Snooze: at 08:02 it rings at 08:12, and a fourth is refused', async () => {
  const {rose, go, doses, reminders, at, ringsAt} = await familyWith();
  const snooze = () => rose.write('snoozeDose', {doseId: doses()[0].id});
  await go('08:02');
  await snooze();
  expect(reminders()[0].at).toBe(at('08:12'));
  expect([await ringsAt('08:11'), await ringsAt('08:12')]).toEqual([
    false,
    true,
  ]);
  for (const time of ['08:12', '08:22']) {
    await go(time);
    await snooze();
  }
  await go('08:32');
  await expect(snooze()).rejects.toThrow('snoozed 3 times');
});

test('Two at once: after A is taken, the repeat names only B', async () => {
  const {add, go, take, reminders} = await familyWith();
  await add('B');
  expect(reminders()[0].body).toMatch(/^A: .*\nB: /);
  await go('08:01');
  await take();
  expect(reminders()[0].body).toBe('B: 1 pill.');
});

test('Stopped medicine: phone and box fall silent, history stays, the compartment is free', async () => {
  const {rose, go, take, doses, reminders, ringsAt, add} = await familyWith({
    times: ['08:00', '12:00', '18:00'],
    stock: 99,
  });
  for (let day = 0; day < 10; day++) {
    await go('18:00', day);
    for (const dose of doses(day)) await take(dose);
  }
  expect(await ringsAt('08:05', 10)).toBe(true);
  await rose.write('editMedicine', {medicineId: 'A', changes: {active: false}});
  expect([
    await ringsAt('08:06', 10),
    await ringsAt('12:00', 10),
    reminders(),
  ]).toEqual([false, false, []]);
  expect([...Array(11).keys()].flatMap(day => doses(day))).toHaveLength(30);
  await add('B', {compartment: 1});
  expect(rose.household.medicines.B.prescriptions[0].compartment).toBe(1);
});

test('New phone: a first download that is cut off and retried gives exactly 13', async () => {
  const {rose, add, signIn} = await createFamily();
  for (let index = 0; index < 13; index++) await add(`m${index}`);
  await rose.sync();
  for (let steps = 0; steps < 18; steps++) {
    const phone = await signIn('New', 'senior');
    phone.killAfter(steps);
    await phone.sync();
    await phone.restart();
    await phone.sync();
    expect(Object.keys(phone.household.medicines)).toHaveLength(13);
  }
});

test('False alarm: family hears that the box is unheard from, then gets a correction', async () => {
  const {rose, addTom, near, go, takeFromBox} = await familyWith();
  const tom = await addTom();
  const latest = async () => {
    await tom.sync();
    return noticeText(
      noticesFor(tom.household, tom.app.account.user.id)[0],
      tom.household.profile,
    );
  };
  await near(false);
  await go('08:02');
  await takeFromBox(1);
  await go('09:00');
  expect((await latest()).body).toMatch(/pill box has not been heard from/);
  await go('10:00');
  await near(true);
  await rose.sync();
  expect(await latest()).toEqual({
    title: expect.stringMatching(/^Correction/),
    body: expect.stringMatching(/box opened on .* 8:02/),
  });
});

test('Marked afterwards: taken at 10:00 and marked at 17:00 is on time', async () => {
  const {go, take, doses, at} = await familyWith({times: ['10:00']});
  await go('17:00');
  await take(doses()[0], {takenAt: at('10:00')});
  const [dose] = doses();
  expect([dose.report.at, outcomeOf(dose, at('17:00'))]).toEqual([
    at('10:00'),
    'taken',
  ]);
});

test('Old dose: one from six days ago can be marked now', async () => {
  const {rose, go, take, doses, at, stock} = await familyWith();
  await go('12:00', 6);
  await rose.sync();
  await take(doses()[0], {takenAt: at('08:00')});
  await rose.sync();
  expect([doses()[0].report.state, stock()]).toEqual(['taken', 29]);
});

test('Counted, then marked: 29', async () => {
  const {rose, go, take, doses, at, stock} = await familyWith();
  await go('10:00');
  await rose.write('moveStock', {medicineId: 'A', kind: 'recount', amount: 29});
  await go('13:00');
  await take(doses()[0], {takenAt: at('08:00')});
  expect(stock()).toBe(29);
});

test('Every other day: Monday, Wednesday, Friday, Sunday, Tuesday', async () => {
  const {reminders, ringsAt} = await familyWith({everyDays: 2});
  const dates = new Set(reminders().map(({at}) => iso(at).slice(8, 10)));
  expect([...dates].slice(0, 5)).toEqual(['01', '03', '05', '07', '09']);
  for (let day = 0; day < 9; day++) {
    expect(await ringsAt('08:00', day)).toBe(day % 2 === 0);
  }
});

test('Taper: 4, 3, 2, 1 from 30 ends at 0, with no refill reminder', async () => {
  const {schedules} = dischargeList('2027-02-01').find(
    ({name}) => name === 'Prednisone',
  );
  const {rose, go, take, doses, stock, reminders} = await familyWith({
    schedules,
    refillAt: 10,
  });
  const left = [];
  for (let day = 0; day < 12; day++) {
    await go('08:00', day);
    await take(doses(day)[0]);
    left.push(stock());
  }
  expect(left).toEqual([26, 22, 18, 15, 12, 9, 7, 5, 3, 2, 1, 0]);
  expect([rose.household.notices, reminders()]).toEqual([{}, []]);
});

test('Extra dose: logged today, it is in yesterday’s history, and stock drops', async () => {
  const {rose, go, at, stock} = await familyWith({asNeeded: {gapHours: 4}});
  await go('09:00', 1);
  await rose.write('takeExtraDose', {medicineId: 'A', takenAt: at('15:00')});
  expect(
    allDosesBetween(rose.household, at('00:00'), at('00:00', 1)),
  ).toMatchObject([{dueAt: at('15:00'), amount: 1}]);
  expect(stock()).toBe(29);
});

test('Pause: no ring, miss or alert for three days, and it resumes by itself', async () => {
  const {rose, addTom, near, at, doses, reminders, ringsAt} =
    await familyWith();
  const tom = await addTom();
  await rose.write('addPause', {
    pauseId: 'p',
    from: at('06:00'),
    until: at('06:00', 3),
  });
  await rose.sync();
  await near(false);
  expect(reminders()[0].at).toBe(at('08:00', 3));
  const rang = [];
  for (const day of [0, 1, 2, 3]) {
    rang.push(await ringsAt('08:00', day));
    await tom.sync();
  }
  expect(rang).toEqual([false, false, false, true]);
  expect([0, 1, 2].flatMap(day => doses(day))).toEqual([]);
  expect(Object.values(tom.household.notices).map(({kind}) => kind)).toEqual([
    'paused',
    'resumed',
    // The box is still unheard from when its first dose falls due.
    'boxTrouble',
  ]);
});

test('Added by mistake: it can be deleted, and phone and box fall silent', async () => {
  const {rose, reminders, ringsAt} = await familyWith();
  await rose.write('deleteMedicine', {medicineId: 'A'});
  await rose.sync();
  expect([
    rose.household.medicines,
    reminders(),
    await ringsAt('08:00'),
  ]).toEqual([{}, [], false]);
});
