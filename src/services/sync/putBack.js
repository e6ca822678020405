import {DAYS_TO_CORRECT} from '../../../domain/doses/timeline.js';
import {DAY} from '../../../domain/time.js';
import {momentText} from '../../../domain/wording/clock.js';
import {say} from '../../../domain/wording/say.js';
import {sealedRecords} from './seals.js';

/**
 * Gives a restored server what it lost of a stored copy. Resolves to a line for
 * each thing that could not be put back, or to null if nothing was lost.
 */
export async function putBack(copy, send, now) {
  const {version: knownVersion, seal, household} = copy;
  if (!seal) return null;
  const {lostAfter} = await send({knownVersion, seal, records: []});
  if (lostAfter === null) return null;
  const lines = [];
  for (const records of sealedRecords(copy, lostAfter))
    lines.push(...(await send({knownVersion, seal, records})).problems);
  // Versions are made from the time.
  const startedAt = Object.values(household.medicines).map(
    ({prescriptions}) => prescriptions[0].fromAt,
  );
  const keptFrom = now - DAYS_TO_CORRECT * DAY;
  if (Math.max(lostAfter, Math.min(...startedAt)) < keptFrom) {
    const when = momentText(keptFrom, household.profile.timezone);
    lines.push(say('putBack.tooOld', {when}));
  }
  return [...new Set(lines)];
}
