import { useKeepAwake } from 'expo-keep-awake';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/content/AppText.js';
import { ApproachMap } from '../../components/offers/ApproachMap.js';
import { colors, spacing } from '../../theme.js';
import { describeLeaverStatus } from '../../utils/offers/labels.js';
import { HandoffPanel } from './HandoffPanel.js';
import { OfferStatusPanel } from './OfferStatusPanel.js';

/** The leaver's screen from posting an offer until it ends. */
export function LeaverView({ offer, nowMs }) {
  const insets = useSafeAreaInsets();
  // A sleeping phone receives no events, so the leaver would miss the acceptance.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        <ApproachMap offer={offer} />
      </View>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[
          styles.panelContent,
          { paddingBottom: insets.bottom + spacing.medium },
        ]}
      >
        <AppText role="heading" aria-live="polite" variant="title">
          {describeLeaverStatus(offer, nowMs)}
        </AppText>
        {offer.status === 'open' ? (
          <OfferStatusPanel offer={offer} nowMs={nowMs} />
        ) : (
          <HandoffPanel offer={offer} nowMs={nowMs} />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  map: { flex: 1, minHeight: 140 },
  panel: { flexGrow: 0 },
  panelContent: {
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.large,
  },
});
