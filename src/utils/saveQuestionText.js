import {isTaken, stateOf} from '../../domain/doses/timeline';
import {latestOf} from '../../domain/medicines/prescriptions';
import {amountText, nameText} from '../../domain/wording/amounts';
import {fullDateText, momentText, timeText} from '../../domain/wording/clock';
import {listText, prescriptionText} from '../../domain/wording/prescription';
import {say} from '../../domain/wording/say';

// For each question: the `values` of its words, and its `choices`. A choice has
// the `fields` that it adds to the write, and other questions that it `settles`.

const settles = ['dropped', 'due'];

function start({last, sooner, later, canReplace}, {when, now}) {
  const choice = (key, {dueAt}, rest) => ({
    label: say(`editor.start.${key}`, {when: when(dueAt)}),
    settles,
    ...rest,
  });
  const waits = later
    ? choice(canReplace ? 'keep' : 'action', later, {
        fields: {firstDoseAt: later.dueAt},
      })
    : {
        label: say('editor.start.none'),
        settles,
        fields: {firstDoseAt: sooner.dueAt + 1},
      };
  const atOnce = canReplace
    ? choice('instead', sooner, {tone: 'info', fields: {insteadOf: last.id}})
    : choice('action', sooner, {tone: 'warn'});
  return {
    values: {
      when: when(isTaken(last) ? last.report.at : last.dueAt),
      context: stateOf(last, now),
    },
    choices: [waits, atOnce],
  };
}

function due({due: dose, changed}, {zone}) {
  const [old, fresh] = [dose, changed].map(one =>
    say('editor.due.dose', {amount: amountText(one), name: nameText(one)}),
  );
  return {
    values: {time: timeText(dose.dueAt, zone), old, fresh},
    choices: [
      {label: say('editor.due.keep', {old})},
      {
        label: say('editor.due.change', {fresh}),
        tone: 'info',
        fields: {insteadOf: dose.id},
      },
    ],
  };
}

const QUESTIONS = {
  start,
  due,
  double: ({namesakes}, {now}) => ({
    values: {
      name: latestOf(namesakes[0]).name,
      other: namesakes
        .map(one => prescriptionText(latestOf(one), now))
        .join(' '),
    },
    fields: {keptWith: namesakes.map(({id}) => id)},
  }),
  farOff: ({day}) => ({values: {date: fullDateText(day)}}),
  endless: () => ({}),
  dropped: ({dropped, next}, {zone, when}) => ({
    values: {
      count: dropped.length,
      times: listText(dropped.map(({dueAt}) => timeText(dueAt, zone))),
      after: next
        ? say('editor.dropped.next', {when: when(next.dueAt)})
        : say('editor.dropped.last'),
    },
  }),
  along: ({name, until}, {when}) => ({values: {name, until: when(until)}}),
  emptied: ({no, name, isInUse}) => ({
    values: {no, name, context: isInUse ? 'holds' : 'held'},
    fields: {emptied: true},
  }),
  moved: ({from, no}) => ({values: {from, no, context: no ? 'into' : 'out'}}),
};

export function saveQuestionText({kind, facts}, zone, now) {
  const when = at => momentText(at, zone, now);
  const {values, fields, choices} = QUESTIONS[kind](facts, {zone, now, when});
  return {
    title: say(`editor.${kind}.title`, values),
    text: say(`editor.${kind}.text`, values),
    choices: choices ?? [{label: say(`editor.${kind}.action`), fields}],
  };
}
