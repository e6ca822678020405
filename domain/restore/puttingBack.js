import {medicineIn} from '../box/compartments.js';
import {isRecorded} from '../doses/timeline.js';
import {EMPTY_HOUSEHOLD, withChanges} from '../household.js';
import {latestOf} from '../medicines/prescriptions.js';
import {SENIOR, membersWho} from '../notices.js';
import {isSame} from '../versions.js';
import {say} from '../wording/say.js';
import {merged, nameOf} from './merging.js';

// A server that was restored from a backup takes back the records that phones
// still hold. A record here is {kind, id, version, data}, with null data once it
// is removed. Versions rise with time, so of two the higher is the newer.

const keyOf = ({kind, id}) => `${kind}/${id}`;

/** Why a record cannot stand beside what has been made since, as [words, values]. */
function obstacleTo({kind, id, data}, household, isNew, missingUserIds) {
  if (kind === 'members') {
    const name = data.displayName;
    if (missingUserIds.includes(id)) return ['signIn', {name}];
    const isTaken = membersWho(household, SENIOR).some(other => other !== id);
    return SENIOR(data) && isTaken && ['seniorTaken', {name}];
  }
  const {compartment: no} = kind === 'medicines' ? latestOf(data) : {};
  const holder = no && medicineIn(household, no);
  return (
    holder &&
    holder.id !== id &&
    isNew(holder.id) && ['compartmentTaken', {name: nameOf(data), no}]
  );
}

/** A medicine's stock and count of records, once a dose has become `after`. */
function withDoseCounted(medicine, before, after) {
  const taken = dose =>
    dose?.deduction?.countedAt === medicine.countedAt
      ? dose.deduction.amount
      : 0;
  const {stock, recordedDoses} = medicine;
  return {
    ...medicine,
    stock:
      stock === null ? null : Math.max(0, stock + taken(before) - taken(after)),
    recordedDoses:
      recordedDoses + isRecorded(after ?? {}) - isRecorded(before ?? {}),
  };
}

/**
 * `stored` holds the server's standing records and any that `lost` names. Those
 * from version `restoredAt` on were changed after the restore. Returns the
 * records to store, in which a merged one has `newVersion`, and the problems in words.
 */
export function withLostRecords(stored, lost, options) {
  const {restoredAt, newVersion, missingUserIds} = options;
  const rows = new Map(stored.map(row => [keyOf(row), row]));
  const changed = new Map();
  const problems = [];
  let household = withChanges(EMPTY_HOUSEHOLD, stored);
  const tell = (key, values) => problems.push(say(`putBack.${key}`, values));
  const isNewMedicine = id =>
    rows.get(`medicines/${id}`)?.version >= restoredAt;

  function store(record) {
    rows.set(keyOf(record), record);
    changed.set(keyOf(record), record);
    household = withChanges(household, [record]);
  }

  /** A medicine that was put back whole already counts its doses and refills. */
  function count({kind, data}, before) {
    const id = (data ?? before)?.medicineId;
    const medicine = isNewMedicine(id) && household.medicines[id];
    if (!medicine) return;
    if (kind === 'moves') tell('recount', {name: nameOf(medicine)});
    if (kind !== 'doses') return;
    const counted = withDoseCounted(medicine, before, data);
    store({kind: 'medicines', id, version: newVersion, data: counted});
  }

  function outcomeOf(record, row) {
    if (!row || row.version < record.version) return record;
    if (row.version < restoredAt) return null;
    const context = {
      lostAt: record.version,
      zone: household.profile.timezone,
      tell,
    };
    const data = merged(record.kind, record.data, row.data, context);
    return isSame(data, row.data)
      ? null
      : {...record, version: newVersion, data};
  }

  // Removals first, since they make room.
  const removals = lost.filter(({kind, data}) => !data && kind === 'members');
  for (const record of new Set([...removals, ...lost])) {
    const row = rows.get(keyOf(record));
    const outcome = outcomeOf(record, row);
    if (!outcome) continue;
    const {data} = outcome;
    if (data?.medicineId && !household.medicines[data.medicineId]) continue;
    const obstacle =
      data && obstacleTo(outcome, household, isNewMedicine, missingUserIds);
    if (obstacle) {
      tell(...obstacle);
      continue;
    }
    store(outcome);
    count(outcome, row?.data);
  }
  return {records: [...changed.values()], problems};
}
