import { isOfferActive, isOfferOverdue } from '@curbloop/domain/offers/lifecycle.js';
import { SECOND_MS, toEpochMs } from '@curbloop/domain/time.js';
import { useEffect, useState } from 'react';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { useOfferQuery } from '../../hooks/offers/useOffers.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { formatDuration } from '../../utils/format.js';
import { LeaverView } from '../handoffs/LeaverView.js';
import { OfferOutcome } from '../handoffs/OfferOutcome.js';
import { SeekerView } from '../handoffs/SeekerView.js';
import { NextOption } from '../parking/NextOption.js';
import { OfferDetailPage } from './OfferDetailPage.js';
import { UnavailableOffer } from './UnavailableOffer.js';

function getScreenTitle(offer, nowMs) {
  const isHandoff = offer?.role && offer.status === 'accepted' && !isOfferOverdue(offer, nowMs);
  if (!isHandoff) return 'Switch Offer';
  return `Handoff · ${formatDuration(toEpochMs(offer.expiresAt) - nowMs)} left`;
}

function PartyView({ offer, refreshError, nowMs }) {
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
  if (offer.role === 'leaver') {
    return <LeaverView offer={offer} refreshError={refreshError} nowMs={nowMs} />;
  }
  return <SeekerView offer={offer} spot={spot} refreshError={refreshError} nowMs={nowMs} />;
}

/** A driver who chose the offer in Find parking has a `trip`, which continues with its next option. */
function LostOffer({ offerId, status, trip }) {
  return (
    <ScrollScreen footer={trip && <NextOption lostOption={{ id: offerId }} trip={trip} />}>
      <UnavailableOffer status={status} hasAction={!trip} />
    </ScrollScreen>
  );
}

/** One offer, as its viewer's role and its status require. */
export function OfferScreen({ navigation, route }) {
  const { offerId, trip } = route.params;
  const offerQuery = useOfferQuery(offerId);
  const nowMs = useServerTime(5 * SECOND_MS);
  const title = getScreenTitle(offerQuery.data, nowMs);

  useEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);

  function renderOffer(offer) {
    if (offer.role) {
      return (
        <PartyView key={offer.id} offer={offer} refreshError={offerQuery.error} nowMs={nowMs} />
      );
    }
    if (offer.status === 'open') return <OfferDetailPage key={offer.id} offer={offer} />;
    return <LostOffer offerId={offerId} status={offer.status} trip={trip} />;
  }

  if (offerQuery.error?.code === 'not_found') return <LostOffer offerId={offerId} trip={trip} />;
  return <QueryView query={offerQuery}>{renderOffer}</QueryView>;
}
