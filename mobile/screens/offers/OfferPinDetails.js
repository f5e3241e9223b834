import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button.js';
import { VehicleSummary } from '../../components/vehicles/VehicleSummary.js';
import { useOfferQuery } from '../../hooks/offers/useOffers.js';
import { OfferDetails } from './OfferDetails.js';
import { UnavailableOffer } from './UnavailableOffer.js';

export function OfferPinDetails({ pin }) {
  const navigation = useNavigation();
  // The pin holds most of the public offer, so the sheet opens at once, and offline too.
  const { data: offer = pin, error } = useOfferQuery(pin.id);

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
  return offer.status === 'open' ? (
    <OfferDetails offer={offer} />
  ) : (
    <UnavailableOffer status={offer.status} />
  );
}
