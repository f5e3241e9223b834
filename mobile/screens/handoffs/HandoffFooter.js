import { QuickMessages } from '../../components/offers/QuickMessages.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { useSendMessage } from '../../hooks/offers/useHandoffActions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { findLastMessage } from '../../utils/offers/messages.js';
import { HandoffActions } from './HandoffActions.js';

/** Every control of a handoff. A driver must reach each one without scrolling. */
export function HandoffFooter({ offer }) {
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const sendMessage = useSendMessage(offer);

  return (
    <>
      <QuickMessages
        lastSentCode={findLastMessage(offer, offer.role)?.code}
        disabled={!isOnline || sendMessage.isPending}
        onSend={(code) => sendMessage.mutate(code, { onError: showError })}
      />
      <HandoffActions offer={offer} />
    </>
  );
}
