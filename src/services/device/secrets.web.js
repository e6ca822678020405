import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain.
export const secrets = {
  read: name => AsyncStorage.getItem(`secret/${name}`),
  save: (name, value) => AsyncStorage.setItem(`secret/${name}`, value),
  remove: name => AsyncStorage.removeItem(`secret/${name}`),
};
