import {DAY, HOUR, MINUTE} from '../../domain/time.js';

/** A box takes one connection, so at most one phone is near it. */
export function bringNear(world, near) {
  const rooms = [world.rose, world.visitor].map(({room}) => room);
  rooms
    .filter(room => room !== near?.room)
    .forEach(room => room.state.update({isNear: false}));
  near?.room.state.update({isNear: true});
}

function networkAway({dice, handsets, plan, now}) {
  const {faults} = dice.pick(handsets).api;
  faults.fail = dice.pick(['request', 'request', 'reply']);
  plan(
    now() + dice.between(HOUR, dice.pick([4 * HOUR, 4 * DAY])),
    () => (faults.fail = null),
  );
}

function reset(world, how) {
  world.record.noteMemoryLoss();
  world.box[how]();
}

function batteryFlat({box, plan, now}) {
  box.setBattery(3);
  plan(now() + 5 * HOUR, () => box.setBattery(90));
}

function clockDrift({box, dice, rose, visitor}) {
  const isAlone = [rose, visitor].every(({room}) => !room.isReachable);
  box.data.clockError +=
    dice.between(-MINUTE, MINUTE) * (isAlone ? dice.pick([1, 4, 20]) : 1);
}

/** Each is [times a day, what happens]. */
export const FAULTS = {
  'phone moves': [
    4,
    world =>
      bringNear(
        world,
        world[world.dice.weighted({rose: 6, visitor: 1.5, nobody: 3})],
      ),
  ],
  'app killed': [
    3,
    ({dice, handsets}) => {
      const handset = dice.pick(handsets);
      if (handset.app) handset.killAfter(dice.between(0, 60));
    },
  ],
  'network away': [0.6, networkAway],
  'power loss': [0.15, world => reset(world, 'losePower')],
  'factory reset': [0.03, world => reset(world, 'factoryReset')],
  'flat battery': [0.05, batteryFlat],
  'clock drift': [0.7, clockDrift],
};
