import { Tag } from '../../components/content/Tag.jsx';
import { UserLink } from '../../components/content/UserLink.jsx';
import { formatDate, formatDateTime, formatNumber } from '../../utils/format.js';
import { LISTING_STATUS_TAGS, SUSPENDED_TAG } from '../../utils/labels.js';
import { ListingSuspensionButton, UserSuspensionButton } from './SuspensionButtons.jsx';

function getUserTag({ role, suspendedAt }) {
  if (suspendedAt) return SUSPENDED_TAG;
  return role === 'admin' ? { label: 'Staff', tone: 'info' } : { label: 'Active', tone: 'success' };
}

const userName = {
  header: 'Name',
  kind: 'text',
  render: ({ id, displayName }) => <UserLink id={id} name={displayName} />,
};

const suspensionTime = {
  header: 'Suspended',
  render: ({ suspendedAt }) => formatDateTime(suspendedAt),
};

const listingTitle = {
  header: 'Listing',
  kind: 'text',
  render: ({ title, address }) => (
    <>
      <strong>{title}</strong>
      <p className="secondary-text">{address}</p>
    </>
  ),
};

const listingActions = {
  header: 'Actions',
  kind: 'actions',
  render: (listing) =>
    listing.isHostSuspended ? (
      <span className="secondary-text">Host is suspended</span>
    ) : (
      <ListingSuspensionButton listing={listing} />
    ),
};

export const USER_COLUMNS = [
  userName,
  { header: 'Status', render: (user) => <Tag {...getUserTag(user)} /> },
  { header: 'Joined', render: ({ createdAt }) => formatDate(createdAt) },
  { header: 'Level', kind: 'number', render: ({ level }) => level },
  { header: 'Points', kind: 'number', render: ({ points }) => formatNumber(points) },
];

export const SUSPENDED_USER_COLUMNS = [
  userName,
  suspensionTime,
  { header: 'Actions', kind: 'actions', render: (user) => <UserSuspensionButton user={user} /> },
];

export const HOST_LISTING_COLUMNS = [
  listingTitle,
  {
    header: 'Status',
    render: ({ status, suspendedAt }) => (
      <Tag {...(suspendedAt ? SUSPENDED_TAG : LISTING_STATUS_TAGS[status])} />
    ),
  },
  listingActions,
];

export const SUSPENDED_LISTING_COLUMNS = [
  listingTitle,
  {
    header: 'Host',
    kind: 'text',
    render: ({ hostId, hostName }) => <UserLink id={hostId} name={hostName} />,
  },
  suspensionTime,
  listingActions,
];
