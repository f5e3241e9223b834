import { REPORT_TYPES } from '../../utils/map/labels.js';
import { ReportDetails } from './ReportDetails.js';

export const reportLayer = {
  label: 'Reports',
  icon: 'megaphone-outline',
  getTitle: (report) => `${REPORT_TYPES[report.type].label} report`,
  getMarker: (report) => ({ kind: report.type }),
  Details: ReportDetails,
};
