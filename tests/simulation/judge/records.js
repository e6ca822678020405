import {HOUR} from './calendar.js';
import {isTaken, outingFor, passesLimit, surplusOf, takenOf} from './story.js';

// How a story's records change. `story` is a draft, which telling.js has copied.

/** A copy of a medicine, put in the draft so that it can be changed. */
export function changing(story, id) {
  const medicine = story.medicines[id];
  return (story.medicines[id] = {...medicine, records: {...medicine.records}});
}

function addToPocket(medicine, id, pills) {
  const outing = medicine.outings[id];
  medicine.outings = {
    ...medicine.outings,
    [id]: {...outing, left: outing.left + pills},
  };
}

function isTooMuch(medicine, record) {
  if (!record.isExtra) return surplusOf(record) > 0;
  const isAllowed = medicine.asNeeded && !(record.at >= medicine.stoppedAt);
  return !isAllowed || passesLimit(medicine, record);
}

/** Stores a record, and counts the warning that it calls for. */
export function keep(story, id, record) {
  const medicine = changing(story, id);
  const isWarned = isTaken(record) && isTooMuch(medicine, record);
  if (isWarned && !record.isWarned) medicine.warnings += 1;
  medicine.records[record.key] = {...record, isWarned};
}

export function drawFromPocket(story, id, key) {
  const medicine = changing(story, id);
  const record = medicine.records[key];
  const isPocketed = isTaken(record) && !record.isExtra && !record.openedAt;
  const outing =
    isPocketed && !record.fromPocket && outingFor(medicine, record);
  if (!outing) return;
  const fromPocket = Math.min(outing.left, record.amount);
  addToPocket(medicine, outing.id, -fromPocket);
  medicine.records[key] = {...record, fromPocket, outingId: outing.id};
}

export function recordDose(story, id, {key, due, amount}, report) {
  const blank = {state: 'taken', out: null, openedAt: null};
  keep(story, id, {key, due, amount, ...blank, ...report});
  drawFromPocket(story, id, key);
}

export function recordExtra(story, id, report) {
  const {by, at, out} = report;
  const amount =
    out ?? story.medicines[id].usual.findLast(({from}) => from <= at).amount;
  recordDose(story, id, {key: by, due: at, amount}, {...report, isExtra: true});
}

export function forget(story, id, record) {
  const medicine = changing(story, id);
  delete medicine.records[record.key];
  if (record.fromPocket)
    addToPocket(medicine, record.outingId, record.fromPocket);
  for (const other of takenOf(medicine)) {
    if (other.isWarned && Math.abs(other.due - record.due) < 48 * HOUR)
      keep(story, id, other);
  }
}

export function setOut(story, id, record, out) {
  if (out === record.out)
    return void (changing(story, id).records[record.key] = record);
  keep(story, id, {
    ...record,
    out,
    ...(record.isExtra && out && {amount: out}),
  });
}
