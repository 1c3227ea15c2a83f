import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const photoStore = createStore('midstride-photos', 'photos');

/**
 * A download takes the role of the share sheet. Photos are data URIs in IndexedDB.
 * @type {import('services/files').FileService}
 */
export const browserFiles = {
  async shareJson(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },

  savePhoto: (id, dataUri) => set(id, dataUri, photoStore),
  listPhotoIds: () => keys(photoStore),
  getPhotoSource: async (id) => ({ uri: await get(id, photoStore) }),

  async createPhotoPart(id) {
    const response = await fetch(await get(id, photoStore));
    return response.blob();
  },

  deletePhoto: (id) => del(id, photoStore),
  deleteAll: () => clear(photoStore),
};
