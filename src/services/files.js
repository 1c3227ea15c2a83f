import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

/**
 * A photo is addressed by its draft's `id`, because the path of the iOS app container can change.
 * @typedef {object} FileService
 * @property {(fileName: string, json: string) => Promise<void>} shareJson
 *   Writes a file and opens the share sheet. Also resolves when the sheet is cancelled.
 * @property {(id: string, temporaryUri: string) => Promise<void>} savePhoto
 *   Moves a result of the camera service to permanent storage.
 * @property {() => Promise<string[]>} listPhotoIds
 * @property {(id: string) => Promise<{ uri: string }>} getPhotoSource An expo-image source.
 * @property {(id: string) => Promise<object>} createPhotoPart The argument of `api.estimateMeal`.
 * @property {(id: string) => Promise<void>} deletePhoto Also resolves when the photo is absent.
 * @property {() => Promise<void>} deleteAll Deletes every file that the app has written or cached.
 */

const PHOTO_EXTENSION = '.jpg';
const EXPORT_DIRECTORY_NAME = 'exports';
// The two libraries' directories keep a photo if the process is killed while converting it.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator'];

const getPhotoDirectory = () => new Directory(Paths.document, 'photos');
const getPhotoFile = (id) => new File(getPhotoDirectory(), `${id}${PHOTO_EXTENSION}`);

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** @type {FileService} */
export const files = {
  async shareJson(fileName, json) {
    const file = new File(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async savePhoto(id, temporaryUri) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getPhotoFile(id));
  },

  async listPhotoIds() {
    const directory = getPhotoDirectory();
    if (!directory.exists) return [];
    return directory.list().map(({ name }) => name.replace(PHOTO_EXTENSION, ''));
  },

  getPhotoSource: async (id) => ({ uri: getPhotoFile(id).uri }),

  async createPhotoPart(id) {
    const { uri, name } = getPhotoFile(id);
    return { uri, name, type: 'image/jpeg' };
  },

  deletePhoto: async (id) => deleteIfPresent(getPhotoFile(id)),

  async deleteAll() {
    deleteIfPresent(getPhotoDirectory());
    CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
