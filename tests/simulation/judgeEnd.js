import {isDeepStrictEqual} from 'node:util';
import {compartmentView} from '../../domain/box/view.js';
import {shapeFaults} from '../support/shapes.js';
import {isMixedDay, wasRefused} from './judgeBox.js';

// The checks that hold once the faults have stopped. `truth` is the server's copy.

const when = at => new Date(at).toISOString();

function judgeOpenings({record}, truth) {
  const stored = Object.values(truth.openings);
  const spells = stored.filter(({verdict}) => verdict === 'unheard');
  const unmatched = new Set(
    stored.filter(({verdict}) => verdict !== 'unheard'),
  );
  const lost = record.openings.filter(({c, t, at}) => {
    const match = [...unmatched].find(({id}) =>
      `${id}-`.startsWith(`${c}-${t}-`),
    );
    unmatched.delete(match);
    return (
      !match && !spells.some(spell => spell.fromAt <= at && at <= spell.at)
    );
  });
  return [
    ...lost.map(
      ({c, at}) =>
        `the opening of ${c} at ${when(at)} is lost, and no unheard spell shows`,
    ),
    ...[...unmatched].map(
      ({id}) => `opening ${id} is stored twice, or never happened`,
    ),
  ];
}

function judgeDoses({record}, truth, c, medicine, taken) {
  const {schedules} = record.compartments[c];
  const causes = new Set(
    [...record.openings, ...record.taps].filter(one => one.c === c),
  );
  const uncaused = taken.filter(({id, report}) => {
    const cause = [...causes].find(one =>
      report.source === 'box'
        ? one.boxAt === report.at
        : one.doseId === id && ['taken', 'yes'].includes(one.type),
    );
    return !causes.delete(cause);
  });
  const most = Math.max(
    ...schedules.map(({schedule}) => schedule?.times.length ?? 0),
  );
  const dates = taken.map(({dueAt}) => record.dateOf(dueAt));
  const crowded = new Set(
    dates.filter(date => dates.filter(other => other === date).length > most),
  );
  const unrecorded = record.openings
    .filter(({c: no, t}) => {
      const {trusted, verdict} = truth.openings[`${no}-${t}`] ?? {};
      return no === c && trusted && !['ignored', 'refill'].includes(verdict);
    })
    .flatMap(({at, boxAt, due: rangFor}) => {
      const inForce = schedules.findLast(one => one.at <= at);
      return inForce.doses.filter(
        ({opens, closes, date, due}) =>
          due === rangFor &&
          opens <= boxAt &&
          boxAt < closes &&
          !isMixedDay(record, c, inForce, date) &&
          schedules.every(one => record.dateOf(one.at) !== date),
      );
    })
    .filter(
      ({due}) =>
        !Object.values(truth.doses).some(
          dose =>
            dose.medicineId === medicine.id &&
            dose.dueAt === due &&
            (dose.report || dose.undoneAt),
        ),
    );
  return [
    ...uncaused.map(
      ({id}) => `${id} is taken, but nothing of its own happened`,
    ),
    ...[...crowded].map(
      date => `${medicine.id} is counted too often on ${date}`,
    ),
    ...unrecorded.map(
      ({due}) => `${c} was opened for ${when(due)}, which is not recorded`,
    ),
  ];
}

function judgeStock({record}, truth, c, medicine, taken) {
  const {counts, topUps, pillsPerDose} = record.compartments[c];
  const storedAt = Object.values(truth.moves).map(({at}) => at);
  const wasStored = ({at, isSure}) => isSure || storedAt.includes(at);
  const count = counts.findLast(wasStored);
  const added = topUps
    .filter(topUp => wasStored(topUp) && topUp.at > count.at)
    .reduce((sum, {pills}) => sum + pills, 0);
  const since = taken.filter(({report}) => report.at >= count.at).length;
  const expected = count.pills + added - since * pillsPerDose;
  return medicine.stock === expected
    ? []
    : [`${medicine.id} has stock ${medicine.stock}, not ${expected}`];
}

function judgeAgreement({record, box, now, handsets}, truth, c) {
  const {schedules, told, locks} = record.compartments[c];
  const view = compartmentView(truth, c, now());
  const {locked, count} = box.compartment(c);
  const choice = locks.findLast(({at}) => !wasRefused(handsets, at)) ?? {
    on: false,
    isSure: true,
  };
  const isOverruled =
    view.dropped.includes('unlock') || (box.data.isBasic && !locked);
  return [
    view.waiting.length > 0 && `${c} still waits for ${view.waiting}`,
    view.newerOnBox && `${c} holds a change that no phone knows`,
    schedules.length > 0 &&
      told?.at !== schedules.at(-1).at &&
      `${c} lacks the last schedule`,
    choice.isSure &&
      locked !== choice.on &&
      !isOverruled &&
      `${c} lacks the last lock choice`,
    locked === (view.lock === 'unlocked') && `${c} is shown as ${view.lock}`,
    view.pillCount !== count &&
      `${c} shows a count of ${view.pillCount}, not ${count}`,
    view.medicine &&
      view.medicine.stock !== count &&
      !view.countDiffers &&
      `${c} hides a difference in count`,
  ];
}

export function judgeEnd(world, truth) {
  const perMedicine = Object.values(truth.medicines).flatMap(medicine => {
    const c = medicine.prescriptions[0].compartment;
    const taken = Object.values(truth.doses).filter(
      ({medicineId, report}) =>
        medicineId === medicine.id && report?.state === 'taken',
    );
    return [judgeDoses, judgeStock].flatMap(judge =>
      judge(world, truth, c, medicine, taken),
    );
  });
  return [
    ...shapeFaults(truth),
    ...judgeOpenings(world, truth),
    ...perMedicine,
    ...world.numbers.flatMap(c => judgeAgreement(world, truth, c)),
    ...world.handsets.map(
      ({name, household}) =>
        !isDeepStrictEqual(household, truth) &&
        `${name} differs from the server`,
    ),
    ...world.handsets.flatMap(({logged}) =>
      logged.filter(line => !/dropped a message/.test(line)),
    ),
  ].filter(Boolean);
}
