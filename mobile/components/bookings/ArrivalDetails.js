import { isRefundable } from '@curbloop/domain/rentals/bookingRules.js';
import { formatLocalDeadline } from '../../utils/localTime.js';
import { AppText } from '../content/AppText.js';
import { Notice } from '../feedback/Notice.js';
import { Section } from '../layout/Section.js';
import { MapThumbnail } from '../map/MapThumbnail.js';
import { PinMarker } from '../map/PinMarker.js';
import { PhotoStrip } from '../photos/PhotoStrip.js';

function Instructions({ booking, nowMs }) {
  if (booking.instructions !== null) {
    return (
      <AppText selectable>
        {booking.instructions || 'The host has no special instructions.'}
      </AppText>
    );
  }
  const message = isRefundable(booking, nowMs)
    ? `Shown when free cancellation ends, at ${formatLocalDeadline(booking.localRefundDeadline, nowMs)}.`
    : 'The instructions are ready, and load as soon as you have a connection.';
  return <Notice tone="neutral" icon="lock-closed-outline" message={message} />;
}

/** What a driver needs in order to find and use the spot of a booking that is in effect. */
export function ArrivalDetails({ booking, nowMs }) {
  const { address, lat, lng, photoIds, rules } = booking;
  return (
    <>
      <Section title="Address">
        <AppText selectable variant="title">
          {address}
        </AppText>
      </Section>
      <Section title="Instructions">
        <Instructions booking={booking} nowMs={nowMs} />
        <MapThumbnail center={{ lat, lng }}>
          <PinMarker kind="driveway" lat={lat} lng={lng} label="Your spot" />
        </MapThumbnail>
        <PhotoStrip photoIds={photoIds} />
      </Section>
      {rules !== '' && (
        <Section title="Rules">
          <AppText>{rules}</AppText>
        </Section>
      )}
    </>
  );
}
