import * as Notifications from 'expo-notifications';
import {Linking, Platform} from 'react-native';
import {say} from '../../../domain/wording/say.js';
import * as system from './alarmSystem';

// Android fixes a channel's sound for good, so a new sound needs a new id.
const DOSES = 'doseAlarms';
const FORMER_DOSES = 'doses';
const APPOINTMENTS = 'appointments';
const NOTICES = 'notices';
const DOSE_SOUND = 'dose.wav';
const DOSE_BUTTONS = 'doses';
const {AndroidImportance, SchedulableTriggerInputTypes} = Notifications;

const readRequest = ({identifier, content}) => ({
  ...content.data,
  id: identifier,
  title: content.title,
});

const CHANNELS = {dose: DOSES, appointment: APPOINTMENTS};

const ALARM = {
  importance: AndroidImportance.MAX,
  vibrationPattern: [0, 600, 300, 600, 300, 600],
  // The patch to expo-notifications marks such a channel's notifications as alarms.
  audioAttributes: {usage: Notifications.AndroidAudioUsage.ALARM},
};

const HAS_CHANNELS = Platform.OS === 'android';

async function declareChannels() {
  await Notifications.deleteNotificationChannelAsync(FORMER_DOSES);
  await Notifications.setNotificationChannelAsync(DOSES, {
    ...ALARM,
    name: say('reminders.doseChannel'),
    sound: DOSE_SOUND,
  });
  await Notifications.setNotificationChannelAsync(APPOINTMENTS, {
    ...ALARM,
    name: say('reminders.appointmentChannel'),
  });
  await Notifications.setNotificationChannelAsync(NOTICES, {
    name: say('reminders.noticeChannel'),
    importance: AndroidImportance.HIGH,
  });
}

async function declareKinds() {
  if (HAS_CHANNELS) await declareChannels();
  await Notifications.setNotificationCategoryAsync(
    DOSE_BUTTONS,
    ['taken', 'snooze'].map(identifier => ({
      identifier,
      buttonTitle: say(`dose.action.${identifier}`),
      options: {opensAppToForeground: true},
    })),
  );
}

async function presented() {
  const all = await Notifications.getPresentedNotificationsAsync();
  return all.map(({request}) => readRequest(request));
}

/** The spec's Notifier, on the phone's own notifications. */
export function createNotifier({now, toPhoneTime = at => at}) {
  let declared;
  const ready = () => (declared ??= declareKinds());

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /** There is no push vendor, so the endpoint is null. It asks for permission. */
  async function registerEndpoint() {
    await ready();
    await Notifications.requestPermissionsAsync();
    return null;
  }

  return {
    capacity: system.MOST_REMINDERS,
    ringsWhenClosed: true,
    hasMuteSwitch: system.HAS_MUTE_SWITCH,
    registerEndpoint,
    presented,

    /** With no `at` it rings at once. `sound` is "dose" or "appointment"; a notice has none. */
    async scheduleLocal({id, at, title, body, seniorId, doseIds, sound}) {
      await ready();
      const channelId = CHANNELS[sound] ?? NOTICES;
      // The system goes by the phone's clock, which may be wrong.
      const date = toPhoneTime(at);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: sound === 'dose' ? DOSE_SOUND : true,
          interruptionLevel: 'timeSensitive',
          data: {at, seniorId, doseIds},
          ...(doseIds && {categoryIdentifier: DOSE_BUTTONS}),
        },
        // An instant, since daily triggers follow the phone's zone.
        trigger:
          at > now() + 1000
            ? {type: SchedulableTriggerInputTypes.DATE, date, channelId}
            : {channelId},
      });
    },

    async withdraw(isObsolete) {
      const pending = await Notifications.getAllScheduledNotificationsAsync();
      const shown = await presented();
      await Promise.all([
        ...pending
          .map(readRequest)
          .filter(isObsolete)
          .map(({id}) => Notifications.cancelScheduledNotificationAsync(id)),
        ...shown
          .filter(isObsolete)
          .map(({id}) => Notifications.dismissNotificationAsync(id)),
      ]);
    },

    /** Resolves once the answer that launched the app, if any, is handled. */
    async onReceive(handler) {
      let lastAnswer;
      async function answer(response) {
        if (!response) return;
        const {actionIdentifier: action, notification} = response;
        const reminder = readRequest(notification.request);
        // At launch the same answer can come both ways.
        if (lastAnswer === action + reminder.id) return;
        lastAnswer = action + reminder.id;
        Notifications.clearLastNotificationResponse();
        const isTap = action === Notifications.DEFAULT_ACTION_IDENTIFIER;
        await handler({action: isTap ? 'open' : action, reminder});
      }
      Notifications.addNotificationResponseReceivedListener(answer);
      await answer(Notifications.getLastNotificationResponse());
    },

    async problem() {
      await ready();
      const {granted, ios} = await Notifications.getPermissionsAsync();
      const channel = HAS_CHANNELS
        ? await Notifications.getNotificationChannelAsync(DOSES)
        : null;
      if (!granted || channel?.importance === AndroidImportance.NONE) {
        return 'denied';
      }
      const isSilent = channel
        ? !channel.sound || channel.importance < AndroidImportance.DEFAULT
        : ios?.allowsSound === false;
      if (isSilent) return 'silent';
      return (await system.alarmsAreExact()) ? null : 'inexact';
    },

    async mend(problem) {
      if (problem === 'inexact') return system.openAlarmSettings();
      if (problem === 'silent') return system.openSoundSettings(DOSES);
      const {granted, canAskAgain} = await Notifications.getPermissionsAsync();
      return !granted && canAskAgain
        ? registerEndpoint()
        : Linking.openSettings();
    },
  };
}
