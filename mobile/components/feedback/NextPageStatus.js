import { StyleSheet } from 'react-native';
import { spacing } from '../../theme.js';
import { Button } from '../controls/Button.js';
import { Spinner } from './Spinner.js';

/** The footer of a list that `usePagedQuery` fills. */
export function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) {
    return <Spinner label="Loading more" style={styles.spinner} />;
  }
  if (!query.hasNextPage) return null;
  const label = query.isFetchNextPageError ? "Couldn't load more. Retry" : 'Show more';
  return <Button label={label} variant="text" onPress={query.loadMore} />;
}

const styles = StyleSheet.create({ spinner: { padding: spacing.large } });
