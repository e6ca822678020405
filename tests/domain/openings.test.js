import {test} from 'node:test';
import {expect} from 'expect';
import {mayBeUnheard, openingFor} from '../../domain/box/questions.js';
import {planReminders} from '../../domain/reminders.js';
import {Home} from '../support/home.js';

// Openings that come with no count of the pills.

const boxed = medicine =>
  new Home()
    .add('a', {compartment: 3, ...medicine})
    .add('b', {compartment: 4, times: ['20:00']})
    .withBox();
const outcome = home => [
  home.stock(),
  home.asked().map(({kind}) => kind),
  home.told(),
];

test('a repeat is ignored, and a second look within 2 minutes leaves the record standing', () => {
  const home = boxed().go('08:00');
  home.open(3);
  const {doses} = home.household;
  expect(home.open(3)).toBeUndefined();
  expect(home.go('08:02').open(3).verdict).toBe('confirms');
  expect(home.household.doses).toEqual(doses);
  expect(outcome(home)).toEqual([29, [], []]);
});

test('the 2 minutes count from the opening that is the dose, not from the last look', () => {
  const home = boxed();
  for (const time of ['08:00', '08:01:30', '08:02:01']) home.go(time).open(3);
  expect(outcome(home)).toEqual([29, ['again'], ['openedAgain']]);
});

test('openings that arrive together are judged in the order in which they happened', () => {
  const home = boxed().go('08:30');
  const events = ['08:20', '08:05'].map(time => ({
    ev: 'opened',
    c: 3,
    t: home.t(time),
  }));
  home.write('hearBoxEvents', {events});
  expect(home.doses()[0].report.at).toBe(home.at('08:05'));
});

for (const time of ['07:30', '08:20', '11:59']) {
  test(`an opening at ${time} takes the 08:00 dose at the box’s time, whenever it arrives`, () => {
    const home = boxed().go('18:00', 2);
    home.open(3, {t: home.t(time)});
    expect(home.doses()[0].report).toMatchObject({
      state: 'taken',
      source: 'box',
      by: null,
      at: home.at(time),
    });
    expect(home.stock()).toBe(29);
  });
}

for (const time of ['07:29:59', '12:00']) {
  test(`an opening at ${time} is outside the 08:00 dose’s window`, () => {
    const home = boxed().go(time);
    home.open(3);
    expect([home.doses()[0].report, ...outcome(home)]).toEqual([
      undefined,
      30,
      ['unclear'],
      [],
    ]);
  });
}

test('an opening goes to the medicine that lay in the lid then, not to the one there now', () => {
  const home = boxed()
    .go('13:00')
    .edit('a', {compartment: 5})
    .edit('b', {compartment: 3, schedule: {times: ['08:00']}});
  home.open(3, {t: home.t('08:05')});
  expect([home.stock('a'), home.stock('b')]).toEqual([29, 30]);
  expect(home.doses()[0]).toMatchObject({
    medicineId: 'a',
    report: {source: 'box'},
  });
});

test('an opening deducts the amount that was due then, not the present one', () => {
  const home = boxed().go('13:00').edit('a', {pillsPerDose: 3});
  home.open(3, {t: home.t('08:05')});
  expect(home.stock()).toBe(29);
  home.go('08:05', 1).open(3);
  expect(home.stock()).toBe(26);
});

test('the first opening after Taken leaves the record standing, however late', () => {
  const home = boxed().go('08:00').take().go('09:10');
  expect(home.open(3).verdict).toBe('confirms');
  expect(home.doses()[0]).toMatchObject({
    report: {source: 'app'},
    openedAt: home.at('09:10'),
  });
  expect(outcome(home)).toEqual([29, [], []]);
});

test('an opening made before a Skip, and heard after it, is the dose', () => {
  const home = boxed().go('08:10').skip();
  home.open(3, {t: home.t('08:05')});
  expect([home.states()[0], home.stock()]).toEqual(['taken', 29]);
});

const RECORDED = {
  'after Taken and its own opening': [home => home.take().open(3), 29],
  'after Skip': [home => home.skip(), 30],
  'after an earlier opening': [home => home.open(3), 29],
};
for (const [name, [record, left]] of Object.entries(RECORDED)) {
  test(`an opening ${name} moves no stock, asks, and tells family`, () => {
    const home = boxed().go('08:00');
    record(home);
    home.go('08:11').open(3);
    expect(outcome(home)).toEqual([left, ['again'], ['openedAgain']]);
    expect(home.go('08:12').notices()).toMatchObject([
      {to: ['tom'], no: 3, name: 'a', happenedAt: home.at('08:11')},
    ]);
  });
}

test('family is told of each further opening in a window', () => {
  const home = boxed();
  for (const time of ['08:00', '08:10', '08:20']) home.go(time).open(3);
  expect(outcome(home)).toEqual([
    29,
    ['again', 'again'],
    ['openedAgain', 'openedAgain'],
  ]);
});

for (const [reply, notices] of [
  ['yes', ['wrongCompartment']],
  ['no', []],
  [null, ['wrongCompartment']],
]) {
  test(`the wrong compartment lights the right one; answer ${reply} tells family of [${notices}]`, () => {
    const home = boxed().obey().go('08:05');
    expect(home.open(4)).toMatchObject({verdict: 'wrong', dueNo: 3});
    expect(home.commands()).toMatchObject([{message: {op: 'alert', c: 3}}]);
    expect([home.view(3).waiting, home.told()]).toEqual([[], []]);
    if (reply) home.answer(reply);
    expect(home.go('08:14').told()).toEqual(reply ? notices : []);
    expect(home.go('08:15').told()).toEqual(notices);
    expect(home.stock('b')).toBe(reply === 'yes' ? 29 : 30);
  });
}

test('family hears of each wrong lid once, with the lid that was due', () => {
  const home = boxed();
  for (const time of ['08:00', '08:20']) home.go(time).open(4);
  home.go('08:30').notices();
  expect(home.go('08:40').notices()).toMatchObject(
    ['08:00', '08:20'].map(time => ({
      to: ['tom'],
      no: 4,
      dueNo: 3,
      happenedAt: home.at(time),
    })),
  );
  expect(home.reviewAt).toBe(home.at('09:00'));
});

test('a lid is not the wrong one before another is due, or once that dose is recorded', () => {
  const home = boxed();
  expect(home.go('07:59').open(4)).toMatchObject({
    verdict: 'unclear',
    dueNo: null,
  });
  expect(home.go('08:05').take().open(4).verdict).toBe('unclear');
});

test('with two lids due, opening one does not ring the other', () => {
  const home = boxed().add('c', {compartment: 1}).go('08:05');
  expect(home.open(3)).toMatchObject({verdict: 'dose', dueNo: null});
  expect(home.open(3, {t: home.t('08:09')})).toMatchObject({
    verdict: 'again',
    dueNo: null,
  });
});

test('an empty lid raises no question, but lights the one that is due', () => {
  const home = boxed().go('08:05');
  expect(home.open(7)).toMatchObject({
    verdict: 'emptyLid',
    dueNo: 3,
    medicineId: null,
  });
  expect(outcome(home.go('08:30'))).toEqual([30, [], []]);
});

test('family is told at once of a locked lid that was forced', () => {
  for (const time of ['08:05', '14:00']) {
    const home = boxed().go(time);
    home.open(4, {forced: true});
    expect(home.notices()[0]).toMatchObject({
      kind: 'lidForced',
      to: ['tom'],
      no: 4,
      name: 'b',
    });
  }
});

test('any other opening is asked about, and named in that dose’s reminder', () => {
  const home = boxed().go('07:10');
  home.open(3);
  expect(home.asked()).toMatchObject([
    {kind: 'unclear', dose: {id: 'a_2027-02-01_0800'}},
  ]);
  expect(planReminders([home], home.now)[0].body).toMatch(
    /Its compartment was opened at 7:10/,
  );
  expect(home.stock()).toBe(30);
  expect([home.answer('yes').states()[0], home.stock()]).toEqual(['taken', 29]);
});

test('a reminder names the last opening that may have been its dose, and none that was denied', () => {
  const home = boxed();
  const named = () => openingFor(home.household, home.doses()[0])?.at;
  home.go('07:20').open(3);
  home.open(3, {t: home.t('07:00')});
  expect(named()).toBe(home.at('07:20'));
  home.answer('no', home.asked()[1]);
  expect(named()).toBe(home.at('07:00'));
  expect(home.answer('extra') && named()).toBeUndefined();
  home.go('08:00').open(3);
  expect(home.undo() && named()).toBe(home.at('08:00'));
});

test('a time that cannot be trusted is never taken for a dose', () => {
  const home = boxed().go('08:05');
  for (const event of [{t: 120}, {t: home.t('08:10')}, {unsure: true}]) {
    expect(home.open(3, event)).toMatchObject({
      verdict: 'unclear',
      trusted: false,
      at: home.now,
      dueNo: null,
    });
  }
  expect(home.stock()).toBe(30);
});

test('a reset clock’s times repeat, and are told apart by the box’s memory', () => {
  const home = boxed().go('08:05');
  const isNew = event => Boolean(home.open(3, event));
  expect(['a1', 'a1', 'a2'].map(memory => isNew({t: 60, memory}))).toEqual([
    true,
    false,
    true,
  ]);
  expect(['a1', 'a2'].map(memory => isNew({memory}))).toEqual([true, false]);
});

test('openings from before the pairing are history, unless one was an unrecorded dose', () => {
  const home = new Home().add('a', {compartment: 3}).go('14:00').withBox();
  const verdicts = ['08:05', '08:30', '13:54', '13:55'].map(
    time => home.open(3, {t: home.t(time)}).verdict,
  );
  expect(verdicts).toEqual(['dose', 'history', 'history', 'unclear']);
  expect(outcome(home)).toEqual([29, ['unclear'], []]);
});

const WITHDRAWN = {
  stopped: home => home.edit('a', {active: false}),
  paused: home =>
    home.write('addPause', {
      pauseId: 'p',
      from: home.at('08:00', 1),
      until: home.at('08:01', 1),
    }),
  'ended early': home => home.reschedule('a', {endDate: '2027-02-01'}),
};
for (const [name, withdraw] of Object.entries(WITHDRAWN)) {
  test(`a dose that the box still rang for a ${name} medicine is an extra dose, and both are told`, () => {
    const home = withdraw(boxed().obey().go('13:00')).go('08:02', 1);
    home.open(3, {due: home.t('08:00', 1)});
    expect(home.doses(1).map(({medicineId}) => medicineId)).toEqual(['b']);
    expect([home.extras(), home.stock(), home.asked()]).toMatchObject([
      [{medicineId: 'a', amount: 1, dueAt: home.now}],
      29,
      [{kind: 'extra', answers: ['seen']}],
    ]);
    expect(home.notices()[0]).toMatchObject({
      kind: 'tooMuch',
      to: ['rose', 'tom'],
    });
  });
}

test('a dose taken before its pause was saved, or at either side of one, is on time', () => {
  for (const [from, until, savedAt] of [
    ['07:00', '09:00', '08:03'],
    ['07:00', '08:00', '07:00'],
    ['08:01', '09:00', '07:00'],
  ]) {
    const home = boxed().go(savedAt);
    home.write('addPause', {
      pauseId: 'p',
      from: home.at(from),
      until: home.at(until),
    });
    home.go('08:30').open(3, {t: home.t('08:02'), due: home.t('08:00')});
    expect([home.states()[0], home.extras()]).toEqual(['taken', []]);
  }
});

test('a box that has not heard of a move has its opening recorded for the medicine that it meant', () => {
  const home = boxed()
    .add('c', {compartment: 1})
    .go('07:00')
    .edit('a', {compartment: 5});
  home.go('08:02').open(3, {due: home.t('08:00')});
  expect(['a', 'c'].map(id => home.stock(id))).toEqual([29, 30]);
});

test('a dose may have gone unheard only if the box’s gap reaches its time', () => {
  const isInDoubt = (from, until) => {
    const home = boxed().go(from).fromBox('greetBox', {memory: 'a1'}).obey();
    home.open(4);
    home.go(until).fromBox('greetBox', {memory: 'a2'});
    return mayBeUnheard(home.household, home.doses()[0]);
  };
  expect([
    isInDoubt('06:00', '07:29'),
    isInDoubt('06:00', '07:30'),
    isInDoubt('09:00', '10:00'),
    isInDoubt('09:01', '10:00'),
  ]).toEqual([false, true, true, false]);
});

test('a wrong lid may be its own next dose, or an extra one', () => {
  const home = boxed().go('08:05');
  home.open(4);
  expect(home.asked()).toMatchObject([
    {dose: {time: '20:00'}, answers: ['yes', 'extra', 'no']},
  ]);
});

test('a reminder does not name an opening in which nothing came out', () => {
  const home = boxed().go('07:45');
  home.open(3, {out: 0});
  expect(openingFor(home.household, home.doses()[0])).toBeUndefined();
});
