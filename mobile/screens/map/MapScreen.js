import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from '../../components/controls/IconButton.js';
import { useTabInsets } from '../../components/layout/useTabInsets.js';
import { BaseMap } from '../../components/map/BaseMap.js';
import { PinMarker } from '../../components/map/PinMarker.js';
import { UserMarker } from '../../components/map/UserMarker.js';
import { usePosition } from '../../context/PositionContext.js';
import { useFocusPin } from '../../hooks/map/useFocusPin.js';
import { useMapCamera } from '../../hooks/map/useMapCamera.js';
import { usePublicLots } from '../../hooks/map/usePublicLots.js';
import { useViewport } from '../../hooks/map/useViewport.js';
import { useParkedCar } from '../../hooks/parking/useParkedCar.js';
import { useRecentSearches } from '../../hooks/search/useRecentSearches.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { sizes, spacing } from '../../theme.js';
import { fromLatLng } from '../../utils/map/regions.js';
import { ActiveOfferBanner } from '../offers/ActiveOfferBanner.js';
import { ReportSheet } from '../reports/ReportSheet.js';
import { EmptyAreaHint } from './EmptyAreaHint.js';
import { MapActions } from './MapActions.js';
import { LocationBanner, OfflineBanner } from './MapBanners.js';
import { MapContent } from './MapContent.js';
import { MapTopControls } from './MapTopControls.js';
import { SelectionSheet } from './SelectionSheet.js';

// Zooming in does not separate pins that are this close, so they open as a list.
const SAME_POSITION_METERS = 20;

/** Centres on each new destination. With location denied, the last search stands in for the fix. */
function useSearchedCenter(destination, permission, showPosition) {
  const { recentSearches } = useRecentSearches();
  const isLocationDenied = permission === 'denied' || permission === 'blocked';
  const lastSearch = isLocationDenied ? recentSearches[0] : undefined;

  useEffect(() => {
    if (lastSearch) showPosition(lastSearch);
  }, [lastSearch, showPosition]);

  useEffect(() => {
    if (destination) showPosition(destination);
  }, [destination, showPosition]);
}

/** Takes the params `destination` and `focusPin: { layer, id, lat, lng }`. */
export function MapScreen({ navigation, route }) {
  const { destination, focusPin } = route.params ?? {};
  const { mapCenter } = useConfig();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const tabInsets = useTabInsets();
  const { parkedCar } = useParkedCar();
  const { permission, fix, requestPermission } = usePosition();
  const [hiddenLayers, setHiddenLayers] = useState([]);
  const [selection, setSelection] = useState(null);
  const [isReporting, setIsReporting] = useState(false);
  const [panelsHeight, setPanelsHeight] = useState(0);

  const camera = useMapCamera(fix ?? mapCenter, isFocused ? fix : null, {
    top: tabInsets.paddingTop + sizes.input,
    right: spacing.small,
    bottom: tabInsets.paddingBottom + panelsHeight,
    left: spacing.small,
  });
  const { viewport, isFailing, isLoading, retryLoading } = useViewport(camera.bbox);
  const isLive = isOnline && !isFailing;
  const publicLots = usePublicLots(camera.bbox);
  useSearchedCenter(destination, permission, camera.showPosition);
  useFocusPin(focusPin, camera, (pin) => {
    setHiddenLayers((layers) => layers.filter((layer) => layer !== pin.layer));
    setSelection({ pin });
  });

  useEffect(() => {
    if (permission === 'undetermined') requestPermission();
  }, [permission, requestPermission]);

  const openMyCar = useCallback(() => navigation.navigate('MyCar'), [navigation]);
  const selectZone = useCallback((zone) => setSelection({ zone }), []);
  const selectGroup = useLatestCallback((group) => {
    const isOnePosition = group.pins.every(
      (pin) => calculateDistanceMeters(pin, group) <= SAME_POSITION_METERS,
    );
    if (group.pins.length === 0 || !isOnePosition) camera.zoomIn(group);
    else setSelection(group.count === 1 ? { pin: group.pins[0] } : { pins: group.pins });
  });

  return (
    <View style={styles.screen}>
      <BaseMap
        {...camera.mapProps}
        onLongPress={({ nativeEvent }) =>
          navigation.setParams({ destination: fromLatLng(nativeEvent.coordinate) })
        }
      >
        <MapContent
          bbox={camera.bbox}
          center={camera.center}
          viewport={viewport}
          publicLots={publicLots}
          hiddenLayers={hiddenLayers}
          onPressZone={selectZone}
          onPressGroup={selectGroup}
        />
        {destination && (
          <PinMarker
            kind="destination"
            lat={destination.lat}
            lng={destination.lng}
            label="Your destination"
          />
        )}
        {parkedCar && (
          <PinMarker
            kind="car"
            lat={parkedCar.lat}
            lng={parkedCar.lng}
            label="Your parked car"
            onPress={openMyCar}
          />
        )}
        {fix && <UserMarker lat={fix.lat} lng={fix.lng} />}
      </BaseMap>

      <View style={[styles.overlay, tabInsets]}>
        <MapTopControls
          center={camera.center}
          destination={destination}
          isLoading={isLoading}
          hiddenLayers={hiddenLayers}
          onChangeLayers={setHiddenLayers}
        />
        <View style={[styles.bottomControls, { bottom: tabInsets.paddingBottom }]}>
          <View style={styles.locateRow}>
            {isLive && !isLoading && <EmptyAreaHint viewport={viewport} />}
            {fix && (
              <IconButton
                icon="locate-outline"
                label="Show my location"
                variant="floating"
                onPress={camera.followUser}
                style={styles.locateButton}
              />
            )}
          </View>
          <View
            onLayout={({ nativeEvent }) => setPanelsHeight(nativeEvent.layout.height)}
            style={styles.panels}
          >
            <ActiveOfferBanner />
            {isLive ? (
              <LocationBanner />
            ) : (
              <OfflineBanner isOnline={isOnline} viewport={viewport} onRetry={retryLoading} />
            )}
            <MapActions destination={destination} onReport={() => setIsReporting(true)} />
          </View>
        </View>
      </View>

      {selection && (
        <SelectionSheet
          selection={selection}
          onSelect={setSelection}
          onClose={() => setSelection(null)}
        />
      )}
      {isReporting && <ReportSheet onClose={() => setIsReporting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  bottomControls: {
    position: 'absolute',
    left: spacing.medium,
    right: spacing.medium,
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  locateRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  locateButton: { marginLeft: 'auto' },
  panels: { gap: spacing.small, pointerEvents: 'box-none' },
});
