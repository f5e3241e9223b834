import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useHttpClient } from '../../context/ApiContext.js';
import { AppError } from '../../utils/AppError.js';
import { convertPhoto } from '../../utils/photoPicker.js';

/**
 * @typedef {object} QueuedPhoto Plain JSON, so that a draft can store it.
 * @property {string} key
 * @property {string} [uri] The converted file on this phone.
 * @property {string} [photoId] Set once the server has the photo.
 * @property {string} [errorCode] Set while the photo waits for Retry.
 */

/** An upload that was in progress when the app closed has to be retried. */
function restorePhoto(photo) {
  return photo.photoId ? photo : { ...photo, errorCode: 'upload_interrupted' };
}

/**
 * The photos of one form, with their uploads. Pass the result to `PhotoField`.
 *
 * @param {QueuedPhoto[]} [options.initialPhotos]
 */
export function usePhotoQueue({ maxCount, initialPhotos = [] }) {
  const httpClient = useHttpClient();
  const { createPhotoFile } = useAdapters();
  const [photos, setPhotos] = useState(() => initialPhotos.map(restorePhoto));
  const lastUploadRef = useRef(Promise.resolve());
  const remainingCount = maxCount - photos.length;

  function replacePhoto(newPhoto) {
    setPhotos((current) => current.map((photo) => (photo.key === newPhoto.key ? newPhoto : photo)));
  }

  async function postPhoto(uri) {
    const file = uri && (await createPhotoFile(uri));
    // The system can clear the cache under a stored draft.
    if (!file?.size) {
      throw new AppError({ code: 'photo_missing', message: `the file ${uri} is missing or empty` });
    }
    const form = new FormData();
    form.append('photo', file);
    return httpClient.post('/media', form);
  }

  function uploadPhoto({ key, uri }) {
    replacePhoto({ key, uri });
    // Uploads that share a slow connection would all reach the request timeout, so they take turns.
    lastUploadRef.current = lastUploadRef.current
      .then(() => postPhoto(uri))
      .then(({ id }) => replacePhoto({ key, uri, photoId: id }))
      .catch((error) => replacePhoto({ key, uri, errorCode: error.code ?? 'upload_interrupted' }));
  }

  const picking = useMutation({
    async mutationFn({ pickUris }) {
      for (const pickedUri of await pickUris(remainingCount)) {
        const uri = await convertPhoto(pickedUri);
        const photo = { key: uri, uri };
        setPhotos((current) => [...current, photo]);
        uploadPhoto(photo);
      }
    },
  });

  return {
    photos,
    photoIds: photos.map((photo) => photo.photoId).filter(Boolean),
    // A picked photo is not in `photos` until it has been converted.
    isUploaded: !picking.isPending && photos.every((photo) => photo.photoId),
    remainingCount,
    picking,
    uploadPhoto,
    removePhoto({ key }) {
      setPhotos((current) => current.filter((photo) => photo.key !== key));
    },
    movePhotoToFront({ key }) {
      setPhotos((current) => [
        ...current.filter((photo) => photo.key === key),
        ...current.filter((photo) => photo.key !== key),
      ]);
    },
  };
}
