import { Page } from '../../components/layout/Page.jsx';
import { ReviewQueue } from '../../components/layout/ReviewQueue.jsx';
import { ListingReview } from './ListingReview.jsx';

function summarizeListing({ title, address, submittedAt }) {
  return { title, detail: address, time: submittedAt };
}

export function VerificationPage() {
  return (
    <Page title="Verification" description="Drivers can find a listing only once it is verified.">
      <ReviewQueue
        apiPath="/moderation/listings"
        pagePath="/verification"
        emptyMessage="New and changed listings appear here."
        summarizeItem={summarizeListing}
      >
        {(listing) => <ListingReview key={listing.revision} listing={listing} />}
      </ReviewQueue>
    </Page>
  );
}
