import {changeCompartment} from './box/compartments.js';
import {WRONG_LID_PATIENCE} from './box/openings.js';
import {undeliveredChanges} from './box/plan.js';
import {MISSED_AFTER} from './doses/schedule.js';
import {DOSE_HORIZON, dosesBetween, isRecorded} from './doses/timeline.js';
import {put, remove, withChanges} from './household.js';
import {FAMILY, SENIOR, addNotice, membersWho} from './notices.js';
import {HOUR, MINUTE} from './time.js';

// The server's timed work for one household. It runs after every write and
// whenever `nextReviewAt` comes, and finds nothing to do a second time.

const LOOK_BACK = 6 * HOUR;
const BOX_BEHIND_WARNING = HOUR;
const DELIVERY_GRACE = MINUTE;

const storeDoses = (household, doses) =>
  withChanges(
    household,
    doses.map(data => ({kind: 'doses', id: data.id, data})),
  );

const describe = (household, dose, outcome) => ({
  doseId: dose.id,
  name: household.medicines[dose.medicineId].name,
  dueAt: dose.dueAt,
  actedAt: dose.report?.at,
  outcome,
});

function tellMissed(household, doses, {now, phoneHeardAt}) {
  if (doses.length === 0) return household;
  const told = membersWho(household, FAMILY);
  const isBoxed = dose => household.medicines[dose.medicineId].compartment;
  const heard = [];
  if (membersWho(household, SENIOR).length > 0) {
    heard.push({device: 'phone', at: phoneHeardAt});
  }
  if (household.box && doses.some(isBoxed)) {
    heard.push({device: 'box', at: household.box.lastSyncAt});
  }
  const marked = doses.map(dose => ({...dose, told}));
  return addNotice(storeDoses(household, marked), FAMILY, {
    id: `missed-${doses[0].id}-${doses[0].rev ?? 0}`,
    kind: 'missed',
    at: now,
    doses: doses.map(dose => describe(household, dose, 'missed')),
    heard,
  });
}

function correctionOf({report}) {
  if (!report) return 'unscheduled';
  return report.source === 'box' ? 'opened' : report.state;
}

function tellCorrections(household, doses, {now}) {
  if (doses.length === 0) return household;
  const wasTold = ({id}) => doses.some(({told}) => told.includes(id));
  const cleared = doses.map(dose => ({...dose, told: null}));
  return addNotice(storeDoses(household, cleared), wasTold, {
    id: `corrected-${doses[0].id}-${doses[0].rev ?? 0}`,
    kind: 'corrected',
    at: now,
    doses: doses.map(dose => describe(household, dose, correctionOf(dose))),
  });
}

const wrongLidWarnings = household =>
  Object.values(household.openings)
    .filter(({verdict, told}) => verdict === 'wrong' && !told)
    .filter(({answer}) => answer !== 'no')
    .map(opening => ({
      at: opening.at + (opening.answer ? 0 : WRONG_LID_PATIENCE),
      run: (next, now) =>
        addNotice(put(next, 'openings', {...opening, told: true}), FAMILY, {
          id: `wrong-${opening.id}`,
          kind: 'wrongCompartment',
          at: now,
          happenedAt: opening.at,
          no: opening.no,
          dueNo: opening.dueNo,
        }),
    }));

const boxBehindWarnings = household =>
  undeliveredChanges(household)
    .filter(({told}) => !told)
    .map(({no, ...change}) => ({
      at: Math.max(
        change.affectsAt - BOX_BEHIND_WARNING,
        Math.min(
          change.at + DELIVERY_GRACE,
          (change.at + change.affectsAt) / 2,
        ),
      ),
      run: (next, now) =>
        addNotice(
          changeCompartment(next, no, {change: {...change, told: true}}),
          member => SENIOR(member) || member.id === change.by,
          {
            id: `behind-${no}-${change.at}`,
            kind: 'boxBehind',
            at: now,
            happenedAt: change.affectsAt,
            no,
          },
        ),
    }));

const accessEndings = household =>
  Object.values(household.members)
    .filter(({accessEndsAt}) => accessEndsAt)
    .map(({id, accessEndsAt}) => ({
      at: accessEndsAt + 1,
      run: next => remove(next, 'members', id),
    }));

/** Recording a dose that nobody was told about cannot give the review work. */
export const mayNeedReview = (household, writes) =>
  writes.some(({type}) => type !== 'reportDose') ||
  (writes.length > 0 && Object.values(household.doses).some(({told}) => told));

/** `since` is the earliest moment that may have changed or gone unreviewed. */
export function review(household, context) {
  const {now} = context;
  const from = context.since - LOOK_BACK;
  const doses = dosesBetween(household, from, now + DOSE_HORIZON);
  const untold = doses.filter(dose => !isRecorded(dose) && !dose.told);
  const missedAt = dose => dose.dueAt + MISSED_AFTER;
  const scheduled = new Set(doses.map(({id}) => id));
  const disproved = Object.values(household.doses)
    .filter(dose => dose.told && dose.dueAt >= from)
    .filter(dose => isRecorded(dose) || !scheduled.has(dose.id))
    .sort((a, b) => a.dueAt - b.dueAt);
  const missed = untold.filter(dose => missedAt(dose) <= now);
  const tasks = [
    ...wrongLidWarnings(household),
    ...boxBehindWarnings(household),
    ...accessEndings(household),
  ];
  const told = tasks
    .filter(({at}) => at <= now)
    .reduce(
      (next, {run}) => run(next, now),
      tellMissed(
        tellCorrections(household, disproved, context),
        missed,
        context,
      ),
    );
  const ahead = [...untold.map(missedAt), ...tasks.map(({at}) => at)];
  const nextReviewAt = Math.ceil(
    Math.min(now + DOSE_HORIZON, ...ahead.filter(at => at > now)),
  );
  return {household: told, nextReviewAt};
}
