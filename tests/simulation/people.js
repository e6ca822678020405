import {openQuestions} from '../../domain/box/openings.js';
import {dosesBetween, findDose} from '../../domain/doses/timeline.js';
import {latestOf} from '../../domain/medicines/prescriptions.js';
import {Refusal} from '../../domain/refusal.js';
import {HOUR, MINUTE} from '../../domain/time.js';

const TIMES = [
  ['08:00'],
  ['02:30'],
  ['21:15'],
  ['08:00', '20:00'],
  ['09:30', '22:00'],
  ['07:45', '12:30', '18:00'],
  ['08:00', '08:45'],
];

export const someSchedule = (dice, isWeekly) =>
  isWeekly
    ? {times: [dice.pick(['09:00', '18:30'])], days: [dice.between(0, 6)]}
    : {times: dice.pick(TIMES), days: [0, 1, 2, 3, 4, 5, 6]};

/** Resolves to "stored", "refused", or "unknown" if the app died at it. */
async function attempt(handset, type, fields) {
  if (!handset.app) return 'refused';
  const stored = handset.use(() =>
    handset.senior.copy.write(type, fields).then(() => 'stored'),
  );
  return stored.then(
    outcome => outcome ?? 'unknown',
    error => {
      if (error instanceof Refusal) return 'refused';
      throw error;
    },
  );
}

function openLid({box, record, now}, c, pills) {
  const due = box.isRefilling(c) ? undefined : box.dueNow(c) * 1000;
  const {time: t} = box;
  if (!box.openLid(c)) return;
  record.openings.push({c, t, at: now(), boxAt: t * 1000, due});
  box.movePills(c, pills);
  box.closeLid(c);
}

function tap({record, now}, handset, type, dose, write) {
  const {medicines} = handset.household;
  const c = medicines[dose.medicineId].prescriptions[0].compartment;
  record.taps.push({type, c, at: now(), doseId: dose.id, due: dose.dueAt});
  return attempt(handset, ...write);
}

/** Rose is mostly on time, and sometimes early, late, forgetful or wrong. */
function planDose(world, dose, c) {
  const {dice, rose, numbers} = world;
  const doseId = dose.id;
  const after = (minutes, act) =>
    world.plan(dose.dueAt + minutes * MINUTE + dice.between(0, 59_999), act);
  const take = async () => {
    if (world.box.data.isBasic) await attempt(rose, 'releaseDose', {doseId});
    await rose.syncBox();
    openLid(world, c, -dose.amount);
  };
  const tapping =
    (type, write, handset = rose) =>
    () =>
      handset.app &&
      handset.household.medicines[dose.medicineId] &&
      tap(world, handset, type, dose, write());
  const report = (state, handset) =>
    tapping(state, () => ['reportDose', {doseId, state}], handset);
  const undo = tapping('undo', () => {
    const reportId = rose.household.doses[doseId]?.report?.id ?? 'none';
    return ['undoReport', {doseId, reportId}];
  });
  const habits = {
    onTime: [40, [dice.between(0, 20), take]],
    early: [6, [-dice.between(1, 28), take]],
    farTooEarly: [3, [-dice.between(40, 150), take]],
    late: [7, [dice.between(61, 230), take]],
    forgets: [5, [5, () => {}]],
    tapsThenOpens: [10, [1, report('taken')], [dice.between(2, 15), take]],
    opensThenTaps: [8, [1, take], [4, report('taken')]],
    familyTapsToo: [
      4,
      [2, report('taken', world.tom)],
      [3, take],
      [5, report('taken')],
    ],
    skips: [4, [2, report('skipped')]],
    snoozes: [
      5,
      [1, tapping('snooze', () => ['snoozeDose', {doseId}])],
      [13, take],
    ],
    opensTwice: [
      5,
      [1, take],
      [dice.pick([2, 25]), () => openLid(world, c, 0)],
    ],
    wrongLid: [4, [1, () => openLid(world, dice.pick(numbers), 0)], [6, take]],
    undoes: [
      4,
      [1, dice.pick([take, report('skipped')])],
      [5, undo],
      [9, take],
    ],
  };
  const habit = dice.weighted(
    Object.fromEntries(
      Object.entries(habits).map(([name, [weight]]) => [name, weight]),
    ),
  );
  habits[habit].slice(1).forEach(([minutes, act]) => after(minutes, act));
}

/** Rose goes by what her phone shows. */
export function planComingDoses(world) {
  const {household} = world.rose;
  if (!household) return;
  const from = Math.max(world.plannedUntil, world.now());
  world.plannedUntil = world.now() + 4 * HOUR;
  for (const dose of dosesBetween(household, from, world.plannedUntil)) {
    const {compartment} = latestOf(household.medicines[dose.medicineId]);
    if (compartment) planDose(world, dose, compartment);
  }
}

async function editSchedule(world) {
  const {dice, record, tom} = world;
  if (!tom.app) return;
  const medicine = dice.pick(Object.values(tom.household.medicines));
  const c = medicine.prescriptions[0].compartment;
  const {active, schedules} = latestOf(medicine);
  const stops = active && dice.chance(0.15);
  const schedule = someSchedule(dice, schedules[0].days.length === 1);
  const changes = stops
    ? {active: false}
    : {
        active: true,
        compartment: c,
        schedule: {...schedules[0], ...schedule},
      };
  await attempt(tom, 'editMedicine', {medicineId: medicine.id, changes});
  if (!tom.app) await tom.start();
  const isNew =
    tom.household.medicines[medicine.id].prescriptions.length >
    medicine.prescriptions.length;
  if (isNew) record.noteSchedule(c, stops ? null : schedule);
}

async function chooseLock(world) {
  const {dice, record, handsets, numbers} = world;
  const [no, on] = [dice.pick(numbers), dice.chance(0.65)];
  const outcome = await attempt(dice.pick(handsets), 'setLock', {no, on});
  if (outcome !== 'refused')
    record.compartments[no].locks.push({
      on,
      at: world.now(),
      isSure: outcome === 'stored',
    });
}

async function refill(world) {
  const {dice, record, box, now} = world;
  const handset = dice.pick([world.rose, world.visitor]);
  const medicine =
    handset.app && dice.pick(Object.values(handset.household.medicines));
  const no = medicine && latestOf(medicine).compartment;
  if (!no || (await attempt(handset, 'startRefill', {no})) !== 'stored') return;
  world.plan(now() + MINUTE, () => openLid(world, no, 20));
  if (dice.chance(0.2)) return;
  world.plan(now() + 4 * MINUTE, async () => {
    const pills = Math.max(box.compartment(no).count, 150);
    const outcome = await attempt(handset, 'finishRefill', {
      no,
      medicineId: medicine.id,
      amount: pills,
    });
    record.compartments[no].counts.push({
      at: now(),
      pills,
      isSure: outcome === 'stored',
    });
  });
}

async function topUp({dice, record, handsets, now, seed}) {
  const c = dice.between(1, 4);
  const move = {
    medicineId: `m${c}-${seed}`,
    kind: 'refill',
    amount: dice.between(1, 9),
  };
  const outcome = await attempt(dice.pick(handsets), 'moveStock', move);
  record.compartments[c].topUps.push({
    at: now(),
    pills: move.amount,
    isSure: outcome === 'stored',
  });
}

function answerQuestion(world) {
  const {rose, dice, now} = world;
  const [opening] = rose.app ? openQuestions(rose.household, now()) : [];
  if (!opening) return undefined;
  const answer =
    opening.verdict === 'again' ? 'seen' : dice.pick(['yes', 'no']);
  const write = [
    'answerOpening',
    {openingId: opening.id, doseId: opening.doseId, answer},
  ];
  return opening.doseId && answer === 'yes'
    ? tap(world, rose, 'yes', findDose(rose.household, opening.doseId), write)
    : attempt(rose, ...write);
}

const testAlert = ({dice, handsets, numbers}) =>
  attempt(dice.pick(handsets), 'requestAlert', {no: dice.pick(numbers)});

/** Each is [times a day, what happens]. */
export const DOINGS = {
  'schedule edit': [0.5, editSchedule],
  'lock choice': [1.5, chooseLock],
  refill: [0.4, refill],
  'top-up': [0.7, topUp],
  'look at Today': [3, answerQuestion],
  'test alert': [0.3, testAlert],
};
