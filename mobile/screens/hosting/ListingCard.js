import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip.js';
import { IconButton } from '../../components/controls/IconButton.js';
import { SwitchRow } from '../../components/controls/SwitchRow.js';
import { ErrorNotice } from '../../components/feedback/Notice.js';
import { ListingSummary } from '../../components/hosting/ListingSummary.js';
import { Card } from '../../components/layout/Card.js';
import { Hairline } from '../../components/layout/Rows.js';
import { useDialog } from '../../context/DialogContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useDeleteListing, useSetListingPaused } from '../../hooks/hosting/useHostListings.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { colors, spacing } from '../../theme.js';

export function ListingCard({ listing }) {
  const { id: listingId, status } = listing;
  const navigation = useNavigation();
  const showDialog = useDialog();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const pausing = useSetListingPaused(listingId);
  const deletion = useDeleteListing(listingId, () => showToast('Listing deleted.'));
  const isPaused = pausing.isPending ? pausing.variables : status === 'paused';

  async function confirmDeletion() {
    const isConfirmed = await showDialog({
      title: 'Delete this listing?',
      message: `“${listing.title}” and its photos will be erased. You keep what it has earned.`,
      confirmLabel: 'Delete listing',
      cancelLabel: 'Keep listing',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Card>
      <ListingSummary listing={listing} />
      {(status === 'verified' || status === 'paused') && (
        <View>
          <Hairline />
          <SwitchRow
            title="Take new bookings"
            value={!isPaused}
            disabled={!isOnline || pausing.isPending}
            onChange={(isTakingBookings) => pausing.mutate(!isTakingBookings)}
          />
          <Hairline />
        </View>
      )}
      <ErrorNotice error={pausing.error ?? deletion.error} />
      <View style={styles.actions}>
        <Chip
          role="button"
          label="Edit"
          disabled={!isOnline}
          onPress={() => navigation.navigate('ListingEditor', { listingId })}
        />
        <Chip
          role="button"
          label="Block dates"
          disabled={!isOnline}
          onPress={() => navigation.navigate('BlockedDates', { listingId })}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete ${listing.title}`}
          color={colors.secondary}
          disabled={!isOnline || deletion.isPending}
          onPress={confirmDeletion}
          style={styles.deleteButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
    marginVertical: -spacing.tiny,
  },
  deleteButton: { marginLeft: 'auto' },
});
