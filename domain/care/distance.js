import geohash from 'ngeohash';

export const MOST_KM = 100;

const EARTH_RADIUS_KM = 6371;
const CELL_DEGREES = 360 / 2 ** 13;
// Nobody lives nearer a pole, where cells grow too narrow to list.
const MOST_LATITUDE = 84;

const radians = degrees => (degrees * Math.PI) / 180;

/** The only form in which a position leaves a phone. */
export const cellOf = ({latitude, longitude}) =>
  geohash.encode(latitude, longitude, 5);

export function centreOf(cell) {
  const {latitude: lat, longitude: lng} = geohash.decode(cell);
  return {lat, lng};
}

function between(a, b) {
  const haversine = degrees => Math.sin(radians(degrees) / 2) ** 2;
  const across = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));
  const chord = haversine(a.lat - b.lat) + across * haversine(a.lng - b.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chord));
}

export const distanceKm = (a, b) => between(centreOf(a), centreOf(b));

/** Every cell whose centre is within `radiusKm` of this one's, nearest first. */
export function cellsAround(cell, radiusKm) {
  const origin = centreOf(cell);
  const rows = Math.ceil(radiusKm / (radians(CELL_DEGREES) * EARTH_RADIUS_KM));
  const cells = [];
  for (let row = -rows; row <= rows; row++) {
    const lat = origin.lat + row * CELL_DEGREES;
    for (let column = 0; Math.abs(lat) <= MOST_LATITUDE; column++) {
      const km = between(origin, {
        lat,
        lng: origin.lng + column * CELL_DEGREES,
      });
      if (km > radiusKm) break;
      for (const side of new Set([column, -column])) {
        const longitude =
          ((origin.lng + side * CELL_DEGREES + 540) % 360) - 180;
        cells.push({cell: cellOf({latitude: lat, longitude}), km});
      }
    }
  }
  return cells.sort((a, b) => a.km - b.km);
}
