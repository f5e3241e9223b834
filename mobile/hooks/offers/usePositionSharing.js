import { isAtSpot } from '@curbloop/domain/offers/handoff.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useHttpClient } from '../../context/ApiContext.js';
import { usePosition } from '../../context/PositionContext.js';
import { useRecentFix } from '../location/useRecentFix.js';
import { useActiveOffer } from './useOffers.js';

const UPDATE_INTERVAL_MS = 5 * SECOND_MS;

/** While the user is a seeker, sends their position at intervals, and at once when they arrive. */
export function usePositionSharing() {
  const httpClient = useHttpClient();
  const { activeOffer } = useActiveOffer();
  const { fix } = usePosition();
  const getRecentFix = useRecentFix();
  // After "Spot is gone", updates would show the leaver where the seeker parks instead.
  const isSharing = activeOffer?.role === 'seeker' && !activeOffer.spotGoneAt && fix !== null;
  const hasArrived = isSharing && isAtSpot(fix, activeOffer);

  // A failed update is not shown, because the next one replaces it.
  const { mutate: putPosition } = useMutation({
    mutationFn: ({ offerId, position }) => httpClient.put(`/offers/${offerId}/position`, position),
  });
  const sendPosition = useEffectEvent(() => {
    const position = getRecentFix();
    if (isSharing && position) putPosition({ offerId: activeOffer.id, position });
  });

  useEffect(() => {
    if (!isSharing) return;
    sendPosition();
    const intervalId = setInterval(() => sendPosition(), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isSharing, hasArrived]);
}
