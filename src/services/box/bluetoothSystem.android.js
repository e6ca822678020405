import {ActivityAction, startActivityAsync} from 'expo-intent-launcher';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {say} from '../../../domain/wording/say.js';

const ANDROID_12 = 31;
const {ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN} =
  PermissionsAndroid.PERMISSIONS;

/** Android gives up on a connection by itself, so the app tries again. */
export const WAITS_FOR_BOX = false;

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

/** A foreground service keeps the app's JavaScript, and so its link, alive. */
export async function keepAlive(on) {
  if (on === BackgroundService.isRunning()) return;
  if (!on) return BackgroundService.stop();
  // Android 14 refuses this type of service without a Bluetooth permission.
  if (!(await hasPermission({ask: false}))) return;
  await BackgroundService.start(() => new Promise(() => {}), {
    taskName: 'pillBox',
    taskTitle: say('box.service.title'),
    taskDesc: say('box.service.body'),
    taskIcon: {name: 'ic_launcher', type: 'mipmap'},
    foregroundServiceType: ['connectedDevice'],
  });
}
