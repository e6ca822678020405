import {test} from 'node:test';
import {expect} from 'expect';
import {FAREWELL, commandsFor, messagesFor} from '../../domain/box/commands.js';
import {undeliveredChanges} from '../../domain/box/plan.js';
import {ringsByItself} from '../../domain/box/view.js';
import {Home} from '../support/home.js';

// What a box is sent. The first day is a Monday, and plans turn over on Thursdays.

const fresh = (medicine, model = 'counts') =>
  new Home().add('a', {compartment: 3, ...medicine}).withBox(model);
const boxed = (...parts) => fresh(...parts).obey();
const sent = (home, only) =>
  home
    .commands()
    .map(({message}) => message)
    .filter(({op, c}) => !only || (op === only && c === 3));
const runs = home => sent(home, 'plan')[0].runs;

test('a plan lists the doses of six weeks, with their pills for a box that counts', () => {
  const home = fresh({pillsPerDose: 2});
  expect(sent(home, 'plan')).toEqual([
    {
      op: 'plan',
      c: 3,
      rev: 0,
      id: expect.any(Number),
      until: Date.parse('2027-03-11') / 1000,
      runs: [[home.t('08:00'), 'fffffffffc', 2]],
    },
  ]);
  expect(runs(fresh({days: [1]}, 'first'))).toEqual([
    [home.t('08:00'), '810204081'],
  ]);
  expect(runs(fresh({pillsPerDose: 0.5}))).toEqual([
    [home.t('08:00'), 'fffffffffc'],
  ]);
});

test('each amount has its own run, and the pills are left out where runs would not fit', () => {
  const steps = (times, count) =>
    Array.from({length: count}, (_, day) => ({
      times,
      amount: day + 1,
      startDate: `2027-02-0${day + 1}`,
      endDate: `2027-02-0${day + 1}`,
    }));
  const times = ['10', '11', '12', '13', '14', '15', '16', '17'];
  const [fitting, crowded] = [8, 9].map(count =>
    runs(fresh({schedules: steps(times, count)})),
  );
  expect([fitting.length, fitting[63].slice(1)]).toEqual([64, ['8', 8]]);
  expect([crowded.length, crowded[7].slice(1)]).toEqual([8, ['ff8']]);
});

test('a plan is sent again only when its week turns, and keeps a dose that is still open', () => {
  const home = boxed({times: ['23:00']});
  expect(sent(home.go('00:59', 3))).toEqual([]);
  expect(runs(home.go('01:00', 3))[0][0]).toBe(home.t('23:00', 2));
});

test('a dose taken under an old schedule takes its moved twin out of the plan, as a newer revision', () => {
  const home = boxed();
  const [old] = home.doses();
  home
    .go('07:00')
    .reschedule('a', {times: ['20:00']})
    .obey()
    .go('08:05')
    .take(old);
  expect(sent(home, 'plan')).toMatchObject([
    {
      rev: home.t('07:00') + 1,
      runs: [
        [home.t('08:00'), '8', 1],
        [home.t('20:00', 1), 'fffffffff8', 1],
      ],
    },
  ]);
  expect(home.view(3).waiting).toEqual(['plan']);
});

test('the box is told what became of a dose, before anything else', () => {
  const home = boxed().go('07:00').lock(3).go('08:00');
  const mark = {op: 'dose', c: 3, due: home.t('08:00')};
  home.write('snoozeDose', {doseId: home.doses()[0].id});
  expect(sent(home)).toEqual([
    {...mark, rev: home.t('08:00'), as: 'due', ringAt: home.t('08:10')},
    {op: 'lock', c: 3, on: true},
  ]);
  expect(sent(boxed().go('08:01').take())).toEqual([
    {...mark, rev: home.t('08:01'), as: 'quiet'},
  ]);
  expect(sent(boxed().go('08:01').skip())).toEqual([
    {...mark, rev: home.t('08:01'), as: 'done'},
  ]);
  expect(sent(boxed().go('08:01').skip().go('08:02').undo())).toEqual([
    {...mark, rev: home.t('08:02'), as: 'due', undone: home.t('08:02')},
  ]);
});

test('the box forgets its latest opening that was not the whole dose, and hears what is left', () => {
  const home = boxed({pillsPerDose: 3}).go('08:10');
  const due = home.t('08:00');
  for (const time of ['08:05', '08:02'])
    home.open(3, {t: home.t(time), due, out: 0});
  const mark = {op: 'dose', c: 3, due};
  expect(sent(home)).toEqual([
    {...mark, rev: home.t('08:05:01'), as: 'due', undone: home.t('08:05')},
  ]);
  home.open(3, {due, out: 1});
  expect(sent(home)).toEqual([
    {
      ...mark,
      rev: home.t('08:10:01'),
      as: 'quiet',
      undone: home.t('08:10'),
      left: 2,
    },
  ]);
  home.go('08:11').open(3, {due, out: 2});
  expect(sent(home)).toEqual([{...mark, rev: home.t('08:11:01'), as: 'done'}]);
});

test('a mark that another medicine left in the lid is cleared', () => {
  const home = boxed().add('b', {compartment: 4}).go('06:10').skip().obey();
  home
    .go('06:20')
    .edit('a', {active: false})
    .go('06:30')
    .edit('b', {compartment: 3});
  expect(sent(home.go('06:40').edit('b', {name: 'c'}), 'dose')).toEqual([
    {op: 'dose', c: 3, rev: home.t('06:30'), due: home.t('08:00'), as: 'due'},
  ]);
});

test('marks are kept only while their window may be open', () => {
  const home = boxed().go('08:00').skip().obey();
  const marks = time =>
    Object.keys(home.go(time).obey().household.box.held).filter(slot =>
      slot.startsWith('dose'),
    );
  expect([marks('12:59').length, marks('13:00')]).toEqual([1, []]);
});

test('a revision is sent ahead only for messages that have no room for one', () => {
  const home = boxed().go('07:00').handle('fill', 3);
  const refill = {
    op: 'refill',
    c: 3,
    rev: home.t('07:00'),
    until: home.t('07:15'),
  };
  expect(messagesFor(home.commands())).toEqual([refill]);
  expect(messagesFor(home.go('07:01').lock(3).commands())).toEqual([
    {op: 'revs', of: {lock3: home.t('07:01')}},
    refill,
    {op: 'lock', c: 3, on: true},
  ]);
});

test('a newer change on the box is left alone, unless it is this phone’s, from before pairing or from the future', () => {
  const home = boxed().go('07:00').lock(3).obey().go('09:00');
  const overrules = (time, by = 2) => {
    const held = {
      ...home.household.box.held,
      lock3: {rev: home.t(time), by, value: false},
    };
    return commandsFor(home.household, held, home.now, 1).length === 1;
  };
  expect([overrules('08:00'), overrules('09:05')]).toEqual([false, false]);
  expect([
    overrules('07:00'),
    overrules('08:00', 1),
    overrules('09:06'),
  ]).toEqual([true, true, true]);
  home.write('resendToBox', {}).obey();
  expect(overrules('08:00')).toBe(true);
});

test('the screen says when the box holds a newer lock or plan, until this household’s are sent again', () => {
  for (const slot of ['lock3', 'plan3']) {
    const home = boxed().go('09:00');
    home.fromBox('confirmSlots', {
      seenAt: home.now,
      held: {[slot]: {rev: home.t('08:00'), value: true}},
    });
    expect(home.view(3).newerOnBox).toBe(true);
    expect(home.write('resendToBox', {}).view(3)).toMatchObject({
      newerOnBox: false,
      waiting: ['plan'],
    });
  }
});

test('for each slot the latest sighting wins, and none lies far in the future', () => {
  const home = boxed().go('07:00');
  const see = (time, value) =>
    home
      .fromBox('confirmSlots', {
        seenAt: home.at(time),
        held: {lock3: {rev: 1, value}},
      })
      .view(3).lock;
  expect([
    see('07:00', true),
    see('06:59', false),
    see('23:00', false),
    see('07:04', true),
    see('07:05', true),
  ]).toEqual(['locked', 'locked', 'unlocked', 'unlocked', 'locked']);
});

test('a test alert waits until the box has had that very one', () => {
  const home = boxed()
    .write('requestAlert', {no: 3})
    .obey()
    .go('06:01')
    .write('requestAlert', {no: 3});
  expect(
    home.fromBox('confirmSlots', {seenAt: home.now, held: {}}).view(3).waiting,
  ).toEqual(['alert']);
  expect(home.obey().view(3).waiting).toEqual([]);
});

test('a forgotten box is unlocked and silenced, lid by lid', () => {
  expect([FAREWELL.length, ...FAREWELL.filter(({c}) => c === 7)]).toEqual([
    14,
    {op: 'lock', c: 7, on: false},
    {op: 'setSchedule', c: 7, times: []},
  ]);
});

test('a basic box is given only times that hold every day, for good', () => {
  const times = (medicine, change = home => home) =>
    sent(change(fresh(medicine, 'basic')), 'setSchedule')[0].times;
  const pause = (from, until) => home =>
    home.write('addPause', {
      pauseId: 'p',
      from: home.at(...from),
      until: home.at(...until),
    });
  const byDay = [
    {times: ['20:00', '08:00'], days: [1, 2, 3]},
    {times: ['08:00'], days: [0, 4, 5, 6], amount: 2},
    {times: ['07:00']},
  ];
  expect(times({schedules: byDay})).toEqual(['07:00', '08:00']);
  expect(times({everyDays: 1})).toEqual(['08:00']);
  expect(times({}, pause(['05:00'], ['06:00']))).toEqual(['08:00']);
  expect([
    times({everyDays: 2}),
    times({endDate: '2027-06-01'}),
    times({startDate: '2027-02-02'}, home => home.go('09:00')),
    times({}, pause(['05:00', 5], ['05:00', 6])),
    times({}, home =>
      home.edit('a', {pillsPerDose: 2}, {startsOn: '2027-02-05'}),
    ),
    times({}, home => home.edit('a', {}, {firstDoseAt: home.at('08:00', 1)})),
  ]).toEqual(Array(6).fill([]));
});

test('a basic box’s time is left out until its hour has passed, if that dose is recorded', () => {
  const home = fresh({times: ['08:00', '20:00']}, 'basic')
    .go('07:45')
    .take();
  const times = time => sent(home.go(time), 'setSchedule')[0].times;
  expect(['07:45', '09:01', '09:02'].map(times)).toEqual([
    ['20:00'],
    ['20:00'],
    ['08:00', '20:00'],
  ]);
});

test('the phone rings a basic box once for what it cannot ring itself, and after a snooze', () => {
  const daily = boxed({times: ['07:00', '08:00']}, 'basic').go('08:00');
  const weekly = boxed({days: [1]}, 'basic');
  const rings = (home, time) => sent(home.go(time), 'alert').length;
  expect([
    rings(daily, '08:00'),
    rings(weekly, '07:59'),
    rings(weekly, '08:00'),
    rings(weekly.obey(), '08:01'),
  ]).toEqual([0, 0, 1, 0]);
  daily.write('snoozeDose', {doseId: daily.doses()[1].id});
  expect([rings(daily, '08:09'), rings(daily, '08:10')]).toEqual([0, 1]);
  expect(
    [daily, weekly, fresh()].map(home =>
      ringsByItself(home.household, home.medicine('a')),
    ),
  ).toEqual([true, false, true]);
});

test('a change that has not reached the box is told before the first dose it affects', () => {
  const home = boxed({times: ['20:00']})
    .go('13:00')
    .reschedule('a', {times: ['21:00']}, {}, 'tom');
  expect(home.go('18:59').told()).toEqual([]);
  expect(home.reviewAt).toBe(home.at('19:00'));
  expect(home.go('19:00').notices()).toMatchObject([
    {
      kind: 'boxBehind',
      no: 3,
      to: ['rose', 'tom'],
      happenedAt: home.at('20:00'),
    },
  ]);
});

test('the box is wrong from the first dose that any waiting change affects', () => {
  const wrongFrom = home =>
    undeliveredChanges(home.household).map(
      ({affectsAt}) => (affectsAt - home.at('08:00')) / 3600_000,
    );
  const added = () => boxed().reschedule('a', {times: ['08:00', '10:00']});
  expect(wrongFrom(boxed().edit('a', {name: 'b'}))).toEqual([]);
  expect(wrongFrom(added())).toEqual([2]);
  expect(wrongFrom(added().edit('a', {name: 'b'}))).toEqual([2]);
  expect(wrongFrom(added().obey())).toEqual([]);
  expect(
    wrongFrom(
      added()
        .obey()
        .reschedule('a', {times: ['08:00', '10:00', '12:00']}),
    ),
  ).toEqual([4]);
  expect(
    wrongFrom(
      boxed().write('addMedicine', {
        medicineId: 'b',
        emptied: true,
        medicine: {name: 'b', compartment: 3, schedule: {times: ['8']}},
      }),
    ),
  ).toEqual([0]);
  expect(
    wrongFrom(boxed({startDate: '2027-03-23'}).edit('a', {active: false})),
  ).toEqual([50 * 24]);
});

test('an edit that moves no dose cannot outrank a schedule from another phone', () => {
  const home = boxed().go('07:00').edit('a', {name: 'b'});
  expect(sent(home)).toMatchObject([{op: 'plan', rev: home.t('06:00:01')}]);
  expect(sent(home.obey().edit('a', {refillAt: 3}))).toEqual([]);
});
