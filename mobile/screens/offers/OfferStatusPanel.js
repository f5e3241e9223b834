import { COMPLETION_POINTS } from '@curbloop/domain/offers/lifecycle.js';
import { toEpochMs } from '@curbloop/domain/time.js';
import { AppText } from '../../components/content/AppText.js';
import { DetailRow } from '../../components/content/DetailRow.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { Rows } from '../../components/layout/Rows.js';
import { VehicleSummary } from '../../components/vehicles/VehicleSummary.js';
import { useCancelOffer } from '../../hooks/offers/useHandoffActions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatCountdown } from '../../utils/format.js';
import { describeLeaveTime } from '../../utils/offers/labels.js';

export function OfferStatusPanel({ offer, nowMs }) {
  const isOnline = useIsOnline();
  const cancelOffer = useCancelOffer(offer);

  return (
    <>
      <AppText variant="secondary">Keep Curbloop open to see when someone accepts.</AppText>
      <VehicleSummary
        vehicle={offer.vehicle}
        caption={`Leaving ${describeLeaveTime(offer, nowMs)}`}
      />
      <Rows>
        <DetailRow
          icon="hourglass-outline"
          label="Offer ends in"
          value={formatCountdown(toEpochMs(offer.expiresAt) - nowMs)}
        />
        <DetailRow
          icon="sparkles-outline"
          label="A handoff earns"
          value={`${COMPLETION_POINTS} points`}
        />
        {offer.note !== '' && (
          <DetailRow icon="document-text-outline" label="Note" value={offer.note} />
        )}
      </Rows>
      {isOnline ? (
        <ErrorNotice error={cancelOffer.error} />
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
