import {BleManager} from 'react-native-ble-plx';
import {unlockedFilledLids} from '../../domain/box/locks.js';
import {createBleLink} from '../../src/services/box/bleLink';
import {BoxError} from '../../src/services/box/boxLink';
import '../../src/text';
import {boxedFamily} from '../support/family';
import {blePlx} from './fakes/blePlx';
import {resetSystem} from './fakes/system';

// The real Phone, through bleLink.js and ble-plx's own JavaScript, to the stand-in box.

/** There is one native module, so it serves one phone at a time, as the box does. */
async function giveRadio(phone) {
  resetSystem();
  BleManager.sharedInstance = null;
  blePlx.attach(phone.room);
  const radio = createBleLink({log: line => phone.logged.push(line)});
  await radio.readiness({ask: true});
  phone.app.parts.links.radio = radio;
  phone.senior.box.replyWithin = 5000;
  // Out of range, iOS leaves a connection pending, which must not be waited for.
  phone.syncBox = async () => {
    const run = phone.senior.box.retryNow();
    await (phone.room.isReachable ? run : new Promise(setImmediate));
  };
}

/** The phone goes out of range, and its app starts afresh there. */
async function takeRadio(phone) {
  phone.room.state.update({isNear: false});
  await phone.syncBox();
  await phone.restart();
  const connect = () => Promise.reject(new BoxError('outOfRange'));
  phone.app.parts.links.radio = {connect};
}

async function pair(phone) {
  await giveRadio(phone);
  const {code} = phone.room.box.data;
  await phone.senior.box.pair({via: 'radio', deviceId: blePlx.deviceId, code});
}

const MEDICINES = {
  a: {compartment: 3, pillsPerDose: 2, times: ['08:00', '18:00']},
  b: {compartment: 4, times: ['21:00']},
};

describe.each([20, 182])('over Bluetooth, in %i-byte packets', packetSize => {
  let family;
  beforeEach(async () => {
    family = await boxedFamily(MEDICINES, {
      model: 'counts',
      packetSize,
      pair: ({rose}) => pair(rose),
    });
  });
  afterEach(async () => {
    const {rose, tom} = family;
    for (const phone of [rose, tom]) await phone.senior.box.abandon();
    expect(blePlx.calls.map(({name}) => name)).toContain(
      'writeCharacteristicForDevice',
    );
    expect([...rose.logged, ...tom.logged]).toEqual([]);
  });

  const counts = () => family.box.status.counts.slice(2, 5);
  const alarms = async () => [...family.asked(), ...(await family.told())];

  test('loading counts each lid, and Lock all locks the rest', async () => {
    const {rose, add, handle, takeFromBox, clock, seen, stock} = family;
    await add('c', {compartment: 5, times: ['12:00']});
    for (const [no, medicineId] of [
      [3, 'a'],
      [4, 'b'],
      [5, 'c'],
    ]) {
      await handle('fill', no);
      expect(await takeFromBox(no, -no)).toBe(true);
      clock.advance(20_000);
      await rose.write('countLid', {no, medicineId, amount: 30 + no});
    }
    await rose.write('lockLids', {lids: unlockedFilledLids(rose.household)});
    expect([
      counts(),
      ['a', 'b', 'c'].map(stock),
      [3, 4, 5].map(seen),
      await alarms(),
    ]).toEqual([[33, 34, 35], [33, 34, 35], Array(3).fill('locked'), []]);
  });

  test('a flow waits for the box to be near, and topping up at dose time is no dose', async () => {
    const {rose, go, near, isConfirmed, takeFromBox, answer, seen, stock} =
      family;
    await near(false);
    await go('08:00');
    await rose.write('startHandling', {lids: [3], purpose: 'fill'});
    expect(isConfirmed(3)).toBe(false);
    await near(true);
    expect(isConfirmed(3)).toBe(true);
    await takeFromBox(3, -10);
    await go('08:01');
    await rose.write('countLid', {no: 3, medicineId: 'a', amount: 40});
    await answer('no');
    expect(seen(3)).toBe('free, ringing');
    await takeFromBox(3, 2);
    expect([seen(3), stock(), counts()[0], await alarms()]).toEqual([
      'locked',
      38,
      38,
      [],
    ]);
  });

  test('moving takes the pills, the lock and the ring to the new lid', async () => {
    const {rose, go, edit, handle, takeFromBox, seen} = family;
    await go('07:40');
    await edit('a', {}, {move: {to: 5}});
    await handle('move', 3, 5);
    await takeFromBox(3, 30);
    await takeFromBox(5, -30);
    await go('07:41');
    await rose.write('movePills', {medicineId: 'a', from: 3, to: 5});
    await go('08:00');
    expect([counts(), seen(3), seen(5), await alarms()]).toEqual([
      [0, 30, 30],
      'free',
      'free, ringing',
      [],
    ]);
    await takeFromBox(5, 2);
    expect(seen(5)).toBe('locked');
  });

  test('emptying frees a stopped medicine’s lid', async () => {
    const {rose, go, edit, handle, takeFromBox, seen, view} = family;
    await edit('b', {active: false});
    await go('07:00');
    expect(seen(4)).toBe('locked');
    await handle('empty', 4);
    await takeFromBox(4, 30);
    await go('07:01');
    await rose.write('emptyLid', {no: 4});
    expect([counts(), seen(4), view(4).leftover, await alarms()]).toEqual([
      [30, 0, 0],
      'free',
      undefined,
      [],
    ]);
  });

  test('doses are taken along, and the unused ones put back', async () => {
    const {rose, go, at, takeAlong, report, handle, takeFromBox, seen, stock} =
      family;
    expect(await takeAlong(at('22:00'))).toEqual({3: 4, 4: 1});
    await go('08:00');
    await report('taken');
    expect([seen(3), counts(), stock()]).toEqual(['locked', [26, 29, 0], 26]);
    await go('15:00');
    await handle('putBack', 3, 4);
    await takeFromBox(3, -2);
    await takeFromBox(4, -1);
    await go('15:01');
    await rose.write('endOuting', {outingId: 'trip', returns: true});
    await go('18:00');
    expect([seen(3), counts(), ['a', 'b'].map(stock), await alarms()]).toEqual([
      'free, ringing',
      [28, 30, 0],
      [28, 30],
      [],
    ]);
  });

  test('a surplus is put back', async () => {
    const {rose, go, handle, takeFromBox, seen, stock} = family;
    await go('08:00');
    await takeFromBox(3, 5);
    await go('08:01');
    await handle('surplus', 3);
    await takeFromBox(3, -3);
    await go('08:02');
    await rose.write('endHandling', {lids: [3]});
    expect([seen(3), stock(), counts()[0], await alarms()]).toEqual([
      'locked',
      28,
      28,
      ['tooMuch', 'corrected'],
    ]);
  });

  test('two phones share the box: each opening counts once, and the newer change stands', async () => {
    const {rose, tom, go, near, takeFromBox, seen, doses, stock, view} = family;
    await takeRadio(rose);
    await tom.sync();
    await pair(tom);
    await go('08:00');
    await takeFromBox(3, 2);
    await tom.write('editMedicine', {
      medicineId: 'b',
      changes: {schedule: {times: ['08:30']}},
    });
    await takeRadio(tom);

    // Tom's phone has told the server nothing yet.
    await giveRadio(rose);
    await near(true);
    await go('08:30');
    expect([seen(3), seen(4), view(4).newerOnBox, stock()]).toEqual([
      'locked',
      'free, ringing',
      true,
      30,
    ]);
    expect(rose.household.notices).toEqual({});
    await takeFromBox(4, 1);

    for (const phone of [tom, rose, rose, tom]) await phone.sync();
    expect(
      doses()
        .filter(({report}) => report)
        .map(({id}) => id),
    ).toEqual(['a_2027-02-01_0800', 'b_2027-02-01_0830']);
    expect([['a', 'b'].map(stock), counts(), seen(4), await alarms()]).toEqual([
      [28, 29],
      [28, 29, 0],
      'locked',
      [],
    ]);
    expect(tom.household.doses).toEqual(rose.household.doses);
  });
});
