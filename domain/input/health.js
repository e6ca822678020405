import * as z from 'zod';
import {READING_TYPES, rounded, unitsOf} from '../health/readings.js';
import {say} from '../wording/say.js';
import {
  blankAsNull,
  decimal,
  fault,
  folded,
  instant,
  text,
  wholeNumber,
} from './fields.js';

export const APPOINTMENT_KINDS = ['doctor', 'check'];

const note = text(500, {lines: true}).default('');
const place = text(200);
const title = text(120, {required: true});

/** "F", "°f" and "lbs" name a unit as well as its own spelling does. */
const findUnit = (type, name) =>
  unitsOf(type).find(unit => folded(unit) === folded(name).replace(/s$/, ''));

function toStoredReading(
  {type, value1, value2, unit: given, shownUnit, ...rest},
  context,
) {
  const {units, values} = READING_TYPES[type];
  const [storedUnit] = unitsOf(type);
  const unit = findUnit(type, given ?? storedUnit);
  if (!unit)
    return fault(context, ['unit'], 'unit', {units: unitsOf(type).join(', ')});
  const stored = values.map(({name = type, range: [least, most]}, index) => {
    const path = [`value${index + 1}`];
    const typed = [value1, value2][index];
    if (typed === null) return fault(context, path, 'required');
    const value = rounded(units[unit].from(typed), 2);
    if (value >= least && value <= most) return value;
    // Rounded inwards, so that the limits shown are themselves accepted.
    const tenths = limit => rounded(units[unit].to(limit) * 10, 4);
    return fault(context, path, 'range', {
      what: say(`reading.${name}`),
      least: Math.ceil(tenths(least)) / 10,
      most: Math.floor(tenths(most)) / 10,
      unit,
    });
  });
  if (context.issues.length === 0 && stored[1] >= stored[0])
    return fault(context, ['value2'], 'swapped');
  return {
    ...rest,
    type,
    value1: stored[0],
    value2: stored[1] ?? null,
    unit: storedUnit,
    shownUnit: findUnit(type, shownUnit ?? unit) ?? unit,
  };
}

// Each takes the field for `at`: an instant from a program, a wall time from a form.

export const readingWith = at =>
  z
    .object({
      type: z.enum(Object.keys(READING_TYPES)),
      value1: decimal,
      value2: blankAsNull(decimal).default(null),
      unit: z.string().max(20).optional(),
      shownUnit: z.string().max(20).optional(),
      at,
      note,
    })
    .transform(toStoredReading);

export const milestoneWith = at => z.object({title, note, at});

export const appointmentWith = at =>
  z.object({
    title,
    kind: z.enum(APPOINTMENT_KINDS),
    at,
    place: place.default(''),
    remindMin: wholeNumber(0, 7 * 24 * 60),
  });

export const reading = readingWith(instant);
export const milestone = milestoneWith(instant);
export const appointment = appointmentWith(instant);
export const appointmentChanges = appointment.extend({place}).partial();
