import { isVerificationRequired } from '@curbloop/domain/rentals/listings.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { RejectionNotice } from '../../components/hosting/ListingSummary.js';
import { useDialog } from '../../context/DialogContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useListingEditor } from '../../hooks/hosting/useListingEditor.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { toFormValues } from '../../utils/hosting/listingForm.js';
import { EditorLayout, SubmitFooter } from './EditorLayout.js';
import { STEPS } from './steps.js';

export function ExistingListingForm({ listing }) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const showToast = useToast();
  const editor = useListingEditor({
    steps: STEPS,
    listingId: listing.id,
    initialValues: toFormValues(listing),
  });
  const { form, savedListing } = editor;
  useDiscardGuard(form.formState.isDirty && !savedListing);

  // As an effect, this leaves the screen after the discard guard is off.
  useEffect(() => {
    if (!savedListing) return;
    showToast(
      savedListing.status === 'pending_verification'
        ? 'Saved and sent for verification.'
        : 'Changes saved.',
    );
    navigation.goBack();
  }, [savedListing, showToast, navigation]);

  async function confirmUnpublishing(body) {
    if (listing.status !== 'verified' || !isVerificationRequired(listing, body)) return true;
    return showDialog({
      icon: 'shield-checkmark-outline',
      title: 'This needs verifying again',
      message:
        "You changed the address, pin or photos. Drivers won't see your listing until our team has checked it.",
      confirmLabel: 'Save and send',
      cancelLabel: 'Keep editing',
    });
  }

  return (
    <EditorLayout
      editor={editor}
      notice={listing.rejectionReason && <RejectionNotice reason={listing.rejectionReason} />}
      footer={
        <SubmitFooter
          editor={editor}
          label={listing.status === 'rejected' ? 'Submit again' : 'Save changes'}
          onPress={() => editor.submitListing(confirmUnpublishing)}
        />
      }
    />
  );
}
