import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RefundPolicy } from '../../components/bookings/RefundPolicy.js';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/feedback/Notice.js';
import { useCreateBooking } from '../../hooks/bookings/useBookingActions.js';
import { useCurrentBookingsQuery } from '../../hooks/bookings/useBookings.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { getPayParams } from '../../utils/bookings/status.js';
import { formatLocalPeriod } from '../../utils/localTime.js';
import { ContinuePaymentButton } from '../bookings/BookingButtons.js';

function FailedCheck({ query }) {
  return (
    <>
      <ErrorNotice error={query.error} />
      <Button
        label="Check again"
        variant="secondary"
        isLoading={query.isFetching}
        onPress={query.refetch}
      />
    </>
  );
}

/** The footer until `query` has loaded the listing's free times. */
export function FreeTimesFooter({ query }) {
  if (query.isPaused) return <OfflineNotice action="book" />;
  if (query.isError) return <FailedCheck query={query} />;
  return <Button label="Checking times…" disabled />;
}

/** The total and the button that holds the slot, or the way back to the driver's own unpaid hold. */
export function BookingFooter({ request, stay, quote, quoteQuery, isQuotable, nowMs }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const creation = useCreateBooking();
  const ownHold = useCurrentBookingsQuery().data?.find(
    ({ listingId, status }) => listingId === request.listingId && status === 'pending_payment',
  );

  function holdSlot() {
    creation.mutate(
      { ...request, expectedTotalCents: quote.totalCents },
      { onSuccess: (booking) => navigation.navigate('Pay', getPayParams(booking)) },
    );
  }

  const action = stay.isNow ? 'Park now' : 'Reserve';
  if (!isOnline) {
    return (
      <>
        <OfflineNotice action="book" />
        <Button label={action} disabled />
      </>
    );
  }
  if (ownHold) {
    return (
      <>
        <Notice
          message={`We're holding this spot for you: ${formatLocalPeriod(ownHold, nowMs)}.`}
        />
        <ContinuePaymentButton booking={ownHold} />
      </>
    );
  }
  if (isQuotable && quoteQuery.isError) return <FailedCheck query={quoteQuery} />;

  return (
    <>
      <ErrorNotice error={creation.error} />
      {!stay.isFree && (
        <AppText variant="label" isCentered>
          Not available for the chosen time
        </AppText>
      )}
      {quote && (
        <View>
          <AppText variant="label" isCentered>
            {formatLocalPeriod(quote, nowMs)}
          </AppText>
          <RefundPolicy quote={quote} nowMs={nowMs} />
        </View>
      )}
      <Button
        label={quote ? `${action} for ${formatMoney(quote.totalCents, quote.currency)}` : action}
        disabled={!quote}
        isLoading={
          creation.isPending ||
          quoteQuery.isLoading ||
          (Boolean(quote) && (!isQuotable || quoteQuery.isPlaceholderData))
        }
        onPress={holdSlot}
      />
    </>
  );
}
