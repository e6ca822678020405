import {Linking, PermissionsAndroid} from 'react-native';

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
    keychain: new Map(),
    tasks: new Map(),
    files: new Map(),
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

export const backgroundService = {
  isRunning: () => Boolean(system.service),
  start: async (task, options) => void (system.service = options),
  stop: async () => void (system.service = null),
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: async name => system.keychain.get(name) ?? null,
  async setItemAsync(name, value) {
    if (!/^[\w.-]+$/.test(name) || value.length > 2048)
      throw new Error('Invalid key or value');
    system.keychain.set(name, value);
  },
  deleteItemAsync: async name => void system.keychain.delete(name),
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

export const fileSystem = {
  Paths: {document: 'file:///documents'},
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return system.files.has(this.uri);
    }
    delete() {
      if (!system.files.delete(this.uri)) throw new Error('No such file');
    }
    async copy(destination) {
      if (destination.exists) throw new Error('The destination exists');
      system.files.set(destination.uri, system.files.get(this.uri));
    }
    async arrayBuffer() {
      return system.files.get(this.uri);
    }
  },
};
