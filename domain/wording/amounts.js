import {say} from './say.js';

const QUARTERS = ['', '¼', '½', '¾'];

export function quantityText(number) {
  const whole = Math.floor(number);
  return `${whole || ''}${QUARTERS[(number - whole) * 4]}` || '0';
}

/** "½ pill", "12 units". */
export const amountText = ({amount, unit}) =>
  say(`unit.${unit}`, {
    count: amount > 0 && amount <= 1 ? 1 : 2,
    amount: quantityText(amount),
  });

/** The name and strength of a dose or a prescription. */
export const nameText = ({name, strength}) =>
  `${name} ${strength.replace(/(\d) /g, '$1\u00a0')}`.trim();

/** What a person typed, as a sentence among others. */
export const sentenceText = text =>
  text &&
  text[0].toUpperCase() + text.slice(1) + (/[.!?]$/.test(text) ? '' : '.');
