import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { Icon } from '../../components/content/Icon.js';
import { Button } from '../../components/controls/Button.js';
import { Field } from '../../components/controls/Field.js';
import { Touchable } from '../../components/controls/Touchable.js';
import { PhotoTile } from '../../components/photos/PhotoTile.js';
import { BAR_FONT_SCALE_LIMIT, colors, radii, spacing } from '../../theme.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { choosePhotos, takePhoto } from '../../utils/photoPicker.js';

const PHOTO_SOURCES = [
  { label: 'Take photo', icon: 'camera-outline', pickUris: takePhoto },
  { label: 'Choose photos', icon: 'images-outline', pickUris: choosePhotos },
];

function describeFailure(pickError, photos) {
  if (pickError?.code === 'camera_denied') return getErrorMessage(pickError);
  if (pickError) return "We couldn't get that photo. Try again, or choose another.";
  const failedPhoto = photos.find((photo) => photo.errorCode);
  return failedPhoto && getErrorMessage({ code: failedPhoto.errorCode });
}

/**
 * @param {object} props.queue The result of `usePhotoQueue`.
 * @param {boolean} [props.hasCover] Marks the first photo, and makes a tap move a photo to the front.
 */
export function PhotoField({ queue, label, hint, error, hasCover = false }) {
  const navigation = useNavigation();
  const { picking } = queue;

  function openViewer({ photoId }) {
    const { photoIds } = queue;
    navigation.navigate('PhotoViewer', { photoIds, index: photoIds.indexOf(photoId) });
  }

  return (
    <Field label={label} hint={hint} error={describeFailure(picking.error, queue.photos) ?? error}>
      <View style={styles.grid}>
        {queue.photos.map((photo, index) => (
          <View key={photo.key} style={styles.cell}>
            <PhotoTile
              photo={photo}
              number={index + 1}
              isCover={hasCover && index === 0}
              onPress={() => (hasCover ? queue.movePhotoToFront(photo) : openViewer(photo))}
              onRetry={() => queue.uploadPhoto(photo)}
              onRemove={() => queue.removePhoto(photo)}
            />
          </View>
        ))}
        {queue.remainingCount > 0 &&
          PHOTO_SOURCES.map((source) => (
            <View key={source.label} style={styles.cell}>
              <Touchable
                label={source.label}
                disabled={picking.isPending}
                onPress={() => picking.mutate(source)}
                style={styles.source}
              >
                {picking.isPending && picking.variables === source ? (
                  <ActivityIndicator aria-hidden color={colors.primary} />
                ) : (
                  <Icon name={source.icon} size={26} />
                )}
                <AppText
                  variant="tag"
                  color={colors.primary}
                  isCentered
                  maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                >
                  {source.label}
                </AppText>
              </Touchable>
            </View>
          ))}
      </View>
      {picking.error?.code === 'camera_denied' && (
        <Button
          label="Open phone settings"
          variant="secondary"
          onPress={() => Linking.openSettings()}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny },
  cell: { width: '33.3%', padding: spacing.tiny },
  source: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    padding: spacing.tiny,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryStrong,
    borderRadius: radii.photo,
    backgroundColor: colors.primaryFaint,
  },
});
