import {describe, test} from 'node:test';
import {expect} from 'expect';
import {compartmentView} from '../../domain/box/view.js';
import {MINUTE} from '../../domain/time.js';
import {createFamily} from '../support/family.js';

async function pairedFamily(options, medicine) {
  const family = await createFamily(options);
  await family.add('a', {compartment: 3, ...medicine});
  await family.rose.pair();
  await family.rose.write('setLock', {no: 3, on: true});
  family.newCommands();
  const view = (handset = family.rose) =>
    compartmentView(handset.household, 3, family.clock.now());
  return {...family, view};
}

const unheardSpellsOf = ({household}) =>
  Object.values(household.openings).filter(
    ({verdict}) => verdict === 'unheard',
  );

describe('a full box', () => {
  test('releases, rings and locks again by itself for 30 days, on just the right days', async () => {
    const {box, go, near} = await pairedFamily(
      {date: '2027-03-15'},
      {days: [1]},
    );
    await near(false);
    for (let day = 0; day <= 30; day++) {
      const seen = [];
      for (const time of ['07:29', '07:30', '08:00', '09:00', '12:00']) {
        await go(time, day);
        seen.push(
          (box.isRinging(3) && 'ringing') ||
            (box.isLocked(3) ? 'locked' : 'free'),
        );
      }
      expect(seen).toEqual(
        day % 7
          ? Array(5).fill('locked')
          : ['locked', 'free', 'ringing', 'free', 'locked'],
      );
    }
  });

  test('is silenced by Taken but stays released, and locks after Skip or an opening', async () => {
    const {rose, box, go, doses, takeFromBox} = await pairedFamily();
    const state = () => [box.isRinging(3), box.isLocked(3)];
    const doseId = doses()[0].id;
    const undo = () =>
      rose.write('undoReport', {doseId, reportId: doses()[0].report.id});
    await go('08:00');
    await rose.write('reportDose', {doseId, state: 'skipped'});
    expect(state()).toEqual([false, true]);
    await undo();
    expect(state()).toEqual([true, false]);
    await rose.write('reportDose', {doseId, state: 'taken'});
    expect(state()).toEqual([false, false]);
    await go('08:01');
    await takeFromBox(3);
    expect(state()).toEqual([false, true]);
    await undo();
    expect(state()).toEqual([true, false]);
  });

  test('fails unlocked on a flat battery, a lost clock or a plan that has run out', async () => {
    const {rose, box, go, near, view} = await pairedFamily();
    box.setBattery(4);
    await rose.syncBox();
    expect([box.isLocked(3), view().lock]).toEqual([false, 'flat']);
    box.setBattery(90);
    await near(false);
    await go('06:00', 43);
    expect(box.isLocked(3)).toBe(false);
    await near(true);
    expect(box.isLocked(3)).toBe(true);
    await near(false);
    box.losePower();
    expect(box.isLocked(3)).toBe(false);
  });

  test('is repaired after a power loss, shows the unheard spell, and does not ring for a taken dose', async () => {
    const {rose, box, go, near, takeFromBox} = await pairedFamily();
    await go('08:01');
    await takeFromBox(3);
    await near(false);
    box.losePower();
    await go('08:20');
    await near(true);
    expect([
      box.isLocked(3),
      box.isRinging(3),
      box.compartment(3).count,
    ]).toEqual([true, false, 29]);
    expect(unheardSpellsOf(rose)).toMatchObject([{cause: 'reset'}]);
  });

  test('needs its code again only after a factory reset', async () => {
    const {rose, box} = await pairedFamily();
    box.factoryReset();
    await rose.syncBox();
    expect(rose.senior.box.state.get().pairing.needsCode).toBe(true);
    await rose.pair();
    expect(box.isLocked(3)).toBe(true);
  });

  test('hands over a long backlog of openings, oldest first', async () => {
    const {rose, go, near, takeFromBox} = await pairedFamily(
      {packetSize: 20},
      {times: ['08:00', '20:00']},
    );
    await near(false);
    for (let dose = 0; dose < 24; dose++) {
      await go(dose % 2 ? '20:05' : '08:05', dose >> 1);
      await takeFromBox(3);
    }
    await near(true);
    expect(rose.household.medicines.a.stock).toBe(6);
  });

  test('gets waiting commands once and in order, after the app was killed', async () => {
    const {rose, clock, near, newCommands, view} = await pairedFamily();
    await near(false);
    for (const no of [5, 1, 2]) {
      clock.advance(MINUTE);
      await rose.write('setLock', {no, on: true});
    }
    await rose.write('requestAlert', {no: 3});
    expect(view().waiting).toEqual(['alert']);
    await rose.restart();
    await near(true);
    await rose.restart();
    await rose.syncBox();
    expect(newCommands().map(({op, c}) => op + c)).toEqual([
      'lock5',
      'lock1',
      'lock2',
      'alert3',
    ]);
  });

  test('gets an alert once, wherever the app is killed', async () => {
    for (let steps = 0; steps < 24; steps++) {
      const {rose, near, newCommands} = await pairedFamily();
      await near(false);
      await rose.write('requestAlert', {no: 3});
      rose.killAfter(steps);
      await near(true);
      await rose.restart();
      await rose.syncBox();
      expect(newCommands()).toEqual([{op: 'alert', c: 3}]);
    }
  });

  test('never gets a stale alert or unlock, and the person is told', async () => {
    const {rose, box, go, near, newCommands, view} = await pairedFamily();
    await near(false);
    await go('07:45');
    await rose.write('setLock', {no: 3, on: false});
    await rose.write('requestAlert', {no: 3});
    expect(view()).toMatchObject({
      lock: 'released',
      waiting: ['unlock', 'alert'],
    });
    await go('15:00');
    await near(true);
    expect([newCommands(), box.isLocked(3), view().dropped]).toEqual([
      [],
      true,
      ['unlock', 'alert'],
    ]);
    await rose.write('acknowledgeDropped', {no: 3});
    expect(view()).toMatchObject({lock: 'locked', dropped: [], waiting: []});
  });

  test('gets a count that allows for openings read after it was queued', async () => {
    const {rose, go, near, newCommands, takeFromBox} = await pairedFamily();
    await near(false);
    await rose.write('moveStock', {
      medicineId: 'a',
      kind: 'recount',
      amount: 50,
    });
    await go('08:00');
    await takeFromBox(3);
    await near(true);
    expect(newCommands()).toContainEqual({op: 'setCount', c: 3, n: 49});
  });

  test('has a difference in count shown, until a recount', async () => {
    const {rose, go, view, takeFromBox} = await pairedFamily();
    await go('08:00');
    await takeFromBox(3, 2);
    expect(view()).toMatchObject({
      countDiffers: true,
      pillCount: 28,
      medicine: {stock: 29},
    });
    await rose.write('moveStock', {
      medicineId: 'a',
      kind: 'recount',
      amount: 28,
    });
    expect(view().countDiffers).toBe(false);
  });

  test('unlocks and lights for a refill, and ends an abandoned one with no phone', async () => {
    const {rose, box, go, near} = await pairedFamily();
    await rose.write('startHandling', {lids: [3], purpose: 'fill'});
    expect([box.isLocked(3), box.isLit(3)]).toEqual([false, true]);
    await near(false);
    await go('06:15');
    expect([box.isLocked(3), box.isLit(3)]).toEqual([true, false]);
  });

  test('gets a change from far away through the near phone', async () => {
    const {rose, box, go, addTom, view} = await pairedFamily();
    const tom = await addTom();
    await go('06:10');
    await tom.write('editMedicine', {
      medicineId: 'a',
      changes: {schedule: {times: ['09:30']}},
    });
    await tom.sync();
    expect(view(tom).waiting).toEqual(['plan']);
    for (const handset of [rose, rose, tom]) await handset.sync();
    expect(view(tom).waiting).toEqual([]);
    await go('09:30');
    expect(box.isRinging(3)).toBe(true);
  });

  test('keeps a newer change when another phone comes with an old queue', async () => {
    const {rose, box, go, near, addTom, view} = await pairedFamily();
    const tom = await addTom();
    await near(false);
    await tom.pair();
    await go('07:35');
    await rose.write('setLock', {no: 3, on: false});
    await go('07:40');
    await tom.write('setLock', {no: 3, on: true});
    await tom.write('editMedicine', {
      medicineId: 'a',
      changes: {schedule: {times: ['11:00']}},
    });
    await near(false, tom);
    await near(true);
    await go('08:00');
    expect([box.isLocked(3), box.isRinging(3), view().newerOnBox]).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('is unlocked and cleared when forgotten, as soon as it is near', async () => {
    const {rose, box, go, near} = await pairedFamily();
    await near(false);
    await rose.write('forgetBox', {serial: box.data.serial});
    expect(box.isLocked(3)).toBe(true);
    await near(true);
    await go('08:00');
    expect([box.compartment(3).locked, box.isRinging(3)]).toEqual([
      false,
      false,
    ]);
    expect([...rose.secrets.values.keys()]).toEqual(['token']);
  });

  test('is tried again by itself, less and less often', async () => {
    const {rose, clock, near} = await pairedFamily();
    await near(false);
    const {links} = rose.senior.box;
    const {connect} = links.practice;
    const tries = [];
    links.practice.connect = (...parts) => (
      tries.push(clock.now()),
      connect(...parts)
    );
    for (let second = 0; second < 120; second++) {
      clock.advance(1000);
      await rose.senior.box.run();
    }
    const pauses = tries
      .slice(1)
      .map((at, index) => (at - tries[index]) / 1000);
    expect(pauses).toEqual([...pauses].sort((a, b) => a - b));
    expect(pauses.at(-1)).toBe(30);
    expect(tries.length).toBeLessThan(10);
  });
});

describe('a basic box', () => {
  const basic = medicine => pairedFamily({model: 'basic'}, medicine);

  test('hears only the spec’s four commands, and rings a daily medicine by itself', async () => {
    const {rose, box, go, near, add, newCommands} = await createFamily({
      model: 'basic',
    });
    await add('a', {compartment: 3, times: ['08:00', '20:00'], stock: 28});
    await rose.pair();
    expect(newCommands().filter(({c}) => c === 3)).toEqual([
      {op: 'setSchedule', c: 3, times: ['08:00', '20:00']},
      {op: 'lock', c: 3, on: false},
      {op: 'setCount', c: 3, n: 28},
    ]);
    await near(false);
    await go('20:00', 3);
    expect(box.isRinging(3)).toBe(true);
  });

  for (const [name, schedule] of Object.entries({
    weekly: {days: [1]},
    ending: {endDate: '2027-02-01'},
  })) {
    test(`is never given a ${name} schedule, and is rung once by the phone instead`, async () => {
      const {box, go, newCommands} = await basic(schedule);
      for (const time of ['07:59', '08:00', '08:05']) await go(time);
      expect(newCommands()).toEqual([{op: 'alert', c: 3}]);
      await go('08:00', 1);
      expect(box.isRinging(3)).toBe(false);
    });
  }

  test('does not ring a moved time on a day that already had its dose', async () => {
    const {rose, box, go, doses} = await basic();
    await go('08:01');
    await rose.write('reportDose', {doseId: doses()[0].id, state: 'taken'});
    await rose.write('editMedicine', {
      medicineId: 'a',
      changes: {schedule: {times: ['10:00']}},
    });
    expect(box.compartment(3).times).toEqual([]);
    await go('10:05');
    expect(box.isRinging(3)).toBe(false);
    await go('11:05');
    expect(box.compartment(3).times).toEqual(['10:00']);
  });

  test('is unlocked for the due dose on request, and locked again after it', async () => {
    const {rose, box, go, doses, takeFromBox} = await basic();
    await go('08:00');
    expect(await takeFromBox(3)).toBe(false);
    await rose.write('releaseDose', {doseId: doses()[0].id});
    expect(await takeFromBox(3)).toBe(true);
    expect([doses()[0].report.source, box.isLocked(3)]).toEqual(['box', true]);
  });

  test('has the time out of range shown as unheard', async () => {
    const {rose, go, near, at} = await basic();
    await near(false);
    await go('09:00');
    await near(true);
    expect(unheardSpellsOf(rose)).toMatchObject([
      {cause: 'away', fromAt: at('06:00'), at: at('09:00')},
    ]);
  });
});
