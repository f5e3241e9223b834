import { formatMoney } from '@curbloop/domain/rentals/money.js';
import {
  DISCOUNT_REVIEW_WINDOW_MS,
  MAX_UNREVIEWED_DISCOUNT_POINTS,
  MIN_REPORTED_FAILURE_COUNT,
} from '@curbloop/domain/rentals/payments.js';
import { DAY_MS, SECOND_MS } from '@curbloop/domain/time.js';
import { IoCardOutline, IoCheckmarkDoneOutline } from 'react-icons/io5';
import { QueryTable } from '../../components/content/DataTable.jsx';
import { UserLink } from '../../components/content/UserLink.jsx';
import { ActionButton } from '../../components/controls/ActionButton.jsx';
import { Card } from '../../components/layout/Card.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { usePagedQuery } from '../../hooks/useApiQuery.js';
import { formatCount, formatDateTime } from '../../utils/format.js';
import { TARGET_LABELS } from '../../utils/labels.js';

// A retry runs as a job, so its outcome arrives after the response.
const RETRY_POLL_INTERVAL_MS = 3 * SECOND_MS;

function formatAmount({ amountCents, currency }) {
  return formatMoney(amountCents, currency);
}

const PAYMENT_COLUMNS = [
  {
    header: 'Payment',
    kind: 'text',
    render: ({ type, recipientId, recipientName, listingTitle }) => (
      <>
        {TARGET_LABELS[type]} to <UserLink id={recipientId} name={recipientName} />
        <p className="secondary-text">{listingTitle}</p>
      </>
    ),
  },
  {
    header: 'Amount',
    kind: 'number',
    render: (payment) => <strong>{formatAmount(payment)}</strong>,
  },
  { header: 'Due', render: ({ dueAt }) => formatDateTime(dueAt) },
];

const FAILING_COLUMNS = [
  ...PAYMENT_COLUMNS,
  {
    header: 'Last error',
    kind: 'text',
    render: ({ lastError, failureCount }) => (
      <>
        {lastError}
        <p className="secondary-text">{formatCount(failureCount, 'failure')}</p>
      </>
    ),
  },
  {
    header: 'Actions',
    kind: 'actions',
    render: (payment) => (
      <ActionButton
        label="Retry now"
        variant="text"
        title={`Send ${formatAmount(payment)} to ${payment.recipientName} now?`}
        description="A retry cannot pay twice. The payment leaves the list once it goes through."
        path={`/moderation/${payment.type}s/${payment.id}/retry`}
        describeSuccess={() => 'Retry started'}
      />
    ),
  },
];

const HELD_COLUMNS = [
  ...PAYMENT_COLUMNS,
  {
    header: 'Discount',
    kind: 'text',
    render: ({ pointsUsed, driverName }) =>
      `${formatCount(pointsUsed, 'point')} from ${driverName}`,
  },
  {
    header: 'Actions',
    kind: 'actions',
    render: (payment) => (
      <ActionButton
        label="Approve"
        variant="text"
        title={`Pay ${formatAmount(payment)} to ${payment.recipientName}?`}
        description="Curbloop funds the discount. A payout cannot be taken back."
        path={`/moderation/transfers/${payment.id}/approve`}
        describeSuccess={() => 'Payout approved'}
      />
    ),
  },
];

export function PaymentsPage() {
  const failingQuery = usePagedQuery('/moderation/payments', {
    parameters: { state: 'failing' },
    refetchInterval: RETRY_POLL_INTERVAL_MS,
  });
  const heldQuery = usePagedQuery('/moderation/payments', {
    parameters: { state: 'awaiting_approval' },
  });
  const discountLimit = formatCount(MAX_UNREVIEWED_DISCOUNT_POINTS, 'point');

  return (
    <Page title="Payments" description="Refunds and payouts that need a person.">
      <Card
        title="Failing"
        subtitle={`These have failed at least ${MIN_REPORTED_FAILURE_COUNT} times, and are still retried automatically.`}
      >
        <QueryTable
          label="Failing payments"
          query={failingQuery}
          columns={FAILING_COLUMNS}
          emptyState={{
            Icon: IoCardOutline,
            title: 'No failing payments',
            message: 'Refunds and payouts are going through.',
          }}
        />
      </Card>
      <Card
        title="Held for approval"
        subtitle={`Payouts to hosts whose bookings used more than ${discountLimit} in ${DISCOUNT_REVIEW_WINDOW_MS / DAY_MS} days.`}
      >
        <QueryTable
          label="Held payouts"
          query={heldQuery}
          columns={HELD_COLUMNS}
          emptyState={{
            Icon: IoCheckmarkDoneOutline,
            title: 'No held payouts',
            message: 'No host is over the limit.',
          }}
        />
      </Card>
    </Page>
  );
}
