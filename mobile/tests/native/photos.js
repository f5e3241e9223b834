import { randomUUID } from 'node:crypto';

/** The simulated camera and photo library. */
export const camera = {};

export function resetCamera() {
  camera.isAllowed = true;
  camera.photoSize = { width: 4000, height: 3000 };
  /** Each file that the app converted, as `{ file, format, width, height }`. */
  camera.savedPhotos = [];
  /** Converted files are saved once this promise resolves. */
  camera.conversion = Promise.resolve();
}

async function pickPhoto() {
  return { canceled: false, assets: [{ uri: `file:///mock/cache/${randomUUID()}.heic` }] };
}

globalThis.expo.modules.ExponentImagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: camera.isAllowed }),
  launchCameraAsync: pickPhoto,
  launchImageLibraryAsync: pickPhoto,
};

function createImage(size) {
  return {
    ...size,
    release() {},
    async saveAsync({ format }) {
      await camera.conversion;
      const { ONE_PIXEL_PNG } = require('@curbloop/dev/fixtures/listings.js');
      const { File, Paths } = require('expo-file-system');
      const file = new File(Paths.cache, 'ImageManipulator', `${randomUUID()}.jpg`);
      file.parentDirectory.create({ idempotent: true });
      file.write(ONE_PIXEL_PNG);
      camera.savedPhotos.push({ file, format, ...size });
      return { uri: file.uri, ...size };
    },
  };
}

globalThis.expo.modules.ExpoImageManipulator = {
  manipulate() {
    let size = camera.photoSize;
    return {
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: size.width * scale, height: size.height * scale };
      },
      renderAsync: async () => createImage(size),
      release() {},
    };
  },
};
