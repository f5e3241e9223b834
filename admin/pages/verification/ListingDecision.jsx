import { POINTS_AWARDS } from '@curbloop/domain/points.js';
import { rejectListingSchema, verifyListingSchema } from '@curbloop/domain/rentals/listings.js';
import { ActionButton } from '../../components/controls/ActionButton.jsx';
import { TextField } from '../../components/controls/TextField.jsx';

export function ListingDecision({ listing: { id, revision, title, wasVerified } }) {
  const award = wasVerified ? '' : ` and earns ${POINTS_AWARDS.listing_verified} points`;
  return (
    <>
      <ActionButton
        label="Reject"
        variant="destructive"
        title={`Reject “${title}”?`}
        description="The host can change the listing and submit it again."
        path={`/moderation/listings/${id}/reject`}
        schema={rejectListingSchema}
        defaultValues={{ revision }}
        describeSuccess={() => 'Listing rejected'}
      >
        <TextField
          name="reason"
          label="Reason"
          hint="The host reads this, so say what to change."
          rows={3}
        />
      </ActionButton>
      <ActionButton
        label="Verify"
        title={`Verify “${title}”?`}
        description={`The host can then take bookings${award}.`}
        path={`/moderation/listings/${id}/verify`}
        schema={verifyListingSchema}
        defaultValues={{ revision }}
        describeSuccess={() => 'Listing verified'}
      />
    </>
  );
}
