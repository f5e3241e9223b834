import { MAX_LISTING_PHOTOS } from '@curbloop/domain/rentals/listings.js';
import { useFormState } from 'react-hook-form';
import { FormTextField } from '../../components/controls/TextField.js';
import { PhotoField } from '../photos/PhotoField.js';

export function PhotosStep({ control, photoQueue }) {
  const { errors } = useFormState({ control });
  const hints = [
    'Show the space and its entrance. Keep house numbers and plates out of the picture.',
    photoQueue.photos.length > 1 && 'Tap a photo to make it the cover.',
  ];
  return (
    <>
      <PhotoField
        hasCover
        queue={photoQueue}
        label={`Photos (${photoQueue.photos.length} of ${MAX_LISTING_PHOTOS})`}
        hint={hints.filter(Boolean).join(' ')}
        error={errors.photos?.message}
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Wide driveway near the park"
        hint="Everyone can see this, so leave out your house number."
        returnKeyType="done"
      />
    </>
  );
}
