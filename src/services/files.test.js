import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { files } from './files';

const mockUris = new Set();

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// As in the library, `create` throws if the entry is present, and `delete` and `list` if it is absent.
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return mockUris.has(this.uri);
    }
    get parentUri() {
      return this.uri.slice(0, this.uri.lastIndexOf('/'));
    }
    create({ idempotent, intermediates, overwrite } = {}) {
      if (this.exists && !idempotent && !overwrite) throw new Error(`${this.uri} exists`);
      if (intermediates) mockUris.add(this.parentUri);
      mockUris.add(this.uri);
    }
    write() {}
    list() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      return [...mockUris]
        .map((uri) => new Entry(uri))
        .filter(({ parentUri }) => parentUri === this.uri);
    }
    delete() {
      [this, ...this.list()].forEach(({ uri }) => mockUris.delete(uri));
    }
    async move(destination) {
      if (!mockUris.has(destination.parentUri)) throw new Error('the destination has no directory');
      this.delete();
      destination.create();
    }
  }
  return {
    Directory: Entry,
    File: Entry,
    Paths: { cache: 'file:///cache', document: 'file:///document' },
  };
});

function savePhoto(id) {
  const temporaryUri = 'file:///cache/ImageManipulator/encoded.jpg';
  mockUris.add(temporaryUri);
  return files.savePhoto(id, temporaryUri);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockUris.clear();
});

test('shareJson shares a file URI', async () => {
  await files.shareJson('export.json', '{}');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/export.json', expect.anything());
});

test('savePhoto moves the temporary file to the document directory', async () => {
  await savePhoto('first');

  expect([...mockUris]).toEqual(['file:///document/photos', 'file:///document/photos/first.jpg']);
});

test.each([[[]], [['first', 'second']]])('listPhotoIds returns the saved IDs %j', async (ids) => {
  for (const id of ids) await savePhoto(id);

  expect(await files.listPhotoIds()).toEqual(ids);
});

test('createPhotoPart has the fields that React Native’s FormData requires', async () => {
  expect(await files.createPhotoPart('first')).toEqual({
    uri: 'file:///document/photos/first.jpg',
    name: 'first.jpg',
    type: 'image/jpeg',
  });
});

test('deletePhoto resolves for an absent photo', async () => {
  await expect(files.deletePhoto('absent')).resolves.toBeUndefined();
});

test('deleteAll deletes photos, exports and the picker’s copies', async () => {
  await savePhoto('first');
  await files.shareJson('export.json', '{}');
  mockUris.add('file:///cache/ImagePicker').add('file:///cache/ImagePicker/original.jpg');

  await files.deleteAll();

  expect([...mockUris]).toEqual([]);
});

test('deleteAll clears the caches of expo-image', async () => {
  await files.deleteAll();

  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});
