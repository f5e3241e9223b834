import { formatVehicleName } from '@curbloop/domain/offers/vehicles.js';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { CarPicture } from './CarPicture.js';

/** `vehicle` is null for a driver who has not added one. */
export function VehicleSummary({ vehicle, caption }) {
  return (
    <View accessible style={styles.row}>
      <CarPicture colour={vehicle?.colour} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={3}>
          {vehicle ? formatVehicleName(vehicle) : 'Vehicle not given'}
        </AppText>
        <View style={styles.captionRow}>
          <AppText variant="secondary">{caption}</AppText>
          {vehicle?.plateLast3 && (
            <View style={styles.plate}>
              <AppText variant="strong" aria-label={`Plate ends in ${vehicle.plateLast3}`}>
                …{vehicle.plateLast3}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  text: { flex: 1, gap: 2 },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  plate: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderRadius: 6,
    borderColor: colors.title,
  },
});
