import { useParkedCar } from '../../hooks/parking/useParkedCar.js';
import { ParkedCarDetails } from './ParkedCarDetails.js';
import { SaveCarForm } from './SaveCarForm.js';

/** With the param `parkedPosition`, offers to save that position even if another one is saved. */
export function MyCarScreen({ navigation, route }) {
  const { parkedPosition } = route.params ?? {};
  const { parkedCar, saveParkedCar } = useParkedCar();

  function savePosition(position) {
    saveParkedCar(position);
    navigation.setParams({ parkedPosition: undefined });
  }

  if (parkedCar === undefined) return null;
  if (parkedCar && !parkedPosition) {
    return <ParkedCarDetails key={parkedCar.parkedAtMs} car={parkedCar} />;
  }
  return (
    <SaveCarForm
      suggestedPosition={parkedPosition}
      isReplacing={Boolean(parkedCar)}
      onSave={savePosition}
    />
  );
}
