import { LISTING_APPROXIMATION_METERS } from '@curbloop/domain/rentals/listingPosition.js';
import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import { formatDistance } from '../../utils/format.js';
import { AppText } from '../content/AppText.js';
import { Touchable } from '../controls/Touchable.js';
import { PhotoThumbnail } from '../photos/PhotoThumbnail.js';

/** @param {object} props.listing A search result. */
export function RentalRow({ listing, onPress }) {
  const { title, streetName, photoIds, distanceMeters, amountCents, currency } = listing;
  const total = formatMoney(amountCents, currency);
  const distance =
    distanceMeters < LISTING_APPROXIMATION_METERS ? 'Very close' : formatDistance(distanceMeters);
  const location = [distance, streetName].filter(Boolean).join(' · ');
  return (
    <Touchable label={`${title}, ${total} total, ${location}`} onPress={onPress} style={styles.row}>
      <PhotoThumbnail photoId={photoIds[0]} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {location}
        </AppText>
      </View>
      <View style={styles.price}>
        <AppText variant="button" color={colors.primary}>
          {total}
        </AppText>
        <AppText variant="caption">total</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  text: { flex: 1, gap: 2 },
  price: { alignItems: 'flex-end' },
});
