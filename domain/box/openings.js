import {recordExtra} from '../doses/extras.js';
import {canRecordTaken, changeDose, recordDose} from '../doses/reports.js';
import {
  doseInWindow,
  findDose,
  formerDose,
  isRecorded,
  isTaken,
  lookUpDose,
  medicineDoses,
  stateOf,
  takenDoses,
} from '../doses/timeline.js';
import {mustFind, perRecord, put} from '../household.js';
import {prescriptionAt} from '../medicines/prescriptions.js';
import {FAMILY, addNotice} from '../notices.js';
import {
  CLOCK_TOLERANCE,
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  localDay,
  nearestTo,
  toSeconds,
} from '../time.js';
import {COMPARTMENTS, compartmentOf} from './compartments.js';
import {isRefilling, requestAlert} from './locks.js';

const SAME_OPENING = 2 * MINUTE;
const TAP_THEN_OPEN = 10 * MINUTE;
const QUESTION_REACH = 12 * HOUR;
const OLDEST_TRUSTED = 366 * DAY;
export const WRONG_LID_PATIENCE = 10 * MINUTE;

/** False for a time from a reset clock, which counts up from 1970. */
export const isPlausible = ({t}, heardAt) =>
  t * SECOND > heardAt - OLDEST_TRUSTED &&
  t * SECOND < heardAt + CLOCK_TOLERANCE;

// A reset clock repeats its times, so those need the memory's name as well.
export const openingId = (event, heardAt) =>
  [event.c, event.t, isPlausible(event, heardAt) ? null : event.memory]
    .filter(part => part != null)
    .join('-');

const medicineAt = (household, no, at) =>
  Object.values(household.medicines).find(
    medicine =>
      medicine.prescriptions[0].fromAt <= at + CLOCK_TOLERANCE &&
      prescriptionAt(medicine, at).compartment === no,
  );

/** The dose that the box rang for, under a schedule since changed. */
function doseBoxMeant(household, occupant, {c, due}) {
  const dueAt = due * SECOND;
  const day = localDay(dueAt, household.profile.timezone);
  const matches = dose => dose.dueAt === dueAt && dose.compartment === c;
  return (occupant ? [occupant] : Object.values(household.medicines))
    .map(medicine => formerDose(household, medicine, day, matches))
    .find(Boolean);
}

function doseOpenedFor(household, event, at) {
  const medicine = medicineAt(household, event.c, at);
  return (
    (medicine && doseInWindow(household, medicine, at)) ??
    (event.due ? doseBoxMeant(household, medicine, event) : undefined)
  );
}

const compartmentDue = (household, at) =>
  COMPARTMENTS.find(no => {
    const medicine = medicineAt(household, no, at);
    const dose = medicine && doseInWindow(household, medicine, at);
    return dose && dose.dueAt <= at && !isRecorded(dose);
  });

function doseToAskAbout(household, no, at) {
  const medicine = medicineAt(household, no, at);
  if (!medicine) return undefined;
  const [from, to] = [at - QUESTION_REACH, at + QUESTION_REACH];
  const nearest = nearestTo(at, medicineDoses(household, medicine, from, to));
  return nearest && !isRecorded(nearest) ? nearest : undefined;
}

const followsTap = (dose, at) =>
  !dose.openedAt && at <= dose.report.at + (isTaken(dose) ? TAP_THEN_OPEN : 0);

/** The table of openings in docs/pill-box.md. The first row that fits applies. */
function judge(household, event, {no, at, trusted}) {
  const unclear = () => ({
    verdict: 'unclear',
    dose: doseToAskAbout(household, no, at),
  });
  if (!trusted) return event.refill ? {verdict: 'refill'} : unclear();
  const isJustAfter = other =>
    other.trusted && other.no === no && Math.abs(at - other.at) <= SAME_OPENING;
  if (Object.values(household.openings).some(isJustAfter)) {
    return {verdict: 'ignored'};
  }
  const dose = doseOpenedFor(household, event, at);
  if (event.refill || isRefilling(compartmentOf(household, no), at)) {
    return {verdict: 'refill', dose: dose && !isRecorded(dose) ? dose : null};
  }
  if (dose && canRecordTaken(dose, at)) return {verdict: 'dose', dose};
  if (dose) return {verdict: followsTap(dose, at) ? 'confirms' : 'again', dose};
  const medicine = medicineAt(household, no, at);
  if (medicine && prescriptionAt(medicine, at).asNeeded) {
    const tapped = takenDoses(household, medicine.id).find(
      one => !one.openedAt && Math.abs(at - one.report.at) <= TAP_THEN_OPEN,
    );
    return {verdict: tapped ? 'confirms' : 'asNeeded', dose: tapped};
  }
  const dueNo = compartmentDue(household, at);
  return dueNo ? {verdict: 'wrong', dueNo} : unclear();
}

const markOpened = (household, {at}, dose, context) =>
  dose.openedAt
    ? household
    : changeDose(household, dose, {openedAt: at}, context);

const EFFECTS = {
  dose: (household, {id, at}, dose, context) =>
    recordDose(
      household,
      dose,
      {id, state: 'taken', at, by: null, source: 'box'},
      context,
    ),
  asNeeded: (household, {id, no, at}, dose, context) =>
    recordExtra(
      household,
      medicineAt(household, no, at),
      null,
      {id, at, by: null, source: 'box'},
      context,
    ),
  confirms: markOpened,
  again: (household, opening, dose, context) =>
    addNotice(markOpened(household, opening, dose, context), FAMILY, {
      id: `again-${opening.id}`,
      kind: 'openedAgain',
      at: context.now,
      happenedAt: opening.at,
      no: opening.no,
      name: dose.name,
    }),
  wrong: (household, {at, dueNo}) =>
    requestAlert(
      household,
      {no: dueNo, isTest: false},
      {at, rev: toSeconds(at)},
    ),
};

export function hearOpening(household, event, context) {
  const id = openingId(event, context.at);
  if (household.openings[id]) return household;
  const trusted = !event.unsure && isPlausible(event, context.at);
  const at = trusted ? event.t * SECOND : context.at;
  const heard = {id, no: event.c, at, trusted};
  const {dose, ...verdict} = judge(household, event, heard);
  const opening = {...heard, ...verdict, doseId: dose?.id ?? null};
  const next = put(household, 'openings', opening);
  return EFFECTS[opening.verdict]?.(next, opening, dose, context) ?? next;
}

/**
 * `answer` is yes or no for a question, and seen for a warning. `doseId` is the
 * dose that the person was asked about, which the server may have judged apart.
 */
export function answerOpening(household, write, context) {
  const {openingId: id, answer, doseId} = write;
  const opening = mustFind(household, 'openings', id);
  if (opening.answer) return household;
  const next = put(household, 'openings', {...opening, answer});
  const isAccountedFor = ['dose', 'confirms', 'again'].includes(
    opening.verdict,
  );
  if (answer !== 'yes' || !doseId || isAccountedFor) return next;
  const dose = findDose(next, doseId);
  if (isRecorded(dose)) return next;
  const {at} = opening;
  const report = {id, state: 'taken', at, by: context.actorId, source: 'app'};
  const recorded = recordDose(next, dose, report, context);
  return markOpened(recorded, opening, recorded.doses[dose.id], context);
}

/** Openings that the person still has to answer or read, oldest first. */
export const openQuestions = (household, now) =>
  Object.values(household.openings)
    .filter(({answer, at}) => !answer && at > now - DAY)
    .filter(({verdict, doseId}) => {
      if (['wrong', 'again'].includes(verdict)) return true;
      if (!['unclear', 'refill'].includes(verdict) || !doseId) return false;
      const dose = lookUpDose(household, doseId);
      if (!dose || isRecorded(dose)) return false;
      return verdict === 'unclear' || stateOf(dose, now) !== 'pending';
    })
    .sort((a, b) => a.at - b.at);

const openingsByDose = perRecord(
  openings =>
    new Map(
      Object.values(openings)
        .filter(({doseId, answer}) => doseId && answer !== 'no')
        .sort((a, b) => a.at - b.at)
        .map(opening => [opening.doseId, opening]),
    ),
);

/** The last opening in which a dose may have been taken, also if it was undone. */
export const openingFor = (household, dose) =>
  openingsByDose(household.openings).get(dose.id);

/** Spans in which an opening of this dose's compartment may have gone unheard. */
export const mayBeUnheard = (household, dose) =>
  Object.values(household.openings).some(
    ({verdict, fromAt, at}) =>
      verdict === 'unheard' &&
      fromAt <= dose.dueAt + HOUR &&
      at >= dose.dueAt - HOUR / 2,
  );
