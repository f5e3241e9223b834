// Each function takes a row from `lockBooking` and returns the row as it leaves it.
import { RuleError } from '@curbloop/domain/errors.js';
import {
  BOOKING_TRANSITIONS,
  canTransition,
  getNextDeadline,
  getRefundDeadline,
  isOverdue,
} from '@curbloop/domain/rentals/bookingRules.js';
import {
  clearCharge,
  markBookingRefunded,
  setCharge,
  updateBookingStatus,
} from '../../db/bookings/bookings.js';
import { closeDispute } from '../../db/bookings/disputes.js';
import { selectCheckouts } from '../../db/payments/checkouts.js';
import { enqueueJob } from '../jobQueue.js';
import { addEarnings, withdrawEarnings } from '../payments/earnings.js';
import { queueRefund } from '../payments/refunds.js';
import { changeReservedPoints, recordPoints } from '../points.js';
import { notifyParties, publishBookingChange } from './notices.js';

async function applyTransition(transaction, booking, event, fields) {
  const transition = BOOKING_TRANSITIONS[event];
  const updatedBooking = await updateBookingStatus(transaction.db, booking.id, transition, fields);
  if (!updatedBooking) {
    throw new RuleError('booking_closed', `cannot ${event} a booking that is ${booking.status}`);
  }
  return updatedBooking;
}

/** Tells both parties to refetch, and schedules the job for the booking's next deadline. */
async function finishChange(transaction, booking) {
  publishBookingChange(transaction, booking);
  const runAt = getNextDeadline(booking);
  if (runAt) {
    const jobKey = `settleBooking:${booking.id}`;
    await enqueueJob(transaction, 'settleBooking', { bookingId: booking.id }, { runAt, jobKey });
  }
  return booking;
}

export async function scheduleReconciliation(context, bookingId, runAt) {
  const jobKey = `reconcileCheckouts:${bookingId}`;
  await enqueueJob(context, 'reconcileCheckouts', { bookingId }, { runAt, jobKey });
}

/** Ends the pending charge, paid or not, and releases the points that it reserved. */
async function closeCharge(transaction, booking) {
  if (!booking.chargeId) return booking;
  if (booking.status === 'pending_payment' && booking.pointsUsed > 0) {
    await changeReservedPoints(transaction, booking.driverId, -booking.pointsUsed);
  }
  await scheduleReconciliation(transaction, booking.id);
  return clearCharge(transaction.db, booking);
}

/** @param {{ chargeCents: number, paymentDeadline: Date, heldUntil: Date }} charge */
export async function openCharge(transaction, booking, charge) {
  return finishChange(transaction, await setCharge(transaction.db, booking.id, charge));
}

/** An unpaid booking fails. An unpaid extension lapses and leaves its booking as it was. */
export async function abandonCharge(transaction, booking) {
  let updatedBooking = await closeCharge(transaction, booking);
  if (canTransition(booking, 'fail')) {
    updatedBooking = await applyTransition(transaction, booking, 'fail');
  }
  return finishChange(transaction, updatedBooking);
}

async function confirmBooking(transaction, booking) {
  await closeCharge(transaction, booking);
  if (booking.pointsUsed > 0) {
    await recordPoints(transaction, {
      userId: booking.driverId,
      delta: -booking.pointsUsed,
      reason: 'rental_discount',
      refId: booking.id,
    });
  }
  await addEarnings(transaction, booking, booking.amountCents);
  await notifyParties(transaction, booking, 'confirmed');
  await enqueueJob(
    transaction,
    'publishInstructions',
    { bookingId: booking.id, driverId: booking.driverId },
    { runAt: getRefundDeadline(booking) },
  );
  return applyTransition(transaction, booking, 'confirm', { confirmedAt: transaction.clock.now() });
}

async function confirmExtension(transaction, booking) {
  const extendedBooking = await closeCharge(transaction, {
    ...booking,
    end: booking.heldUntil,
    amountCents: booking.amountCents + booking.chargeCents,
  });
  await addEarnings(transaction, extendedBooking, booking.chargeCents);
  await notifyParties(transaction, booking, 'extended');
  return extendedBooking;
}

/** Gives the driver what the pending charge was for. */
export async function fulfillCharge(transaction, booking) {
  const confirm = canTransition(booking, 'confirm') ? confirmBooking : confirmExtension;
  return finishChange(transaction, await confirm(transaction, booking));
}

/** Applies each deadline that has passed, without asking the processor. */
export async function applyDeadlines(transaction, lockedBooking) {
  const now = transaction.clock.now();
  if (!isOverdue(lockedBooking, now)) return lockedBooking;

  let booking = lockedBooking;
  if (booking.chargeId && booking.paymentDeadline <= now) {
    booking = await abandonCharge(transaction, booking);
  }
  if (canTransition(booking, 'complete') && booking.end <= now) {
    booking = await applyTransition(transaction, booking, 'complete');
  } else if (canTransition(booking, 'start') && booking.start <= now) {
    booking = await applyTransition(transaction, booking, 'start');
  }
  return finishChange(transaction, booking);
}

/** Returns the booking's payments and points, once, and withdraws the host's earnings. */
export async function refundBooking(transaction, booking) {
  const { db } = transaction;
  if (!(await markBookingRefunded(db, booking.id))) return booking;

  for (const checkout of await selectCheckouts(db, booking.id, { status: 'accepted' })) {
    await queueRefund(transaction, checkout.id);
  }
  if (booking.pointsUsed > 0) {
    await recordPoints(transaction, {
      userId: booking.driverId,
      delta: booking.pointsUsed,
      reason: 'rental_refund',
      refId: booking.id,
    });
  }
  await withdrawEarnings(transaction, booking);
  // A refund for any reason grants what an open dispute asks for.
  await closeDispute(db, booking.id, { status: 'approved' });
  return { ...booking, isRefunded: true };
}

/** @throws {RuleError} `booking_closed` */
export async function applyCancellation(transaction, booking, { cancelledBy, isRefunded }) {
  await closeCharge(transaction, booking);
  let cancelledBooking = await applyTransition(transaction, booking, 'cancel', { cancelledBy });
  if (isRefunded) cancelledBooking = await refundBooking(transaction, cancelledBooking);
  return finishChange(transaction, cancelledBooking);
}
