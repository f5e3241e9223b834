import {
  IoAlertCircleOutline,
  IoBanOutline,
  IoCardOutline,
  IoFlagOutline,
  IoGridOutline,
  IoListOutline,
  IoMapOutline,
  IoPeopleOutline,
  IoShieldCheckmarkOutline,
  IoTicketOutline,
} from 'react-icons/io5';

/** `countKey` is a field of `GET /moderation/queue-counts`. */
export const QUEUE_SECTIONS = [
  {
    path: '/verification',
    label: 'Verification',
    Icon: IoShieldCheckmarkOutline,
    countKey: 'verificationCount',
  },
  { path: '/flags', label: 'Flagged content', Icon: IoFlagOutline, countKey: 'caseCount' },
  { path: '/disputes', label: 'Disputes', Icon: IoAlertCircleOutline, countKey: 'disputeCount' },
  { path: '/payments', label: 'Payments', Icon: IoCardOutline, countKey: 'paymentCount' },
];

export const SECTION_GROUPS = {
  Monitor: [
    { path: '/', label: 'Overview', Icon: IoGridOutline },
    { path: '/map', label: 'Live map', Icon: IoMapOutline },
  ],
  Review: QUEUE_SECTIONS,
  Manage: [
    { path: '/users', label: 'Users', Icon: IoPeopleOutline },
    { path: '/suspensions', label: 'Suspensions', Icon: IoBanOutline },
    { path: '/partners', label: 'Partners', Icon: IoTicketOutline },
    { path: '/audit-log', label: 'Audit log', Icon: IoListOutline },
  ],
};
