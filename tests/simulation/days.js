import {isDeepStrictEqual} from 'node:util';
import {compartmentView} from '../../domain/box/view.js';
import {planReminders} from '../../domain/reminders.js';
import {shapeFaults} from '../support/shapes.js';
import {FAULTS} from './faults.js';
import {judgeBox, judgeScreen} from './judge/box.js';
import {DAY, HOUR, MINUTE, SECOND, when} from './judge/calendar.js';
import {judgeOpenings} from './judge/ledger.js';
import {judgeReminders} from './judge/reminders.js';
import {dosesOf} from './judge/story.js';
import {ROWS} from './judge/table.js';
import {answerQuestions} from './people/answers.js';
import {chooseLock, edit, pause, stopOne, testAlert} from './people/edits.js';
import {goOut, move, refill} from './people/errands.js';
import {easePain, planHabits} from './people/habits.js';
import {setUp} from './setUp.js';
import {World} from './world.js';

const REMINDERS_READ = 16;

/** Each is [times a day, what happens]. */
const DOINGS = {
  edit: [0.8, edit],
  stop: [0.25, stopOne],
  pause: [0.25, pause],
  'lock choice': [1, chooseLock],
  'test alert': [0.2, testAlert],
  refill: [0.3, refill],
  move: [0.4, move],
  outing: [0.3, goOut],
  'as-needed dose': [1, easePain],
  'look at questions': [1.5, answerQuestions],
};

async function readReminders(world) {
  const {rose, judge, now} = world;
  if (!rose.app) await rose.start();
  const cared = [{household: rose.household, isOwn: true}];
  const reminders = planReminders(cared, now(), REMINDERS_READ);
  judgeReminders(judge, world.storyOf(rose), reminders);
}

async function readScreen(world) {
  const {near, box, judge, now} = world;
  const isOnTime = box.time === Math.floor(now() / SECOND);
  if (!near || !(await world.meetBox(near)) || !isOnTime) return;
  judgeScreen(
    judge,
    near,
    lid => compartmentView(near.household, lid, now()).lock,
  );
}

/** When the judge looks, in minutes from each due time, besides after everything that happens. */
const LOOKS = [
  [-29, () => {}],
  [-3, readReminders],
  [1.1, world => world.letPhonesWork()],
  [16, world => world.dice.chance(0.4) && readReminders(world)],
  [17, world => world.dice.chance(0.4) && readScreen(world)],
  [61, world => world.lookAtServer()],
  [241, () => {}],
];

function planLooks(world) {
  const {judge, now, looked} = world;
  for (const story of judge.stories()) {
    for (const medicine of Object.values(story.medicines)) {
      const doses = dosesOf(medicine);
      if (looked.has(doses)) continue;
      looked.add(doses);
      for (const {due} of doses) {
        if (due < now() || due > world.endsAt || looked.has(due)) continue;
        looked.add(due);
        for (const [minutes, look] of LOOKS)
          world.plan(due + minutes * MINUTE, () => look(world), {isLook: true});
      }
    }
  }
}

function planChances(world) {
  const {dice, now} = world;
  for (const [name, [perDay, act]] of Object.entries({...DOINGS, ...FAULTS})) {
    for (let hour = 0; hour < world.length * 24; hour++) {
      if (!dice.chance(perDay / 24)) continue;
      // Half of all things happen while doses are due.
      const time = dice.chance(0.5) && dice.pick(['08:00', '18:00', '21:00']);
      const at = time
        ? world.days[Math.floor(hour / 24)].at(time) +
          dice.between(-40 * MINUTE, 20 * MINUTE)
        : now() + hour * HOUR + dice.between(1, HOUR);
      world.plan(at, () => {
        world.count(name);
        world.trace?.('happens', name);
        return act(world);
      });
    }
  }
  for (let at = now(); at < world.endsAt; at += 6 * HOUR)
    world.plan(at, () => planHabits(world, at + 6 * HOUR));
}

async function live(world) {
  const {dice, now, agenda, judge, clock} = world;
  Object.assign(world, {
    endsAt: now() + world.length * DAY,
    syncOdds: dice.pick([0.03, 0.08, 0.15]),
    planned: new Set(),
    looked: new Set(),
  });
  const noise = dice.pick([0.003, 0.01, 0.04]);
  world.handsets.forEach(({room}) => (room.noise = noise));
  planChances(world);
  while (agenda[0]?.at < world.endsAt && judge.violations.length === 0) {
    planLooks(world);
    const {at, act, isLook} = agenda.shift();
    clock.set(Math.max(at, now() + 1500));
    judgeBox(judge);
    await act();
    if (!isLook) await world.letPhonesWork();
  }
}

async function calmDown(world) {
  const {judge, box, paired, handsets} = world;
  for (const handset of handsets) {
    handset.room.noise = 0;
    handset.api.faults.fail = null;
    await handset.restart();
  }
  box.setBattery(90);
  for (const near of [...paired, ...paired, paired[0], null]) {
    world.clock.advance(near ? 6 * MINUTE : 0);
    world.bringNear(near);
    await world.letPhonesWork({isCalm: true});
    await world.lookAtServer();
    judge.health.requireAllTold();
  }
  await world.letPhonesWork({isCalm: true});
  const {household} = world.served;
  judge.health.requireCalm();
  judgeOpenings(judge, household);
  shapeFaults(household).forEach(judge.fail);
  for (const {name, logged, household: own} of handsets) {
    if (!isDeepStrictEqual(own, household))
      judge.fail(`${name} differs from the server`);
    logged.filter(line => !/dropped a message/.test(line)).forEach(judge.fail);
  }
}

function figuresOf({judge: {coverage, hearsay}, endsAt}) {
  const figures = {
    [ROWS.repeat]: hearsay.repeats,
    ...coverage.figures(hearsay.server, endsAt),
  };
  for (const {row} of Object.values(hearsay.server.openings)) {
    if (row) figures[ROWS[row]] = (figures[ROWS[row]] ?? 0) + 1;
  }
  return figures;
}

/** Lives some days of one household. `backend` is {clock, api, codeFor}. */
export async function simulate(seed, backend, {isTraced, days}) {
  const trace = (...parts) =>
    console.log(
      when(backend.clock.now()),
      ...parts.map(part => JSON.stringify(part)),
    );
  const world = new World(seed, backend, isTraced ? trace : undefined);
  const {violations} = world.judge;
  world.length = days;
  await setUp(world, backend);
  await live(world);
  if (violations.length === 0) await calmDown(world);
  const {model, tally} = world;
  return {
    seed,
    model,
    violations,
    tally,
    figures: violations.length > 0 ? {} : figuresOf(world),
  };
}
