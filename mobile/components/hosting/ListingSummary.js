import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Tag } from '../content/Tag.js';
import { Notice } from '../feedback/Notice.js';
import { PhotoThumbnail } from '../photos/PhotoThumbnail.js';

const STATUS_TAGS = {
  pending_verification: { label: 'In review', icon: 'time-outline', tone: 'warning' },
  verified: { label: 'Live', icon: 'shield-checkmark-outline', tone: 'success' },
  rejected: { label: 'Needs changes', icon: 'alert-circle-outline', tone: 'error' },
  paused: { label: 'Paused', icon: 'pause-outline', tone: 'neutral' },
  suspended: { label: 'Suspended', icon: 'ban-outline', tone: 'error' },
};

const STATUS_EXPLANATIONS = {
  pending_verification:
    "Our team is checking this listing. We'll tell you when drivers can book it.",
  suspended: 'Our team has suspended this listing, so drivers cannot find or book it.',
};

export function RejectionNotice({ reason }) {
  return (
    <Notice tone="error" icon="chatbox-ellipses-outline" message={`From our team: ${reason}`} />
  );
}

/** A listing as its host sees it, with its status and the reason for that status. */
export function ListingSummary({ listing }) {
  const status = listing.isSuspended ? 'suspended' : listing.status;
  return (
    <>
      <View accessible style={styles.statusRow}>
        <Tag {...STATUS_TAGS[status]} />
        <AppText variant="button">
          {formatMoney(listing.pricePerHourCents, listing.currency)}/h
        </AppText>
      </View>
      <View accessible style={styles.summary}>
        <PhotoThumbnail photoId={listing.photoIds[0]} />
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={2}>
            {listing.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {listing.address}
          </AppText>
        </View>
      </View>
      {listing.rejectionReason && <RejectionNotice reason={listing.rejectionReason} />}
      {STATUS_EXPLANATIONS[status] && (
        <AppText variant="secondary">{STATUS_EXPLANATIONS[status]}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  text: { flex: 1, gap: spacing.tiny },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tiny,
  },
});
