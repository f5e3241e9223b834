import { MAX_PHOTO_EDGE_PIXELS } from '@curbloop/domain/photos.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from './AppError.js';

const JPEG_QUALITY = 0.8;

function listAssetUris({ canceled, assets }) {
  return canceled ? [] : assets.map((asset) => asset.uri);
}

/** @returns {Promise<string[]>} The URI of the photo, or none if the user cancels. */
export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) {
    throw new AppError({ code: 'camera_denied', message: 'the camera permission is not granted' });
  }
  return listAssetUris(await launchCameraAsync());
}

/** The system's picker needs no permission. Some Android pickers ignore `selectionLimit`. */
export async function choosePhotos(maxCount) {
  const result = await launchImageLibraryAsync({
    allowsMultipleSelection: maxCount > 1,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
  return listAssetUris(result).slice(0, maxCount);
}

/** Saves an upright JPEG of at most `MAX_PHOTO_EDGE_PIXELS` to the cache, and returns its URI. */
export async function convertPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size from before rotation, or none, so the decoded image is measured.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  context.resize({ [longEdge]: Math.min(original[longEdge], MAX_PHOTO_EDGE_PIXELS) });
  const resized = await context.renderAsync();
  const file = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded camera photo holds tens of megabytes of native memory.
  [original, resized, context].forEach((sharedObject) => sharedObject.release());
  return file.uri;
}
