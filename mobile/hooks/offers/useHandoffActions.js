import { ESCROW_POINTS } from '@curbloop/domain/offers/limits.js';
import { useMutation } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';
import { useDialog } from '../../context/DialogContext.js';
import { formatTime } from '../../utils/format.js';
import { useRecentFix } from '../location/useRecentFix.js';
import { useSpeedCheck } from '../location/useSpeedCheck.js';
import { useOfferMutation } from './useOffers.js';

function describeCancellationCost({ role, status, spotGoneAt, expiresAt }) {
  if (role === 'seeker' && spotGoneAt) {
    return `Cancelling costs you ${ESCROW_POINTS} points. Leave the handoff open and you get them back by ${formatTime(expiresAt)}, even if you drive on.`;
  }
  if (role === 'seeker') {
    return `Cancelling costs you ${ESCROW_POINTS} points. They go to the driver who is waiting for you.`;
  }
  if (status === 'open') return 'Your spot will come off the map.';
  return `The other driver will get their ${ESCROW_POINTS} points back.`;
}

export function useCancelOffer(offer) {
  const showDialog = useDialog();
  const noun = offer.status === 'open' ? 'offer' : 'handoff';
  const mutation = useOfferMutation((httpClient) => httpClient.post(`/offers/${offer.id}/cancel`));

  async function confirmAndMutate(...parameters) {
    const isConfirmed = await showDialog({
      title: `Cancel this ${noun}?`,
      message: describeCancellationCost(offer),
      confirmLabel: 'Yes, cancel',
      cancelLabel: `Keep ${noun}`,
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(...parameters);
  }

  return { ...mutation, mutate: confirmAndMutate };
}

export function useCompleteOffer(offer) {
  const showDialog = useDialog();
  const getRecentFix = useRecentFix();
  const path = `/offers/${offer.id}/complete`;

  async function completeIfConfirmed(httpClient, reasonText) {
    const distanceConfirmed = await showDialog({
      icon: 'location-outline',
      title: 'Did you get the spot?',
      message: `${reasonText} If you confirm, your ${ESCROW_POINTS} points go to the other driver.`,
      confirmLabel: 'Yes, I got the spot',
      cancelLabel: 'Not yet',
    });
    return distanceConfirmed ? httpClient.post(path, { distanceConfirmed }) : null;
  }

  return useOfferMutation(async (httpClient) => {
    const isSeeker = offer.role === 'seeker';
    if (isSeeker && offer.spotGoneAt) {
      return completeIfConfirmed(httpClient, 'You said the spot was gone.');
    }
    try {
      return await httpClient.post(path, { position: isSeeker ? getRecentFix() : null }, {});
    } catch (error) {
      if (error.code !== 'confirmation_required') throw error;
    }
    // For the leaver, the server has asked the seeker, which the refetched offer shows.
    if (!isSeeker) return null;
    return completeIfConfirmed(httpClient, "Your phone doesn't place you at the spot.");
  });
}

export function useReportSpotGone(offer) {
  const getRecentFix = useRecentFix();
  const checkSpeed = useSpeedCheck();

  return useOfferMutation(async (httpClient) => {
    const position = getRecentFix();
    const speedFields = await checkSpeed(position);
    if (!speedFields) return null;
    return httpClient.post(`/offers/${offer.id}/spot-gone`, { position, ...speedFields });
  });
}

export function useSendMessage(offer) {
  const httpClient = useHttpClient();
  const getRecentFix = useRecentFix();
  const checkSpeed = useSpeedCheck();

  return useMutation({
    async mutationFn(code) {
      const speedFields = await checkSpeed(getRecentFix());
      if (!speedFields) return null;
      return httpClient.post(`/offers/${offer.id}/messages`, { code, ...speedFields }, { code });
    },
    meta: { topics: ['offers'] },
  });
}
