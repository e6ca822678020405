import {
  recordsFromFormat1,
  writeFromFormat1,
} from '../../domain/formats/fromFormat1.js';
import {
  EMPTY_HOUSEHOLD,
  changesBetween,
  withChanges,
} from '../../domain/household.js';

function copyFromFormat1(copy) {
  const household = {...EMPTY_HOUSEHOLD, ...copy.household};
  const records = changesBetween(EMPTY_HOUSEHOLD, household);
  return {
    ...copy,
    household: withChanges(household, recordsFromFormat1(records)),
    // The server saw the whole history when it upgraded, so its copy is fetched anew.
    version: 0,
  };
}

function valueFromFormat1(key, value) {
  if (key.endsWith('/copy')) return copyFromFormat1(value);
  if (!key.includes('/write/')) return value;
  const {place, write, passing} = value;
  return {place, write: writeFromFormat1(write), isHeartbeat: passing};
}

/** A damaged value moves as it is, for its reader to deal with. */
function jsonFromFormat1(key, json) {
  try {
    return JSON.stringify(valueFromFormat1(key, JSON.parse(json)));
  } catch (error) {
    if (error instanceof SyntaxError) return json;
    throw error;
  }
}

/** Moves what an earlier release stored to the present format. A kill loses nothing. */
export async function upgradeStorage(asyncStorage) {
  const keys = await asyncStorage.getAllKeys();
  for (const key of keys.filter(one => one.startsWith('v1/'))) {
    const json = await asyncStorage.getItem(key);
    await asyncStorage.setItem(
      key.replace('v1/', 'v2/'),
      jsonFromFormat1(key, json),
    );
    await asyncStorage.multiRemove([key]);
  }
}
