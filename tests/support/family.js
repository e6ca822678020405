import {dosesBetween} from '../../domain/doses/timeline.js';
import {DAY, dayOfDate, instantOf} from '../../domain/time.js';
import {createMemoryServer} from '../../src/services/api/memoryApi.js';
import {Hardware} from '../../src/services/practiceBox/hardware.js';
import {Room} from '../../src/services/practiceBox/room.js';
import {createClock} from './clock.js';
import {createDice} from './dice.js';
import {Handset} from './handset.js';
import {medicineWith} from './medicines.js';

/** Rose's phone and box on the real phone-side code, with a memory server. */
export async function createFamily(options = {}) {
  const {
    model,
    packetSize,
    date = '2027-02-01',
    zone = 'Europe/Berlin',
    backend,
  } = options;
  const at = (time, days = 0) => instantOf(dayOfDate(date) + days, time, zone);
  const clock = backend?.clock ?? createClock(0);
  clock.set(at('06:00'));
  const {now} = clock;
  const server = backend?.api ?? createMemoryServer({now});
  const box = new Hardware({now, random: createDice(1).random, model});
  const obeyed = [];

  async function signIn(name, role) {
    const room = new Room(box, {
      packetSize,
      onObeyed: command => obeyed.push(command),
    });
    const handset = new Handset({name, server, now, room});
    const contact = `${role}${options.tag ?? ''}@example.com`;
    await handset.start();
    await handset.api.requestCode({contact});
    const code = backend?.codeFor(contact) ?? '123456';
    await handset.app.signIn({
      contact,
      code,
      role,
      displayName: name,
      timezone: zone,
    });
    return handset;
  }

  const rose = await signIn('Rose', 'senior');
  await rose.sync();
  return {
    rose,
    box,
    clock,
    at,
    signIn,
    /** What the box has obeyed since this was last asked. */
    newCommands: () => obeyed.splice(0),
    async go(time, days) {
      clock.set(at(time, days));
      await rose.syncBox();
    },
    async near(isNear, handset = rose) {
      handset.room.state.update({isNear});
      await handset.syncBox();
    },
    async addTom() {
      const tom = await signIn('Tom', 'family');
      await rose.sync();
      await tom.app.join(
        (await rose.app.invite(rose.senior.id, 'family')).code,
      );
      await rose.sync();
      return tom;
    },
    add(medicineId, fields) {
      const medicine = medicineWith({name: medicineId, ...fields});
      return rose.write('addMedicine', {medicineId, medicine});
    },
    doses: (days = 0) =>
      dosesBetween(rose.household, at('00:00', days), at('00:00', days) + DAY),
    async takeFromBox(c, pills = 1) {
      const moved = box.openLid(c);
      if (moved) box.movePills(c, -pills);
      box.closeLid(c);
      await rose.syncBox();
      return moved;
    },
  };
}
