import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing, withAlpha } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { Tag } from '../content/Tag.js';
import { Touchable } from '../controls/Touchable.js';
import { Spinner } from '../feedback/Spinner.js';
import { Photo } from './Photo.js';

function UploadState({ photo, number, onPress, onRetry }) {
  if (photo.photoId) {
    return (
      <Touchable label={`Photo ${number}`} onPress={onPress} style={StyleSheet.absoluteFill}>
        <Photo isThumbnail photoId={photo.photoId} style={StyleSheet.absoluteFill} />
      </Touchable>
    );
  }
  if (photo.errorCode) {
    return (
      <Touchable
        label={`Retry photo ${number}`}
        onPress={onRetry}
        style={[styles.overlay, styles.retry]}
      >
        <Icon name="refresh-outline" color={colors.destructive} />
        <AppText variant="label" color={colors.title}>
          Retry
        </AppText>
      </Touchable>
    );
  }
  return <Spinner label={`Uploading photo ${number}`} style={styles.overlay} />;
}

/** One photo of a `PhotoField`. `number` counts from 1. */
export function PhotoTile({ photo, number, isCover, onPress, onRetry, onRemove }) {
  return (
    <View style={styles.tile}>
      {photo.uri && <Image alt="" source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />}
      <UploadState photo={photo} number={number} onPress={onPress} onRetry={onRetry} />
      {isCover && photo.photoId && (
        <View style={styles.coverTag}>
          <Tag label="Cover" />
        </View>
      )}
      <Touchable label={`Remove photo ${number}`} onPress={onRemove} style={styles.removeTarget}>
        <View style={styles.removeCircle}>
          <Icon name="close-outline" size={18} color={colors.title} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.input,
  },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: withAlpha(colors.card, 0.75),
  },
  // The padding keeps the icon clear of the remove button.
  retry: { paddingTop: spacing.gutter },
  coverTag: {
    position: 'absolute',
    left: spacing.tiny,
    bottom: spacing.tiny,
    pointerEvents: 'none',
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.tiny,
  },
  removeCircle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.card,
    ...shadows.button,
  },
});
