import {canScheduleExactAlarms, openSettings} from 'react-native-permissions';

// Without this permission, Android 12 and later can ring an hour late.
export const alarmsAreExact = canScheduleExactAlarms;
export const openAlarmSettings = () => openSettings('alarms');
