import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/controls/Button.js';
import { VehicleSummary } from '../../components/vehicles/VehicleSummary.js';
import { useOfferQuery } from '../../hooks/offers/useOffers.js';
import { FlagButton } from '../moderation/FlagButton.js';
import { AcceptForm } from './AcceptForm.js';
import { OfferDetails } from './OfferDetails.js';
import { SeekerVehicleField } from './SeekerVehicleField.js';
import { UnavailableOffer } from './UnavailableOffer.js';

export function OfferPinDetails({ pin }) {
  const navigation = useNavigation();
  // The pin holds most of the public offer, so the sheet opens at once, and offline too.
  const { data: offer = pin, error } = useOfferQuery(pin.id);
  const [vehicleId, setVehicleId] = useState();

  if (error?.code === 'not_found') return <UnavailableOffer />;
  if (offer.role) {
    return (
      <>
        <VehicleSummary vehicle={offer.vehicle} caption="Your Switch Offer" />
        <Button
          label="View my offer"
          onPress={() => navigation.navigate('Offer', { offerId: pin.id })}
        />
      </>
    );
  }
  if (offer.status !== 'open') return <UnavailableOffer status={offer.status} />;
  return (
    <>
      <OfferDetails offer={offer} />
      <SeekerVehicleField offerId={offer.id} value={vehicleId} onChange={setVehicleId} />
      <AcceptForm offer={offer} vehicleId={vehicleId} />
      <FlagButton label="Flag or block" targetType="offer" targetId={offer.id} />
    </>
  );
}
