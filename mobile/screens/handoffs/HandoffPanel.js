import { getOtherRole } from '@curbloop/domain/offers/lifecycle.js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { HandoffNotice } from '../../components/offers/HandoffNotice.js';
import { QuickMessages } from '../../components/offers/QuickMessages.js';
import { VehicleSummary } from '../../components/vehicles/VehicleSummary.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { useSendMessage } from '../../hooks/offers/useHandoffActions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { spacing } from '../../theme.js';
import { describeLeaveTime } from '../../utils/offers/labels.js';
import { findLastMessage } from '../../utils/offers/messages.js';

/** The other driver's vehicle and the messages of an accepted offer, for either party. */
export function HandoffPanel({ offer, nowMs }) {
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const sendMessage = useSendMessage(offer);
  const isSeeker = offer.role === 'seeker';

  return (
    <View style={styles.panel}>
      <VehicleSummary
        vehicle={isSeeker ? offer.vehicle : offer.seekerVehicle}
        caption={isSeeker ? describeLeaveTime(offer, nowMs) : 'Taking your spot'}
      />
      {isOnline ? (
        <HandoffNotice
          offer={offer}
          lastReceivedMessage={findLastMessage(offer, getOtherRole(offer.role))}
          nowMs={nowMs}
        />
      ) : (
        <OfflineNotice action="reach the other driver" />
      )}
      {isSeeker && offer.note !== '' && <AppText variant="secondary">“{offer.note}”</AppText>}
      <QuickMessages
        lastSentCode={findLastMessage(offer, offer.role)?.code}
        disabled={!isOnline || sendMessage.isPending}
        onSend={(code) => sendMessage.mutate(code, { onError: showError })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.small },
});
