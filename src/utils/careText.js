import {EVERY_DAY} from '../../domain/input/medicine';
import {
  isElsewhere,
  wallTimeText,
  weekdayText,
  zoneText,
} from '../../domain/wording/clock';
import {say} from '../../domain/wording/say';
import {moneyText, numberText} from './numberText';

// A cell is about 5 km wide, so no smaller distance is known.
const CELL_KM = 5;

export const servicesText = ({services}) =>
  services.map(one => say(`service.${one}`)).join(', ');

export const rateText = ({hourlyRate, currency}) =>
  say('caretaker.rate', {rate: moneyText(hourlyRate, currency)});

export const distanceText = ({distanceKm: km}) =>
  say(km < CELL_KM ? 'caretaker.near' : 'caretaker.distance', {
    km: Math.max(km, CELL_KM),
  });

export const ratingText = ({ratingAvg, ratingCount: count}) =>
  say('caretaker.rating', {
    count,
    stars: count > 0 && numberText(ratingAvg, 1),
  });

const hoursText = ({days, from, to}) =>
  say(from === to ? 'caretaker.allDay' : 'caretaker.hours', {
    days:
      days.length === EVERY_DAY.length
        ? say('editor.everyDay')
        : days.map(weekdayText).join(', '),
    from: wallTimeText(from),
    to: wallTimeText(to),
  });

export const availabilityText = ({availability, timezone}, at) =>
  isElsewhere(at, timezone)
    ? say('clock.elsewhere', {
        time: hoursText(availability),
        place: zoneText(timezone),
      })
    : hoursText(availability);
