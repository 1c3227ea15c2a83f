import * as SecureStore from 'expo-secure-store';

/**
 * @typedef {object} TokenStore
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} clearToken
 */

const TOKEN_KEY = 'sessionToken';
// Readable while the phone is locked, so that a sync in progress can finish.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** @type {TokenStore} */
export const tokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
