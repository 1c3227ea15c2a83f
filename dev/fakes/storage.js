/**
 * In-memory storage. Tests read and replace stored text through `items`.
 * @returns {import('services/storage').StorageService & { items: Map<string, string> }}
 */
export function createFakeStorage(entries = []) {
  const items = new Map(entries);
  return {
    items,
    listKeys: async () => [...items.keys()],
    readItem: async (key) => items.get(key) ?? null,
    async writeItem(key, text) {
      items.set(key, text);
    },
    async removeItems(keys) {
      keys.forEach((key) => items.delete(key));
    },
  };
}
