// On the wire, instants are ISO 8601. A key that holds one is listed here or
// ends in "At", apart from the spec's refillAt, which is an amount.
const holdsInstant = key =>
  ['at', 'start', 'end', 'from', 'until', 'unknownUntil'].includes(key) ||
  (key.endsWith('At') && key !== 'refillAt');

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d.*(Z|[+-]\d\d:\d\d)$/;

/** A JSON.stringify replacer. */
export const toWire = (key, value) =>
  typeof value === 'number' && holdsInstant(key)
    ? new Date(value).toISOString()
    : value;

/** A JSON.parse reviver. */
export const fromWire = (key, value) =>
  typeof value === 'string' && holdsInstant(key) && ISO_INSTANT.test(value)
    ? Date.parse(value)
    : value;
