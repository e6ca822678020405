import {setImmediate as nextTurn} from 'node:timers/promises';
import {outcomeOfReview} from './outcome.js';
import {packed, updateOf} from './updates.js';

// In milliseconds. The households are locked meanwhile, and the rest can wait
// for the next batch. Requests get their turn after each slice.
const LONGEST = 200;
const SLICE = 10;

/** Reviews loaded households. Returns what `toSave`, and the `failures` as {id, error}. */
export default async function reviewMany({seniors, now}) {
  const [updates, failures] = [[], []];
  let [spent, sliceEnd] = [0, SLICE];
  for (const senior of seniors) {
    const startedAt = performance.now();
    try {
      updates.push(updateOf(senior, outcomeOfReview({senior, now}), now));
    } catch (error) {
      failures.push({id: senior.id, error});
    }
    spent += performance.now() - startedAt;
    if (spent > LONGEST) break;
    if (spent < sliceEnd) continue;
    sliceEnd = spent + SLICE;
    await nextTurn();
  }
  return {toSave: packed(updates), failures};
}
