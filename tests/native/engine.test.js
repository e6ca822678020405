import {Temporal} from 'temporal-polyfill';

const {DateTimeFormat, PluralRules} = Intl;

/** Intl as on Hermes: no plural rules, offsets or other zones, and a 24 for midnight. */
function loadOnHermes() {
  delete Intl.PluralRules;
  Intl.DateTimeFormat = function (locale, {hour12, ...options}) {
    if (options.timeZone !== 'UTC' || options.timeZoneName)
      throw new RangeError('Not on Hermes');
    const cycle = hour12 === false && {hourCycle: 'h24'};
    return new DateTimeFormat(locale, {...options, ...cycle});
  };
  jest.resetModules();
  require('../../src/services/device/engine');
}

afterEach(() => Object.assign(Intl, {DateTimeFormat, PluralRules}));

test('zones work on an engine that can neither name offsets nor knows every zone', () => {
  const cases = [
    'Asia/Kolkata',
    'Europe/Kyiv',
    'Asia/Calcutta',
    'America/St_Johns',
    'Australia/Lord_Howe',
    'UTC',
  ].flatMap(zone =>
    ['2027-03-14', '2027-03-28', '2027-10-03', '2040-07-01'].map(date => ({
      zone,
      date,
      right: Temporal.PlainDateTime.from(`${date}T02:15`).toZonedDateTime(zone)
        .epochMilliseconds,
    })),
  );
  loadOnHermes();
  const {dayOfDate, instantOf} = require('../../domain/time');
  const {timeZone} = require('../../domain/input/fields');
  for (const {zone, date, right} of cases) {
    expect([zone, date, instantOf(dayOfDate(date), '02:15', zone)]).toEqual([
      zone,
      date,
      right,
    ]);
    expect(timeZone.parse(zone.toLowerCase())).toBe(zone);
  }
  expect(timeZone.safeParse('Mars/Olympus').success).toBe(false);
});

test('every zone that the server knows is known, and only one in use is unpacked', () => {
  loadOnHermes();
  const {offsetAt, zoneNamed} = require('../../domain/time');
  offsetAt(Date.UTC(2027, 6, 1), 'Europe/Berlin');
  const unpacked = Object.values(require('moment-timezone').tz._zones).filter(
    zone => typeof zone !== 'string',
  );
  expect(unpacked.map(({name}) => name)).toEqual(['Europe/Berlin']);
  expect(
    Intl.supportedValuesOf('timeZone').filter(zone => !zoneNamed(zone)),
  ).toEqual([]);
});

test('dates, half past midnight and plurals are written rightly', () => {
  loadOnHermes();
  const clock = require('../../domain/wording/clock');
  const {amountText} = require('../../domain/wording/amounts');
  clock.setReaderLocale('de-DE');
  expect(clock.dateText(20_891)).toBe('Sonntag, 14. März');
  clock.setReaderLocale('en-US', false);
  expect(clock.wallTimeText('00:30')).toBe('00:30');
  expect([1, 2].map(amount => amountText({amount, unit: 'pill'}))).toEqual([
    '1 pill',
    '2 pills',
  ]);
});
