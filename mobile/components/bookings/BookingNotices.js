import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { formatCount } from '../../utils/format.js';
import { Notice } from '../feedback/Notice.js';

const DISPUTE_MESSAGES = {
  open: "We've told the host and we're reviewing your report. If we approve it, your payment and points come back.",
  approved: 'We approved your report.',
  rejected: "We reviewed your report and couldn't approve a refund.",
};

function describeEnding({ status, confirmedAt, cancelledBy, isRefunded, dispute }) {
  if (status === 'failed') {
    return 'The time to pay ran out, so the spot was released. No points were deducted.';
  }
  if (cancelledBy === 'host') return 'The host cancelled this booking.';
  if (cancelledBy === 'staff' && !dispute) return 'We had to cancel this booking.';
  if (cancelledBy === 'driver' && confirmedAt && !isRefunded) {
    return 'Free cancellation had ended, so this booking was not refunded.';
  }
  return null;
}

function describeRefund({ refund, currency, isRefunded, pointsUsed }) {
  const amount = formatMoney(refund.amountCents, currency);
  return [
    !isRefunded && "We couldn't use one of your payments.",
    refund.status === 'succeeded'
      ? `${amount} has been refunded to your card.`
      : `${amount} is on its way back to your card.`,
    isRefunded && pointsUsed > 0 && `You have your ${formatCount(pointsUsed, 'point')} back.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Why the booking ended early, and what became of a dispute and of the driver's money. */
export function BookingNotices({ booking }) {
  const { dispute, refund } = booking;
  const endingMessage = describeEnding(booking);
  return (
    <>
      {endingMessage && <Notice tone="neutral" message={endingMessage} />}
      {dispute && (
        <Notice message={`${DISPUTE_MESSAGES[dispute.status]} ${dispute.decisionNote}`.trim()} />
      )}
      {refund && (
        <Notice tone="success" icon="arrow-undo-outline" message={describeRefund(booking)} />
      )}
    </>
  );
}
