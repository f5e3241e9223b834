import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { HourlyPrice } from '../../components/bookings/HourlyPrice.js';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail.js';
import { usePosition } from '../../context/PositionContext.js';
import { spacing } from '../../theme.js';
import { formatDistance } from '../../utils/format.js';

export function RentalPinDetails({ pin }) {
  const navigation = useNavigation();
  const { fix } = usePosition();
  const position = { lat: pin.lat, lng: pin.lng };
  return (
    <>
      <View style={styles.summary}>
        <PhotoThumbnail photoId={pin.photoId} size={96} />
        <View style={styles.text}>
          <HourlyPrice listing={pin} isVerified />
          {fix && (
            <AppText variant="secondary">
              About {formatDistance(calculateDistanceMeters(fix, position))} away
            </AppText>
          )}
        </View>
      </View>
      <Button
        label="See times and book"
        onPress={() => navigation.navigate('Rental', { listingId: pin.id })}
      />
      <Button
        label="Compare driveways nearby"
        variant="text"
        onPress={() => navigation.navigate('RentalSearch', { position })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
  text: { flex: 1, gap: spacing.small },
});
