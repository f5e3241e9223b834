import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// The output directories of expo-image-picker and expo-image-manipulator, on both platforms.
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** Deletes the app's copies of the photos that the user has picked, taken or viewed. */
export async function clearPhotoCache() {
  for (const name of PHOTO_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Image.clearDiskCache();
}
