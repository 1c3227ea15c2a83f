import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * @typedef {object} StorageService
 * @property {() => Promise<string[]>} listKeys
 * @property {(key: string) => Promise<string | null>} readItem
 * @property {(key: string, text: string) => Promise<void>} writeItem
 * @property {(keys: string[]) => Promise<void>} removeItems
 */

// Libraries share AsyncStorage with the app, so the app's keys have their own namespace.
const KEY_PREFIX = 'midstride/';

/** @type {StorageService} */
export const storage = {
  async listKeys() {
    const keys = await AsyncStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length));
  },
  readItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  writeItem: (key, text) => AsyncStorage.setItem(KEY_PREFIX + key, text),
  removeItems: (keys) => AsyncStorage.multiRemove(keys.map((key) => KEY_PREFIX + key)),
};
