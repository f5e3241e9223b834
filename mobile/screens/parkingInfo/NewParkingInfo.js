import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePosition } from '../../context/PositionContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useSaveParkingInfo } from '../../hooks/parkingInfo/useParkingInfo.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useDailyQuotasQuery } from '../../hooks/wallet/usePoints.js';
import { ParkingInfoForm } from './ParkingInfoForm.js';

export function NewParkingInfo({ position }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { mapCenter } = useConfig();
  const { fix } = usePosition();
  const { data: quotas } = useDailyQuotasQuery();
  const saveItem = useSaveParkingInfo();
  const createdItem = saveItem.data;
  const initialPosition = position ?? fix ?? mapCenter;

  // An effect runs after the discard guard is lifted; a mutation callback would run before.
  useEffect(() => {
    if (!createdItem) return;
    const { id, lat, lng, pointsEarned } = createdItem;
    showToast(`Parking Info posted. +${pointsEarned} points`);
    navigation.popTo('Tabs', {
      screen: 'Map',
      params: { focusPin: { layer: 'parkingInfo', id, lat, lng } },
    });
  }, [navigation, showToast, createdItem]);

  return (
    <ParkingInfoForm
      initialValues={{
        lat: initialPosition.lat,
        lng: initialPosition.lng,
        category: 'sign',
        text: '',
        photoIds: [],
      }}
      submitLabel="Post to the map"
      saveItem={saveItem}
      knownRefusal={
        quotas?.remainingParkingInfo === 0 ? { code: 'parking_info_limit_reached' } : null
      }
      isFinished={saveItem.isSuccess}
    />
  );
}
