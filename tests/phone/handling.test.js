import {describe, test} from 'node:test';
import {expect} from 'expect';
import {openOutings} from '../../domain/box/outings.js';
import {boxedFamily} from '../support/family.js';

// What the box and the app do together as pills come out and go back. The dose is 2 pills.

const family = (model = 'counts') =>
  boxedFamily(
    {a: {compartment: 3, pillsPerDose: 2, times: ['08:00', '18:00']}},
    {model},
  );
const kinds = questions => questions.map(({kind}) => kind);

for (const isNear of [true, false]) {
  describe(`a box that counts, with ${isNear ? 'a' : 'no'} phone near,`, () => {
    async function opened(...outs) {
      const one = await family();
      await one.near(isNear);
      for (const [minute, out] of outs.entries()) {
        await one.go(`08:0${minute}`);
        expect(await one.takeFromBox(3, out)).toBe(true);
      }
      const atBox = [one.seen(3), one.box.isLit(3)];
      await one.near(true);
      expect([one.seen(3), one.box.isLit(3)]).toEqual(atBox);
      expect(one.box.status.counts[2]).toBe(30 - outs.reduce((a, b) => a + b));
      return {
        atBox,
        shown: one.view(3).lock,
        stock: one.stock(),
        asked: kinds(one.asked()),
        told: await one.told(),
      };
    }
    const DONE = {
      atBox: ['locked', false],
      shown: 'locked',
      stock: 28,
      asked: [],
      told: [],
    };
    const RINGING = {
      ...DONE,
      atBox: ['free, ringing', true],
      shown: 'released',
      stock: 30,
    };

    for (const [name, outs, expected] of [
      ['locks after the right amount', [2], DONE],
      [
        'keeps ringing if nothing came out',
        [0],
        {...RINGING, asked: ['nothingOut']},
      ],
      ['keeps ringing if pills went in', [-5], RINGING],
      [
        'stays released and lit for the rest of a short dose',
        [1],
        {
          ...DONE,
          atBox: ['free', true],
          shown: 'released',
          stock: 29,
          asked: ['short'],
        },
      ],
      ['locks once a dose is complete', [0, 1, 1], DONE],
      [
        'locks after a surplus, which is told',
        [8],
        {...DONE, stock: 22, asked: ['surplus'], told: ['tooMuch']},
      ],
    ]) {
      test(name, async () => expect(await opened(...outs)).toEqual(expected));
    }
  });
}

test('a surplus goes back through the guided flow, and family hears of both', async () => {
  const {
    rose,
    tom,
    go,
    takeFromBox,
    handle,
    stock,
    seen,
    asked,
    noticesTo,
    view,
  } = await family();
  await go('08:00');
  await takeFromBox(3, 8);
  await go('08:02');
  await handle('surplus', 3);
  await takeFromBox(3, -6);
  await go('08:03');
  await rose.write('endHandling', {lids: [3]});
  expect([stock(), seen(3), asked(), view(3).countDiffers]).toEqual([
    28,
    'locked',
    [],
    false,
  ]);
  expect(await noticesTo(tom)).toMatchObject([
    {
      kind: 'tooMuch',
      body: expect.stringContaining('8 pills came out of the box'),
    },
    {kind: 'corrected', body: expect.stringContaining('were put back')},
  ]);
});

test('pills that go in unannounced are offered a recount', async () => {
  const {go, takeFromBox, view} = await family();
  await go('07:45');
  await takeFromBox(3, -10);
  expect(view(3)).toMatchObject({
    countDiffers: true,
    pillCount: 40,
    medicine: {stock: 30},
  });
});

test('a forced lid is told: as an extra dose if the box counts, and else as forced', async () => {
  for (const [model, kind] of [
    ['counts', 'tooMuch'],
    ['full', 'lidForced'],
  ]) {
    const {go, box, rose, told} = await family(model);
    await go('07:00');
    box.openLid(3, {force: true});
    box.movePills(3, -1);
    box.closeLid(3);
    await rose.syncBox();
    expect(await told()).toEqual([kind]);
  }
});

for (const model of ['basic', 'first', 'counts']) {
  test(`unused doses go back into the "${model}" box, which then rings for them`, async () => {
    const {
      rose,
      tom,
      go,
      at,
      clock,
      takeAlong,
      report,
      doses,
      reminders,
      handle,
      takeFromBox,
      stock,
      box,
      told,
    } = await family(model);
    await go('06:30');
    expect(await takeAlong(at('12:00', 1))).toEqual({3: 6});
    expect(reminders()[0].body).toMatch(/It was taken along/);
    await go('08:00');
    expect([box.isRinging(3), box.isLocked(3)]).toEqual([false, true]);
    await report('taken', doses()[0]);
    expect(await told()).toEqual([]);
    expect(openOutings(tom.household, clock.now())).toMatchObject([
      {items: [{amount: 6, left: 4}]},
    ]);
    await go('15:00');
    await handle('putBack', 3);
    await takeFromBox(3, -4);
    await go('15:01');
    await rose.write('endOuting', {outingId: 'trip', returns: true});
    expect([
      stock(),
      box.status.counts[2],
      box.isLocked(3),
      await told(),
    ]).toEqual([28, 28, true, []]);
    await go('18:00');
    expect(box.isRinging(3)).toBe(true);
  });
}

test('a flow that is called off locks again, and leaves the due dose ringing', async () => {
  const {rose, go, handle, seen} = await family();
  for (const [time, after] of [
    ['07:00', 'locked'],
    ['08:00', 'free, ringing'],
  ]) {
    await go(time);
    await handle('takeAlong', 3);
    await go(`${time}:20`);
    await rose.write('endHandling', {lids: [3]});
    expect(seen(3)).toBe(after);
  }
});

test('a box built to the first protocol is sent nothing that it does not know', async () => {
  const {go, takeFromBox, newCommands, doses, seen, add} =
    await family('first');
  await add('b', {compartment: 4, asNeeded: {gapHours: 4}});
  await go('08:00');
  await takeFromBox(3, 2);
  expect([doses()[0].report.source, seen(3)]).toEqual(['box', 'locked']);
  const commands = newCommands();
  expect([...new Set(commands.flatMap(Object.keys))].sort()).toEqual([
    'as',
    'c',
    'due',
    'id',
    'n',
    'on',
    'op',
    'rev',
    'runs',
    'until',
  ]);
  expect(
    commands.flatMap(({runs = []}) => runs.map(run => run.length)),
  ).toEqual([2, 2]);
});
