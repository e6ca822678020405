import {NativeModules} from 'react-native';
import {blePlx} from './fakes/blePlx';
import {calendar} from './fakes/calendar';
import {notifications} from './fakes/notifications';
import {backgroundService, location, secureStore} from './fakes/system';

NativeModules.BlePlx = blePlx.module;
NativeModules.RNBackgroundActions = backgroundService;

// Each library's own JavaScript runs. Only the native module beneath it is a fake.
const NATIVE_MODULES = [
  ['../../node_modules/expo-calendar/src/ExpoCalendar', calendar.module],
  ['expo-location/build/ExpoLocation', location],
  ['expo-secure-store/build/ExpoSecureStore', secureStore],
  ...Object.entries(notifications.modules).map(([name, module]) => [
    `expo-notifications/build/${name}`,
    module,
  ]),
];
for (const [path, module] of NATIVE_MODULES) {
  jest.doMock(path, () => ({__esModule: true, default: module}));
}

jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock(
  'expo-intent-launcher',
  () => require('./fakes/system').intentLauncher,
);
jest.mock('expo-task-manager', () => require('./fakes/system').taskManager);
jest.mock(
  'expo-background-task',
  () => require('./fakes/system').backgroundTask,
);
jest.mock('expo-localization', () => require('./fakes/system').localization);
jest.mock('expo-crypto', () => ({
  getRandomBytes: require('node:crypto').randomBytes,
}));
jest.mock(
  'react-native-permissions',
  () => require('./fakes/system').permissions,
);
jest.mock(
  '@react-native-community/datetimepicker',
  () => require('react-native').View,
);
