import {AppRegistry, Linking, PermissionsAndroid} from 'react-native';

/** The phone's settings and prompts, as a test sets and reads them. */
export const system = {};

export function resetSystem() {
  Object.assign(system, {
    opened: [],
    onOpen: () => {},
    asked: [],
    granted: new Set(),
    isWilling: true,
    hasExactAlarms: true,
    service: null,
    serviceStarts: 0,
    serviceTasks: 0,
    awakeFor: 0,
    keychain: new Map(),
    tasks: new Map(),
    keptForLocked: new Set(),
    isLocked: false,
    position: null,
    zone: 'Europe/Berlin',
  });
  Linking.openSettings = () => open('app settings');
  PermissionsAndroid.check = async name => system.granted.has(name);
  PermissionsAndroid.requestMultiple = async names => {
    system.asked.push(...names);
    if (system.isWilling) names.forEach(name => system.granted.add(name));
  };
}

async function open(what) {
  system.opened.push(what);
  system.onOpen(what);
}

resetSystem();

export const intentLauncher = {
  ActivityAction: {
    LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS',
  },
  startActivityAsync: open,
};

export const permissions = {
  canScheduleExactAlarms: async () => system.hasExactAlarms,
  openSettings: open,
};

jest.mock(
  'react-native/Libraries/ReactNative/NativeHeadlessJsTaskSupport',
  () => ({
    __esModule: true,
    default: {
      notifyTaskFinished: () => require('./system').system.serviceTasks--,
    },
  }),
);

/** Android delivers the service its intent: at a start, and again after a kill. */
export function deliverServiceIntent(options) {
  system.service = options;
  system.serviceTasks++;
  AppRegistry.startHeadlessTask(1, options.taskName, options);
}

/** react-native-background-actions' native module, with its patch. It answers later. */
export const backgroundService = {
  async start(options) {
    system.serviceStarts++;
    await null;
    deliverServiceIntent(options);
  },
  async stop() {
    await null;
    system.service = null;
  },
  stayAwake: length => void (system.awakeFor = length),
  addListener: () => {},
  removeListeners: () => {},
};

/** expo-secure-store's native module. A locked phone gives only what was saved for that. */
export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  async getValueWithKeyAsync(name) {
    const isHidden = system.isLocked && !system.keptForLocked.has(name);
    if (isHidden && system.keychain.has(name))
      throw new Error('User interaction is not allowed');
    return system.keychain.get(name) ?? null;
  },
  async setValueWithKeyAsync(value, name, {keychainAccessible}) {
    if (value.length > 2048) throw new Error('The value is too long');
    system.keychain.set(name, value);
    if (keychainAccessible === 'afterFirstUnlock')
      system.keptForLocked.add(name);
  },
  deleteValueWithKeyAsync: async name => void system.keychain.delete(name),
};

/** expo-location's native module. With no `position`, it never finds one. */
export const location = {
  requestForegroundPermissionsAsync: async () => ({granted: system.isWilling}),
  getCurrentPositionAsync: () =>
    new Promise(found => system.position && found({coords: system.position})),
};

export const taskManager = {
  defineTask: (name, task) => system.tasks.set(name, task),
};

export const backgroundTask = {
  BackgroundTaskResult: {Success: 1, Failed: 2},
  async registerTaskAsync(name) {
    if (!system.tasks.has(name)) throw new Error(`Task ${name} is not defined`);
  },
};

export const localization = {
  getCalendars: () => [{timeZone: system.zone, uses24hourClock: false}],
  getLocales: () => [{languageTag: 'en-US', regionCode: 'US'}],
};
