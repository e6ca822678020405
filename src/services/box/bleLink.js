import {fromByteArray, toByteArray} from 'base64-js';
import pTimeout from 'p-timeout';
import {Platform} from 'react-native';
import {BleErrorCode, BleManager, State} from 'react-native-ble-plx';
import {
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from '../../../domain/box/messages.js';
import {BoxError, createChannel} from './boxLink.js';
import * as system from './bluetoothSystem';

const WANTED_MTU = 185;
const SMALLEST_MTU = 23;
const ATT_HEADER = 3;
const CONNECT_WITHIN = 15_000;
// The first write may wait while the person accepts the system's pairing prompt.
const STEP_WITHIN = 30_000;

const CODES = {
  [BleErrorCode.OperationTimedOut]: 'timeout',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.DeviceDisconnected]: 'dropped',
  [BleErrorCode.DeviceNotConnected]: 'dropped',
  [BleErrorCode.CharacteristicWriteFailed]: 'writeFailed',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

const READINESS = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

// CoreBluetooth's "Peer removed pairing information", which the library does not
// name. Some versions of iOS give it as an ATT error of the connection.
const BOND_REMOVED = 14;
const isBondRemoved = ({errorCode, iosErrorCode, attErrorCode}) =>
  iosErrorCode === BOND_REMOVED ||
  (errorCode === BleErrorCode.DeviceConnectionFailed &&
    attErrorCode === BOND_REMOVED &&
    Platform.OS === 'ios');

function asBoxError(cause, otherwise) {
  if (cause instanceof BoxError) return cause;
  const code = isBondRemoved(cause) ? 'staleBond' : CODES[cause.errorCode];
  return new BoxError(code ?? otherwise, {cause});
}

// The library gives only connecting a deadline.
const step = promise =>
  pTimeout(promise, {
    milliseconds: STEP_WITHIN,
    message: new BoxError('timeout'),
  });

/** The BoxLink for a real box, on react-native-ble-plx. */
export function createBleLink({log}) {
  const listeners = new Set();
  let manager;
  let closing;

  // Made on first use, because making it shows iOS's permission prompt.
  function ble() {
    if (manager) return manager;
    manager = new BleManager({
      restoreStateIdentifier: 'pillBox',
      // iOS relaunches the app for its box; the app then reconnects as usual.
      restoreStateFunction: () => {},
    });
    manager.onStateChange(() => listeners.forEach(listener => listener()));
    return manager;
  }

  /** iOS starts in "Unknown", and any phone may be "Resetting". */
  const settledState = () =>
    new Promise(resolve => {
      const watch = ble().onStateChange(state => {
        if (!READINESS[state]) return;
        watch.remove();
        resolve(READINESS[state]);
      }, true);
    });

  async function readiness({ask = false} = {}) {
    return (await system.hasPermission({ask})) ? settledState() : 'denied';
  }

  // It fails when there is nothing to cancel, which is the state we want.
  const hangUp = id =>
    (closing = ble()
      .cancelDeviceConnection(id)
      .catch(() => {}));

  async function attempt(id, options, signal) {
    if (signal?.aborted) throw new BoxError('outOfRange');
    const giveUp = () => hangUp(id);
    signal?.addEventListener('abort', giveUp);
    try {
      await ble().connectToDevice(id, options);
    } catch (cause) {
      const {code} = asBoxError(cause, 'outOfRange');
      const isAway = code === 'timeout' || code === 'dropped';
      throw new BoxError(isAway ? 'outOfRange' : code, {cause});
    } finally {
      signal?.removeEventListener('abort', giveUp);
      system.stayAwake();
    }
  }

  async function reach(id, {signal, isPatient}) {
    const state = await readiness();
    if (state !== 'ready') throw new BoxError(state);
    await closing;
    // A connection that iOS restored cannot be made again.
    if (
      await ble()
        .isDeviceConnected(id)
        .catch(() => false)
    )
      await hangUp(id);
    const directly = () => attempt(id, {timeout: CONNECT_WITHIN}, signal);
    const patiently = () => attempt(id, system.PENDING_CONNECTION, signal);
    if (!isPatient) return directly();
    if (!system.TRIES_DIRECTLY_FIRST) return patiently();
    return directly().catch(error => {
      if (error.code !== 'outOfRange') throw error;
      return patiently();
    });
  }

  async function packetSizeOf(id) {
    const {mtu} = await step(ble().requestMTUForDevice(id, WANTED_MTU)).catch(
      () => ({mtu: SMALLEST_MTU}),
    );
    return Math.min(Math.max(mtu, SMALLEST_MTU), WANTED_MTU) - ATT_HEADER;
  }

  async function connect(id, {onMessage, onClose, ...options}) {
    await reach(id, options);
    // Only now: a failed attempt reports a disconnection too.
    const watches = [ble().onDeviceDisconnected(id, close)];
    let isOpen = true;
    async function close() {
      if (!isOpen) return;
      isOpen = false;
      system.stayAwake();
      watches.forEach(watch => watch.remove());
      hangUp(id);
      onClose();
      await closing;
    }
    async function orClose(promise) {
      try {
        return await step(promise);
      } catch (cause) {
        await close();
        throw asBoxError(cause, 'dropped');
      }
    }

    const packetSize = await packetSizeOf(id);
    await orClose(ble().discoverAllServicesAndCharacteristicsForDevice(id));
    if (!isOpen) throw new BoxError('dropped');
    const writePacket = async packet => {
      if (!isOpen) throw new BoxError('dropped');
      await orClose(
        ble().writeCharacteristicWithResponseForDevice(
          id,
          SERVICE_UUID,
          WRITE_UUID,
          fromByteArray(packet),
        ),
      );
    };
    const {send, receive} = createChannel({
      packetSize,
      writePacket,
      onMessage(message) {
        system.stayAwake();
        onMessage(message);
      },
      log,
    });
    watches.push(
      ble().monitorCharacteristicForDevice(
        id,
        SERVICE_UUID,
        NOTIFY_UUID,
        (error, update) =>
          error ? close() : receive(toByteArray(update.value ?? '')),
      ),
    );
    return {
      close,
      send(message) {
        system.stayAwake();
        return send(message);
      },
    };
  }

  function scan({onFound, onError}) {
    const fail = cause => onError(asBoxError(cause, 'scanFailed'));
    // Null arguments have crashed iOS release builds.
    ble()
      .startDeviceScan(
        [SERVICE_UUID],
        {allowDuplicates: true},
        (error, device) => {
          if (error) return fail(error);
          const {id: deviceId, localName, name, rssi} = device;
          return onFound({deviceId, name: localName ?? name ?? deviceId, rssi});
        },
      )
      .catch(fail);
    return () => ble().stopDeviceScan().catch(log);
  }

  return {
    readiness,
    scan,
    connect,
    waitsForBox: true,
    onReadiness(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    canTurnOn: Boolean(system.turnOn),
    turnOn: system.turnOn,
    openSettings: system.openSettings,
    keepAlive: system.keepAlive,
  };
}
