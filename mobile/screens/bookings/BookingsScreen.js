import { isInEffect } from '@curbloop/domain/rentals/bookingRules.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { StyleSheet, View } from 'react-native';
import { BookingCard } from '../../components/bookings/BookingCard.js';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { ItemList } from '../../components/layout/ItemList.js';
import { useTabInsets } from '../../components/layout/useTabInsets.js';
import { useCurrentBookingsQuery, usePastBookingsQuery } from '../../hooks/bookings/useBookings.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { spacing } from '../../theme.js';
import { listBookingRows } from '../../utils/bookings/status.js';
import { CancelButton, ContinuePaymentButton, NavigateButton } from './BookingButtons.js';

export function BookingsScreen({ navigation }) {
  const tabInsets = useTabInsets();
  const isOnline = useIsOnline();
  const nowMs = useServerTime(10 * SECOND_MS);
  const currentQuery = useCurrentBookingsQuery();
  const pastQuery = usePastBookingsQuery();
  // Past bookings follow the last page of current ones.
  const pagingQuery = currentQuery.hasNextPage ? currentQuery : pastQuery;
  const rows = listBookingRows([...(currentQuery.data ?? []), ...(pagingQuery.data ?? [])], nowMs);

  function openSearch() {
    navigation.navigate('RentalSearch');
  }

  function renderEmptyState() {
    return (
      <StateMessage
        icon="calendar-outline"
        title="No bookings yet"
        message="Book a verified driveway for now, or reserve one ahead."
        actionLabel="Find a driveway"
        onAction={openSearch}
      />
    );
  }

  function renderRow({ item: { key, booking } }) {
    if (!booking) {
      return (
        <AppText role="heading" variant="section" style={styles.sectionTitle}>
          {key}
        </AppText>
      );
    }
    return (
      <BookingCard
        booking={booking}
        nowMs={nowMs}
        onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
      >
        {booking.pendingCharge && <ContinuePaymentButton booking={booking} />}
        {isInEffect(booking, nowMs) && (
          <View key={booking.id} style={styles.actions}>
            {booking.status === 'confirmed' && <CancelButton booking={booking} label="Cancel" />}
            <NavigateButton booking={booking} variant="secondary" style={styles.mainAction} />
          </View>
        )}
      </BookingCard>
    );
  }

  if (!currentQuery.data || rows.length === 0) {
    return (
      <View style={[styles.screen, tabInsets]}>
        <QueryView query={currentQuery.data ? pastQuery : currentQuery}>
          {renderEmptyState}
        </QueryView>
      </View>
    );
  }
  return (
    <ItemList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.booking ? 'booking' : 'title')}
      renderItem={renderRow}
      pagedQuery={pagingQuery}
      ListHeaderComponent={
        isOnline ? (
          <Button
            label="Find a driveway"
            icon="search-outline"
            variant="secondary"
            onPress={openSearch}
          />
        ) : (
          <OfflineNotice action="book or cancel" />
        )
      }
      contentContainerStyle={{ ...tabInsets, paddingHorizontal: spacing.gutter }}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  mainAction: { flexGrow: 1 },
  sectionTitle: { marginTop: spacing.large, marginBottom: spacing.medium },
});
