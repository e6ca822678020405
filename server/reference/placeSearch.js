import {createRequire} from 'node:module';
import {cellOf, cellsAround, distanceKm} from '../../domain/care/distance.js';
import {plain} from '../../domain/input/fields.js';
import {citiesNamed, firstCityIn, wordsOf} from './cities.js';

const require = createRequire(import.meta.url);
const MOST_WORDS = 8;
const SAME_TOWN_KM = 40;

// Postcodes cover the US and Canada.
const POSTCODE =
  /\b(?:(\d{5})(?:[ -]?\d{4})?|([a-z]\d[a-z])(?:[ -]?\d[a-z]\d)?)\b/i;
const STREET = /^\d+[a-z]? [^,]+,(?=.*\p{L})/iu;

function byPostcode(code) {
  const place = require('zipcodes').lookup(code);
  return (
    place && {
      name: `${code} ${place.city}, ${place.state}, ${place.country}`,
      geohash: cellOf(place),
    }
  );
}

function search(text) {
  const [postcode = '', zip, canadian] = POSTCODE.exec(text) ?? [];
  const coded = postcode && byPostcode((zip ?? canadian).toUpperCase());
  // Another country's postcode cannot be looked up, but the town beside it can.
  const words = wordsOf(text.replace(postcode, ' '))
    .filter(word => !/\d/.test(word))
    .slice(0, MOST_WORDS);
  if (!coded) return citiesNamed(words);
  const {geohash} = coded;
  const around = [...wordsOf(coded.name), 'usa'];
  if (words.every(word => around.includes(word))) return [coded];
  // "10115 Berlin" is not in New York, which has that code too.
  const named = citiesNamed(words);
  const isNear = city => distanceKm(city.geohash, geohash) <= SAME_TOWN_KM;
  return named.some(isNear) ? [coded] : named;
}

/** Places for a city, a postcode or an address, the most populous first. */
export function placesFor(typed) {
  const text = plain(typed);
  const places = search(text);
  return places.length === 0 && STREET.test(text)
    ? search(text.replace(STREET, ''))
    : places;
}

export function nearestTown(geohash) {
  const cells = cellsAround(geohash, SAME_TOWN_KM).map(({cell}) => cell);
  return firstCityIn(cells)?.name ?? '';
}
