import {tzOffset} from '@date-fns/tz/tzOffset';
import {remembered} from './remembered.js';

// Instants are epoch milliseconds. Dates are "YYYY-MM-DD" and times "HH:mm",
// both in the senior's zone.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How far two honest clocks may differ. */
export const CLOCK_TOLERANCE = 5 * MINUTE;

export const toSeconds = at => Math.floor(at / SECOND);

let zoneRules = {
  offsetOf: (zone, at) => tzOffset(zone, new Date(at)) * MINUTE,
  nameOf: timeZone =>
    new Intl.DateTimeFormat('en-US', {timeZone}).resolvedOptions().timeZone,
};

/** For an engine whose Intl does not know the zones. */
export function setZoneRules(rules) {
  zoneRules = rules;
}

/** A zone's name in its proper case; undefined if there is no such zone. */
export function zoneNamed(name) {
  try {
    const known = zoneRules.nameOf(name);
    // Intl swaps some current names for old ones, such as Kyiv for Kiev.
    return known.toLowerCase() === name.toLowerCase() ? known : name;
  } catch {
    return undefined;
  }
}

const askOffset = (zone, at) => zoneRules.offsetOf(zone, at);

// Asking for an offset is the slowest step in making a dose.
const midnightOffsets = remembered(zone =>
  remembered(day => askOffset(zone, day * DAY)),
);

export function offsetAt(at, zone) {
  const day = Math.floor(at / DAY);
  const offsetOn = midnightOffsets(zone);
  const offset = offsetOn(day);
  return offset === offsetOn(day + 1) ? offset : askOffset(zone, at);
}

/** The first and the last day that it is anywhere on Earth. */
export const earliestDayAt = at => Math.floor((at - 12 * HOUR) / DAY);
export const latestDayAt = at => Math.floor((at + 14 * HOUR) / DAY);

/** Days since 1970-01-01: a date in a form that can be counted through. */
export const dayOfDate = remembered(date => Date.parse(date) / DAY);
export const dateOfDay = remembered(day =>
  new Date(day * DAY).toISOString().slice(0, 10),
);
export const weekdayOf = day => (day + 4) % 7;

export const localDay = (at, zone) =>
  Math.floor((at + offsetAt(at, zone)) / DAY);
export const localDate = (at, zone) => dateOfDay(localDay(at, zone));

/** An instant as a form shows it. */
export const toWall = (at, zone) => ({
  date: localDate(at, zone),
  time: new Date(at + offsetAt(at, zone)).toISOString().slice(11, 16),
});

/**
 * The instant of a wall-clock time. A skipped time moves on by as much, and a
 * repeated one counts at its first occurrence. TZDate is not used here because
 * its answer depends on the host's own zone.
 */
export function instantOf(day, time, zone) {
  const wall = day * DAY + time.slice(0, 2) * HOUR + time.slice(3) * MINUTE;
  const before = offsetAt(wall - DAY, zone);
  const after = offsetAt(wall + DAY, zone);
  const fits = offset => offsetAt(wall - offset, zone) === offset;
  return wall - (fits(before) || !fits(after) ? before : after);
}

export const startOfDay = (day, zone) => instantOf(day, '00:00', zone);

export const nearestTo = (at, doses) =>
  [...doses].sort((a, b) => Math.abs(a.dueAt - at) - Math.abs(b.dueAt - at))[0];
