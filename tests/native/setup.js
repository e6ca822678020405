import {NativeModules} from 'react-native';
import {blePlx} from './fakes/blePlx';

NativeModules.BlePlx = blePlx.module;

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
  'expo-notifications',
  () => require('./fakes/notifications').notifications.module,
);
jest.mock(
  'expo-intent-launcher',
  () => require('./fakes/system').intentLauncher,
);
jest.mock('expo-secure-store', () => require('./fakes/system').secureStore);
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
  'react-native-background-actions',
  () => require('./fakes/system').backgroundService,
);
jest.mock(
  '@react-native-community/datetimepicker',
  () => require('react-native').View,
);
jest.mock('expo-calendar', () => require('./fakes/calendar').calendar.module);
jest.mock('expo-file-system', () => require('./fakes/system').fileSystem);
