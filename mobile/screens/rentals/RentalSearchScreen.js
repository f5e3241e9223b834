import { HOUR_MS, MINUTE_MS } from '@curbloop/domain/time.js';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BaseMap } from '../../components/map/BaseMap.js';
import { PinMarker } from '../../components/map/PinMarker.js';
import { UserMarker } from '../../components/map/UserMarker.js';
import { usePosition } from '../../context/PositionContext.js';
import { useRentalSearchQuery } from '../../hooks/bookings/useRentals.js';
import { useMapCamera } from '../../hooks/map/useMapCamera.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { spacing } from '../../theme.js';
import { DEFAULT_DURATION_MINUTES } from '../../utils/bookings/stay.js';
import { readDeviceClock } from '../../utils/localTime.js';
import { MapMarkers } from '../map/MapMarkers.js';
import { AddressSearchField } from '../search/AddressSearchField.js';
import { RentalResults } from './RentalResults.js';
import { StayFilter } from './StayFilter.js';

function createInitialStay(nowMs) {
  const nextHourMs = Math.ceil(nowMs / HOUR_MS) * HOUR_MS;
  return {
    isNow: true,
    ...readDeviceClock(nextHourMs + HOUR_MS),
    durationMinutes: DEFAULT_DURATION_MINUTES,
  };
}

export function RentalSearchScreen({ navigation, route }) {
  const { mapCenter } = useConfig();
  const { fix } = usePosition();
  const nowMs = useServerTime(MINUTE_MS);
  const [initialCenter] = useState(route.params?.position ?? fix ?? mapCenter);
  const [stay, setStay] = useState(() => createInitialStay(nowMs));
  const [destination, setDestination] = useState(null);
  const [destinationText, setDestinationText] = useState('');
  const camera = useMapCamera(initialCenter, null);
  const searchQuery = useRentalSearchQuery(camera.bbox, stay);
  const pins = (searchQuery.data ?? []).map((listing) => ({ ...listing, layer: 'listings' }));

  function openListing({ id }) {
    navigation.navigate('Rental', { listingId: id, ...stay });
  }

  function showDestination(newDestination) {
    setDestination(newDestination);
    setDestinationText(newDestination.label);
    camera.showPosition(newDestination);
  }

  function handlePressGroup(group) {
    if (group.count === 1) openListing(group.pins[0]);
    else camera.zoomIn(group);
  }

  return (
    <View style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.fieldFrame}
        contentContainerStyle={styles.field}
      >
        <AddressSearchField
          label="Destination"
          placeholder="Address or place"
          value={destinationText}
          biasPosition={initialCenter}
          onChangeText={setDestinationText}
          onSelect={showDestination}
        />
      </ScrollView>
      <View style={styles.map}>
        <BaseMap {...camera.mapProps}>
          <MapMarkers
            bbox={camera.bbox}
            pins={pins}
            clusters={[]}
            hiddenLayers={[]}
            onPressGroup={handlePressGroup}
          />
          {destination && (
            <PinMarker
              kind="destination"
              lat={destination.lat}
              lng={destination.lng}
              label={destination.label}
            />
          )}
          {fix && <UserMarker lat={fix.lat} lng={fix.lng} />}
        </BaseMap>
        <StayFilter
          stay={stay}
          nowMs={nowMs}
          onChange={(changes) => setStay((previousStay) => ({ ...previousStay, ...changes }))}
        />
      </View>
      <View style={styles.results}>
        <RentalResults query={searchQuery} onSelect={openListing} onWidenArea={camera.zoomOut} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  fieldFrame: { flexGrow: 0 },
  field: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.medium },
  // The height is fixed, because a resize by the address suggestions would start a new search.
  map: { height: '35%' },
  results: { flex: 1 },
});
