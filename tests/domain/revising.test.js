import {test} from 'node:test';
import {expect} from 'expect';
import {formOfMedicine, medicineForm} from '../../domain/input/medicineForm.js';
import {draftOf} from '../../domain/medicines/drafts.js';
import {addedMedicine} from '../../domain/medicines/editing.js';
import {possibleDoubles} from '../../domain/medicines/namesakes.js';
import {plannedChange} from '../../domain/medicines/prescriptions.js';
import {questionsBeforeSaving} from '../../domain/medicines/questions.js';
import {readWrite} from '../../domain/writes.js';
import {Home} from '../support/home.js';
import {medicineWith} from '../support/medicines.js';

// What saving a medicine asks, and what it changes besides.

const homeWith = medicine => new Home().add('a', medicine);
const asked = (home, changes, fields) =>
  Object.keys(home.questions('a', changes, fields));
const days = (home, count) =>
  Array.from({length: count}, (_, day) => home.times(day).join()).join('|');

/** What the editor would save, with these of its values changed. */
function draft(home, changes, opened = home.household.medicines.a) {
  const form = formOfMedicine(home.household, opened, home.now);
  const values = {...medicineForm(home.date).parse(form), ...changes};
  return draftOf(home.household, {medicineId: 'a', opened, values}, home.now);
}

test('with a box, the editor asks for a move in place of changing a boxed medicine’s lid', () => {
  const saved = (home, changes) => {
    const {type, fields} = draft(home, changes);
    return [type, fields.changes, fields.move];
  };
  const boxed = () => homeWith({compartment: 3}).withBox();
  expect([
    saved(boxed(), {compartment: 5, name: 'b'}),
    saved(boxed(), {name: 'b'}),
    saved(homeWith({compartment: 3}), {compartment: 5}),
    saved(homeWith().withBox(), {compartment: 5}),
  ]).toEqual([
    ['editMedicine', {name: 'b'}, {to: 5}],
    ['editMedicine', {name: 'b'}, undefined],
    ['editMedicine', {compartment: 5}, undefined],
    ['editMedicine', {compartment: 5}, undefined],
  ]);
  expect(boxed().questions('a', {compartment: 5})).toEqual({
    moved: {from: 3, no: 5},
  });
  expect([
    asked(boxed(), {name: 'b'}),
    asked(homeWith({compartment: 3}), {compartment: 5}),
    asked(homeWith().withBox(), {compartment: 5}),
  ]).toEqual([[], [], []]);
});

test('the editor starts a planned change today once its day is cleared, and saves nothing for a deleted medicine', () => {
  const home = homeWith().edit(
    'a',
    {pillsPerDose: 2},
    {startsOn: '2027-02-05'},
  );
  expect(
    [{}, {startsOn: null}].map(changes => draft(home, changes).fields.startsOn),
  ).toEqual(['2027-02-05', '2027-02-01']);
  const opened = home.household.medicines.a;
  expect(() =>
    draft(home.write('deleteMedicine', {medicineId: 'a'}), {}, opened),
  ).toThrow('deleted in the meantime');
});

test('the editor may end a current course in the past, but not save one that is over', () => {
  const home = homeWith().go('06:00', 3);
  const schedules = [
    {...home.medicine('a').schedules[0], endDate: '2027-02-02'},
  ];
  expect(
    draft(home, {schedules}).medicine.prescriptions.at(-1).schedules,
  ).toEqual(schedules);
  expect(() => draft(home.edit('a', {schedules}), {schedules})).toThrow(
    expect.objectContaining({
      code: 'alreadyEnded',
      field: 'patterns.0.endDate',
    }),
  );
});

test('a last day in the past withdraws the doses since, of its own schedule only', () => {
  const later = () =>
    homeWith({schedules: [{times: ['08:00']}, {times: ['20:00']}]}).go(
      '23:00',
      3,
    );
  const ended = (home, ...dates) =>
    home.edit('a', {
      schedules: home
        .medicine('a')
        .schedules.map((one, index) => ({...one, endDate: dates[index]})),
    });
  expect(days(ended(later(), '2027-02-02', null), 4)).toBe(
    '08:00,20:00|08:00,20:00|20:00|20:00',
  );
  expect(days(ended(later(), '2027-02-03', '2027-02-01'), 4)).toBe(
    '08:00,20:00|08:00|08:00|',
  );
  expect(days(ended(later(), '2027-02-04', '2027-02-04'), 5)).toBe(
    `${'08:00,20:00|'.repeat(4)}`,
  );
  expect(
    days(ended(ended(later(), '2027-02-01', null), '2027-02-02', null), 3),
  ).toBe('08:00,20:00|20:00|20:00');
  expect(
    days(
      later().edit('a', {
        schedules: [
          {times: ['09:00'], startDate: '2027-02-01', endDate: '2027-02-02'},
        ],
      }),
      3,
    ),
  ).toBe('08:00,20:00|08:00,20:00|');
  expect(() =>
    ended(later().go('23:00', 14), '2027-02-01', null),
  ).not.toThrow();
  expect(() => ended(later().go('23:00', 15), '2027-02-01', null)).toThrow(
    expect.objectContaining({code: 'tooFarBack', field: 'schedule.endDate'}),
  );
});

test('a date nearly a year ahead is questioned, when it is new', () => {
  const farOff = (endDate, medicine) =>
    homeWith(medicine).questions('a', {schedule: {times: ['08:00'], endDate}})
      .farOff;
  expect(
    ['2027-12-28', '2027-12-29', '2028-02-02', '2028-02-03'].map(date =>
      Boolean(farOff(date)),
    ),
  ).toEqual([false, true, true, false]);
  expect(farOff('2028-01-01')).toEqual({
    day: Date.parse('2028-01-01') / 86_400_000,
  });
  expect(farOff('2028-01-01', {endDate: '2028-01-01'})).toBeUndefined();
});

test('a new medicine is asked about its namesake, its dates and its lid, and a stop about nothing', () => {
  const home = homeWith({compartment: 3});
  const medicine = medicineWith({
    name: 'A',
    compartment: 3,
    startDate: '2028-01-03',
  });
  const write = readWrite({
    id: 'w',
    type: 'addMedicine',
    at: home.now,
    medicineId: 'b',
    medicine,
  });
  const added = addedMedicine(home.household, write, {
    at: home.now,
    now: home.now,
  });
  expect(questionsBeforeSaving(home.household, added, home.now)).toMatchObject([
    {kind: 'double', facts: {namesakes: [{id: 'a'}]}},
    {kind: 'farOff'},
    {kind: 'emptied', facts: {no: 3, name: 'a'}},
  ]);
  expect(asked(home, {active: false})).toEqual([]);
});

test('two that are both kept are asked about again only after a rename or a restart', () => {
  const doubles = change => {
    const home = homeWith()
      .add('b', {name: 'a'})
      .write('keepBoth', {medicineIds: ['a', 'b']});
    return possibleDoubles(change(home).household, home.now).length;
  };
  expect(
    [
      home => home.edit('a', {strength: '5 mg'}),
      home => home.edit('a', {name: 'A'}),
      home => home.edit('a', {active: false}).edit('a', {active: true}),
    ].map(doubles),
  ).toEqual([0, 1, 1]);
  expect(asked(homeWith().add('b', {name: 'a'}), {strength: '5 mg'})).toEqual(
    [],
  );
});

test('a course that is started again with no end is questioned', () => {
  const endless = (medicine, endDate) =>
    asked(homeWith(medicine).edit('a', {active: false}), {
      active: true,
      schedule: {times: ['08:00'], endDate},
    }).includes('endless');
  const course = {endDate: '2027-02-09'};
  expect([endless(course), endless(course, '2027-02-20'), endless({})]).toEqual(
    [true, false, false],
  );
  expect(asked(homeWith(course), {schedule: {times: ['08:00']}})).toEqual([]);
});

test('a dose that comes too soon may replace the last only while that is today’s or still open', () => {
  const start = (times, now, schedule, fields) =>
    homeWith({times})
      .go(...now)
      .questions('a', {schedule}, fields).start;
  const early = {times: ['06:00']};
  expect(start(['23:00'], ['02:59', 1], early)).toMatchObject({
    canReplace: true,
    later: {time: '06:00'},
  });
  expect(start(['23:00'], ['03:00', 1], early)).toMatchObject({
    canReplace: false,
  });
  expect(start(['12:00'], ['23:00'], early)).toMatchObject({canReplace: true});
  expect(
    start(['23:00'], ['23:30'], early, {startsOn: '2027-02-02'}),
  ).toMatchObject({canReplace: false});
  expect(
    start(['23:00'], ['23:30'], {...early, endDate: '2027-02-02'}),
  ).toEqual({
    last: expect.objectContaining({time: '23:00'}),
    sooner: expect.objectContaining({time: '06:00'}),
    canReplace: true,
  });
  const taken = homeWith({times: ['23:00']})
    .go('23:00')
    .take()
    .go('23:30');
  expect(taken.questions('a', {schedule: early}).start.canReplace).toBe(false);
  expect(asked(taken.edit('a', {schedule: early}), {name: 'b'})).toEqual([]);
});

test('a time moved to later today is offered in place of a missed or skipped dose, and of no other', () => {
  const start = (home, time, fields) =>
    home.questions('a', {schedule: {times: [time]}}, fields).start;
  expect(start(homeWith().go('12:00'), '12:00')).toMatchObject({
    last: {time: '08:00'},
    sooner: {time: '12:00'},
    later: {id: 'a_2027-02-02_1200'},
    canReplace: true,
    isLeftOut: true,
  });
  expect(start(homeWith().skip(), '12:00').isLeftOut).toBe(true);
  expect([
    start(homeWith().go('08:00'), '12:00'),
    start(homeWith().go('12:00').take(), '12:00'),
    start(homeWith().go('12:00'), '11:00'),
    start(homeWith().skip(), '08:00'),
    start(homeWith().go('11:00'), '12:00', {startsOn: '2027-02-02'}),
  ]).toEqual(Array(5).fill(undefined));
});

test('a ringing dose is asked about once for each change to what is taken', () => {
  const ringing = () => homeWith({times: ['08:00', '20:00']}).go('08:30');
  expect(
    [{strength: '5 mg'}, {unit: 'drop'}, {name: 'b'}].map(changes =>
      asked(ringing(), changes),
    ),
  ).toEqual([['due'], ['due'], []]);
  expect(asked(ringing(), {pillsPerDose: 2}, {startsOn: '2027-02-03'})).toEqual(
    [],
  );
  expect(asked(ringing().go('09:00'), {pillsPerDose: 2})).toEqual([]);
  const raised = ringing().edit('a', {pillsPerDose: 2});
  expect(
    [{name: 'b'}, {pillsPerDose: 1}, {pillsPerDose: 3}].map(changes =>
      asked(raised, changes),
    ),
  ).toEqual([[], [], ['due']]);
});

test('a skipped dose can be replaced, and is then due at its new time', () => {
  const home = homeWith().go('08:10').skip();
  home.edit(
    'a',
    {schedule: {times: ['12:00']}},
    {insteadOf: home.doses()[0].id},
  );
  expect([home.times(), home.states()]).toEqual([['12:00'], ['pending']]);
});

test('a stale edit of any part is refused, with both values in words', () => {
  const refusal = (theirs, yours, medicine) => () => {
    const home = homeWith(medicine);
    const {version} = home.medicine('a');
    home.edit('a', theirs, {}, 'tom').edit('a', yours, {version});
  };
  expect(refusal({spare: 1.5}, {spare: null})).toThrow(
    /now says: .*1½.*You had: .*(nothing|empty|none)/is,
  );
  expect(refusal({refillAt: 1.5}, {refillAt: 2.5})).toThrow(
    /now says: .*1½.*You had: .*2½/s,
  );
  expect(refusal({active: false}, {active: true})).toThrow(
    /now says: .*stopped.*You had: .*taken/is,
  );
  for (const [field, theirs, yours] of [
    ['name', 'b', 'c'],
    ['instructions', 'x', 'y'],
    ['compartment', 1, 2],
    ['rxcui', '1', '2'],
    ['form', 'tablet', 'capsule'],
  ]) {
    expect(refusal({[field]: theirs}, {[field]: yours})).toThrow(
      'changed by Tom',
    );
  }
  expect(
    refusal({compartment: 4}, {active: false}, {compartment: 3}),
  ).not.toThrow();
});

test('a planned change follows what is changed for now, and ends with a stop or when it says nothing new', () => {
  const planned = change => {
    const home = homeWith({compartment: 3}).edit(
      'a',
      {pillsPerDose: 2},
      {startsOn: '2027-02-05'},
    );
    return plannedChange(change(home).household.medicines.a, home.now);
  };
  expect(
    planned(home =>
      home.edit('a', {compartment: 4, name: 'b', instructions: 'x'}),
    ),
  ).toMatchObject({
    compartment: 4,
    name: 'b',
    instructions: 'x',
    schedules: [{amount: 2}],
  });
  expect(
    planned(home =>
      home.edit('a', {compartment: 4, name: 'b'}, {startsOn: '2027-02-06'}),
    ),
  ).toMatchObject({compartment: 4, name: 'b', schedules: [{amount: 2}]});
  expect(
    [
      home => home.edit('a', {active: false}),
      home => home.edit('a', {pillsPerDose: 2}),
    ].map(planned),
  ).toEqual([null, null]);
  expect(() => planned(home => home.edit('a', {unit: 'drop'}))).toThrow(
    expect.objectContaining({
      code: 'changePlanned',
      field: 'startsOn',
      message: expect.stringContaining('February 5'),
    }),
  );
});

test('a first dose that was put off holds until the times change', () => {
  const waiting = () =>
    homeWith().edit('a', {}, {firstDoseAt: new Home().at('08:00', 2)});
  expect(days(waiting().edit('a', {pillsPerDose: 2}), 3)).toBe('||08:00');
  expect(days(waiting().reschedule('a', {times: ['09:00']}), 3)).toBe(
    '09:00|09:00|09:00',
  );
});

test('a medicine that is started again takes the senior’s present zone, and one added stopped has no lid', () => {
  const home = homeWith({active: false, compartment: 3});
  expect(home.medicine('a').compartment).toBeNull();
  home
    .write('editProfile', {changes: {timezone: 'Europe/London'}})
    .edit('a', {active: true});
  expect(home.doses()[0].dueAt).toBe(home.at('09:00'));
});

test('a deleted medicine’s lid stays locked, and falls silent', () => {
  const home = homeWith({compartment: 3})
    .withBox()
    .lock(3)
    .obey()
    .go('07:00')
    .write('deleteMedicine', {medicineId: 'a'});
  expect(home.view(3)).toMatchObject({lockChosen: true, waiting: ['plan']});
});

test('a planned change is in force from the first moment of its day', () => {
  const home = homeWith().edit(
    'a',
    {pillsPerDose: 2},
    {startsOn: '2027-02-05'},
  );
  expect(
    [
      ['23:59', 3],
      ['00:00', 4],
    ].map(time => home.go(...time).medicine('a').schedules[0].amount),
  ).toEqual([1, 2]);
});

test('a change for a later day moves the lid at once, and one for today is not planned', () => {
  const later = homeWith({compartment: 3}).edit(
    'a',
    {compartment: 4, pillsPerDose: 2},
    {startsOn: '2027-02-05'},
  );
  expect(later.medicine('a')).toMatchObject({
    compartment: 4,
    schedules: [{amount: 1}],
  });
  const today = homeWith()
    .go('07:00')
    .edit('a', {pillsPerDose: 2}, {startsOn: '2027-02-01'});
  expect([
    today.doses()[0].amount,
    plannedChange(today.household.medicines.a, today.at('06:30')),
  ]).toEqual([2, null]);
});

test('an edit that arrives late leaves the days before it as they were', () => {
  const home = homeWith().go('06:00', 1).edit('a', {name: 'b'}).go('06:00', 3);
  home.edit('a', {pillsPerDose: 2}, {at: home.at('06:00', 2)});
  expect([0, 1, 2].map(day => home.doses(day)[0])).toMatchObject([
    {name: 'a', amount: 1},
    {name: 'b', amount: 1},
    {name: 'b', amount: 2},
  ]);
});

test('an edit asks before dropping a dose that is due this minute, and never drops an earlier one', () => {
  expect(
    asked(homeWith().go('08:30'), {schedule: {times: ['08:00'], days: [3]}}),
  ).toEqual([]);
  expect(
    asked(homeWith().go('08:00'), {schedule: {times: ['08:00'], days: [3]}}),
  ).toEqual(['dropped']);
});
