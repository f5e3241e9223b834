import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { usePosition } from '../../context/PositionContext.js';
import { useActiveOffer } from '../../hooks/offers/useOffers.js';
import { useVehiclesQuery } from '../../hooks/vehicles/useVehicles.js';
import { OfferForm } from './OfferForm.js';

export function CreateOfferScreen({ navigation, route }) {
  const { position, leaveInMinutes } = route.params ?? {};
  const { fix } = usePosition();
  const vehiclesQuery = useVehiclesQuery();
  const offerId = useActiveOffer().activeOffer?.id;
  const [spot, setSpot] = useState(position);
  if (!spot && fix) setSpot(fix);

  // A user has one offer at a time, whether this form has just created it or it existed before.
  useEffect(() => {
    if (offerId) navigation.replace('Offer', { offerId });
  }, [navigation, offerId]);

  if (offerId) return null;
  if (!spot) {
    return (
      <StateMessage
        icon="location-outline"
        title="Finding your spot"
        message="Offering a spot needs your location. If this takes long, check that location is on."
        actionLabel="Open phone settings"
        onAction={() => Linking.openSettings()}
      />
    );
  }
  return (
    <QueryView query={vehiclesQuery}>
      {(vehicles) => (
        <OfferForm
          spot={spot}
          vehicles={vehicles}
          suggestedMinutes={leaveInMinutes}
          onMoveSpot={setSpot}
        />
      )}
    </QueryView>
  );
}
