import * as z from 'zod';
import {dayOfDate, instantOf} from '../time.js';
import {amount, splitUnit, stockCount} from './amount.js';
import {blankAsNull, dateFrom, timeOfDay, typed, wallMoment} from './fields.js';

// The small forms about doses, stock and pauses.

const inUnit = (field, unit) =>
  typed((value, refuse) => {
    const split = splitUnit(value);
    return (split.unit ?? unit) === unit ? split.number : refuse('otherUnit');
  }).pipe(field);

export const stockEntry = unit => z.object({amount: inUnit(stockCount, unit)});

/** In these, `earliest` is the first date that one typed without a year can mean. */
export const takenEntry = (zone, earliest) =>
  z.object({at: wallMoment(zone, earliest)});

export const extraDoseEntry = (unit, zone, earliest) =>
  z.object({amount: inUnit(amount, unit), at: wallMoment(zone, earliest)});

const dayOrMoment = (zone, earliest) =>
  z
    .object({date: dateFrom(earliest), time: blankAsNull(timeOfDay)})
    .transform(({date, time}) =>
      instantOf(dayOfDate(date), time ?? '00:00', zone),
    );

export const outingEntry = (zone, earliest) =>
  z.object({until: wallMoment(zone, earliest)});

export const pauseEntry = (zone, earliest) =>
  z.object({
    from: dayOrMoment(zone, earliest),
    until: dayOrMoment(zone, earliest),
  });
