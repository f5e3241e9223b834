import { formatAge, formatCount } from '../format.js';

export const REPORT_TYPES = {
  empty: { label: 'Empty spot', icon: 'checkmark-circle-outline', tone: 'success' },
  busy: { label: 'Busy', icon: 'time-outline', tone: 'warning' },
  full: { label: 'Full', icon: 'close-circle-outline', tone: 'error' },
};

export const OCCUPANCY_LABELS = {
  green: 'Spaces free',
  yellow: 'Busy area',
  red: 'Full area',
  unknown: 'No recent reports',
};

export function describeZoneEvidence(zone, nowMs) {
  return `${formatCount(zone.reportCount, 'report')}, ${formatAge(zone.updatedAt, nowMs)}`;
}
