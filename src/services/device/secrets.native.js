import * as SecureStore from 'expo-secure-store';

// Readable in the background, and never copied to another phone.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secrets = {
  read: name => SecureStore.getItemAsync(name, options),
  save: (name, value) => SecureStore.setItemAsync(name, value, options),
  remove: name => SecureStore.deleteItemAsync(name, options),
};
