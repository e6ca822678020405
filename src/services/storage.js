import {Mutex} from 'async-mutex';
import {FORMAT} from '../../domain/writes.js';
import {DeviceError} from './device/deviceError.js';

// Android cannot read back a row of over 2 MB. A longer value is cut into
// pieces, which fit at 4 bytes a character, and its own row lists their keys.
const LONGEST_ROW = 400_000;
const isTooLongForAndroid = error => /CursorWindow/.test(error.message);

/** A value to give `read`, to tell a damaged value from a missing one. */
export const DAMAGED = Symbol('damaged');

const piecesOf = json =>
  Array.from({length: Math.ceil(json.length / LONGEST_ROW)}, (_, index) =>
    // Quoted, since a cut may fall inside a character.
    JSON.stringify(json.slice(index * LONGEST_ROW, (index + 1) * LONGEST_ROW)),
  );

/** JSON values in AsyncStorage, under one name, saved in the order asked. */
export function openStorage(asyncStorage, name) {
  const prefix = `v${FORMAT}/${name}/`;
  const turn = new Mutex();
  /** For each value in pieces, their keys. */
  const pieceKeys = new Map();
  let isCleared = false;
  const change = work => turn.runExclusive(() => isCleared || work());
  const keys = async start =>
    (await asyncStorage.getAllKeys()).filter(key =>
      key.startsWith(prefix + start),
    );

  async function parse(key, json) {
    const value = JSON.parse(json);
    if (!value?.inPieces) return value;
    pieceKeys.set(key, value.inPieces);
    const rows = await asyncStorage.multiGet(value.inPieces);
    return JSON.parse(
      rows.map(([, piece]) => JSON.parse(piece ?? '')).join(''),
    );
  }

  // Any other failure may pass, and the value must not be given up for it.
  const unlessDamaged = (reading, ifDamaged) =>
    reading.catch(error => {
      if (error instanceof SyntaxError || isTooLongForAndroid(error))
        return ifDamaged;
      throw error;
    });

  async function removePieces(key, kept = []) {
    const all = await keys(`piece/${key}/`);
    await asyncStorage.multiRemove(all.filter(one => !kept.includes(one)));
  }

  /** The old pieces stay until the value's row names the new ones. */
  async function saveInPieces(key, json) {
    const old = pieceKeys.get(key) ?? [];
    const side = old[0]?.endsWith('/a0') ? 'b' : 'a';
    const inPieces = [];
    try {
      for (const [index, piece] of piecesOf(json).entries()) {
        inPieces.push(`${prefix}piece/${key}/${side}${index}`);
        await asyncStorage.setItem(inPieces[index], piece);
      }
      await asyncStorage.setItem(prefix + key, JSON.stringify({inPieces}));
      pieceKeys.set(key, inPieces);
    } finally {
      await removePieces(key, pieceKeys.get(key));
    }
  }

  async function save(key, json) {
    if (json.length > LONGEST_ROW) return saveInPieces(key, json);
    await asyncStorage.setItem(prefix + key, json);
    if (pieceKeys.delete(key)) await removePieces(key);
  }

  return {
    /** Null if there is no such value. */
    read: (key, ifDamaged = null) =>
      unlessDamaged(
        asyncStorage.getItem(prefix + key).then(json => parse(key, json)),
        ifDamaged,
      ),
    /** Each key that begins with `start`, with its value or DAMAGED. */
    async readAll(start) {
      const rows = await asyncStorage.multiGet(await keys(start));
      return Promise.all(
        rows.map(async ([row, json]) => {
          const key = row.slice(prefix.length);
          return [key, await unlessDamaged(parse(key, json), DAMAGED)];
        }),
      );
    },
    // iOS does not say why a write failed, and lack of room is the usual cause.
    save: (key, value) =>
      change(() =>
        save(key, JSON.stringify(value)).catch(cause => {
          throw new DeviceError('storageFull', {cause});
        }),
      ),
    remove: names =>
      change(async () => {
        await asyncStorage.multiRemove(names.map(key => prefix + key));
        for (const key of names)
          if (pieceKeys.delete(key)) await removePieces(key);
      }),
    /** Empties the storage for good: a save still under way cannot refill it. */
    clear: () =>
      change(async () => {
        await asyncStorage.multiRemove(await keys(''));
        isCleared = true;
      }),
  };
}

/** For `catch`, where the value lives on in memory and the lack of room is told elsewhere. */
export function ignoreFull(error) {
  if (error.code !== 'storageFull') throw error;
}
