import * as SecureStore from 'expo-secure-store';

// Readable when iOS starts the app ahead of time on a locked phone, and left out of backups.
const ON_THIS_PHONE = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const vault = {
  read: (key) => SecureStore.getItemAsync(key),
  write: (key, value) => SecureStore.setItemAsync(key, value, ON_THIS_PHONE),
  remove: (key) => SecureStore.deleteItemAsync(key),
};
