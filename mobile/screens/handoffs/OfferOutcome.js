import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { StarRating } from '../../components/offers/StarRating.js';
import { useRateOffer } from '../../hooks/offers/useOffers.js';
import { useParkedCarCleanup } from '../../hooks/offers/useParkedCarCleanup.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { describeOutcome } from '../../utils/offers/outcomes.js';
import { FlagButton } from '../moderation/FlagButton.js';
import { NextStepButton } from './NextStepButton.js';

/** @param {object} [props.spot] The exact position, if this phone saw the offer before it ended. */
export function OfferOutcome({ offer, spot }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const rateOffer = useRateOffer(offer.id);
  const [stars, setStars] = useState(0);
  const isRated = offer.ownStars !== null || rateOffer.isSuccess;
  useParkedCarCleanup(offer);

  const footer = (
    <>
      {stars > 0 && !isRated ? (
        <>
          {isOnline ? <ErrorNotice error={rateOffer.error} /> : <OfflineNotice action="rate" />}
          <Button
            label="Send rating"
            disabled={!isOnline}
            isLoading={rateOffer.isPending}
            onPress={() => rateOffer.mutate(stars)}
          />
        </>
      ) : (
        <NextStepButton offer={offer} spot={spot} />
      )}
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
      {offer.status === 'completed' && (
        <StarRating
          title={isRated ? 'Thanks for your rating' : 'How was the other driver?'}
          value={offer.ownStars ?? stars}
          disabled={isRated}
          onChange={setStars}
        />
      )}
      {offer.seekerId && (
        <FlagButton label="Flag or block" targetType="offer" targetId={offer.id} />
      )}
    </ScrollScreen>
  );
}
