import { tokenStore } from './tokenStore';

// Only the native module is replaced, so the library's own key and value checks run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

beforeEach(() => tokenStore.setToken('header.payload.signature'));

test('returns the stored token', async () => {
  expect(await tokenStore.getToken()).toBe('header.payload.signature');
});

test('returns null after the token is cleared', async () => {
  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});
