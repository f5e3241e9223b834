import { decodePolyline } from '@curbloop/domain/mapData/polyline.js';
import { VISIBLE_APPROACH_METERS } from '@curbloop/domain/offers/limits.js';
import { useMemo } from 'react';
import { createRegion } from '../../utils/map/regions.js';
import { BaseMap } from '../map/BaseMap.js';
import { PinMarker } from '../map/PinMarker.js';
import { RouteLine } from '../map/RouteLine.js';

/** The leaver's spot, the end of the seeker's route, and the seeker once they are on it. */
export function ApproachMap({ offer }) {
  const { approachPolyline, isNearby } = offer.seekerProgress ?? {};
  const points = useMemo(
    () => approachPolyline && decodePolyline(approachPolyline),
    [approachPolyline],
  );

  return (
    <BaseMap initialRegion={createRegion(offer, VISIBLE_APPROACH_METERS)}>
      {points && <RouteLine points={points} />}
      <PinMarker kind="offer" lat={offer.lat} lng={offer.lng} label="Your spot" />
      {isNearby && <PinMarker {...points[0]} kind="car" label="The other driver" />}
    </BaseMap>
  );
}
