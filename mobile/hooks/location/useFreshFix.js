import { MAX_FIX_AGE_MS, MAX_FIX_ERROR_METERS } from '@curbloop/domain/map/reports.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { usePosition } from '../../context/PositionContext.js';
import { AppError } from '../../utils/AppError.js';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

export function isRecentFix(fix) {
  return fix !== null && Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS;
}

function isAccurate(fix) {
  return fix.accuracyMeters <= MAX_FIX_ERROR_METERS;
}

/** Resolves with null on a failure or a timeout, which the platform call does not have. */
function requestFix(location) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    location
      .getCurrentFix()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
}

/**
 * @returns {() => Promise<object>} Gets a fix that is recent and accurate enough to post. It throws
 *   `location_unavailable` or `location_inaccurate`.
 */
export function useFreshFix() {
  const { location } = useAdapters();
  const { fix: watchedFix } = usePosition();

  return async function getFreshFix() {
    if (isRecentFix(watchedFix) && isAccurate(watchedFix)) return watchedFix;
    const fix = await requestFix(location);
    if (!isRecentFix(fix)) {
      throw new AppError({
        code: 'location_unavailable',
        message: `no fix within ${FIX_TIMEOUT_MS} ms`,
      });
    }
    if (!isAccurate(fix)) {
      throw new AppError({
        code: 'location_inaccurate',
        message: `accuracyMeters is ${fix.accuracyMeters}`,
      });
    }
    return fix;
  };
}
