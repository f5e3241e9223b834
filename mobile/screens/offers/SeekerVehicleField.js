import { MIN_POINTS_TO_ACCEPT } from '@curbloop/domain/offers/limits.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/content/ListRow.js';
import { ChipStrip } from '../../components/controls/ChipStrip.js';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.js';
import { useVehiclesQuery } from '../../hooks/vehicles/useVehicles.js';
import { spacing } from '../../theme.js';
import { listVehicleOptions } from '../../utils/vehicles/vehicleOptions.js';

/** @param {string} [props.value] A vehicle id. Without it the default vehicle is selected. */
export function SeekerVehicleField({ offerId, value, onChange }) {
  const navigation = useNavigation();
  const { spendablePoints } = useCurrentUser();
  const { data: vehicles } = useVehiclesQuery();

  // The map's sheet closes behind the editor, so the editor returns to the offer's own screen.
  function addVehicle() {
    navigation.navigate('Offer', { offerId }, { merge: true });
    navigation.navigate('VehicleEditor');
  }

  if (spendablePoints < MIN_POINTS_TO_ACCEPT || !vehicles || vehicles.length === 1) return null;
  if (vehicles.length === 0) {
    return (
      <ListRow
        icon="add-circle-outline"
        title="Add your vehicle"
        subtitle="So the driver can recognise you"
        onPress={addVehicle}
      />
    );
  }
  return (
    <ChipStrip
      title="Your car"
      label="Vehicle"
      options={listVehicleOptions(vehicles)}
      value={value ?? vehicles[0].id}
      onChange={onChange}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({ strip: { marginHorizontal: -spacing.gutter } });
