import { Tag } from '../content/Tag.js';

const STATUS_TAGS = {
  pending_payment: { label: 'Unpaid', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'info' },
  active: { label: 'In progress', tone: 'success' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  failed: { label: 'Not paid in time', tone: 'error' },
};

export function getStatusLabel(status) {
  return STATUS_TAGS[status].label;
}

export function BookingStatusTag({ status }) {
  return <Tag {...STATUS_TAGS[status]} />;
}
