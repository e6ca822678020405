import {setPillsOut, takeBackDose} from '../doses/corrections.js';
import {extraDoseId, recordExtra, warnIfTooMuch} from '../doses/extras.js';
import {changeDose, recordDose} from '../doses/reports.js';
import {put} from '../household.js';
import {prescriptionAt} from '../medicines/prescriptions.js';
import {FAMILY, addNotice} from '../notices.js';
import {CLOCK_TOLERANCE, DAY, MINUTE, SECOND, toSeconds} from '../time.js';
import {compartmentOf} from './compartments.js';
import {isBeingHandled} from './handling.js';
import {requestAlert} from './locks.js';
import {isShort, isTakenInPieces, surplusOf} from './pieces.js';
import {judge} from './verdicts.js';

// What follows from each verdict on an opening.

const OLDEST_TRUSTED = 366 * DAY;
const LONGEST_OPEN = 10 * MINUTE;

/** False for a time from a reset clock, which counts up from 1970. */
export const isPlausible = ({t}, heardAt) =>
  t * SECOND > heardAt - OLDEST_TRUSTED &&
  t * SECOND < heardAt + CLOCK_TOLERANCE;

// A reset clock repeats its times, so those need the memory's name as well.
export const openingId = (event, heardAt) =>
  [event.c, event.t, isPlausible(event, heardAt) ? null : event.memory]
    .filter(part => part != null)
    .join('-');

/** An opening is news once, and once more when its lid has closed on a count. */
export function isNews(household, event, heardAt) {
  const known = household.openings[openingId(event, heardAt)];
  return !known || (known.out === null && event.out !== undefined);
}

/** While a lid is open, the box knows more than the app, and is left alone, unless it has forgotten since. */
export const isLidOpen = ({openings, box}, no, now) =>
  Object.values(openings).some(
    opening =>
      opening.no === no &&
      opening.isOpen &&
      now < opening.at + LONGEST_OPEN &&
      opening.at >= box.resetAt,
  );

const boxReport = ({id, at}) => ({
  id,
  at,
  state: 'taken',
  by: null,
  source: 'box',
});

const tellFamily = (household, kind, {id, no, at}, {medicine}, {now}) =>
  addNotice(household, FAMILY, {
    id: `${kind}-${id}`,
    kind,
    at: now,
    happenedAt: at,
    no,
    name: prescriptionAt(medicine, at).name,
  });

const tellIfForced = (household, opening, judged, context) =>
  opening.wasForced
    ? tellFamily(household, 'lidForced', opening, judged, context)
    : household;

const takeExtra = (household, opening, {medicine, out}, context) =>
  recordExtra(
    household,
    medicine,
    {amount: out, out},
    boxReport(opening),
    context,
  );

const EFFECTS = {
  dose(household, opening, {dose, out}, context) {
    const next = recordDose(
      household,
      {...dose, out},
      boxReport(opening),
      context,
    );
    return warnIfTooMuch(next, dose.id, context);
  },
  confirms(household, {at}, {dose, out}, context) {
    if (dose.openedAt && !isShort(dose)) return household;
    const opened = changeDose(
      household,
      dose,
      {openedAt: dose.openedAt ?? at},
      context,
    );
    // With no count, the rest of a dose that came out short is taken to have followed.
    const sum = out === null ? null : (dose.out ?? 0) + out;
    return setPillsOut(opened, dose.id, sum, context);
  },
  putBack(household, opening, {dose, out}, context) {
    const left = dose.out - Math.min(-out, surplusOf(dose));
    return left === 0
      ? takeBackDose(household, dose, 'putBack', context)
      : setPillsOut(household, dose.id, left, context);
  },
  extra: takeExtra,
  asNeeded: takeExtra,
  again: (household, ...rest) => tellFamily(household, 'openedAgain', ...rest),
  wrong: tellIfForced,
  unclear: tellIfForced,
};

function store(household, heard, context) {
  const judged = judge(household, heard);
  const {medicine, dose, dueNo = null} = judged;
  // Until the lid closes on its count, only a dose is concluded.
  const verdict =
    heard.isOpen && judged.verdict !== 'dose' ? 'open' : judged.verdict;
  const isNewDose = ['extra', 'asNeeded'].includes(verdict);
  const opening = {
    ...heard,
    verdict,
    medicineId: medicine?.id ?? null,
    doseId: isNewDose ? extraDoseId(medicine.id, heard.id) : (dose?.id ?? null),
    dueNo,
  };
  const {at} = opening;
  const stored = put(household, 'openings', opening);
  const isFirstHeard = !household.openings[opening.id];
  const lit =
    dueNo && isFirstHeard
      ? requestAlert(
          stored,
          {no: dueNo, isTest: false},
          {at, rev: toSeconds(at)},
        )
      : stored;
  return EFFECTS[verdict]?.(lit, opening, judged, context) ?? lit;
}

/** A dose as its other openings leave it. */
function withoutConfirming(household, {id, at}, dose, context) {
  const others = openingsAfter(household, dose.openedAt - 1).filter(
    one =>
      one.id !== id &&
      one.doseId === dose.id &&
      ['dose', 'confirms'].includes(one.verdict),
  );
  const openedAt =
    dose.openedAt === at ? (others[0]?.at ?? null) : dose.openedAt;
  const counted =
    isTakenInPieces(household.medicines[dose.medicineId], at) &&
    others.reduce((sum, {out}) => sum + out, 0);
  const next = changeDose(household, dose, {openedAt}, context);
  return setPillsOut(next, dose.id, counted || null, context);
}

/** The household without what an opening did; null if a person has since had their say. */
function without(household, opening, context) {
  const {id, verdict, doseId, answer} = opening;
  const dose = household.doses[doseId];
  if (answer) return null;
  if (verdict === 'confirms' && dose?.openedAt)
    return withoutConfirming(household, opening, dose, context);
  if (!['dose', 'extra', 'asNeeded'].includes(verdict)) return household;
  if (dose?.report?.id !== id || dose.report.source !== 'box') return null;
  return takeBackDose(household, dose, 'undone', context);
}

/** Judges an opening again, now that its lid has closed. */
function settle(household, known, out, context) {
  const closed = {...known, out, isOpen: false};
  const dose = household.doses[known.doseId];
  // An extra dose that stands keeps its warning, which must not be taken back.
  if (dose && ['extra', 'asNeeded'].includes(known.verdict)) {
    const next = put(household, 'openings', closed);
    const medicine = household.medicines[dose.medicineId];
    if (!isTakenInPieces(medicine, known.at)) return next;
    if (out > 0) return setPillsOut(next, dose.id, out, context);
  }
  const before = without(household, known, context);
  return before
    ? store(before, closed, context)
    : put(household, 'openings', closed);
}

export const openingsAfter = (household, moment) =>
  Object.values(household.openings)
    .filter(({no, at}) => no && at > moment)
    .sort((a, b) => a.at - b.at);

/** Judges an opening as if `first` had come before it. Null if a person has had their say. */
export function rejudge(household, opening, context, first = same => same) {
  const before = without(household, opening, context);
  return before && store(first(before), opening, context);
}

/** Openings that were heard before it was known whose pills had come into a lid. */
export const rejudgeLid = (household, no, medicineId, context) =>
  openingsAfter(household, context.at - 1)
    .filter(one => one.no === no && one.medicineId !== medicineId)
    .reduce((next, known) => rejudge(next, known, context) ?? next, household);

/** A basic box tells of an opening as it happens, by a clock that may be a little off. */
const isHandledOnBasicBox = (household, {c, t}, {at}) =>
  household.box.basic &&
  Math.abs(t * SECOND - at) < CLOCK_TOLERANCE &&
  isBeingHandled(compartmentOf(household, c), at);

export function hearOpening(household, event, context) {
  if (!isNews(household, event, context.at)) return household;
  const id = openingId(event, context.at);
  const known = household.openings[id];
  if (known) return settle(household, known, event.out, context);
  const trusted = !event.unsure && isPlausible(event, context.at);
  const heard = {
    id,
    no: event.c,
    at: trusted ? event.t * SECOND : context.at,
    trusted,
    out: event.out ?? null,
    isOpen: Boolean(event.open) && event.out === undefined,
    mark: event.due ? {due: event.due, t: event.t} : null,
    wasReleasedForHandling:
      Boolean(event.refill) || isHandledOnBasicBox(household, event, context),
    wasForced: Boolean(event.forced),
  };
  return store(household, heard, context);
}

/** The review's tasks: a lid that is never heard to close is judged without a count. */
export const lidsLeftOpen = household =>
  Object.values(household.box ? household.openings : {})
    .filter(({isOpen}) => isOpen)
    .map(opening => ({
      at: opening.at + LONGEST_OPEN,
      run: (next, now) =>
        opening.verdict === 'open'
          ? settle(next, opening, null, {at: now, now, rev: toSeconds(now)})
          : put(next, 'openings', {...opening, isOpen: false}),
    }));
