/** In-memory files. Tests read them through `contentsByName`. */
export function createFakeFiles() {
  const contentsByName = new Map();
  return {
    contentsByName,
    async shareJson(fileName, json) {
      contentsByName.set(fileName, json);
    },
    deleteAll: async () => contentsByName.clear(),
  };
}
