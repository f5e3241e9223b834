import { SECOND_MS } from '@curbloop/domain/time.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery.js';

// Pins expire and zones decay without any event, so the map polls rather than listens.
const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** @param {string | null} bbox Null until the map has a size. */
export function useLiveViewportQuery(bbox) {
  return useApiQuery('/map', {
    parameters: { bbox },
    enabled: bbox !== null,
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
