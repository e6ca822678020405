import {test} from 'node:test';
import {expect} from 'expect';
import {dosesAhead, dosesBetween} from '../../domain/doses/timeline.js';
import {createDice} from '../support/dice.js';
import {Home} from '../support/home.js';
import {daysAfter, dosesOf, momentOf} from './labelCalendar.js';

const SEEDS = 120;
const DAYS = 70;

// Each span has a clock change and two month ends.
const PLACES = [
  ['Europe/Berlin', '2027-02-22'],
  ['America/New_York', '2028-01-25'],
  ['America/Los_Angeles', '2027-10-20'],
  ['Australia/Lord_Howe', '2027-09-20'],
  ['America/Santiago', '2027-08-25'],
];
const TIMES = [
  '00:00',
  '01:30',
  '02:15',
  '06:30',
  '08:00',
  '12:30',
  '18:00',
  '23:45',
];

/** Schedules that share no time, or else no day. */
function someLabel(dice, today, strength) {
  const near = (least, most) => daysAfter(today, dice.between(least, most));
  const unused = [...TIMES];
  const times = () =>
    Array.from(
      {length: dice.between(1, 2)},
      () => unused.splice(dice.between(0, unused.length - 1), 1)[0],
    ).sort();
  const one = fields => ({
    amount: dice.between(1, 12) / 4,
    startDate: near(-20, 3),
    endDate: dice.chance(0.25) ? near(4, 50) : null,
    ...fields,
  });
  const kinds = [
    at => [one({times: at})],
    at => [
      one({times: at, days: [1, 3, 5]}),
      one({times: at, days: [dice.pick([0, 2, 6])]}),
    ],
    at => [one({times: at, everyDays: dice.between(2, 9)})],
    at => [
      one({
        times: at,
        everyMonths: dice.between(1, 2),
        startDate: `2026-12-${dice.between(27, 31)}`,
      }),
    ],
    at =>
      [0, 3, 6].map(day =>
        one({
          times: at,
          startDate: near(day, day),
          endDate: near(day + 2, day + 2),
        }),
      ),
  ];
  const schedules = Array.from({length: dice.between(1, 3)}, () =>
    dice.pick(kinds)(times()),
  ).flat();
  return {strength, schedules};
}

/** Lives one medicine's story. `wanted` is the calendar's account of it. */
function live(seed) {
  const dice = createDice(seed);
  const [zone, date] = dice.pick(PLACES);
  const home = new Home({zone, date, time: '05:10'});
  const lastDate = daysAfter(date, DAYS);
  const midnight = day => momentOf(daysAfter(date, day), '00:00', zone);
  const dosesFrom = (label, from) =>
    dosesOf(label, zone, lastDate).filter(({dueAt}) => dueAt >= from);
  let label = someLabel(dice, date, 'first');
  let wanted = dosesFrom(label, home.now);
  const pauses = [];
  const retimedDays = [];
  home.add('a', label);

  function relabel(next, from, fields) {
    home.edit('a', next, fields);
    wanted = [
      ...wanted.filter(({dueAt}) => dueAt < from),
      ...dosesFrom(next, from),
    ];
    label = next;
  }

  const edits = {
    amounts(day) {
      const schedules = label.schedules.map(one => ({
        ...one,
        amount: dice.between(1, 12) / 4,
      }));
      relabel({strength: `amounts ${day}`, schedules}, home.now);
    },
    now(day, today) {
      const next = someLabel(dice, today, `now ${day}`);
      const onToday = doses => doses.filter(dose => dose.date === today);
      retimedDays.push({
        date: today,
        at: home.now,
        old: onToday(wanted),
        fresh: onToday(dosesFrom(next, 0)),
      });
      relabel(next, home.now);
    },
    later(day) {
      const start = day + dice.between(1, 3);
      const startsOn = daysAfter(date, start);
      relabel(someLabel(dice, startsOn, `later ${day}`), midnight(start), {
        startsOn,
      });
    },
    lastDay(day) {
      const endDate = daysAfter(date, day - dice.between(1, 14));
      const schedules = label.schedules
        .filter(({startDate}) => startDate <= endDate)
        .map(one => ({
          ...one,
          endDate: [one.endDate ?? endDate, endDate].sort()[0],
        }));
      if (!schedules.some(one => one.endDate === endDate)) return;
      label = {...label, schedules};
      home.edit('a', {schedules});
      wanted = wanted.filter(dose => dose.date <= endDate);
    },
    pause(day) {
      const from = home.at(dice.pick(TIMES), day + dice.between(-14, 5));
      const until = from + dice.between(1, 200) * 3_600_000;
      home.write('addPause', {pauseId: `p${day}`, from, until});
      pauses.push({from, until});
    },
  };
  for (
    let day = dice.between(0, 9);
    day < DAYS - 10;
    day += dice.between(4, 14)
  ) {
    home.go(dice.pick(['05:20', '08:00', '08:20', '15:00', '23:50']), day);
    dice.pick(Object.values(edits))(day, daysAfter(date, day));
  }
  const isPaused = ({dueAt}) =>
    pauses.some(({from, until}) => from <= dueAt && dueAt < until);
  return {
    home,
    retimedDays,
    isPaused,
    wanted: wanted.filter(dose => !isPaused(dose)),
    end: midnight(DAYS),
  };
}

const lineOf = ({dueAt, amount, strength}) =>
  `${new Date(dueAt).toISOString()} ${amount} of ${strength}`;

test('random prescriptions, edits and pauses give the doses of an independent calendar', () => {
  for (let seed = 1; seed <= SEEDS; seed++) {
    const {home, retimedDays, wanted, end} = live(seed);
    const doses = dosesBetween(home.household, home.at('00:00', -30), end);
    const lines = doses.map(lineOf);

    // On the day of a change, a new time may stand in for an old one that has passed.
    const standIns = retimedDays.flatMap(({date, at, old, fresh}) => {
      const isNew = (dose, others) =>
        !others.some(({time}) => time === dose.time);
      const gone = old.filter(dose => isNew(dose, fresh));
      const come = fresh.filter(dose => isNew(dose, old));
      const leftOut = wanted.filter(
        dose =>
          dose.date === date &&
          dose.dueAt >= at &&
          isNew(dose, old) &&
          !lines.includes(lineOf(dose)),
      );
      const passed = gone.filter(({dueAt}) => dueAt < at).length;
      const standing = wanted.filter(
        dose =>
          dose.date === date && come.some(one => one.dueAt === dose.dueAt),
      );
      const room = Math.max(0, come.length - passed);
      expect([seed, leftOut.length <= passed]).toEqual([seed, true]);
      if (gone.length === passed)
        expect([seed, standing.length - leftOut.length <= room]).toEqual([
          seed,
          true,
        ]);
      return leftOut;
    });
    const expected = wanted.filter(
      dose => dose.dueAt < end && !standIns.includes(dose),
    );
    expect([seed, ...lines]).toEqual([seed, ...expected.map(lineOf).sort()]);

    const ahead = [];
    for (const dose of dosesAhead(
      home.household,
      home.medicine('a'),
      home.now,
    )) {
      if (dose.dueAt >= end) break;
      ahead.push(dose);
    }
    expect([seed, ahead]).toEqual([
      seed,
      doses.filter(({dueAt}) => dueAt >= home.now),
    ]);
  }
});
