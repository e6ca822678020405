import {test} from 'node:test';
import {expect} from 'expect';
import {readContact} from '../../domain/input/contact.js';
import {
  calendarDate,
  sixDigits,
  text,
  timeOfDay,
  timeZone,
} from '../../domain/input/fields.js';
import {newMedicine, stockCount} from '../../domain/input/medicine.js';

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

test('a fraction of a pill gets a message, and is never read as another number', () => {
  refuses(
    stockCount,
    /whole pills.*split/,
    '.5',
    '0.5',
    '1,5',
    '1.5',
    '½',
    '1½',
    '1 1/2',
    0.5,
    '1,000',
  );
  refuses(
    stockCount,
    /whole number from 0 to 9999/,
    '-1',
    'ten',
    '1e3',
    '10000',
    '1 5',
    true,
  );
  reads(stockCount, {' 28 ': 28, '007': 7, '2.0': 2, 0: 0});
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
