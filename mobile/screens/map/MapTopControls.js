import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton.js';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen.js';
import { LayerChips } from '../../components/map/LayerChips.js';
import { MapAction } from '../../components/map/MapAction.js';
import { SearchPill } from '../../components/search/SearchPill.js';
import { useConfig } from '../../hooks/useConfig.js';
import { colors, radii, shadows, spacing } from '../../theme.js';
import { getDestinationTitle } from '../../utils/search/labels.js';
import { MAP_LAYERS } from './mapLayers.js';

function MapTools({ center, isRow }) {
  const navigation = useNavigation();
  return (
    <View style={[styles.tools, isRow && styles.toolRow]}>
      <MapAction
        icon="calendar-outline"
        label="Reserve"
        accessibilityLabel="Reserve a driveway"
        onPress={() => navigation.navigate('RentalSearch', { position: center })}
      />
      <MapAction
        icon="camera-outline"
        label="Add info"
        accessibilityLabel="Add Parking Info"
        onPress={() => navigation.navigate('ParkingInfoEditor', { position: center })}
      />
    </View>
  );
}

/** The search, the layer chips and the tools. On a short screen the chips replace the tools. */
export function MapTopControls({ center, destination, isLoading, hiddenLayers, onChangeLayers }) {
  const navigation = useNavigation();
  const { switchOffersEnabled } = useConfig();
  const isShortScreen = useIsShortScreen();
  const [areChipsRevealed, setAreChipsRevealed] = useState(false);
  const { offers, ...layersWithoutOffers } = MAP_LAYERS;

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <SearchPill
          value={getDestinationTitle(destination)}
          placeholder="Search for an address"
          isLoading={isLoading}
          onPress={() =>
            navigation.navigate('AddressSearch', { returnTo: 'Map', biasPosition: center })
          }
          onClear={() => navigation.setParams({ destination: undefined })}
          style={styles.searchPill}
        />
        {isShortScreen && (
          <IconButton
            icon={areChipsRevealed ? 'chevron-up-outline' : 'layers-outline'}
            label={areChipsRevealed ? 'Hide map layers' : 'Choose map layers'}
            variant="floating"
            onPress={() => setAreChipsRevealed(!areChipsRevealed)}
          />
        )}
      </View>
      {(areChipsRevealed || !isShortScreen) && (
        <LayerChips
          layers={switchOffersEnabled ? MAP_LAYERS : layersWithoutOffers}
          hiddenLayers={hiddenLayers}
          onChange={onChangeLayers}
        />
      )}
      {!(areChipsRevealed && isShortScreen) && <MapTools center={center} isRow={isShortScreen} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
  },
  searchPill: { flex: 1, backgroundColor: colors.card, ...shadows.button },
  tools: {
    alignSelf: 'flex-end',
    marginTop: spacing.small,
    marginHorizontal: spacing.medium,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.button,
  },
  // At the right edge, two banners would push the locate button over the tools.
  toolRow: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: spacing.medium,
    paddingHorizontal: spacing.medium,
  },
});
