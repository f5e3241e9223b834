import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { ListRow } from '../../components/content/ListRow.js';
import { Notice, OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import {
  EARNINGS_COLORS,
  EarningsChart,
  formatWeekStart,
} from '../../components/hosting/EarningsChart.js';
import { Card, RowCard } from '../../components/layout/Card.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { Section } from '../../components/layout/Section.js';
import { useEarningsQuery } from '../../hooks/hosting/usePayouts.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { colors, radii, spacing } from '../../theme.js';
import { PayoutCard } from './PayoutCard.js';

const HOLD_CONDITIONS = {
  payout_setup: 'you set up payouts',
  dispute: "our team has looked into a driver's report",
  approval: 'our team has made a routine check',
};

function describeHold({ heldCents, currency, holdReasons }) {
  const conditions = holdReasons.map((reason) => HOLD_CONDITIONS[reason]).join(' and ');
  return `${formatMoney(heldCents, currency)} is on hold until ${conditions}.`;
}

function describePayout({ pendingCents, paidCents }, currency) {
  if (pendingCents === 0) return 'Paid';
  return paidCents === 0 ? 'All pending' : `${formatMoney(pendingCents, currency)} pending`;
}

function Total({ label, amount, color }) {
  return (
    <View accessible aria-label={`${label}: ${amount}`} role="group" style={styles.total}>
      <View style={styles.totalLabel}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <AppText variant="secondary">{label}</AppText>
      </View>
      <AppText variant="display">{amount}</AppText>
    </View>
  );
}

function WeeklyEarnings({ weeks, currency }) {
  const earningWeeks = weeks.filter((week) => week.pendingCents + week.paidCents > 0).reverse();
  if (earningWeeks.length === 0) {
    return (
      <StateMessage
        icon="bar-chart-outline"
        title="No recent earnings"
        message="Each week's bookings add up here."
      />
    );
  }
  return (
    <Section title={`Last ${weeks.length} weeks`}>
      <Card>
        <EarningsChart weeks={weeks} currency={currency} />
      </Card>
      <RowCard>
        {earningWeeks.map((week) => (
          <ListRow
            key={week.weekStart}
            title={week === weeks.at(-1) ? 'This week' : `Week of ${formatWeekStart(week)}`}
            subtitle={describePayout(week, currency)}
            trailing={
              <AppText variant="strong">
                {formatMoney(week.pendingCents + week.paidCents, currency)}
              </AppText>
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}

function Earnings({ earnings }) {
  const isOnline = useIsOnline();
  const { pendingCents, paidCents, heldCents, weeks, currency } = earnings;
  return (
    <ScrollScreen>
      {!isOnline && <OfflineNotice action="update" />}
      <View style={styles.totals}>
        <Total
          label="Pending"
          amount={formatMoney(pendingCents, currency)}
          color={EARNINGS_COLORS.pending}
        />
        <Total
          label="Paid"
          amount={formatMoney(paidCents, currency)}
          color={EARNINGS_COLORS.paid}
        />
      </View>
      {heldCents > 0 && (
        <Notice tone="warning" icon="pause-circle-outline" message={describeHold(earnings)} />
      )}
      <PayoutCard />
      <WeeklyEarnings weeks={weeks} currency={currency} />
    </ScrollScreen>
  );
}

export function EarningsTab() {
  return (
    <QueryView query={useEarningsQuery()}>
      {(earnings) => <Earnings earnings={earnings} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  total: {
    flexGrow: 1,
    minWidth: '45%',
    gap: spacing.tiny,
    padding: spacing.large,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  totalLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 5 },
});
