import {Linking} from 'react-native';

// iOS has no such permission: its notifications are always on time.
export const alarmsAreExact = async () => true;
export const openAlarmSettings = () => Linking.openSettings();
