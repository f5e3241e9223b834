import { findLastMessage, MESSAGE_LABELS } from '../../utils/offers/messages.js';
import { GuidanceView } from '../guidance/GuidanceView.js';
import { HandoffFooter } from './HandoffFooter.js';
import { HandoffPanel } from './HandoffPanel.js';

/** The seeker's handoff. They are driving, so the leaver's messages are also spoken. */
export function SeekerView({ offer, spot, refreshError, nowMs }) {
  const message = findLastMessage(offer, 'leaver');
  return (
    <GuidanceView
      destination={spot}
      title="Your spot"
      announcement={message && `The other driver says: ${MESSAGE_LABELS[message.code]}.`}
      footer={<HandoffFooter offer={offer} />}
    >
      <HandoffPanel offer={offer} refreshError={refreshError} nowMs={nowMs} />
    </GuidanceView>
  );
}
