import { ListRow } from '../../components/content/ListRow.js';
import { Spinner } from '../../components/feedback/Spinner.js';
import { RowCard } from '../../components/layout/Card.js';
import { useDialog } from '../../context/DialogContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { useBlockAuthor } from '../../hooks/moderation/useBlocks.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { FLAG_TARGETS } from '../../utils/moderation/flagTargets.js';

const BLOCK_EFFECT = "You won't see each other's Switch Offers.";

export function BlockAuthorCard({ target }) {
  const blockAuthor = useBlockAuthor();
  const isOnline = useIsOnline();
  const showDialog = useDialog();
  const showError = useErrorToast();
  const { author } = FLAG_TARGETS[target.targetType];

  async function confirmBlock() {
    const isConfirmed = await showDialog({
      icon: 'ban-outline',
      title: `Block ${author}?`,
      message: `${BLOCK_EFFECT} They won't be told.`,
      confirmLabel: 'Block',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) blockAuthor.mutate(target, { onError: showError });
  }

  return (
    <RowCard>
      {blockAuthor.isSuccess ? (
        <ListRow
          icon="checkmark-circle-outline"
          title={`You blocked ${author}`}
          subtitle="You can undo this in Settings, under Blocked users."
        />
      ) : (
        <ListRow
          isDestructive={isOnline}
          icon="ban-outline"
          title={`Block ${author}`}
          subtitle={isOnline ? BLOCK_EFFECT : 'Reconnect to block.'}
          trailing={blockAuthor.isPending && <Spinner label="Blocking" />}
          onPress={isOnline && !blockAuthor.isPending ? confirmBlock : undefined}
        />
      )}
    </RowCard>
  );
}
