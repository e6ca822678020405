import {Refusal} from './refusal.js';
import {say} from './wording/say.js';

// A record's `version` holds the last edit of each of its parts. An edit brings
// the version that it was made from, and may not replace a change it never saw.
// Here an `edit` maps each part that it changes to a function that puts that
// part in words: [as it is now, as the edit has it].

/** Whether two values hold the same. The database keeps no order of keys. */
export function isSame(a, b) {
  if (!a || !b || typeof a !== 'object') return a === b;
  const keys = Object.keys({...a, ...b});
  return keys.every(key => isSame(a[key], b[key]));
}

/** Only what differs, so that a stale form puts nothing old back. */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([key, value]) => !isSame(value, before[key])),
  );

/** The edit of a record in which each field is a part. */
export const editOfFields = (record, changes, textOf = {}) =>
  Object.fromEntries(
    Object.keys(changedFields(record, changes)).map(field => [
      field,
      () =>
        [record[field], changes[field]].map(value =>
          say('stale.field', {
            field: say(`field.${field}`),
            value: (textOf[field]?.(value) ?? value) || say('stale.empty'),
          }),
        ),
    ]),
  );

/** An edit that names no version was made from what held at its own time. */
export function requireUnchanged(household, record, edit, version, {at}) {
  const stale = Object.keys(edit).filter(part => {
    const last = record.version[part];
    return last && (version ? version[part]?.id !== last.id : last.at > at);
  });
  if (stale.length === 0) return;
  const texts = stale.map(part => edit[part]());
  const author = household.members[record.version[stale[0]].by];
  throw new Refusal('staleEdit', {
    what: record.name ?? record.title ?? say('stale.pause'),
    who: author?.displayName ?? say('stale.someone'),
    theirs: texts.map(([theirs]) => theirs).join(' '),
    yours: texts.map(([, yours]) => yours).join(' '),
  });
}

export function withEdits(record, edit, {writeId: id, at, actorId: by}) {
  const edited = Object.keys(edit).map(part => [part, {id, at, by}]);
  return {
    ...record,
    version: {...record.version, ...Object.fromEntries(edited)},
  };
}
