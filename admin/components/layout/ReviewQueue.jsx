import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { Link, useParams } from 'react-router';
import { usePagedQuery } from '../../hooks/useApiQuery.js';
import { QUEUE_POLL_INTERVAL_MS } from '../../hooks/useQueueCounts.js';
import { formatDateTime } from '../../utils/format.js';
import { LoadMoreButton } from '../controls/LoadMoreButton.jsx';
import { QueryView } from '../feedback/QueryView.jsx';
import { StateMessage } from '../feedback/StateMessage.jsx';
import { Card } from './Card.jsx';
import './ReviewQueue.css';

const PAGE_SIZE = 20;

// An item must not change between being read and being decided, so only an empty queue refreshes
// by itself.
const QUERY_OPTIONS = {
  parameters: { limit: PAGE_SIZE },
  gcTime: 0,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
  refetchInterval: ({ state }) => state.data?.pages[0].items.length === 0 && QUEUE_POLL_INTERVAL_MS,
};

function QueueEntry({ to, isSelected, summary: { title, detail, time } }) {
  return (
    <Link replace to={to} aria-current={isSelected}>
      <strong>{title}</strong>
      <span>{detail}</span>
      <span className="secondary-text">{formatDateTime(time)}</span>
    </Link>
  );
}

/**
 * A queue beside the item under review: the one in the address, or else the oldest.
 *
 * @param {(item: object) => { title: string, detail: string, time: string }} props.summarizeItem
 * @param {(item: object) => import('react').ReactNode} props.children
 */
export function ReviewQueue({ apiPath, pagePath, emptyMessage, summarizeItem, children }) {
  const { itemId } = useParams();
  const query = usePagedQuery(apiPath, QUERY_OPTIONS);

  function renderItems(items) {
    const selectedItem = items.find((item) => item.id === itemId) ?? items[0];
    if (!selectedItem) {
      return (
        <Card>
          <StateMessage
            Icon={IoCheckmarkDoneOutline}
            title="Nothing to review"
            message={emptyMessage}
          />
        </Card>
      );
    }
    return (
      <div className="review-queue">
        <nav className="card review-queue-list" aria-label="Queue">
          {items.map((item) => (
            <QueueEntry
              key={item.id}
              to={`${pagePath}/${item.id}`}
              isSelected={item === selectedItem}
              summary={summarizeItem(item)}
            />
          ))}
          <LoadMoreButton query={query} />
        </nav>
        <div key={selectedItem.id} className="stack">
          {children(selectedItem)}
        </div>
      </div>
    );
  }

  return <QueryView query={query}>{renderItems}</QueryView>;
}
