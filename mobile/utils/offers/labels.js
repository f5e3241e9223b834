import { MAX_SEEKER_POSITION_AGE_MS } from '@curbloop/domain/offers/limits.js';
import { SECOND_MS, toEpochMs } from '@curbloop/domain/time.js';
import { formatAge, formatDuration } from '../format.js';

/** "Leaving now" or "Leaving in 5 min". */
export function describeLeaveTime(offer, nowMs) {
  const remainingMs = toEpochMs(offer.leaveAt) - nowMs;
  const isLeavingEarly = offer.messages?.some(
    ({ senderId, code }) => senderId === offer.leaverId && code === 'leaving',
  );
  if (remainingMs <= 0 || isLeavingEarly) return 'Leaving now';
  return `Leaving in ${formatDuration(remainingMs)}`;
}

/** The state of an open or accepted offer, for its leaver. */
export function describeLeaverStatus({ status, spotGoneAt, seekerProgress }, nowMs) {
  if (status === 'open') return 'Waiting for a driver';
  if (spotGoneAt) return 'Spot reported gone';
  if (!seekerProgress) return 'A driver is on the way';

  const { etaSeconds, hasArrived, isEstimate, updatedAt } = seekerProgress;
  if (nowMs - toEpochMs(updatedAt) > MAX_SEEKER_POSITION_AGE_MS) {
    return `Driver last seen ${formatAge(updatedAt, nowMs)}`;
  }
  if (hasArrived) return 'The driver is here';
  return `Arriving in ${isEstimate ? 'about ' : ''}${formatDuration(etaSeconds * SECOND_MS)}`;
}
