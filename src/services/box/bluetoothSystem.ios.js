import {Linking} from 'react-native';

/** A connection with no deadline stays pending, and wakes the app when made. */
export const PENDING_CONNECTION = {};
export const TRIES_DIRECTLY_FIRST = false;

/** iOS asks by itself, and reports a refusal as the adapter's state. */
export const hasPermission = async () => true;

/** No app can turn Bluetooth on. The screen gives instructions. */
export const turnOn = null;

export const openSettings = () => Linking.openSettings();

/** The `central` background mode and state restoration already do this. */
export const keepAlive = async () => {};

/** iOS gives the app some seconds for each of the box's messages. */
export const stayAwake = () => {};
