import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { findAcceptWarning } from '@curbloop/domain/offers/handoff.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { DetailRow } from '../../components/content/DetailRow.js';
import { Rows } from '../../components/layout/Rows.js';
import { VehicleSummary } from '../../components/vehicles/VehicleSummary.js';
import { usePosition } from '../../context/PositionContext.js';
import { useOfferRoute } from '../../hooks/offers/useOfferRoute.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { formatCount, formatDistance, formatDuration, formatNumber } from '../../utils/format.js';
import { describeLeaveTime } from '../../utils/offers/labels.js';
import { FlagButton } from '../moderation/FlagButton.js';
import { AcceptForm } from './AcceptForm.js';

function describeDrive({ durationSeconds, isEstimate }) {
  const duration = formatDuration(durationSeconds * SECOND_MS);
  return isEstimate ? `${duration} (straight-line estimate)` : duration;
}

/** An open offer, for a driver who can accept it. A map pin, which has no rating, also works. */
export function OfferDetails({ offer }) {
  const nowMs = useServerTime(10 * SECOND_MS);
  const { fix } = usePosition();
  const route = useOfferRoute(offer, fix);
  const { average, count } = offer.leaverRating ?? {};

  return (
    <>
      <VehicleSummary vehicle={offer.vehicle} caption={describeLeaveTime(offer, nowMs)} />
      <Rows>
        {fix && (
          <DetailRow
            icon="navigate-outline"
            label="Distance"
            value={`About ${formatDistance(calculateDistanceMeters(fix, offer))}`}
          />
        )}
        {fix && (
          <DetailRow icon="car-outline" label="Drive" value={route ? describeDrive(route) : '–'} />
        )}
        {average && (
          <DetailRow
            icon="star-outline"
            label="Driver"
            value={`${formatNumber(average)} from ${formatCount(count, 'rating')}`}
          />
        )}
      </Rows>
      <AcceptForm
        offerId={offer.id}
        warning={findAcceptWarning(offer, nowMs, route?.durationSeconds)}
      />
      <FlagButton label="Flag or block" targetType="offer" targetId={offer.id} />
    </>
  );
}
