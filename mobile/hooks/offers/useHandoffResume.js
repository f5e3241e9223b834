import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useActiveOffer } from './useOffers.js';

/** Opens the handoff that was under way when the app started. */
export function useHandoffResume() {
  const navigation = useNavigation();
  const { activeOffer, isFetchedAfterMount } = useActiveOffer();
  const isDecidedRef = useRef(false);
  const offerId = activeOffer?.status === 'accepted' ? activeOffer.id : null;

  useEffect(() => {
    if (isDecidedRef.current) return;
    if (offerId) navigation.navigate('Offer', { offerId });
    isDecidedRef.current = offerId !== null || isFetchedAfterMount;
  }, [navigation, offerId, isFetchedAfterMount]);
}
