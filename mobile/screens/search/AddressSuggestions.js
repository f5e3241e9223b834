import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/feedback/Notice.js';
import { Spinner } from '../../components/feedback/Spinner.js';
import { Rows } from '../../components/layout/Rows.js';
import { MapDataCredit } from '../../components/map/MapDataCredit.js';
import { AddressRow } from '../../components/search/AddressRow.js';
import { usePosition } from '../../context/PositionContext.js';
import { useAddressSearchQuery } from '../../hooks/search/useAddressSearch.js';
import { sizes, spacing } from '../../theme.js';

export function AddressSuggestions({ text, biasPosition, maxCount, onSelect }) {
  const { fix } = usePosition();
  const { data: results, error, isPaused, refetch } = useAddressSearchQuery(text, biasPosition);

  if (isPaused) return <OfflineNotice action="search" />;
  if (error) {
    return (
      <View style={styles.list}>
        <ErrorNotice error={error} />
        <Button label="Search again" variant="text" onPress={refetch} />
      </View>
    );
  }
  if (!results) return <Spinner label="Searching" style={styles.spinner} />;
  if (results.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="search-outline"
        message="No matches. Check the spelling, or try a nearby street."
      />
    );
  }

  return (
    <View style={styles.list}>
      <Rows>
        {results.slice(0, maxCount).map((result) => (
          <AddressRow
            key={`${result.label} ${result.lat} ${result.lng}`}
            result={result}
            distanceMeters={fix && calculateDistanceMeters(fix, result)}
            onSelect={onSelect}
          />
        ))}
      </Rows>
      <MapDataCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small },
  spinner: { height: sizes.input },
});
