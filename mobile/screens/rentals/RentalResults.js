import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RentalRow } from '../../components/bookings/RentalRow.js';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { ItemList } from '../../components/layout/ItemList.js';
import { Hairline } from '../../components/layout/Rows.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { spacing } from '../../theme.js';
import { formatCount } from '../../utils/format.js';

function ResultsHeading({ query }) {
  const isOnline = useIsOnline();
  return (
    <View style={styles.heading}>
      {isOnline ? (
        <AppText variant="section" aria-live="polite">
          {query.isPlaceholderData
            ? 'Searching…'
            : `${formatCount(query.data.length, 'driveway')} available`}
        </AppText>
      ) : (
        <OfflineNotice action="update these results" />
      )}
    </View>
  );
}

function renderEmptyState() {
  return (
    <StateMessage
      icon="home-outline"
      title="No driveways available"
      message="Zoom out or try another time."
    />
  );
}

function SearchStatus({ query }) {
  if (!query.isError) return <QueryView query={query}>{renderEmptyState}</QueryView>;
  // QueryView's error state is too tall for the space under the map on a small phone.
  return (
    <View style={styles.failure}>
      <ErrorNotice error={query.error} />
      <Button label="Retry" onPress={query.refetch} />
    </View>
  );
}

/** @param {object} props.query The result of `useRentalSearchQuery`. */
export function RentalResults({ query, onSelect }) {
  const insets = useSafeAreaInsets();
  const listings = query.data ?? [];

  return (
    <ItemList
      data={listings}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => <RentalRow listing={item} onPress={() => onSelect(item)} />}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={listings.length > 0 && <ResultsHeading query={query} />}
      ListEmptyComponent={<SearchStatus query={query} />}
      ListFooterComponent={
        query.hasNextPage && (
          <Button
            label="Search further out"
            variant="text"
            isLoading={query.isFetchingNextPage}
            onPress={query.loadMore}
          />
        )
      }
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.medium },
  failure: { gap: spacing.medium, paddingVertical: spacing.gutter },
});
