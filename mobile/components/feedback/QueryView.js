import { StyleSheet } from 'react-native';
import { spacing } from '../../theme.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { Spinner } from './Spinner.js';
import { StateMessage } from './StateMessage.js';

/** Renders `children(data)` once `query` has data, and its loading, offline or error state until then. */
export function QueryView({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        title="You're offline"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (query.isError) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        title="Couldn't load this"
        message={getErrorMessage(query.error)}
        actionLabel="Retry"
        onAction={query.refetch}
      />
    );
  }
  return <Spinner label="Loading" size="large" style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.section } });
