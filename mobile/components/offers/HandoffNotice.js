import { ESCROW_POINTS } from '@curbloop/domain/offers/limits.js';
import { formatAge, formatTime } from '../../utils/format.js';
import { MESSAGE_LABELS } from '../../utils/offers/messages.js';
import { Notice } from '../feedback/Notice.js';

/** The most urgent thing that the other party has said or asked, if any. */
export function HandoffNotice({ offer, lastReceivedMessage, nowMs }) {
  const isSeeker = offer.role === 'seeker';

  if (offer.spotGoneAt) {
    const message = isSeeker
      ? `We asked the driver to cancel. If they don't, you get your ${ESCROW_POINTS} points back at ${formatTime(offer.expiresAt)}.`
      : 'The driver says the spot is gone. Please cancel so they get their points back.';
    return <Notice tone="warning" icon="alert-circle-outline" message={message} />;
  }
  const isRequestLatest =
    offer.confirmationRequestedAt && !(lastReceivedMessage?.sentAt > offer.confirmationRequestedAt);
  if (isRequestLatest) {
    const message = isSeeker
      ? 'The driver says the handoff is done. Tap Complete if you got the spot.'
      : "We can't see the driver at the spot, so we asked them to confirm.";
    return <Notice tone="warning" icon="help-circle-outline" message={message} />;
  }
  if (!lastReceivedMessage) return null;

  const { code, sentAt } = lastReceivedMessage;
  return (
    <Notice
      icon="chatbubble-ellipses-outline"
      message={`Driver: “${MESSAGE_LABELS[code]}” · ${formatAge(sentAt, nowMs)}`}
    />
  );
}
