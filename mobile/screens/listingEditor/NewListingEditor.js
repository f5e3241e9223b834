import { POINTS_AWARDS } from '@curbloop/domain/points.js';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useDialog } from '../../context/DialogContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useListingEditor } from '../../hooks/hosting/useListingEditor.js';
import { useStoredValue } from '../../hooks/useStoredValue.js';
import { spacing } from '../../theme.js';
import { EMPTY_LISTING_FORM } from '../../utils/hosting/listingForm.js';
import { EditorLayout, SubmitFooter } from './EditorLayout.js';
import { STEPS } from './steps.js';

function DraftStatus({ onDiscard }) {
  const showDialog = useDialog();

  async function confirmDiscard() {
    const isConfirmed = await showDialog({
      title: 'Start over?',
      message: 'This erases everything in your draft.',
      confirmLabel: 'Erase draft',
      cancelLabel: 'Keep draft',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <View style={styles.draftStatus}>
      <AppText variant="caption" style={styles.draftCaption}>
        Draft saved on this phone
      </AppText>
      <Button label="Start over" variant="text" onPress={confirmDiscard} />
    </View>
  );
}

/** Makes Android's back button undo Next before it leaves the screen. */
function useBackToPreviousStep({ stepIndex, setStepIndex }) {
  const { backHandler } = useAdapters();
  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return;
      const subscription = backHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [backHandler, stepIndex, setStepIndex]),
  );
}

function DraftForm({ initialDraft, storeDraft, onDiscard }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const editor = useListingEditor({
    steps: STEPS,
    initialValues: initialDraft?.values ?? EMPTY_LISTING_FORM,
    initialStepIndex: initialDraft?.stepIndex,
    onSaved: () => storeDraft(null),
  });
  const { stepIndex, savedListing } = editor;
  const values = useWatch({ control: editor.form.control });
  useBackToPreviousStep(editor);

  useEffect(() => {
    if (!savedListing) storeDraft({ values, stepIndex });
  }, [values, stepIndex, savedListing, storeDraft]);

  useEffect(() => {
    if (!savedListing) return;
    showToast(
      `Listing submitted. You'll earn ${POINTS_AWARDS.listing_verified} points once it's verified.`,
    );
    navigation.popTo('HostDashboard');
  }, [savedListing, showToast, navigation]);

  const footer =
    stepIndex < STEPS.length - 1 ? (
      <Button label="Next" onPress={editor.showNextStep} />
    ) : (
      <SubmitFooter
        editor={editor}
        label="Submit for verification"
        onPress={editor.submitListing}
      />
    );

  return (
    <EditorLayout editor={editor} footer={footer}>
      {values.address !== '' && <DraftStatus onDiscard={onDiscard} />}
    </EditorLayout>
  );
}

/** Every change is stored as a draft, so leaving the screen or closing the app loses nothing. */
export function NewListingEditor() {
  const [draft, storeDraft] = useStoredValue('listingDraft');
  const [discardCount, setDiscardCount] = useState(0);
  if (draft === undefined) return null;

  return (
    <DraftForm
      key={discardCount}
      initialDraft={discardCount === 0 ? draft : null}
      storeDraft={storeDraft}
      onDiscard={() => setDiscardCount(discardCount + 1)}
    />
  );
}

const styles = StyleSheet.create({
  draftStatus: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 'auto',
    marginRight: -spacing.large,
    marginBottom: -spacing.large,
  },
  draftCaption: { flex: 1 },
});
