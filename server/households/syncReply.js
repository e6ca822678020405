import {
  setImmediate as nextTurn,
  setTimeout as pause,
} from 'node:timers/promises';
import {toWire} from '../../domain/wire.js';
import {sealOfRecord, sealOfVersion} from '../seals.js';
import {MOST_CHANGES, changesSince} from './records.js';
import {hasIssued} from './updates.js';

/** A reply is sealed for this many milliseconds at a time. */
const SLICE = 1;
/** Beyond an ordinary whole copy, it rests between slices too. */
const MANY_CHANGES = 1000;

/** What a phone at version `known` lacks, or null if it needs a whole copy. */
async function lackedAt(known, {db, now}, seniorId, outcome) {
  const {loadedVersion, version, changes} = outcome;
  if (known === 0 || !hasIssued(outcome, known)) return null;
  if (known === loadedVersion) return changes.map(one => ({...one, version}));
  const lacked = await changesSince(db, seniorId, known, now());
  return lacked.length < MOST_CHANGES ? lacked : null;
}

async function sealedTexts(secret, seniorId, changes) {
  const texts = [];
  let sliceEnd = performance.now() + SLICE;
  for (const {json, data = JSON.parse(json), ...record} of changes) {
    const change = {...record, data};
    const seal = sealOfRecord(secret, seniorId, change);
    texts.push(JSON.stringify({...change, seal}, toWire));
    if (performance.now() < sliceEnd) continue;
    await (changes.length > MANY_CHANGES ? pause(SLICE) : nextTurn());
    sliceEnd = performance.now() + SLICE;
  }
  return texts;
}

/** The JSON that answers a sync, after applyWrites gave `outcome` for `request`. */
export async function syncReply(services, request, outcome) {
  const {db, store, secret, now} = services;
  const {seniorId, actorId, sync} = request;
  const lacked = await lackedAt(sync.knownVersion, services, seniorId, outcome);
  const changes = lacked ?? (await changesSince(db, seniorId, 0, now()));
  // Someone else may have written since, and that is in the changes too.
  const version = changes.reduce(
    (most, one) => Math.max(most, one.version),
    outcome.version,
  );
  const head = JSON.stringify({
    version,
    seal: sealOfVersion(secret, seniorId, actorId, version),
    results: outcome.results,
    isWhole: !lacked,
  });
  const texts = await sealedTexts(secret, seniorId, changes);
  const reply = Buffer.from(`${head.slice(0, -1)},"changes":[${texts}]}`);
  store.accountOf(actorId).moved(reply.length);
  return reply;
}
