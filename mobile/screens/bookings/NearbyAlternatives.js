import { createBboxAround } from '@curbloop/domain/map/geometry.js';
import {
  calculateDurationMinutes,
  roundUpToDuration,
  roundUpToStartStep,
} from '@curbloop/domain/rentals/bookingRules.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { BookingNotices } from '../../components/bookings/BookingNotices.js';
import { RentalRow } from '../../components/bookings/RentalRow.js';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { Rows } from '../../components/layout/Rows.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { Section } from '../../components/layout/Section.js';
import { useRentalSearchQuery } from '../../hooks/bookings/useRentals.js';
import { formatDuration } from '../../utils/format.js';

const SEARCH_RADIUS_METERS = 1500;
const MAX_ALTERNATIVE_COUNT = 5;

/** Other driveways near `position` that are free for what remains of a disputed booking. */
export function NearbyAlternatives({ booking, position }) {
  const navigation = useNavigation();
  const remainder = { start: roundUpToStartStep(booking.dispute.createdAt), end: booking.end };
  const durationMinutes = roundUpToDuration(calculateDurationMinutes(remainder));
  const bbox = createBboxAround(position, SEARCH_RADIUS_METERS);
  const searchQuery = useRentalSearchQuery(bbox, { isNow: true, durationMinutes });

  function renderListings(listings) {
    const alternatives = listings.filter(({ id }) => id !== booking.listingId);
    if (alternatives.length === 0) return <AppText>No other driveway is available nearby.</AppText>;
    return (
      <Rows>
        {alternatives.slice(0, MAX_ALTERNATIVE_COUNT).map((listing) => (
          <RentalRow
            key={listing.id}
            listing={listing}
            onPress={() =>
              navigation.navigate('Rental', { listingId: listing.id, durationMinutes })
            }
          />
        ))}
      </Rows>
    );
  }

  const footer = (
    <Button
      label="Street spots and car parks"
      variant="secondary"
      onPress={() => navigation.navigate('FindParking', { destination: position, durationMinutes })}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <BookingNotices booking={booking} />
      <Section title="Driveways available nearby">
        <AppText variant="secondary">Now for {formatDuration(durationMinutes * MINUTE_MS)}</AppText>
        <QueryView query={searchQuery}>{renderListings}</QueryView>
      </Section>
    </ScrollScreen>
  );
}
