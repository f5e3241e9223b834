import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RentalRow } from '../../components/bookings/RentalRow.js';
import { AppText } from '../../components/content/AppText.js';
import { NextPageStatus } from '../../components/feedback/NextPageStatus.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { ItemList } from '../../components/layout/ItemList.js';
import { Hairline } from '../../components/layout/Rows.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { spacing } from '../../theme.js';
import { formatCount } from '../../utils/format.js';

function ResultsHeading({ query }) {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineNotice action="search" />;
  return (
    <AppText variant="section" aria-live="polite">
      {query.isPlaceholderData
        ? 'Searching…'
        : `${formatCount(query.data.length, 'driveway')} available`}
    </AppText>
  );
}

/** @param {object} props.query The result of `useRentalSearchQuery`. */
export function RentalResults({ query, onSelect, onWidenArea }) {
  const insets = useSafeAreaInsets();
  const listings = query.data ?? [];

  function renderEmptyState() {
    return (
      <StateMessage
        icon="home-outline"
        title="No driveways available"
        message="Try another time or area."
        actionLabel="Search a wider area"
        onAction={onWidenArea}
      />
    );
  }

  return (
    <ItemList
      data={listings}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => <RentalRow listing={item} onPress={() => onSelect(item)} />}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={listings.length > 0 && <ResultsHeading query={query} />}
      ListEmptyComponent={<QueryView query={query}>{renderEmptyState}</QueryView>}
      ListFooterComponent={query.data && <NextPageStatus query={query} />}
      contentContainerStyle={{ ...styles.list, paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.medium, paddingHorizontal: spacing.gutter },
});
