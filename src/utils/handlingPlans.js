import {medicineIn} from '../../domain/box/compartments';
import {dosesBetween, isRecorded} from '../../domain/doses/timeline';
import {dosesToTake} from '../../domain/doses/today';
import {leftoverIn} from '../../domain/medicines/occupants';
import {asItStands, latestOf} from '../../domain/medicines/prescriptions';
import {amountText, nameText} from '../../domain/wording/amounts';
import {listText} from '../../domain/wording/prescription';
import {say} from '../../domain/wording/say';

// For each way of handling pills that ends in one tap: the `lines` that say what
// to do, and the `write` that says that it is done.

function itemLines(household, items, key, now) {
  return items.map(({medicineId, amount}) => {
    const medicine = asItStands(household.medicines[medicineId], now);
    const no = medicine.compartment;
    return say(`handling.${key}.line`, {
      name: nameText(medicine),
      no,
      context: no ? undefined : 'loose',
      amount: amountText({amount, unit: medicine.unit}),
    });
  });
}

/** Insulin, drops and the like fall due on an outing too. */
function linesForOthers(household, until, now) {
  const names = [
    ...dosesToTake(household, now),
    ...dosesBetween(household, now, until),
  ]
    .filter(dose => !dose.compartment && !isRecorded(dose))
    .map(nameText);
  const list = listText([...new Set(names)]);
  return list ? [say('handling.takeAlong.others', {list})] : [];
}

const PLANS = {
  move(household, {lids: [from, to = null]}) {
    const medicine = medicineIn(household, from);
    const context = to ? undefined : 'out';
    return {
      lines: [
        say('handling.move.line', {
          name: nameText(latestOf(medicine)),
          from,
          to,
          context,
        }),
      ],
      write: ['movePills', {medicineId: medicine.id, from, to}],
    };
  },
  empty: (household, {lids: [no]}, now) => ({
    lines: [
      say('handling.empty.line', {
        name: nameText(latestOf(leftoverIn(household, no, now))),
        no,
      }),
    ],
    write: ['emptyLid', {no}],
  }),
  surplus: (household, {lids, amount}) => ({
    lines: [say('handling.surplus.line', {amount, no: lids[0]})],
    write: ['endHandling', {lids}],
  }),
  takeAlong: (household, {outingId, until, items}, now) => ({
    lines: [
      ...itemLines(household, items, 'takeAlong', now),
      ...linesForOthers(household, until, now),
    ],
    write: ['takeAlong', {outingId, until, items}],
  }),
  putBack: (household, {outingId, items}, now) => ({
    lines: itemLines(household, items, 'putBack', now),
    write: ['endOuting', {outingId, returns: true}],
  }),
};

export const handlingPlan = (household, params, now) =>
  PLANS[params.purpose]?.(household, params, now);
