import AsyncStorage from '@react-native-async-storage/async-storage';
import {toByteArray} from 'base64-js';

const KEY = 'keptPhoto';
const uri = () => AsyncStorage.getItem(KEY);

/** In a browser the camera gives a data URI, which is kept as it is. */
export const keptPhoto = {
  keep: photo => AsyncStorage.setItem(KEY, photo),
  bytes: async () => toByteArray((await uri()).split(',')[1]).buffer,
  drop: () => AsyncStorage.removeItem(KEY),
};
