import { PARKING_INFO_CATEGORY_LABELS } from '@curbloop/domain/community/parkingInfo.js';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/content/AppText.js';
import { DetailRow } from '../../components/content/DetailRow.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice } from '../../components/feedback/Notice.js';
import { Rows } from '../../components/layout/Rows.js';
import { PhotoStrip } from '../../components/photos/PhotoStrip.js';
import { useParkingInfoQuery } from '../../hooks/parkingInfo/useParkingInfo.js';
import { formatDate } from '../../utils/format.js';
import { FlagButton } from '../moderation/FlagButton.js';

/** The size at which `photoCount` photos fit in one row on a 320-point screen. */
function getPhotoSize(photoCount) {
  return photoCount > 2 ? 64 : 136;
}

export function ParkingInfoDetails({ pin }) {
  const { navigate } = useNavigation();
  // The pin has everything but `isOwn`, so the sheet opens at once and offline.
  const { data: item = pin, error } = useParkingInfoQuery(pin.id);
  const { id, lat, lng, category, text, photoIds, createdAt, editedAt, isOwn } = item;
  if (error?.code === 'not_found') return <ErrorNotice error={error} />;

  return (
    <>
      {photoIds.length > 0 && (
        <PhotoStrip photoIds={photoIds} size={getPhotoSize(photoIds.length)} />
      )}
      <AppText selectable>{text}</AppText>
      <Rows>
        <DetailRow icon="calendar-outline" label="Added" value={formatDate(createdAt)} />
        {editedAt && (
          <DetailRow icon="create-outline" label="Updated" value={formatDate(editedAt)} />
        )}
      </Rows>
      <AppText variant="caption">
        Shared by {isOwn ? 'you' : 'a driver'}. Always check the signs where you park.
      </AppText>
      <Button
        label="Navigate"
        icon="navigate-outline"
        onPress={() =>
          navigate('Guidance', {
            destination: { lat, lng },
            title: PARKING_INFO_CATEGORY_LABELS[category],
          })
        }
      />
      {isOwn ? (
        <Button
          label="Edit or delete"
          icon="create-outline"
          variant="text"
          onPress={() => navigate('ParkingInfoEditor', { itemId: id })}
        />
      ) : (
        <FlagButton
          label="Flag this info"
          targetType="parking_info"
          targetId={id}
          disabled={isOwn === undefined}
        />
      )}
    </>
  );
}
