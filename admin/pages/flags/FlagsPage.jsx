import { DELETED_DISPLAY_NAME } from '@curbloop/domain/accountDeletion.js';
import { Page } from '../../components/layout/Page.jsx';
import { ReviewQueue } from '../../components/layout/ReviewQueue.jsx';
import { formatCount } from '../../utils/format.js';
import { TARGET_LABELS } from '../../utils/labels.js';
import { CaseReview } from './CaseReview.jsx';

function summarizeCase({ targetType, flagCount, flaggedText, authorName, createdAt }) {
  return {
    title: `${TARGET_LABELS[targetType]} · ${formatCount(flagCount, 'flag')}`,
    detail: flaggedText.replaceAll('\n', ' · ') || `By ${authorName ?? DELETED_DISPLAY_NAME}`,
    time: createdAt,
  };
}

export function FlagsPage() {
  return (
    <Page title="Flagged content" description="What users have flagged, oldest first.">
      <ReviewQueue
        apiPath="/moderation/cases"
        pagePath="/flags"
        emptyMessage="Flagged reports, Parking Info, listings and Switch Offers appear here."
        summarizeItem={summarizeCase}
      >
        {({ id }) => <CaseReview caseId={id} />}
      </ReviewQueue>
    </Page>
  );
}
