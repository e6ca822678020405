import {instantOfRecord} from '../../domain/household.js';
import {SECOND} from '../../domain/time.js';
import {isSame} from '../../domain/versions.js';

// Versions are made from the time. If the server was restored from a backup, a
// phone may hold one that was lost, which then lies in a range skipped at a restart.
// It is the process's start, so that a worker thread which loads this later agrees.
const STARTED_AT = Date.now() - process.uptime() * SECOND;
const MOST_SKIPS_KEPT = 50;

export const hasIssued = ({version, skippedVersions}, known) =>
  known <= version &&
  !skippedVersions.some(([before, after]) => before < known && known < after);

/** What saveSeniors needs to store an outcome from outcome.js. */
export function updateOf(senior, outcome, now) {
  const {changes, nextReviewAt, postponed, messages, writes = []} = outcome;
  const size = senior.records.length + JSON.stringify(changes).length;
  const version =
    changes.length > 0 ? Math.max(senior.version + 1, now) : senior.version;
  const spansRestart =
    senior.version > 0 &&
    senior.version < STARTED_AT &&
    version > senior.version;
  const isNeeded =
    changes.length + writes.length > 0 ||
    senior.reviewAt <= now ||
    nextReviewAt < senior.reviewAt ||
    !isSame(postponed, senior.postponed);
  return {
    isNeeded,
    now,
    id: senior.id,
    loaded: senior.version,
    version,
    review_at: nextReviewAt,
    postponed,
    // At least what its next review will load.
    size: postponed ? Math.max(size, senior.size) : size,
    skipped_versions: spansRestart
      ? [...senior.skippedVersions, [senior.version, version]].slice(
          -MOST_SKIPS_KEPT,
        )
      : senior.skippedVersions,
    records: changes.map(change => ({
      ...change,
      at: change.data && instantOfRecord(change),
    })),
    writes,
    messages,
  };
}

/** A list as the text that a statement takes, each with its `place`. */
export const numbered = list =>
  JSON.stringify(list.map((one, place) => ({place, ...one})));

export const packed = updates => [updates.map(({id}) => id), numbered(updates)];
