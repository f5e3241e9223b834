import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { Tag } from '../../components/content/Tag.js';
import { IconButton } from '../../components/controls/IconButton.js';
import { Photo } from '../../components/photos/Photo.js';
import { colors, spacing } from '../../theme.js';

const MAX_ZOOM_SCALE = 4;

/** The view has the photo's own shape, so that a pan stops at the photo's edge. */
function FittedPhoto({ photoId }) {
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(windowSize.width / windowSize.height);
  return (
    <Photo
      photoId={photoId}
      contentFit="contain"
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, windowSize)}
    />
  );
}

function renderPhoto(photoId) {
  return <FittedPhoto photoId={photoId} />;
}

export function PhotoViewerScreen({ navigation, route }) {
  const { photoIds, index: initialIndex = 0 } = route.params;
  const insets = useSafeAreaInsets();
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={photoIds}
        initialIndex={initialIndex}
        maxScale={MAX_ZOOM_SCALE}
        gap={spacing.large}
        renderItem={renderPhoto}
        onIndexChange={setIndex}
      />
      <IconButton
        icon="close-outline"
        label="Close photo"
        variant="floating"
        onPress={navigation.goBack}
        style={[styles.close, { top: insets.top + spacing.medium }]}
      />
      {photoIds.length > 1 && (
        <View style={[styles.paging, { bottom: insets.bottom + spacing.gutter }]}>
          <IconButton
            icon="chevron-back-outline"
            label="Previous photo"
            variant="floating"
            disabled={index === 0}
            onPress={() => galleryRef.current.setIndex(index - 1)}
          />
          <View aria-live="polite">
            <Tag label={`${index + 1} of ${photoIds.length}`} />
          </View>
          <IconButton
            icon="chevron-forward-outline"
            label="Next photo"
            variant="floating"
            disabled={index === photoIds.length - 1}
            onPress={() => galleryRef.current.setIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.title },
  close: { position: 'absolute', left: spacing.gutter },
  paging: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
  },
});
