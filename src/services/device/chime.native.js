import {Vibration} from 'react-native';

/** On a phone, the practice box buzzes where a real one would sound. */
export const chime = () => Vibration.vibrate();
