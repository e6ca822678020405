import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import {HOUR, offsetAt} from '../../../domain/time.js';

// Hermes cannot name a zone's offset, and rejects some zones. FormatJS answers
// those questions; Hermes still writes dates, since it knows every language.
const HermesFormat = Intl.DateTimeFormat;
require('@formatjs/intl-datetimeformat/polyfill-force.js');
require('@formatjs/intl-datetimeformat/locale-data/en.js');
require('@formatjs/intl-datetimeformat/add-all-tz.js');
const ZoneFormat = Intl.DateTimeFormat;

function DateTimeFormat(locale, options) {
  return new (options?.timeZoneName ? ZoneFormat : HermesFormat)(
    locale,
    options,
  );
}
Intl.DateTimeFormat = Object.assign(DateTimeFormat, {
  supportedLocalesOf: HermesFormat.supportedLocalesOf,
});

// A wrong offset would move every dose, so the app must not start with one.
if (offsetAt(Date.UTC(2027, 6, 1), 'America/New_York') !== -4 * HOUR) {
  throw new Error('Time zones do not work on this phone.');
}
