import {HOUR, MINUTE, SECOND} from './calendar.js';
import {
  changing,
  drawFromPocket,
  keep,
  recordDose,
  recordExtra,
} from './records.js';
import {
  doseInWindow,
  doseOnceDueAt,
  isHandled,
  isTaken,
  takenOf,
} from './story.js';
import {judgeOpening, tapBeforeOpening, undoBeforeOpening} from './table.js';

// What each kind of fact adds to a story. `now` is when it is heard.

function chooseLock(story, lid, on, at) {
  if (!(at < story.locks[lid]?.at))
    story.locks = {...story.locks, [lid]: {on, at}};
}

function endHandling(story, {lids, at}) {
  story.spans = story.spans.map(span =>
    lids.includes(span.lid) && span.from <= at && at < span.until
      ? {...span, until: at}
      : span,
  );
}

/** Openings that were heard before the pills were known to be there are theirs. */
function place(story, id, lid, at) {
  const medicine = changing(story, id);
  medicine.places = [
    ...medicine.places,
    {lid, at, planBefore: medicine.plan},
  ].sort((a, b) => a.at - b.at);
  Object.values(story.openings)
    .filter(one => one.lid === lid && one.at >= at && one.medicineId !== id)
    .sort((a, b) => a.at - b.at)
    .forEach(opening => judgeOpening(story, opening));
}

const planned = (dose, knownAt) => ({
  ...dose,
  knownAt,
  amountsByDue: {[dose.due]: dose.amount},
});

function moveStock(story, id, pills, at) {
  const medicine = changing(story, id);
  medicine.moves = [...medicine.moves, {at, pills}];
  return medicine;
}

/** The first report wins, except that a Taken made earlier replaces a Skip. */
function report(story, {id: by, medicineId, due, amount, state, at}) {
  const dose = doseOnceDueAt(story.medicines[medicineId], due);
  const {record} = dose;
  const wins =
    !record || (state === 'taken' && !isTaken(record) && at < record.at);
  if (wins) recordDose(story, medicineId, {...dose, amount}, {by, at, state});
}

function answer(story, {openingId: by, answer: said, due}) {
  const opening = story.openings[by];
  if (opening.answer) return;
  story.openings = {...story.openings, [by]: {...opening, answer: said}};
  const {row, at, medicineId: id} = opening;
  const isInDoubt = ['handling', 'nothingOut', 'asked'].includes(row);
  if (!isInDoubt || !['yes', 'extra'].includes(said)) return;
  const dose = said === 'yes' && due && doseOnceDueAt(story.medicines[id], due);
  const openedAt = row === 'nothingOut' ? null : at;
  if (dose && !dose.record) recordDose(story, id, dose, {by, at, openedAt});
  else if (dose && isTaken(dose.record) && !dose.record.openedAt)
    keep(story, id, {...dose.record, openedAt});
  else if (row === 'asked') recordExtra(story, id, {by, at, openedAt});
}

const TELL = {
  add(story, {medicineId: id, label, doses, lid, at}, now) {
    const {name, unit = 'pill', stock, schedules = [], asNeeded} = label;
    const amounts = [...schedules.map(({amount}) => amount ?? 1), 1];
    story.medicines[id] = {
      ...{
        id,
        name,
        unit,
        schedules,
        asNeeded,
        usual: [{from: 0, amount: amounts[0]}],
      },
      isWhole: unit === 'pill' && amounts.every(Number.isInteger),
      plan: doses.filter(({due}) => due >= at).map(one => planned(one, now)),
      count: {at: 0, pills: stock},
      ...{places: [], pauses: story.pauses, moves: [], warnings: 0},
      ...{records: {}, outings: {}, snoozes: {}, releases: {}},
    };
    place(story, id, lid, at);
  },
  edit(story, fact, now) {
    const {id, medicineId, schedules, doses, at} = fact;
    if (isStale(story, fact)) return;
    const medicine = changing(story, medicineId);
    const plan = medicine.plan.map(old => {
      if (old.due < at || medicine.stoppedAt <= at) return old;
      const dose = doses.find(({key}) => key === old.key);
      const next = planned(dose, dose.due === old.due ? old.knownAt : now);
      return {
        ...next,
        amountsByDue: {...old.amountsByDue, ...next.amountsByDue},
      };
    });
    const usual = [...medicine.usual, {from: at, amount: schedules[0].amount}];
    if (isNews(medicine, fact)) medicine.lastEdit = id;
    Object.assign(medicine, {plan, schedules, usual});
  },
  stop(story, {medicineId, at}) {
    const medicine = changing(story, medicineId);
    medicine.stoppedAt = Math.min(at, medicine.stoppedAt ?? at);
  },
  pause(story, {medicineId, from, until, at}) {
    if (!medicineId) story.pauses = [...story.pauses, {from, until, at}];
    for (const id of medicineId ? [medicineId] : Object.keys(story.medicines)) {
      const medicine = changing(story, id);
      medicine.pauses = [...medicine.pauses, {from, until, at}];
    }
  },
  move(story, fact) {
    const {medicineId, lids, at} = fact;
    const [from, to] = lids;
    const on = Boolean(story.locks[from]?.on);
    endHandling(story, fact);
    place(story, medicineId, to, at);
    if (on) chooseLock(story, from, false, at);
    chooseLock(story, to, on, at);
  },
  empty(story, fact) {
    const {medicineId, lids, at} = fact;
    endHandling(story, fact);
    place(story, medicineId, null, at);
    chooseLock(story, lids[0], false, at);
  },
  lock(story, {lids, on, at}) {
    lids.forEach(lid => chooseLock(story, lid, on, at));
  },
  handle(story, fact) {
    const {lids, purpose, at} = fact;
    const span = {purpose, from: at - (at % SECOND), until: at + 15 * MINUTE};
    endHandling(story, fact);
    story.spans = [...story.spans, ...lids.map(lid => ({lid, ...span}))];
  },
  endHandling,
  count(story, fact) {
    const {medicineId, pills, at} = fact;
    endHandling(story, fact);
    const {record} = doseInWindow(story.medicines[medicineId], at) ?? {};
    if (isTaken(record) && !record.openedAt)
      keep(story, medicineId, {...record, openedAt: at});
    const medicine = changing(story, medicineId);
    if (at >= medicine.count.at) medicine.count = {at, pills};
  },
  takeAlong(story, fact) {
    const {id, items, until, at} = fact;
    endHandling(story, fact);
    for (const {medicineId, from, amount: left} of items) {
      const medicine = moveStock(story, medicineId, -left, at);
      medicine.outings = {...medicine.outings, [id]: {id, from, until, left}};
      takenOf(medicine)
        .filter(record => record.at >= at)
        .forEach(({key}) => drawFromPocket(story, medicineId, key));
    }
  },
  comeHome(story, {outingId: id, lids, at}) {
    const medicines = Object.values(story.medicines).filter(
      ({outings}) => outings[id],
    );
    const stillOpen = medicines
      .map(medicine => doseInWindow(medicine, at))
      .filter(dose => dose && !dose.record)
      .map(({due}) => due);
    endHandling(story, {lids, at});
    for (const {id: medicineId, outings} of medicines) {
      const until = Math.min(outings[id].until, at, ...stillOpen);
      moveStock(story, medicineId, outings[id].left, at).outings = {
        ...outings,
        [id]: {...outings[id], until, left: 0},
      };
    }
  },
  report,
  snooze(story, {medicineId, due, at}) {
    const medicine = changing(story, medicineId);
    if (doseOnceDueAt(medicine, due).record || at < medicine.snoozes[due])
      return;
    const until = Math.min(at + 10 * MINUTE, due + HOUR - MINUTE);
    medicine.snoozes = {...medicine.snoozes, [due]: until};
  },
  release(story, {medicineId, due}) {
    const medicine = changing(story, medicineId);
    const dose = doseOnceDueAt(medicine, due);
    medicine.releases = {...medicine.releases, [dose?.due]: true};
  },
  undo: undoBeforeOpening,
  takeExtra: tapBeforeOpening,
  answer,
  lift(story, {opening}, now, event) {
    const known = story.openings[opening.id];
    const out = event.out ?? null;
    if (known && (known.out !== null || out === null)) return;
    const isTrusted = known?.isTrusted ?? !event.unsure;
    judgeOpening(story, {
      ...opening,
      at: known?.at ?? (isTrusted ? opening.boxAt : event.heardAt),
      boxDue: event.due && opening.boxDue,
      wasForRefill: opening.isLive
        ? Boolean(isHandled(story, opening.lid, event.heardAt))
        : opening.wasForRefill,
      ...{isTrusted, out, isOpen: Boolean(event.open)},
    });
  },
  /** A lid that is never heard to close is judged without a count. */
  giveUp(story, {openingId: id}) {
    const closed = {...story.openings[id], isOpen: false};
    if (closed.row) story.openings = {...story.openings, [id]: closed};
    else judgeOpening(story, closed);
  },
  testAlert() {},
  intend() {},
};

const labelOf = ({schedules}) =>
  schedules.map(({times, amount = 1}) => `${times} ${amount}`).join();

const isNews = (medicine, edit) => labelOf(medicine) !== labelOf(edit);

/** An edit may not replace one that its maker never saw. */
export const isStale = ({medicines}, fact) =>
  medicines[fact.medicineId].lastEdit !== fact.madeAfter &&
  isNews(medicines[fact.medicineId], fact);

/** The story with one more fact. `event` is how the box described an opening. */
export function tell(story, {fact, event}, now) {
  const draft = {
    ...story,
    heard: story.heard | fact.bit,
    medicines: {...story.medicines},
  };
  TELL[fact.type](draft, fact, now, event);
  return draft;
}
