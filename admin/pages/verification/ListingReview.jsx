import { WEEKDAYS } from '@curbloop/domain/rentals/availability.js';
import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { DetailList } from '../../components/content/DetailList.jsx';
import { PhotoGrid } from '../../components/content/PhotoGrid.jsx';
import { UserLink } from '../../components/content/UserLink.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { Card } from '../../components/layout/Card.jsx';
import { formatDateTime } from '../../utils/format.js';
import { ListingDecision } from './ListingDecision.jsx';
import { ListingLocation } from './ListingLocation.jsx';

function formatWindow([start, end]) {
  return start === '00:00' && end === '24:00' ? 'All day' : `${start}–${end}`;
}

function describeAvailability(availability) {
  return Object.fromEntries(
    WEEKDAYS.map((weekday) => [
      `${weekday[0].toUpperCase()}${weekday.slice(1)}`,
      availability[weekday].map(formatWindow).join(', ') || 'Closed',
    ]),
  );
}

function HostText({ label, text }) {
  return (
    <div>
      <h3 className="section-label">{label}</h3>
      <p className="user-text">{text || 'None'}</p>
    </div>
  );
}

export function ListingReview({ listing }) {
  return (
    <>
      <Card
        title={listing.title}
        subtitle={listing.address}
        actions={<ListingDecision listing={listing} />}
      >
        {listing.isSuspended && (
          <Notice tone="error">
            This listing is suspended, so verifying it will not publish it.
          </Notice>
        )}
        {listing.wasVerified && (
          <Notice tone="info">
            An earlier version was verified, and the host has changed it since.
          </Notice>
        )}
        <PhotoGrid photoIds={listing.photoIds} label="Listing photo" />
      </Card>
      <ListingLocation listing={listing} />
      <div className="columns">
        <Card title="Details">
          <DetailList
            details={{
              Host: <UserLink id={listing.hostId} name={listing.hostDisplayName} />,
              Submitted: formatDateTime(listing.submittedAt),
              Revision: listing.revision,
              Price: `${formatMoney(listing.pricePerHourCents, listing.currency)} an hour`,
            }}
          />
          <HostText label="Public rules" text={listing.rules} />
          <HostText label="Private instructions" text={listing.instructions} />
        </Card>
        <Card title="Availability">
          <DetailList details={describeAvailability(listing.availability)} />
        </Card>
      </div>
    </>
  );
}
