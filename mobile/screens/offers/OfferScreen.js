import { isOfferActive, isOfferOverdue } from '@curbloop/domain/offers/lifecycle.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useState } from 'react';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { useOfferQuery } from '../../hooks/offers/useOffers.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { GuidanceView } from '../guidance/GuidanceView.js';
import { HandoffPanel } from './HandoffPanel.js';
import { LeaverView } from './LeaverView.js';
import { OfferDetailPage } from './OfferDetailPage.js';
import { OfferOutcome } from './OfferOutcome.js';
import { UnavailableOffer } from './UnavailableOffer.js';

function PartyView({ offer }) {
  const nowMs = useServerTime(SECOND_MS);
  // The server erases the exact position when the offer ends, but the next step can still use it.
  const [spot] = useState(offer.isApproximate ? undefined : { lat: offer.lat, lng: offer.lng });

  if (!isOfferActive(offer)) return <OfferOutcome offer={offer} spot={spot} />;
  if (isOfferOverdue(offer, nowMs)) {
    return (
      <StateMessage
        icon="hourglass-outline"
        title="Time is up"
        message="The result will show here as soon as we reach Curbloop."
      />
    );
  }
  if (offer.role === 'leaver') return <LeaverView offer={offer} nowMs={nowMs} />;
  return (
    <GuidanceView destination={spot} title="Your spot">
      <HandoffPanel offer={offer} nowMs={nowMs} />
    </GuidanceView>
  );
}

/** One offer, as its viewer's role and its status require. */
export function OfferScreen({ route }) {
  const offerQuery = useOfferQuery(route.params.offerId);

  function renderOffer(offer) {
    if (offer.role) return <PartyView key={offer.id} offer={offer} />;
    if (offer.status === 'open') return <OfferDetailPage key={offer.id} offer={offer} />;
    return <UnavailableOffer status={offer.status} />;
  }

  if (offerQuery.error?.code === 'not_found') return <UnavailableOffer />;
  return <QueryView query={offerQuery}>{renderOffer}</QueryView>;
}
