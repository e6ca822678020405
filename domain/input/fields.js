import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import deburr from 'lodash.deburr';
import * as z from 'zod';
import {dayOfDate, instantOf, zoneNamed} from '../time.js';
import {say} from '../wording/say.js';

// Each field takes what a person types, and also its own clean result.

/** A field made from a function that cleans a value or calls `refuse`. */
export const typed = clean =>
  z.any().transform((value, {issues}) =>
    clean(value, (key, values) => {
      issues.push({
        code: 'custom',
        input: value,
        message: say(`input.${key}`, values),
      });
      return z.NEVER;
    }),
  );

export const isBlank = value =>
  value == null || (typeof value === 'string' && value.trim() === '');

/** What was typed, with full-width and spaced forms made plain. */
export const plain = value =>
  ['string', 'number'].includes(typeof value)
    ? String(value).normalize('NFKC').trim().replace(/\s+/g, ' ')
    : '';

export const blankAsNull = field =>
  z.preprocess(value => (isBlank(value) ? null : value), field.nullable());

// PostgreSQL cannot store a NUL or half of a surrogate pair.
const UNSHOWABLE = /[^\P{Cc}\s]|\p{Cs}/u;

export const text = (most, {required = false, lines = false} = {}) =>
  typed((value, refuse) => {
    if (isBlank(value)) return required ? refuse('required') : '';
    if (typeof value !== 'string') return refuse('text');
    if (UNSHOWABLE.test(value)) return refuse('hiddenCharacters');
    const clean = lines ? value.trim() : value.trim().replace(/\s+/g, ' ');
    return clean.length > most ? refuse('tooLong', {most}) : clean;
  }).meta({type: 'string', maxLength: most});

export const wholeNumber = (least, most) =>
  typed((value, refuse) => {
    if (isBlank(value)) return refuse('required');
    // "2.0" is 2, but "1.000" could be a thousand.
    const digits = plain(value).replace(/[.,]00?$/, '');
    const inRange = /^\d+$/.test(digits) && digits >= least && digits <= most;
    return inRange ? Number(digits) : refuse('wholeNumber', {least, most});
  }).meta({type: 'integer', minimum: least, maximum: most});

// No comma: "8,15" could be two times.
const TIME = /^(\d\d?)(?: ?[:.h]? ?(\d\d)(?::00)?)? ?(?:([ap])\.? ?m?\.?|h)?$/;
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
]);

export const timeOfDay = typed((value, refuse) => {
  // A JSON number would lose the difference between 8.3 and 8.30.
  const lower = typeof value === 'string' ? plain(value).toLowerCase() : '';
  const [, hour, minute = '00', half] =
    TIME.exec(NAMED_TIMES.get(lower) ?? lower) ?? [];
  const isHour = half ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!isHour || minute > 59) return refuse('time');
  const hour24 = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(hour24).padStart(2, '0')}:${minute}`;
}).meta({type: 'string', examples: ['08:00', '8 pm']});

const DATE_FORMS = [
  'yyyy M d',
  'd M yyyy',
  'M d yyyy',
  'd MMMM yyyy',
  'MMMM d yyyy',
];

const datesIn = (parts, forms) =>
  forms
    .map(form => parse(parts, form, 0))
    .filter(date => isValid(date))
    .filter(date => date.getFullYear() >= 2000 && date.getFullYear() <= 2100)
    .map(date =>
      new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
        .toISOString()
        .slice(0, 10),
    );

/** For each way to read a day and month, the first such date from `earliest` on. */
function nextDatesIn(parts, earliest) {
  // Enough years to come to a February 29.
  const years = [0, 1, 2, 3, 4].map(n => Number(earliest.slice(0, 4)) + n);
  return DATE_FORMS.flatMap(
    form =>
      years
        .flatMap(year => datesIn(`${parts} ${year}`, [form]))
        .find(date => date >= earliest) ?? [],
  );
}

/** With `earliest`, a date may lack its year, and is the first such from then on. */
export const dateFrom = earliest =>
  typed((value, refuse) => {
    const parts = plain(value)
      .replace(/(\d)(st|nd|rd|th)\b( of\b)?/gi, '$1')
      .replace(/\bsept\b/i, 'sep')
      .replace(/[\s,./-]+/g, ' ')
      .trim();
    const readings = new Set(
      earliest && parts.split(' ').length === 2
        ? nextDatesIn(parts, earliest)
        : datesIn(parts, DATE_FORMS),
    );
    if (readings.size > 1) return refuse('dateAmbiguous', {text: plain(value)});
    return [...readings][0] ?? refuse('date');
  }).meta({type: 'string', format: 'date'});

export const calendarDate = dateFrom(null);

const instantError = {error: say('input.instant')};
export const instant = z
  .int(instantError)
  .min(0, instantError)
  .max(2 ** 43)
  .meta({format: 'date-time'});

export const timeZone = typed((value, refuse) => {
  const name = plain(value).replaceAll(' ', '_');
  if (!/^[a-z][\w+/-]{1,60}$/i.test(name)) return refuse('zone');
  return zoneNamed(name) ?? refuse('zone');
}).meta({type: 'string', examples: ['Europe/Berlin']});

const code = (pattern, message) =>
  typed((value, refuse) => {
    const clean = plain(value).replace(/[ -]/g, '').toUpperCase();
    return pattern.test(clean) ? clean : refuse(message);
  }).meta({type: 'string', pattern: pattern.source});

export const sixDigits = code(/^\d{6}$/, 'code');
export const invitationCode = code(/^[A-Z\d]{8}$/, 'invitation');
export const drugCode = code(/^\d{1,10}$/, 'drugCode');

export const recordId = z.string().regex(/^[a-zA-Z\d][\w.:-]{0,99}$/);

/** The version of a record that an edit was made from, as it was handed out. */
export const recordVersion = z.record(
  z.string().max(20),
  z.object({id: recordId}),
);

/** A number with a decimal point or comma. "1,234" could be either, so is refused. */
export const decimal = typed((value, refuse) => {
  if (isBlank(value)) return refuse('required');
  if (Number.isFinite(value)) return value;
  const digits = plain(value).replace(',', '.');
  return /^\d{1,9}(\.\d{0,2})?$/.test(digits)
    ? Number(digits)
    : refuse('decimal');
}).meta({type: 'number'});

/** Reports a fault in one field, from a check of a whole form. */
export function fault({issues}, path, key, values) {
  const message = say(`input.${key}`, values);
  issues.push({code: 'custom', input: null, path, message});
  return z.NEVER;
}

/** A form's {date, time}, as an instant in a zone. */
export const wallMoment = (zone, earliest) =>
  z
    .object({date: dateFrom(earliest), time: timeOfDay})
    .transform(({date, time}) => instantOf(dayOfDate(date), time, zone));

/** For matching names: lower case, with no accents or punctuation. */
export const folded = name =>
  deburr(name.normalize('NFKD').replace(/\p{M}/gu, ''))
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
