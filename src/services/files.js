import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * @typedef {object} FileService
 * @property {(fileName: string, json: string) => Promise<void>} shareJson
 *   Writes a file and opens the share sheet. Also resolves when the sheet is cancelled.
 * @property {() => Promise<void>} deleteAll Deletes every file that the app has written.
 */

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** @type {FileService} */
export const files = {
  async shareJson(fileName, json) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async deleteAll() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
