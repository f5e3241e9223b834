import { SECOND_MS } from '@curbloop/domain/time.js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { BAR_FONT_SCALE_LIMIT, colors, radii, shadows, spacing } from '../../theme.js';
import { listLiveZones } from '../../utils/map/liveLayers.js';

/** Explains a map on which every zone is grey. */
export function EmptyAreaHint({ viewport }) {
  const nowMs = useServerTime(5 * SECOND_MS);
  if (!viewport?.includesZones || listLiveZones(viewport, nowMs).length > 0) return null;
  return (
    <View style={styles.hint}>
      <AppText variant="tag" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        No recent reports. Add one!
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexShrink: 1,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadows.card,
  },
});
