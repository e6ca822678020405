import {DAY, MINUTE, dateOfDay, localDay, offsetAt} from '../time.js';
import {say} from './say.js';

const STYLES = {
  time: {hour: 'numeric', minute: '2-digit'},
  date: {weekday: 'long', day: 'numeric', month: 'long'},
  weekday: {weekday: 'long'},
  fullDate: {weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'},
  day: {day: 'numeric', month: 'long'},
  dayAndYear: {day: 'numeric', month: 'long', year: 'numeric'},
  shortWeekday: {weekday: 'short'},
  shortDateAndYear: {day: 'numeric', month: 'short', year: 'numeric'},
  shortDate: {day: 'numeric', month: 'short'},
};

let reader = {};
let formats;
// Intl is slow, and the same few days and minutes are written again and again.
let written;

/** Chooses how times and dates are written for the reader. */
export function setReaderLocale(locale, hour12) {
  // Given `hour12: false` itself, Hermes writes 00:30 as 24:30.
  const hourCycle = hour12 === false ? 'h23' : undefined;
  formats = Object.fromEntries(
    Object.entries(STYLES).map(([name, style]) => [
      name,
      new Intl.DateTimeFormat(locale, {...style, hourCycle, timeZone: 'UTC'}),
    ]),
  );
  written = Object.fromEntries(
    Object.keys(STYLES).map(name => [name, new Map()]),
  );
}
setReaderLocale('en-US');

/** With the reader's `zone` and `now`, other zones and years are named. */
export function setReaderPlace(place) {
  reader = place;
}

// Wall times are formatted as UTC, so only time.js needs to know any zone.
function write(style, wall) {
  const isTime = style === 'time';
  const moment = isTime ? Math.floor((wall % DAY) / MINUTE) : wall;
  if (!written[style].has(moment)) {
    const text = formats[style].format(wall);
    written[style].set(moment, text.replace(/\s/g, isTime ? '\u00a0' : ' '));
  }
  return written[style].get(moment);
}

export const bareTimeText = (at, zone) =>
  write('time', at + offsetAt(at, zone));

export const isElsewhere = (at, zone) =>
  Boolean(reader.zone) && offsetAt(at, reader.zone()) !== offsetAt(at, zone);

export const timeText = (at, zone) =>
  isElsewhere(at, zone)
    ? say('clock.elsewhere', {
        time: bareTimeText(at, zone),
        place: zoneText(zone),
      })
    : bareTimeText(at, zone);

const yearOf = day => dateOfDay(day).slice(0, 4);
const isOtherYear = day =>
  Boolean(reader.now) &&
  yearOf(day) !== yearOf(localDay(reader.now(), reader.zone()));

export const wallTimeText = time =>
  write('time', Date.parse(`1970-01-01T${time}Z`));
export const dateText = day =>
  write(isOtherYear(day) ? 'fullDate' : 'date', day * DAY);
export const fullDateText = day => write('fullDate', day * DAY);
export const shortDateText = day =>
  write(isOtherYear(day) ? 'shortDateAndYear' : 'shortDate', day * DAY);
export const shortWeekdayText = day => write('shortWeekday', day * DAY);
export const weekdayText = weekday => write('weekday', (weekday + 3) * DAY);

/** "March 14", with its year if that is not the year of `today`. */
export const dayText = (day, today) =>
  write(yearOf(day) === yearOf(today) ? 'day' : 'dayAndYear', day * DAY);

const NEARBY_DAYS = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};

/** "today at 8:00". Without `now` it gives the date, for text read later. */
export function momentText(at, zone, now) {
  const day = localDay(at, zone);
  const nearby = now && NEARBY_DAYS[day - localDay(now, zone)];
  return say(`clock.${nearby || 'dated'}`, {
    date: dateText(day),
    time: timeText(at, zone),
  });
}

export const spanText = ({start, end}, zone) =>
  say('clock.span', {
    start: momentText(start, zone),
    end: (localDay(start, zone) === localDay(end, zone)
      ? timeText
      : momentText)(end, zone),
  });

export const zoneText = zone => zone.split('/').at(-1).replaceAll('_', ' ');
