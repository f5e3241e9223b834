import { MAX_FIX_AGE_MS } from '@curbloop/domain/map/reports.js';
import { usePosition } from '../../context/PositionContext.js';

/** @returns {() => object | null} Gets the watched fix without waiting, or null if it is stale. */
export function useRecentFix() {
  const { fix } = usePosition();

  return function getRecentFix() {
    return fix && Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS ? fix : null;
  };
}
