import { COMPLETION_POINTS } from '@curbloop/domain/offers/lifecycle.js';
import { toEpochMs } from '@curbloop/domain/time.js';
import { AppText } from '../../components/content/AppText.js';
import { DetailRow } from '../../components/content/DetailRow.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { VehicleSummary } from '../../components/vehicles/VehicleSummary.js';
import { useCancelOffer } from '../../hooks/offers/useHandoffActions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatDuration } from '../../utils/format.js';
import { describeLeaveTime } from '../../utils/offers/labels.js';

export function OfferStatusPanel({ offer, nowMs }) {
  return (
    <>
      <AppText variant="secondary">
        Keep Curbloop open to see when someone accepts. A handoff earns you {COMPLETION_POINTS}{' '}
        points.
      </AppText>
      <VehicleSummary vehicle={offer.vehicle} caption={describeLeaveTime(offer, nowMs)} />
      {offer.note !== '' && <AppText variant="secondary">“{offer.note}”</AppText>}
      <DetailRow
        icon="hourglass-outline"
        label="Offer ends in"
        value={formatDuration(toEpochMs(offer.expiresAt) - nowMs)}
      />
    </>
  );
}

export function OfferStatusFooter({ offer, refreshError }) {
  const isOnline = useIsOnline();
  const cancelOffer = useCancelOffer(offer);

  return (
    <>
      {isOnline ? (
        <ErrorNotice error={cancelOffer.error ?? refreshError} />
      ) : (
        <OfflineNotice action="see who accepts" />
      )}
      <Button
        label="Cancel offer"
        variant="destructive"
        disabled={!isOnline}
        isLoading={cancelOffer.isPending}
        onPress={cancelOffer.mutate}
      />
    </>
  );
}
