import { createDisputeSchema, DISPUTE_REASON_LABELS } from '@curbloop/domain/rentals/disputes.js';
import { useController } from 'react-hook-form';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { Field } from '../../components/controls/Field.js';
import { RadioList } from '../../components/controls/RadioList.js';
import { FormTextField } from '../../components/controls/TextField.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { useOpenDispute } from '../../hooks/bookings/useBookingActions.js';
import { usePhotoQueue } from '../../hooks/photos/usePhotoQueue.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { PhotoField } from '../photos/PhotoField.js';

const formSchema = createDisputeSchema.omit({ photoId: true });
const REASON_OPTIONS = Object.entries(DISPUTE_REASON_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export function DisputeForm({ bookingId }) {
  const isOnline = useIsOnline();
  const dispute = useOpenDispute(bookingId);
  const photoQueue = usePhotoQueue({ maxCount: 1 });
  const { control, formState, handleSubmit } = useSchemaForm(formSchema, {
    reason: 'occupied',
    note: '',
  });
  const { field: reasonField } = useController({ control, name: 'reason' });
  const hasPhoto = photoQueue.photos.length > 0;
  useDiscardGuard(formState.isDirty || hasPhoto);

  function sendDispute(values) {
    if (hasPhoto) dispute.mutate({ ...values, photoId: photoQueue.photoIds[0] });
  }

  const footer = (
    <>
      {isOnline ? <ErrorNotice error={dispute.error} /> : <OfflineNotice action="send this" />}
      <AppText variant="caption" isCentered>
        An approved report gets a full refund.
      </AppText>
      <Button
        label="Send and find another spot"
        disabled={!isOnline || !photoQueue.isUploaded}
        isLoading={dispute.isPending}
        onPress={handleSubmit(sendDispute)}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <Field label="What is wrong?">
        <RadioList
          label="What is wrong?"
          options={REASON_OPTIONS}
          value={reasonField.value}
          onChange={reasonField.onChange}
        />
      </Field>
      <PhotoField
        queue={photoQueue}
        label="Photo"
        hint="Stop somewhere safe first. The host sees your photo and note."
        error={
          formState.isSubmitted && !hasPhoto ? 'Add a photo that shows the problem.' : undefined
        }
      />
      <FormTextField control={control} name="note" label="Anything else? (optional)" multiline />
    </ScrollScreen>
  );
}
