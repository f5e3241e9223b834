import { Link } from 'react-router';
import { DetailList } from '../../components/content/DetailList.jsx';
import { QueryView } from '../../components/feedback/QueryView.jsx';
import { Card } from '../../components/layout/Card.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useQueueCountsQuery } from '../../hooks/useQueueCounts.js';
import { formatNumber } from '../../utils/format.js';
import { QUEUE_SECTIONS } from '../../utils/sections.js';
import { AuditTable } from '../auditLog/AuditTable.jsx';
import './OverviewPage.css';

const RECENT_ACTION_COUNT = 5;

const POINTS_LABELS = {
  issued: 'Issued',
  report: 'Reports',
  offer_completed: 'Handoffs',
  listing_verified: 'Listings',
  parking_info: 'Parking Info',
  adjustment: 'Adjustments',
  outstanding: 'Outstanding',
  balances: 'In wallets',
  escrow: 'Held for handoffs',
  redeemed: 'Redeemed',
  rentals: 'Rental discounts',
  vouchers: 'Partner vouchers',
  cancelled: 'Cancelled',
  reversals: 'Awards taken back',
  deletedAccounts: 'Deleted accounts',
};

function QueueTiles({ counts }) {
  return (
    <div className="overview-tiles">
      {QUEUE_SECTIONS.map(({ path, label, Icon, countKey }) => (
        <Link key={path} to={path} className="card queue-tile">
          <Icon aria-hidden className={counts[countKey] > 0 ? 'tone-info' : 'tone-neutral'} />
          <span>
            <strong className="overview-figure">{formatNumber(counts[countKey])}</strong>
            {label}
          </span>
        </Link>
      ))}
    </div>
  );
}

function PointsTiles({ summary }) {
  return (
    <div className="overview-tiles">
      {Object.entries(summary).map(([name, { total, ...parts }]) => (
        <section key={name} className="card" aria-label={`${POINTS_LABELS[name]} points`}>
          <p>
            {POINTS_LABELS[name]}
            <strong className="overview-figure">{formatNumber(total)}</strong>
          </p>
          <DetailList
            details={Object.fromEntries(
              Object.entries(parts).map(([part, points]) => [
                POINTS_LABELS[part],
                formatNumber(points),
              ]),
            )}
          />
        </section>
      ))}
    </div>
  );
}

export function OverviewPage() {
  const countsQuery = useQueueCountsQuery();
  const pointsQuery = useApiQuery('/moderation/points');
  return (
    <Page title="Overview" description="What needs a decision, and where the points are.">
      <h2 className="section-label">Waiting for review</h2>
      <QueryView query={countsQuery}>{(counts) => <QueueTiles counts={counts} />}</QueryView>
      <h2 className="section-label">Points</h2>
      <QueryView query={pointsQuery}>{(summary) => <PointsTiles summary={summary} />}</QueryView>
      <Card title="Recent staff actions">
        <AuditTable parameters={{ limit: RECENT_ACTION_COUNT }} />
      </Card>
    </Page>
  );
}
