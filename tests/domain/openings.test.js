import {test} from 'node:test';
import {expect} from 'expect';
import {openQuestions} from '../../domain/box/openings.js';
import {planReminders} from '../../domain/reminders.js';
import {toSeconds} from '../../domain/time.js';
import {Home} from '../support/home.js';

const boxed = () =>
  new Home()
    .add('a', {compartment: 3})
    .add('b', {compartment: 4, times: ['20:00']})
    .withBox();
const stock = home => home.medicine('a').stock;
const questions = home => openQuestions(home.household, home.now);
const told = home =>
  home
    .notices()
    .map(({kind}) => kind)
    .filter(kind => kind !== 'missed');
const answer = (home, {id, doseId}, reply) =>
  home.write('answerOpening', {openingId: id, doseId, answer: reply});

test('a repeat, or an opening within 2 minutes of that lid’s last, is ignored', () => {
  const home = boxed().go('08:00');
  home.open(3);
  expect(home.open(3)).toBeUndefined();
  expect(home.go('08:02').open(3).verdict).toBe('ignored');
  expect([stock(home), questions(home), told(home)]).toEqual([29, [], []]);
});

test('an opening during a refill is never a dose, and the refill ends by asking', () => {
  const home = boxed().go('08:05').write('startRefill', {no: 3});
  expect(home.go('08:06').open(3).verdict).toBe('refill');
  expect([home.states()[0], stock(home)]).toEqual(['due', 30]);
  home.go('08:08').write('finishRefill', {no: 3, medicineId: 'a', amount: 50});
  answer(home, questions(home)[0], 'yes');
  expect([home.states()[0], stock(home)]).toEqual(['taken', 50]);
});

for (const time of ['07:30', '08:20', '11:59']) {
  test(`an opening at ${time} takes the 08:00 dose at the box’s time, whenever it arrives`, () => {
    const home = boxed().go('18:00', 2);
    home.open(3, {t: toSeconds(home.at(time))});
    expect(home.doses()[0].report).toMatchObject({
      state: 'taken',
      source: 'box',
      at: home.at(time),
    });
    expect(stock(home)).toBe(29);
  });
}

test('the first opening after Taken leaves the record standing', () => {
  const home = boxed().go('08:00').take().go('08:10');
  expect(home.open(3).verdict).toBe('confirms');
  expect([home.doses()[0].report.source, stock(home), told(home)]).toEqual([
    'app',
    29,
    [],
  ]);
});

const RECORDED = {
  'over 10 minutes after Taken': [home => home.take(), 29],
  'after Skip': [home => home.skip(), 30],
  'after an earlier opening': [home => home.open(3), 29],
};
for (const [name, [record, left]] of Object.entries(RECORDED)) {
  test(`an opening ${name} moves no stock, warns, and tells family`, () => {
    const home = boxed().go('08:00');
    record(home);
    home.go('08:11').open(3);
    expect(questions(home)).toMatchObject([{verdict: 'again'}]);
    expect([stock(home), told(home)]).toEqual([left, ['openedAgain']]);
  });
}

for (const [reply, notices] of [
  ['yes', ['wrongCompartment']],
  ['no', []],
  [null, ['wrongCompartment']],
]) {
  test(`the wrong compartment lights the right one; answer ${reply} tells family of [${notices}]`, () => {
    const home = boxed().go('08:05');
    const opening = home.open(4);
    expect(opening).toMatchObject({verdict: 'wrong', dueNo: 3});
    expect(home.household.box.compartments[2].alert).toMatchObject({
      at: home.now,
    });
    expect(told(home)).toEqual([]);
    if (reply) answer(home, opening, reply);
    expect(told(home.go('08:15'))).toEqual(notices);
    expect(home.medicine('b').stock).toBe(30);
  });
}

test('any other opening is asked about, on Today and in that dose’s reminder', () => {
  const home = boxed().go('07:10');
  const opening = home.open(3);
  expect(questions(home)).toMatchObject([
    {verdict: 'unclear', doseId: home.doses()[0].id},
  ]);
  expect(planReminders([home], home.now)[0].body).toMatch(
    /Its compartment was opened at 7:10/,
  );
  expect(stock(home)).toBe(30);
  expect([answer(home, opening, 'yes').states()[0], stock(home)]).toEqual([
    'taken',
    29,
  ]);
});

test('a time that cannot be trusted is never taken for a dose', () => {
  const home = boxed().go('08:05');
  const future = toSeconds(home.at('08:00', 1));
  for (const event of [{t: 120}, {t: future}, {unsure: true}]) {
    expect(home.open(3, event)).toMatchObject({
      verdict: 'unclear',
      trusted: false,
    });
  }
  expect(stock(home)).toBe(30);
});

test('unlock is refused over 30 minutes ahead, and says when it opens', () => {
  const home = boxed().write('setLock', {no: 3, on: true});
  const unlock = (no, time) => () =>
    home.go(time).write('setLock', {no, on: false});
  expect(unlock(3, '07:29')).toThrow(/opens for its next dose today at 7:30/);
  expect(unlock(5, '07:29')).not.toThrow();
  for (const time of ['07:30', '09:30']) expect(unlock(3, time)).not.toThrow();
  home.open(3);
  expect(unlock(3, '09:30')).toThrow(/tomorrow at 7:30/);
  home.write('startRefill', {no: 3});
  expect(unlock(3, '09:30')).not.toThrow();
});

test('a change that has not reached the box is told before the first dose it affects', () => {
  const home = boxed()
    .go('13:00')
    .reschedule('b', {times: ['21:00']}, {}, 'tom');
  expect(told(home.go('18:59'))).toEqual([]);
  expect(home.reviewAt).toBe(home.at('19:00'));
  expect(home.go('19:00').notices().at(-1)).toMatchObject({
    kind: 'boxBehind',
    no: 4,
    to: ['rose', 'tom'],
  });
});
