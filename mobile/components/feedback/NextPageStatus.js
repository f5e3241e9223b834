import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.js';
import { Button } from '../controls/Button.js';

/** The footer of a list that `usePagedQuery` fills. */
export function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading more"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  if (!query.hasNextPage) return null;
  const label = query.isFetchNextPageError ? "Couldn't load more. Retry" : 'Show more';
  return <Button label={label} variant="text" onPress={query.loadMore} />;
}

const styles = StyleSheet.create({ spinner: { padding: spacing.large } });
