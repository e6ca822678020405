import {test} from 'node:test';
import {expect} from 'expect';
import fc from 'fast-check';
import {
  blankMedicineForm,
  changesToMedicine,
  formOfMedicine,
  medicineForm,
} from '../../domain/input/medicineForm.js';
import {blankPattern} from '../../domain/input/scheduleForm.js';
import {draftOf} from '../../domain/medicines/drafts.js';
import {dischargeList} from '../../scripts/dischargeList.mjs';
import {Home} from '../support/home.js';

const TODAY = '2027-02-01';

const read = (pattern, fields) =>
  medicineForm(TODAY).safeParse({
    ...blankMedicineForm(),
    name: 'A',
    patterns: [
      {...blankPattern(), times: [{time: '8', amount: '1'}], ...pattern},
    ],
    ...fields,
  });

const faultsOf = ({error}) =>
  error.issues.map(({path, message}) => `${path.join('.')}: ${message}`);

function changesWhenUntouched(fields) {
  const home = new Home().write('addMedicine', {
    medicineId: 'a',
    medicine: fields,
  });
  const stored = home.household.medicines.a;
  const form = formOfMedicine(home.household, stored, home.now);
  return changesToMedicine(stored, medicineForm(TODAY).parse(form));
}

test('opening and saving any medicine changes nothing', () => {
  for (const medicine of dischargeList(TODAY)) {
    expect(changesWhenUntouched(medicine)).toEqual({});
  }
  const repeat = fc.oneof(
    fc.record({days: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1})}),
    fc.record({everyDays: fc.integer({min: 1, max: 3})}),
    fc.record({everyMonths: fc.integer({min: 1, max: 2})}),
    fc.constant({}),
  );
  const schedule = fc
    .tuple(
      repeat,
      fc.record({
        times: fc.subarray(['08:00', '13:00', '20:00'], {
          minLength: 1,
          maxLength: 2,
        }),
        amount: fc.constantFrom(0.25, 1, 1.5),
      }),
      fc.constantFrom(
        {},
        {},
        {endDate: '2027-02-03'},
        {startDate: '2027-02-04', endDate: '2027-02-09'},
      ),
    )
    .map(parts => Object.assign({}, ...parts));
  fc.assert(
    fc.property(fc.array(schedule, {minLength: 1, maxLength: 3}), schedules => {
      try {
        expect(changesWhenUntouched({name: 'A', schedules})).toEqual({});
      } catch (error) {
        fc.pre(error.code !== 'schedulesClash');
        throw error;
      }
    }),
    {seed: 3, numRuns: 500},
  );
});

test('steps follow one another across a month’s end, and a blank length repeats', () => {
  const steps = [
    ['4', '2'],
    ['2 1/2', ''],
    ['1', '1'],
    ['', ''],
  ].map(([amount, days]) => ({amount, days}));
  const {schedules} = read({repeat: 'steps', steps, startDate: 'Feb 26'}).data;
  expect(
    schedules.map(one => `${one.amount} ${one.startDate} ${one.endDate}`),
  ).toEqual([
    '4 2027-02-26 2027-02-27',
    '2.5 2027-02-28 2027-03-01',
    '1 2027-03-02 2027-03-02',
  ]);
});

test('a date with no year is the next such day', () => {
  const endOf = endDate => read({endDate}).data.schedules[0].endDate;
  expect(['Jan 15', '1 feb', '29 February'].map(endOf)).toEqual([
    '2028-01-15',
    '2027-02-01',
    '2028-02-29',
  ]);
});

test('each fault is named beside its field', () => {
  const times = [
    {time: '8', amount: '500 mg'},
    {time: '08:00', amount: '12 units'},
    {time: '9', amount: '75'},
  ];
  expect(faultsOf(read({times}))).toEqual([
    expect.stringMatching(/^patterns.0.times.1.time: .*already in the list/),
    expect.stringMatching(/^patterns.0.times.0.amount: Type just the amount/),
    expect.stringMatching(/^patterns.0.times.1.amount: .*not the unit/),
    expect.stringMatching(/^patterns.0.times.2.amount: .*not the strength/),
  ]);
  const weekAmounts = ['1', '1', '', '1', '1', '1', '1'];
  expect(faultsOf(read({repeat: 'byWeekday', weekAmounts}))).toEqual([
    'patterns.0.weekAmounts.2: Please fill this in.',
  ]);
  const steps = [
    {amount: '4', days: '3'},
    {amount: '', days: ''},
    {amount: '2', days: ''},
  ];
  expect(faultsOf(read({repeat: 'steps', steps}))).toEqual([
    'patterns.0.steps.1.amount: Please fill this in.',
  ]);
});

test('a blank threshold becomes a week’s doses, and a course that is over cannot be added', () => {
  const home = new Home({time: '12:00'});
  const draft = pattern =>
    draftOf(
      home.household,
      {medicineId: 'a', values: read(pattern).data},
      home.now,
    );
  const twice = [
    {time: '8', amount: '2'},
    {time: '20', amount: '½'},
  ];
  expect(
    [{times: twice}, {repeat: 'everyMonths', every: '1'}].map(
      one => draft(one).medicine.refillAt,
    ),
  ).toEqual([17.5, 1]);
  expect(() => draft({startDate: '2027-01-20', endDate: '2027-01-30'})).toThrow(
    'already passed',
  );
});
