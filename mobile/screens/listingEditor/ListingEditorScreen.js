import { QueryView } from '../../components/feedback/QueryView.js';
import { useEditableListingQuery } from '../../hooks/hosting/useHostListings.js';
import { ExistingListingForm } from './ExistingListingForm.js';
import { NewListingEditor } from './NewListingEditor.js';

function ExistingListingEditor({ listingId }) {
  const query = useEditableListingQuery(listingId);
  return (
    <QueryView query={query}>{(listing) => <ExistingListingForm listing={listing} />}</QueryView>
  );
}

export function ListingEditorScreen({ route }) {
  const listingId = route.params?.listingId;
  return listingId ? <ExistingListingEditor listingId={listingId} /> : <NewListingEditor />;
}
