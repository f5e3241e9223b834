import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { BottomPanel } from '../../components/layout/BottomPanel.js';
import { ApproachMap } from '../../components/offers/ApproachMap.js';
import { describeLeaverStatus } from '../../utils/offers/labels.js';
import { HandoffFooter } from './HandoffFooter.js';
import { HandoffPanel } from './HandoffPanel.js';
import { OfferStatusFooter, OfferStatusPanel } from './OfferStatusPanel.js';

/** The leaver's screen from posting an offer until it ends. */
export function LeaverView({ offer, refreshError, nowMs }) {
  const isAccepted = offer.status === 'accepted';
  // A sleeping phone receives no events, so the leaver would miss the acceptance.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        <ApproachMap offer={offer} />
      </View>
      <BottomPanel
        footer={
          isAccepted ? (
            <HandoffFooter offer={offer} />
          ) : (
            <OfferStatusFooter offer={offer} refreshError={refreshError} />
          )
        }
      >
        <AppText role="heading" aria-live="polite" variant="title">
          {describeLeaverStatus(offer, nowMs)}
        </AppText>
        {isAccepted ? (
          <HandoffPanel offer={offer} refreshError={refreshError} nowMs={nowMs} />
        ) : (
          <OfferStatusPanel offer={offer} nowMs={nowMs} />
        )}
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { flex: 1 },
});
