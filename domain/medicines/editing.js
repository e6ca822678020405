import {
  changeCompartment,
  medicineIn,
  reviseSlot,
} from '../box/compartments.js';
import {chooseLock, needsPhoneToOpen} from '../box/locks.js';
import {rejudgeLid} from '../box/openings.js';
import {notePlanChange} from '../box/plan.js';
import {clearReport} from '../doses/reports.js';
import {findDose, isRecorded, isTaken} from '../doses/timeline.js';
import {lookUp, mustFind, put, remove} from '../household.js';
import {Refusal} from '../refusal.js';
import {dayOfDate, localDate, localDay, startOfDay} from '../time.js';
import {requireUnchanged, withEdits} from '../versions.js';
import {keepBoth} from './namesakes.js';
import {editOfMedicine} from './parts.js';
import {
  hasEnded,
  isCurrent,
  latestOf,
  prescriptionInForce,
} from './prescriptions.js';
import {
  firstPrescription,
  pick,
  requireSound,
  requireWholeDosing,
  revised,
} from './revising.js';
import {spelledOut} from './shorthand.js';
import {moveStock} from './stock.js';

const MOST_DAYS_TO_START = 366;

/** What a medicine holds beside its prescriptions, and an edit sets as it is. */
const OWN_FIELDS = ['rxcui', 'form', 'refillAt', 'spare'];

const compartmentOf = medicine =>
  medicine ? latestOf(medicine).compartment : null;

/** Stores a medicine, and marks what the box must now be told. */
export function saveMedicine(household, medicine, context) {
  const before = household.medicines[medicine.id];
  let next = put(household, 'medicines', medicine);
  if (medicine.prescriptions === before?.prescriptions) return next;
  const touched = new Set([before, medicine].map(compartmentOf));
  for (const no of touched) {
    next = notePlanChange(household, next, no, context);
    if (touched.size > 1) next = reviseSlot(next, no, 'countRev', context.rev);
  }
  if (!next.box) return next;
  const {active, asNeeded, compartment} = latestOf(medicine);
  const left = touched.size > 1 && compartmentOf(before);
  const entered = touched.size > 1 && compartment;
  // A stopped medicine's pills stay where they are. Any other's have been taken out.
  const emptied = {move: null, emptiedAt: context.at};
  if (left)
    next = changeCompartment(next, left, active ? emptied : {move: null});
  if (entered) {
    next = changeCompartment(next, entered, emptied);
    next = rejudgeLid(next, entered, medicine.id, context);
  }
  // Pills still being taken must not be locked in, left behind or needed at will.
  const becomesAsNeeded =
    asNeeded && (entered || !latestOf(before ?? medicine).asNeeded);
  return [
    active && left,
    becomesAsNeeded &&
      compartment &&
      needsPhoneToOpen(next, compartment) &&
      compartment,
  ]
    .filter(no => no && next.box.compartments[no - 1].lock.on)
    .reduce((unlocked, no) => chooseLock(unlocked, no, false, context), next);
}

function makeRoom(household, medicine, no, emptied, context) {
  const holder = no && medicineIn(household, no);
  if (!holder || holder.id === medicine.id) return household;
  if (emptied) {
    const unboxed = revised(holder, {compartment: null}, context);
    return saveMedicine(household, unboxed, context);
  }
  const {name} = latestOf(holder);
  throw new Refusal('compartmentTaken', {field: 'compartment', no, name});
}

/** With `move`, the medicine stays in its compartment until its pills have been moved. */
function settle(household, medicine, {emptied, keptWith = [], move}, context) {
  const no = compartmentOf(medicine);
  const isMoving = move && no && household.box;
  const cleared = makeRoom(
    household,
    medicine,
    isMoving ? move.to : no,
    emptied,
    context,
  );
  const roomy = isMoving ? changeCompartment(cleared, no, {move}) : cleared;
  return keptWith.reduce(
    (next, id) => keepBoth(next, {medicineIds: [medicine.id, id]}),
    saveMedicine(roomy, medicine, context),
  );
}

/** The medicine that an addMedicine write makes. */
export function addedMedicine({profile}, write, context) {
  const {timezone: zone} = profile;
  const fields = spelledOut(write.medicine, null, localDate(context.at, zone));
  const prescription = firstPrescription(fields, zone, context);
  requireSound(prescription, context.at);
  return {
    id: write.medicineId,
    ...pick(fields, ['stock', ...OWN_FIELDS]),
    countedAt: null,
    recordedDoses: 0,
    keptWith: [],
    version: {},
    prescriptions: [prescription],
  };
}

export function addMedicine(household, write, context) {
  if (lookUp(household, 'medicines', write.medicineId)) {
    throw new Refusal('idTaken');
  }
  const medicine = addedMedicine(household, write, context);
  return settle(household, medicine, write, context);
}

function startOf(household, {startsOn, insteadOf}, {at}) {
  if (insteadOf) return Math.min(findDose(household, insteadOf).dueAt, at);
  if (!startsOn) return undefined;
  const zone = household.profile.timezone;
  if (dayOfDate(startsOn) > localDay(at, zone) + MOST_DAYS_TO_START) {
    throw new Refusal('startsTooLate', {field: 'startsOn'});
  }
  return Math.max(at, startOfDay(dayOfDate(startsOn), zone));
}

/** The medicine that an editMedicine write makes, apart from its stock. */
export function editedMedicine(household, write, context) {
  const {at} = context;
  const before = mustFind(household, 'medicines', write.medicineId);
  const present = latestOf(before);
  const zone = household.profile.timezone;
  const startsAt = startOf(household, write, context);
  const isForNow = startsAt === undefined;
  const changes = {
    ...spelledOut(
      write.changes,
      isForNow ? prescriptionInForce(before, at) : present,
      localDate(Math.max(at, startsAt ?? at), zone),
    ),
    ...pick(write, ['firstDoseAt']),
    // Only a stopped medicine lags. An edit that arrives late must not move past doses.
    ...(present.zone !== zone && {zone}),
  };
  if (isForNow) requireWholeDosing(before, changes, at);
  const medicine = revised(before, changes, {...context, startsAt});
  const edited = latestOf(medicine);
  requireSound(edited, at);
  requireSound(prescriptionInForce(medicine, at), at);
  if (changes.active && !isCurrent(before, at) && hasEnded(edited, at)) {
    throw new Refusal('alreadyEnded', {field: 'schedule.endDate'});
  }
  const isAsKept = isCurrent(before, at) && edited.name === present.name;
  return {
    ...medicine,
    ...pick(changes, OWN_FIELDS),
    keptWith: isAsKept ? before.keptWith : [],
  };
}

/** The dose that an edit takes the place of must not have been taken. */
function withoutReplaced(household, {insteadOf}, context) {
  const dose = insteadOf && findDose(household, insteadOf);
  if (!dose || !isRecorded(dose)) return household;
  if (isTaken(dose)) throw new Refusal('takenMeanwhile', {name: dose.name});
  return clearReport(household, dose, context);
}

export function editMedicine(start, write, context) {
  const {medicineId, changes, version} = write;
  if (version && !lookUp(start, 'medicines', medicineId)) {
    throw new Refusal('deletedMeanwhile');
  }
  const household = withoutReplaced(start, write, context);
  const medicine = editedMedicine(household, write, context);
  const before = household.medicines[medicineId];
  const edit = editOfMedicine(before, medicine, context.now);
  const named = {...before, name: latestOf(before).name};
  requireUnchanged(household, named, edit, version, context);
  const next = settle(
    household,
    withEdits(medicine, edit, context),
    write,
    context,
  );
  return changes.stock === undefined
    ? next
    : moveStock(
        next,
        {medicineId, kind: 'recount', amount: changes.stock},
        context,
      );
}

export function deleteMedicine(household, {medicineId}, context) {
  const medicine = mustFind(household, 'medicines', medicineId);
  if (medicine.recordedDoses > 0) {
    throw new Refusal('hasRecords', {name: latestOf(medicine).name});
  }
  const stopped = revised(medicine, {active: false}, context);
  return Object.values(household.pauses)
    .filter(pause => pause.medicineId === medicineId)
    .reduce(
      (next, {id}) => remove(next, 'pauses', id),
      remove(
        saveMedicine(household, stopped, context),
        'medicines',
        medicineId,
      ),
    );
}
