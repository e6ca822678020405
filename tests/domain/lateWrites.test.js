import {test} from 'node:test';
import {expect} from 'expect';
import {Home} from '../support/home.js';

const boxed = (model, fields) =>
  new Home()
    .add('a', {compartment: 1, ...fields})
    .withBox(model)
    .obey();

test('a tap that is heard after the opening that followed it is one dose with it', () => {
  const home = boxed('counts', {schedule: undefined, asNeeded: {gapHours: 4}});
  home.go('10:01').open(1, {out: 1});
  home
    .go('12:00')
    .write('takeExtraDose', {medicineId: 'a', at: home.at('10:00')});
  expect([home.extras().length, home.stock(), home.told()]).toEqual([
    1,
    29,
    [],
  ]);
  home.write('takeExtraDose', {medicineId: 'a', at: home.at('10:02')});
  expect([home.extras().length, home.told()]).toEqual([2, ['tooMuch']]);
});

for (const [model, event] of [
  ['full', {}],
  ['counts', {out: 1}],
]) {
  for (const first of ['skip', 'take']) {
    test(`on a ${model} box, an opening after an unheard undo of a ${first} is the dose`, () => {
      const home = boxed(model).go('08:01')[first]();
      const [{id: doseId, report}] = home.doses();
      home.go('08:10').open(1, event);
      home.go('08:30').write('undoReport', {
        doseId,
        reportId: report.id,
        at: home.at('08:03'),
      });
      expect(home.doses()[0].report).toMatchObject({
        state: 'taken',
        source: 'box',
      });
      expect([home.stock(), home.extras(), home.asked()]).toEqual([29, [], []]);
    });
  }
}

test('pills that come into a lid in their window clear whatever the box has marked there', () => {
  const home = boxed('counts').go('08:20');
  home.write('movePills', {medicineId: 'a', from: 1, to: 2});
  expect(home.commands().map(({message}) => message)).toContainEqual(
    expect.objectContaining({
      op: 'dose',
      c: 2,
      as: 'due',
      undone: home.t('08:20'),
    }),
  );
});

test('a stop that is heard after a later move leaves the pills where they went', () => {
  const home = boxed('counts').go('12:00');
  home.write('movePills', {medicineId: 'a', from: 1, to: 2});
  home.go('13:00').edit('a', {active: false}, {at: home.at('11:00')});
  expect([1, 2].map(no => home.view(no).leftover?.name)).toEqual([
    undefined,
    'a',
  ]);
  expect(home.open(2, {out: 1}).verdict).toBe('extra');
});

test('taking doses along does not put this phone’s count over the box’s own', () => {
  const home = boxed('counts').go('07:00');
  const items = [{medicineId: 'a', no: 1, from: home.at('08:00'), amount: 1}];
  home.write('takeAlong', {outingId: 'o', until: home.at('12:00'), items});
  expect(home.commands().map(({message}) => message.op)).toEqual(['plan']);
});
