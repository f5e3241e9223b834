import { StyleSheet } from 'react-native';
import { spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Button } from '../controls/Button.js';
import { Spinner } from './Spinner.js';

/** The footer of a list that `usePagedQuery` fills. */
export function NextPageStatus({ query }) {
  if (query.isLoading || query.isFetchingNextPage) {
    return <Spinner label="Loading more" style={styles.status} />;
  }
  if (!query.canLoadMore) return null;
  if (query.isPaused) {
    return (
      <AppText variant="secondary" isCentered style={styles.status}>
        Reconnect to see more.
      </AppText>
    );
  }
  return (
    <Button
      label={query.isError ? "Couldn't load more. Retry" : 'Show more'}
      variant="text"
      onPress={query.loadMore}
    />
  );
}

const styles = StyleSheet.create({ status: { padding: spacing.large } });
