import {Mutex} from 'async-mutex';

import {FORMAT} from '../../domain/writes.js';

/** JSON values in AsyncStorage, under one name, saved in the order asked. */
export function openStorage(asyncStorage, name) {
  const prefix = `v${FORMAT}/${name}/`;
  const turn = new Mutex();
  let isCleared = false;
  const change = work => turn.runExclusive(() => isCleared || work());
  const keys = async start =>
    (await asyncStorage.getAllKeys()).filter(key =>
      key.startsWith(prefix + start),
    );

  return {
    read: async key => JSON.parse(await asyncStorage.getItem(prefix + key)),
    async readAll(start) {
      const pairs = await asyncStorage.multiGet(await keys(start));
      return pairs.map(([, json]) => JSON.parse(json));
    },
    save: (key, value) =>
      change(() => asyncStorage.setItem(prefix + key, JSON.stringify(value))),
    remove: names =>
      change(() => asyncStorage.multiRemove(names.map(key => prefix + key))),
    /** Empties the storage for good: a save still under way cannot refill it. */
    clear: () =>
      change(async () => {
        await asyncStorage.multiRemove(await keys(''));
        isCleared = true;
      }),
  };
}
