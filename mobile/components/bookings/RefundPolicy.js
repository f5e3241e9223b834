import { isRefundable } from '@curbloop/domain/rentals/bookingRules.js';
import { tones } from '../../theme.js';
import { formatLocalDeadline } from '../../utils/localTime.js';
import { AppText } from '../content/AppText.js';

/** @param {object} props.quote A quote or a booking. */
export function RefundPolicy({ quote, nowMs }) {
  const isFree = isRefundable(quote, nowMs);
  return (
    <AppText variant="caption" color={tones[isFree ? 'success' : 'warning'].color} isCentered>
      {isFree
        ? `Free cancellation until ${formatLocalDeadline(quote.localRefundDeadline, nowMs)}`
        : 'Non-refundable'}
    </AppText>
  );
}
