import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/content/ListRow.js';
import { ChipGroup } from '../../components/controls/ChipGroup.js';
import { Section } from '../../components/layout/Section.js';
import { useVehiclesQuery } from '../../hooks/vehicles/useVehicles.js';
import { listVehicleOptions } from '../../utils/vehicles/vehicleOptions.js';

/** Without `value`, the default vehicle is selected, which is also what the server uses. */
export function VehicleChoice({ value, onChange }) {
  const navigation = useNavigation();
  const { data: vehicles } = useVehiclesQuery();
  if (!vehicles) return null;

  return (
    <Section title="Your vehicle">
      {vehicles.length === 0 ? (
        <ListRow
          icon="car-outline"
          title="Add your vehicle"
          subtitle="Optional. It tells the host which car to expect."
          onPress={() => navigation.navigate('VehicleEditor')}
        />
      ) : (
        <ChipGroup
          label="Your vehicle"
          options={listVehicleOptions(vehicles)}
          value={value ?? vehicles.find((vehicle) => vehicle.isDefault)?.id}
          onChange={onChange}
        />
      )}
    </Section>
  );
}
