import { usePosition } from '../../context/PositionContext.js';
import { isRecentFix } from './useFreshFix.js';

/** @returns {() => object | null} Gets the watched fix without waiting, or null if it is stale. */
export function useRecentFix() {
  const { fix } = usePosition();

  return function getRecentFix() {
    return isRecentFix(fix) ? fix : null;
  };
}
