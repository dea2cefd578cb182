import * as SecureStore from 'expo-secure-store';

export interface SecureStorage {
  read: (key: string) => Promise<string | null>;
  write: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

// Left out of backups, so nothing here can be restored onto another phone.
const THIS_DEVICE = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  read: key => SecureStore.getItemAsync(key, THIS_DEVICE),
  write: (key, value) => SecureStore.setItemAsync(key, value, THIS_DEVICE),
  remove: key => SecureStore.deleteItemAsync(key, THIS_DEVICE),
};
