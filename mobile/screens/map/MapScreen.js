import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from '../../components/controls/IconButton.js';
import { useTabInsets } from '../../components/layout/useTabInsets.js';
import { ActionBar } from '../../components/map/ActionBar.js';
import { BaseMap } from '../../components/map/BaseMap.js';
import { LayerChips } from '../../components/map/LayerChips.js';
import { UserMarker } from '../../components/map/UserMarker.js';
import { ZoneTiles } from '../../components/map/ZoneTiles.js';
import { usePosition } from '../../context/PositionContext.js';
import { useMapCamera } from '../../hooks/map/useMapCamera.js';
import { useViewport } from '../../hooks/map/useViewport.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { colors, spacing } from '../../theme.js';
import { listLivePins, listLiveZones } from '../../utils/map/liveLayers.js';
import { ActiveOfferBanner } from '../offers/ActiveOfferBanner.js';
import { ReportSheet } from '../reports/ReportSheet.js';
import { LocationBanner, OfflineBanner } from './MapBanners.js';
import { MAP_LAYERS } from './mapLayers.js';
import { MapMarkers } from './MapMarkers.js';
import { SelectionSheet } from './SelectionSheet.js';

const EXPIRY_CHECK_INTERVAL_MS = 5 * SECOND_MS;
// Zooming in does not separate pins that are this close, so they open as a list.
const SAME_POSITION_METERS = 20;

export function MapScreen({ navigation }) {
  const config = useConfig();
  const isOnline = useIsOnline();
  const tabInsets = useTabInsets();
  const nowMs = useServerTime(EXPIRY_CHECK_INTERVAL_MS);
  const { permission, fix, requestPermission } = usePosition();
  const camera = useMapCamera(fix ?? config.mapCenter, fix);
  const { viewport, error, isLoading, retryLoading } = useViewport(camera.bbox);
  const [hiddenLayers, setHiddenLayers] = useState([]);
  const [selection, setSelection] = useState(null);
  const [isReporting, setIsReporting] = useState(false);

  useEffect(() => {
    if (permission === 'undetermined') requestPermission();
  }, [permission, requestPermission]);

  const pins = viewport ? listLivePins(viewport, nowMs) : [];
  const zones = viewport ? listLiveZones(viewport, nowMs) : [];
  const selectZone = useLatestCallback((id) =>
    setSelection({ zone: zones.find((zone) => zone.id === id) }),
  );

  function selectGroup(group) {
    const isOnePosition = group.pins.every(
      (pin) => calculateDistanceMeters(pin, group) <= SAME_POSITION_METERS,
    );
    if (group.pins.length === 0 || !isOnePosition) camera.zoomIn(group);
    else setSelection(group.count === 1 ? { pin: group.pins[0] } : { pins: group.pins });
  }

  const canPost = isOnline && permission === 'precise';
  const actions = [
    {
      label: 'Report',
      icon: 'megaphone-outline',
      disabled: !canPost,
      onPress: () => setIsReporting(true),
    },
    config.switchOffersEnabled && {
      label: "I'm leaving",
      icon: 'swap-horizontal-outline',
      disabled: !canPost,
      onPress: () => navigation.navigate('CreateOffer'),
    },
    {
      label: 'List my spot',
      icon: 'home-outline',
      onPress: () => navigation.navigate('ListingEditor'),
    },
  ].filter(Boolean);
  const { offers, ...layersWithoutOffers } = MAP_LAYERS;

  return (
    <View style={styles.screen}>
      <BaseMap {...camera.mapProps}>
        {!hiddenLayers.includes('zones') && (
          <ZoneTiles bbox={camera.bbox} zones={zones} onPress={selectZone} />
        )}
        <MapMarkers
          bbox={camera.bbox}
          pins={pins}
          clusters={viewport?.clusters ?? []}
          hiddenLayers={hiddenLayers}
          onPressGroup={selectGroup}
        />
        {fix && <UserMarker lat={fix.lat} lng={fix.lng} />}
      </BaseMap>

      <View style={[styles.overlay, tabInsets]}>
        <LayerChips
          layers={config.switchOffersEnabled ? MAP_LAYERS : layersWithoutOffers}
          hiddenLayers={hiddenLayers}
          onChange={setHiddenLayers}
        />
        <View style={styles.bottomControls}>
          <View style={styles.buttonRow}>
            {isLoading && <ActivityIndicator aria-label="Loading the map" color={colors.primary} />}
            {fix && (
              <IconButton
                icon="locate-outline"
                label="Show my location"
                variant="floating"
                onPress={camera.followUser}
              />
            )}
          </View>
          <ActiveOfferBanner />
          {isOnline && !error ? (
            <LocationBanner />
          ) : (
            <OfflineBanner
              isOnline={isOnline}
              viewport={viewport}
              nowMs={nowMs}
              onRetry={retryLoading}
            />
          )}
          <ActionBar actions={actions} />
        </View>
      </View>

      {selection && (
        <SelectionSheet
          selection={selection}
          nowMs={nowMs}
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
  overlay: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  bottomControls: {
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    pointerEvents: 'box-none',
  },
  buttonRow: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.medium,
    pointerEvents: 'box-none',
  },
});
