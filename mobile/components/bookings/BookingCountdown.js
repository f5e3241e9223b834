import { DAY_MS, toEpochMs } from '@curbloop/domain/time.js';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import { formatCount, formatDuration } from '../../utils/format.js';
import { AppText } from '../content/AppText.js';

function formatWait(waitMs) {
  return waitMs < DAY_MS ? formatDuration(waitMs) : formatCount(Math.round(waitMs / DAY_MS), 'day');
}

/** The time until the booking starts, and then until it ends. `children` go beside it. */
export function BookingCountdown({ booking, nowMs, children }) {
  const hasStarted = nowMs >= toEpochMs(booking.start);
  return (
    <View style={styles.panel}>
      <View accessible>
        <AppText variant="secondary">{hasStarted ? 'Time left' : 'Starts in'}</AppText>
        <AppText variant="title" color={colors.primary}>
          {formatWait(toEpochMs(hasStarted ? booking.end : booking.start) - nowMs)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    padding: spacing.large,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
