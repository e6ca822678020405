import {changeCompartment} from './box/compartments.js';
import {troubleAnnouncements} from './box/health.js';
import {lidsLeftOpen} from './box/openings.js';
import {hasNoPhone} from './box/phones.js';
import {undeliveredChanges} from './box/plan.js';
import {isTakenAlong} from './box/pocket.js';
import {wrongLidWarnings} from './box/questions.js';
import {pauseAnnouncements, wasThoughtPaused} from './doses/pauses.js';
import {MISSED_AFTER, wasKnownInTime} from './doses/schedule.js';
import {
  DAYS_TO_CORRECT,
  DOSE_HORIZON,
  dosesBetween,
  dosesOn,
  isPaused,
  isRecorded,
  nextDose,
} from './doses/timeline.js';
import {remove, withChanges} from './household.js';
import {withoutSurplusNotices} from './limits.js';
import {
  FAMILY,
  SENIOR,
  addNotice,
  doseForNotice,
  membersWho,
} from './notices.js';
import {reminderWarnings} from './reminderReach.js';
import {DAY, HOUR, MINUTE, latestDayAt} from './time.js';

// The server's timed work for one household. It runs after every write and
// whenever `nextReviewAt` comes, and finds nothing to do a second time.

const LOOK_BACK = 6 * HOUR;
// How far back a late write can make a miss. An older one can no longer be put right.
const OLDEST_MISS = (DAYS_TO_CORRECT + 1) * DAY;
const BOX_BEHIND_WARNING = HOUR;
const DELIVERY_GRACE = MINUTE;

const storeDoses = (household, doses) =>
  withChanges(
    household,
    doses.map(data => ({kind: 'doses', id: data.id, data})),
  );

/** A dose can be missed and corrected again, and each time is told. */
function noticeId(household, kind, [{id, rev = 0}], now) {
  const first = `${kind}-${id}-${rev}`;
  return household.notices[first] ? `${first}-${now}` : first;
}

function tellMissed(household, doses, {now, phoneHeardAt, outage}) {
  if (doses.length === 0) return household;
  const alertedIds = membersWho(household, FAMILY);
  const heard = [];
  if (membersWho(household, SENIOR).length > 0) {
    heard.push({device: 'phone', at: phoneHeardAt});
  }
  const isBoxed = dose => dose.compartment && !isTakenAlong(household, dose);
  if (household.box && doses.some(isBoxed)) {
    const device = hasNoPhone(household) ? 'unpairedBox' : 'box';
    heard.push({
      device,
      at: device === 'box' ? household.box.lastSyncAt : null,
    });
  }
  const marked = doses.map(dose => ({...dose, alertedIds}));
  return addNotice(storeDoses(household, marked), FAMILY, {
    id: noticeId(household, 'missed', doses, now),
    kind: 'missed',
    at: now,
    doses: doses.map(dose => doseForNotice(dose, 'missed')),
    heard,
    ...(doses[0].dueAt < outage?.until && {outage}),
  });
}

function correctionOf(household, {report, medicineId, dueAt}) {
  if (!report) {
    return isPaused(household, medicineId, dueAt) ? 'paused' : 'unscheduled';
  }
  return report.source === 'box' ? 'opened' : report.state;
}

function tellCorrections(household, doses, {now}) {
  if (doses.length === 0) return household;
  const wasAlerted = ({id}) => doses.some(dose => dose.alertedIds.includes(id));
  const cleared = doses.map(dose => ({...dose, alertedIds: null}));
  return addNotice(storeDoses(household, cleared), wasAlerted, {
    id: noticeId(household, 'corrected', doses, now),
    kind: 'corrected',
    at: now,
    doses: doses.map(dose =>
      doseForNotice(dose, correctionOf(household, dose)),
    ),
  });
}

const boxBehindWarnings = household =>
  undeliveredChanges(household)
    .filter(({isAnnounced}) => !isAnnounced)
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
          changeCompartment(next, no, {change: {...change, isAnnounced: true}}),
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

/** Family is never alerted about a dose that fell before the server knew of it. */
const wasExpected = (household, dose) =>
  wasKnownInTime(household.medicines[dose.medicineId], dose) &&
  !wasThoughtPaused(household, dose);

/** Each task is {at, run}, and runs once its time has come. */
const runDue = (household, tasks, now) =>
  tasks
    .filter(({at}) => at <= now)
    .reduce((next, {run}) => run(next, now), household);

function isScheduled(household, {id, medicineId, day}) {
  const medicine = household.medicines[medicineId];
  return (
    medicine && dosesOn(household, medicine, day).some(one => one.id === id)
  );
}

/**
 * `since` is the earliest moment that may have changed or gone unreviewed, and `dueAt`
 * is when this review was due. `outage` is a time when the server was down, since
 * which the senior's phone has not synced.
 */
export function review(start, context) {
  const {now, dueAt = now} = context;
  // First, since a verdict on such a lid can raise a warning of its own.
  const lids = lidsLeftOpen(start);
  const household = runDue(start, lids, now);
  const from = context.since - LOOK_BACK;
  const doses = dosesBetween(
    household,
    Math.max(from, Math.min(now, dueAt) - OLDEST_MISS),
    now,
  );
  const coming = Object.values(household.medicines).flatMap(
    medicine =>
      nextDose(household, medicine, now, latestDayAt(now + DOSE_HORIZON)) ?? [],
  );
  const open = doses.filter(dose => !isRecorded(dose) && !dose.alertedIds);
  const missedAt = dose => dose.dueAt + MISSED_AFTER;

  const disproved = Object.values(household.doses)
    .filter(dose => dose.alertedIds && dose.dueAt >= from)
    .filter(dose => isRecorded(dose) || !isScheduled(household, dose))
    .sort((a, b) => a.dueAt - b.dueAt);
  const missed = open.filter(
    dose => missedAt(dose) <= now && wasExpected(household, dose),
  );
  const tasks = [
    ...wrongLidWarnings(household),
    ...boxBehindWarnings(household),
    ...accessEndings(household),
    ...reminderWarnings(household, now),
    ...pauseAnnouncements(household, now),
    ...troubleAnnouncements(household, now),
  ];
  const corrected = tellCorrections(household, disproved, context);
  const reviewed = runDue(tellMissed(corrected, missed, context), tasks, now);
  const ahead = [
    ...[...open, ...coming].map(missedAt),
    ...[...lids, ...tasks].map(({at}) => at),
  ];
  const nextReviewAt = Math.ceil(
    Math.min(now + DOSE_HORIZON, ...ahead.filter(at => at > now)),
  );
  return {household: withoutSurplusNotices(reviewed, now), nextReviewAt};
}
