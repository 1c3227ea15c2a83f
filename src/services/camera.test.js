import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { camera } from './camera';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED_URI = 'file:///cache/ImagePicker/original.heic';
const ENCODED_URI = 'file:///cache/ImageManipulator/encoded.jpg';
const PICKER_RESULT = { canceled: false, assets: [{ uri: PICKED_URI, width: 4032, height: 3024 }] };

const image = { saveAsync: jest.fn(async () => ({ uri: ENCODED_URI })), release: jest.fn() };
const context = {
  resize: jest.fn(() => context),
  renderAsync: jest.fn(async () => image),
  release: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);
});

describe.each(['takePhoto', 'pickPhoto', 'getPendingPhoto'])('%s', (methodName) => {
  test('returns a resized, re-encoded JPEG', async () => {
    expect(await camera[methodName]()).toBe(ENCODED_URI);
    expect(context.resize).toHaveBeenCalledWith({ width: 1024 });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('deletes the picker’s copy', async () => {
    await camera[methodName]();

    expect(mockDeleteFile.mock.calls).toEqual([[PICKED_URI]]);
  });
});

test('the picker’s copy is deleted when decoding fails', async () => {
  context.renderAsync.mockRejectedValueOnce(new Error('decoding failed'));

  await expect(camera.pickPhoto()).rejects.toThrow('decoding failed');

  expect(mockDeleteFile).toHaveBeenCalledWith(PICKED_URI);
});

test('a denied permission rejects with camera_denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(camera.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});

test('a cancelled picker returns null', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.pickPhoto()).toBeNull();
});

test.each([null, { code: 'ERR_FAILED', message: 'failed' }])(
  'the pending result %j returns null',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await camera.getPendingPhoto()).toBeNull();
  },
);
