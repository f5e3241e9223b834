import { isRefundable } from '@curbloop/domain/rentals/bookingRules.js';
import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button.js';
import { useHttpClient } from '../../context/ApiContext.js';
import { useDialog } from '../../context/DialogContext.js';
import { useCancelBooking } from '../../hooks/bookings/useBookingActions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { getPayParams } from '../../utils/bookings/status.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { formatCount } from '../../utils/format.js';

export function ContinuePaymentButton({ booking }) {
  const navigation = useNavigation();
  return (
    <Button
      label={booking.confirmedAt ? 'Pay for extra time' : 'Continue to payment'}
      onPress={() => navigation.navigate('Pay', getPayParams(booking))}
    />
  );
}

export function NavigateButton({ booking: { address, lat, lng }, variant, style }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Navigate"
      icon="navigate-outline"
      variant={variant}
      style={style}
      onPress={() => navigation.navigate('Guidance', { destination: { lat, lng }, title: address })}
    />
  );
}

function describeRefund({ totalCents, currency, pointsUsed }) {
  const points = pointsUsed > 0 ? ` and ${formatCount(pointsUsed, 'point')}` : '';
  return `You get ${formatMoney(totalCents, currency)}${points} back.`;
}

export function CancelButton({ booking, label = 'Cancel booking' }) {
  const httpClient = useHttpClient();
  const isOnline = useIsOnline();
  const showDialog = useDialog();
  const cancellation = useCancelBooking(booking.id);

  async function confirmCancellation() {
    const expectsRefund = isRefundable(booking, httpClient.getServerTimeMs());
    const isConfirmed = await showDialog({
      title: 'Cancel this booking?',
      message: expectsRefund
        ? describeRefund(booking)
        : "Free cancellation has ended, so you won't get your payment or points back.",
      confirmLabel: expectsRefund ? 'Cancel and refund' : 'Cancel without a refund',
      cancelLabel: 'Keep booking',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancellation.mutate(
      { expectsRefund },
      {
        onError: (error) =>
          showDialog({
            title: "Couldn't cancel",
            message: getErrorMessage(error),
            confirmLabel: 'OK',
          }),
      },
    );
  }

  return (
    <Button
      label={label}
      variant="destructive"
      disabled={!isOnline}
      isLoading={cancellation.isPending}
      onPress={confirmCancellation}
    />
  );
}
