import {Linking} from 'react-native';

/** iOS keeps 64 pending notifications. Four are left for appointments. */
export const MOST_REMINDERS = 60;

/** Silent mode silences every notification, and no app can see that it is on. */
export const HAS_MUTE_SWITCH = true;

// iOS has no such permission: its notifications are always on time.
export const alarmsAreExact = async () => true;
export const openAlarmSettings = () => Linking.openSettings();

export const openSoundSettings = () => Linking.openSettings();
