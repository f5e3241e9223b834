import { ExistingParkingInfo } from './ExistingParkingInfo.js';
import { NewParkingInfo } from './NewParkingInfo.js';

export function ParkingInfoEditorScreen({ route }) {
  const { itemId, position } = route.params ?? {};
  return itemId ? <ExistingParkingInfo itemId={itemId} /> : <NewParkingInfo position={position} />;
}
