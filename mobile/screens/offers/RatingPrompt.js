import { useState } from 'react';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { Card } from '../../components/layout/Card.js';
import { StarRating } from '../../components/offers/StarRating.js';
import { useRateOffer } from '../../hooks/offers/useOffers.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';

export function RatingPrompt({ offer }) {
  const isOnline = useIsOnline();
  const rateOffer = useRateOffer(offer.id);
  const [stars, setStars] = useState(0);
  const isRated = offer.ownStars !== null || rateOffer.isSuccess;

  return (
    <Card>
      <AppText variant="strong" aria-live="polite" isCentered>
        {isRated ? 'Thanks for your rating' : 'How was the other driver?'}
      </AppText>
      <StarRating value={offer.ownStars ?? stars} disabled={isRated} onChange={setStars} />
      {stars > 0 && !isRated && (
        <>
          {isOnline ? <ErrorNotice error={rateOffer.error} /> : <OfflineNotice action="rate" />}
          <Button
            label="Send rating"
            disabled={!isOnline}
            isLoading={rateOffer.isPending}
            onPress={() => rateOffer.mutate(stars)}
          />
        </>
      )}
    </Card>
  );
}
