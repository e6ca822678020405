import {test} from 'node:test';
import {expect} from 'expect';
import {extraBefore} from '../../domain/doses/extras.js';
import {remove} from '../../domain/household.js';
import {Home} from '../support/home.js';

// What a person's answer about an opening does.

const boxed = medicine =>
  new Home().add('a', {compartment: 3, ...medicine}).withBox();
const openedAt = (time, medicine) => {
  const home = boxed(medicine).go(time);
  home.open(3);
  return home;
};

test('Yes records the dose at the opening’s time, in the name of whoever said so', () => {
  const home = openedAt('07:00').go('07:10');
  expect(home.asked()[0].answers).toEqual(['yes', 'extra', 'no']);
  expect(home.answer('yes').doses()[0]).toMatchObject({
    report: {state: 'taken', at: home.at('07:00'), by: 'rose', source: 'app'},
    openedAt: home.at('07:00'),
  });
  expect([home.stock(), home.asked(), home.told()]).toEqual([29, [], []]);
});

test('No records nothing, and the first answer stands', () => {
  const home = openedAt('07:00');
  const [question] = home.asked();
  home.answer('no').answer('yes', question);
  expect([home.states(), home.stock(), home.asked()]).toEqual([
    ['pending'],
    30,
    [],
  ]);
});

test('“it was an extra one” leaves the dose due, and tells family', () => {
  const home = openedAt('07:00').answer('extra');
  expect([home.states(), home.stock(), home.told()]).toEqual([
    ['pending'],
    29,
    ['tooMuch'],
  ]);
  expect(home.extras()).toMatchObject([
    {dueAt: home.at('07:00'), openedAt: home.at('07:00')},
  ]);
});

test('a question names the nearest unrecorded dose within 12 hours, or none', () => {
  const named = time => {
    const home = boxed({times: ['08:00', '09:00']}).go('09:00');
    home.take(home.doses()[1]).go(time).open(3);
    return home.asked()[0].dose?.id;
  };
  expect(['14:00', '20:01'].map(named)).toEqual([
    'a_2027-02-01_0800',
    'a_2027-02-02_0800',
  ]);
  const home = boxed().go('08:00').take().go('14:00');
  home.open(3);
  expect(home.asked()).toMatchObject([
    {dose: undefined, answers: ['yes', 'no']},
  ]);
  expect([home.answer('yes').extras().length, home.stock()]).toEqual([1, 28]);
});

test('Yes to a second opening is an extra dose', () => {
  const home = openedAt('08:00');
  home.go('08:30').open(3);
  expect(home.asked()[0].answers).toEqual(['yes', 'no']);
  expect([home.answer('yes').stock(), home.told()]).toEqual([
    28,
    ['openedAgain', 'tooMuch'],
  ]);
});

test('a question ends when its dose is marked, and a Yes on its way takes no second pill', () => {
  const home = openedAt('07:00');
  const [question] = home.asked();
  expect(home.go('08:00').take().asked()).toEqual([]);
  home.answer('yes', question);
  expect([home.stock(), home.extras(), home.doses()[0].openedAt]).toEqual([
    29,
    [],
    home.at('07:00'),
  ]);
});

test('once its dose is skipped or came from another opening, Yes is an extra dose', () => {
  for (const [record, stock] of [
    [home => home.skip(), 29],
    [home => home.open(3), 28],
  ]) {
    const home = openedAt('07:00');
    const [stale] = home.asked();
    record(home.go('08:00'));
    expect(home.asked()).toMatchObject([{kind: 'unclear', dose: undefined}]);
    expect([home.answer('yes', stale).stock(), home.extras().length]).toEqual([
      stock,
      1,
    ]);
  }
});

test('each unexplained opening is asked about, oldest first, for a day', () => {
  const home = openedAt('07:10');
  home.open(3, {t: home.t('07:00')});
  const times = () => home.asked().map(({opening}) => opening.at);
  expect(times()).toEqual([home.at('07:00'), home.at('07:10')]);
  expect(home.go('07:00', 1) && times()).toEqual([home.at('07:10')]);
});

test('nothing is asked about a deleted medicine or a forgotten box', () => {
  const deleted = openedAt('07:00');
  const [question] = deleted.asked();
  expect(deleted.write('deleteMedicine', {medicineId: 'a'}).asked()).toEqual(
    [],
  );
  expect(deleted.answer('yes', question).household.doses).toEqual({});
  expect(openedAt('07:00').fromBox('forgetBox').asked()).toEqual([]);
});

test('Yes after nothing came out records the dose, and leaves its pills to be had', () => {
  const home = boxed().lock(3).obey().go('08:05');
  home.open(3, {out: 0, due: home.t('08:00')});
  expect(home.asked()[0].answers).toEqual(['yes', 'no']);
  home.answer('yes').obey();
  expect([home.states(), home.stock(), home.view(3).lock]).toEqual([
    ['taken'],
    29,
    'released',
  ]);
});

test('a late Yes about a look or a refill is never an extra dose', () => {
  for (const event of [{out: 0}, {refill: true}]) {
    const home = boxed().go('08:05');
    home.open(3, event);
    const [question] = home.asked();
    home.go('08:10').open(3);
    expect([home.answer('yes', question).stock(), home.extras()]).toEqual([
      29,
      [],
    ]);
  }
});

test('the latest opening speaks for one dose, and each dose has its own question', () => {
  const home = boxed().add('b', {compartment: 4});
  home.go('08:01').open(3, {out: 0});
  home.go('08:02').open(4, {out: 0});
  home.go('08:03').open(3, {refill: true});
  home.go('08:04').open(3, {out: 0});
  expect(home.asked().map(({kind, opening}) => [kind, opening.at])).toEqual([
    ['nothingOut', home.at('08:02')],
    ['handling', home.at('08:03')],
    ['nothingOut', home.at('08:04')],
  ]);
});

test('reading a warning, or saying Yes to one, records nothing more', () => {
  for (const reply of ['seen', 'yes']) {
    const home = boxed().go('08:05');
    home.open(3, {out: 3});
    expect(home.asked()[0].answers).toEqual(['seen']);
    expect([home.answer(reply).asked(), home.stock()]).toEqual([[], 27]);
  }
});

test('family may answer at the box, or for a senior with no account, and not otherwise', () => {
  const answer = (home, isAtBox) =>
    home
      .write(
        'answerOpening',
        {openingId: home.asked()[0].opening.id, answer: 'no', isAtBox},
        'tom',
      )
      .asked();
  expect(() => answer(openedAt('07:00'))).toThrow(
    'Only the senior, or someone at the box',
  );
  expect(answer(openedAt('07:00'), true)).toEqual([]);
  const alone = openedAt('07:00');
  alone.household = remove(alone.household, 'members', 'rose');
  expect(answer(alone)).toEqual([]);
});

test('an extra dose is named by its medicine’s next dose, and by no other', () => {
  const home = boxed({times: ['08:00', '20:00']}).add('b');
  for (const time of ['06:30', '07:00'])
    home.go(time).write('takeExtraDose', {medicineId: 'a'});
  const cautions = () =>
    home.doses().map(dose => extraBefore(home.household, dose)?.dueAt);
  expect(cautions()).toEqual([home.at('07:00'), undefined, undefined]);
  home.go('08:30').write('takeExtraDose', {medicineId: 'a'});
  expect(cautions()).toEqual([home.at('08:30'), undefined, home.at('08:30')]);
});
