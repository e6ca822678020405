import {DAY, HOUR, MINUTE} from './judge/calendar.js';

function phoneMoves(world) {
  const {dice, now} = world;
  if (now() < world.aloneUntil) return;
  const near = world[dice.weighted({rose: 6, visitor: 1.5, nobody: 3})];
  world.bringNear(world.paired.includes(near) ? near : null);
}

function boxLeftAlone(world) {
  world.bringNear(null);
  world.aloneUntil = world.now() + world.dice.between(20 * HOUR, 40 * HOUR);
}

function appKilled({dice, handsets, near}) {
  const handset = near && dice.chance(0.6) ? near : dice.pick(handsets);
  if (handset.app) handset.killAfter(dice.between(0, 40));
}

function networkAway(world) {
  const {dice, handsets, now} = world;
  const {faults} = dice.pick(handsets).api;
  faults.fail = dice.pick(['request', 'request', 'reply']);
  const length = dice.between(HOUR, dice.pick([4 * HOUR, 3 * DAY]));
  world.plan(now() + length, () => (faults.fail = null));
}

function reset({judge, box}, how) {
  judge.seeMemoryLoss();
  if (how === 'factoryReset') judge.health.begin('noPhone');
  box[how]();
}

function batteryRunsDown(world) {
  const {box, dice, judge, now} = world;
  if (box.data.battery < 90) return;
  const [trouble, level] = dice.pick([
    ['lowBattery', 15],
    ['flatBattery', 3],
  ]);
  judge.health.begin(trouble);
  box.setBattery(level);
  world.plan(now() + 5 * HOUR, () => box.setBattery(90));
}

function clockDrifts({box, dice, near}) {
  box.data.clockError +=
    dice.between(-MINUTE, MINUTE) * (near ? 1 : dice.pick([1, 4, 20]));
}

/** Each is [times a day, what happens]. */
export const FAULTS = {
  'phone moves': [4, phoneMoves],
  'box left alone': [0.04, boxLeftAlone],
  'app killed': [4, appKilled],
  'network away': [0.6, networkAway],
  'power loss': [0.12, world => reset(world, 'losePower')],
  'factory reset': [0.03, world => reset(world, 'factoryReset')],
  'battery runs down': [0.1, batteryRunsDown],
  'clock drift': [0.6, clockDrifts],
};
