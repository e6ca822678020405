import escape from 'escape-html';
import {
  DAYS_TO_CORRECT,
  isExtra,
  isTaken,
  isUnheard,
  stateOf,
} from '../../domain/doses/timeline';
import {
  asItStands,
  currentMedicines,
} from '../../domain/medicines/prescriptions';
import {tallyOf} from '../../domain/rounds';
import {localDay} from '../../domain/time';
import {amountText, nameText} from '../../domain/wording/amounts';
import {
  fullDateText,
  shortDateText,
  zoneText,
} from '../../domain/wording/clock';
import {dosingText, plannedText} from '../../domain/wording/prescription';
import {say} from '../../domain/wording/say';
import {byMedicine} from './pastDoses';

export const DAYS_FOR_DOCTOR = 30;

const STYLE =
  'body{font:9.5pt sans-serif;margin:1.5em}h1{font-size:15pt;margin:0}h2{font-size:12pt;margin:1em 0 .3em}p{margin:.3em 0}table{border-collapse:collapse;width:100%}td,th{border:1px solid #888;padding:2px 5px;text-align:left;vertical-align:top}';

const tag = (name, text) => `<${name}>${escape(text)}</${name}>`;

const table = (columns, rows) =>
  `<table><tr>${columns.map(key => tag('th', say(`doctor.${key}`))).join('')}</tr>${rows
    .map(cells => `<tr>${cells.map(cell => tag('td', cell)).join('')}</tr>`)
    .join('')}</table>`;

const MOST_DATES = 6;

function recordRow(doses, now) {
  const {taken, late, skipped, missed, extra} = tallyOf(doses, now);
  const last = doses.at(-1);
  const extras = doses.filter(dose => isExtra(dose) && isTaken(dose));
  const total = extras.reduce((sum, {amount}) => sum + amount, 0);
  const dates = [
    ...new Set(
      doses
        .filter(dose => stateOf(dose, now) === 'missed')
        .map(({day}) => shortDateText(day)),
    ),
  ];
  const shown =
    dates.length > MOST_DATES ? ['…', ...dates.slice(-MOST_DATES)] : dates;
  return [
    nameText(last),
    taken,
    late,
    skipped,
    missed > 0 ? `${missed} (${shown.join(', ')})` : 0,
    extra > 0 ? `${extra} (${amountText({...last, amount: total})})` : 0,
  ];
}

/**
 * One plain page to print: the present list, and what was recorded in `doses`.
 * With `isOffline`, those are only the days that the phone keeps.
 */
export function doctorPage(household, doses, now, {isOffline, newsAt}) {
  const heard = doses.filter(dose => !isUnheard(dose, newsAt, now));
  const unheard = doses.length - heard.length;
  const days = isOffline ? DAYS_TO_CORRECT + 1 : DAYS_FOR_DOCTOR;
  const {name, birthYear, conditions, emergencyNote, timezone} =
    household.profile;
  const title = say('doctor.title', {name});
  const list = currentMedicines(household, now)
    .map(one => asItStands(one, now))
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(one => [
      nameText(one),
      [dosingText(one, now), plannedText(one, now)].join(' ').trim(),
      one.instructions,
    ]);
  const pauses = Object.values(household.pauses)
    .filter(({until}) => until > now)
    .map(({medicineId, from, until}) =>
      say('doctor.paused', {
        name: medicineId
          ? asItStands(household.medicines[medicineId], now).name
          : say('doctor.all'),
        from: shortDateText(localDay(from, timezone)),
        until: shortDateText(localDay(until, timezone)),
      }),
    );
  const facts = [
    say('doctor.made', {
      date: fullDateText(localDay(now, timezone)),
      place: zoneText(timezone),
    }),
    ...(isOffline ? [say('doctor.offline', {count: days})] : []),
    ...(unheard > 0 ? [say('doctor.unheard', {count: unheard})] : []),
    ...Object.entries({birthYear, conditions, emergencyNote})
      .filter(([, value]) => value)
      .map(([key, value]) => `${say(`field.${key}`)}: ${value}`),
  ];
  return [
    `<!doctype html><html lang="en"><meta charset="utf-8">${tag('title', title)}<style>${STYLE}</style>`,
    tag('h1', title),
    ...facts.map(fact => tag('p', fact)),
    tag('h2', say('doctor.list')),
    table(['medicine', 'dosing', 'instructions'], list),
    ...pauses.map(line => tag('p', line)),
    tag('h2', say('doctor.record', {count: days})),
    table(
      ['medicine', 'taken', 'late', 'skipped', 'missed', 'extra'],
      byMedicine(heard).map(own => recordRow(own, now)),
    ),
    tag('p', say('doctor.note')),
  ].join('\n');
}
