import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button.js';
import { IconButton } from '../../components/controls/IconButton.js';
import { ActionBar } from '../../components/map/ActionBar.js';
import { usePosition } from '../../context/PositionContext.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { colors, spacing } from '../../theme.js';

/** The buttons within thumb reach. */
export function MapActions({ destination, hasParkedCar, onLocate, onReport }) {
  const navigation = useNavigation();
  const { switchOffersEnabled } = useConfig();
  const { permission, fix } = usePosition();
  const canPost = useIsOnline() && permission === 'precise';

  const actions = [
    { label: 'Report', icon: 'megaphone-outline', disabled: !canPost, onPress: onReport },
    switchOffersEnabled && {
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

  return (
    <>
      <View style={styles.mainRow}>
        <IconButton
          icon="car-outline"
          label="My car"
          variant="floating"
          color={hasParkedCar ? colors.onPrimary : colors.primary}
          onPress={() => navigation.navigate('MyCar')}
          style={hasParkedCar && styles.parkedCarButton}
        />
        <Button
          label={destination ? 'Find parking here' : 'Find parking'}
          icon={destination ? undefined : 'navigate-outline'}
          onPress={() => navigation.navigate('FindParking', { destination })}
          style={styles.findButton}
        />
        <IconButton
          icon="locate-outline"
          label="Show my location"
          variant="floating"
          disabled={!fix}
          onPress={onLocate}
        />
      </View>
      <ActionBar actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  findButton: { flex: 1 },
  parkedCarButton: { backgroundColor: colors.wordmark },
});
