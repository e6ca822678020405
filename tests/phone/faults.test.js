import {describe, test} from 'node:test';
import {expect} from 'expect';
import {mayAnswer} from '../../domain/box/questions.js';
import {boxedFamily} from '../support/family.js';

// Ways in which a household's real use once made the box and the app disagree.

for (const model of ['first', 'full', 'counts']) {
  const counts = model === 'counts';
  const family = (a, others) =>
    boxedFamily({a: {compartment: 3, ...a}, ...others}, {model});
  const count = (rose, amount) =>
    rose.write('countLid', {no: 3, medicineId: 'a', amount});

  describe(`on the "${model}" box`, () => {
    test('a replacement rings and releases in the lid of a medicine whose dose was skipped', async () => {
      const {rose, go, report, edit, add, seen, view, takeFromBox, stock} =
        await family({times: ['20:00']});
      await go('18:00');
      await report('skipped');
      await edit('a', {active: false});
      await go('18:01');
      await add('b', {compartment: 3, times: ['20:00']});
      await rose.write('setLock', {no: 3, on: true});
      await go('20:00');
      expect([seen(3), view(3).lock]).toEqual(['free, ringing', 'released']);
      await takeFromBox(3);
      expect([seen(3), stock('a'), stock('b')]).toEqual(['locked', 30, 29]);
    });

    test('a pill taken just after a refill and “not taken” is the dose', async () => {
      const {rose, go, handle, takeFromBox, answer, doses, stock, seen, told} =
        await family();
      await go('08:01');
      await handle('fill', 3);
      await takeFromBox(3, -10);
      await go('08:02');
      await count(rose, 40);
      await answer('no');
      await go('08:02:30');
      await takeFromBox(3);
      await go('09:30');
      expect([
        doses()[0].report.source,
        stock(),
        seen(3),
        await told(),
      ]).toEqual(['box', 39, 'locked', []]);
    });

    test('a pill taken within 2 minutes of an undone opening is the dose', async () => {
      const {go, takeFromBox, undo, doses, stock, seen, told, at} =
        await family();
      await go('08:01');
      await takeFromBox(3, 0);
      await go('08:01:30');
      // A box that counts has taken the look back by itself.
      if (!counts) await undo();
      expect(seen(3)).toBe('free, ringing');
      await go('08:02');
      await takeFromBox(3);
      await go('09:30');
      expect([doses()[0].report.at, stock(), seen(3), await told()]).toEqual([
        at('08:02'),
        29,
        'locked',
        [],
      ]);
    });

    test('a last look after an early refill leaves the dose to ring', async () => {
      const {rose, go, handle, takeFromBox, seen, doses} = await family();
      await go('07:40');
      await handle('fill', 3);
      await takeFromBox(3, -10);
      await go('07:40:30');
      await count(rose, 40);
      await go('07:41');
      expect(await takeFromBox(3, 0)).toBe(true);
      await go('08:00');
      expect([seen(3), doses()[0].report ?? null]).toEqual([
        'free, ringing',
        null,
      ]);
    });

    for (const times of [['07:40'], ['07:40', '07:45']]) {
      test(`refilling out of range at ${times} is no dose, and the box rings once it has heard`, async () => {
        const {rose, go, near, isConfirmed, seen, doses, stock, box, told} =
          await family();
        await near(false);
        for (const [index, time] of times.entries()) {
          await go(time);
          await rose.write('startHandling', {lids: [3], purpose: 'fill'});
          expect(isConfirmed(3)).toBe(false);
          box.openLid(3, {force: true});
          box.movePills(3, 1);
          box.closeLid(3);
          await go(`${time}:30`);
          await count(rose, 31 + index);
        }
        await go('07:55');
        await near(true);
        await go('08:00');
        expect([
          seen(3),
          doses()[0].report ?? null,
          stock(),
          await told(),
        ]).toEqual(['free, ringing', null, 30 + times.length, []]);
      });
    }

    for (const time of ['20:40', '14:00', '08:05']) {
      test(`moving a 21:00 medicine at ${time} is no dose and no alarm, and it rings in its new lid`, async () => {
        const {
          rose,
          go,
          edit,
          handle,
          takeFromBox,
          seen,
          stock,
          told,
          asked,
          report,
          doses,
        } = await family({times: ['21:00']}, {b: {compartment: 1}});
        const takeOther = () => report('taken', doses()[0]);
        if (time !== '08:05') await takeOther();
        await go(time);
        await edit('a', {}, {move: {to: 5}});
        await handle('move', 3, 5);
        expect([await takeFromBox(3, 30), await takeFromBox(5, -30)]).toEqual([
          true,
          true,
        ]);
        await go(`${time}:40`);
        await rose.write('movePills', {medicineId: 'a', from: 3, to: 5});
        await takeOther();
        await go('21:00');
        expect([seen(3), seen(5), stock(), asked(), await told()]).toEqual([
          'free',
          'free, ringing',
          30,
          [],
          [],
        ]);
        await takeFromBox(5);
        expect([seen(5), stock()]).toEqual(['locked', 29]);
      });
    }

    test('a move asked for out of range leaves the box ringing where the pills are', async () => {
      const {rose, go, near, edit, seen, view, reminders} = await family();
      await near(false);
      await go('06:30');
      await edit('a', {}, {move: {to: 5}});
      await rose.write('startHandling', {lids: [3, 5], purpose: 'move'});
      await go('07:30');
      await near(true);
      expect(reminders()[0].body).toMatch(/from compartment 3/);
      await go('08:00');
      expect([seen(3), seen(5), view(3).move]).toEqual([
        'free, ringing',
        'free',
        {to: 5},
      ]);
    });

    test('an evening opening never silently takes tomorrow’s dose', async () => {
      const {rose, go, takeFromBox, asked, answer, seen, doses, at, stock} =
        await family();
      await go('08:00');
      await rose.write('setLock', {no: 3, on: false});
      await takeFromBox(3);
      await go('20:30');
      await takeFromBox(3);
      if (!counts) {
        expect(asked()).toMatchObject([
          {dose: {dueAt: at('08:00', 1)}, answers: ['yes', 'extra', 'no']},
        ]);
        await answer('extra');
      }
      await go('08:00', 1);
      expect([seen(3), doses(1)[0].report, stock()]).toEqual([
        'free, ringing',
        undefined,
        28,
      ]);
    });

    test('a pill from the wrong lid is recorded, and its own dose carries a caution', async () => {
      const {go, add, takeFromBox, answer, stock, reminders, told, at, seen} =
        await family();
      await add('b', {compartment: 4, times: ['09:00']});
      await go('08:05');
      await takeFromBox(4);
      if (!counts) await answer('extra');
      expect([stock('b'), seen(3)]).toEqual([29, 'free, ringing']);
      expect(reminders().find(one => one.at === at('09:00')).body).toMatch(
        /An extra dose of 1 pill was taken today at 8:05/,
      );
      expect(await told()).toContain('tooMuch');
    });

    test('doses taken along leave the box silent, and the stock once', async () => {
      const {go, near, takeAlong, at, seen, report, doses, stock, told, box} =
        await family(
          {times: ['18:00']},
          {
            b: {compartment: 4, times: ['18:00'], pillsPerDose: 2},
            c: {compartment: 5, times: ['21:00']},
          },
        );
      await go('11:30');
      expect(await takeAlong(at('23:00'))).toEqual({3: 1, 4: 2, 5: 1});
      await near(false);
      for (const [index, time] of ['18:00', '18:01', '21:00'].entries()) {
        await go(time);
        expect([3, 4, 5].map(seen)).toEqual(Array(3).fill('locked'));
        await report('taken', doses()[index]);
      }
      await go('23:00');
      await near(true);
      expect([
        ['a', 'b', 'c'].map(stock),
        box.status.counts.slice(2, 5),
        await told(),
      ]).toEqual([[29, 28, 29], [29, 28, 29], []]);
      await go('18:00', 1);
      expect(seen(3)).toBe('free, ringing');
    });

    test('a medicine stopped out of range, and taken when the box rings, warns both', async () => {
      const {
        rose,
        go,
        near,
        edit,
        seen,
        takeFromBox,
        doses,
        asked,
        told,
        stock,
      } = await family();
      await near(false);
      await go('07:00');
      await edit('a', {active: false});
      await go('08:00');
      expect(seen(3)).toBe('free, ringing');
      await takeFromBox(3);
      await near(true);
      expect([doses(), stock(), asked()]).toMatchObject([
        [],
        29,
        [{kind: 'extra'}],
      ]);
      expect([await told(), await told(rose)]).toEqual([
        ['tooMuch'],
        expect.arrayContaining(['tooMuch']),
      ]);
    });

    test('a stopped medicine stays locked in and named, until it is emptied', async () => {
      const {rose, go, edit, view, seen, handle, takeFromBox, asked, told} =
        await family();
      await go('07:00');
      await edit('a', {active: false});
      await go('08:00');
      expect([seen(3), view(3)]).toMatchObject([
        'locked',
        {lock: 'locked', leftover: {name: 'a', stock: 30}},
      ]);
      await handle('empty', 3);
      await takeFromBox(3, 30);
      await go('08:01');
      await rose.write('emptyLid', {no: 3});
      expect([seen(3), view(3).leftover, asked(), await told()]).toEqual([
        'free',
        undefined,
        [],
        [],
      ]);
    });

    test('Taken, then a refill that counts 40, is 40 in both, and locked', async () => {
      const {rose, go, report, handle, takeFromBox, stock, box, seen, view} =
        await family();
      await go('08:00');
      await report('taken');
      await go('08:01');
      await handle('fill', 3);
      await takeFromBox(3, -10);
      await go('08:02');
      await count(rose, 40);
      expect([stock(), box.status.counts[2], seen(3), view(3).lock]).toEqual([
        40,
        40,
        'locked',
        'locked',
      ]);
    });

    test('distant family cannot answer for the senior, or clear her warning', async () => {
      const {rose, tom, go, add, takeFromBox, asked} = await family();
      await add('b', {compartment: 4, times: ['09:00']});
      await go('08:05');
      await takeFromBox(4);
      for (const phone of [rose, tom]) await phone.sync();
      const [{opening, answers}] = asked();
      expect(
        [rose, tom].map(({household, app}) =>
          mayAnswer(household, app.account.user.id, false),
        ),
      ).toEqual([true, false]);
      await expect(
        tom.write('answerOpening', {
          openingId: opening.id,
          answer: answers.at(-1),
        }),
      ).rejects.toThrow('Only the senior');
      for (const phone of [tom, rose]) await phone.sync();
      expect(asked()).toHaveLength(1);
    });

    test('after a factory reset no phone claims a lock, and both are told', async () => {
      const {rose, tom, go, box, view, noticesTo, seen} = await family();
      box.factoryReset();
      await go('06:10');
      expect(await noticesTo(tom)).toMatchObject([
        {trouble: 'reset', isMended: false},
      ]);
      expect([seen(3), view(3).lock, view(3, tom).lock]).toEqual([
        'free',
        'unknown',
        'unknown',
      ]);
      await go('06:20');
      await rose.pair();
      expect(await noticesTo(rose)).toMatchObject([
        {trouble: 'reset'},
        {trouble: 'reset', isMended: true},
      ]);
      expect([seen(3), view(3).lock]).toEqual(['locked', 'locked']);
    });

    test('after signing out and in, family hears that no phone is paired, and the dose is found on pairing', async () => {
      const {rose, tom, go, takeFromBox, view, noticesTo, doses} =
        await family();
      await rose.app.signOut();
      await rose.app.account.revokeOldToken();
      await rose.app.signIn({contact: 'senior@example.com', code: '123456'});
      await rose.sync();
      await go('08:05');
      await takeFromBox(3);
      await go('09:00');
      expect(await noticesTo(tom)).toMatchObject([
        {trouble: 'noPhone', isMended: false},
        {
          kind: 'missed',
          body: expect.stringContaining('No phone is paired with the pill box'),
        },
      ]);
      expect(view(3).lock).toBe('unknown');
      await go('09:10');
      await rose.pair();
      const news = (await noticesTo(tom))
        .slice(2)
        .map(({kind, isMended}) => [kind, isMended]);
      expect([news.sort(), doses()[0].report.source]).toEqual([
        [
          ['boxTrouble', true],
          ['corrected', undefined],
        ],
        'box',
      ]);
    });

    test('pairing again after forgetting raises no alarm about old openings', async () => {
      const {rose, go, box, takeFromBox, report, asked, told, stock} =
        await family();
      await rose.write('forgetBox', {serial: box.data.serial});
      await go('08:00');
      await report('taken');
      for (const time of ['08:01', '08:30', '15:00']) {
        await go(time);
        await takeFromBox(3);
      }
      await go('07:00', 1);
      await rose.pair();
      expect([asked(), await told(), stock()]).toEqual([[], [], 29]);
    });

    test('a lock that is taken back before the box hears never locks it', async () => {
      const {rose, go, near, add, view, newCommands, seen} = await family();
      await add('b', {compartment: 4, times: ['20:00']});
      await near(false);
      newCommands();
      for (const on of [true, false]) await rose.write('setLock', {no: 4, on});
      await go('07:00');
      await near(true);
      expect([
        newCommands().filter(({on}) => on),
        seen(4),
        view(4),
      ]).toMatchObject([
        [],
        'free',
        {lock: 'unlocked', waiting: [], dropped: []},
      ]);
    });
  });
}
