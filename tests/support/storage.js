const CURSOR_WINDOW = 2 * 1024 * 1024;

/**
 * AsyncStorage's interface over a Map, failing as on Android: a write once
 * `capacity` is used up, and the reading of a row that is too long.
 */
export function createStorageFake() {
  const rows = new Map();
  function read(key) {
    const value = rows.get(key) ?? null;
    if (value && Buffer.byteLength(value) > CURSOR_WINDOW)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }
  const storage = {
    rows,
    capacity: Infinity,
    size: () =>
      [...rows].reduce(
        (sum, [key, value]) => sum + key.length + value.length,
        0,
      ),
    getItem: async key => read(key),
    async setItem(key, value) {
      const growth = value.length - (rows.get(key)?.length ?? -key.length);
      const {capacity, size} = storage;
      if (capacity < Infinity && size() + growth > capacity)
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      rows.set(key, value);
    },
    getAllKeys: async () => [...rows.keys()],
    multiGet: async keys => keys.map(key => [key, read(key)]),
    multiRemove: async keys => keys.forEach(key => rows.delete(key)),
  };
  return storage;
}

export function createSecretsFake() {
  const values = new Map();
  return {
    values,
    read: async name => values.get(name) ?? null,
    save: async (name, value) => void values.set(name, value),
    remove: async name => void values.delete(name),
  };
}
