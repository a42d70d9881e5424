import type { CameraCapturedPicture, CameraView } from 'expo-camera';

const RETRY_DELAY_MS = 100;
const MAX_RETRIES = 50;

const isNotReadyError = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY';

/** Retries while the camera has no frame, because a browser calls `onCameraReady` before the first one. */
export async function takePicture(
  camera: CameraView,
  retriesLeft = MAX_RETRIES,
): Promise<CameraCapturedPicture> {
  try {
    return await camera.takePictureAsync({ shutterSound: false });
  } catch (error) {
    if (!isNotReadyError(error) || retriesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return takePicture(camera, retriesLeft - 1);
  }
}
