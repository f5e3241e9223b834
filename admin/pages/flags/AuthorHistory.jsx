import { UserLink } from '../../components/content/UserLink.jsx';
import { QueryView } from '../../components/feedback/QueryView.jsx';
import { Card } from '../../components/layout/Card.jsx';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { UserSuspensionButton } from '../users/SuspensionButtons.jsx';
import { ActivityDetails, CaseHistory } from '../users/UserHistory.jsx';

export function AuthorHistory({ authorId }) {
  const query = useApiQuery(`/moderation/users/${authorId}`, { enabled: authorId !== null });
  if (!authorId) return <Card title="Author" subtitle="The author has deleted their account." />;

  return (
    <QueryView query={query}>
      {(user) => (
        <Card
          title="Author"
          subtitle={<UserLink id={user.id} name={user.displayName} />}
          actions={<UserSuspensionButton user={user} />}
        >
          <ActivityDetails user={user} />
          <CaseHistory cases={user.cases.filter(({ status }) => status !== 'open')} />
        </Card>
      )}
    </QueryView>
  );
}
