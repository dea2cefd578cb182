import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStorage } from './secure-storage';

/** A browser has no keychain: this holds the session's token, and never the credential. */
export const secureStorage: SecureStorage = {
  read: key => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: key => AsyncStorage.removeItem(key),
};
