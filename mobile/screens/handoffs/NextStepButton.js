import { useNavigation, useRoute } from '@react-navigation/native';
import { Button } from '../../components/controls/Button.js';
import { useParkedCar } from '../../hooks/parking/useParkedCar.js';
import { useConfig } from '../../hooks/useConfig.js';
import { NextOption } from '../parking/NextOption.js';

/** The main action for a party to an offer that has ended. */
export function NextStepButton({ offer, spot }) {
  const navigation = useNavigation();
  const { trip } = useRoute().params;
  const { switchOffersEnabled } = useConfig();
  const { saveParkedCar } = useParkedCar();
  const isCompleted = offer.status === 'completed';

  function openMyCar() {
    if (spot) saveParkedCar(spot);
    navigation.replace('MyCar');
  }

  if (offer.role === 'seeker' && isCompleted) {
    return <Button label="I parked here" icon="car-outline" onPress={openMyCar} />;
  }
  if (offer.role === 'seeker') return <NextOption lostOption={offer} trip={trip} />;
  if (!switchOffersEnabled) return null;
  // After a completion another car is in the spot, so the new offer starts at the leaver's location.
  const position = isCompleted ? undefined : spot;
  return (
    <Button
      label="Offer again"
      icon="refresh-outline"
      variant={isCompleted ? 'secondary' : 'primary'}
      onPress={() => navigation.replace('CreateOffer', { position })}
    />
  );
}
