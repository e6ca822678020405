import {Platform} from 'react-native';
import {BleManager} from 'react-native-ble-plx';
import {SECOND} from '../../domain/time';
import {createBleLink} from '../../src/services/box/bleLink';
import '../../src/text';
import {createFamily} from '../support/family';
import {blePlx} from './fakes/blePlx';
import {resetSystem} from './fakes/system';

// A sleeping phone runs no timer, so nothing here prods the box's agent: only
// the radio's own events move it on.

const DISCOVER = 'discoverAllServicesAndCharacteristicsForDevice';
const settle = () => new Promise(setImmediate);

let family;
let agent;
let room;

async function setUp(options) {
  resetSystem();
  family = await createFamily({model: 'counts', ...options});
  await family.add('A', {compartment: 1});
  ({room} = family.rose);
  agent = family.rose.senior.box;
  BleManager.sharedInstance = null;
  blePlx.attach(room);
  const radio = createBleLink({log: () => {}});
  await radio.readiness({ask: true});
  agent.links.radio = radio;
  agent.replyWithin = 1000;
}

const pair = () =>
  agent.pair({
    via: 'radio',
    deviceId: blePlx.deviceId,
    code: room.box.data.code,
  });

async function move(isNear) {
  room.state.update({isNear});
  await settle();
}

afterEach(() => agent.abandon());

test('after every drop during discovery, a connection is left pending', async () => {
  await setUp();
  await pair();
  await move(false);
  blePlx.faults[DISCOVER] = () => room.state.update({isNear: false});
  for (let drops = 0; drops < 8; drops++) {
    family.clock.advance(2 * SECOND);
    await move(true);
    expect([drops, Boolean(blePlx.pending)]).toEqual([drops, true]);
  }
  blePlx.faults = {};
  await move(true);
  expect(agent.state.get()).toMatchObject({isConnected: true, problem: null});
});

test('a connection that fails in no time is not tried without end', async () => {
  await setUp();
  await pair();
  blePlx.faults.connectToDevice = 204;
  blePlx.calls = [];
  room.dropLink();
  await settle();
  const tries = blePlx.calls.filter(({name}) => name === 'connectToDevice');
  expect(tries).toHaveLength(Platform.select({ios: 6, android: 12}));
});

test('pairing ends even if the box is carried off straight after', async () => {
  await setUp();
  agent.state.subscribe(({pairing}) => pairing && move(false));
  await pair();
  expect(agent.state.get()).toMatchObject({
    pairing: {via: 'radio'},
    isConnected: false,
  });
});

test('at Android’s largest MTU, a long log still arrives', async () => {
  await setUp({packetSize: 514});
  await pair();
  await move(false);
  for (let count = 0; count < 12; count++) {
    family.clock.advance(200 * SECOND);
    room.box.openLid(2);
    room.box.closeLid(2);
  }
  await move(true);
  expect(Object.keys(family.rose.household.openings)).toHaveLength(12);
});

if (Platform.OS === 'ios') {
  test('a box that has lost its bond is known to be reset', async () => {
    await setUp();
    await pair();
    blePlx.faults.connectToDevice = {errorCode: 200, iosErrorCode: 14};
    room.dropLink();
    await settle();
    expect(agent.state.get()).toMatchObject({
      problem: 'staleBond',
      pairing: {needsCode: true},
    });
    expect(family.rose.household.box.isBlank).toBe(true);
    await expect(pair()).rejects.toMatchObject({code: 'staleBond'});
  });
}
