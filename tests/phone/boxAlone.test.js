import {test} from 'node:test';
import {expect} from 'expect';
import {boxedFamily} from '../support/family.js';

// What the box does and knows while nobody is looking, and how family hears of it.

const family = (model = 'counts', a) =>
  boxedFamily({a: {compartment: 3, ...a}}, {model});
const troubles = notices =>
  notices
    .filter(({kind}) => kind === 'boxTrouble')
    .map(({trouble, isMended}) => (isMended ? `${trouble} mended` : trouble));
const losses = notices => notices.flatMap(({loss}) => loss?.amount ?? []);

for (const model of ['full', 'counts']) {
  test(`the "${model}" box releases as-needed pills within their limits, silently and with no phone`, async () => {
    const {go, near, takeFromBox, seen, stock, told, view} = await family(
      model,
      {asNeeded: {gapHours: 4, mostPerDay: 4, amount: 2}},
    );
    await near(false);
    const tries = [];
    for (const time of [
      ['07:00'],
      ['10:59'],
      ['11:00'],
      ['20:00'],
      ['06:59', 1],
      ['07:00', 1],
    ]) {
      await go(...time);
      tries.push(seen(3));
      await takeFromBox(3, 2);
    }
    expect(tries).toEqual([
      'free',
      'locked',
      'free',
      'locked',
      'locked',
      'free',
    ]);
    await near(true);
    expect([stock(), seen(3), view(3).lock]).toEqual([24, 'locked', 'locked']);
    expect(await told()).not.toContain('tooMuch');
    await go('11:00', 1);
    expect([seen(3), view(3).lock]).toEqual(['free', 'released']);
  });
}

test('an as-needed lid stays released after a look, and after a dose that is undone', async () => {
  const {rose, go, takeFromBox, seen, undo} = await family('counts', {
    asNeeded: {gapHours: 4},
  });
  await go('07:00');
  await takeFromBox(3, 0);
  expect(seen(3)).toBe('free');
  await go('07:01');
  await takeFromBox(3, 1);
  expect(seen(3)).toBe('locked');
  await undo(Object.values(rose.household.doses)[0]);
  expect(seen(3)).toBe('free');
});

test('an as-needed dose from elsewhere counts against the box’s gap', async () => {
  const {rose, go, seen} = await family('counts', {asNeeded: {gapHours: 4}});
  await go('07:00');
  await rose.write('takeExtraDose', {medicineId: 'a'});
  const states = [];
  for (const time of ['07:05', '07:15', '11:00']) {
    await go(time);
    states.push(seen(3));
  }
  expect(states).toEqual(['free', 'locked', 'free']);
});

const TROUBLES = {
  lowBattery: [({box}) => box.setBattery(15), ({box}) => box.setBattery(90)],
  flatBattery: [({box}) => box.setBattery(3), ({box}) => box.setBattery(90)],
  reset: [({box}) => box.factoryReset(), ({rose}) => rose.pair()],
  silent: [({near}) => near(false), ({near}) => near(true)],
};
for (const [trouble, [cause, mend]] of Object.entries(TROUBLES)) {
  test(`${trouble} is told to both once, and once when it is mended`, async () => {
    const one = await family();
    const {rose, tom, go, noticesTo} = one;
    await cause(one);
    for (const time of [['06:01'], ['23:00'], ['15:00', 1], ['07:00', 2]])
      await go(...time);
    expect(troubles(await noticesTo(tom))).toEqual([trouble]);
    await go('07:05', 2);
    await mend(one);
    await go('07:10', 2);
    for (const phone of [tom, rose]) {
      expect(troubles(await noticesTo(phone))).toEqual([
        trouble,
        `${trouble} mended`,
      ]);
    }
  });
}

test('a power loss that the phone repairs at once is told in one notice', async () => {
  const {tom, box, go, noticesTo} = await family();
  box.losePower();
  await go('06:10');
  const notices = await noticesTo(tom);
  expect([troubles(notices), losses(notices)]).toEqual([['reset mended'], []]);
});

for (const model of ['basic', 'first', 'full']) {
  test(`eight pills gone from the "${model}" box, which does not count openings, are told once`, async () => {
    const {rose, tom, go, takeFromBox, noticesTo, doses} = await family(model);
    await go('08:00');
    await rose.write('releaseDose', {doseId: doses()[0].id});
    await takeFromBox(3, 9);
    for (const time of ['08:10', '12:00', '18:00']) await go(time);
    expect(await noticesTo(tom)).toMatchObject([
      {
        kind: 'tooMuch',
        body: expect.stringContaining('holds 8 pills of a fewer'),
      },
    ]);
  });
}

for (const [pills, missing] of [
  [1, []],
  [9, [8]],
]) {
  test(`with ${pills} out and the opening still on another phone, ${missing.length} loss is told once it arrives`, async () => {
    const {rose, tom, go, near, takeFromBox, noticesTo, stock} =
      await family('full');
    await near(false);
    await tom.sync();
    await tom.pair();
    await tom.sync();
    await go('08:00');
    await takeFromBox(3, pills);
    await tom.syncBox();
    await near(false, tom);
    await go('08:10');
    await near(true);
    await rose.sync();
    await rose.sync();
    expect([stock(), rose.household.notices]).toEqual([30, {}]);
    await tom.sync();
    await rose.sync();
    await go('08:20');
    expect([losses(await noticesTo(tom)), stock()]).toEqual([missing, 29]);
  });
}
