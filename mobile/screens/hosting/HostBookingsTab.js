import { MINUTE_MS } from '@curbloop/domain/time.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChipGroup } from '../../components/controls/ChipGroup.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { ItemList } from '../../components/layout/ItemList.js';
import { useHostBookingsQuery } from '../../hooks/hosting/useHostBookings.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { colors, spacing } from '../../theme.js';
import { HostBookingCard } from './HostBookingCard.js';

const PERIODS = [
  { value: 'current', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const EMPTY_STATES = {
  current: {
    title: 'No upcoming bookings',
    message: "When a driver books, you'll see their time and vehicle here.",
  },
  past: { title: 'No past bookings', message: 'Finished and cancelled bookings are kept here.' },
};

export function HostBookingsTab() {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const nowMs = useServerTime(MINUTE_MS);
  const [period, setPeriod] = useState('current');
  const query = useHostBookingsQuery(period);

  function renderBookings(bookings) {
    if (bookings.length === 0) {
      return <StateMessage icon="calendar-outline" {...EMPTY_STATES[period]} />;
    }
    return (
      <ItemList
        key={period}
        data={bookings}
        keyExtractor={(booking) => booking.id}
        // Without a key, a recycled card would keep the state of another booking's cancellation.
        renderItem={({ item }) => <HostBookingCard key={item.id} booking={item} nowMs={nowMs} />}
        pagedQuery={query}
        contentContainerStyle={{ ...styles.list, paddingBottom: insets.bottom + spacing.small }}
      />
    );
  }

  return (
    <>
      <View style={styles.periods}>
        <ChipGroup label="Period" options={PERIODS} value={period} onChange={setPeriod} />
        {!isOnline && query.data && <OfflineNotice action="update" />}
      </View>
      <QueryView query={query}>{renderBookings}</QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  periods: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});
