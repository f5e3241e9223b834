import { useEffect, useState } from 'react';
import { Button } from '../../components/controls/Button.js';
import { SwitchRow } from '../../components/controls/SwitchRow.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { VehicleFields } from '../../components/vehicles/VehicleFields.js';
import { useDialog } from '../../context/DialogContext.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import {
  useDeleteVehicle,
  useSaveVehicle,
  useVehicleForm,
} from '../../hooks/vehicles/useVehicles.js';

export function VehicleEditorScreen({ navigation, route }) {
  const vehicle = route.params?.vehicle;
  const isOnline = useIsOnline();
  const showDialog = useDialog();
  const form = useVehicleForm(vehicle);
  const saveVehicle = useSaveVehicle(vehicle?.id);
  const deleteVehicle = useDeleteVehicle(vehicle?.id);
  const [isNewDefault, setIsNewDefault] = useState(false);
  const isFinished = saveVehicle.isSuccess || deleteVehicle.isSuccess;

  useDiscardGuard((form.formState.isDirty || isNewDefault) && !isFinished);
  // An effect runs after the guard is lifted; a mutation callback would run before.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [navigation, isFinished]);

  async function confirmDeletion() {
    const isConfirmed = await showDialog({
      title: 'Delete this vehicle?',
      message: 'Anyone who is already expecting it still sees its description.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep vehicle',
      isDestructive: true,
    });
    if (isConfirmed) deleteVehicle.mutate();
  }

  const footer = (
    <>
      {isOnline ? (
        <ErrorNotice error={saveVehicle.error ?? deleteVehicle.error} />
      ) : (
        <OfflineNotice action="save" />
      )}
      <Button
        label="Save vehicle"
        disabled={!isOnline}
        isLoading={saveVehicle.isPending}
        onPress={form.handleSubmit((fields) =>
          saveVehicle.mutate({ ...fields, isDefault: isNewDefault }),
        )}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <VehicleFields form={form} />
      {vehicle && !vehicle.isDefault && (
        <SwitchRow
          title="Make this my default"
          subtitle="Used unless you pick another"
          value={isNewDefault}
          onChange={setIsNewDefault}
        />
      )}
      {vehicle && (
        <Button
          label="Delete vehicle"
          icon="trash-outline"
          variant="destructive"
          disabled={!isOnline}
          isLoading={deleteVehicle.isPending}
          onPress={confirmDeletion}
        />
      )}
    </ScrollScreen>
  );
}
