import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { AppText } from '../../components/content/AppText.js';
import { ListRow } from '../../components/content/ListRow.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { Card, RowCard } from '../../components/layout/Card.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { Section } from '../../components/layout/Section.js';
import { useDialog } from '../../context/DialogContext.js';
import {
  useDeleteAccount,
  useDeletionImpactQuery,
} from '../../hooks/account/useAccountDeletion.js';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.js';
import { usePayoutOnboarding } from '../../hooks/hosting/usePayouts.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { listDeletionConsequences } from '../../utils/moderation/deletionConsequences.js';

function PayoutOffer({ amount }) {
  const onboarding = usePayoutOnboarding();
  const isOnline = useIsOnline();
  return (
    <Card>
      <AppText role="heading" variant="title">
        {`We owe you ${amount}`}
      </AppText>
      <AppText variant="secondary">
        Set up payouts first, and we will send your earnings even after your account is gone.
      </AppText>
      <ErrorNotice error={onboarding.error} />
      <Button
        label="Set up payouts"
        disabled={!isOnline}
        isLoading={onboarding.isPending}
        onPress={onboarding.mutate}
      />
    </Card>
  );
}

function DeletionSummary({ impact }) {
  const { currency } = useConfig();
  const { isSuspended } = useCurrentUser();
  const isOnline = useIsOnline();
  const showDialog = useDialog();
  const deleteAccount = useDeleteAccount();
  const consequences = listDeletionConsequences(impact, currency);
  const needsPayoutSetup = impact.unpaidEarningsCents > 0 && !impact.isPayoutReady;
  const earnings = formatMoney(impact.unpaidEarningsCents, currency);

  async function confirmDeletion() {
    const isConfirmed = await showDialog({
      icon: 'trash-outline',
      title: 'Delete your account?',
      message: needsPayoutSetup
        ? `Without payout setup we can't send your ${earnings}. This can't be undone.`
        : "This can't be undone.",
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  const footer = (
    <>
      {isOnline ? (
        <ErrorNotice error={deleteAccount.error} />
      ) : (
        <OfflineNotice action="delete your account" />
      )}
      <Button
        label="Delete my account"
        icon="trash-outline"
        variant="destructive"
        disabled={!isOnline}
        isLoading={deleteAccount.isPending}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <Notice
        tone="warning"
        icon="warning-outline"
        message="Deleting is permanent, and signs you out on every phone."
      />
      {needsPayoutSetup && <PayoutOffer amount={earnings} />}
      {consequences.length > 0 && (
        <Section title="What this affects">
          <RowCard>
            {consequences.map((consequence) => (
              <ListRow key={consequence.icon} {...consequence} />
            ))}
          </RowCard>
        </Section>
      )}
      <Section title="Your data">
        <RowCard>
          <ListRow
            icon="person-remove-outline"
            title="Erased"
            subtitle="Your sign-in, name, vehicles, saved position, badges, and listings with their photos."
          />
          <ListRow
            icon="eye-off-outline"
            title="Kept without your name"
            subtitle="Your reports, Parking Info, ratings and payment records."
          />
          {isSuspended && (
            <ListRow
              icon="lock-closed-outline"
              title="Your suspension stays"
              subtitle="For up to a year, a new account with the same sign-in is suspended too."
            />
          )}
        </RowCard>
      </Section>
    </ScrollScreen>
  );
}

export function DeleteAccountScreen() {
  const query = useDeletionImpactQuery();
  return <QueryView query={query}>{(impact) => <DeletionSummary impact={impact} />}</QueryView>;
}
