import { IoListOutline } from 'react-icons/io5';
import { QueryTable } from '../../components/content/DataTable.jsx';
import { Tag } from '../../components/content/Tag.jsx';
import { UserLink } from '../../components/content/UserLink.jsx';
import { usePagedQuery } from '../../hooks/useApiQuery.js';
import { formatDateTime } from '../../utils/format.js';
import { SUSPENDED_TAG, TARGET_LABELS } from '../../utils/labels.js';

const ACTION_TAGS = {
  verify: { label: 'Verified', tone: 'success' },
  approve: { label: 'Approved', tone: 'success' },
  restore: { label: 'Kept', tone: 'success' },
  reinstate: { label: 'Suspension lifted', tone: 'success' },
  reject: { label: 'Rejected', tone: 'error' },
  remove: { label: 'Removed', tone: 'error' },
  suspend: SUSPENDED_TAG,
  retry: { label: 'Retried', tone: 'info' },
  create: { label: 'Added', tone: 'info' },
  update: { label: 'Edited', tone: 'info' },
  add_codes: { label: 'Codes added', tone: 'info' },
  remove_codes: { label: 'Codes removed', tone: 'warning' },
};

function renderSubject({ targetType, targetId, targetName, authorId, authorName }) {
  if (targetType === 'user') return <UserLink id={targetId} name={targetName} />;
  return (
    <>
      {TARGET_LABELS[targetType]}
      {targetName && ` “${targetName}”`}
      {authorId && (
        <>
          {' '}
          by <UserLink id={authorId} name={authorName} />
        </>
      )}
    </>
  );
}

const COLUMNS = [
  { header: 'When', render: ({ createdAt }) => formatDateTime(createdAt) },
  {
    header: 'Staff',
    kind: 'text',
    render: ({ staffId, staffName }) => <UserLink id={staffId} name={staffName} />,
  },
  { header: 'Action', render: ({ action }) => <Tag {...ACTION_TAGS[action]} /> },
  { header: 'Subject', kind: 'text', render: renderSubject },
  { header: 'Note', kind: 'text', render: ({ note }) => note },
];

/** @param {object} [props.parameters] The query of `GET /moderation/audit-log`. */
export function AuditTable({ parameters }) {
  const query = usePagedQuery('/moderation/audit-log', { parameters });
  return (
    <QueryTable
      label="Staff actions"
      query={query}
      columns={COLUMNS}
      emptyState={{
        Icon: IoListOutline,
        title: 'No staff actions yet',
        message: 'Each decision is recorded here, with who made it and why.',
      }}
    />
  );
}
