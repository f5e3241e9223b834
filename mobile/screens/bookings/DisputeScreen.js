import { QueryView } from '../../components/feedback/QueryView.js';
import { useBookingQuery } from '../../hooks/bookings/useBookings.js';
import { DisputeForm } from './DisputeForm.js';
import { NearbyAlternatives } from './NearbyAlternatives.js';

/** "Can't park here". `position` is a parameter because approval removes it from the booking. */
export function DisputeScreen({ route }) {
  const { bookingId, position } = route.params;
  const bookingQuery = useBookingQuery(bookingId);

  function renderBooking(booking) {
    if (!booking.dispute) return <DisputeForm bookingId={bookingId} />;
    return <NearbyAlternatives booking={booking} position={position} />;
  }

  return <QueryView query={bookingQuery}>{renderBooking}</QueryView>;
}
