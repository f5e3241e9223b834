import { IoHomeOutline, IoPeopleOutline } from 'react-icons/io5';
import { QueryTable } from '../../components/content/DataTable.jsx';
import { Card } from '../../components/layout/Card.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { usePagedQuery } from '../../hooks/useApiQuery.js';
import { SUSPENDED_LISTING_COLUMNS, SUSPENDED_USER_COLUMNS } from './tableColumns.jsx';

export function SuspensionsPage() {
  const usersQuery = usePagedQuery('/moderation/users', { parameters: { isSuspended: true } });
  const listingsQuery = usePagedQuery('/moderation/suspended-listings');
  return (
    <Page title="Suspensions" description="A suspension lasts until staff lift it.">
      <Card title="Users">
        <QueryTable
          label="Suspended users"
          query={usersQuery}
          columns={SUSPENDED_USER_COLUMNS}
          emptyState={{
            Icon: IoPeopleOutline,
            title: 'No suspended users',
            message: 'Suspend a user from their page, or from content of theirs that is flagged.',
          }}
        />
      </Card>
      <Card title="Listings">
        <QueryTable
          label="Suspended listings"
          query={listingsQuery}
          columns={SUSPENDED_LISTING_COLUMNS}
          emptyState={{
            Icon: IoHomeOutline,
            title: 'No suspended listings',
            message: "Suspend a listing from its host's page.",
          }}
        />
      </Card>
    </Page>
  );
}
