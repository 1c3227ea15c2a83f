/**
 * In-memory files. Tests read exports through `contentsByName`.
 * @returns {import('services/files').FileService & { contentsByName: Map<string, string> }}
 */
export function createFakeFiles() {
  const contentsByName = new Map();
  const photoUrisById = new Map();
  const getPhotoSource = async (id) => ({ uri: photoUrisById.get(id) });

  return {
    contentsByName,
    async shareJson(fileName, json) {
      contentsByName.set(fileName, json);
    },
    async savePhoto(id, temporaryUri) {
      photoUrisById.set(id, temporaryUri);
    },
    listPhotoIds: async () => [...photoUrisById.keys()],
    getPhotoSource,
    createPhotoPart: getPhotoSource,
    async deletePhoto(id) {
      photoUrisById.delete(id);
    },
    async deleteAll() {
      contentsByName.clear();
      photoUrisById.clear();
    },
  };
}
