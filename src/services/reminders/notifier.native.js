import * as Notifications from 'expo-notifications';
import {Linking} from 'react-native';
import {say} from '../../../domain/wording/say.js';
import {alarmsAreExact, openAlarmSettings} from './exactAlarms';

const DOSES = 'doses';
const NOTICES = 'notices';
const {AndroidImportance, SchedulableTriggerInputTypes} = Notifications;

const readRequest = ({identifier, content}) => ({
  ...content.data,
  id: identifier,
});

async function declareKinds() {
  await Notifications.setNotificationChannelAsync(DOSES, {
    name: say('reminders.doseChannel'),
    importance: AndroidImportance.MAX,
    vibrationPattern: [0, 600, 300, 600, 300, 600],
    audioAttributes: {usage: Notifications.AndroidAudioUsage.ALARM},
  });
  await Notifications.setNotificationChannelAsync(NOTICES, {
    name: say('reminders.noticeChannel'),
    importance: AndroidImportance.HIGH,
  });
  await Notifications.setNotificationCategoryAsync(
    DOSES,
    ['taken', 'snooze'].map(identifier => ({
      identifier,
      buttonTitle: say(`dose.action.${identifier}`),
      options: {opensAppToForeground: true},
    })),
  );
}

/** The spec's Notifier, on the phone's own notifications. */
export function createNotifier({now}) {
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
    registerEndpoint,

    async scheduleLocal({id, at, title, body, seniorId, doseIds, isLoud}) {
      await ready();
      const channelId = isLoud ? DOSES : NOTICES;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: 'timeSensitive',
          data: {at, seniorId, doseIds},
          ...(doseIds && {categoryIdentifier: DOSES}),
        },
        // An instant, since daily triggers follow the phone's zone.
        trigger:
          at > now() + 1000
            ? {type: SchedulableTriggerInputTypes.DATE, date: at, channelId}
            : {channelId},
      });
    },

    async withdraw(isObsolete) {
      const obsolete = requests => requests.map(readRequest).filter(isObsolete);
      const pending = await Notifications.getAllScheduledNotificationsAsync();
      const shown = await Notifications.getPresentedNotificationsAsync();
      await Promise.all([
        ...obsolete(pending).map(({id}) =>
          Notifications.cancelScheduledNotificationAsync(id),
        ),
        ...obsolete(shown.map(({request}) => request)).map(({id}) =>
          Notifications.dismissNotificationAsync(id),
        ),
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
        await handler({action, reminder});
      }
      Notifications.addNotificationResponseReceivedListener(answer);
      await answer(Notifications.getLastNotificationResponse());
    },

    async problem() {
      await ready();
      const {granted} = await Notifications.getPermissionsAsync();
      const channel = await Notifications.getNotificationChannelAsync(DOSES);
      if (!granted || channel?.importance === AndroidImportance.NONE) {
        return 'denied';
      }
      return (await alarmsAreExact()) ? null : 'inexact';
    },

    async mend(problem) {
      if (problem === 'inexact') return openAlarmSettings();
      const {granted, canAskAgain} = await Notifications.getPermissionsAsync();
      return !granted && canAskAgain
        ? registerEndpoint()
        : Linking.openSettings();
    },
  };
}
