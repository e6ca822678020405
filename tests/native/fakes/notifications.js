import {Platform} from 'react-native';

// expo-notifications as a phone would behave, limits included.

const MOST_PENDING = Platform.select({ios: 64, android: 500});

export const notifications = {
  reset(now = Date.now) {
    Object.assign(notifications, {
      now,
      pending: new Map(),
      presented: new Map(),
      rung: [],
      channels: new Map(),
      categories: new Map(),
      listeners: [],
      permission: {granted: false, canAskAgain: true},
      isWilling: true,
      lastResponse: null,
    });
  },

  /** Shows whatever has fallen due. */
  deliver() {
    for (const request of [...notifications.pending.values()].sort(
      (a, b) => a.at - b.at,
    )) {
      if (request.at > notifications.now()) continue;
      notifications.pending.delete(request.identifier);
      if (!notifications.permission.granted) continue;
      notifications.presented.set(request.identifier, request);
      notifications.rung.push({at: request.at, ...request.content});
    }
  },

  /** Android drops what has passed, and the tray is empty. */
  reboot() {
    notifications.presented.clear();
    notifications.listeners = [];
  },

  press(button, request = [...notifications.presented.values()].at(-1)) {
    const buttons = notifications.categories.get(
      request.content.categoryIdentifier,
    );
    const {identifier, options} = buttons.find(
      ({buttonTitle}) => buttonTitle === button,
    );
    if (!options?.opensAppToForeground)
      throw new Error('This button would do nothing');
    notifications.lastResponse = {
      actionIdentifier: identifier,
      notification: {request},
    };
    return Promise.all(
      notifications.listeners.map(listener =>
        listener(notifications.lastResponse),
      ),
    );
  },
};
notifications.reset();

notifications.module = {
  AndroidImportance: {NONE: 2, HIGH: 6, MAX: 7},
  AndroidAudioUsage: {ALARM: 4},
  SchedulableTriggerInputTypes: {DATE: 'date'},
  setNotificationHandler: handler => (notifications.handler = handler),
  async setNotificationChannelAsync(id, channel) {
    if (Platform.OS === 'android' && !notifications.channels.has(id))
      notifications.channels.set(id, channel);
  },
  getNotificationChannelAsync: async id =>
    notifications.channels.get(id) ?? null,
  async setNotificationCategoryAsync(id, buttons) {
    if (/[:-]/.test(id))
      throw new Error('A category id cannot hold ":" or "-"');
    notifications.categories.set(id, buttons);
  },
  getPermissionsAsync: async () => notifications.permission,
  async requestPermissionsAsync() {
    if (!notifications.permission.canAskAgain) return;
    notifications.permission = {
      granted: notifications.isWilling,
      canAskAgain: false,
    };
  },
  async scheduleNotificationAsync({identifier, content, trigger}) {
    if (
      Platform.OS === 'android' &&
      !notifications.channels.has(trigger.channelId)
    ) {
      throw new Error('No such channel');
    }
    // A trigger with no type fires at once.
    const at = trigger.type === 'date' ? trigger.date : notifications.now();
    notifications.pending.set(identifier, {
      identifier,
      at,
      content: JSON.parse(JSON.stringify(content)),
    });
    notifications.deliver();
    if (notifications.pending.size > MOST_PENDING)
      throw new Error('Too many pending notifications');
  },
  getAllScheduledNotificationsAsync: async () => [
    ...notifications.pending.values(),
  ],
  getPresentedNotificationsAsync: async () =>
    [...notifications.presented.values()].map(request => ({request})),
  cancelScheduledNotificationAsync: async id =>
    notifications.pending.delete(id),
  dismissNotificationAsync: async id => notifications.presented.delete(id),
  addNotificationResponseReceivedListener: listener =>
    notifications.listeners.push(listener),
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse: () => (notifications.lastResponse = null),
};
