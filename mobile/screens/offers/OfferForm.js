import { COMPLETION_POINTS } from '@curbloop/domain/offers/lifecycle.js';
import { MAX_LEAVE_IN_MINUTES, MAX_NOTE_LENGTH } from '@curbloop/domain/offers/limits.js';
import { offerFormSchema } from '@curbloop/domain/offers/schemas.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ChipGroup } from '../../components/controls/ChipGroup.js';
import { Field } from '../../components/controls/Field.js';
import { FormTextField } from '../../components/controls/TextField.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { PinPicker } from '../../components/map/PinPicker.js';
import { VehicleFields } from '../../components/vehicles/VehicleFields.js';
import { useCreateOffer } from '../../hooks/offers/useOffers.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSaveVehicle, useVehicleForm } from '../../hooks/vehicles/useVehicles.js';
import { listVehicleOptions } from '../../utils/vehicles/vehicleOptions.js';

const PRESET_MINUTES = [0, 2, 5, 10, 15, 20, MAX_LEAVE_IN_MINUTES];
const NEW_VEHICLE_OPTION = { value: null, label: 'Another vehicle', icon: 'add-outline' };

function listLeaveTimeOptions(initialMinutes) {
  return [...new Set([...PRESET_MINUTES, initialMinutes])]
    .sort((first, second) => first - second)
    .map((minutes) => ({ value: minutes, label: minutes === 0 ? 'Now' : `${minutes} min` }));
}

export function OfferForm({ spot, vehicles, suggestedMinutes = 5, onMoveSpot }) {
  const initialMinutes = Math.min(Math.ceil(suggestedMinutes), MAX_LEAVE_IN_MINUTES);
  const isOnline = useIsOnline();
  const createOffer = useCreateOffer();
  const saveVehicle = useSaveVehicle();
  const vehicleForm = useVehicleForm();
  const { control, formState, handleSubmit } = useSchemaForm(offerFormSchema, {
    leaveInMinutes: initialMinutes,
    note: '',
  });
  const { value: leaveInMinutes, onChange: setLeaveInMinutes } = useController({
    control,
    name: 'leaveInMinutes',
  }).field;
  const [vehicleId, setVehicleId] = useState(vehicles[0]?.id ?? null);
  const vehicleOptions = listVehicleOptions(vehicles);

  useDiscardGuard(vehicleForm.formState.isDirty || Boolean(formState.dirtyFields.note));

  function submitOffer(formValues) {
    const fields = { ...formValues, lat: spot.lat, lng: spot.lng };
    if (vehicleId) return createOffer.mutate({ ...fields, vehicleId });

    function handleVehicleSaved(vehicle) {
      setVehicleId(vehicle.id);
      createOffer.mutate({ ...fields, vehicleId: vehicle.id });
    }
    const submitVehicle = vehicleForm.handleSubmit((vehicle) =>
      saveVehicle.mutate(vehicle, { onSuccess: handleVehicleSaved }),
    );
    return submitVehicle();
  }

  const footer = (
    <>
      {isOnline ? (
        <ErrorNotice error={createOffer.error ?? saveVehicle.error} />
      ) : (
        <OfflineNotice action="offer your spot" />
      )}
      <Button
        label="Offer my spot"
        disabled={!isOnline}
        isLoading={saveVehicle.isPending || createOffer.isPending}
        onPress={handleSubmit(submitOffer)}
      />
      <AppText variant="caption" isCentered>
        Earn {COMPLETION_POINTS} points when a driver takes it.
      </AppText>
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <Field label="Where are you parked?" hint="Others see only the rough area until one accepts.">
        <PinPicker value={spot} caption="Drag the map to your spot" onChange={onMoveSpot} />
      </Field>
      <Field label="When are you leaving?">
        <ChipGroup
          label="Leave time"
          options={listLeaveTimeOptions(initialMinutes)}
          value={leaveInMinutes}
          onChange={setLeaveInMinutes}
        />
      </Field>
      <Field label="Which car should they look for?">
        {vehicles.length > 0 && (
          <ChipGroup
            label="Vehicle"
            options={[...vehicleOptions, NEW_VEHICLE_OPTION]}
            value={vehicleId}
            onChange={setVehicleId}
          />
        )}
        {!vehicleId && <VehicleFields form={vehicleForm} />}
      </Field>
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="e.g. Outside the pharmacy"
        hint={`Up to ${MAX_NOTE_LENGTH} characters, for the driver who accepts.`}
        multiline
      />
    </ScrollScreen>
  );
}
