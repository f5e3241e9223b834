import { useNavigation } from '@react-navigation/native';
import { DetailRow } from '../../components/content/DetailRow.js';
import { Button } from '../../components/controls/Button.js';
import { Rows } from '../../components/layout/Rows.js';
import { DistanceRow } from '../../components/map/DistanceRow.js';
import { MapDataCredit } from '../../components/map/MapDataCredit.js';
import { usePosition } from '../../context/PositionContext.js';
import { formatCount } from '../../utils/format.js';
import { describeLotFee, getLotTitle } from '../../utils/parking/optionLabels.js';

function PublicLotDetails({ pin: lot }) {
  const navigation = useNavigation();
  const { fix } = usePosition();

  function startGuidance() {
    navigation.navigate('ParkingTrip', { option: { ...lot, type: 'public_lot' } });
  }

  return (
    <>
      <Rows>
        <DetailRow icon="cash-outline" label="Cost" value={describeLotFee(lot)} />
        {lot.capacity !== null && (
          <DetailRow
            icon="car-outline"
            label="Capacity"
            value={formatCount(lot.capacity, 'space')}
          />
        )}
        {fix && <DistanceRow from={fix} to={lot} />}
      </Rows>
      <Button label="Navigate" icon="navigate-outline" onPress={startGuidance} />
      <MapDataCredit />
    </>
  );
}

export const publicLotLayer = {
  label: 'Car parks',
  icon: 'business-outline',
  getTitle: getLotTitle,
  getMarker: () => ({ kind: 'lot' }),
  Details: PublicLotDetails,
};
