import { DISPUTE_REASON_LABELS } from '@curbloop/domain/rentals/disputes.js';
import { Page } from '../../components/layout/Page.jsx';
import { ReviewQueue } from '../../components/layout/ReviewQueue.jsx';
import { DisputeReview } from './DisputeReview.jsx';

function summarizeDispute({ listingTitle, reason, createdAt }) {
  return { title: listingTitle, detail: DISPUTE_REASON_LABELS[reason], time: createdAt };
}

export function DisputesPage() {
  return (
    <Page
      title="Disputes"
      description="Drivers who could not park. The host's payout waits for your decision."
    >
      <ReviewQueue
        apiPath="/moderation/disputes"
        pagePath="/disputes"
        emptyMessage="A driver's “Can't park here” appears here, with their photo."
        summarizeItem={summarizeDispute}
      >
        {(dispute) => <DisputeReview dispute={dispute} />}
      </ReviewQueue>
    </Page>
  );
}
