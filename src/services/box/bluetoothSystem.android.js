import {ActivityAction, startActivityAsync} from 'expo-intent-launcher';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {startService, stopService} from './boxService';

export {stayAwake} from './boxService';

const ANDROID_12 = 31;
const {ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN} =
  PermissionsAndroid.PERMISSIONS;

/** A connection that stays pending is slow to notice a box that is already near. */
export const TRIES_DIRECTLY_FIRST = true;
export const PENDING_CONNECTION = {autoConnect: true};

export async function hasPermission({ask}) {
  const needed =
    Platform.Version >= ANDROID_12
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION];
  if (ask) await PermissionsAndroid.requestMultiple(needed);
  const granted = needed.map(name => PermissionsAndroid.check(name));
  return (await Promise.all(granted)).every(Boolean);
}

// ble-plx's own enable() hangs on Android 12 and later.
export const turnOn = () =>
  startActivityAsync('android.bluetooth.adapter.action.REQUEST_ENABLE');

export const openSettings = reason =>
  reason === 'locationOff'
    ? startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS)
    : Linking.openSettings();

export async function keepAlive(on) {
  if (!on) return stopService();
  // Android 14 refuses this type of service without a Bluetooth permission.
  if (await hasPermission({ask: false})) await startService();
}
