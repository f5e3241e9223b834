import { publishUserChange } from '../services/events.js';
import { sendRefund } from '../services/payments/refunds.js';
import { reconcileCheckouts, settleBooking } from '../services/payments/settlement.js';
import { sendTransfer } from '../services/payments/transfers.js';

export const bookingTasks = {
  settleBooking: (context, { bookingId }) => settleBooking(context, bookingId),
  reconcileCheckouts: (context, { bookingId }) => reconcileCheckouts(context, bookingId),
  // An open app fetches the instructions as soon as they are released, and keeps them for offline use.
  publishInstructions: (context, { bookingId, driverId }) =>
    publishUserChange(context, driverId, 'bookings', bookingId),
  sendRefund: (context, { refundId }) => sendRefund(context, refundId),
  sendTransfer: (context, { transferId }) => sendTransfer(context, transferId),
};
