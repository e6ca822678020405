import {applicationId} from 'expo-application';
import {startActivityAsync} from 'expo-intent-launcher';
import {canScheduleExactAlarms, openSettings} from 'react-native-permissions';

/** A month of four rounds a day with their repeats. Android refuses a 501st alarm. */
export const MOST_REMINDERS = 384;

/** Reminders play at the alarm volume, whatever the ringer is set to. */
export const HAS_MUTE_SWITCH = false;

// Without this permission, Android 12 and later can ring an hour late.
export const alarmsAreExact = canScheduleExactAlarms;
export const openAlarmSettings = () => openSettings('alarms');

export const openSoundSettings = channelId =>
  startActivityAsync('android.settings.CHANNEL_NOTIFICATION_SETTINGS', {
    extra: {
      'android.provider.extra.APP_PACKAGE': applicationId,
      'android.provider.extra.CHANNEL_ID': channelId,
    },
  });
