import { IoFlagOutline } from 'react-icons/io5';
import { EntryList } from '../../components/content/EntryList.jsx';
import { PhotoGrid } from '../../components/content/PhotoGrid.jsx';
import { UserLink } from '../../components/content/UserLink.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { QueryView } from '../../components/feedback/QueryView.jsx';
import { Card } from '../../components/layout/Card.jsx';
import { MapPin } from '../../components/map/MapPin.jsx';
import { StreetMap } from '../../components/map/StreetMap.jsx';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { formatCount, formatDateTime } from '../../utils/format.js';
import { CATEGORY_LABELS, TARGET_LABELS } from '../../utils/labels.js';
import { AuthorHistory } from './AuthorHistory.jsx';
import { CaseDecision } from './CaseDecision.jsx';
import './CaseReview.css';

function Quotation({ text }) {
  return text && <blockquote className="flagged-text user-text">{text}</blockquote>;
}

function ContentCard({ moderationCase }) {
  const { targetType, flaggedText, content } = moderationCase;
  const title = [TARGET_LABELS[targetType], CATEGORY_LABELS[content?.category]]
    .filter(Boolean)
    .join(': ');
  const actions = <CaseDecision moderationCase={moderationCase} />;
  if (!content) {
    return (
      <Card title={title} subtitle="Deleted since it was flagged" actions={actions}>
        <Quotation text={flaggedText} />
      </Card>
    );
  }

  const visibility = content.isHidden ? 'Hidden from users' : 'Not hidden';
  return (
    <Card
      title={title}
      subtitle={`Posted ${formatDateTime(content.createdAt)} · ${visibility}`}
      actions={actions}
    >
      <Quotation text={content.text} />
      {flaggedText && flaggedText !== content.text && (
        <>
          <Notice tone="warning">
            The author has edited this. When it was first flagged, it said:
          </Notice>
          <Quotation text={flaggedText} />
        </>
      )}
      <PhotoGrid photoIds={content.photoIds} label="Flagged photo" />
    </Card>
  );
}

function FlagList({ flags, flagCount }) {
  return (
    <Card title={formatCount(flagCount, 'flag')}>
      <EntryList items={flags}>
        {({ reason, userId, userName, createdAt }) => (
          <>
            <p className="user-text">{reason || 'No reason given'}</p>
            <p className="secondary-text">
              <UserLink id={userId} name={userName} /> · {formatDateTime(createdAt)}
            </p>
          </>
        )}
      </EntryList>
    </Card>
  );
}

function LocationCard({ position }) {
  return (
    <Card title="Location">
      <StreetMap center={position} zoom={16}>
        <MapPin position={position} color="red" symbol={<IoFlagOutline />} title="Flagged item" />
      </StreetMap>
    </Card>
  );
}

export function CaseReview({ caseId }) {
  const query = useApiQuery(`/moderation/cases/${caseId}`);
  return (
    <QueryView query={query}>
      {(moderationCase) => (
        <>
          <ContentCard moderationCase={moderationCase} />
          <div className="columns">
            <div className="stack">
              <FlagList flags={moderationCase.flags} flagCount={moderationCase.flagCount} />
              {moderationCase.content && <LocationCard position={moderationCase.content} />}
            </div>
            <AuthorHistory authorId={moderationCase.authorId} />
          </div>
        </>
      )}
    </QueryView>
  );
}
