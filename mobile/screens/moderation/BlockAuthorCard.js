import { ListRow } from '../../components/content/ListRow.js';
import { ErrorNotice } from '../../components/feedback/Notice.js';
import { RowCard } from '../../components/layout/Card.js';
import { useDialog } from '../../context/DialogContext.js';
import { useBlockAuthor } from '../../hooks/moderation/useBlocks.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { FLAG_TARGETS } from '../../utils/moderation/flagTargets.js';

const BLOCK_EFFECT = "You won't see each other's Switch Offers.";

export function BlockAuthorCard({ target }) {
  const blockAuthor = useBlockAuthor();
  const isOnline = useIsOnline();
  const showDialog = useDialog();
  const { author } = FLAG_TARGETS[target.targetType];

  async function confirmBlock() {
    const isConfirmed = await showDialog({
      icon: 'ban-outline',
      title: `Block ${author}?`,
      message: `${BLOCK_EFFECT} They won't be told.`,
      confirmLabel: 'Block',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) blockAuthor.mutate(target);
  }

  return (
    <>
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
            onPress={isOnline && !blockAuthor.isPending ? confirmBlock : undefined}
          />
        )}
      </RowCard>
      <ErrorNotice error={blockAuthor.error} />
    </>
  );
}
