import { formatCoordinates } from '@curbloop/domain/map/geometry.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useHttpClient } from '../../context/ApiContext.js';

const DEBOUNCE_MS = 200;
const MIN_QUERY_LENGTH = 2;

export function isSearchable(text) {
  return text.trim().length >= MIN_QUERY_LENGTH;
}

/** Rounds to about 1 km, so that a moving fix does not repeat the search each second. */
function roundPosition({ lat, lng }) {
  return { lat: lat.toFixed(2), lng: lng.toFixed(2) };
}

/** The suggestions for `text`. The previous ones stay in `data` until the next ones arrive. */
export function useAddressSearchQuery(text, biasPosition) {
  const httpClient = useHttpClient();
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  const parameters = {
    query,
    biasPosition: biasPosition && formatCoordinates(roundPosition(biasPosition)),
  };
  return useQuery({
    queryKey: ['geocode', parameters],
    queryFn: async () => (await httpClient.get('/geocode', parameters)).items,
    enabled: isSearchable(query),
    placeholderData: keepPreviousData,
    staleTime: 5 * MINUTE_MS,
  });
}
