import {
  MAX_PARKING_INFO_LENGTH,
  MAX_PARKING_INFO_PHOTOS,
  PARKING_INFO_CATEGORY_LABELS,
  parkingInfoFormSchema,
} from '@curbloop/domain/community/parkingInfo.js';
import { useWatch } from 'react-hook-form';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ChipGroup } from '../../components/controls/ChipGroup.js';
import { Field } from '../../components/controls/Field.js';
import { FormTextField } from '../../components/controls/TextField.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { PinPicker } from '../../components/map/PinPicker.js';
import { usePhotoQueue } from '../../hooks/photos/usePhotoQueue.js';
import { useReverseGeocodeQuery } from '../../hooks/search/useReverseGeocode.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { CATEGORY_ICONS, CATEGORY_PROMPTS } from '../../utils/community/parkingInfoCategories.js';
import { PhotoField } from '../photos/PhotoField.js';

const CATEGORY_OPTIONS = Object.entries(PARKING_INFO_CATEGORY_LABELS).map(([value, label]) => ({
  value,
  label,
  icon: CATEGORY_ICONS[value],
}));

/**
 * @param {object} props.saveItem The mutation that receives the form's values.
 * @param {{ code: string }} [props.knownRefusal] An error to show before the user writes anything.
 * @param {boolean} props.isFinished Lets the screen close without the discard question.
 */
export function ParkingInfoForm({
  initialValues,
  submitLabel,
  saveItem,
  knownRefusal,
  isFinished,
  children,
}) {
  const { photoIds: initialPhotoIds, ...defaultValues } = initialValues;
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit, setValue } = useSchemaForm(
    parkingInfoFormSchema,
    defaultValues,
  );
  const { lat, lng, category, text } = useWatch({ control });
  const { data: address } = useReverseGeocodeQuery({ lat, lng });
  const photoQueue = usePhotoQueue({
    maxCount: MAX_PARKING_INFO_PHOTOS,
    initialPhotos: initialPhotoIds.map((photoId) => ({ key: photoId, photoId })),
  });
  const { photoIds, isUploaded } = photoQueue;
  const arePhotosChanged = !isUploaded || photoIds.join() !== initialPhotoIds.join();

  useDiscardGuard((formState.isDirty || arePhotosChanged) && !isFinished);

  function changeField(name, value) {
    setValue(name, value, { shouldDirty: true });
  }

  function movePin(position) {
    changeField('lat', position.lat);
    changeField('lng', position.lng);
  }

  const footer = (
    <>
      {isOnline ? (
        <ErrorNotice error={saveItem.error ?? knownRefusal} />
      ) : (
        <OfflineNotice action="save" />
      )}
      <AppText variant="caption" isCentered numberOfLines={1}>
        {address ? `Pinned near ${address.label}` : 'Check the pin at the end of this form'}
      </AppText>
      <Button
        label={submitLabel}
        disabled={!isOnline || !isUploaded}
        isLoading={saveItem.isPending}
        onPress={handleSubmit((values) => saveItem.mutate({ ...values, photoIds }))}
      />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <Field label="What is it?">
        <ChipGroup
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={(value) => changeField('category', value)}
        />
      </Field>
      <FormTextField
        multiline
        control={control}
        name="text"
        label="What should drivers know?"
        placeholder={CATEGORY_PROMPTS[category]}
        hint={`${[...text.trim()].length} of ${MAX_PARKING_INFO_LENGTH} characters. Shown without your name.`}
      />
      <PhotoField
        queue={photoQueue}
        label="Photos (optional)"
        hint={`Up to ${MAX_PARKING_INFO_PHOTOS}. Keep people and number plates out of the picture.`}
      />
      {/* Last, because a drag that starts on the map moves the pin instead of scrolling. */}
      <Field label="Where is it?">
        <PinPicker value={{ lat, lng }} caption="Drag the map to place it" onChange={movePin} />
      </Field>
      {children}
    </ScrollScreen>
  );
}
