import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { TabStrip } from '../../components/controls/TabStrip.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { STEPS } from './steps.js';

const STEP_LABELS = STEPS.map((step) => step.label);

export function SubmitFooter({ editor, label, onPress }) {
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? <ErrorNotice error={editor.saveError} /> : <OfflineNotice action="send this" />}
      <Button label={label} disabled={!isOnline} isLoading={editor.isSaving} onPress={onPress} />
    </>
  );
}

/**
 * The step tabs and the current step. `notice` goes above its fields and `children` below them.
 *
 * @param {object} props.editor The result of `useListingEditor`.
 */
export function EditorLayout({ editor, notice, footer, children }) {
  const { heading, Fields } = STEPS[editor.stepIndex];
  return (
    <>
      <TabStrip
        labels={STEP_LABELS}
        selectedIndex={editor.stepIndex}
        onSelect={editor.setStepIndex}
      />
      <ScrollScreen key={editor.stepIndex} footer={footer}>
        {notice}
        <AppText role="heading" variant="title">
          {heading}
        </AppText>
        <Fields control={editor.form.control} photoQueue={editor.photoQueue} />
        {children}
      </ScrollScreen>
    </>
  );
}
