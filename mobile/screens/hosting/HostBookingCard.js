import { isInEffect } from '@curbloop/domain/rentals/bookingRules.js';
import { DISPUTE_REASON_LABELS } from '@curbloop/domain/rentals/disputes.js';
import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { StyleSheet, View } from 'react-native';
import { BookingStatusTag } from '../../components/bookings/BookingStatusTag.js';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, Notice } from '../../components/feedback/Notice.js';
import { Card } from '../../components/layout/Card.js';
import { Hairline } from '../../components/layout/Rows.js';
import { PhotoStrip } from '../../components/photos/PhotoStrip.js';
import { VehicleSummary } from '../../components/vehicles/VehicleSummary.js';
import { useDialog } from '../../context/DialogContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useCancelHostBooking } from '../../hooks/hosting/useHostBookings.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { spacing } from '../../theme.js';
import { formatLocalPeriod } from '../../utils/localTime.js';

const DISPUTE_OUTCOMES = {
  open: 'Your payout waits while our team looks into it.',
  approved: 'Our team refunded the driver.',
  rejected: 'Our team decided in your favour.',
};

function DisputeDetails({ dispute: { reason, status, note, photoId } }) {
  return (
    <>
      <Notice
        tone="warning"
        icon="warning-outline"
        message={`The driver reported: ${DISPUTE_REASON_LABELS[reason]}. ${DISPUTE_OUTCOMES[status]}`}
      />
      {note !== '' && <AppText>“{note}”</AppText>}
      {photoId && <PhotoStrip photoIds={[photoId]} />}
    </>
  );
}

function CancelButton({ booking }) {
  const showDialog = useDialog();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const cancellation = useCancelHostBooking(booking.id, () =>
    showToast('Booking cancelled. The driver gets a full refund.'),
  );

  async function confirmCancellation() {
    const isConfirmed = await showDialog({
      title: 'Cancel this booking?',
      message: `${booking.driverName} will be told and fully refunded, and you won't be paid for it.`,
      confirmLabel: 'Cancel and refund',
      cancelLabel: 'Keep booking',
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  }

  return (
    <>
      <ErrorNotice error={cancellation.error} />
      <Hairline />
      <Button
        label="Cancel booking"
        variant="destructive"
        disabled={!isOnline}
        isLoading={cancellation.isPending}
        onPress={confirmCancellation}
        style={styles.cancelButton}
      />
    </>
  );
}

export function HostBookingCard({ booking, nowMs }) {
  const { listingTitle, driverName, dispute } = booking;
  const isCurrent = isInEffect(booking, nowMs);
  return (
    <Card style={styles.card}>
      <View style={styles.statusRow}>
        <BookingStatusTag status={booking.status} />
        {booking.isRefunded ? (
          <AppText variant="secondary">Refunded</AppText>
        ) : (
          <AppText variant="button">{formatMoney(booking.earningsCents, booking.currency)}</AppText>
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="strong">{formatLocalPeriod(booking, nowMs)}</AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {listingTitle}
        </AppText>
        {!isCurrent && (
          <AppText variant="secondary" numberOfLines={1}>
            Booked by {driverName}
          </AppText>
        )}
      </View>
      {isCurrent && <VehicleSummary vehicle={booking.vehicle} caption={driverName} />}
      {dispute && <DisputeDetails dispute={dispute} />}
      {isCurrent && <CancelButton booking={booking} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.large },
  statusRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { gap: 2 },
  cancelButton: { marginTop: -spacing.small, marginBottom: -spacing.medium },
});
