/** AsyncStorage's interface over a Map, with Android's limits on size. */
export function createStorageFake() {
  const rows = new Map();
  const storage = {
    rows,
    size: () =>
      [...rows].reduce(
        (sum, [key, value]) => sum + key.length + value.length,
        0,
      ),
    getItem: async key => rows.get(key) ?? null,
    async setItem(key, value) {
      if (value.length > 2_000_000)
        throw new Error('Row too big for CursorWindow');
      rows.set(key, value);
    },
    getAllKeys: async () => [...rows.keys()],
    multiGet: async keys => keys.map(key => [key, rows.get(key)]),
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
