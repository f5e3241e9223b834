import { isAtSpot } from '@curbloop/domain/offers/handoff.js';
import { getPartyId } from '@curbloop/domain/offers/lifecycle.js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { HandoffNotice } from '../../components/offers/HandoffNotice.js';
import { QuickMessages } from '../../components/offers/QuickMessages.js';
import { VehicleSummary } from '../../components/vehicles/VehicleSummary.js';
import { usePosition } from '../../context/PositionContext.js';
import { useToast } from '../../context/ToastContext.js';
import {
  useCancelOffer,
  useCompleteOffer,
  useReportSpotGone,
  useSendMessage,
} from '../../hooks/offers/useHandoffActions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { spacing } from '../../theme.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { describeLeaveTime } from '../../utils/offers/labels.js';

/** The other driver's vehicle, the messages and the actions of an accepted offer, for either party. */
export function HandoffPanel({ offer, nowMs }) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { fix } = usePosition();
  const sendMessage = useSendMessage(offer);
  const completeOffer = useCompleteOffer(offer);
  const cancelOffer = useCancelOffer(offer);
  const reportSpotGone = useReportSpotGone(offer);

  const isSeeker = offer.role === 'seeker';
  const userId = getPartyId(offer, offer.role);
  const lastSentMessage = offer.messages.findLast(({ senderId }) => senderId === userId);
  const lastReceivedMessage = offer.messages.findLast(({ senderId }) => senderId !== userId);
  const canReportSpotGone = isSeeker && !offer.spotGoneAt && fix !== null && isAtSpot(fix, offer);

  function runMutation(mutation, variables) {
    mutation.mutate(variables, {
      onError: (error) => showToast(getErrorMessage(error), { isError: true }),
    });
  }

  function getButtonProps(mutation) {
    return {
      disabled: !isOnline,
      isLoading: mutation.isPending,
      onPress: () => runMutation(mutation),
    };
  }

  return (
    <View style={styles.panel}>
      <VehicleSummary
        vehicle={isSeeker ? offer.vehicle : offer.seekerVehicle}
        caption={isSeeker ? `Leaving ${describeLeaveTime(offer, nowMs)}` : 'Taking your spot'}
      />
      {isSeeker && offer.note !== '' && <AppText variant="secondary">“{offer.note}”</AppText>}
      {isOnline ? (
        <HandoffNotice offer={offer} lastReceivedMessage={lastReceivedMessage} nowMs={nowMs} />
      ) : (
        <OfflineNotice action="reach the other driver" />
      )}
      <QuickMessages
        lastSentCode={lastSentMessage?.code}
        disabled={!isOnline || sendMessage.isPending}
        onSend={(code) => runMutation(sendMessage, code)}
      />
      <View style={styles.actions}>
        <Button {...getButtonProps(cancelOffer)} label="Cancel" variant="destructive" />
        <Button
          {...getButtonProps(completeOffer)}
          label="Complete"
          icon="checkmark-outline"
          style={styles.mainAction}
        />
      </View>
      {canReportSpotGone && (
        <Button {...getButtonProps(reportSpotGone)} label="Spot is gone" variant="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.small },
  actions: { flexDirection: 'row', gap: spacing.small },
  mainAction: { flex: 1 },
});
