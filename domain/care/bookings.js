import {Refusal} from '../refusal.js';
import {DAY, HOUR} from '../time.js';
import {isAvailable} from './caretakers.js';
import {distanceKm} from './distance.js';

const SHORTEST = 2 * HOUR;
export const LONGEST_BOOKING = 14 * DAY;
const NOTICE = 3 * HOUR;
const FURTHEST = 366 * DAY;
const ANSWER_WITHIN = DAY;
const CANCEL_BEFORE = 2 * HOUR;
const ACCESS_AFTER = DAY;
const CONTACT_AFTER = 30 * DAY;

export const BOOKING_STATES = [
  'active',
  'requested',
  'accepted',
  'completed',
  'declined',
  'expired',
  'cancelled',
];

export function requireBookableTimes({start, end}, now) {
  if (start < now + NOTICE)
    throw new Refusal('bookingTooSoon', {field: 'start'});
  if (start > now + FURTHEST)
    throw new Refusal('bookingTooFar', {field: 'start'});
  if (end - start < SHORTEST || end - start > LONGEST_BOOKING) {
    throw new Refusal('bookingLength', {field: 'end'});
  }
}

export const hoursOf = ({start, end}) => (end - start) / HOUR;

/** Elapsed hours times the rate, in exact cents, with a half rounded up. */
export function estimateCost(hourlyRate, {start, end}) {
  const centMilliseconds =
    BigInt(Math.round(hourlyRate * 100)) * BigInt(end - start);
  return Number((centMilliseconds + BigInt(HOUR / 2)) / BigInt(HOUR)) / 100;
}

/** A request to a caretaker for a senior, or a Refusal. */
export function newBooking(
  {estCost: seen, ...request},
  caretaker,
  senior,
  now,
) {
  requireBookableTimes(request, now);
  if (!senior.area) throw new Refusal('noArea');
  const km = distanceKm(senior.area.geohash, caretaker.area.geohash);
  const isOffered = request.services.every(one =>
    caretaker.services.includes(one),
  );
  if (!isOffered || km > caretaker.radiusKm) throw new Refusal('notOffered');
  if (!isAvailable(caretaker, request)) throw new Refusal('notAvailable');
  const {hourlyRate, currency} = caretaker;
  const estCost = estimateCost(hourlyRate, request);
  if (seen !== undefined && seen !== estCost) throw new Refusal('rateChanged');
  return {
    ...request,
    hourlyRate,
    currency,
    estCost,
    distanceKm: Math.round(km),
    timezone: senior.timezone,
    state: 'requested',
    createdAt: now,
    expiresAt: Math.min(now + ANSWER_WITHIN, request.start),
  };
}

/** The state that people last gave it, moved on by the time. */
export function stateOfBooking({state, start, end, expiresAt}, now) {
  if (state === 'requested' && now >= expiresAt) return 'expired';
  if (state !== 'accepted' || now < start) return state;
  return now < end ? 'active' : 'completed';
}

export const accessEndOf = ({end}) => end + ACCESS_AFTER;

/** Each side can reach the other from acceptance until there was time to pay. */
export const showsContact = ({state, end}, now) =>
  state === 'accepted' && now <= end + CONTACT_AFTER;

export const isOpen = ({state}) =>
  ['requested', 'accepted', 'active'].includes(state);

function refusalOf(action, booking, side, now) {
  const state = stateOfBooking(booking, now);
  const wrongState = () => new Refusal('bookingState', {state});
  if (action === 'cancel') {
    if (state !== 'requested' && state !== 'accepted') return wrongState();
    return booking.start - now > CANCEL_BEFORE
      ? null
      : new Refusal('tooLateToCancel');
  }
  if (side !== (action === 'rate' ? 'circle' : 'caretaker'))
    return new Refusal('notAllowed');
  if (action !== 'rate') return state === 'requested' ? null : wrongState();
  if (state !== 'completed') return new Refusal('notCompleted');
  return booking.rating ? new Refusal('alreadyRated') : null;
}

export const STATE_AFTER = {
  accept: 'accepted',
  decline: 'declined',
  cancel: 'cancelled',
};

/** `side` is "caretaker", or "circle" for the senior and family. */
export function requireAction(action, booking, side, now) {
  const refusal = refusalOf(action, booking, side, now);
  if (refusal) throw refusal;
}

export const actionsFor = (booking, side, now) =>
  ['accept', 'decline', 'cancel', 'rate'].filter(
    action => !refusalOf(action, booking, side, now),
  );
