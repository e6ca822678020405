import {hasOwnAccount} from '../circle.js';
import {recordExtra} from '../doses/extras.js';
import {changeDose, recordDose} from '../doses/reports.js';
import {
  doseNear,
  isRecorded,
  isTaken,
  lookUpDose,
  lookUpShownDose,
} from '../doses/timeline.js';
import {lookUp, mustFind, perRecord, put} from '../household.js';
import {FAMILY, SENIOR, addNotice} from '../notices.js';
import {Refusal} from '../refusal.js';
import {DAY, HOUR, MINUTE} from '../time.js';
import {isBeingHandled} from './handling.js';
import {doseToRelease} from './locks.js';
import {isShort, surplusOf} from './pieces.js';
import {isTakenAlong} from './pocket.js';

// What a person is asked or warned about after an opening.

const WRONG_LID_PATIENCE = 10 * MINUTE;

/** Distant family cannot know what was taken, and must not clear the senior's warning. */
export const mayAnswer = (household, userId, isAtBox) =>
  SENIOR(household.members[userId] ?? {}) ||
  isAtBox ||
  !hasOwnAccount(household);

const toTake = (kind, dose) => dose && !isRecorded(dose) && {kind, dose};

function afterCount(household, {no}, dose, now) {
  if (!dose || !isTaken(dose)) return null;
  if (surplusOf(dose) > 0) return {kind: 'surplus', dose};
  const isOpen =
    isShort(dose) && doseToRelease(household, no, now)?.id === dose.id;
  return isOpen && {kind: 'short', dose};
}

function whatWasTaken(household, {verdict: kind}, dose) {
  // Marked in the app since, with no other opening: this one was that dose.
  if (dose && isTaken(dose) && !dose.openedAt) return null;
  return {kind, dose: dose && !isRecorded(dose) ? dose : undefined};
}

const warning = kind => (household, opening, dose) =>
  dose?.warningId && {kind, dose};

const QUESTIONS = {
  handling: (household, {no}, dose, now) =>
    !isBeingHandled(household.box.compartments[no - 1], now) &&
    dose &&
    !isTakenAlong(household, dose) &&
    toTake('handling', dose),
  nothingOut: (household, opening, dose) => toTake('nothingOut', dose),
  dose: afterCount,
  confirms: (household, opening, dose, now) =>
    dose?.scheduleId && afterCount(household, opening, dose, now),
  extra: warning('extra'),
  asNeeded: warning('pastLimit'),
  again: () => ({kind: 'again'}),
  wrong: whatWasTaken,
  unclear: whatWasTaken,
};

const WARNINGS = ['short', 'surplus', 'extra', 'pastLimit'];

/** The answers that fit a question. "extra" is a Yes that was not the dose named. */
function answersTo({kind, dose}) {
  if (WARNINGS.includes(kind)) return ['seen'];
  const mayBeExtra = dose && ['wrong', 'unclear'].includes(kind);
  return mayBeExtra ? ['yes', 'extra', 'no'] : ['yes', 'no'];
}

/** What is still to be answered or read, oldest first: {opening, kind, dose, answers}. */
export function openQuestions(household, now) {
  const questions = Object.values(household.box ? household.openings : {})
    .filter(
      ({at, medicineId}) => at > now - DAY && household.medicines[medicineId],
    )
    .sort((a, b) => a.at - b.at)
    .flatMap(opening => {
      const dose = opening.doseId
        ? lookUpDose(household, opening.doseId)
        : undefined;
      const question = QUESTIONS[opening.verdict]?.(
        household,
        opening,
        dose,
        now,
      );
      return question
        ? {...question, opening, answers: answersTo(question)}
        : [];
    });
  // Of several openings that raise the same matter, the latest speaks for all.
  const isRepeatedBy = (one, later) =>
    one.dose &&
    one.dose.id === later.dose?.id &&
    one.kind === later.kind &&
    !one.answers.includes('extra');
  return questions.filter(
    (one, index) =>
      !one.opening.answer &&
      !questions.slice(index + 1).some(later => isRepeatedBy(one, later)),
  );
}

const IN_DOUBT = ['handling', 'nothingOut', 'again', 'wrong', 'unclear'];

/** A phone that had not heard of a move asked about another medicine than the lid held. */
function doseMeant(household, medicine, doseId) {
  const dose = lookUpShownDose(household, doseId);
  return dose && medicine && dose.medicineId !== medicine.id
    ? doseNear(household, medicine, dose.dueAt)
    : dose;
}

/** `doseId` is the dose that the person was asked about, which the server may have judged apart. */
export function answerOpening(household, write, context) {
  const {openingId: id, answer, doseId, isAtBox} = write;
  const opening = mustFind(household, 'openings', id);
  if (!mayAnswer(household, context.actorId, isAtBox))
    throw new Refusal('notAtBox');
  if (opening.answer) return household;
  const next = put(household, 'openings', {...opening, answer});
  const {at, verdict} = opening;
  if (!['yes', 'extra'].includes(answer) || !IN_DOUBT.includes(verdict))
    return next;
  const report = {id, state: 'taken', at, by: context.actorId, source: 'app'};
  const medicine = lookUp(next, 'medicines', opening.medicineId);
  const dose =
    answer === 'yes' && doseId ? doseMeant(next, medicine, doseId) : undefined;
  // If nothing came out, its pills are still to be had from the lid.
  const opened = verdict === 'nothingOut' ? {} : {openedAt: at};
  if (dose && !isRecorded(dose)) {
    return recordDose(next, dose, report, context, opened);
  }
  if (dose && isTaken(dose) && !dose.openedAt) {
    return changeDose(next, dose, opened, context);
  }
  const isOnlyAboutDose = ['handling', 'nothingOut'].includes(verdict);
  return medicine && !isOnlyAboutDose
    ? recordExtra(next, medicine, opened, report, context)
    : next;
}

/** The review's tasks: to tell family of a wrong lid that is not denied in time. */
export const wrongLidWarnings = household =>
  Object.values(household.openings)
    .filter(
      ({verdict, isAnnounced, answer}) =>
        verdict === 'wrong' && !isAnnounced && answer !== 'no',
    )
    .map(opening => ({
      at: opening.at + (opening.answer ? 0 : WRONG_LID_PATIENCE),
      run: (next, now) =>
        addNotice(
          put(next, 'openings', {...opening, isAnnounced: true}),
          FAMILY,
          {
            id: `wrong-${opening.id}`,
            kind: 'wrongCompartment',
            at: now,
            happenedAt: opening.at,
            no: opening.no,
            dueNo: opening.dueNo,
          },
        ),
    }));

const MAY_HAVE_BEEN_IT = ['handling', 'dose', 'confirms', 'wrong', 'unclear'];

const openingsByDose = perRecord(
  openings =>
    new Map(
      Object.values(openings)
        .filter(
          ({doseId, verdict}) => doseId && MAY_HAVE_BEEN_IT.includes(verdict),
        )
        .filter(({answer}) => !['no', 'extra'].includes(answer))
        .sort((a, b) => a.at - b.at)
        .map(opening => [opening.doseId, opening]),
    ),
);

/** The last opening in which a dose may have been taken, also if it was undone. */
export const openingFor = (household, dose) =>
  isTakenAlong(household, dose)
    ? undefined
    : openingsByDose(household.openings).get(dose.id);

/** Whether an opening of this dose's compartment may have gone unheard. */
export const mayBeUnheard = (household, dose) =>
  Object.values(household.openings).some(
    ({verdict, fromAt, at}) =>
      verdict === 'unheard' &&
      fromAt <= dose.dueAt + HOUR &&
      at >= dose.dueAt - HOUR / 2,
  );
