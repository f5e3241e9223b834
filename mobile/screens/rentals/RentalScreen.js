import { roundUpToDuration } from '@curbloop/domain/rentals/bookingRules.js';
import { Button } from '../../components/controls/Button.js';
import { Notice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { useRentalQuery } from '../../hooks/bookings/useRentals.js';
import { useConfig } from '../../hooks/useConfig.js';
import { DEFAULT_DURATION_MINUTES } from '../../utils/bookings/stay.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { BookingForm } from './BookingForm.js';
import { RentalLayout } from './RentalLayout.js';
import { UnavailableRental } from './UnavailableRental.js';

/** Parameters: `listingId`, and any fields of a `Stay` to start from. */
export function RentalScreen({ navigation, route }) {
  const { listingId, durationMinutes = DEFAULT_DURATION_MINUTES, ...arrival } = route.params;
  const { paymentsEnabled } = useConfig();
  const listingQuery = useRentalQuery(listingId);

  function renderListing(listing) {
    if (listing.isOwn) {
      const footer = (
        <Button label="Manage your listing" onPress={() => navigation.navigate('HostDashboard')} />
      );
      return <RentalLayout listing={listing} footer={footer} />;
    }
    if (!paymentsEnabled) {
      const footer = (
        <Notice tone="neutral" message={getErrorMessage({ code: 'payments_disabled' })} />
      );
      return <RentalLayout listing={listing} footer={footer} />;
    }
    const initialChoice = { ...arrival, durationMinutes: roundUpToDuration(durationMinutes) };
    return <BookingForm key={listing.id} listing={listing} initialChoice={initialChoice} />;
  }

  if (listingQuery.error?.code === 'not_found') return <UnavailableRental />;
  return <QueryView query={listingQuery}>{renderListing}</QueryView>;
}
