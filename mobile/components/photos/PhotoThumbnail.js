import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme.js';
import { Icon } from '../content/Icon.js';
import { Photo } from './Photo.js';

/** A decorative square. It shows an icon while it loads, offline, and without `photoId`. */
export function PhotoThumbnail({ photoId, size = 64 }) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon name="image-outline" size={24} color={colors.primaryDisabled} />
      {photoId && <Photo isThumbnail photoId={photoId} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.input,
  },
});
