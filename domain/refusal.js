import {say} from './wording/say.js';

// A refusal can quote bad input, and is stored. PostgreSQL cannot store a NUL or
// half of a surrogate pair.
const storable = text => text.replace(/[\0\p{Cs}]/gu, '\ufffd');

/** A request that the rules do not allow. Its message is fit to show. */
export class Refusal extends Error {
  constructor(code, {field, ...values} = {}) {
    super(storable(say(`refusal.${code}`, values)));
    this.code = code;
    this.field = field && storable(field);
  }

  static fromJSON({code, message, field}) {
    return Object.assign(new Refusal(code, {field}), {message});
  }

  toJSON() {
    return {code: this.code, message: this.message, field: this.field};
  }
}

/** Bad input in one field, with the reason's key among the input texts. */
export const invalid = (field, key, values) =>
  new Refusal('invalid', {
    field,
    reason: `${field}: ${say(`input.${key}`, values)}`,
  });

/** The clean value of some input, or a Refusal that names the first fault. */
export function accept(schema, input) {
  const {data, error} = schema.safeParse(input);
  if (!error) return data;
  const [{path, message}] = error.issues;
  const field = path.join('.');
  throw new Refusal('invalid', {
    field: field || undefined,
    reason: field ? `${field}: ${message}` : message,
  });
}

/** Refuses to add to a list that has reached its limit. */
export function refuseBeyond(most, list, things) {
  if (list.length < most) return;
  throw new Refusal('tooMany', {most, things: say(`things.${things}`)});
}
