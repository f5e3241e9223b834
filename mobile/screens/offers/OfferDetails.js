import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { DetailRow } from '../../components/content/DetailRow.js';
import { Rows } from '../../components/layout/Rows.js';
import { VehicleSummary } from '../../components/vehicles/VehicleSummary.js';
import { usePosition } from '../../context/PositionContext.js';
import { useOfferRoute } from '../../hooks/offers/useOfferRoute.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { formatCount, formatDistance, formatDuration, formatNumber } from '../../utils/format.js';
import { describeLeaveTime } from '../../utils/offers/labels.js';

function describeDistance(distanceMeters, route) {
  const distance = `About ${formatDistance(distanceMeters)}`;
  if (!route) return distance;
  const duration = formatDuration(route.durationSeconds * SECOND_MS);
  return `${distance}\n${duration} ${route.isEstimate ? '(straight-line estimate)' : 'drive'}`;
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
            value={describeDistance(calculateDistanceMeters(fix, offer), route)}
          />
        )}
        {average && (
          <DetailRow
            icon="star-outline"
            label="Driver"
            value={`${formatNumber(average)} from ${formatCount(count, 'rating')}`}
          />
        )}
      </Rows>
    </>
  );
}
