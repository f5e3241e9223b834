import { APPROXIMATE_RADIUS_METERS } from '@curbloop/domain/offers/limits.js';
import { useState } from 'react';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { ApproximateArea } from '../../components/map/ApproximateArea.js';
import { MapThumbnail } from '../../components/map/MapThumbnail.js';
import { FlagButton } from '../moderation/FlagButton.js';
import { AcceptForm } from './AcceptForm.js';
import { OfferDetails } from './OfferDetails.js';
import { SeekerVehicleField } from './SeekerVehicleField.js';

export function OfferDetailPage({ offer }) {
  const [vehicleId, setVehicleId] = useState();
  return (
    <ScrollScreen footer={<AcceptForm offer={offer} vehicleId={vehicleId} />}>
      <MapThumbnail center={offer}>
        <ApproximateArea center={offer} radiusMeters={APPROXIMATE_RADIUS_METERS} />
      </MapThumbnail>
      <OfferDetails offer={offer} />
      <SeekerVehicleField offerId={offer.id} value={vehicleId} onChange={setVehicleId} />
      <FlagButton label="Flag or block" targetType="offer" targetId={offer.id} />
    </ScrollScreen>
  );
}
