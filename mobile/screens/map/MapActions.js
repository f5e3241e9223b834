import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button.js';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen.js';
import { MapAction } from '../../components/map/MapAction.js';
import { usePosition } from '../../context/PositionContext.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { colors, radii, shadows, spacing } from '../../theme.js';

/** The main actions, on one card within thumb reach. */
export function MapActions({ destination, onReport }) {
  const navigation = useNavigation();
  const { switchOffersEnabled } = useConfig();
  const { permission } = usePosition();
  const canPost = useIsOnline() && permission === 'precise';
  // With icons, enlarged text wraps the buttons, and a second row would cover a short screen's map.
  const hasIcons = !useIsShortScreen();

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
    <View style={styles.card}>
      <View style={styles.mainRow}>
        <Button
          label={destination ? 'Find parking here' : 'Find parking'}
          icon={hasIcons && !destination ? 'navigate-outline' : undefined}
          onPress={() => navigation.navigate('FindParking', { destination })}
          style={styles.findButton}
        />
        <Button
          label="My car"
          icon={hasIcons ? 'car-outline' : undefined}
          variant="text"
          onPress={() => navigation.navigate('MyCar')}
          style={styles.carButton}
        />
      </View>
      <View style={styles.actionRow}>
        {actions.map((action) => (
          <MapAction key={action.label} {...action} style={styles.action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.small,
    paddingBottom: 2,
    gap: 2,
    borderRadius: radii.control + spacing.small,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  mainRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  findButton: { flexGrow: 4, paddingHorizontal: spacing.medium },
  carButton: {
    flexGrow: 1,
    paddingHorizontal: spacing.medium,
    backgroundColor: colors.primaryFaint,
  },
  actionRow: { flexDirection: 'row' },
  action: { flex: 1 },
});
