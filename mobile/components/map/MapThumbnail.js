import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme.js';
import { createRegion } from '../../utils/map/regions.js';
import { BaseMap } from './BaseMap.js';

/** A map that ignores touches, for a scrolling screen or a sheet. */
export function MapThumbnail({ center, radiusMeters = 200, children }) {
  return (
    <View aria-hidden style={styles.frame}>
      <BaseMap region={createRegion(center, radiusMeters)}>{children}</BaseMap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 170,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.input,
    pointerEvents: 'none',
  },
});
