import { isInEffect } from '@curbloop/domain/rentals/bookingRules.js';
import { isDisputable } from '@curbloop/domain/rentals/disputes.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ArrivalDetails } from '../../components/bookings/ArrivalDetails.js';
import { BookingCountdown } from '../../components/bookings/BookingCountdown.js';
import { BookingNotices } from '../../components/bookings/BookingNotices.js';
import { BookingStatusTag } from '../../components/bookings/BookingStatusTag.js';
import { BookingSummary } from '../../components/bookings/BookingSummary.js';
import { PriceSummary } from '../../components/bookings/PriceSummary.js';
import { RefundPolicy } from '../../components/bookings/RefundPolicy.js';
import { Button } from '../../components/controls/Button.js';
import { Notice, OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { Section } from '../../components/layout/Section.js';
import { useBookingQuery } from '../../hooks/bookings/useBookings.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { getCurrentStatus } from '../../utils/bookings/status.js';
import { formatLocalPeriod } from '../../utils/localTime.js';
import { PermissionPrompt } from '../notifications/PermissionPrompt.js';
import { CancelButton, ContinuePaymentButton, NavigateButton } from './BookingButtons.js';
import { ExtensionSheet } from './ExtensionSheet.js';

function BookingHeading({ booking, nowMs }) {
  return (
    <>
      <BookingSummary booking={booking} caption={formatLocalPeriod(booking, nowMs)}>
        <BookingStatusTag status={getCurrentStatus(booking, nowMs)} />
      </BookingSummary>
      <BookingNotices booking={booking} />
    </>
  );
}

function BookingInEffect({ booking, confirmation, nowMs }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isExtending, setIsExtending] = useState(false);
  const disputeParams = { bookingId: booking.id, position: { lat: booking.lat, lng: booking.lng } };

  const footer = (
    <>
      <NavigateButton booking={booking} />
      {isDisputable(booking, nowMs) && (
        <Button
          label={booking.dispute ? 'See other parking nearby' : "Can't park here"}
          icon={booking.dispute ? 'search-outline' : 'alert-circle-outline'}
          variant="text"
          onPress={() => navigation.navigate('Dispute', disputeParams)}
        />
      )}
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      {confirmation && (
        <Notice tone="success" icon="checkmark-circle-outline" message={confirmation} />
      )}
      <BookingHeading booking={booking} nowMs={nowMs} />
      <BookingCountdown booking={booking} nowMs={nowMs}>
        {booking.pendingCharge ? (
          <ContinuePaymentButton booking={booking} />
        ) : (
          <Button
            label="Extend"
            icon="add-outline"
            variant="secondary"
            disabled={!isOnline}
            onPress={() => setIsExtending(true)}
          />
        )}
      </BookingCountdown>
      {!isOnline && <OfflineNotice action="extend or cancel" />}
      <ArrivalDetails booking={booking} nowMs={nowMs} />
      <PermissionPrompt />
      <Section title="Payment">
        <PriceSummary quote={booking} />
        <RefundPolicy quote={booking} nowMs={nowMs} />
        <CancelButton booking={booking} />
      </Section>
      {isExtending && (
        <ExtensionSheet booking={booking} nowMs={nowMs} onClose={() => setIsExtending(false)} />
      )}
    </ScrollScreen>
  );
}

/** A booking that is unpaid, ended or cancelled, and so has no address. */
function BookingRecord({ booking, nowMs }) {
  const navigation = useNavigation();

  function renderFooter() {
    if (booking.status === 'pending_payment') return <ContinuePaymentButton booking={booking} />;
    if (['host', 'staff'].includes(booking.cancelledBy)) {
      return (
        <Button label="Find another driveway" onPress={() => navigation.navigate('RentalSearch')} />
      );
    }
    return (
      <Button
        label="Book again"
        onPress={() => navigation.navigate('Rental', { listingId: booking.listingId })}
      />
    );
  }

  return (
    <ScrollScreen footer={renderFooter()}>
      <BookingHeading booking={booking} nowMs={nowMs} />
      <Section title={booking.confirmedAt ? 'Payment' : 'Price'}>
        <PriceSummary quote={booking} />
      </Section>
    </ScrollScreen>
  );
}

/** Parameters: `bookingId`, and the `confirmation` text to show after a payment. */
export function BookingScreen({ route }) {
  const { bookingId, confirmation } = route.params;
  const bookingQuery = useBookingQuery(bookingId);
  const nowMs = useServerTime(5 * SECOND_MS);

  function renderBooking(booking) {
    if (!isInEffect(booking, nowMs) || booking.address === null) {
      return <BookingRecord booking={booking} nowMs={nowMs} />;
    }
    return <BookingInEffect booking={booking} confirmation={confirmation} nowMs={nowMs} />;
  }

  return <QueryView query={bookingQuery}>{renderBooking}</QueryView>;
}
