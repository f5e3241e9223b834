import { MAX_LISTING_PHOTOS } from '@curbloop/domain/rentals/listings.js';
import { useEffect, useState } from 'react';
import { createListingFormSchema } from '../../utils/hosting/listingForm.js';
import { usePhotoQueue } from '../photos/usePhotoQueue.js';
import { useConfig } from '../useConfig.js';
import { useSchemaForm } from '../useSchemaForm.js';
import { useHostTerms, useSaveListing } from './useHostListings.js';

/**
 * The form, photo queue, current step and save request of the listing editor.
 *
 * @param {{ fieldNames: string[] }[]} options.steps
 * @param {string} [options.listingId] Absent for a new listing.
 * @param {() => void} [options.onSaved] Runs even if the host has left the screen by then.
 */
export function useListingEditor({
  steps,
  listingId,
  initialValues,
  initialStepIndex = 0,
  onSaved,
}) {
  const schema = createListingFormSchema(
    useConfig().currency,
    useHostTerms()?.minPricePerHourCents,
  );
  const form = useSchemaForm(schema, initialValues);
  const photoQueue = usePhotoQueue({
    maxCount: MAX_LISTING_PHOTOS,
    initialPhotos: initialValues.photos,
  });
  const saving = useSaveListing(listingId, onSaved);
  const [stepIndex, setStepIndex] = useState(initialStepIndex);
  const { setValue, clearErrors } = form;

  useEffect(() => {
    setValue('photos', photoQueue.photos, { shouldDirty: true });
    clearErrors('photos');
  }, [photoQueue.photos, setValue, clearErrors]);

  function showFirstStepWith(names) {
    setStepIndex(steps.findIndex((step) => step.fieldNames.some((name) => names.includes(name))));
  }

  async function showNextStep() {
    const { fieldNames } = steps[stepIndex];
    // Only a touched field is validated again as the host corrects it.
    fieldNames.forEach((name) => setValue(name, form.getValues(name), { shouldTouch: true }));
    if (await form.trigger(fieldNames, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  /** The server deletes the photos of a draft that is more than a day old. */
  function uploadExpiredPhotos(error) {
    const expiredPhotos = photoQueue.photos.filter((photo) =>
      error.details?.missingPhotoIds?.includes(photo.photoId),
    );
    expiredPhotos.forEach(photoQueue.uploadPhoto);
  }

  /** @param {(body: object) => Promise<boolean>} [confirmSave] Can stop the request. */
  function submitListing(confirmSave = async () => true) {
    async function saveValidBody(body) {
      if (!photoQueue.isUploaded) {
        form.setError('photos', { message: 'Wait until your photos have uploaded.' });
        showFirstStepWith(['photos']);
      } else if (await confirmSave(body)) {
        saving.mutate(body, { onError: uploadExpiredPhotos });
      }
    }
    return form.handleSubmit(saveValidBody, (errors) => showFirstStepWith(Object.keys(errors)))();
  }

  return {
    form,
    photoQueue,
    stepIndex,
    setStepIndex,
    showNextStep,
    submitListing,
    isSaving: saving.isPending,
    savedListing: saving.data,
    saveError: saving.error?.details?.missingPhotoIds ? { code: 'photos_expired' } : saving.error,
  };
}
