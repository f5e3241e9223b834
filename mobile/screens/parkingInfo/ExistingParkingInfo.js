import { POINTS_AWARDS } from '@curbloop/domain/points.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { useDialog } from '../../context/DialogContext.js';
import { useToast } from '../../context/ToastContext.js';
import {
  useDeleteParkingInfo,
  useParkingInfoQuery,
  useSaveParkingInfo,
} from '../../hooks/parkingInfo/useParkingInfo.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ParkingInfoForm } from './ParkingInfoForm.js';

export function ExistingParkingInfo({ itemId }) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const itemQuery = useParkingInfoQuery(itemId);
  const saveItem = useSaveParkingInfo(itemId);
  const deleteItem = useDeleteParkingInfo(itemId);
  const isDeleted = deleteItem.isSuccess;
  const isFinished = saveItem.isSuccess || isDeleted;

  useEffect(() => {
    if (!isFinished) return;
    showToast(isDeleted ? 'Parking Info deleted.' : 'Parking Info updated.');
    navigation.goBack();
  }, [navigation, showToast, isFinished, isDeleted]);

  async function confirmDeletion() {
    const isConfirmed = await showDialog({
      title: 'Delete this Parking Info?',
      message: `It leaves the map, and the ${POINTS_AWARDS.parking_info} points and XP it earned are taken back.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) deleteItem.mutate();
  }

  const deleteControls = (
    <>
      <ErrorNotice error={deleteItem.error} />
      <Button
        label="Delete Parking Info"
        icon="trash-outline"
        variant="destructive"
        disabled={!isOnline}
        isLoading={deleteItem.isPending}
        onPress={confirmDeletion}
      />
    </>
  );

  function renderItem({ lat, lng, category, text, photoIds, hidden }) {
    if (hidden) {
      return (
        <ScrollScreen footer={deleteControls}>
          <ErrorNotice error={{ code: 'parking_info_hidden' }} />
          <AppText>{text}</AppText>
        </ScrollScreen>
      );
    }
    return (
      <ParkingInfoForm
        initialValues={{ lat, lng, category, text, photoIds }}
        submitLabel="Save changes"
        saveItem={saveItem}
        isFinished={isFinished}
      >
        {deleteControls}
      </ParkingInfoForm>
    );
  }

  return <QueryView query={itemQuery}>{renderItem}</QueryView>;
}
