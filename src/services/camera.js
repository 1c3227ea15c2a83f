import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { ServiceError } from 'utils/errors';

/**
 * Each method resolves with the URI of a temporary JPEG without metadata, for `files.savePhoto`,
 * or with null when there is no photo.
 * @typedef {object} CameraService
 * @property {() => Promise<string | null>} takePhoto
 *   Rejects with the ServiceError code `camera_denied` without the permission.
 * @property {() => Promise<string | null>} pickPhoto The system picker needs no permission.
 * @property {() => Promise<string | null>} getPendingPhoto
 *   Returns, once, a photo that arrived after Android destroyed the activity.
 */

const PHOTO_WIDTH_PX = 1024;
const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS = { mediaTypes: ['images'] };

/** Re-encoding converts HEIC and drops EXIF, which the Android picker copies with its location. */
async function encodeJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.resize({ width: PHOTO_WIDTH_PX }).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    context.release();
    image?.release();
  }
}

async function convertPickerResult(result) {
  const uri = result?.assets?.[0]?.uri;
  if (!uri) return null;
  try {
    return await encodeJpeg(uri);
  } finally {
    // `uri` is the picker's cache copy, never the original in the library.
    new File(uri).delete();
  }
}

/** @type {CameraService} */
export const camera = {
  async takePhoto() {
    const { granted, status } = await requestCameraPermissionsAsync();
    if (!granted) throw new ServiceError('camera_denied', `camera permission status is ${status}`);
    return convertPickerResult(await launchCameraAsync(PICKER_OPTIONS));
  },
  pickPhoto: async () => convertPickerResult(await launchImageLibraryAsync(PICKER_OPTIONS)),
  getPendingPhoto: async () => convertPickerResult(await getPendingResultAsync()),
};
