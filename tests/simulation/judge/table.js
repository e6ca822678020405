import {HOUR, MINUTE} from './calendar.js';
import {changing, forget, recordDose, recordExtra, setOut} from './records.js';
import {
  LIDS,
  doseInWindow,
  doseOnceDueAt,
  holderOf,
  isHandled,
  isShort,
  isTaken,
  outingFor,
  surplusOf,
  takenOf,
} from './story.js';

// The judge's own reading of the table of openings.

export const ROWS = {
  repeat: 'A repeat of a known one',
  handling: 'While pills are being handled',
  pillsIn: 'Pills went in',
  nothingOut: 'Nothing came out',
  dose: 'In the window of an unrecorded dose',
  stands: 'The record stands',
  withdrawn: 'For a stopped or paused medicine',
  extra: 'Any other, and pills came out',
  asked: 'Any other, with no count',
  asNeeded: 'As needed',
};

const belongsTo = (record, at, out) =>
  (isTaken(record) && !record.openedAt && !record.fromPocket) ||
  isShort(record) ||
  (out === null && Math.abs(at - record.openedAt) <= 2 * MINUTE);

const latestFirst = medicine => takenOf(medicine).sort((a, b) => b.at - a.at);

const surplusBefore = (medicine, at) =>
  latestFirst(medicine).find(
    one =>
      surplusOf(one) > 0 && one.openedAt <= at && at - one.openedAt <= 4 * HOUR,
  );

const isAnyLidDue = (story, at) =>
  LIDS.some(lid => {
    const medicine = holderOf(story, lid, at);
    const dose = medicine && doseInWindow(medicine, at);
    return dose?.due <= at && !dose.record && !outingFor(medicine, dose);
  });

const wasWithdrawn = ({stoppedAt, pauses}, {due}, at) =>
  stoppedAt <= at ||
  pauses.some(one => one.at <= at && one.from <= due && due < one.until);

function inWindow(story, {lid, at}, medicine, dose, out) {
  const {record} = dose;
  if (!record && wasWithdrawn(medicine, dose, at)) return {row: 'withdrawn'};
  if (!record || (!isTaken(record) && at < record.at)) {
    const isLastLook =
      out === null &&
      at < dose.due &&
      story.spans.some(
        ({lid: no, until}) =>
          no === lid && until <= at && at - until <= 2 * MINUTE,
      );
    return isLastLook ? {row: 'asked'} : {row: 'dose', dose};
  }
  if (belongsTo(record, at, out)) return {row: 'stands', record};
  return out > 0 ? {row: 'extra'} : {row: 'asked', tells: 'openedAgain'};
}

function rowOf(story, opening, medicine, out) {
  const {lid, at, isTrusted, boxDue, wasForRefill, wasForced} = opening;
  const span = isTrusted && isHandled(story, lid, at);
  const surplus = out < 0 && isTrusted && surplusBefore(medicine, at);
  if (span || wasForRefill) {
    return {row: 'handling', surplus: span?.purpose === 'surplus' && surplus};
  }
  if (!medicine) return {};
  if (out < 0) return {row: 'pillsIn', surplus};
  if (out === 0) return {row: 'nothingOut'};
  const forced = wasForced ? 'lidForced' : undefined;
  if (!isTrusted) return {row: 'asked', tells: forced};
  const dose =
    (holderOf(story, lid, at) && doseInWindow(medicine, at)) ??
    (boxDue && doseOnceDueAt(medicine, boxDue));
  if (dose) return inWindow(story, opening, medicine, dose, out);
  if (medicine.asNeeded && !(medicine.stoppedAt <= at)) {
    const record = latestFirst(medicine).find(
      one => Math.abs(at - one.at) <= 10 * MINUTE && belongsTo(one, at, out),
    );
    return record ? {row: 'stands', record} : {row: 'asNeeded'};
  }
  if (out > 0) return {row: 'extra'};
  return {row: 'asked', tells: forced, isWrongLid: isAnyLidDue(story, at)};
}

function follow(story, id, {id: by, at}, out, {row, dose, record, surplus}) {
  const report = {by, at, out, openedAt: at, isFromBox: true};
  if (row === 'dose') recordDose(story, id, dose, report);
  if (['withdrawn', 'extra', 'asNeeded'].includes(row))
    recordExtra(story, id, report);
  if (row === 'stands' && (out || !record.openedAt || isShort(record))) {
    const opened = {...record, openedAt: record.openedAt ?? at};
    setOut(story, id, opened, out && out + (record.out ?? 0));
  }
  if (surplus) {
    const left = surplus.out - Math.min(-out, surplusOf(surplus));
    if (left === 0) forget(story, id, surplus);
    else setOut(story, id, surplus, left);
  }
}

/** The medicine that a lid once held, if the box still rings it for that. */
const rungFor = ({medicines}, {lid, boxDue, isTrusted}) =>
  Object.values(medicines).find(
    ({places, plan}) =>
      isTrusted &&
      places.some(
        place =>
          place.lid === lid &&
          // A time that it had given up before it came there was never rung there.
          !place.planBefore.some(
            one => one.amountsByDue[boxDue] && one.due !== boxDue,
          ),
      ) &&
      plan.some(({amountsByDue}) => amountsByDue[boxDue]),
  );

/** A lid that its medicine has left asks for the amount that it last knew. */
function asRungIn(lid, {places}, dose) {
  const leaving = places[places.findLastIndex(one => one.lid === lid) + 1];
  const known = leaving?.planBefore.find(({key}) => key === dose.key);
  return {...dose, amount: known?.amountsByDue[dose.due] ?? dose.amount};
}

/** A dose keeps only what its other openings showed. */
function forgetPartOf(story, {id, medicineId, key, at}) {
  const {records, isWhole} = story.medicines[medicineId];
  const record = records[key];
  if (!record?.openedAt) return;
  const rest = Object.values(story.openings)
    .filter(one => one.medicineId === medicineId && one.key === key)
    .filter(one => one.id !== id && one.at >= record.openedAt);
  const first = rest.length > 0 ? Math.min(...rest.map(one => one.at)) : null;
  const openedAt = record.openedAt === at ? first : record.openedAt;
  const out = isWhole && rest.reduce((sum, one) => sum + one.out, 0);
  setOut(story, medicineId, {...record, openedAt}, out || null);
}

/** Takes back what an opening did. False if a person has since had their say. */
function takeBack(story, opening) {
  const {id, medicineId, row, answer} = opening;
  if (answer) return false;
  if (row === 'stands') forgetPartOf(story, opening);
  if (!['dose', 'withdrawn', 'extra', 'asNeeded'].includes(row)) return true;
  const record = takenOf(story.medicines[medicineId]).find(({by}) => by === id);
  if (record) forget(story, medicineId, record);
  return Boolean(record);
}

const extraFrom = (story, {id, medicineId, row, out}) =>
  out === null &&
  ['withdrawn', 'extra', 'asNeeded'].includes(row) &&
  takenOf(story.medicines[medicineId]).find(({by}) => by === id);

/** A tap that is heard after the opening that followed it is still one dose with it. */
export function tapBeforeOpening(story, {id: by, medicineId, at}) {
  const next = Object.values(story.openings)
    .filter(one => one.medicineId === medicineId && one.row === 'asNeeded')
    .filter(one => one.at > at && one.at - at <= 10 * MINUTE)
    .sort((a, b) => a.at - b.at)[0];
  const isTakenBack = next && takeBack(story, next);
  recordExtra(story, medicineId, {by, at});
  if (!isTakenBack) return;
  story.openings = {...story.openings, [next.id]: {...next, row: undefined}};
  judgeOpening(story, next);
}

/** An undo that is heard after the opening that followed it leaves that opening as the dose. */
export function undoBeforeOpening(story, {medicineId, by, at}) {
  const record = Object.values(story.medicines[medicineId].records).find(
    one => one.by === by,
  );
  if (!record) return;
  forget(story, medicineId, record);
  const medicine = changing(story, medicineId);
  medicine.undoneAt = {...medicine.undoneAt, [record.due]: at};
  const next = Object.values(story.openings)
    .filter(one => one.medicineId === medicineId && one.at > at && !one.answer)
    .filter(({row}) => ['asked', 'extra', 'stands'].includes(row))
    .sort((a, b) => a.at - b.at)
    .find(
      one =>
        rowOf(story, one, medicine, medicine.isWhole ? one.out : null).dose
          ?.key === record.key,
    );
  if (next) judgeOpening(story, next);
}

/** Judges an opening, or judges it again now that more is known. */
export function judgeOpening(story, opening) {
  const {id, lid, at, isOpen} = opening;
  const known = story.openings[id];
  const extra = known && opening.out !== null && extraFrom(story, known);
  if (
    extra &&
    (opening.out > 0 || !story.medicines[known.medicineId].isWhole)
  ) {
    // It stands with its warning, and only its amount is news.
    story.openings = {...story.openings, [id]: {...known, ...opening}};
    if (story.medicines[known.medicineId].isWhole)
      setOut(story, known.medicineId, extra, opening.out);
    return;
  }
  const isOpenToJudge = !known || takeBack(story, known);
  story.openings = {...story.openings, [id]: {...known, ...opening}};
  if (!isOpenToJudge) return;
  const medicine = holderOf(story, lid, at) ?? rungFor(story, opening);
  const out = medicine?.isWhole ? opening.out : null;
  let verdict = rowOf(story, opening, medicine, out);
  if (verdict.dose && !holderOf(story, lid, at))
    verdict.dose = asRungIn(lid, medicine, verdict.dose);
  // Until the lid closes on its count, only a dose is concluded.
  if (isOpen && verdict.row !== 'dose') verdict = {};
  const {row, tells, isWrongLid} = verdict;
  Object.assign(story.openings[id], {
    row,
    isWrongLid,
    medicineId: medicine?.id,
    key: (verdict.dose ?? verdict.record)?.key,
  });
  if (row) follow(story, medicine?.id, opening, out, verdict);
  if (tells && !story.told.includes(`${tells} ${lid} ${at}`))
    story.told = [...story.told, `${tells} ${lid} ${at}`];
}
