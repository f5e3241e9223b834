import { PARKING_INFO_CATEGORY_LABELS } from '@curbloop/domain/community/parkingInfo.js';
import { REPORT_TYPE_LABELS } from '@curbloop/domain/map/reports.js';

export const TARGET_LABELS = {
  report: 'Report',
  parking_info: 'Parking Info',
  listing: 'Listing',
  offer: 'Switch Offer',
  offer_seeker: 'Seeker in a handoff',
  user: 'User',
  partner: 'Partner',
  dispute: 'Dispute',
  refund: 'Refund',
  transfer: 'Payout',
};

export const CATEGORY_LABELS = {
  ...REPORT_TYPE_LABELS,
  ...PARKING_INFO_CATEGORY_LABELS,
};

export const LISTING_STATUS_TAGS = {
  pending_verification: { label: 'Awaiting verification', tone: 'warning' },
  verified: { label: 'Verified', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
  paused: { label: 'Paused', tone: 'neutral' },
};

export const SUSPENDED_TAG = { label: 'Suspended', tone: 'error' };
