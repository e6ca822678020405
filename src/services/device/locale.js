import {getCalendars, getLocales} from 'expo-localization';
import {AppState} from 'react-native';
import {
  setReaderLocale,
  setReaderPlace,
} from '../../../domain/wording/clock.js';

export const phoneZone = () => getCalendars()[0].timeZone;
export const phoneRegion = () => getLocales()[0].regionCode ?? undefined;
export const phoneLanguage = () => getLocales()[0].languageTag;
export const phoneCurrency = () => getLocales()[0].currencyCode ?? '';

let clock = Date;

/** Words such as "today" then follow this clock. */
export const followClock = trueClock => void (clock = trueClock);

export function followPhoneLocale() {
  const [{uses24hourClock}] = getCalendars();
  const hour12 = uses24hourClock === true ? false : undefined;
  setReaderLocale(phoneLanguage(), hour12);
  // Asking the phone is slow, and its zone changes only between journeys.
  let zone = phoneZone();
  AppState.addEventListener('change', () => (zone = phoneZone()));
  setReaderPlace({zone: () => zone, now: () => clock.now()});
}
