import { APPROXIMATE_RADIUS_METERS } from '@curbloop/domain/offers/limits.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { ApproximateArea } from '../../components/map/ApproximateArea.js';
import { MapThumbnail } from '../../components/map/MapThumbnail.js';
import { OfferDetails } from './OfferDetails.js';

export function OfferDetailPage({ offer }) {
  return (
    <ScrollScreen>
      <MapThumbnail center={offer}>
        <ApproximateArea center={offer} radiusMeters={APPROXIMATE_RADIUS_METERS} />
      </MapThumbnail>
      <OfferDetails offer={offer} />
    </ScrollScreen>
  );
}
