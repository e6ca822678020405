import {test} from 'node:test';
import {expect} from 'expect';
import {Home} from '../support/home.js';

const boxed = (
  asNeeded = {gapHours: 4, mostPerDay: 4, amount: 2},
  model = 'counts',
) => new Home().add('a', {compartment: 3, asNeeded}).withBox(model).lock(3);
const limits = home =>
  home.commands().find(({slot}) => slot === 'plan3').message.limits;
const tap = (home, amount) =>
  home.write('takeExtraDose', {medicineId: 'a', amount});
const amounts = home => home.extras().map(({amount}) => amount);

test('a box that keeps limits is given them, with the last day’s doses and the last opening judged', () => {
  const home = boxed().add('b', {compartment: 4, times: ['22:00']});
  expect(limits(home)).toEqual({
    gap: 14400,
    most: 4,
    each: 2,
    pieces: true,
    seen: 0,
    taken: [],
  });
  home.go('07:00').open(3, {out: 2});
  home.go('12:00').open(3, {out: 1});
  home.go('07:00', 1).open(3, {out: 2});
  home.go('07:01', 1).open(4, {out: 0});
  home.open(3, {t: 60, out: 0});
  home.open(3, {open: true});
  expect(limits(home)).toMatchObject({
    seen: home.t('07:00', 1),
    taken: [
      [home.t('07:00', 1), 2],
      [home.t('12:00'), 1],
    ],
  });
  expect(limits(boxed({mostPerDay: 3, amount: 0.5}))).toMatchObject({
    gap: 0,
    most: 3,
    pieces: false,
  });
  expect(limits(boxed(undefined, 'first'))).toBeUndefined();
});

test('the box hears of at most 48 doses', () => {
  const home = boxed({});
  for (let count = 0; count < 49; count++) tap(home, 0.25);
  expect(limits(home.go('07:00')).taken).toHaveLength(48);
});

test('the screen shows it released once the gap has passed, until the day’s limit', () => {
  const home = boxed().obey();
  const shown = (...time) => home.go(...time).view(3).lock;
  expect(shown('07:00')).toBe('released');
  home.open(3, {out: 2});
  expect([
    shown('07:00'),
    home.obey() && shown('10:59'),
    shown('11:00'),
  ]).toEqual(['unknown', 'locked', 'released']);
  home.open(3, {out: 2});
  home.obey();
  expect([shown('06:59', 1), shown('07:00', 1)]).toEqual([
    'locked',
    'released',
  ]);
  expect([home.asked(), home.obey().told(), home.stock()]).toEqual([
    [],
    [],
    26,
  ]);
});

test('with only a gap, it is released after each gap', () => {
  const home = boxed({gapHours: 1});
  for (const time of ['07:00', '08:00']) home.go(time).open(3);
  expect(
    ['08:59', '09:00'].map(time => home.go(time).obey().view(3).lock),
  ).toEqual(['locked', 'released']);
});

test('a dose marked in the app leaves 10 minutes to open the lid', () => {
  const home = tap(boxed().go('07:00'));
  expect(
    ['07:09', '07:10'].map(time => home.go(time).obey().view(3).lock),
  ).toEqual(['released', 'locked']);
});

test('an opening within 10 minutes of a tap is that dose, at the amount that came out', () => {
  const after = (time, out) => {
    const home = tap(boxed().go('07:00'));
    home.go(time).open(3, {out});
    return [amounts(home), home.stock(), home.asked().map(({kind}) => kind)];
  };
  expect([after('07:10', 2), after('07:05', 1), after('07:11', 2)]).toEqual([
    [[2], 28, []],
    [[1], 29, []],
    [[2, 2], 26, ['pastLimit']],
  ]);
});

test('each opening is a dose, but for a second look that has no count', () => {
  const twice = event => {
    const home = boxed();
    for (const time of ['07:00', '07:01']) home.go(time).open(3, event);
    return [amounts(home), home.told()];
  };
  expect([twice({}), twice({out: 1})]).toEqual([
    [[2], []],
    [[1, 1], ['tooMuch']],
  ]);
});

test('its count may come after the opening', () => {
  const home = boxed().go('07:00');
  home.open(3);
  home.open(3, {out: 5});
  expect([amounts(home), home.stock(), home.asked()]).toMatchObject([
    [5],
    25,
    [{kind: 'pastLimit', answers: ['seen']}],
  ]);
  expect(home.notices()).toMatchObject([
    {to: ['rose', 'tom'], doses: [{outcome: 'overDayLimit'}]},
  ]);
});

test('taking, handling or returning pills does not ring a lid that is due', () => {
  const home = boxed().add('b', {compartment: 4});
  const events = [{}, {}, {refill: true}, {out: -1}, {out: 1}, {out: -1}];
  const judged = events.map((event, minute) =>
    home.go(`08:0${minute}`).open(3, event),
  );
  expect(judged.map(({verdict, dueNo}) => dueNo ?? verdict)).toEqual([
    'asNeeded',
    'confirms',
    'handling',
    'pillsIn',
    'asNeeded',
    'putBack',
  ]);
});

test('at an unknown time or after a stop, an opening is asked about, and Yes is told', () => {
  const unsure = boxed().go('07:00');
  expect(unsure.open(3, {t: 60}).verdict).toBe('unclear');
  const stopped = boxed().go('06:30').edit('a', {active: false}).go('07:00');
  expect(stopped.open(3).verdict).toBe('unclear');
  expect(stopped.answer('yes').notices().at(-1)).toMatchObject({
    to: ['tom'],
    doses: [{outcome: 'unplanned'}],
  });
});
