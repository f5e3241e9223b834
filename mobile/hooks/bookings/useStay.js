import { roundUpToStartStep } from '@curbloop/domain/rentals/bookingRules.js';
import { MINUTE_MS, SECOND_MS } from '@curbloop/domain/time.js';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useHttpClient } from '../../context/ApiContext.js';
import { resolveStay } from '../../utils/bookings/stay.js';
import { useServerTime } from '../useServerTime.js';

/** The stay that the driver is choosing at a listing. `stay` is set once the free times load. */
export function useStay(listingId, initialChoice) {
  const httpClient = useHttpClient();
  const nowMs = useServerTime(SECOND_MS);
  const [choice, setChoice] = useState(initialChoice);
  const query = {
    date: choice.isNow ? undefined : choice.date,
    durationMinutes: choice.durationMinutes,
  };
  const freeTimesQuery = useQuery({
    queryKey: ['listings', 'freeTimes', listingId, query],
    queryFn: () => httpClient.get(`/listings/${listingId}/free-times`, query),
    placeholderData: keepPreviousData,
    // Other drivers' bookings send this phone no event.
    refetchInterval: MINUTE_MS,
    staleTime: 0,
    enabled: useIsFocused(),
  });
  const stay = freeTimesQuery.data && resolveStay(choice, freeTimesQuery.data, nowMs);

  // Keeping `isNow` stops a longer duration from switching "Park now" to "Reserve" unasked.
  function changeStay(changes) {
    setChoice((previousChoice) => ({ isNow: stay.isNow, ...previousChoice, ...changes }));
  }

  return { freeTimesQuery, choice, stay, changeStay, nowMs };
}

export function useQuoteQuery(request, { isEnabled, nowMs }) {
  const httpClient = useHttpClient();
  return useQuery({
    // "Park now" starts later with each 5-minute mark that passes.
    queryKey: ['listings', 'quote', request, request.start ?? roundUpToStartStep(nowMs)],
    queryFn: () => httpClient.post('/bookings/quote', request),
    placeholderData: keepPreviousData,
    staleTime: 0,
    enabled: useIsFocused() && isEnabled,
  });
}
