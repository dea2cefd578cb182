import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StoredValue<Value> {
  load: () => Promise<Value | null>;
  save: (value: Value) => Promise<void>;
  clear: () => Promise<void>;
}

/** The key names the format, so that a later release can tell what it has to migrate. */
export function storageKey(name: string): string {
  return `lacre.v1.${name}`;
}

/** A JSON value that outlives the app. Secrets go to secure storage instead. */
export function storedValue<Value>(name: string): StoredValue<Value> {
  const key = storageKey(name);
  return {
    load: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null,
    save: value => AsyncStorage.setItem(key, JSON.stringify(value)),
    clear: () => AsyncStorage.removeItem(key),
  };
}
