import {
  MAX_REPORTED_SPACES,
  MAX_REWARDED_REPORTS_PER_DAY,
  REPORT_LIFETIME_MS,
  reportFormSchema,
} from '@curbloop/domain/map/reports.js';
import { useController } from 'react-hook-form';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { Stepper } from '../../components/controls/Stepper.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { Sheet } from '../../components/layout/Sheet.js';
import { ReportTypePicker } from '../../components/reports/ReportTypePicker.js';
import { useToast } from '../../context/ToastContext.js';
import { usePostReport } from '../../hooks/map/usePostReport.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { formatDuration } from '../../utils/format.js';

function describeReward({ pointsEarned, dailyLimitReached }) {
  if (pointsEarned > 0) return `Report posted. +${pointsEarned} points`;
  if (dailyLimitReached) {
    return `Report posted. Only your first ${MAX_REWARDED_REPORTS_PER_DAY} empty spots each day earn points.`;
  }
  return 'Report posted. Thanks for helping other drivers!';
}

export function ReportSheet({ onClose }) {
  const showToast = useToast();
  const isOnline = useIsOnline();
  const postReport = usePostReport();
  const { control, handleSubmit } = useSchemaForm(reportFormSchema, {
    type: 'empty',
    spaces: null,
  });
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { value: spaces, onChange: setSpaces } = useController({ control, name: 'spaces' }).field;

  function selectType(newType) {
    setType(newType);
    if (newType === 'full') setSpaces(null);
  }

  function handlePosted(report) {
    if (!report) return;
    showToast(describeReward(report));
    onClose();
  }

  return (
    <Sheet title="How's parking here?" onClose={onClose}>
      <ReportTypePicker value={type} onChange={selectType} />
      {type !== 'full' && (
        <Stepper
          label="Free spaces"
          value={spaces ?? 0}
          valueText={spaces ?? 'Not sure'}
          min={0}
          max={MAX_REPORTED_SPACES}
          onChange={(count) => setSpaces(count || null)}
        />
      )}
      {isOnline ? <ErrorNotice error={postReport.error} /> : <OfflineNotice action="post" />}
      <Button
        label="Post report"
        disabled={!isOnline}
        isLoading={postReport.isPending}
        onPress={handleSubmit((values) => postReport.mutate(values, { onSuccess: handlePosted }))}
      />
      <AppText variant="caption" isCentered>
        Shown for {formatDuration(REPORT_LIFETIME_MS)}, without your name.
      </AppText>
    </Sheet>
  );
}
