import {Piscina} from 'piscina';
import {HOUR} from '../../domain/time.js';

// The lists take a second to load, which must hold up no dose or alert.
const thread = new Piscina({
  filename: new URL('placeSearch.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: HOUR,
});

export const findPlaces = typed => thread.run(typed, {name: 'placesFor'});

/** An area's name. One that a phone reported has none, so gets the nearest town's. */
export const townOf = async ({name, geohash}) =>
  name || thread.run(geohash, {name: 'nearestTown'});
