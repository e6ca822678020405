/**
 * A small stored value that is also kept in memory, so that a full or damaged
 * store neither stops reminders nor makes them ring again and again.
 */
export function createNotesToSelf(log) {
  const known = new WeakMap();

  async function read(storage, key) {
    if (!known.has(storage)) known.set(storage, new Map());
    const values = known.get(storage);
    if (!values.has(key)) values.set(key, await storage.read(key));
    return values.get(key);
  }

  async function save(storage, key, value) {
    if (JSON.stringify(await read(storage, key)) === JSON.stringify(value))
      return;
    known.get(storage).set(key, value);
    await storage.save(key, value).catch(log);
  }

  return {read, save};
}
