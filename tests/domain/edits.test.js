import {test} from 'node:test';
import {expect} from 'expect';
import {lastTaken, nextDose} from '../../domain/doses/timeline.js';
import {dosesBeforeSaving} from '../../domain/doses/today.js';
import {possibleDoubles} from '../../domain/medicines/namesakes.js';
import {statusOf} from '../../domain/medicines/prescriptions.js';
import {Home} from '../support/home.js';

// Day 0 is a Monday.
const FRIDAY = 4;

const week = (home, from = 0, days = 7) =>
  Array.from({length: days}, (_, day) =>
    home
      .doses(from + day)
      .map(({amount}) => amount)
      .join(),
  );
const kinds = home => home.notices().map(({kind}) => kind);
const at = (...times) => ({schedule: {times}});

test('a weekly dose that is due and moved to tomorrow raises the start question', () => {
  const saturday = {schedule: {times: ['09:00'], days: [6]}};
  const ringing = () =>
    new Home().add('a', {times: ['09:00'], days: [5]}).go('09:10', FRIDAY);
  const {start} = ringing().questions('a', saturday);
  expect([start.last.dueAt, start.sooner.dueAt, start.later.dueAt]).toEqual(
    [0, 1, 8].map(days => ringing().at('09:00', FRIDAY + days)),
  );

  const waits = ringing().edit('a', saturday, {firstDoseAt: start.later.dueAt});
  expect(week(waits.take(start.last), FRIDAY, 9).join('|')).toBe('1||||||||1');
  const instead = ringing().edit('a', saturday, {insteadOf: start.last.id});
  expect(week(instead, FRIDAY, 9).join('|')).toBe('|1|||||||1');
});

test('a weekly dose taken on its old day withdraws its moved twin, until that is undone', () => {
  const home = new Home().add('a', {days: [5]});
  const [old] = home.doses(FRIDAY);
  home
    .go('12:00', 2)
    .reschedule('a', {days: [6]})
    .go('08:05', FRIDAY)
    .take(old);
  expect([4, 5, 12].flatMap(day => home.states(day))).toEqual([
    'taken',
    'skipped',
    'pending',
  ]);
  expect(home.undo(home.doses(FRIDAY)[0]).states(5)).toEqual(['pending']);
});

test('moved to the day before and taken on its old day, it costs no dose next week', () => {
  const home = new Home().add('a', {days: [5]});
  const [old] = home.doses(FRIDAY);
  home
    .go('12:00', 1)
    .reschedule('a', {days: [4]})
    .go('08:05', FRIDAY)
    .take(old);
  expect(home.states(10)).toEqual(['pending']);
});

test('removing a time that is taken leaves the others, and asks nothing', () => {
  const home = new Home()
    .add('a', {times: ['08:00', '14:00', '20:00']})
    .go('08:00')
    .take()
    .go('12:30');
  expect(home.questions('a', at('14:00', '20:00'))).toEqual({});
  home.edit('a', at('14:00', '20:00'));
  expect([home.times(0), home.times(1)]).toEqual([
    ['08:00', '14:00', '20:00'],
    ['14:00', '20:00'],
  ]);
});

test('an edit that would drop a dose today asks first', () => {
  const home = new Home().add('a', {times: ['08:00', '14:00']}).go('12:30');
  for (const changes of [
    at('08:00'),
    at('08:00', '12:00'),
    {asNeeded: {}},
    {schedule: {times: ['8', '14'], days: [2]}},
  ]) {
    expect(home.questions('a', changes).dropped.dropped).toMatchObject([
      {time: '14:00'},
    ]);
  }
});

test('a ringing 9 AM that is corrected to 9 PM raises a question, and can be tonight’s', () => {
  const home = new Home().add('a', {times: ['09:00']}).go('09:10');
  const {start} = home.questions('a', at('21:00'));
  expect(start).toMatchObject({
    canReplace: true,
    sooner: {dueAt: home.at('21:00')},
  });
  home.edit('a', at('21:00'), {insteadOf: start.last.id});
  expect([home.times(), kinds(home.go('20:00'))]).toEqual([['21:00'], []]);
});

test('a dose that was taken meanwhile cannot be replaced', () => {
  const home = new Home()
    .add('a', {times: ['09:00']})
    .go('09:10')
    .take();
  expect(() =>
    home.edit('a', at('21:00'), {insteadOf: home.doses()[0].id}),
  ).toThrow('taken in the meantime');
});

test('a new amount asks whether it is for the dose that is ringing', () => {
  const home = new Home().add('a').go('08:10');
  const {due} = home.questions('a', {pillsPerDose: 2});
  expect(due).toMatchObject({due: {amount: 1}, changed: {amount: 2}});
  expect(
    week(home.edit('a', {pillsPerDose: 2}, {insteadOf: due.due.id}), 0, 2),
  ).toEqual(['2', '2']);
});

test('a dose keeps the amount, strength and name that it had when due', () => {
  const home = new Home().add('a', {strength: '12.5 mg'}).go('12:00');
  home.edit('a', {name: 'b', strength: '25 mg', pillsPerDose: 2}).take();
  expect([...home.doses(0), ...home.doses(1)]).toMatchObject([
    {name: 'a', strength: '12.5 mg', amount: 1},
    {name: 'b', strength: '25 mg', amount: 2},
  ]);
  expect(home.medicine('a').stock).toBe(29);
});

test('yesterday’s dose, marked this morning, was last taken yesterday', () => {
  const home = new Home().add('a').go('08:02', 1);
  home.take(home.doses()[0], {takenAt: home.at('08:00')});
  expect([lastTaken(home.household, 'a').report.at, home.states(1)]).toEqual([
    home.at('08:00'),
    ['due'],
  ]);
});

test('a form that was open saves its own part, and is refused for one that changed', () => {
  const home = new Home().add('a');
  const {version} = home.medicine('a');
  home.go('07:00').edit('a', at('10:00'), {}, 'tom');
  const lastDay = {schedule: {times: ['08:00'], endDate: '2027-02-09'}};
  expect(() => home.edit('a', lastDay, {version})).toThrow(
    /changed by Tom.*10:00.*You had.*8:00.*February 9/s,
  );
  home.edit('a', {instructions: 'With food'}, {version});
  expect(home.doses()).toMatchObject([
    {time: '10:00', instructions: 'With food'},
  ]);
});

test('a stale edit of an appointment, a profile or a pause is refused, with both sides', () => {
  const home = new Home();
  const appointment = {
    title: 'Eyes',
    kind: 'check',
    at: home.at('10:00', 3),
    remindMin: 5,
  };
  home.write('saveAppointment', {entryId: 'e', appointment});
  home.write('addPause', {
    pauseId: 'p',
    from: home.now,
    until: home.at('06:00', 2),
  });
  const edits = [
    [
      'editAppointment',
      hour => ({entryId: 'e', changes: {at: home.at(hour, 3)}}),
    ],
    ['editProfile', hour => ({changes: {conditions: hour}})],
    ['movePauseEnd', hour => ({pauseId: 'p', until: home.at(hour, 3)})],
  ];
  for (const [type, to] of edits) {
    home.write(type, {...to('11:00'), version: {}}, 'tom');
    expect(() => home.write(type, {...to('12:00'), version: {}})).toThrow(
      /by Tom.*11:00.*You had.*12:00/s,
    );
  }
  home.write('editAppointment', {
    entryId: 'e',
    changes: {place: 'Clinic'},
    version: {},
  });
  expect(home.household.appointments.e).toMatchObject({
    place: 'Clinic',
    at: home.at('11:00', 3),
  });
});

test('a namesake raises a question after a rename or Start again, until both are kept', () => {
  const home = new Home()
    .add('a', {name: 'Aspirin'})
    .edit('a', {active: false});
  home.add('b', {name: ' ASPIRIN'}).add('c');
  expect(home.questions('c', {name: 'aspirin'}).double.namesakes).toMatchObject(
    [{id: 'b'}],
  );
  expect(home.questions('a', {active: true}).double.namesakes).toMatchObject([
    {id: 'b'},
  ]);
  home.edit('a', {active: true}, {keptWith: ['b']});
  expect(possibleDoubles(home.household, home.now)).toEqual([]);
});

test('Start again on an ended course needs new dates, stopped or not', () => {
  for (const active of [true, false]) {
    const home = new Home()
      .add('a', {endDate: '2027-02-03'})
      .edit('a', {active})
      .go('06:00', 9);
    expect(() => home.edit('a', {active: true})).toThrow('already passed');
    expect(home.questions('a', {active: true, ...at('08:00')})).toEqual({
      endless: {},
    });
    home.edit('a', {
      active: true,
      schedule: {times: ['8'], endDate: '2027-02-11'},
    });
    expect([statusOf(home.medicine('a'), home.now), week(home, 8, 4)]).toEqual([
      'current',
      ['', '1', '1', ''],
    ]);
  }
});

test('a dose that a stop withdrew does not use up the day of a restart', () => {
  const home = new Home()
    .add('a')
    .go('08:10')
    .edit('a', {active: false})
    .go('10:00');
  expect(home.edit('a', {active: true, ...at('20:00')}).times()).toEqual([
    '20:00',
  ]);
});

test('added at 9:01 for 9:00, today’s dose can be recorded, but is never missed', () => {
  const home = new Home({time: '09:01'}).add('a', {times: ['09:00']});
  const offered = () =>
    dosesBeforeSaving(home.household, home.medicine('a'), home.now);
  expect([offered().length, home.times(), kinds(home.go('11:00'))]).toEqual([
    1,
    [],
    [],
  ]);
  home.take(offered()[0]);
  expect([offered(), home.states(), home.medicine('a').stock]).toEqual([
    [],
    ['taken'],
    29,
  ]);
});

test('an edit that arrives late leaves alone what changed since in other parts', () => {
  const home = new Home().add('a').add('b', {compartment: 2}).go('12:00', 2);
  home
    .write('editProfile', {changes: {timezone: 'Europe/London'}})
    .edit('b', {active: false});
  const past = () =>
    home.doses(1).map(({dueAt, compartment}) => [dueAt, compartment]);
  const before = past();
  for (const id of ['a', 'b'])
    home.edit(id, {instructions: 'With food'}, {at: home.at('07:00')});
  expect(past()).toEqual(before);
});

const THURSDAY = {startsOn: '2027-02-04'};

test('a change for a later day waits for it, and another takes its place', () => {
  const home = new Home().add('a').edit('a', {pillsPerDose: 2}, THURSDAY);
  expect(week(home.edit('a', {name: 'b'})).join('')).toBe('1112222');
  expect(week(home.edit('a', {}, {startsOn: '2027-02-06'})).join('')).toBe(
    '1111122',
  );
  expect(week(home.edit('a', {active: false})).join('')).toBe('');
});

test('an interval that starts on a later day counts from that day', () => {
  const home = new Home()
    .add('a')
    .edit('a', {schedule: {times: ['8'], everyDays: 2}}, THURSDAY);
  expect(week(home).join('|')).toBe('1|1|1|1||1|');
});

test('an edit for now never borrows from a planned change, or mixes with it', () => {
  const timed = new Home().add('a').edit('a', at('20:00'), THURSDAY);
  expect(timed.edit('a', {pillsPerDose: 2}).doses()).toMatchObject([
    {time: '08:00', amount: 2},
  ]);
  const stronger = new Home().add('a', {strength: '25 mg', pillsPerDose: 2});
  stronger.edit('a', {strength: '50 mg', pillsPerDose: 1}, THURSDAY);
  expect(() => stronger.edit('a', {pillsPerDose: 3})).toThrow(
    'Another change is planned',
  );
});

test('a change that was put off on an offline phone does not start on its old day', () => {
  const home = new Home()
    .add('a')
    .edit('a', {pillsPerDose: 2}, THURSDAY)
    .go('06:00', FRIDAY);
  home.edit('a', {}, {startsOn: '2027-02-07', at: home.at('12:00')});
  expect(week(home).join('')).toBe('1111112');
});

test('a dose taken under a planned change that was called off counts, once', () => {
  const home = new Home().add('a').edit('a', at('07:00'), THURSDAY);
  const [unheard] = home.doses(3);
  home.go('12:00', 1).edit('a', at('08:00'), {startsOn: '2027-02-02'});
  expect(home.times(3)).toEqual(['08:00']);
  home.go('07:00', 3).take(unheard);
  expect([home.states(3), home.times(4)]).toEqual([['taken'], ['08:00']]);
});

test('a first dose centuries ahead is found without counting the days', () => {
  const home = new Home()
    .add('a')
    .edit('a', {}, {firstDoseAt: Date.parse('2200-01-01')});
  expect(nextDose(home.household, home.medicine('a'), home.now).id).toBe(
    'a_2200-01-01_0800',
  );
});
