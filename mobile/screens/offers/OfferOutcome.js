import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { useConfig } from '../../hooks/useConfig.js';
import { describeOutcome } from '../../utils/offers/outcomes.js';
import { RatingPrompt } from './RatingPrompt.js';

function NextStepButton({ offer, spot }) {
  const navigation = useNavigation();
  const { switchOffersEnabled } = useConfig();
  const isCompleted = offer.status === 'completed';

  if (offer.role === 'seeker' && isCompleted) {
    return (
      <Button
        label="I parked here"
        icon="car-outline"
        onPress={() => navigation.replace('MyCar', { parkedPosition: spot })}
      />
    );
  }
  if (offer.role === 'seeker') {
    return (
      <Button
        label="Find another spot"
        icon="search-outline"
        onPress={() => navigation.popTo('FindParking', {}, { merge: true })}
      />
    );
  }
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

/** @param {object} [props.spot] The exact position, if this phone saw the offer before it ended. */
export function OfferOutcome({ offer, spot }) {
  const navigation = useNavigation();

  const footer = (
    <>
      <NextStepButton offer={offer} spot={spot} />
      <Button
        label="Back to the map"
        variant="text"
        onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <StateMessage {...describeOutcome(offer)} />
      {offer.status === 'completed' && <RatingPrompt offer={offer} />}
      {offer.seekerId && (
        <Button
          label="Flag or block"
          icon="flag-outline"
          variant="text"
          onPress={() => navigation.navigate('Flag', { targetType: 'offer', targetId: offer.id })}
        />
      )}
    </ScrollScreen>
  );
}
