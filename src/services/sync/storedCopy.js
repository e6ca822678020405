import {
  EMPTY_HOUSEHOLD,
  instantOfRecord,
  changesBetween,
  withChanges,
  withoutOldHistory,
} from '../../../domain/household.js';
import {DAY} from '../../../domain/time.js';
import {isSame} from '../../../domain/versions.js';
import {ignoreFull} from '../storage.js';
import {removalsIn, withSeals} from './seals.js';

const MOST_REFUSALS = 50;

/** What a phone stores of the server's copy of a household. */
export const NO_COPY = {
  version: 0, // The server's; 0 asks for the whole household
  seal: undefined, // The server's proof that it gave this user that version
  household: EMPTY_HOUSEHOLD,
  seals: {}, // See seals.js
  place: 0, // The last queued write that it contains
  refusals: [], // Those not yet dismissed
  isForgotten: undefined, // The user's access ran out, so the household was removed
};

/** Doses are cached by their prescriptions, which a change of stock need not replace. */
function keepingDoses(change, {medicines}) {
  const {kind, id, data} = change;
  const prescriptions =
    kind === 'medicines' && data && medicines[id]?.prescriptions;
  return prescriptions && isSame(prescriptions, data.prescriptions)
    ? {...change, data: {...data, prescriptions}}
    : change;
}

/** The copy after the server's reply to a batch that was sent at `sentAt`. */
export function withReply(before, reply, batch, sentAt) {
  const {version, seal, results, changes, isWhole} = reply;
  const base = isWhole ? NO_COPY : before;
  const refused = results.flatMap(({id, refusal}, index) => {
    const {write, isQuiet} = batch[index];
    return refusal && !isQuiet ? {id, at: write.at, ...refusal} : [];
  });
  const household = withoutOldHistory(
    withChanges(
      base.household,
      changes.map(change => keepingDoses(change, base.household)),
    ),
    sentAt,
  );
  return {
    version,
    seal,
    household,
    seals: withSeals(
      isWhole ? removalsIn(before.seals) : before.seals,
      changes,
      household,
      sentAt,
    ),
    place: batch.at(-1)?.place ?? before.place,
    refusals: [...before.refusals, ...refused].slice(-MOST_REFUSALS),
  };
}

/** Only what reminders and the box need, to be fetched whole at the next start. */
function leanCopy({household, place, refusals}, now) {
  const old = changesBetween(EMPTY_HOUSEHOLD, household)
    .filter(record => (instantOfRecord(record) ?? now) < now - DAY)
    .map(record => ({...record, data: null}));
  return {...NO_COPY, household: withChanges(household, old), place, refusals};
}

/**
 * Resolves to whether all of it fitted. If not, the older copy does not stay:
 * after a restart it would ring for a medicine that has since been stopped.
 */
export async function saveCopy(storage, copy, now) {
  const fits = value =>
    storage.save('copy', value).then(() => true, ignoreFull);
  if (await fits(copy)) return true;
  await storage.remove(['copy']).catch(() => {});
  await fits(leanCopy(copy, now));
  return false;
}
