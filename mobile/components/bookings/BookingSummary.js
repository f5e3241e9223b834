import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { PhotoThumbnail } from '../photos/PhotoThumbnail.js';

/** The listing's photo and title. `children` go under `caption`. */
export function BookingSummary({ booking, caption, children }) {
  return (
    <View style={styles.row}>
      <PhotoThumbnail photoId={booking.photoIds[0]} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {booking.listingTitle}
        </AppText>
        <AppText variant="secondary">{caption}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  text: { flex: 1, gap: spacing.tiny },
});
