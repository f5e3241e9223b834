import { deleteIdentity, eraseRemainingListings } from '../services/accounts/deletion.js';
import { mergeXpHistogram } from '../services/community/leaderboard.js';
import { publishUserChange } from '../services/events.js';
import { compactPointsTotals } from '../services/moderation/overview.js';
import { fanOutNotification } from '../services/notifications/fanOut.js';
import { loadSettledOffer } from '../services/offers/settlement.js';
import { sendRefund } from '../services/payments/refunds.js';
import { reconcileCheckouts, settleBooking } from '../services/payments/settlement.js';
import { sendTransfer } from '../services/payments/transfers.js';
import { deletePhotoIfUnattached } from '../services/photos/photos.js';
import { purgeOldRecords } from '../services/purge.js';

/** Job name to `async (context, payload)`. A task that throws is retried with backoff. */
export const tasks = {
  deleteIdentity: (context, { userId }) => deleteIdentity(context, userId),
  eraseRemainingListings: (context, { hostId }) => eraseRemainingListings(context, hostId),
  settleBooking: (context, { bookingId }) => settleBooking(context, bookingId),
  reconcileCheckouts: (context, { bookingId }) => reconcileCheckouts(context, bookingId),
  // An open app fetches the instructions as soon as they are released, and keeps them for offline use.
  publishInstructions: (context, { bookingId, driverId }) =>
    publishUserChange(context, driverId, 'bookings', bookingId),
  sendRefund: (context, { refundId }) => sendRefund(context, refundId),
  sendTransfer: (context, { transferId }) => sendTransfer(context, transferId),
  deletePhotoIfUnattached: (context, { photoId }) => deletePhotoIfUnattached(context, photoId),
  fanOutNotification,
  expireOffer: (context, { offerId }) => loadSettledOffer(context, offerId),
  purgeOldRecords,
  // Database triggers add these jobs, through the function enqueue_job.
  compactPointsTotals,
  mergeXpHistogram,
};
