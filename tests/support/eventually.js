import {setTimeout as pause} from 'node:timers/promises';

/** Repeats an assertion until it holds, for work that a server does by itself. */
export async function eventually(check, patience = 20_000) {
  for (const giveUpAt = Date.now() + patience; ; await pause(25)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
    }
  }
}
