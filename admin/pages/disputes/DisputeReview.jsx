import { DISPUTE_REASON_LABELS, disputeDecisionSchema } from '@curbloop/domain/rentals/disputes.js';
import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { DetailList } from '../../components/content/DetailList.jsx';
import { PhotoGrid } from '../../components/content/PhotoGrid.jsx';
import { UserLink } from '../../components/content/UserLink.jsx';
import { ActionButton } from '../../components/controls/ActionButton.jsx';
import { TextField } from '../../components/controls/TextField.jsx';
import { Card } from '../../components/layout/Card.jsx';
import { formatCount, formatDateTime, formatPeriod } from '../../utils/format.js';

function describePayment({ totalCents, currency, pointsUsed }) {
  const money = formatMoney(totalCents, currency);
  return pointsUsed > 0 ? `${money} and ${formatCount(pointsUsed, 'point')}` : money;
}

function DisputeDecision({ dispute }) {
  const path = `/moderation/disputes/${dispute.id}`;
  const noteField = (
    <TextField
      name="note"
      label="Note (optional)"
      hint="The driver and the host can read it."
      rows={2}
    />
  );
  return (
    <>
      <ActionButton
        label="Reject"
        variant="destructive"
        title="Reject this dispute?"
        description="The booking stands, and the host is paid."
        path={`${path}/reject`}
        schema={disputeDecisionSchema}
        describeSuccess={() => 'Dispute rejected'}
      >
        {noteField}
      </ActionButton>
      <ActionButton
        label="Refund driver"
        title="Refund this booking?"
        description={`The driver gets ${describePayment(dispute)} back, and the host is not paid.`}
        path={`${path}/approve`}
        schema={disputeDecisionSchema}
        describeSuccess={() => 'Booking refunded'}
      >
        {noteField}
      </ActionButton>
    </>
  );
}

export function DisputeReview({ dispute }) {
  return (
    <>
      <Card
        title={DISPUTE_REASON_LABELS[dispute.reason]}
        subtitle={`Reported ${formatDateTime(dispute.createdAt)}`}
        actions={<DisputeDecision dispute={dispute} />}
      >
        {dispute.note && <p className="user-text">“{dispute.note}”</p>}
        <DetailList
          details={{
            Listing: dispute.listingTitle,
            'Booked, in local time': formatPeriod(dispute),
            Paid: describePayment(dispute),
            Host: <UserLink id={dispute.hostId} name={dispute.hostName} />,
            Driver: <UserLink id={dispute.driverId} name={dispute.driverName} />,
            "Driver's other disputes": dispute.driverDisputeCount - 1,
          }}
        />
      </Card>
      <div className="columns">
        <Card title="The driver's photo">
          {dispute.photoId ? (
            <PhotoGrid photoIds={[dispute.photoId]} label="Driver's photo" />
          ) : (
            <p className="secondary-text">It was erased when the driver deleted their account.</p>
          )}
        </Card>
        <Card title="The listing's photos">
          <PhotoGrid photoIds={dispute.listingPhotoIds} label="Listing photo" />
        </Card>
      </div>
    </>
  );
}
