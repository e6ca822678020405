import {DAY, HOUR, dosesOfLabel} from '../judge/calendar.js';
import {LIDS} from '../judge/story.js';
import {replace, stop} from './errands.js';

// What Rose at home and Tom far away change, each by what their own phone shows.

async function editor(world) {
  const handset = world.dice.pick([world.rose, world.tom]);
  if (!handset.app) await handset.start();
  return handset;
}

function someMedicine({dice, lids}, story, test = () => true) {
  const medicines = Object.values(story.medicines).filter(
    one => !one.stoppedAt && test(one),
  );
  const boxed = medicines.filter(({id}) => Object.values(lids).includes(id));
  return dice.pick(boxed.length > 0 && dice.chance(0.8) ? boxed : medicines);
}

function withOtherAmount({dice}, schedules) {
  const chosen = dice.pick(schedules);
  const {amount = 1} = chosen;
  const changed = {
    ...chosen,
    amount: amount > 1 && dice.chance(0.6) ? amount - 1 : amount + 1,
  };
  return schedules.map(one => (one === chosen ? changed : one));
}

function withOtherTime({dice}, schedules) {
  const old = dice.pick(dice.pick(schedules).times);
  const minutes =
    old.slice(0, 2) * 60 + Number(old.slice(3)) + dice.pick([-60, -15, 30, 45]);
  const time = new Date(Math.min(minutes, 23 * 60) * 60_000)
    .toISOString()
    .slice(11, 16);
  return schedules.map(one => ({
    ...one,
    times: one.times.map(own => (own === old ? time : own)),
  }));
}

export async function edit(world, chosenId) {
  const {dice, now} = world;
  const handset = await editor(world);
  const story = world.storyOf(handset);
  const medicine =
    story.medicines[chosenId] ??
    someMedicine(world, story, one => !one.asNeeded);
  const {id: medicineId, lastEdit: madeAfter, plan} = medicine;
  const before = medicine.schedules.map(one => ({amount: 1, ...one}));
  const change = dice.pick([withOtherAmount, withOtherTime]);
  const schedules = change(world, before);
  const doses = dosesOfLabel(schedules, world.days);
  // The editor asks before an edit drops a dose, and the person thinks better of it.
  const dropsDose = plan.some(
    old =>
      old.due >= now() && doses.find(({key}) => key === old.key).due < now(),
  );
  const isSame = JSON.stringify(schedules) === JSON.stringify(before);
  if (dropsDose || isSame || medicine.stoppedAt || !handset.household) return;
  const {version} = handset.household.medicines[medicineId];
  await world.write(
    handset,
    'editMedicine',
    {medicineId, changes: {schedules}, version},
    {
      type: 'edit',
      isRetimed: change === withOtherTime,
      medicineId,
      schedules,
      doses,
      madeAfter,
    },
  );
  if (dice.chance(0.25))
    world.plan(now() + dice.between(1000, HOUR), () => edit(world, medicineId));
}

export async function stopOne(world) {
  const handset = await editor(world);
  await stop(world, handset, someMedicine(world, world.storyOf(handset)).id);
  world.plan(world.now() + world.dice.between(1000, DAY), () => replace(world));
}

export async function pause(world) {
  const {dice, now} = world;
  const handset = await editor(world);
  const medicineId = dice.chance(0.2)
    ? null
    : someMedicine(world, world.storyOf(handset)).id;
  const from = now() + dice.pick([-6 * HOUR, 0, 0, 5 * HOUR]);
  const until =
    now() + dice.between(6 * HOUR, medicineId ? 2 * DAY : 16 * HOUR);
  await world.write(
    handset,
    'addPause',
    {pauseId: `pause-${now()}`, medicineId, from, until},
    {type: 'pause', medicineId, from, until},
  );
}

export async function chooseLock(world) {
  const {dice} = world;
  const handset = await editor(world);
  const [no, on] = [dice.pick(LIDS), dice.chance(0.6)];
  await world.write(
    handset,
    'setLock',
    {no, on},
    {type: 'lock', lids: [no], on},
  );
}

export async function testAlert(world) {
  const no = world.dice.pick(LIDS);
  await world.write(
    await editor(world),
    'requestAlert',
    {no},
    {type: 'testAlert', lids: [no]},
  );
}
