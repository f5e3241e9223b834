import { REPORT_TYPE_LABELS } from '@curbloop/domain/map/reports.js';
import { formatAge, formatCount } from '../format.js';

export const REPORT_TYPES = {
  empty: { label: REPORT_TYPE_LABELS.empty, icon: 'checkmark-circle-outline', tone: 'success' },
  busy: { label: REPORT_TYPE_LABELS.busy, icon: 'time-outline', tone: 'warning' },
  full: { label: REPORT_TYPE_LABELS.full, icon: 'close-circle-outline', tone: 'error' },
};

export function describeZoneEvidence(zone, nowMs) {
  return `${formatCount(zone.reportCount, 'report')}, ${formatAge(zone.updatedAt, nowMs)}`;
}
