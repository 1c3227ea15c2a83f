import { ServiceError } from 'utils/errors';

/**
 * A camera that follows the `cameraPermission` switch. The dev value `pendingPhotoUri` is a photo
 * that arrived after Android destroyed the activity.
 * @returns {import('services/camera').CameraService}
 */
export function createFakeCamera({
  devState,
  takePhoto = async () => 'file:///cache/camera.jpg',
  pickPhoto = async () => 'file:///cache/library.jpg',
}) {
  return {
    async takePhoto() {
      if (devState.getValues().cameraPermission === 'denied') {
        throw new ServiceError('camera_denied', 'the cameraPermission switch is denied');
      }
      return takePhoto();
    },
    pickPhoto,
    async getPendingPhoto() {
      const { pendingPhotoUri = null } = devState.getValues();
      if (pendingPhotoUri) await devState.setValues({ pendingPhotoUri: null });
      return pendingPhotoUri;
    },
  };
}
