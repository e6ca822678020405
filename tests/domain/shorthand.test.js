import {test} from 'node:test';
import {expect} from 'expect';
import {Home} from '../support/home.js';

// What a write may leave unsaid, and what it may not say.

const TWO = [
  {times: ['08:00'], amount: 2},
  {times: ['20:00'], amount: 1},
];
const homeWith = medicine => new Home().add('a', medicine);
const rounds = home =>
  home
    .medicine('a')
    .schedules.map(({times, amount}) => `${amount} at ${times}`);
const refusalOf = work => {
  try {
    work();
  } catch ({code, field, message}) {
    return {code, field, message};
  }
  return null;
};
const refused = (code, field, words = '') => ({
  code,
  field,
  message: expect.stringContaining(words),
});

test('one schedule and a list may come together only if one of them is an echo', () => {
  const edited = change => {
    const home = homeWith({schedules: TWO});
    return rounds(home.edit('a', change(home.medicine('a').schedules)));
  };
  const later = {times: ['09:00'], amount: 3};
  expect(edited(([first]) => ({schedule: first, schedules: [later]}))).toEqual([
    '3 at 09:00',
  ]);
  expect(edited(() => ({schedule: later, schedules: [later]}))).toEqual([
    '3 at 09:00',
  ]);
  expect(edited(schedules => ({schedule: schedules[0], schedules}))).toEqual([
    '2 at 08:00',
    '1 at 20:00',
  ]);
  expect(
    refusalOf(() => edited(() => ({schedule: later, schedules: [TWO[1]]}))),
  ).toEqual(refused('invalid', 'schedule', 'either schedule or schedules'));
  expect(
    refusalOf(() => edited(schedules => ({schedule: later, schedules}))),
  ).toEqual(refused('severalSchedules'));
  expect(refusalOf(() => edited(() => ({schedule: later})))).toEqual(
    refused('severalSchedules'),
  );
  expect(refusalOf(() => homeWith({schedule: later, schedules: TWO}))).toEqual(
    refused('invalid', 'schedule'),
  );
});

test('a reply that is sent back with one part changed changes that part', () => {
  const sentBack = change => {
    const home = homeWith({pillsPerDose: 2});
    const {schedules} = home.medicine('a');
    return rounds(
      home.edit('a', {
        schedules,
        schedule: schedules[0],
        ...change(schedules[0]),
      }),
    );
  };
  expect(sentBack(() => ({pillsPerDose: 3}))).toEqual(['3 at 08:00']);
  expect(
    sentBack(old => ({pillsPerDose: 2, schedule: {...old, amount: 4}})),
  ).toEqual(['4 at 08:00']);
  expect(sentBack(old => ({schedule: {...old, times: ['9']}}))).toEqual([
    '2 at 09:00',
  ]);
});

test('an amount is never guessed for a medicine that has several', () => {
  const edited = changes => () =>
    rounds(homeWith({schedules: TWO}).edit('a', changes));
  const schedules = [{times: ['9']}];
  expect(
    [{pillsPerDose: 3}, {schedules}].map(changes => refusalOf(edited(changes))),
  ).toEqual(Array(2).fill(refused('severalAmounts')));
  expect(edited({schedules, pillsPerDose: 3})()).toEqual(['3 at 09:00']);
  expect(edited({name: 'b'})()).toEqual(['2 at 08:00', '1 at 20:00']);
  expect(
    rounds(
      homeWith({schedules: TWO.map(({times}) => ({times}))}).edit('a', {
        pillsPerDose: 3,
      }),
    ),
  ).toEqual(['3 at 08:00', '3 at 20:00']);
});

test('a medicine keeps its amount as it becomes as-needed and scheduled again', () => {
  const home = homeWith({pillsPerDose: 2}).edit('a', {asNeeded: {gapHours: 4}});
  expect(home.medicine('a')).toMatchObject({
    schedules: [],
    asNeeded: {gapHours: 4, amount: 2},
  });
  expect(
    home.edit('a', {pillsPerDose: 3}).medicine('a').asNeeded,
  ).toMatchObject({gapHours: 4, amount: 3});
  expect(home.edit('a', {schedules: []}).medicine('a').asNeeded).toMatchObject({
    amount: 3,
  });
  expect([
    rounds(home.edit('a', {schedule: {times: ['9']}})),
    home.medicine('a').asNeeded,
  ]).toEqual([['3 at 09:00'], null]);
});

test('an interval keeps its first day unless it changes, and so does a course that is over', () => {
  const firstDay = (before, after) =>
    homeWith(before)
      .go('06:00', 3)
      .edit('a', {schedule: {times: ['9'], ...after}})
      .medicine('a').schedules[0].startDate;
  expect([
    firstDay({everyDays: 2}, {everyDays: 2}),
    firstDay({everyMonths: 1}, {everyMonths: 1}),
    firstDay({}, {endDate: '2027-02-03'}),
  ]).toEqual(Array(3).fill('2027-02-01'));
  expect([
    firstDay({everyDays: 2}, {everyDays: 3}),
    firstDay({everyMonths: 1}, {everyMonths: 2}),
    firstDay({}, {endDate: '2027-02-04'}),
    firstDay({}, {}),
  ]).toEqual(Array(4).fill('2027-02-04'));
});

test('a prescription that cannot be followed is refused, with the field at fault', () => {
  const clashing = [
    {times: ['8'], days: [3]},
    {times: ['7', '8'], everyDays: 3},
    {times: ['7'], days: [4]},
  ];
  const cases = [
    [
      {schedules: []},
      refused('invalid', 'schedules', 'either schedules or asNeeded'),
    ],
    [
      {schedules: TWO, asNeeded: {gapHours: 4}},
      refused('invalid', 'schedules'),
    ],
    [{pillsPerDose: 21}, refused('invalid', 'amount', 'at most 20')],
    [{asNeeded: {amount: 21}}, refused('invalid', 'amount', 'at most 20')],
    [
      {asNeeded: {amount: 3, mostPerDay: 2}},
      refused('invalid', 'asNeeded.mostPerDay', 'One dose is more'),
    ],
    [{asNeeded: {amount: 2, mostPerDay: 2}}, null],
    [
      {schedules: [TWO[0], {...TWO[1], endDate: '2027-01-31'}]},
      refused('alreadyEnded', 'schedule.endDate'),
    ],
    [
      {schedules: clashing.slice(0, 2)},
      refused('schedulesClash', 'schedules', 'February 10'),
    ],
    [
      {schedules: clashing},
      refused('schedulesClash', 'schedules', 'February 4'),
    ],
    [{schedules: [clashing[0], {times: ['8'], everyDays: 7}]}, null],
    [
      {
        schedules: [
          {times: ['8'], endDate: '2027-02-05'},
          {times: ['8'], startDate: '2027-02-06'},
        ],
      },
      null,
    ],
  ];
  expect(
    cases.map(([medicine]) => refusalOf(() => homeWith(medicine))),
  ).toEqual(cases.map(([, expected]) => expected));
});

test('other writes that cannot be done say why, and where', () => {
  const pause = (home, from, until, fields) =>
    home.write('addPause', {
      pauseId: 'p',
      from: home.at(...from),
      until: home.at(...until),
      ...fields,
    });
  const cases = [
    [home => home.add('a'), refused('idTaken')],
    [
      home => home.add('b', {compartment: 3}),
      refused('compartmentTaken', 'compartment', 'Compartment 3 holds a'),
    ],
    [
      home => home.edit('x', {name: 'b'}, {version: {}}),
      refused('deletedMeanwhile'),
    ],
    [home => home.edit('x', {name: 'b'}), refused('notFound')],
    [home => home.edit('a', {name: 'b'}, {startsOn: '2028-02-02'}), null],
    [
      home => home.edit('a', {name: 'b'}, {startsOn: '2028-02-03'}),
      refused('startsTooLate', 'startsOn'),
    ],
    [
      home => home.take().write('deleteMedicine', {medicineId: 'a'}),
      refused('hasRecords', undefined, 'a has recorded'),
    ],
    [
      home => home.take().undo().write('deleteMedicine', {medicineId: 'a'}),
      null,
    ],
    [home => home.take(home.doses(2)[0]), refused('notFound')],
    [home => home.go('08:00').take(home.doses(2)[0]), null],
    [home => home.take(undefined, {takenAt: home.at('06:05')}), null],
    [
      home => home.take(undefined, {takenAt: home.at('06:06')}),
      refused('inFuture', 'at'),
    ],
    [home => home.take(undefined, {takenAt: home.at('08:00', -2)}), null],
    [
      home => home.take(undefined, {takenAt: home.at('07:59', -2)}),
      refused('longBeforeDue', 'at'),
    ],
    [
      home =>
        home.write('takeExtraDose', {
          medicineId: 'a',
          takenAt: home.at('23:00', -15),
        }),
      refused('tooFarBack', 'at', '14 days'),
    ],
    [
      home => home.write('takeExtraDose', {medicineId: 'a', amount: 21}),
      refused('invalid', 'amount'),
    ],
    [
      home => home.write('snoozeDose', {doseId: home.doses()[0].id}),
      refused('notDue'),
    ],
    [
      home =>
        home.go('08:59').write('snoozeDose', {doseId: home.doses()[0].id}),
      refused('tooLateToSnooze'),
    ],
    [
      home =>
        home.write('correctTime', {
          doseId: home.doses()[0].id,
          reportId: 'r',
          takenAt: home.now,
        }),
      refused('recordChanged'),
    ],
    [
      home =>
        home.take(undefined, {id: 'r', state: 'skipped'}).write('correctTime', {
          doseId: home.doses()[0].id,
          reportId: 'r',
          takenAt: home.now,
        }),
      refused('recordChanged'),
    ],
    [
      home =>
        home.take().write('correctTime', {
          doseId: home.doses()[0].id,
          reportId: 'r',
          takenAt: home.now,
        }),
      refused('recordChanged'),
    ],
    [
      home => pause(home, ['07:00'], ['07:00']),
      refused('pauseBackwards', 'until'),
    ],
    [home => pause(home, ['07:00'], ['23:00', 30]), null],
    [
      home => pause(home, ['07:00'], ['00:00', 31]),
      refused('pauseTooLong', 'until', '30 days'),
    ],
    [
      home => pause(home, ['23:00', -15], ['07:00']),
      refused('tooFarBack', 'from'),
    ],
    [
      home => pause(home, ['07:00'], ['09:00'], {medicineId: 'x'}),
      refused('notFound'),
    ],
    [
      home => pause(pause(home, ['07:00'], ['09:00']), ['07:00'], ['09:00']),
      refused('idTaken'),
    ],
    [
      home =>
        pause(home, ['07:00'], ['09:00']).write('movePauseEnd', {
          pauseId: 'p',
          until: home.at('00:00', 31),
        }),
      refused('pauseTooLong', 'until'),
    ],
  ];
  expect(
    cases.map(([work]) => refusalOf(() => work(homeWith({compartment: 3})))),
  ).toEqual(cases.map(([, expected]) => expected));
});

test('a reply that is sent back with only its pillsPerDose changed gets that amount', () => {
  const amountAfter = echo => {
    const home = new Home().add('a', {});
    const {schedules} = home.medicine('a');
    home.edit('a', {pillsPerDose: 2, ...echo(schedules)});
    return home
      .medicine('a')
      .schedules.map(({times, amount}) => `${times} ${amount}`);
  };
  const later = one => ({...one, times: ['09:00']});
  expect(
    [
      amountAfter(([schedule]) => ({schedule})),
      amountAfter(schedules => ({schedules})),
      amountAfter(schedules => ({schedules, schedule: schedules[0]})),
      amountAfter(schedules => ({schedules, schedule: later(schedules[0])})),
      amountAfter(([schedule]) => ({schedule: {...schedule, amount: 3}})),
    ].flat(),
  ).toEqual(['08:00 2', '08:00 2', '08:00 2', '09:00 2', '08:00 3']);
});

test('new limits replace the old, and keep the amount', () => {
  const home = new Home().add('a', {asNeeded: {gapHours: 4, amount: 2}});
  expect(
    home.edit('a', {asNeeded: {gapHours: 6}}).medicine('a').asNeeded,
  ).toMatchObject({gapHours: 6, amount: 2});
});
