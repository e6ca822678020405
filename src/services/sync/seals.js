import {PHONE_HISTORY} from '../../../domain/household.js';

// The server seals each record that it sends. A phone keeps the seals, as
// "kind/id": [version, seal, isRemoved], so that it can give the records back
// to a server that has been restored from a backup.

const LARGEST_REQUEST = 250_000;

function recordAt(household, key) {
  const cut = key.indexOf('/');
  const [kind, id] = [key.slice(0, cut), key.slice(cut + 1)];
  const data = kind === id ? household[kind] : household[kind][id];
  return {kind, id, data: data ?? null};
}

/** A whole copy does not list what was removed, so these outlast it. */
export const removalsIn = (seals = {}) =>
  Object.fromEntries(
    Object.entries(seals).filter(([, [, , isRemoved]]) => isRemoved),
  );

/** A removal from history is kept as long as doses are, and any other for good. */
export function withSeals(before, changes, household, now) {
  const seals = {...before};
  for (const {kind, id, data, version, seal} of changes)
    if (seal)
      seals[`${kind}/${id}`] = data ? [version, seal] : [version, seal, true];
  for (const [key, [version, , isRemoved]] of Object.entries(seals)) {
    const {kind, data} = recordAt(household, key);
    const isOld = kind in PHONE_HISTORY && version < now - PHONE_HISTORY.doses;
    if (isRemoved ? isOld : !data) delete seals[key];
  }
  return seals;
}

/** History needs its medicines, and those need the profile. */
const rankOf = ({kind}) =>
  kind in PHONE_HISTORY ? 2 : Number(kind === 'medicines');

/** The records changed after a version, in lists that each fit a request. */
export function sealedRecords({household, seals = {}}, after) {
  const records = Object.entries(seals)
    .filter(([, [version]]) => version > after)
    .map(([key, [version, seal]]) => ({
      ...recordAt(household, key),
      version,
      seal,
    }))
    .sort((a, b) => rankOf(a) - rankOf(b) || a.version - b.version);
  const lists = [[]];
  let length = 0;
  for (const record of records) {
    const more = JSON.stringify(record).length;
    length += more;
    if (length > LARGEST_REQUEST) {
      lists.push([]);
      length = more;
    }
    lists.at(-1).push(record);
  }
  return lists;
}
