import { TRANSFER_DELAY_MS } from '@curbloop/domain/rentals/payments.js';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, Notice } from '../../components/feedback/Notice.js';
import { Card } from '../../components/layout/Card.js';
import { usePayoutOnboarding, usePayoutStatus } from '../../hooks/hosting/usePayouts.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { formatDuration } from '../../utils/format.js';

export function PayoutCard({ isHiddenWhenReady = false }) {
  const { paymentsEnabled } = useConfig();
  const isOnline = useIsOnline();
  const status = usePayoutStatus();
  const onboarding = usePayoutOnboarding();

  if (!paymentsEnabled) {
    return <Notice tone="neutral" message={getErrorMessage({ code: 'payments_disabled' })} />;
  }
  if (!status || (status === 'ready' && isHiddenWhenReady)) return null;
  if (status === 'ready') {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle-outline"
        message={`Payouts are set up. We send your earnings ${formatDuration(TRANSFER_DELAY_MS)} after each booking ends.`}
      />
    );
  }

  return (
    <Card>
      <AppText variant="strong">Where should we send your earnings?</AppText>
      <AppText variant="secondary">
        You can take bookings first. We hold your money until payouts are set up.
      </AppText>
      <ErrorNotice error={onboarding.error} />
      <Button
        variant="secondary"
        icon="card-outline"
        label={status === 'incomplete' ? 'Finish payout setup' : 'Set up payouts'}
        disabled={!isOnline}
        isLoading={onboarding.isPending}
        onPress={onboarding.mutate}
      />
    </Card>
  );
}
