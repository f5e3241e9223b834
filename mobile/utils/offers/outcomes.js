import { COMPLETION_POINTS } from '@curbloop/domain/offers/lifecycle.js';
import { ESCROW_POINTS } from '@curbloop/domain/offers/limits.js';

const REFUND_MESSAGE = `Your ${ESCROW_POINTS} points are back in your wallet.`;

function describeCancellation({ role, cancelledBy, seekerId }) {
  if (!seekerId) return { title: 'Offer cancelled', message: 'Your spot is off the map.' };

  const title = role === cancelledBy ? 'Handoff cancelled' : 'The other driver cancelled';
  const messages =
    cancelledBy === 'leaver'
      ? { leaver: 'The other driver got their points back.', seeker: REFUND_MESSAGE }
      : {
          leaver: `You get their ${ESCROW_POINTS} points for waiting.`,
          seeker: `Your ${ESCROW_POINTS} points went to the driver who waited.`,
        };
  return { title, message: messages[role] };
}

/** The `icon`, `title` and `message` of an ended offer, for the party who views it. */
export function describeOutcome(offer) {
  const isLeaver = offer.role === 'leaver';
  if (offer.status === 'completed') {
    return {
      icon: 'checkmark-done-outline',
      title: 'Handoff complete',
      message: isLeaver
        ? `You earned ${COMPLETION_POINTS} points. Thanks for passing your spot on.`
        : `The spot is yours. Your ${ESCROW_POINTS} points went to the other driver.`,
    };
  }
  if (offer.status === 'expired') {
    return {
      icon: 'hourglass-outline',
      title: offer.seekerId ? 'The handoff ran out of time' : 'Nobody took your spot',
      message: isLeaver ? 'Still parked? You can offer the spot again.' : REFUND_MESSAGE,
    };
  }
  return { icon: 'close-circle-outline', ...describeCancellation(offer) };
}
