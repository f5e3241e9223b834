import { useState } from 'react';
import { FreeTimes } from '../../components/bookings/FreeTimes.js';
import { PriceSummary } from '../../components/bookings/PriceSummary.js';
import { StayFields } from '../../components/bookings/StayFields.js';
import { Rows } from '../../components/layout/Rows.js';
import { Section } from '../../components/layout/Section.js';
import { useQuoteQuery, useStay } from '../../hooks/bookings/useStay.js';
import { BookingFooter, FreeTimesFooter } from './BookingFooter.js';
import { PointsSwitch } from './PointsSwitch.js';
import { RentalLayout } from './RentalLayout.js';
import { UnavailableRental } from './UnavailableRental.js';
import { VehicleChoice } from './VehicleChoice.js';

export function BookingForm({ listing, initialChoice }) {
  const { freeTimesQuery, choice, stay, changeStay, nowMs } = useStay(listing.id, initialChoice);
  const [applyPointsDiscount, setApplyPointsDiscount] = useState(false);
  const [vehicleId, setVehicleId] = useState();
  const request = {
    listingId: listing.id,
    start: stay?.start,
    durationMinutes: stay?.durationMinutes,
    applyPointsDiscount,
  };
  // While new free times load, `stay` is resolved against those of the previous date or duration.
  const isQuotable = Boolean(stay?.isFree) && !freeTimesQuery.isPlaceholderData;
  const quoteQuery = useQuoteQuery(request, { isEnabled: isQuotable, nowMs });

  // A driver with a paid booking can read an unpublished listing, but not its free times.
  if (freeTimesQuery.error?.code === 'not_found') return <UnavailableRental />;
  if (!stay) {
    return <RentalLayout listing={listing} footer={<FreeTimesFooter query={freeTimesQuery} />} />;
  }

  const freeTimes = freeTimesQuery.data;
  const quote = stay.isFree ? quoteQuery.data : undefined;
  const footer = (
    <BookingFooter
      // A new choice clears the refusal of the previous one.
      key={JSON.stringify(choice)}
      request={{ ...request, vehicleId }}
      stay={stay}
      quote={quote}
      quoteQuery={quoteQuery}
      isQuotable={isQuotable}
      nowMs={nowMs}
    />
  );
  return (
    <RentalLayout listing={listing} footer={footer}>
      <Section title="When">
        <StayFields
          stay={stay}
          firstDate={freeTimes.firstDate}
          lastDate={freeTimes.lastDate}
          onChange={changeStay}
        />
        <FreeTimes stay={stay} freeTimes={freeTimes} onChange={changeStay} />
      </Section>
      <Section title="Price">
        <Rows>
          <PointsSwitch
            listing={listing}
            durationMinutes={stay.durationMinutes}
            value={applyPointsDiscount}
            onChange={setApplyPointsDiscount}
          />
          {quote && <PriceSummary quote={quote} />}
        </Rows>
      </Section>
      <VehicleChoice value={vehicleId} onChange={setVehicleId} />
    </RentalLayout>
  );
}
