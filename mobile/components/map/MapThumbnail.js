import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme.js';
import { createRegion } from '../../utils/map/regions.js';
import { useIsShortScreen } from '../layout/useIsShortScreen.js';
import { BaseMap } from './BaseMap.js';

/** A map that ignores touches, for a scrolling screen or a sheet. */
export function MapThumbnail({ center, radiusMeters = 200, children }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View aria-hidden style={[styles.frame, { height: isShortScreen ? 120 : 170 }]}>
      <BaseMap region={createRegion(center, radiusMeters)}>{children}</BaseMap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.input,
    pointerEvents: 'none',
  },
});
