import {getCalendars, getLocales} from 'expo-localization';
import {setReaderLocale} from '../../../domain/wording/clock.js';

export const phoneZone = () => getCalendars()[0].timeZone;
export const phoneRegion = () => getLocales()[0].regionCode ?? undefined;
export const phoneLanguage = () => getLocales()[0].languageTag;
export const phoneCurrency = () => getLocales()[0].currencyCode ?? '';

export function followPhoneLocale() {
  const [{uses24hourClock}] = getCalendars();
  const hour12 = uses24hourClock === true ? false : undefined;
  setReaderLocale(phoneLanguage(), hour12);
}
