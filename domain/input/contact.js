import {parsePhoneNumberFromString} from 'libphonenumber-js';
import * as z from 'zod';
import {Refusal} from '../refusal.js';
import {say} from '../wording/say.js';
import {plain} from './fields.js';

const emailAddress = z.email().max(254);

const refusal = key =>
  new Refusal('invalid', {field: 'contact', reason: say(`input.${key}`)});

/**
 * One spelling for each contact, so that one person has one account. `region`
 * is the country in which to read a number that has no country code.
 */
export function readContact(typedContact, region) {
  const contact = plain(typedContact);
  if (contact.includes('@')) {
    const address = contact.replace(/ ?([@.]) ?/g, '$1').toLowerCase();
    if (!emailAddress.safeParse(address).success) throw refusal('email');
    return {channel: 'email', address};
  }
  if (!/\d/.test(contact)) throw refusal('contact');
  const number = parsePhoneNumberFromString(contact.replace(/^00/, '+'), {
    defaultCountry: region,
    extract: false,
  });
  if (!number?.isPossible()) throw refusal('phone');
  return {channel: 'phone', address: number.number};
}
