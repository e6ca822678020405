import * as z from 'zod';
import {CURRENCIES} from '../care/currencies.js';
import {MOST_KM} from '../care/distance.js';
import {say} from '../wording/say.js';
import {
  decimal,
  instant,
  plain,
  recordId,
  text,
  timeOfDay,
  timeZone,
  typed,
  wholeNumber,
} from './fields.js';
import {weekdays} from './medicine.js';
import {area} from './people.js';

export const SERVICES = [
  'companionship',
  'dailyLiving',
  'personalCare',
  'recovery',
];
const MOST_RATE = 1_000_000;

const services = z
  .array(z.enum(SERVICES), say('input.services'))
  .min(1, say('input.services'))
  .transform(list => SERVICES.filter(service => list.includes(service)));

const kilometres = wholeNumber(1, MOST_KM);
const needs = text(1000, {lines: true}).default('');

const hourlyRate = decimal.refine(
  rate => rate > 0 && rate <= MOST_RATE && Number(rate.toFixed(2)) === rate,
  say('input.rate', {most: MOST_RATE}),
);

const currency = typed((value, refuse) => {
  const code = plain(value).toUpperCase();
  return CURRENCIES.has(code) ? code : refuse('currency');
}).meta({type: 'string', examples: ['EUR']});

export const caretakerProfile = z.object({
  bio: text(1000, {required: true, lines: true}),
  qualifications: text(2000, {required: true, lines: true}),
  languages: text(200, {required: true}),
  services,
  hourlyRate,
  currency,
  radiusKm: kilometres,
  area,
  availability: z.object({days: weekdays, from: timeOfDay, to: timeOfDay}),
  timezone: timeZone,
});

/** `moment` is the field for start and end: an instant, or a form's wall time. */
export const searchWith = moment =>
  z.object({services, start: moment, end: moment, radiusKm: kilometres, needs});

export const bookingRequest = z.object({
  caretakerId: recordId,
  services,
  start: instant,
  end: instant,
  needs,
  /** The estimate that the person saw. The request is refused if it has changed. */
  estCost: z.number().optional(),
});

export const bookingRating = z.object({
  rating: z.literal([1, 2, 3, 4, 5], say('input.choose')),
  review: text(1000, {lines: true}).default(''),
});
