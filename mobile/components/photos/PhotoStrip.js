import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { Touchable } from '../controls/Touchable.js';
import { PhotoThumbnail } from './PhotoThumbnail.js';

/** Thumbnails that open the viewer. */
export function PhotoStrip({ photoIds, size = 80 }) {
  const navigation = useNavigation();
  return (
    <View style={styles.strip}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          label={`View photo ${index + 1} of ${photoIds.length}`}
          onPress={() => navigation.navigate('PhotoViewer', { photoIds, index })}
        >
          <PhotoThumbnail photoId={photoId} size={size} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
