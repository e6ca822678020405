import {test} from 'node:test';
import {expect} from 'expect';
import {isSnoozed} from '../../domain/doses/snoozing.js';
import {lastTaken} from '../../domain/doses/timeline.js';
import {needsItsTime} from '../../domain/doses/reports.js';
import {asNeededState} from '../../domain/medicines/asNeeded.js';
import {isCorrected} from '../../domain/notices.js';
import {planReminders} from '../../domain/reminders.js';
import {noticeText} from '../../domain/wording/notices.js';
import {Home} from '../support/home.js';

const outcomes = home =>
  home
    .notices()
    .map(({kind, doses = []}) =>
      [kind, ...doses.map(one => one.outcome)].join(' '),
    );
const snooze = home => home.write('snoozeDose', {doseId: home.doses()[0].id});
const last = home => lastTaken(home.household, 'a');
const retime = (home, takenAt, {id, report} = last(home)) =>
  home.write('correctTime', {doseId: id, reportId: report.id, takenAt});
const extra = (home, fields) =>
  home.write('takeExtraDose', {medicineId: 'a', ...fields});
const painkiller = () =>
  new Home().add('a', {asNeeded: {amount: 2, gapHours: 4, mostPerDay: 6}});

test('a snooze at 8:55 rings again before the dose is missed, and is then over', () => {
  const home = snooze(new Home().add('a').go('08:55'));
  expect(planReminders([home], home.now)[0].at).toBe(home.at('08:59'));
  expect(() => snooze(home.go('08:59'))).toThrow('cannot be snoozed');
  home.go('09:00');
  expect([home.states(), isSnoozed(home.doses()[0], home.now)]).toEqual([
    ['missed'],
    false,
  ]);
});

test('three snoozes in a row spend one', () => {
  const home = snooze(snooze(snooze(new Home().add('a').go('08:02'))));
  expect(home.doses()).toMatchObject([
    {snoozes: 1, ringsAgainAt: home.at('08:12')},
  ]);
});

test('a Taken replaces only a Skip that was made after it', () => {
  const home = new Home().add('a').go('08:20').skip().go('09:00');
  expect(home.take(undefined, {at: home.at('08:30')}).states()).toEqual([
    'skipped',
  ]);
  expect(home.take(undefined, {at: home.at('08:10')}).states()).toEqual([
    'taken',
  ]);
  expect(home.medicine('a')).toMatchObject({stock: 29, recordedDoses: 1});
});

test('a dose marked after its window is asked for its time, which must be likely', () => {
  const home = new Home().add('a');
  const asks = time =>
    needsItsTime(home.household, home.doses()[0], home.at(time));
  expect([asks('11:59'), asks('12:00')]).toEqual([false, true]);
  home.go('13:00');
  expect(() => home.take(undefined, {takenAt: home.at('14:00')})).toThrow(
    'still to come',
  );
  expect(() => home.take(undefined, {takenAt: home.at('08:00', -3)})).toThrow(
    'before the dose was due',
  );
});

test('a corrected time moves the stock only across a recount', () => {
  const home = new Home().add('a').go('10:00');
  home
    .write('moveStock', {medicineId: 'a', kind: 'recount', amount: 29})
    .go('11:00')
    .take();
  const stocks = ['10:30', '08:00', '07:50', '10:10'].map(
    time => retime(home, home.at(time)).medicine('a').stock,
  );
  expect(stocks).toEqual([28, 29, 29, 28]);
});

test('an extra dose lowers stock and tells family, and so does its undo', () => {
  const home = extra(new Home().add('a', {pillsPerDose: 0.5}).go('07:00'));
  expect([home.medicine('a').stock, home.states()]).toEqual([
    29.5,
    ['pending'],
  ]);
  home.undo(last(home));
  expect([home.medicine('a').stock, outcomes(home)]).toEqual([
    30,
    ['tooMuch unplanned', 'corrected undone'],
  ]);
});

test('as needed never rings or is missed, and says when the next is allowed', () => {
  const home = painkiller();
  const state = () =>
    asNeededState(home.household, home.medicine('a'), home.now);
  extra(home.go('08:00')).go('09:00');
  expect(state()).toMatchObject({
    last: {dueAt: home.at('08:00')},
    inLastDay: 2,
    allowedAt: home.at('12:00'),
  });
  for (const time of ['12:00', '16:00']) extra(home.go(time));
  expect(state()).toMatchObject({inLastDay: 6, allowedAt: home.at('08:00', 1)});
  extra(home.go('08:00', 1)).go('08:00', 5);
  expect([planReminders([home], home.now), outcomes(home)]).toEqual([[], []]);
});

test('a dose past a limit is recorded and told, also when it is logged afterwards', () => {
  const home = painkiller();
  for (const time of ['10:00', '13:59', '20:00']) extra(home.go(time));
  extra(home, {takenAt: home.at('05:00'), amount: 0.25});
  expect([home.medicine('a').stock, outcomes(home)]).toEqual([
    23.75,
    ['tooMuch tooSoon', 'tooMuch overDayLimit'],
  ]);
});

test('a warning follows a corrected time, each way', () => {
  const home = extra(extra(painkiller().go('13:00')));
  const {id} = last(home);
  const moveTo = time => retime(home, home.at(time), home.household.doses[id]);
  const standing = () =>
    home
      .notices()
      .filter(
        one => one.kind === 'tooMuch' && !isCorrected(home.household, one),
      );
  moveTo('08:00');
  expect(standing()).toEqual([]);
  moveTo('12:00');
  expect([standing().length, outcomes(home)]).toEqual([
    1,
    ['tooMuch tooSoon', 'corrected allowed', 'tooMuch tooSoon'],
  ]);
  expect(noticeText(home.notices()[1], home.household.profile).body).toMatch(
    /a, 2 pills, on .*its label allows this dose/,
  );
});

test('undoing either of two taps takes the warning back', () => {
  for (const index of [0, 1]) {
    const home = extra(extra(painkiller().go('13:00')));
    home.undo(Object.values(home.household.doses)[index]);
    expect(outcomes(home)).toEqual([
      'tooMuch tooSoon',
      `corrected ${['allowed', 'undone'][index]}`,
    ]);
  }
});

test('an extra dose lies at most 14 days back, however it gets there', () => {
  const home = painkiller().go('06:00', 20);
  extra(home, {takenAt: home.at('00:00', 6)});
  expect(() => extra(home, {takenAt: home.at('23:59', 5)})).toThrow('14 days');
  expect(() => retime(home, home.at('23:59', 5))).toThrow('14 days');
});

test('an opening of an as-needed compartment is a dose, and one after a tap is not another', () => {
  const home = new Home()
    .add('a', {compartment: 1, asNeeded: {gapHours: 4}})
    .withBox();
  home.go('08:00').open(1);
  extra(home.go('13:00')).go('13:03').open(1);
  expect([home.medicine('a').stock, outcomes(home)]).toEqual([28, []]);
});

test('a pause keeps the dates of an interval and a taper, and spares other medicines', () => {
  const step = (amount, startDate, endDate) => ({
    times: ['9'],
    amount,
    startDate,
    endDate,
  });
  const home = new Home().add('a', {everyDays: 2}).add('b', {
    schedules: [
      step(2, '2027-02-01', '2027-02-03'),
      step(1, '2027-02-04', '2027-02-05'),
    ],
  });
  home.write('addPause', {
    pauseId: 'all',
    from: home.at('00:00', 1),
    until: home.at('00:00', 3),
  });
  home.write('addPause', {
    pauseId: 'one',
    medicineId: 'b',
    from: home.at('00:00', 4),
    until: home.at('00:00', 5),
  });
  const day = n =>
    home
      .doses(n)
      .map(({name, amount}) => name + amount)
      .join();
  expect([0, 1, 2, 3, 4, 5].map(day)).toEqual([
    'a1,b2',
    '',
    '',
    'b1',
    'a1',
    '',
  ]);
});

test('a pause that is ended early brings no dose back, and one long over cannot be reopened', () => {
  const home = new Home().add('a');
  const end = until => home.write('movePauseEnd', {pauseId: 'p', until});
  home
    .write('addPause', {
      pauseId: 'p',
      from: home.now,
      until: home.at('06:00', 9),
    })
    .go('12:00', 2);
  end(home.at('06:00', 1));
  expect([1, 2, 3].map(day => home.times(day))).toEqual([[], [], ['08:00']]);
  home.go('06:00', 17);
  expect(() => end(home.at('06:00', 18))).toThrow('14 days');
});
