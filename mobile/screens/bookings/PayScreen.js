import { SECOND_MS, toEpochMs } from '@curbloop/domain/time.js';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { useReleaseHold } from '../../hooks/bookings/useBookingActions.js';
import { useBookingQuery } from '../../hooks/bookings/useBookings.js';
import { PaymentForm } from './PaymentForm.js';

// Each read makes the server ask the processor, which finds a payment whose webhook is late.
const POLL_INTERVAL_MS = 5 * SECOND_MS;

function describeLapsedHold({ confirmedAt, refund }) {
  const outcome = confirmedAt
    ? 'The extra time was released, and your booking has not been extended.'
    : 'The spot was released, and no points were deducted.';
  return refund ? `${outcome} Your payment is being refunded.` : outcome;
}

/** Its parameters come from `getPayParams`. */
export function PayScreen({ navigation, route }) {
  const { bookingId, paidEnd, isExtension } = route.params;
  const bookingQuery = useBookingQuery(bookingId, { refetchInterval: POLL_INTERVAL_MS });
  const release = useReleaseHold(bookingId, isExtension);
  const { status, end } = bookingQuery.data ?? {};
  const isPaid = ['confirmed', 'active'].includes(status) && toEpochMs(end) >= toEpochMs(paidEnd);

  useEffect(() => {
    if (!isPaid) return;
    notificationAsync(NotificationFeedbackType.Success);
    const confirmation = `Payment received. ${isExtension ? 'Your booking is extended.' : "You're booked."}`;
    // Back from the confirmation leads to the tabs, not through the booking form again.
    navigation.popToTop();
    navigation.navigate('Booking', { bookingId, confirmation });
  }, [isPaid, isExtension, bookingId, navigation]);

  useEffect(() => {
    if (release.isSuccess && !isPaid) navigation.goBack();
  }, [release.isSuccess, isPaid, navigation]);

  function renderBooking(booking) {
    if (booking.pendingCharge) return <PaymentForm booking={booking} release={release} />;
    if (isPaid || release.isPending || release.isSuccess) return null;
    return (
      <ScrollScreen>
        <StateMessage
          icon="hourglass-outline"
          title={
            booking.status === 'cancelled'
              ? 'This booking was cancelled'
              : 'The time to pay ran out'
          }
          message={describeLapsedHold(booking)}
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </ScrollScreen>
    );
  }

  return <QueryView query={bookingQuery}>{renderBooking}</QueryView>;
}
