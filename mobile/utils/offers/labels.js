import { MAX_SEEKER_POSITION_AGE_MS } from '@curbloop/domain/offers/limits.js';
import { SECOND_MS, toEpochMs } from '@curbloop/domain/time.js';
import { formatAge, formatDuration } from '../format.js';

export const MESSAGE_LABELS = {
  on_way: 'On my way',
  here: 'Here',
  leaving: 'Leaving now',
  cancel: 'Please cancel',
};

/** "now" or "in 5 min". */
export function describeLeaveTime(offer, nowMs) {
  const remainingMs = toEpochMs(offer.leaveAt) - nowMs;
  const isLeavingEarly = offer.messages?.some(
    ({ senderId, code }) => senderId === offer.leaverId && code === 'leaving',
  );
  return remainingMs > 0 && !isLeavingEarly ? `in ${formatDuration(remainingMs)}` : 'now';
}

/** The state of an open or accepted offer, for its leaver. */
export function describeLeaverStatus({ status, seekerProgress }, nowMs) {
  if (status === 'open') return 'Waiting for a driver';
  if (!seekerProgress) return 'A driver is on the way';

  const { etaSeconds, hasArrived, isEstimate, updatedAt } = seekerProgress;
  if (nowMs - toEpochMs(updatedAt) > MAX_SEEKER_POSITION_AGE_MS) {
    return `Driver last seen ${formatAge(updatedAt, nowMs)}`;
  }
  if (hasArrived) return 'The driver is here';
  return `Arriving in ${isEstimate ? 'about ' : ''}${formatDuration(etaSeconds * SECOND_MS)}`;
}
