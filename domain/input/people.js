import * as z from 'zod';
import {
  blankAsNull,
  invitationCode,
  sixDigits,
  text,
  timeZone,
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

export const preferenceChanges = z
  .object({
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

const profileFields = {
  phone: numberToCall.optional(),
  familyPhone: numberToCall.optional(),
  name: personName,
  birthYear: blankAsNull(wholeNumber(1900, 2100)),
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
