import {test} from 'node:test';
import {expect} from 'expect';
import {commandsFor} from '../../domain/box/commands.js';
import {mayBeUnheard, openingFor} from '../../domain/box/questions.js';
import {Home} from '../support/home.js';

// What late news may change about an opening, and what it must leave as it is.

const NEEDED = {asNeeded: {gapHours: 1}};
const lids = (a, b, model = 'counts') =>
  new Home()
    .add('a', {compartment: 1, ...a})
    .add('b', {compartment: 2, times: ['20:00'], ...b})
    .withBox(model)
    .write('lockLids', {lids: [1, 2]})
    .obey();
const move = (home, from, to, time, medicineId = 'a') =>
  home.write('movePills', {medicineId, from, to, at: home.at(time)});
const marks = home =>
  home
    .commands()
    .map(({message}) => message)
    .filter(({op}) => op === 'dose');
const verdicts = home =>
  Object.values(home.household.openings).map(({verdict}) => verdict);

for (const [name, no, time, event, doses] of [
  ['10 minutes later', 1, '10:10', {out: 1}, 1],
  ['over 10 minutes later', 1, '10:10:01', {out: 1}, 2],
  ['of another lid', 2, '10:01', {out: 1}, 2],
]) {
  test(`a late tap and an opening ${name} make ${doses} doses`, () => {
    const home = lids(NEEDED, NEEDED).go(time);
    home.open(no, event);

    home
      .go('12:00')
      .write('takeExtraDose', {medicineId: 'a', at: home.at('10:00')});
    expect(home.extras()).toHaveLength(doses);
  });
}

test('a late tap passes over a look and another lid, to the opening that took its pill', () => {
  const home = lids(NEEDED, NEEDED);
  home.go('10:01').open(1, {out: 0});
  home.go('10:02').open(2, {out: 1});
  home.go('10:03').open(1, {out: 1});
  home
    .go('12:00')
    .write('takeExtraDose', {medicineId: 'a', at: home.at('10:00')});
  expect(verdicts(home)).toEqual(['nothingOut', 'asNeeded', 'confirms']);
});

test('a late undo passes over an answered opening and another dose’s, to its own', () => {
  const home = lids({}, {times: ['08:00']}, 'full')
    .go('08:01')
    .skip();
  const [{id: doseId, report}, other] = home.doses();
  home.skip(other).go('08:05').open(1);
  home.answer('no').go('08:06').open(2);
  home.undo(home.doses()[1]).go('08:10').open(1);
  home
    .go('08:30')
    .write('undoReport', {doseId, reportId: report.id, at: home.at('08:03')});
  expect(verdicts(home)).toEqual(['again', 'again', 'dose']);
});

test('a late move does not warn again of an opening that was already that medicine’s', () => {
  const home = move(lids().go('06:30'), 1, 3, '06:30').go('08:00');
  home.open(1, {out: 2, due: home.t('08:00')});
  expect(move(home, 3, 1, '07:00').obey().told()).toEqual(['tooMuch']);
});

test('a dose keeps its first opening when a later one turns out to be another medicine’s', () => {
  const home = lids({pillsPerDose: 3});
  for (const time of ['08:00', '08:05', '08:20'])
    home.go(time).open(1, {out: 1});
  move(move(home, 1, 3, '08:10'), 2, 1, '08:10', 'b');
  expect(home.doses()[0]).toMatchObject({out: 2, openedAt: home.at('08:00')});
});

test('a dose that was taken before its pills were moved stays shut in their new lid', () => {
  const home = lids().go('08:00');
  home.open(1, {out: 1, due: home.t('08:00')});
  expect(marks(move(home, 1, 3, '08:00'))).toMatchObject([{c: 3, as: 'done'}]);
});

test('pills that arrive as their window opens clear its mark, before their plan is sent', () => {
  const home = move(lids().go('07:30'), 1, 3, '07:30');
  expect(marks(home)).toMatchObject([{c: 3, undone: home.t('07:30')}]);
  const [first] = commandsFor(
    home.household,
    {lock4: {rev: 0, value: true}},
    home.now,
  );
  expect(first.message.op).toBe('dose');
});

test('a box that rang for a dose long since moved, or at a time near none that is open, is understood', () => {
  const moved = lids()
    .go('06:30')
    .reschedule('a', {times: ['18:00']})
    .go('08:00');
  expect(moved.open(1, {out: 1, due: moved.t('08:00')}).doseId).toMatch(
    /_0800$/,
  );
  const near = lids().go('06:30');
  expect(near.open(1, {out: 1, due: near.t('06:30')}).doseId).toMatch(/_0800$/);
});

test('a look after the dose names none, so an undo raises no question about it', () => {
  const home = lids().go('08:00').skip();
  home.go('08:05').open(1, {out: 0});
  expect(home.undo().asked()).toEqual([]);
});

test('a dose stands untouched if its lid is never heard to close, and a late count is kept after an answer', () => {
  const home = lids().go('08:00');
  home.open(1, {open: true});
  const [dose] = home.doses();
  home.go('12:00').open(2, {open: true});
  home.go('12:20').notices();
  expect(home.doses()[0]).toEqual(dose);
  home.answer('no').open(2, {t: home.t('12:00'), out: 1});
  expect(Object.values(home.household.openings)[1]).toMatchObject({
    answer: 'no',
    out: 1,
  });
});

test('a short dose is only to be read, and is not asked about once it is undone', () => {
  const home = lids({pillsPerDose: 2}).go('08:00');
  home.open(1, {out: 1});
  expect(home.asked()).toMatchObject([{kind: 'short', answers: ['seen']}]);
  home.undo();
  expect(home.asked()).toEqual([]);
});

test('a dose points to any opening that it may have been taken in, and an opening is no unheard spell', () => {
  const found = (home, index = 0) =>
    openingFor(home.household, home.doses()[index])?.verdict;
  const handled = lids().go('08:00').handle('putBack', 1);
  handled.open(1, {out: 1});
  const tapped = lids().go('08:00').take();
  tapped.open(1, {out: 1});
  const wrong = lids({}, {}, 'full').go('08:05');
  wrong.open(2);
  expect([found(handled), found(tapped), found(wrong, 1)]).toEqual([
    'handling',
    'confirms',
    'wrong',
  ]);
  expect(mayBeUnheard(tapped.household, tapped.doses()[0])).toBe(false);
});

test('handling can be ended in the second it began, and only once', () => {
  const home = lids()
    .go('07:00')
    .handle('fill', 1)
    .write('endHandling', {lids: [1]});
  const {handling} = home.household.box.compartments[0];
  expect(handling.spans[0].endsAt).toBe(home.now);
  expect(
    home.write('endHandling', {lids: [1]}).household.box.compartments[0]
      .handling,
  ).toEqual(handling);
});

test('a medicine that will be taken as needed, or no longer so, has its limits on the box', () => {
  const limits = (from, changes) => {
    const home = lids(from).edit('a', changes, {startsOn: '2027-02-03'});
    return home.commands().find(({slot}) => slot === 'plan1').message.limits
      ?.gap;
  };
  expect([
    limits({}, NEEDED),
    limits(NEEDED, {asNeeded: null, schedule: {times: ['08:00']}}),
  ]).toEqual([3600, 3600]);
});

test('an opening from before a lid was emptied is of the last medicine that was stopped there', () => {
  const home = lids().go('07:00').edit('a', {active: false});
  home.go('07:10').edit('b', {compartment: 1});
  home.go('07:20').edit('b', {active: false});
  home.go('09:00').write('emptyLid', {no: 1});
  expect(home.open(1, {t: home.t('07:30'), out: 1}).medicineId).toBe('b');
});

test('a stopped medicine’s pills that leave the box take their lock along', () => {
  const home = lids().go('07:00').edit('a', {active: false});
  expect(move(home, 1, null, '07:00').view(1)).toMatchObject({
    leftover: undefined,
    lockChosen: false,
  });
});

test('putting pills back does not put this phone’s count over the box’s own', () => {
  const home = lids().go('07:00');
  const items = [{medicineId: 'a', from: home.at('08:00'), amount: 1}];
  home.write('takeAlong', {outingId: 'o', until: home.at('12:00'), items});
  home.obey().go('07:10').write('endOuting', {outingId: 'o', returns: true});
  expect(home.commands().map(({message}) => message.op)).toEqual(['plan']);
});

test('undoing a dose clears the warning of one hours after it', () => {
  const home = lids({asNeeded: {gapHours: 4}});
  for (const time of ['08:00', '11:00'])
    home.go(time).write('takeExtraDose', {medicineId: 'a'});
  expect(home.undo(home.extras()[0]).told()).toEqual(['tooMuch', 'corrected']);
});

test('a box that loses power with a lid open is told at once that its dose is taken', () => {
  const home = lids().fromBox('greetBox', {memory: 'a1'}).go('08:00');
  home.open(1, {open: true, due: home.t('08:00')});
  expect(marks(home)).toEqual([]);
  home.go('08:03').fromBox('greetBox', {memory: 'a2'});
  expect(marks(home)).toMatchObject([{c: 1, as: 'done'}]);
  home.open(1, {open: true, due: home.t('08:00')});
  expect(marks(home)).toEqual([]);
});

test('a late tap does not repeat the warning of an opening that is not its own', () => {
  const home = lids(NEEDED);
  for (const time of ['10:20', '10:40']) home.go(time).open(1, {out: 1});
  home
    .go('12:00')
    .write('takeExtraDose', {medicineId: 'a', at: home.at('10:25')});
  expect(home.told()).toEqual(['tooMuch', 'tooMuch']);
});

test('a late undo passes over an opening outside any window', () => {
  const home = lids().go('08:01').skip();
  const [{id: doseId, report}] = home.doses();
  home.go('14:00').open(1, {out: 1});
  home.write('undoReport', {doseId, reportId: report.id, at: home.at('08:03')});
  expect([verdicts(home), home.told()]).toEqual([['extra'], ['tooMuch']]);
});

test('a dose that was confirmed by an answer keeps that time when a later opening is judged away', () => {
  const home = lids({pillsPerDose: 2}, {}, 'full').go('07:00');
  home.open(1);
  home
    .answer('yes')
    .go('07:01')
    .open(1, {due: home.t('08:00')});
  expect(verdicts(home)).toEqual(['unclear', 'confirms']);
  move(move(home, 1, 3, '07:00:30'), 2, 1, '07:00:30', 'b');
  expect(home.doses()[0].openedAt).toBe(home.at('07:00'));
});

test('a Yes records the very dose that was asked about, also one that has since moved', () => {
  const home = lids({}, {}, 'full').go('06:30');
  home.open(1);
  const [question] = home.asked();
  home.reschedule('a', {times: ['09:00']}).answer('yes', question);
  expect(home.doses()[0]).toMatchObject({
    time: '08:00',
    report: {state: 'taken'},
  });
});

test('a box that rang at a time which has since moved a little is taken at its word', () => {
  const home = lids()
    .go('06:30')
    .reschedule('a', {times: ['10:00']})
    .go('08:00');
  expect(home.open(1, {out: 1, due: home.t('08:00')}).doseId).toMatch(/_0800$/);
});

test('a move that is heard after a later edit and stop leaves the pills where it put them', () => {
  const home = lids().go('09:00').edit('a', {pillsPerDose: 2});
  home.go('10:00').edit('a', {active: false}).go('11:00');
  move(home, 1, 3, '07:00');
  expect([1, 3].map(no => home.view(no).leftover?.name)).toEqual([
    undefined,
    'a',
  ]);
  expect([home.medicine('a').active, home.doses()[0]]).toMatchObject([
    false,
    {compartment: 3, amount: 1},
  ]);
});

test('a basic box is given no time before its first day or first dose', () => {
  const times = home =>
    home.commands().find(({slot}) => slot === 'plan1')?.message.times;
  const later = new Home()
    .add('a', {compartment: 1, startDate: '2027-02-02'})
    .withBox('basic')
    .go('12:00');
  const waiting = lids({}, {}, 'basic');
  waiting.reschedule(
    'a',
    {times: ['09:00']},
    {firstDoseAt: waiting.at('09:00', 1)},
  );
  expect([times(later), times(waiting), times(waiting.go('12:00'))]).toEqual([
    [],
    [],
    ['09:00'],
  ]);
});

test('a count does not allow for a tapped dose whose window has closed', () => {
  const home = lids().write('countLid', {no: 1, medicineId: 'a', amount: 20});
  home.go('08:00').take().go('13:00');
  expect(home.commands().find(({slot}) => slot === 'count1').message.n).toBe(
    19,
  );
});
