import {describe, test} from 'node:test';
import {expect} from 'expect';
import {Home} from '../support/home.js';

// Openings from a box that says how many pills came out. The dose is 2 pills.

const boxed = medicine =>
  new Home()
    .add('a', {compartment: 3, pillsPerDose: 2, ...medicine})
    .add('b', {compartment: 4, times: ['20:00']})
    .withBox('counts')
    .obey();
const outcome = home => ({
  dose: home.states()[0],
  extras: home.extras().map(({amount}) => amount),
  stock: home.stock(),
  asked: home.asked().map(({kind}) => kind),
  told: home.told(),
});
const QUIET = {extras: [], asked: [], told: []};

const ARRIVALS = {
  'with the opening': (home, out) => home.open(3, {out}),
  'when the lid closes'(home, out) {
    home.open(3, {open: true});
    home.open(3, {out});
  },
  'after the plain message'(home, out) {
    home.open(3);
    home.open(3, {out});
  },
};

// Each row is openings, as `out` by time, and what must then stand.
const ROWS = {
  'the right amount is the dose': [{'08:05': 2}, {dose: 'taken', stock: 28}],
  'nothing out records nothing, and asks': [
    {'08:05': 0},
    {dose: 'due', stock: 30, asked: ['nothingOut']},
  ],
  'nothing out, twice, asks once': [
    {'08:05': 0, '08:06': 0},
    {dose: 'due', stock: 30, asked: ['nothingOut']},
  ],
  'nothing out and then the dose is the dose': [
    {'08:05': 0, '08:06': 2},
    {dose: 'taken', stock: 28},
  ],
  'a look after the dose changes nothing': [
    {'08:05': 2, '08:06': 0},
    {dose: 'taken', stock: 28},
  ],
  'a look outside any window changes nothing': [
    {'07:00': 0},
    {dose: 'pending', stock: 30},
  ],
  'too few is taken, and the person is told': [
    {'08:05': 1},
    {dose: 'taken', stock: 29, asked: ['short']},
  ],
  'the rest of a short dose completes it': [
    {'08:05': 1, '08:30': 1},
    {dose: 'taken', stock: 28},
  ],
  'too much for the rest of a short dose is a surplus': [
    {'08:05': 1, '08:30': 2},
    {dose: 'taken', stock: 27, asked: ['surplus'], told: ['tooMuch']},
  ],
  'too many is taken, and both are told': [
    {'08:05': 8},
    {dose: 'taken', stock: 22, asked: ['surplus'], told: ['tooMuch']},
  ],
  'a surplus that is put back is corrected': [
    {'08:05': 8, '08:06': -6},
    {dose: 'taken', stock: 28, told: ['tooMuch', 'corrected']},
  ],
  'a surplus that is partly put back stands': [
    {'08:05': 8, '08:06': -5},
    {dose: 'taken', stock: 27, asked: ['surplus'], told: ['tooMuch']},
  ],
  'putting in more than the surplus leaves the dose whole': [
    {'08:05': 3, '08:06': -9},
    {dose: 'taken', stock: 28, told: ['tooMuch', 'corrected']},
  ],
  'a surplus can be put back for 4 hours': [
    {'08:05': 3, '12:05': -1},
    {dose: 'taken', stock: 28, told: ['tooMuch', 'corrected']},
  ],
  'pills going in later are no surplus put back': [
    {'08:05': 3, '12:06': -1},
    {dose: 'taken', stock: 27, asked: ['surplus'], told: ['tooMuch']},
  ],
  'pills going in are no dose': [{'08:05': -10}, {dose: 'due', stock: 30}],
  'pills going in do not undo a dose': [
    {'08:05': 2, '08:06': -2},
    {dose: 'taken', stock: 28},
  ],
  'more pills within 2 minutes are an extra dose': [
    {'08:05': 2, '08:06': 1},
    {
      dose: 'taken',
      stock: 27,
      extras: [1],
      asked: ['extra'],
      told: ['tooMuch'],
    },
  ],
  'pills outside any window are an extra dose': [
    {'07:00': 3},
    {
      dose: 'pending',
      stock: 27,
      extras: [3],
      asked: ['extra'],
      told: ['tooMuch'],
    },
  ],
  'an extra dose that is put back is taken back': [
    {'07:00': 3, '07:01': -3},
    {dose: 'pending', stock: 30, told: ['tooMuch', 'corrected']},
  ],
  'an extra dose that is partly put back shrinks': [
    {'07:00': 3, '07:01': -2},
    {
      dose: 'pending',
      stock: 29,
      extras: [1],
      asked: ['extra'],
      told: ['tooMuch'],
    },
  ],
};

for (const [arrival, open] of Object.entries(ARRIVALS)) {
  describe(`with the count arriving ${arrival}`, () => {
    for (const [name, [openings, expected]] of Object.entries(ROWS)) {
      test(name, () => {
        const home = boxed();
        for (const [time, out] of Object.entries(openings))
          open(home.go(time), out);
        expect(outcome(home)).toEqual({...QUIET, ...expected});
      });
    }

    test('the first opening after Taken moves the stock only by the difference', () => {
      const stocks = [0, 1, 2, 3].map(out => {
        const home = boxed().go('08:00').take().go('08:05');
        open(home, out);
        const {openedAt, report} = home.doses()[0];
        return [
          home.stock(),
          Boolean(openedAt),
          report.source,
          home.asked()[0]?.kind,
        ];
      });
      expect(stocks).toEqual([
        [28, false, 'app', undefined],
        [29, true, 'app', 'short'],
        [28, true, 'app', undefined],
        [27, true, 'app', 'surplus'],
      ]);
    });

    test('nothing is inferred for a medicine taken in fractions or drops', () => {
      for (const [medicine, stock] of [
        [{pillsPerDose: 0.5}, 29.5],
        [{unit: 'drop'}, 28],
        [{schedules: [{times: ['8']}, {times: ['22'], amount: 1.5}]}, 28],
      ]) {
        const home = boxed(medicine).go('08:05');
        open(home, 0);
        expect(outcome(home)).toEqual({...QUIET, dose: 'taken', stock});
      }
    });
  });
}

test('a count is heard once', () => {
  const home = boxed().go('08:05');
  for (const event of [{out: 3}, {out: 3}, {}, {out: 5}]) home.open(3, event);
  expect(outcome(home)).toMatchObject({stock: 27, told: ['tooMuch']});
});

test('a surplus is told to both, with what came out, and so is putting it back', () => {
  const home = boxed();
  home.go('08:05').open(3, {out: 8});
  home.go('08:06').open(3, {out: -6});
  expect(home.notices()).toMatchObject([
    {to: ['rose', 'tom'], doses: [{amount: 8, outcome: 'surplus'}]},
    {to: ['rose', 'tom'], doses: [{outcome: 'putBack'}]},
  ]);
});

test('a surplus after Taken is told to the senior too', () => {
  const home = boxed().go('08:05').take();
  home.open(3, {out: 8});
  expect(home.notices()).toMatchObject([
    {kind: 'tooMuch', to: ['rose', 'tom']},
  ]);
});

test('pills that went in before a surplus, or at an unknown time, do not count against it', () => {
  const home = boxed().go('08:05');
  home.open(3, {out: 3});
  for (const event of [{t: home.t('08:01')}, {t: 60}]) {
    expect(home.open(3, {out: -1, ...event}).verdict).toBe('pillsIn');
  }
  expect(home.stock()).toBe(27);
});

test('a dose shows as soon as its lid lifts, and the box is left alone until it closes', () => {
  const home = boxed()
    .go('08:05')
    .write('moveStock', {medicineId: 'a', kind: 'recount', amount: 20});
  home.go('08:06').open(3, {open: true, due: home.t('08:00')});
  expect([home.states()[0], home.commands()]).toEqual(['taken', []]);
  home.open(3, {out: 2, due: home.t('08:00')});
  expect(home.commands()).toMatchObject([
    {message: {op: 'dose', as: 'done'}},
    {message: {op: 'setCount', n: 18}},
  ]);
});

test('an open lid holds up no other, and none for more than 10 minutes', () => {
  const home = boxed().go('14:00');
  home.open(3, {open: true});
  for (const medicineId of ['a', 'b'])
    home.write('moveStock', {medicineId, kind: 'recount', amount: 20});
  const lids = time =>
    home
      .go(time)
      .commands()
      .map(({message}) => message.c);
  expect([lids('14:09'), lids('14:10')]).toEqual([[4], [3, 4]]);
});

test('a lid that is never heard to close is judged without a count after 10 minutes', () => {
  const home = boxed();
  home.go('08:00').open(3, {open: true});
  home.go('08:05').open(3, {open: true});
  expect(outcome(home.go('08:14'))).toEqual({
    ...QUIET,
    dose: 'taken',
    stock: 28,
  });
  expect(home.go('08:15').told()).toEqual(['openedAgain']);
  expect(outcome(home)).toMatchObject({
    dose: 'taken',
    stock: 28,
    asked: ['again'],
  });
  expect(
    Object.values(home.household.openings).map(({isOpen}) => isOpen),
  ).toEqual([false, false]);
});

test('a wrong lid lights the right one once, as it lifts', () => {
  const home = boxed().go('08:05');
  home.open(4, {open: true});
  expect(home.commands()).toMatchObject([{message: {op: 'alert', c: 3}}]);
  home.obey().open(4, {out: 1});
  expect([home.household.box.compartments[2].alert, home.stock('b')]).toEqual([
    null,
    29,
  ]);
});

test('a count that comes after the person has had their say changes nothing', () => {
  const answered = boxed().go('07:00');
  answered.open(3);
  answered.answer('yes').open(3, {out: 2});
  expect(outcome(answered)).toEqual({...QUIET, dose: 'taken', stock: 28});

  const undone = boxed().go('08:05');
  undone.open(3, {open: true});
  undone.undo().open(3, {out: 2});
  expect(outcome(undone)).toEqual({...QUIET, dose: 'due', stock: 30});

  const corrected = boxed().go('08:05');
  corrected.open(3, {open: true});
  const {id: doseId, report} = corrected.doses()[0];
  corrected.write('correctTime', {
    doseId,
    reportId: report.id,
    takenAt: corrected.at('08:00'),
  });
  corrected.open(3, {out: 0});
  expect(outcome(corrected)).toMatchObject({dose: 'taken', stock: 28});
});

test('a short dose is no longer mentioned once its window has closed', () => {
  const home = boxed().go('08:05');
  home.open(3, {out: 1});
  const kinds = (...time) =>
    home
      .go(...time)
      .asked()
      .map(({kind}) => kind);
  expect([kinds('11:59'), kinds('12:00'), kinds('07:45', 1)]).toEqual([
    ['short'],
    [],
    [],
  ]);
});

test('with no count, a second opening is taken to complete a short dose', () => {
  const home = boxed();
  home.go('08:05').open(3, {out: 1});
  home.go('08:30').open(3);
  expect(outcome(home)).toEqual({...QUIET, dose: 'taken', stock: 28});
  expect(home.doses()[0].openedAt).toBe(home.at('08:05'));
});

test('undoing a counted dose returns all that came out, and its warning', () => {
  const home = boxed().go('08:05');
  home.open(3, {out: 5});
  expect(outcome(home.undo())).toEqual({
    ...QUIET,
    dose: 'due',
    stock: 30,
    told: ['tooMuch', 'corrected'],
  });
  expect(home.take().stock()).toBe(28);
});

test('pills that came out at an unknown time are asked about', () => {
  const home = boxed().go('08:05');
  home.open(3, {t: 60, out: 2});
  expect(outcome(home)).toEqual({
    ...QUIET,
    dose: 'due',
    stock: 30,
    asked: ['unclear'],
  });
});

test('a count that follows an extra dose does not take its warning back', () => {
  for (const [pillsPerDose, stock] of [
    [2, 27],
    [0.5, 29.5],
  ]) {
    const home = boxed({pillsPerDose})
      .edit('a', {active: false})
      .obey()
      .go('08:05');
    home.open(3, {due: home.t('08:00')});
    home.open(3, {due: home.t('08:00'), out: 3});
    expect(outcome(home)).toMatchObject({
      stock,
      asked: ['extra'],
      told: ['tooMuch'],
    });
  }
});

test('a stopped medicine’s extra dose follows the count that comes after it', () => {
  for (const [out, extras, stock] of [
    [0, [], 30],
    [3, [3], 27],
  ]) {
    const home = boxed().edit('a', {active: false}).go('08:05');
    home.open(3, {due: home.t('08:00')});
    home.open(3, {due: home.t('08:00'), out});
    expect(outcome(home)).toMatchObject({extras, stock});
  }
});
