import {Temporal} from 'temporal-polyfill';

test('zones work on an engine that can neither name offsets nor knows every zone', () => {
  const cases = [
    'Asia/Kolkata',
    'Europe/Kyiv',
    'Asia/Calcutta',
    'America/St_Johns',
    'Australia/Lord_Howe',
    'UTC',
  ].flatMap(zone =>
    ['2027-03-14', '2027-03-28', '2027-10-03', '2027-11-07'].map(date => ({
      zone,
      date,
      right: Temporal.PlainDateTime.from(`${date}T02:15`).toZonedDateTime(zone)
        .epochMilliseconds,
    })),
  );
  const Real = Intl.DateTimeFormat;
  Intl.DateTimeFormat = function HermesFormat(locale, options) {
    if (options.timeZone !== 'UTC' || options.timeZoneName)
      throw new RangeError('Not on Hermes');
    return new Real(locale, options);
  };

  require('../../src/services/device/engine');
  const {dayOfDate, instantOf} = require('../../domain/time');
  const {setReaderLocale, dateText} = require('../../domain/wording/clock');
  const {timeZone} = require('../../domain/input/fields');
  for (const {zone, date, right} of cases) {
    expect([zone, date, instantOf(dayOfDate(date), '02:15', zone)]).toEqual([
      zone,
      date,
      right,
    ]);
    expect(timeZone.parse(zone)).toBe(zone);
  }
  setReaderLocale('de-DE');
  expect(dateText(dayOfDate('2027-03-14'))).toBe('Sonntag, 14. März');
  Intl.DateTimeFormat = Real;
});
