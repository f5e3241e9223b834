import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { formatLocalPeriod } from '../../utils/localTime.js';
import { AppText } from '../content/AppText.js';
import { Touchable } from '../controls/Touchable.js';
import { Card } from '../layout/Card.js';
import { BookingStatusTag, getStatusLabel } from './BookingStatusTag.js';
import { BookingSummary } from './BookingSummary.js';

function describeAmount({ status, confirmedAt, isRefunded, totalCents, currency }) {
  if (isRefunded) return 'Refunded';
  return confirmedAt || status === 'pending_payment' ? formatMoney(totalCents, currency) : null;
}

/** `children` are the booking's actions. */
export function BookingCard({ booking, nowMs, onPress, children }) {
  const period = formatLocalPeriod(booking, nowMs);
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${booking.listingTitle}, ${getStatusLabel(booking.status)}, ${period}`}
        onPress={onPress}
      >
        <BookingSummary booking={booking} caption={period}>
          <View style={styles.statusRow}>
            <BookingStatusTag status={booking.status} />
            <AppText variant="label">{describeAmount(booking)}</AppText>
          </View>
        </BookingSummary>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.medium },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tiny,
  },
});
