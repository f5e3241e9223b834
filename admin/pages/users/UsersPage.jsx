import { MAX_USER_QUERY_LENGTH } from '@curbloop/domain/moderation/users.js';
import { IoSearchOutline } from 'react-icons/io5';
import { useSearchParams } from 'react-router';
import { QueryTable } from '../../components/content/DataTable.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { Card } from '../../components/layout/Card.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { usePagedQuery } from '../../hooks/useApiQuery.js';
import { USER_COLUMNS } from './tableColumns.jsx';
import './UsersPage.css';

export function UsersPage() {
  const [searchParams, setSearchParams] = useSearchParams();
  const searchText = searchParams.get('query') ?? '';
  const query = usePagedQuery('/moderation/users', { parameters: { query: searchText } });

  function submitSearch(event) {
    event.preventDefault();
    setSearchParams([...new FormData(event.currentTarget)]);
  }

  return (
    <Page title="Users" description="Find a user to see their history and listings.">
      <Card>
        <form role="search" className="user-search" onSubmit={submitSearch}>
          <input
            key={searchText}
            type="search"
            name="query"
            className="text-input"
            aria-label="Name or user ID"
            placeholder="Name or user ID"
            maxLength={MAX_USER_QUERY_LENGTH}
            defaultValue={searchText}
          />
          <Button type="submit">Search</Button>
        </form>
        <QueryTable
          label="Users"
          query={query}
          columns={USER_COLUMNS}
          emptyState={{
            Icon: IoSearchOutline,
            title: 'No users match',
            message: 'Try a shorter part of the name.',
          }}
        />
      </Card>
    </Page>
  );
}
