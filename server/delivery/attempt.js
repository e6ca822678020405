import {isDeepStrictEqual} from 'node:util';
import {DAY, MINUTE, SECOND} from '../../domain/time.js';
import {planFor} from './pacing.js';

const GIVE_UP_AFTER = 3 * DAY;
const TELL_OF_DELAY_AFTER = 5 * MINUTE;
const ALL_DELIVERED = {delayedAt: null, lostAt: null};

// Each outcome has the messages that are `done` with, those `putOff`, and
// perhaps `trouble` to show in the app.

function afterFailure(parts, {isForGood}, now) {
  const isLost = ({createdAt}) => isForGood || now > createdAt + GIVE_UP_AFTER;
  const done = parts.filter(isLost);
  const kept = parts.filter(part => !isLost(part));
  const tries = Math.max(...parts.map(part => part.tries)) + 1;
  const sendAt = now + Math.min(5 * SECOND * 2 ** tries, 5 * MINUTE);
  const delayedAt = kept[0]?.createdAt;
  return {
    done,
    putOff: kept.map(({id}) => ({id, tries, sendAt})),
    trouble: {
      ...(done.length > 0 && {lostAt: now}),
      ...(delayedAt <= now - TELL_OF_DELAY_AFTER && {delayedAt}),
    },
  };
}

async function send({sender, spend, now, log}, person, message) {
  const {userId, channel} = person;
  let refund;
  try {
    if (channel === 'phone') refund = await spend('textsToPerson', userId);
    await sender.send(person, message);
    return {
      done: message.parts,
      paces: message.pacesAfter,
      trouble: {delayedAt: null},
    };
  } catch (error) {
    log.warn({error, userId, channel}, 'a message could not be sent');
    await refund?.();
    return afterFailure(message.parts, error, now());
  }
}

function hold({waiting, lookAgainAt: sendAt}, now) {
  // What waits behind a failing message must not take a first try's place.
  const least = waiting.some(({tries}) => tries > 0) ? 1 : 0;
  return {
    putOff: waiting
      .filter(message => message.sendAt <= now)
      .map(({id, tries}) => ({id, tries: Math.max(tries, least), sendAt})),
  };
}

/** Sends a person their next message, if one may go. Says what to store. */
export async function attemptDelivery(services, person) {
  const now = services.now();
  const messages = person.queued.filter(({isWanted}) => isWanted);
  const plan = planFor({...person, messages}, now);
  const {
    done = [],
    putOff = [],
    paces = person.paces,
    trouble,
  } = plan.next ? await send(services, person, plan.next) : hold(plan, now);
  const left = new Set(plan.waiting.filter(one => !done.includes(one)));
  const before = person.undelivered ?? ALL_DELIVERED;
  const undelivered = {
    ...before,
    ...trouble,
    ...(left.size === 0 && {delayedAt: null}),
  };
  return {
    userId: person.userId,
    doneIds: person.queued.filter(one => !left.has(one)).map(({id}) => id),
    putOff,
    paces,
    undelivered,
    isNews: !isDeepStrictEqual(undelivered, before),
  };
}
