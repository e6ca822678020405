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

export const say = (key, values) => words.t(key, values);
