import {Platform} from 'react-native';
import {BleManager} from 'react-native-ble-plx';
import {createBleLink} from '../../src/services/box/bleLink';
import {Conversation} from '../../src/services/box/conversation';
import {Hardware} from '../../src/services/practiceBox/hardware';
import {createPracticeLink} from '../../src/services/practiceBox/practiceLink';
import {Room} from '../../src/services/practiceBox/room';
import '../../src/text';
import {createClock} from '../support/clock';
import {createDice} from '../support/dice';
import {blePlx} from './fakes/blePlx';
import {deliverServiceIntent, resetSystem, system} from './fakes/system';

const LINKS = {
  'stand-in': room => [
    createPracticeLink(room, {log: () => {}}),
    room.box.data.serial,
  ],
  real: () => [createBleLink({log: () => {}}), blePlx.deviceId],
};

async function setUp(kind, packetSize = 182) {
  resetSystem();
  const clock = createClock('2027-02-01T06:00:00Z');
  const box = new Hardware({now: clock.now, random: createDice(1).random});
  const obeyed = [];
  const room = new Room(box, {
    packetSize,
    onObeyed: command => obeyed.push(command),
  });
  BleManager.sharedInstance = null;
  blePlx.attach(room);
  const [link, deviceId] = LINKS[kind](room);
  await link.readiness({ask: true});
  const connect = (options = {}) => Conversation.open(link, deviceId, options);
  const pair = (conversation, code = box.data.code) =>
    conversation.ask(
      {op: 'pair', code, owner: 'rose'},
      ({ev}) => ev === 'paired',
    );
  const hello = (conversation, key) =>
    conversation.ask(
      {op: 'hello', key, t: clock.now() / 1000, off: 60},
      ({ev}) => ev === 'welcome',
    );
  async function greet() {
    const conversation = await connect();
    const {key} = await pair(conversation);
    await hello(conversation, key);
    const news = [];
    conversation.onNews = message => news.push(message);
    return {conversation, key, news};
  }
  return {
    clock,
    box,
    room,
    link,
    deviceId,
    obeyed,
    connect,
    pair,
    hello,
    greet,
  };
}

const settle = () => new Promise(resolve => setImmediate(resolve));
const codeOf = promise =>
  promise.then(
    () => 'no error',
    ({code}) => code,
  );

describe.each([
  ['stand-in', 20],
  ['stand-in', 182],
  ['real', 20],
  ['real', 182],
])('the %s BoxLink with %i-byte packets', (kind, packetSize) => {
  let bench;
  beforeEach(async () => void (bench = await setUp(kind, packetSize)));

  test('lists the box with its signal strength', async () => {
    const found = [];
    const stop = bench.link.scan({
      onFound: box => found.push(box),
      onError: error => found.push(error),
    });
    await settle();
    stop();
    expect(found).toEqual([
      {
        deviceId: bench.deviceId,
        name: bench.box.data.serial,
        rssi: expect.any(Number),
      },
    ]);
  });

  test('says when Bluetooth goes off, and then neither scans nor connects', async () => {
    const {link, room, connect} = bench;
    const onChange = jest.fn();
    const onError = jest.fn();
    link.onReadiness(onChange);
    room.state.update({isBluetoothOn: false});
    link.scan({onError})();
    await settle();
    expect(onChange).toHaveBeenCalled();
    expect([
      await link.readiness(),
      await codeOf(connect()),
      onError.mock.calls[0][0].code,
    ]).toEqual(['off', 'off', 'off']);
  });

  test('says when the permission is denied', async () => {
    bench.room.state.update({isAllowed: false});
    system.granted.clear();
    expect([
      await bench.link.readiness(),
      await codeOf(bench.connect()),
    ]).toEqual(['denied', 'denied']);
  });

  test('pairs only with the box’s code, and slows down guesses', async () => {
    const {connect, pair, clock, box} = bench;
    const conversation = await connect();
    const outcomes = [];
    for (const code of ['000001', '000002', '000003', undefined])
      outcomes.push(await codeOf(pair(conversation, code)));
    expect(outcomes).toEqual([
      'wrongCode',
      'wrongCode',
      'wrongCode',
      'tooManyTries',
    ]);
    clock.advance(30_000);
    expect(await pair(conversation)).toMatchObject({
      serial: box.data.serial,
      features: ['full', 'limits'],
    });
  });

  test('lets an unpaired phone neither command nor listen', async () => {
    const {connect, hello, box, obeyed} = bench;
    const conversation = await connect();
    expect(await codeOf(hello(conversation, 'guess'))).toBe('needsCode');
    conversation.onNews = jest.fn();
    await conversation.send({op: 'lock', c: 1, on: true});
    box.openLid(1);
    expect([obeyed, conversation.onNews.mock.calls]).toEqual([
      [],
      [[{ev: 'denied', why: 'key'}]],
    ]);
  });

  test('carries messages whole and in order, both ways', async () => {
    const {conversation, news} = await bench.greet();
    const runs = Array.from({length: 24}, (_, index) => [
      1801465200 + index * 1800,
      'ffffffffffe',
    ]);
    const messages = [
      {op: 'plan', c: 1, rev: 1, id: 1, until: 1805000000, runs},
      {op: 'setSchedule', c: 3, times: ['08:00', '20:00']},
      {op: 'lock', c: 3, on: true},
      {op: 'alert', c: 3},
      {op: 'setCount', c: 3, n: 28},
    ];
    await Promise.all(messages.map(message => conversation.send(message)));
    expect(bench.obeyed).toEqual(messages);
    bench.box.openLid(2);
    bench.box.closeLid(2);
    expect(news.slice(1)).toEqual([
      {ev: 'opened', c: 2, t: bench.clock.now() / 1000},
      {ev: 'status', batt: 90, counts: [0, 0, 28, 0, 0, 0, 0]},
    ]);
  });

  test('closes once when out of range, and works again when near', async () => {
    const {room, connect, hello, greet, box} = bench;
    const {conversation, key} = await greet();
    conversation.onClose = jest.fn();
    room.state.update({isNear: false});
    expect([
      await codeOf(conversation.send({op: 'alert', c: 1})),
      await codeOf(connect()),
    ]).toEqual(['dropped', 'outOfRange']);
    room.state.update({isNear: true});
    const again = await connect();
    await hello(again, key);
    again.onNews = jest.fn();
    box.setBattery(50);
    expect([
      conversation.onClose.mock.calls.length,
      again.onNews.mock.calls.length,
    ]).toEqual([1, 1]);
  });

  test('hears nothing once it is closed', async () => {
    const {conversation, news} = await bench.greet();
    await conversation.close();
    bench.box.openLid(1);
    expect([
      news,
      await codeOf(conversation.send({op: 'alert', c: 1})),
    ]).toEqual([[], 'dropped']);
  });
});

describe('the real BoxLink', () => {
  let bench;
  beforeEach(async () => void (bench = await setUp('real')));
  afterEach(() => jest.useRealTimers());

  test.each([
    [2, 'outOfRange'],
    [3, 'outOfRange'],
    [100, 'unsupported'],
    [101, 'denied'],
    [102, 'off'],
    [200, 'outOfRange'],
    [201, 'outOfRange'],
    [205, 'outOfRange'],
  ])(
    'turns connection error %i into "%s", and then connects',
    async (errorCode, code) => {
      blePlx.faults.connectToDevice = errorCode;
      expect(await codeOf(bench.connect())).toBe(code);
      blePlx.faults = {};
      expect((await bench.greet()).conversation.isOpen).toBe(true);
    },
  );

  test.each([
    [600, 'scanFailed'],
    [601, 'locationOff'],
  ])('turns scan error %i into "%s"', async (errorCode, code) => {
    blePlx.faults.startDeviceScan = errorCode;
    expect(
      await new Promise(onError => bench.link.scan({onError})),
    ).toMatchObject({code});
  });

  test.each([
    [401, 'writeFailed'],
    [201, 'dropped'],
    ['hang', 'timeout'],
  ])('ends the connection when a write meets %s', async (fault, code) => {
    const {conversation} = await bench.greet();
    jest.useFakeTimers();
    blePlx.faults.writeCharacteristicForDevice = fault;
    const outcome = codeOf(conversation.send({op: 'alert', c: 1}));
    await jest.advanceTimersByTimeAsync(30_000);
    expect([await outcome, conversation.isOpen]).toEqual([code, false]);
  });

  test('works in 20-byte packets when a larger MTU is refused', async () => {
    blePlx.faults.requestMTUForDevice = 206;
    await bench.greet();
    const sizes = blePlx.calls
      .filter(({name}) => name === 'writeCharacteristicForDevice')
      .map(({parts}) => Buffer.from(parts[3], 'base64').length);
    expect(Math.max(...sizes)).toBe(20);
  });

  test('waits out an unknown adapter state', async () => {
    blePlx.isUnknown = true;
    const readiness = bench.link.readiness();
    await settle();
    blePlx.settleState();
    expect(await readiness).toBe('ready');
  });

  test('takes over a connection that the system kept or restored', async () => {
    await blePlx.module.connectToDevice(blePlx.deviceId, {});
    expect((await bench.greet()).conversation.isOpen).toBe(true);
    expect(blePlx.calls).toContainEqual({
      name: 'createClient',
      parts: ['pillBox'],
    });
  });

  test('leaves a connection pending until the box is near, or it is called off', async () => {
    bench.room.state.update({isNear: false});
    const giveUp = new AbortController();
    const calledOff = codeOf(
      bench.connect({isPatient: true, signal: giveUp.signal}),
    );
    await settle();
    giveUp.abort();
    expect(await calledOff).toBe('outOfRange');
    const pending = bench.connect({isPatient: true});
    await settle();
    bench.room.state.update({isNear: true});
    expect([(await pending).isOpen, bench.link.canTurnOn]).toEqual([
      true,
      Platform.OS === 'android',
    ]);
  });

  if (Platform.OS === 'ios') {
    test.each([{iosErrorCode: 14}, {attErrorCode: 14}])(
      'knows a bond that the box has lost by %j',
      async error => {
        blePlx.faults.connectToDevice = {errorCode: 200, ...error};
        expect(await codeOf(bench.connect())).toBe('staleBond');
      },
    );
  } else {
    test.each([
      [30, ['ACCESS_FINE_LOCATION']],
      [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    ])('asks API level %i for %j', async (version, names) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
      resetSystem();
      expect(await bench.link.readiness({ask: true})).toBe('ready');
      expect(system.asked).toEqual(
        names.map(name => `android.permission.${name}`),
      );
    });

    test('turns Bluetooth on by intent, and opens the right settings', async () => {
      await bench.link.turnOn();
      await bench.link.openSettings('locationOff');
      await bench.link.openSettings('denied');
      expect(system.opened).toEqual([
        'android.bluetooth.adapter.action.REQUEST_ENABLE',
        'android.settings.LOCATION_SOURCE_SETTINGS',
        'app settings',
      ]);
    });

    test('keeps the phone awake only for a while after each of the box’s messages', async () => {
      await bench.greet();
      system.awakeFor = 0;
      bench.box.openLid(1);
      expect(system.awakeFor).toBe(45_000);
    });

    test('takes up a service that Android restarts after a kill', async () => {
      deliverServiceIntent({taskName: 'pillBox'});
      await bench.link.keepAlive(true);
      await settle();
      expect(system).toMatchObject({serviceTasks: 1, serviceStarts: 0});
      await bench.link.keepAlive(false);
      await settle();
      expect(system).toMatchObject({serviceTasks: 0, service: null});
    });

    test('starts a connected-device service once, and runs it for as long as it is needed', async () => {
      await Promise.all([true, true, true].map(bench.link.keepAlive));
      expect(system.serviceStarts).toBe(1);
      expect(system.service).toMatchObject({
        foregroundServiceType: ['connectedDevice'],
        taskTitle: 'Listening to your pill box',
      });
      await bench.link.keepAlive(false);
      expect(system.service).toBeNull();
    });
  }
});
