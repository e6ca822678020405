import {HOUR, MINUTE} from '../../domain/time.js';
import {say} from '../../domain/wording/say.js';

// What to send one person next. Each household has an allowance for each pace:
// `burst` messages at once, and one more for `every` that passes. What is over
// the allowance waits, and goes as one message.
const PACES = {
  missed: {burst: 12, every: 30 * MINUTE, isUrgent: true},
  danger: {burst: 5, every: HOUR, isUrgent: true},
  routine: {burst: 5, every: HOUR},
  news: {burst: 10, every: 30 * MINUTE},
};

const MOST_COMBINED = 100;
// Gateways refuse a text of over 1,600 characters.
const LONGEST_BODY = {phone: 1400, email: 20_000};

const keyOf = ({seniorId, pace}) => `${pace} ${seniorId}`;

/** `paces` holds, for each allowance in use, when it will be whole again. */
function allowanceOf(message, paces, now) {
  const {burst, every} = PACES[message.pace];
  const used = Math.max((paces[keyOf(message)] ?? now) - now, 0);
  return {
    left: Math.floor(burst - used / every),
    nextAt: now + used - (burst - 1) * every,
    wholeAtAfterUse: now + used + every,
  };
}

const sharesTopic = (one, other) =>
  one.seniorId === other.seniorId &&
  one.topics.some(topic => other.topics.includes(topic));

/** Keeps the latest word on each topic, and every urgent message. */
function withoutRepeats(queue) {
  const later = new Set();
  const isNews = ({pace, topics}) => {
    const isRepeat =
      topics.length > 0 && topics.every(topic => later.has(topic));
    topics.forEach(topic => later.add(topic));
    return PACES[pace].isUrgent || !isRepeat;
  };
  return queue.toReversed().filter(isNews).slice(0, MOST_COMBINED).reverse();
}

/** Each message whole if all fit, or else a line for each of the latest. */
function combine(messages, channel) {
  if (messages.length === 1) return messages[0];
  const fits = text => text.length <= LONGEST_BODY[channel];
  const title = say('combined.title', {
    title: messages.at(-1).title,
    count: messages.length - 1,
  });
  const whole = messages.map(one => `${one.title}\n${one.body}`).join('\n\n');
  if (fits(whole) && messages.length < MOST_COMBINED)
    return {title, body: whole};
  const lines = [...new Set(messages.map(one => one.summary ?? one.title))];
  while (!fits(lines.join('\n'))) lines.shift();
  return {title, body: [...lines, say('combined.seeApp')].join('\n')};
}

function queuesOf(messages, paces, now) {
  const queues = new Map(messages.map(message => [keyOf(message), []]));
  for (const message of messages) queues.get(keyOf(message)).push(message);
  return [...queues.values()].map(queue => {
    const allowance = allowanceOf(queue[0], paces, now);
    const isCrowded = queue.length > allowance.left;
    const kept = isCrowded ? withoutRepeats(queue) : queue;
    return {...allowance, isCrowded, messages: kept};
  });
}

/** Those of a queue that may go now. A correction never overtakes its alert. */
function readyIn(queue, waiting, now) {
  const ready = new Set();
  for (const message of queue.left > 0 ? queue.messages : []) {
    const isAhead = other =>
      other.id < message.id && !ready.has(other) && sharesTopic(other, message);
    if (message.tries > 0 && message.sendAt > now) continue;
    if (!PACES[message.pace].isUrgent && waiting.some(isAhead)) continue;
    ready.add(message);
    if (!queue.isCrowded) break;
  }
  return [...ready];
}

/**
 * From a person's queued `messages`, oldest first: those still `waiting` once
 * repeats are gone, and either the `next` to send or when to `lookAgainAt`.
 */
export function planFor({messages, paces, channel}, now) {
  const queues = queuesOf(messages, paces, now);
  const waiting = queues.flatMap(queue => queue.messages);
  const [first] = queues
    .map(queue => ({...queue, parts: readyIn(queue, waiting, now)}))
    .filter(({parts}) => parts.length > 0)
    .sort((a, b) => a.parts[0].id - b.parts[0].id);
  if (!first) {
    const moments = [
      ...queues.map(({nextAt}) => nextAt),
      ...waiting.filter(({tries}) => tries > 0).map(({sendAt}) => sendAt),
    ];
    return {waiting, lookAgainAt: Math.min(...moments.filter(at => at > now))};
  }
  const {parts, wholeAtAfterUse} = first;
  const {title, body} = combine(parts, channel);
  const pacesAfter = Object.fromEntries([
    ...Object.entries(paces).filter(([, wholeAt]) => wholeAt > now),
    [keyOf(parts[0]), wholeAtAfterUse],
  ]);
  return {waiting, next: {title, body, parts, pacesAfter}};
}
