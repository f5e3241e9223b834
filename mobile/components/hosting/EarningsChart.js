import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import { formatCalendarDate } from '../../utils/localTime.js';
import { AppText } from '../content/AppText.js';

const PLOT_HEIGHT = 130;

export const EARNINGS_COLORS = { pending: colors.primaryDisabled, paid: colors.primary };

export function formatWeekStart({ weekStart }) {
  return formatCalendarDate(weekStart, { month: 'short', day: 'numeric' });
}

/**
 * A stacked bar for each week, oldest first. Screen readers get the same figures from the list that
 * follows it.
 *
 * @param {{ weekStart: string, pendingCents: number, paidCents: number }[]} props.weeks At least one
 *   has earnings.
 */
export function EarningsChart({ weeks, currency }) {
  const maxCents = Math.max(...weeks.map((week) => week.pendingCents + week.paidCents));

  function getSegmentStyle(amountCents, backgroundColor) {
    return { height: (amountCents / maxCents) * PLOT_HEIGHT, backgroundColor };
  }

  return (
    <View aria-hidden style={styles.chart}>
      <AppText variant="caption">
        Best week: {formatMoney(maxCents, currency, { isCompact: true })}
      </AppText>
      <View style={styles.plot}>
        {weeks.map((week) => (
          <View key={week.weekStart} style={styles.track}>
            <View style={getSegmentStyle(week.pendingCents, EARNINGS_COLORS.pending)} />
            <View style={getSegmentStyle(week.paidCents, EARNINGS_COLORS.paid)} />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        <AppText variant="caption">{formatWeekStart(weeks[0])}</AppText>
        <AppText variant="caption">This week</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.tiny },
  plot: { flexDirection: 'row', gap: spacing.small },
  track: {
    flex: 1,
    height: PLOT_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.background,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
