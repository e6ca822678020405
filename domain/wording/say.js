import {createInstance} from 'i18next';
import en from './en.js';

/** Holds the rules' own words. The app adds the words of its screens. */
export const words = createInstance();

words.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  interpolation: {escapeValue: false},
});

// Finding a sentence takes i18next many times longer than filling it in.
const sentences = new Map();

export function say(key, values = {}) {
  const {count, context} = values;
  const name = `${key} ${count} ${context}`;
  if (!sentences.has(name))
    sentences.set(
      name,
      words.t(key, {count, context, skipInterpolation: true}),
    );
  return words.services.interpolator.interpolate(
    sentences.get(name),
    values,
    words.language,
    {},
  );
}
