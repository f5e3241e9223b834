import { IoFlagOutline } from 'react-icons/io5';
import { useParams } from 'react-router';
import { DataTable } from '../../components/content/DataTable.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { QueryView } from '../../components/feedback/QueryView.jsx';
import { StateMessage } from '../../components/feedback/StateMessage.jsx';
import { Card } from '../../components/layout/Card.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { formatDateTime } from '../../utils/format.js';
import { AuditTable } from '../auditLog/AuditTable.jsx';
import { UserSuspensionButton } from './SuspensionButtons.jsx';
import { HOST_LISTING_COLUMNS } from './tableColumns.jsx';
import { ActivityDetails, CaseHistory } from './UserHistory.jsx';

function UserDetails({ user }) {
  return (
    <Page
      title={user.displayName}
      description={user.role === 'admin' ? 'Staff member' : 'User'}
      actions={<UserSuspensionButton user={user} />}
    >
      {user.isDeleted && <Notice tone="neutral">This user has deleted their account.</Notice>}
      {user.suspendedAt && (
        <Notice tone="error">Suspended since {formatDateTime(user.suspendedAt)}.</Notice>
      )}
      <div className="columns">
        <Card title="Activity">
          <ActivityDetails user={user} />
        </Card>
        <Card title="Flagged content">
          <CaseHistory cases={user.cases} />
          {user.cases.length === 0 && (
            <StateMessage
              Icon={IoFlagOutline}
              title="A clean record"
              message="Nothing by this user has reached the queue."
            />
          )}
        </Card>
      </div>
      {user.listings.length > 0 && (
        <Card title="Listings">
          <DataTable label="Listings" columns={HOST_LISTING_COLUMNS} rows={user.listings} />
        </Card>
      )}
      <Card title="Staff actions on this account">
        <AuditTable parameters={{ targetId: user.id }} />
      </Card>
    </Page>
  );
}

export function UserPage() {
  const { userId } = useParams();
  const query = useApiQuery(`/moderation/users/${encodeURIComponent(userId)}`);
  return <QueryView query={query}>{(user) => <UserDetails user={user} />}</QueryView>;
}
