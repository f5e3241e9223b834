import { isAtSpot } from '@curbloop/domain/offers/handoff.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button.js';
import { usePosition } from '../../context/PositionContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import {
  useCancelOffer,
  useCompleteOffer,
  useReportSpotGone,
} from '../../hooks/offers/useHandoffActions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { spacing } from '../../theme.js';

/** The buttons that end an accepted offer, for either party. */
export function HandoffActions({ offer }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const { fix } = usePosition();
  const completeOffer = useCompleteOffer(offer);
  const cancelOffer = useCancelOffer(offer);
  const reportSpotGone = useReportSpotGone(offer);
  const isSeeker = offer.role === 'seeker';
  const isSpotGone = offer.spotGoneAt !== null;
  const canReportSpotGone = isSeeker && !isSpotGone && fix !== null && isAtSpot(fix, offer);

  function getButtonProps(mutation) {
    return {
      disabled: !isOnline,
      isLoading: mutation.isPending,
      onPress: () => mutation.mutate(undefined, { onError: showError }),
    };
  }

  if (isSpotGone && !isSeeker) {
    return <Button {...getButtonProps(cancelOffer)} label="Cancel handoff" />;
  }
  return (
    <View style={styles.row}>
      <Button {...getButtonProps(cancelOffer)} label="Cancel" variant="destructive" />
      {canReportSpotGone && (
        <Button
          {...getButtonProps(reportSpotGone)}
          label="Spot is gone"
          variant="secondary"
          style={styles.wideButton}
        />
      )}
      <Button
        {...getButtonProps(completeOffer)}
        label="Complete"
        variant={isSpotGone ? 'secondary' : 'primary'}
        style={styles.wideButton}
      />
      {isSpotGone && (
        <Button
          label="Find another spot"
          icon="search-outline"
          onPress={() => navigation.popTo('FindParking', {}, { merge: true })}
          style={styles.fullRowButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.small },
  wideButton: { flexGrow: 1 },
  fullRowButton: { width: '100%' },
});
