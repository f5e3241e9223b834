import { formatVehicleName } from '@curbloop/domain/offers/vehicles.js';
import { AppText } from '../../components/content/AppText.js';
import { ListRow } from '../../components/content/ListRow.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { Rows } from '../../components/layout/Rows.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { useBlocksQuery, useRemoveBlock } from '../../hooks/moderation/useBlocks.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatDate } from '../../utils/format.js';

const AUTHOR_LABELS = {
  offer: 'Driver from a Switch Offer',
  report: 'Author of a parking report',
  parking_info: 'Author of Parking Info',
  listing: 'Host of a rental',
};

function describeBlockedUser({ targetType, vehicle }) {
  return vehicle ? `${formatVehicleName(vehicle)} driver` : AUTHOR_LABELS[targetType];
}

function BlockList({ blocks }) {
  const isOnline = useIsOnline();
  const removeBlock = useRemoveBlock();

  if (blocks.length === 0) {
    return (
      <StateMessage
        icon="people-outline"
        title="You haven't blocked anyone"
        message="Use the flag on an offer, report or rental to block its author."
      />
    );
  }
  return (
    <ScrollScreen>
      <AppText variant="secondary">
        You and these people don&apos;t see each other&apos;s Switch Offers.
      </AppText>
      {isOnline ? <ErrorNotice error={removeBlock.error} /> : <OfflineNotice action="unblock" />}
      <Rows>
        {blocks.map((block) => (
          <ListRow
            key={block.id}
            title={describeBlockedUser(block)}
            subtitle={`Blocked ${formatDate(block.createdAt)}`}
            numberOfLines={3}
            trailing={
              <Button
                label="Unblock"
                accessibilityLabel={`Unblock ${describeBlockedUser(block)}`}
                variant="secondary"
                disabled={!isOnline}
                isLoading={removeBlock.isPending && removeBlock.variables === block.id}
                onPress={() => removeBlock.mutate(block.id)}
              />
            }
          />
        ))}
      </Rows>
    </ScrollScreen>
  );
}

export function BlockedUsersScreen() {
  const blocksQuery = useBlocksQuery();
  return <QueryView query={blocksQuery}>{(blocks) => <BlockList blocks={blocks} />}</QueryView>;
}
