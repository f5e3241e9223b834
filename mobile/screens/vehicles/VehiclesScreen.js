import { formatVehicleName } from '@curbloop/domain/offers/vehicles.js';
import { AppText } from '../../components/content/AppText.js';
import { ListRow } from '../../components/content/ListRow.js';
import { Button } from '../../components/controls/Button.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { Rows } from '../../components/layout/Rows.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { CarPicture } from '../../components/vehicles/CarPicture.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useVehiclesQuery } from '../../hooks/vehicles/useVehicles.js';

function describeVehicleDetails({ isDefault, plateLast3 }) {
  return [isDefault && 'Default', plateLast3 && `Plate …${plateLast3}`].filter(Boolean).join(' · ');
}

export function VehiclesScreen({ navigation }) {
  const { switchOffersEnabled } = useConfig();
  const vehiclesQuery = useVehiclesQuery();

  function openEditor(vehicle) {
    navigation.navigate('VehicleEditor', { vehicle });
  }

  function renderVehicles(vehicles) {
    if (vehicles.length === 0) {
      return (
        <StateMessage
          icon="car-outline"
          title="No vehicles yet"
          message="Add your car so that whoever is expecting you can recognise it."
          actionLabel="Add a vehicle"
          onAction={openEditor}
        />
      );
    }
    return (
      <ScrollScreen
        footer={<Button label="Add a vehicle" icon="add-outline" onPress={openEditor} />}
      >
        <Rows>
          {vehicles.map((vehicle) => (
            <ListRow
              key={vehicle.id}
              leading={<CarPicture colour={vehicle.colour} />}
              title={formatVehicleName(vehicle)}
              subtitle={describeVehicleDetails(vehicle)}
              numberOfLines={3}
              onPress={() => openEditor(vehicle)}
            />
          ))}
        </Rows>
        <AppText variant="secondary">
          {switchOffersEnabled
            ? 'Only the other driver in a handoff and the host of a booking see your plate.'
            : 'Only the host of a booking sees your plate.'}
        </AppText>
      </ScrollScreen>
    );
  }

  return <QueryView query={vehiclesQuery}>{renderVehicles}</QueryView>;
}
