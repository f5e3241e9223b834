import { getOtherRole } from '@curbloop/domain/offers/lifecycle.js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { HandoffNotice } from '../../components/offers/HandoffNotice.js';
import { VehicleSummary } from '../../components/vehicles/VehicleSummary.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { spacing } from '../../theme.js';
import { describeLeaveTime } from '../../utils/offers/labels.js';
import { findLastMessage } from '../../utils/offers/messages.js';

function StatusNotice({ offer, refreshError, nowMs }) {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineNotice action="reach the other driver" />;
  if (refreshError) return <ErrorNotice error={refreshError} />;
  return (
    <HandoffNotice
      offer={offer}
      lastReceivedMessage={findLastMessage(offer, getOtherRole(offer.role))}
      nowMs={nowMs}
    />
  );
}

/** The other driver's latest message and vehicle in an accepted offer, for either party. */
export function HandoffPanel({ offer, refreshError, nowMs }) {
  const isSeeker = offer.role === 'seeker';

  return (
    <View style={styles.panel}>
      <StatusNotice offer={offer} refreshError={refreshError} nowMs={nowMs} />
      <VehicleSummary
        vehicle={isSeeker ? offer.vehicle : offer.seekerVehicle}
        caption={isSeeker ? describeLeaveTime(offer, nowMs) : 'Taking your spot'}
      />
      {isSeeker && offer.note !== '' && <AppText variant="secondary">“{offer.note}”</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.small },
});
