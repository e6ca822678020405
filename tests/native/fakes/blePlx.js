import {DeviceEventEmitter, Platform} from 'react-native';
import {
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from '../../../domain/box/messages';

// ble-plx's native module, written from its source, with the stand-in box at
// the other end. The library's own JavaScript runs on top of it.

const EVENTS = [
  'ScanEvent',
  'ReadEvent',
  'StateChangeEvent',
  'RestoreStateEvent',
  'DisconnectionEvent',
];
const ID = Platform.select({
  android: 'C4:4F:33:12:AB:01',
  ios: '6F9619FF-8B86-D011-B42D-00C04FC964FF',
});

const LONGEST_VALUE = 512;

const errorText = error =>
  JSON.stringify(typeof error === 'number' ? {errorCode: error} : error);
const failure = errorCode => new Error(errorText(errorCode));
const emit = (event, body) => DeviceEventEmitter.emit(event, body);

let link;

export const blePlx = {
  deviceId: ID,
  /** Starts afresh. `faults` maps a native method to the code or error that it fails with, "hang", or a function to call first. */
  attach(room) {
    EVENTS.forEach(event => DeviceEventEmitter.removeAllListeners(event));
    link = null;
    Object.assign(blePlx, {
      room,
      faults: {},
      calls: [],
      pending: null,
      cancel: null,
      isScanning: false,
      isUnknown: false,
    });
    room.state.subscribe(() => {
      emit('StateChangeEvent', state());
      if (room.isReachable) blePlx.pending?.();
    });
  },
  settleState() {
    blePlx.isUnknown = false;
    emit('StateChangeEvent', state());
  },
};

function state() {
  const {isBluetoothOn, isAllowed} = blePlx.room.state.get();
  if (blePlx.isUnknown) return 'Unknown';
  // Android's adapter state ignores permissions.
  if (!isAllowed && Platform.OS === 'ios') return 'Unauthorized';
  return isBluetoothOn ? 'PoweredOn' : 'PoweredOff';
}

const device = () => ({
  id: ID,
  name: blePlx.room.box.data.serial,
  rssi: -58,
  mtu: link?.mtu ?? 23,
});

function connected({needsServices} = {}) {
  if (!link) throw failure(205);
  if (needsServices && !link.isDiscovered) throw failure(302);
  return link;
}

function disconnected() {
  link?.monitor?.reject(failure(201));
  link = null;
  emit('DisconnectionEvent', [null, device()]);
}

const methods = {
  state,
  startDeviceScan(services, options) {
    if (!services || !options)
      throw new Error('Null arguments crash iOS release builds');
    blePlx.isScanning = true;
    if (state() === 'PoweredOff') emit('ScanEvent', [errorText(102), null]);
    else if (blePlx.room.isReachable && services.includes(SERVICE_UUID))
      emit('ScanEvent', [null, device()]);
  },
  stopDeviceScan: () => void (blePlx.isScanning = false),
  isDeviceConnected: () => Boolean(link),
  async connectToDevice(id, {timeout, autoConnect}) {
    if (link) throw failure(203);
    // Without autoConnect, Android gives up by itself.
    const waits = !timeout && (autoConnect || Platform.OS === 'ios');
    if (!blePlx.room.isReachable && waits) {
      await new Promise((resolve, reject) =>
        Object.assign(blePlx, {pending: resolve, cancel: reject}),
      ).finally(() => Object.assign(blePlx, {pending: null, cancel: null}));
    }
    if (!blePlx.room.isReachable || id !== ID) {
      disconnected();
      throw failure(3);
    }
    link = {mtu: 23};
    link.air = blePlx.room.connect({
      onClose: disconnected,
      onPacket(packet) {
        const value = Buffer.from(packet).toString('base64');
        if (link.monitor && packet.length <= LONGEST_VALUE)
          emit('ReadEvent', [null, {value}, link.monitor.transactionId]);
      },
    });
    return device();
  },
  cancelDeviceConnection() {
    blePlx.cancel?.(failure(2));
    connected().air.close();
    return device();
  },
  requestMTUForDevice(id, mtu) {
    // Android 14 asks for the most, whatever the app asked for.
    const asked = Platform.OS === 'android' ? 517 : mtu;
    connected().mtu = Math.min(asked, blePlx.room.packetSize + 3);
    return device();
  },
  discoverAllServicesAndCharacteristicsForDevice() {
    connected().isDiscovered = true;
    return device();
  },
  servicesForDevice: () => [{uuid: SERVICE_UUID}],
  monitorCharacteristicForDevice(id, service, characteristic, transactionId) {
    if (characteristic !== NOTIFY_UUID) throw failure(404);
    const open = connected({needsServices: true});
    return new Promise(
      (resolve, reject) => (open.monitor = {transactionId, reject}),
    );
  },
  cancelTransaction(transactionId) {
    if (link?.monitor?.transactionId === transactionId)
      link.monitor.reject(failure(2));
  },
  async writeCharacteristicForDevice(
    id,
    service,
    characteristic,
    value,
    withResponse,
  ) {
    const open = connected({needsServices: true});
    const packet = Buffer.from(value, 'base64');
    const isWrong =
      characteristic !== WRITE_UUID ||
      !withResponse ||
      packet.length > open.mtu - 3;
    if (isWrong || open.isWriting) throw failure(401);
    open.isWriting = true;
    await null;
    open.isWriting = false;
    if (!open.air.write(packet)) throw failure(201);
    return {value};
  },
  createClient: () => {},
  destroyClient: () => {},
  addListener: () => {},
  removeListeners: () => {},
};

const withFaults = ([name, method]) => [
  name,
  async (...parts) => {
    blePlx.calls.push({name, parts});
    const fault = blePlx.faults[name];
    if (fault === 'hang') return new Promise(() => {});
    if (typeof fault === 'function') fault();
    else if (fault) throw failure(fault);
    return method(...parts);
  },
];

blePlx.module = Object.fromEntries([
  ...EVENTS.map(event => [event, event]),
  ...Object.entries(methods).map(withFaults),
]);
