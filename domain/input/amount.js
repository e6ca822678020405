import {invalid} from '../refusal.js';
import {isBlank, plain, typed} from './fields.js';

/** Each unit, with the words that people type for it. */
const UNIT_WORDS = {
  pill: /pills?|tablets?|tabs?|capsules?|caps?/,
  drop: /drops?/,
  puff: /puffs?/,
  spray: /sprays?/,
  patch: /patch(?:es)?/,
  ml: /mls?|millilit(?:er|re)s?/,
  unit: /units?|iu|u/,
  dose: /doses?|injections?|shots?/,
};
export const UNITS = Object.keys(UNIT_WORDS);

export const MOST_STOCK = 9999;
const MOST_PIECES = 20;

const NUMBER_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six'];
const PART_WORDS = [
  [/(and )?(\b(a|one)[ -])?half( of)?( an?)?$/, ' 1/2'],
  [/(and )?three[ -]quarters( of)?( an?)?$/, ' 3/4'],
  [/(and )?(\b(a|one)[ -])?quarter( of)?( an?)?$/, ' 1/4'],
];

// Set apart first, or "1½" would be made plain as "11/2".
const spaced = value =>
  plain(typeof value === 'string' ? value.replace(/[¼-¾⅐-⅞]/g, ' $&') : value)
    .toLowerCase()
    .replace(/ ?[⁄/] ?/g, '/');

function readQuantity(value) {
  if (typeof value === 'number') return value;
  const text = PART_WORDS.reduce(
    (words, [pattern, part]) => words.replace(pattern, part),
    spaced(value),
  )
    .replace(/^[a-z]+/, word =>
      NUMBER_WORDS.includes(word) ? NUMBER_WORDS.indexOf(word) : word,
    )
    .trim();
  // "1.000" could be a thousand, and "11/2" could be 1½.
  if (/^(\d+|\d*[.,]\d\d?|0?[.,]\d{3})$/.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const [, whole = 0, top, bottom] =
    /^(?:(\d+)[ +-]+)?(\d)\/(\d)$/.exec(text) ?? [];
  return top < bottom ? Number(whole) + top / bottom : NaN;
}

/** A multiple of ¼, as people type it. */
export const quantity = (least, most) =>
  typed((value, refuse) => {
    if (isBlank(value)) return refuse('required');
    const number = readQuantity(value);
    if (Number.isNaN(number)) return refuse('quantity');
    if (!Number.isInteger(number * 4)) return refuse('quarters');
    return number >= least && number <= most
      ? number
      : refuse('quantityRange', {least: least === 0.25 ? '¼' : least, most});
  }).meta({type: 'number', multipleOf: 0.25, minimum: least, maximum: most});

export const amount = quantity(0.25, MOST_STOCK);
export const stockCount = quantity(0, MOST_STOCK);

/** An amount typed with its unit, as in "12 units": {number, unit}. */
export function splitUnit(value) {
  for (const [unit, words] of Object.entries(UNIT_WORDS)) {
    const pattern = new RegExp(`^(.*?[^a-z])(?:${words.source})\\.?$`);
    const [, number] = pattern.exec(spaced(value)) ?? [];
    if (number) return {number: number.trim(), unit};
  }
  return {number: value};
}

/** More than this is far likelier the strength, typed in the wrong place. */
export const mostAtOnce = unit =>
  ['ml', 'unit'].includes(unit) ? MOST_STOCK : MOST_PIECES;

export function requireSaneAmount({amount: given, unit}, field) {
  const most = mostAtOnce(unit);
  if (given > most) throw invalid(field, 'amountTooLarge', {most});
}
