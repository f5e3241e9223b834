import {
  areInstructionsReleased,
  getRefundDeadline,
  isInEffect,
} from '@curbloop/domain/rentals/bookingRules.js';
import { serializeDispute } from './disputes.js';
import { formatLocalTimestamp } from './localTime.js';

export function serializeQuote(quote) {
  return {
    start: quote.start,
    end: quote.end,
    localStart: formatLocalTimestamp(quote.start, quote.timeZone),
    localEnd: formatLocalTimestamp(quote.end, quote.timeZone),
    localRefundDeadline: formatLocalTimestamp(getRefundDeadline(quote), quote.timeZone),
    currency: quote.currency,
    pricePerHourCents: quote.pricePerHourCents,
    amountCents: quote.amountCents,
    discountCents: quote.discountCents,
    pointsUsed: quote.pointsUsed,
    totalCents: quote.amountCents - quote.discountCents,
  };
}

function serializePendingCharge(booking) {
  if (!booking.chargeId) return null;
  return {
    totalCents: booking.chargeCents,
    deadline: booking.paymentDeadline,
    localEnd: formatLocalTimestamp(booking.heldUntil, booking.timeZone),
    failureReason: booking.failureReason,
  };
}

function serializeRefund({ refundCents, isRefundComplete }) {
  if (refundCents === null) return null;
  return { amountCents: refundCents, status: isRefundComplete ? 'succeeded' : 'pending' };
}

/** Each party sees the other's address or vehicle only while the booking is in effect. */
export function serializeBooking(booking, viewer, now) {
  const isDriver = booking.driverId === viewer.id;
  const isShared = isInEffect(booking, now);
  return {
    ...serializeQuote(booking),
    id: booking.id,
    listingId: booking.listingId,
    driverId: booking.driverId,
    role: isDriver ? 'driver' : 'host',
    status: booking.status,
    listingTitle: booking.listingTitle,
    streetName: booking.streetName,
    photoIds: booking.photoIds,
    rules: booking.rules,
    timeZone: booking.timeZone,
    address: isShared ? booking.address : null,
    lat: isShared ? booking.lat : null,
    lng: isShared ? booking.lng : null,
    instructions: areInstructionsReleased(booking, now) ? booking.instructions : null,
    driverName: booking.driverName,
    vehicle: isDriver || isShared ? booking.vehicle : null,
    paymentIntentId: isDriver ? booking.paymentIntentId : null,
    pendingCharge: isDriver ? serializePendingCharge(booking) : null,
    cancelledBy: booking.cancelledBy,
    isRefunded: booking.isRefunded,
    refund: isDriver ? serializeRefund(booking) : null,
    earningsCents: isDriver ? null : (booking.earningsCents ?? 0),
    dispute: booking.dispute && serializeDispute(booking.dispute),
    createdAt: booking.createdAt,
    confirmedAt: booking.confirmedAt,
  };
}

export function serializeExtensionOption({ extraMinutes, end, timeZone, totalCents }) {
  return { extraMinutes, localEnd: formatLocalTimestamp(end, timeZone), totalCents };
}
