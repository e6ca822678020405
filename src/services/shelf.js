import {Mutex} from 'async-mutex';

const FORMAT = 'v1';

/** JSON values in AsyncStorage, under one name, saved in the order asked. */
export function createShelf(storage, name) {
  const prefix = `${FORMAT}/${name}/`;
  const turn = new Mutex();
  let isCleared = false;
  const change = work => turn.runExclusive(() => isCleared || work());
  const keys = async start =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix + start));

  return {
    read: async key => JSON.parse(await storage.getItem(prefix + key)),
    async readAll(start) {
      const pairs = await storage.multiGet(await keys(start));
      return pairs.map(([, json]) => JSON.parse(json));
    },
    save: (key, value) =>
      change(() => storage.setItem(prefix + key, JSON.stringify(value))),
    remove: names =>
      change(() => storage.multiRemove(names.map(key => prefix + key))),
    /** Empties the shelf for good: a save still under way cannot refill it. */
    clear: () =>
      change(async () => {
        await storage.multiRemove(await keys(''));
        isCleared = true;
      }),
  };
}
