import { SECOND_MS } from '@curbloop/domain/time.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { formatDistance, formatDuration, formatTime } from '../../utils/format.js';
import { AppText } from '../content/AppText.js';
import { Chip } from '../controls/Chip.js';
import { useIsShortScreen } from '../layout/useIsShortScreen.js';

function describeRemainder({ distanceMeters, durationSeconds }, nowMs, isRouteLoading) {
  const distance = formatDistance(distanceMeters);
  if (isRouteLoading) return { headline: distance, detail: 'Finding a route…' };
  if (durationSeconds === null) return { headline: distance, detail: 'In a straight line' };
  const durationMs = durationSeconds * SECOND_MS;
  return {
    headline: formatDuration(durationMs),
    detail: `${distance} · ${formatTime(nowMs + durationMs)}`,
  };
}

/** The time and distance left, and the time of arrival. Without `remainder` it shows `title`. */
export function TripSummary({ title, remainder, isRouteLoading, nowMs, onOpenMaps }) {
  const isShortScreen = useIsShortScreen();
  const { headline, detail } = remainder
    ? describeRemainder(remainder, nowMs, isRouteLoading)
    : { headline: title };
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant={remainder ? 'title' : 'strong'} numberOfLines={2}>
          {headline}
        </AppText>
        {detail && <AppText variant="secondary">{detail}</AppText>}
      </View>
      <Chip
        role="button"
        icon="open-outline"
        label={isShortScreen ? 'Maps' : 'Open in Maps'}
        accessibilityLabel="Open in Maps"
        onPress={onOpenMaps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
  text: { flex: 1, minWidth: 110 },
});
