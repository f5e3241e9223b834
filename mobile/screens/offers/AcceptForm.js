import { findAcceptWarning } from '@curbloop/domain/offers/handoff.js';
import { COMPLETION_POINTS } from '@curbloop/domain/offers/lifecycle.js';
import {
  ESCROW_POINTS,
  HOLD_DURATION_MS,
  MIN_POINTS_TO_ACCEPT,
} from '@curbloop/domain/offers/limits.js';
import { POINTS_AWARDS } from '@curbloop/domain/points.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/feedback/Notice.js';
import { usePosition } from '../../context/PositionContext.js';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.js';
import { useOfferRoute } from '../../hooks/offers/useOfferRoute.js';
import { useAcceptOffer } from '../../hooks/offers/useOffers.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { formatCount, formatDuration } from '../../utils/format.js';

const HOLD_TEXT = `A handoff ends ${formatDuration(HOLD_DURATION_MS)} after you accept`;
const WARNING_MESSAGES = {
  leaves_after_hold: `${HOLD_TEXT}, which is before this driver leaves. Accept a little later.`,
  arrives_after_hold: `${HOLD_TEXT}, and your drive takes longer than that.`,
  arrives_after_leave: "You'd arrive after this driver plans to leave, so they may not wait.",
};

function PointsRequirement({ spendablePoints }) {
  const label = `Need ${MIN_POINTS_TO_ACCEPT} points`;
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`Accept: ${label}`}
        icon="lock-closed-outline"
        disabled
      />
      <AppText variant="secondary" isCentered>
        You have {formatCount(spendablePoints, 'point')} to spend. Report an empty spot to earn{' '}
        {POINTS_AWARDS.report}, or hand over your own to earn {COMPLETION_POINTS}.
      </AppText>
    </>
  );
}

function TimingWarning({ offer }) {
  const nowMs = useServerTime(10 * SECOND_MS);
  const route = useOfferRoute(offer, usePosition().fix);
  const warning = findAcceptWarning(offer, nowMs, route?.durationSeconds);
  return (
    warning && <Notice tone="warning" icon="time-outline" message={WARNING_MESSAGES[warning]} />
  );
}

/** Without `vehicleId` the server uses the seeker's default vehicle. */
export function AcceptForm({ offer, vehicleId }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { spendablePoints } = useCurrentUser();
  const acceptOffer = useAcceptOffer(offer.id, () =>
    navigation.navigate('Offer', { offerId: offer.id }, { merge: true }),
  );

  function renderNotice() {
    if (!isOnline) return <OfflineNotice action="accept" />;
    if (acceptOffer.error) return <ErrorNotice error={acceptOffer.error} />;
    return <TimingWarning offer={offer} />;
  }

  // The balance can drop by the escrow before the response to the accept arrives.
  if (spendablePoints < MIN_POINTS_TO_ACCEPT && !acceptOffer.isPending) {
    return <PointsRequirement spendablePoints={spendablePoints} />;
  }
  return (
    <>
      {renderNotice()}
      <Button
        label="Accept"
        disabled={!isOnline}
        isLoading={acceptOffer.isPending}
        onPress={() => acceptOffer.mutate(vehicleId)}
      />
      <AppText variant="caption" isCentered>
        Costs {ESCROW_POINTS} points, refunded if the driver cancels or time runs out. Accept to see
        the exact spot.
      </AppText>
    </>
  );
}
