import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext.js';
import { colors, radii, spacing } from '../../theme.js';
import { Icon } from '../content/Icon.js';
import { Tag } from '../content/Tag.js';
import { Touchable } from '../controls/Touchable.js';
import { useIsShortScreen } from '../layout/useIsShortScreen.js';
import { Photo } from './Photo.js';

/** Swipeable photos at the parent's width. A tap opens the viewer. */
export function PhotoGallery({ photoIds }) {
  const { PagerView } = useAdapters();
  const navigation = useNavigation();
  const aspectRatio = useIsShortScreen() ? 2 : 3 / 2;
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <View style={styles.placeholder}>
        <Icon name="image-outline" size={48} color={colors.primaryDisabled} />
      </View>
      <PagerView
        style={styles.page}
        onPageSelected={(event) => setPageIndex(event.nativeEvent.position)}
      >
        {photoIds.map((photoId, index) => (
          <Touchable
            key={photoId}
            label={`View photo ${index + 1} of ${photoIds.length}`}
            onPress={() => navigation.navigate('PhotoViewer', { photoIds, index })}
            style={styles.page}
          >
            <Photo photoId={photoId} style={styles.page} />
          </Touchable>
        ))}
      </PagerView>
      {photoIds.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Tag icon="images-outline" label={`${pageIndex + 1} of ${photoIds.length}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  placeholder: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  page: { width: '100%', height: '100%' },
  counter: {
    position: 'absolute',
    right: spacing.medium,
    bottom: spacing.medium,
    pointerEvents: 'none',
  },
});
