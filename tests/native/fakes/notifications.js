import {Platform} from 'react-native';

// expo-notifications' native modules as a phone would behave, limits included.
// The library's own JavaScript runs on top of them.

const IS_ANDROID = Platform.OS === 'android';
const MOST_PENDING = IS_ANDROID ? 500 : 64;
const TAP = 'expo.modules.notifications.actions.DEFAULT';
const RESPONSE = 'onDidReceiveNotificationResponse';

const emit = (event, body) =>
  Promise.all(
    notifications.listeners
      .filter(one => one.event === event)
      .map(({listener}) => listener(body)),
  );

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
      allowsSound: true,
      isWilling: true,
      lastResponse: null,
    });
  },

  /** Shows whatever has fallen due. */
  deliver() {
    const due = [...notifications.pending.values()]
      .filter(({at}) => at <= notifications.now())
      .sort((a, b) => a.at - b.at);
    for (const request of due) {
      const {identifier, at, channelId, content} = request;
      notifications.pending.delete(identifier);
      if (!notifications.permission.granted) continue;
      notifications.presented.set(identifier, request);
      const channel = notifications.channels.get(channelId);
      notifications.rung.push({at, ...content, channel});
    }
  },

  /** How an app that is open says to show a notification. */
  async behaviourInForeground(request) {
    await emit('onHandleNotification', {id: 'id', notification: {request}});
    return notifications.behaviour;
  },

  /** The app's process ends. The system keeps its reminders. */
  closeApp() {
    notifications.listeners = [];
  },

  /** Android drops what has passed, and the tray is empty. */
  reboot() {
    notifications.closeApp();
    notifications.presented.clear();
    for (const {identifier, at} of [...notifications.pending.values()]) {
      if (at <= notifications.now()) notifications.pending.delete(identifier);
    }
  },

  tap(request = latestOnShow()) {
    notifications.presented.delete(request.identifier);
    return respond(TAP, request);
  },

  press(button, request = latestOnShow()) {
    const {identifier, options} = notifications.categories
      .get(request.content.categoryIdentifier)
      .find(({buttonTitle}) => buttonTitle === button);
    if (!options?.opensAppToForeground)
      throw new Error('This button would do nothing');
    return respond(identifier, request);
  },
};
notifications.reset();

const latestOnShow = () => [...notifications.presented.values()].at(-1);

/** Android hands a notification's data back as text. */
function asReported({identifier, content: {data, ...content}}) {
  const given = IS_ANDROID ? {dataString: JSON.stringify(data)} : {data};
  return {identifier, content: {...content, ...given}};
}

async function respond(actionIdentifier, request) {
  notifications.lastResponse = {
    actionIdentifier,
    notification: {request: asReported(request)},
  };
  await emit(RESPONSE, notifications.lastResponse);
  // The library does not wait for its listeners.
  for (let turn = 0; turn < 200; turn++) await null;
}

const emitter = {
  __expo_module_name__: 'emitter',
  addListener(event, listener) {
    const entry = {event, listener};
    notifications.listeners.push(entry);
    const remove = () =>
      (notifications.listeners = notifications.listeners.filter(
        one => one !== entry,
      ));
    return {remove};
  },
  emit,
};

const permissions = async () => ({
  ...notifications.permission,
  ...(!IS_ANDROID && {ios: {allowsSound: notifications.allowsSound}}),
});

notifications.modules = {
  NotificationsEmitterModule: {
    ...emitter,
    getLastNotificationResponse: () => notifications.lastResponse,
    clearLastNotificationResponse: () => (notifications.lastResponse = null),
  },
  NotificationsHandlerModule: {
    ...emitter,
    handleNotificationAsync: async (id, behaviour) =>
      void (notifications.behaviour = behaviour),
  },
  ServerRegistrationModule: {getRegistrationInfoAsync: async () => null},
  NotificationChannelGroupManager: {},
  NotificationChannelManager: {
    // Once a channel is made, only the person can change how it sounds.
    async setNotificationChannelAsync(id, channel) {
      if (!notifications.channels.has(id))
        notifications.channels.set(id, {sound: 'default', ...channel});
    },
    getNotificationChannelAsync: async id =>
      notifications.channels.get(id) ?? null,
    deleteNotificationChannelAsync: async id =>
      void notifications.channels.delete(id),
  },
  NotificationCategoriesModule: {
    async setNotificationCategoryAsync(id, buttons) {
      if (/[:-]/.test(id))
        throw new Error('A category id cannot hold ":" or "-"');
      notifications.categories.set(id, buttons);
    },
  },
  NotificationPermissionsModule: {
    getPermissionsAsync: permissions,
    requestPermissionsAsync() {
      if (notifications.permission.canAskAgain) {
        const granted = notifications.isWilling;
        notifications.permission = {granted, canAskAgain: false};
      }
      return permissions();
    },
  },
  NotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      const {channelId, timestamp: at = notifications.now()} = trigger ?? {};
      if (IS_ANDROID && !notifications.channels.has(channelId))
        throw new Error('No such channel');
      if (trigger?.type === 'date' && at <= notifications.now())
        throw new Error('A moment that has passed never rings');
      notifications.pending.set(identifier, {
        identifier,
        at,
        channelId,
        content: JSON.parse(JSON.stringify(content)),
      });
      if (at <= notifications.now()) notifications.deliver();
      if (notifications.pending.size > MOST_PENDING)
        throw new Error('Too many pending notifications');
    },
    getAllScheduledNotificationsAsync: async () =>
      [...notifications.pending.values()].map(asReported),
    cancelScheduledNotificationAsync: async id =>
      void notifications.pending.delete(id),
  },
  NotificationPresenterModule: {
    getPresentedNotificationsAsync: async () =>
      [...notifications.presented.values()].map(request => ({
        request: asReported(request),
      })),
    dismissNotificationAsync: async id =>
      void notifications.presented.delete(id),
  },
};
