import {execSync} from 'node:child_process';
import {test} from 'node:test';
import {expect} from 'expect';

const expo = command =>
  JSON.parse(
    execSync(`npx ${command} --json`, {
      maxBuffer: 2 ** 26,
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    }),
  );
const {android, ios} = expo('expo config --type introspect')._internal
  .modResults;

test('the Android manifest asks only for what the app uses', () => {
  const {manifest} = android.manifest;
  const asked = [
    ...manifest['uses-permission'],
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]
    .filter(({$}) => $['tools:node'] !== 'remove')
    .map(({$}) => $['android:name'].replace('android.permission.', ''));
  // prettier-ignore
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'BLUETOOTH', 'BLUETOOTH_ADMIN', 'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN', 'CAMERA', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_CONNECTED_DEVICE', 'INTERNET',
    'POST_NOTIFICATIONS', 'READ_CALENDAR', 'SCHEDULE_EXACT_ALARM', 'VIBRATE', 'WAKE_LOCK', 'WRITE_CALENDAR',
  ]);
  expect(
    manifest.application[0].service[0].$['android:foregroundServiceType'],
  ).toBe('connectedDevice');
});

test('Info.plist asks only for what the app uses', () => {
  const {infoPlist, entitlements} = ios;
  const asked = Object.keys(infoPlist).flatMap(
    key => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? [],
  );
  // expo-calendar crashes without the texts for reminders. LocalNetwork is for development builds.
  // prettier-ignore
  expect(asked.sort()).toEqual([
    'BluetoothAlways', 'Calendars', 'CalendarsFullAccess', 'Camera', 'LocalNetwork', 'LocationWhenInUse',
    'Reminders', 'RemindersFullAccess',
  ]);
  expect([...infoPlist.UIBackgroundModes].sort()).toEqual([
    'bluetooth-central',
    'fetch',
    'processing',
  ]);
  expect(
    entitlements['com.apple.developer.usernotifications.time-sensitive'],
  ).toBe(true);
});

test('native modules are linked, although the server does not depend on them', () => {
  const linked = platform =>
    Object.keys(
      expo(`expo-modules-autolinking react-native-config -p ${platform}`)
        .dependencies,
    );
  expect(linked('android')).toEqual(
    expect.arrayContaining([
      'react-native-ble-plx',
      'react-native-background-actions',
      'react-native-permissions',
    ]),
  );
  expect(linked('ios')).toContain('react-native-ble-plx');
  expect(linked('ios')).not.toContain('react-native-permissions');
  const {modules} = expo('expo-modules-autolinking resolve -p android');
  expect(modules.map(({packageName}) => packageName)).toEqual(
    expect.arrayContaining(['expo-notifications', 'expo-secure-store']),
  );
});
