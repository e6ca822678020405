import * as z from 'zod';
import {
  blankAsNull,
  invitationCode,
  sixDigits,
  text,
  timeZone,
  typed,
  wholeNumber,
} from './fields.js';
import {say} from '../wording/say.js';

export const TEXT_SCALES = [1, 1.3, 1.6];
export const ROLES = ['senior', 'family', 'caretaker'];

const personName = text(80, {required: true});

export const newUser = z.object({
  role: z.enum(ROLES, say('input.choose')),
  displayName: personName,
  timezone: timeZone,
});

export const DEFAULT_PREFERENCES = {
  textScale: 1,
  highContrast: false,
  alertsByMessage: true,
};

export const accountChanges = z
  .object({
    displayName: personName,
    textScale: z.literal(TEXT_SCALES),
    highContrast: z.boolean(),
    alertsByMessage: z.boolean(),
  })
  .partial();

/** A place no finer than a geohash 5 cell, about 5 km across. */
export const area = z.object(
  {
    geohash: z.string().regex(/^[\db-hjkmnp-z]{5}$/, say('input.geohash')),
    name: text(200).default(''),
  },
  say('input.area'),
);

/** A number to call, kept as it was typed. */
const numberToCall = text(30).refine(
  number => number === '' || /^\+?([ ()./-]*\d){3,17}$/.test(number),
  say('input.numberToCall'),
);

// A year that is still to come is refused by the rules, which know the time.
const year = wholeNumber(1900, 9999);
const birthYear = typed(
  (value, refuse) => year.safeParse(value).data ?? refuse('birthYear'),
).meta({type: 'integer', minimum: 1900});

const profileFields = {
  phone: numberToCall.optional(),
  familyPhone: numberToCall.optional(),
  name: personName,
  birthYear: blankAsNull(birthYear),
  timezone: timeZone,
  conditions: text(1000, {lines: true}),
  emergencyNote: text(1000, {lines: true}),
};

export const profileChanges = z.object({...profileFields, area}).partial();

export const newProfile = z.object({
  ...profileFields,
  birthYear: profileFields.birthYear.default(null),
  conditions: profileFields.conditions.default(''),
  emergencyNote: profileFields.emergencyNote.default(''),
});

export const codeEntry = z.looseObject({code: sixDigits});
export const invitationEntry = z.object({code: invitationCode});
