import {Refusal} from './refusal.js';
import {CLOCK_TOLERANCE, DAY} from './time.js';
import {FORMAT, applyWrite, scopeOf, readWrite} from './writes.js';

// How a server takes a phone's queue. The real server and the in-memory
// stand-in differ only in where they keep the result.

/** Rules look this far behind the moment that they are about. */
export const CONTEXT_NEEDED = 2 * DAY;

/** An app of another format would misread prescriptions, and program the box so. */
export function requireFormat(format = 1) {
  if (format === FORMAT) return;
  throw new Refusal(format < FORMAT ? 'updateApp' : 'updateServer');
}

/** Whether the time by which a phone sent a request is wrong. An older app gives none. */
export const isWrongClock = (sentAt, now) =>
  Math.abs(sentAt - now) > CLOCK_TOLERANCE;

/** The phone must learn the time and mend its queue first. */
export function requireRightClock(sentAt, now) {
  if (isWrongClock(sentAt, now)) throw new Refusal('wrongClock');
}

function attempt(work) {
  try {
    return {value: work()};
  } catch (error) {
    if (error instanceof Refusal) return {refusal: error.toJSON()};
    throw error;
  }
}

/** Reads each write, and says how much of the household they need loaded. */
export function readBatch(inputs, now) {
  const entries = inputs.map(input => {
    const {value: write, refusal} = attempt(() => readWrite(input));
    return {id: input.id, write, refusal};
  });
  const scopes = entries
    .filter(({write}) => write)
    .map(({write}) => scopeOf(write, now));
  return {
    entries,
    since: Math.min(now, ...scopes.map(({since}) => since)),
    ids: scopes.flatMap(({ids}) => ids),
  };
}

/**
 * Applies a batch in order. `settled` maps the id of each write seen before to
 * its refusal or null, so that a repeat gets the first answer and does nothing.
 */
export function settleBatch(start, {entries}, {settled, actorId, now}) {
  let household = start;
  const fresh = new Map();
  for (const {id, write, refusal} of entries) {
    if (settled.has(id) || fresh.has(id)) continue;
    const outcome = refusal
      ? {refusal}
      : attempt(() => applyWrite(household, write, {actorId, now}));
    household = outcome.value ?? household;
    fresh.set(id, outcome.refusal ?? null);
  }
  const results = entries.map(({id}) => ({
    id,
    refusal: fresh.get(id) ?? settled.get(id) ?? null,
  }));
  return {household, results, fresh};
}

/** Changes whenever a user's circles, their households or their bookings do. */
export const signatureOf = ({circles, newsVersion}) =>
  [
    newsVersion,
    ...circles.map(({id, version}) => `${id}:${version}`).sort(),
  ].join();
