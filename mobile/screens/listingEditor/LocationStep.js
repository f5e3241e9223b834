import { useController } from 'react-hook-form';
import { Button } from '../../components/controls/Button.js';
import { HostingBenefits } from '../../components/hosting/HostingBenefits.js';
import { PinPicker } from '../../components/map/PinPicker.js';
import { usePosition } from '../../context/PositionContext.js';
import { useReverseGeocodeQuery } from '../../hooks/search/useReverseGeocode.js';
import { useConfig } from '../../hooks/useConfig.js';
import { splitAddressLabel } from '../../utils/search/labels.js';
import { AddressSearchField } from '../search/AddressSearchField.js';

/** Offers the mapped address under the pin when the typed one differs from it. */
function PinAddressButton({ position, typedAddress, onPress }) {
  const { data: result } = useReverseGeocodeQuery(position);
  if (result?.type !== 'address') return null;
  const { title } = splitAddressLabel(result.label);
  if (typedAddress.startsWith(title)) return null;
  return (
    <Button
      variant="text"
      icon="location-outline"
      label={`Use ${title}`}
      onPress={() => onPress(result.label)}
    />
  );
}

export function LocationStep({ control }) {
  const { fix } = usePosition();
  const { mapCenter } = useConfig();
  const address = useController({ control, name: 'address' });
  const position = useController({ control, name: 'position' });
  const { value: typedAddress, onChange: setAddress } = address.field;
  const { value: pin, onChange: setPin } = position.field;

  function movePin({ lat, lng }) {
    setPin({ lat, lng });
  }

  function selectSuggestion(result) {
    // The label of a street lacks the house number that the host typed.
    if (!result.isHouseNumberMissing) setAddress(result.label);
    movePin(result);
  }

  return (
    <>
      <AddressSearchField
        label="Address"
        placeholder="House number and street"
        hint="Drivers see only your street until they have paid."
        value={typedAddress}
        biasPosition={pin ?? fix ?? mapCenter}
        error={(address.fieldState.error ?? position.fieldState.error)?.message}
        onChangeText={setAddress}
        onSelect={selectSuggestion}
      />
      {pin ? (
        <>
          <PinPicker value={pin} caption="Drag the map to your entrance" onChange={movePin} />
          <PinAddressButton position={pin} typedAddress={typedAddress} onPress={setAddress} />
        </>
      ) : (
        <>
          <Button
            variant="secondary"
            icon="locate-outline"
            label={fix ? 'Use my location' : 'Place the pin myself'}
            onPress={() => movePin(fix ?? mapCenter)}
          />
          <HostingBenefits />
        </>
      )}
    </>
  );
}
