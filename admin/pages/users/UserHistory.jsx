import { DetailList } from '../../components/content/DetailList.jsx';
import { EntryList } from '../../components/content/EntryList.jsx';
import { Tag } from '../../components/content/Tag.jsx';
import { formatCount, formatDate, formatNumber } from '../../utils/format.js';
import { TARGET_LABELS } from '../../utils/labels.js';

const CASE_STATUS_TAGS = {
  open: { label: 'Awaiting review', tone: 'warning' },
  restored: { label: 'Kept', tone: 'success' },
  removed: { label: 'Removed', tone: 'error' },
};

export function ActivityDetails({ user: { createdAt, level, points, counts } }) {
  return (
    <DetailList
      details={{
        Joined: formatDate(createdAt),
        Standing: `Level ${level}, ${formatCount(points, 'point')}`,
        Reports: formatNumber(counts.reportCount),
        'Parking Info': formatNumber(counts.parkingInfoCount),
        Handoffs: formatNumber(counts.handoffCount),
        'Flagged by others': `${counts.removedCount} removed, ${counts.restoredCount} kept`,
        'Flags raised': `${counts.flagCount} (${counts.dismissedFlagCount} dismissed)`,
      }}
    />
  );
}

export function CaseHistory({ cases }) {
  if (cases.length === 0) return null;
  return (
    <EntryList items={cases}>
      {({ targetType, status, flaggedText, flagCount, createdAt }) => (
        <>
          <p className="row">
            <strong>{TARGET_LABELS[targetType]}</strong>
            <Tag {...CASE_STATUS_TAGS[status]} />
          </p>
          {flaggedText && <p className="user-text">{flaggedText}</p>}
          <p className="secondary-text">
            {formatCount(flagCount, 'flag')} · {formatDate(createdAt)}
          </p>
        </>
      )}
    </EntryList>
  );
}
