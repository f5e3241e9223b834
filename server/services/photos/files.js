import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { NotFoundError } from '@curbloop/domain/errors.js';
import { photoSizeSchema } from '@curbloop/domain/photos.js';

/** The first two digits of the id spread the files over 256 directories. */
function getPhotoPath({ config }, photoId, size) {
  return path.join(config.dataDirectory, 'photos', photoId.slice(0, 2), `${photoId}-${size}.jpg`);
}

/** @param {{ full: Buffer, thumbnail: Buffer }} images */
export async function writePhotoFiles(context, photoId, images) {
  await mkdir(path.dirname(getPhotoPath(context, photoId, 'full')), { recursive: true });
  await Promise.all(
    photoSizeSchema.options.map((size) =>
      writeFile(getPhotoPath(context, photoId, size), images[size], { flush: true }),
    ),
  );
}

export async function readPhotoFile(context, photoId, size) {
  try {
    return await readFile(getPhotoPath(context, photoId, size));
  } catch (error) {
    throw error.code === 'ENOENT' ? new NotFoundError('photo', photoId) : error;
  }
}

export async function deletePhotoFiles(context, photoId) {
  await Promise.all(
    photoSizeSchema.options.map((size) =>
      rm(getPhotoPath(context, photoId, size), { force: true }),
    ),
  );
}
