import {EMPTY_HOUSEHOLD, withChanges} from '../../domain/household.js';
import {DAY, HOUR, MINUTE} from '../../domain/time.js';
import {FORMAT} from '../../domain/writes.js';
import {BoxError} from '../../src/services/box/boxLink.js';
import {Hardware} from '../../src/services/practiceBox/hardware.js';
import {createDice} from '../support/dice.js';
import {Handset} from '../support/handset.js';
import {daysFrom} from './calendar.js';
import {FAULTS, bringNear} from './faults.js';
import {judgeCommand, judgeMoment} from './judgeBox.js';
import {judgeEnd} from './judgeEnd.js';
import {NoisyRoom} from './noisyRoom.js';
import {DOINGS, planComingDoses, someSchedule} from './people.js';
import {Record} from './record.js';

const DAYS = 14;
// All but the last have a clock change within the fortnight.
const PLACES = [
  ['Europe/Berlin', '2027-03-21'],
  ['Europe/London', '2027-10-24'],
  ['America/New_York', '2027-03-07'],
  ['America/Los_Angeles', '2027-11-01'],
  ['Australia/Sydney', '2027-03-29'],
  ['Asia/Kolkata', '2027-06-01'],
];

function createWorld(seed, {clock, api}) {
  const dice = createDice(seed);
  const {now} = clock;
  const [zone, firstDate] = dice.pick(PLACES);
  const days = daysFrom(firstDate, zone);
  clock.set(days[1].at('06:00'));
  const world = {
    seed,
    dice,
    now,
    zone,
    agenda: [],
    violations: [],
    tally: {},
    plannedUntil: 0,
  };
  const tally = name => (world.tally[name] = (world.tally[name] ?? 0) + 1);
  const box = new Hardware({
    now,
    random: dice.random,
    isBasic: dice.chance(0.2),
  });
  const [rose, visitor, tom] = ['rose', 'visitor', 'tom'].map(name => {
    const room = new NoisyRoom(box, {
      dice,
      tally,
      packetSize: dice.chance(0.15) ? 20 : 182,
      onObeyed: command =>
        world.violations.push(...judgeCommand(world, handset, command)),
    });
    const handset = new Handset({name, server: api, now, room});
    room.state.update({isNear: false});
    return handset;
  });
  return Object.assign(world, {
    box,
    rose,
    visitor,
    tom,
    handsets: [rose, visitor, tom],
    numbers: [1, 2, 3, 4, 5],
    record: new Record(days, now),
    count: tally,
    plan(at, act) {
      const later = world.agenda.findIndex(item => item.at > at);
      world.agenda.splice(later < 0 ? world.agenda.length : later, 0, {
        at,
        act,
      });
    },
  });
}

async function setUpHousehold(world, {codeFor}) {
  const {seed, dice, rose, visitor, record, zone: timezone} = world;
  for (const handset of world.handsets) {
    const {name: displayName} = handset;
    const contact = `${displayName}${seed}@example.com`;
    const role = handset === rose ? 'senior' : 'family';
    await handset.start();
    await handset.api.requestCode({contact});
    await handset.app.signIn({
      contact,
      code: codeFor(contact),
      role,
      displayName,
      timezone,
    });
    await handset.sync();
    if (handset !== rose)
      await handset.app.join(
        (await rose.app.invite(rose.senior.id, 'family')).code,
      );
  }
  for (const c of [1, 2, 3, 4]) {
    const schedule = someSchedule(dice, c === 4);
    const medicine = {
      name: `Medicine ${c}`,
      stock: 200,
      pillsPerDose: dice.between(1, 2),
      compartment: c,
      schedule,
    };
    await rose.write('addMedicine', {medicineId: `m${c}-${seed}`, medicine});
    record.noteSchedule(c, schedule);
    record.compartments[c].pillsPerDose = medicine.pillsPerDose;
    record.compartments[c].counts.push({at: 0, pills: 200, isSure: true});
  }
  for (const handset of [rose, visitor]) {
    await handset.sync();
    bringNear(world, handset);
    await handset.pair();
    await handset.sync();
  }
  bringNear(world, rose);
  for (const handset of world.handsets) await handset.sync();
}

/** What the phones do by themselves, and a person does when the app asks. */
async function letPhonesWork(world, isCalm) {
  const {dice} = world;
  for (const handset of world.handsets) {
    if (!handset.app && (isCalm || dice.chance(0.5))) await handset.start();
    await handset.syncBox();
    if (isCalm || dice.chance(0.15)) await handset.sync();
    const needsCode = handset.senior?.box.state.get().pairing?.needsCode;
    const isUnpaired =
      handset !== world.tom &&
      handset.app &&
      !handset.senior.box.state.get().pairing;
    if ((needsCode || isUnpaired) && handset.room.isReachable) {
      await handset.pair().catch(error => {
        if (!(error instanceof BoxError)) throw error;
      });
    }
  }
}

async function liveFortnight(world, clock) {
  const {dice, now, plan, agenda} = world;
  const endsAt = now() + DAYS * DAY;
  const noise = dice.pick([0.003, 0.01, 0.04]);
  world.handsets.forEach(({room}) => (room.noise = noise));
  for (const [name, [perDay, act]] of Object.entries({...DOINGS, ...FAULTS})) {
    for (let hour = 0; hour < DAYS * 24; hour++) {
      if (!dice.chance(perDay / 24)) continue;
      plan(
        now() + hour * HOUR + dice.between(1, HOUR),
        () => (world.count(name), act(world)),
      );
    }
  }
  for (let at = now(); at < endsAt; at += 3 * HOUR) plan(at, () => {});
  while (agenda[0]?.at < endsAt && world.violations.length === 0) {
    const {at, act} = agenda.shift();
    clock.set(Math.max(at, now() + 1500));
    world.violations.push(...judgeMoment(world));
    await act();
    await letPhonesWork(world);
    planComingDoses(world);
  }
}

async function calmDown(world, clock) {
  for (const handset of world.handsets) {
    handset.room.noise = 0;
    handset.api.faults.fail = null;
    await handset.restart();
  }
  world.box.setBattery(90);
  for (const near of [
    world.visitor,
    world.visitor,
    world.rose,
    world.rose,
    null,
    null,
  ]) {
    clock.advance(near ? 70 * MINUTE : 0);
    bringNear(world, near);
    await letPhonesWork(world, true);
  }
}

/** Lives two weeks of one household. `backend` is {clock, api, codeFor}. */
export async function simulate(seed, backend) {
  const world = createWorld(seed, backend);
  await setUpHousehold(world, backend);
  await liveFortnight(world, backend.clock);
  if (world.violations.length === 0) {
    await calmDown(world, backend.clock);
    const {app, senior} = world.tom;
    const {changes} = await app.account.call('sync', senior.id, {
      format: FORMAT,
      writes: [],
    });
    world.violations.push(
      ...judgeEnd(world, withChanges(EMPTY_HOUSEHOLD, changes)),
    );
  }
  const tally = {...world.tally, opening: world.record.openings.length};
  return {seed, violations: world.violations, tally, world};
}
