import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { Tag } from '../../components/content/Tag.js';
import { IconButton } from '../../components/controls/IconButton.js';
import { Banner } from '../../components/feedback/Banner.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { Spinner } from '../../components/feedback/Spinner.js';
import { Photo } from '../../components/photos/Photo.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { colors, radii, spacing } from '../../theme.js';

const MAX_ZOOM_SCALE = 4;

/** The view has the photo's own shape, so that a pan stops at the photo's edge. */
function FittedPhoto({ photoId, label, onLoad, onError }) {
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(windowSize.width / windowSize.height);

  function handleLoad({ source }) {
    setAspectRatio(source.width / source.height);
    onLoad();
  }

  return (
    <Photo
      photoId={photoId}
      alt={label}
      contentFit="contain"
      allowDownscaling={false}
      onLoad={handleLoad}
      onError={onError}
      style={fitContainer(aspectRatio, windowSize)}
    />
  );
}

function LoadFailure({ onRetry }) {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineNotice action="load this photo" />;
  return (
    <Banner
      icon="alert-circle-outline"
      title="Couldn't load this"
      message="Check your connection."
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}

export function PhotoViewerScreen({ navigation, route }) {
  const { photoIds, index: initialIndex = 0 } = route.params;
  const insets = useSafeAreaInsets();
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const [loadResults, setLoadResults] = useState({});
  const [retryCount, setRetryCount] = useState(0);
  const loadResult = loadResults[photoIds[index]];

  function recordLoadResult(photoId, result) {
    setLoadResults((previousResults) => ({ ...previousResults, [photoId]: result }));
  }

  function reloadPhotos() {
    setLoadResults({});
    setRetryCount(retryCount + 1);
  }

  function renderPhoto(photoId, photoIndex) {
    return (
      <FittedPhoto
        key={retryCount}
        photoId={photoId}
        label={`Photo ${photoIndex + 1}`}
        onLoad={() => recordLoadResult(photoId, 'loaded')}
        onError={() => recordLoadResult(photoId, 'failed')}
      />
    );
  }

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
      {!loadResult && <Spinner label="Loading photo" style={styles.spinner} />}
      <IconButton
        icon="close-outline"
        label="Close photo"
        variant="floating"
        onPress={navigation.goBack}
        style={[styles.close, { top: insets.top + spacing.medium }]}
      />
      <View style={[styles.footer, { bottom: insets.bottom + spacing.gutter }]}>
        {loadResult === 'failed' && <LoadFailure onRetry={reloadPhotos} />}
        {photoIds.length > 1 && (
          <View style={styles.paging}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.title },
  spinner: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.medium,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  close: { position: 'absolute', left: spacing.gutter },
  footer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    gap: spacing.medium,
    pointerEvents: 'box-none',
  },
  paging: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
});
