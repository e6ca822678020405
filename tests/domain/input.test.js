import {test} from 'node:test';
import {expect} from 'expect';
import {amount, splitUnit, stockCount} from '../../domain/input/amount.js';
import {readContact} from '../../domain/input/contact.js';
import {
  calendarDate,
  dateFrom,
  sixDigits,
  text,
  timeOfDay,
  timeZone,
} from '../../domain/input/fields.js';
import {newMedicine} from '../../domain/input/medicine.js';

function reads(field, pairs) {
  const read = Object.keys(pairs).map(typed => [
    typed,
    field.safeParse(typed).data,
  ]);
  expect(Object.fromEntries(read)).toEqual(pairs);
}

const messageFor = (field, typed) =>
  field.safeParse(typed).error?.issues[0].message;

function refuses(field, pattern, ...inputs) {
  for (const typed of inputs) {
    expect([typed, messageFor(field, typed)]).toEqual([
      typed,
      expect.stringMatching(pattern),
    ]);
  }
}

test('times are read as people type them', () => {
  reads(timeOfDay, {
    8: '08:00',
    '8:00': '08:00',
    '8.00': '08:00',
    '8 pm': '20:00',
    '20:00': '20:00',
    ' 8:30 P.M. ': '20:30',
    '12 am': '00:00',
    '12pm': '12:00',
    '0830': '08:30',
    830: '08:30',
    '20h15': '20:15',
    '08:00:00': '08:00',
    Noon: '12:00',
    '８：３０': '08:30',
  });
  refuses(
    timeOfDay,
    /Type a time/,
    '',
    '24:00',
    '8:60',
    '13 pm',
    '0 am',
    '8.5',
    '8,15',
    'soon',
    8.3,
    null,
  );
});

test('dates are read in other spellings, and an ambiguous one is refused', () => {
  reads(calendarDate, {
    '2027-03-14': '2027-03-14',
    '2027/3/4': '2027-03-04',
    '14.03.2027': '2027-03-14',
    '3/14/2027': '2027-03-14',
    '14 march 2027': '2027-03-14',
    'Mar 2nd, 2027': '2027-03-02',
    '5/5/2027': '2027-05-05',
  });
  refuses(calendarDate, /day first or month first/, '01/02/2027', '1.2.2027');
  refuses(calendarDate, /real date/, '2027-02-30', '3/14/27', 'tomorrow', {});
});

test('a date with no year is the next such day', () => {
  const date = dateFrom('2027-01-06');
  reads(date, {
    'Jan 15': '2027-01-15',
    '15th of January': '2027-01-15',
    'jan 6': '2027-01-06',
    'Jan 3': '2028-01-03',
    '1/15': '2027-01-15',
    '15.1.': '2027-01-15',
    'Feb 29': '2028-02-29',
    'Sept 1': '2027-09-01',
    '3 Jan 2027': '2027-01-03',
  });
  refuses(date, /day first or month first/, '2/3');
  refuses(date, /real date/, 'Feb 30', 'March 2027', '15');
  refuses(calendarDate, /real date/, 'Jan 15');
});

test('an amount is read as people type it, and never as another number', () => {
  reads(amount, {
    '½': 0.5,
    '1/2': 0.5,
    '.5': 0.5,
    '0,5': 0.5,
    half: 0.5,
    'Half a': 0.5,
    'a quarter': 0.25,
    '¾': 0.75,
    '1,5': 1.5,
    '1.50': 1.5,
    '1½': 1.5,
    '1 1/2': 1.5,
    '1-1/2': 1.5,
    'one and a half': 1.5,
    two: 2,
    12: 12,
  });
  refuses(
    amount,
    /just the amount/,
    '11/2',
    '1.000',
    '1,000',
    '1-2',
    '1 5',
    '1e3',
    '-1',
    '1/0',
    '10 mg',
    true,
  );
  refuses(amount, /halves or quarters/, '0.3', '1/3', '⅓', 0.1);
  refuses(amount, /from ¼ to 9999/, '0', '10000');
  reads(stockCount, {' 28 ': 28, '007': 7, '2.0': 2, 0: 0, '27½': 27.5});
});

test('an amount may be typed with its unit, but a strength is no amount', () => {
  const read = typed => {
    const {number, unit} = splitUnit(typed);
    return [amount.safeParse(number).data, unit];
  };
  const pairs = {
    '12 units': [12, 'unit'],
    '12u': [12, 'unit'],
    '12 IU': [12, 'unit'],
    '2.5mL': [2.5, 'ml'],
    '½ tablet': [0.5, 'pill'],
    'half a tablet': [0.5, 'pill'],
    '1½ tabs.': [1.5, 'pill'],
    'two puffs': [2, 'puff'],
    '1 drop': [1, 'drop'],
    2: [2, undefined],
    '10 mg': [undefined, undefined],
    '100 units/mL': [undefined, 'ml'],
  };
  expect(
    Object.fromEntries(Object.keys(pairs).map(typed => [typed, read(typed)])),
  ).toEqual(pairs);
});

test('a contact has one spelling', () => {
  const address = (typed, region) => readContact(typed, region).address;
  expect(address('  Rose.Smith @Example.COM ')).toBe('rose.smith@example.com');
  for (const typed of [
    '+1 415-555-0123',
    '001 (415) 555 0123',
    '415.555.0123',
  ]) {
    expect(address(typed, 'US')).toBe('+14155550123');
  }
  expect(() => address('415 555 0123')).toThrow(/country code/);
  expect(() => address('rose@example')).toThrow(/not complete/);
  expect(() => address('a@example.com\r\nBcc: b@example.com')).toThrow(
    /not complete/,
  );
  expect(() => address('rose')).toThrow(/e-mail address or a phone/);
});

test('codes, zones and text are cleaned', () => {
  reads(sixDigits, {'123 456': '123456', '012-345': '012345'});
  reads(timeZone, {
    'europe/berlin': 'Europe/Berlin',
    'America/New York': 'America/New_York',
    'Europe/Kyiv': 'Europe/Kyiv',
  });
  refuses(timeZone, /time zone/, 'Mars/Base', '+02:00', '');
  reads(text(20), {'  Vitamin \n D ': 'Vitamin D', '💊 <b>': '💊 <b>'});
  refuses(text(20), /cannot be shown/, 'a\u0000b', 'a\ud800');
});

test('a schedule is refused if it repeats a time or ends before it starts', () => {
  const medicine = schedule => ({name: 'A', stock: 1, schedule});
  refuses(
    newMedicine,
    /already in the list/,
    medicine({times: ['8', '08:00']}),
  );
  refuses(newMedicine, /at least one day/, medicine({times: ['8'], days: []}));
  refuses(
    newMedicine,
    /before the first/,
    medicine({times: ['8'], startDate: '2027-02-02', endDate: '2027-02-01'}),
  );
  expect(
    newMedicine.parse(medicine({times: ['8 pm', '8'], days: [3, 1, 3]}))
      .schedule,
  ).toMatchObject({
    times: ['08:00', '20:00'],
    days: [1, 3],
  });
});
