import { createStore, delMany, get, keys, set } from 'idb-keyval';

const itemStore = createStore('midstride-storage', 'items');

/**
 * IndexedDB, because localStorage cannot hold five years of records.
 * @type {import('services/storage').StorageService}
 */
export const browserStorage = {
  listKeys: () => keys(itemStore),
  readItem: async (key) => (await get(key, itemStore)) ?? null,
  writeItem: (key, text) => set(key, text, itemStore),
  removeItems: (itemKeys) => delMany(itemKeys, itemStore),
};
