// The full tables of numbers are too large for the app, so only the server has this rule.
import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

// A range that is newer than the tables has no type.
const ORDINARY = [
  'MOBILE',
  'FIXED_LINE_OR_MOBILE',
  'FIXED_LINE',
  'VOIP',
  undefined,
];

/** False for premium, satellite and other numbers that can cost much to text. */
export function isOrdinaryNumber(address) {
  const number = parsePhoneNumberFromString(address);
  return !number.isNonGeographic() && ORDINARY.includes(number.getType());
}
