import { sendRefund } from '../services/payments/refunds.js';
import { reconcileCheckouts, settleBooking } from '../services/payments/settlement.js';
import { sendTransfer } from '../services/payments/transfers.js';

export const bookingTasks = {
  settleBooking: (context, { bookingId }) => settleBooking(context, bookingId),
  reconcileCheckouts: (context, { bookingId }) => reconcileCheckouts(context, bookingId),
  sendRefund: (context, { refundId }) => sendRefund(context, refundId),
  sendTransfer: (context, { transferId }) => sendTransfer(context, transferId),
};
