import {dischargeList} from '../../scripts/dischargeList.mjs';
import {createFamily} from '../support/family.js';

// A clock change lies ahead, which doubles the size of each plan.
const DATE = '2027-03-15';

/**
 * A paired box that counts, with the discharge list and its seven locks waiting
 * on the server.
 */
export async function boxToProgram() {
  const {rose, box, addTom, near} = await createFamily({
    date: DATE,
    model: 'counts',
  });
  const packets = {writes: 0, notifications: 0};
  const connect = rose.room.connect.bind(rose.room);
  rose.room.connect = ({onPacket, onClose}) => {
    const {write, close} = connect({
      onClose,
      onPacket: packet => (packets.notifications++, onPacket(packet)),
    });
    return {
      close,
      write: packet => (packets.writes++, write(packet)),
    };
  };
  rose.senior.box.replyWithin = 10_000;
  await rose.pair();
  const tom = await addTom();
  for (const [index, medicine] of dischargeList(DATE).entries()) {
    await tom.write('addMedicine', {medicineId: `m${index}`, medicine});
  }
  await tom.write('lockLids', {lids: [1, 2, 3, 4, 5, 6, 7]});
  await tom.sync();

  async function packetsOf(work) {
    Object.assign(packets, {writes: 0, notifications: 0});
    await work();
    return {...packets};
  }
  return {
    rose,
    box,
    program: () => packetsOf(() => rose.sync()),
    reconnect: () => packetsOf(() => near(false).then(() => near(true))),
  };
}
