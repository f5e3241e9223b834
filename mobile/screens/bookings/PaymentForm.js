import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { SECOND_MS, toEpochMs } from '@curbloop/domain/time.js';
import { BookingSummary } from '../../components/bookings/BookingSummary.js';
import { PriceSummary } from '../../components/bookings/PriceSummary.js';
import { RefundPolicy } from '../../components/bookings/RefundPolicy.js';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/feedback/Notice.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { Tag } from '../../components/content/Tag.js';
import { usePayBooking } from '../../hooks/bookings/useBookingActions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { formatCountdown } from '../../utils/format.js';
import { formatLocalPeriod } from '../../utils/localTime.js';

const FAILURE_MESSAGES = {
  declined: 'Your card was declined. Try again, or use another card.',
  timeout:
    "Your bank didn't answer in time. Try again. If both payments go through, we refund one.",
  amount_mismatch: "The wrong amount was charged, so we're refunding it. Please try again.",
};

/** The pending charge in the form of a quote: the whole booking, or the extra time alone. */
function getChargeQuote(booking) {
  if (!booking.confirmedAt) return booking;
  const { totalCents, localEnd } = booking.pendingCharge;
  return {
    ...booking,
    start: booking.end,
    localStart: booking.localEnd,
    end: localEnd,
    localEnd,
    amountCents: totalCents,
    pointsUsed: 0,
    totalCents,
  };
}

/** @param {object} props.release The result of `useReleaseHold`. */
export function PaymentForm({ booking, release }) {
  const isOnline = useIsOnline();
  const nowMs = useServerTime(SECOND_MS);
  const payment = usePayBooking(booking.id);
  const { deadline, failureReason } = booking.pendingCharge;
  const remainingMs = toEpochMs(deadline) - nowMs;
  const quote = getChargeQuote(booking);
  const total = formatMoney(quote.totalCents, quote.currency);

  const footer = (
    <>
      {isOnline ? (
        <ErrorNotice error={payment.error ?? release.error} />
      ) : (
        <OfflineNotice action="pay" />
      )}
      <RefundPolicy quote={booking} nowMs={nowMs} />
      <Button
        label={failureReason ? `Retry and pay ${total}` : `Pay ${total}`}
        icon="lock-closed-outline"
        disabled={!isOnline || remainingMs <= 0 || release.isPending}
        isLoading={payment.isPending}
        onPress={payment.mutate}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      {failureReason && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={FAILURE_MESSAGES[failureReason]}
        />
      )}
      <BookingSummary booking={booking} caption={formatLocalPeriod(quote, nowMs)}>
        <Tag
          icon="timer-outline"
          tone="warning"
          label={`${formatCountdown(remainingMs)} left to pay`}
        />
      </BookingSummary>
      <PriceSummary quote={quote} />
      <AppText variant="secondary">
        You enter your card on a secure payment page. Curbloop never sees its number.
      </AppText>
      <Button
        label={booking.confirmedAt ? 'Release the extra time' : 'Release this spot'}
        variant="destructive"
        disabled={!isOnline || payment.isPending}
        isLoading={release.isPending}
        onPress={release.mutate}
      />
    </ScrollScreen>
  );
}
