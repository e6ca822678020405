import {createInstance} from 'i18next';
import {remembered} from '../remembered.js';
import en from './en.js';
import care from './enCare.js';
import circle from './enCircle.js';
import limits from './enLimits.js';
import messages from './enMessages.js';
import prescriptions from './enPrescriptions.js';
import reminders from './enReminders.js';
import sync from './enSync.js';

/** Holds the rules' own words. The app adds the words of its screens. */
export const words = createInstance();

words.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  interpolation: {escapeValue: false},
});

for (const part of [
  care,
  circle,
  limits,
  messages,
  prescriptions,
  reminders,
  sync,
]) {
  words.addResourceBundle('en', 'translation', part, true);
}

// Finding a sentence takes i18next many times longer than filling it in.
const sentenceFor = remembered((name, key, count, context) =>
  words.t(key, {count, context, skipInterpolation: true}),
);

export function say(key, values = {}) {
  const {count, context} = values;
  return words.services.interpolator.interpolate(
    sentenceFor(`${key} ${count} ${context}`, key, count, context),
    values,
    words.language,
    {},
  );
}
