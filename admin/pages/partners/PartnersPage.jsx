import { IoTicketOutline } from 'react-icons/io5';
import { QueryTable } from '../../components/content/DataTable.jsx';
import { Tag } from '../../components/content/Tag.jsx';
import { Card } from '../../components/layout/Card.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { usePagedQuery } from '../../hooks/useApiQuery.js';
import { formatNumber } from '../../utils/format.js';
import { AddPartnerButton, PartnerActions } from './PartnerActions.jsx';

function getPartnerTag({ isActive, availableCodeCount }) {
  if (!isActive) return { label: 'Hidden', tone: 'neutral' };
  return availableCodeCount > 0
    ? { label: 'Active', tone: 'success' }
    : { label: 'Out of codes', tone: 'warning' };
}

const COLUMNS = [
  {
    header: 'Partner',
    kind: 'text',
    render: ({ name, description, address }) => (
      <>
        <strong>{name}</strong>
        <p className="secondary-text">{[description, address].filter(Boolean).join(' · ')}</p>
      </>
    ),
  },
  { header: 'Status', render: (partner) => <Tag {...getPartnerTag(partner)} /> },
  { header: 'Points', kind: 'number', render: ({ pointsCost }) => formatNumber(pointsCost) },
  {
    header: 'Codes left',
    kind: 'number',
    render: ({ availableCodeCount }) => formatNumber(availableCodeCount),
  },
  {
    header: 'Redeemed',
    kind: 'number',
    render: ({ redeemedCodeCount }) => formatNumber(redeemedCodeCount),
  },
  { header: 'Actions', kind: 'actions', render: (partner) => <PartnerActions partner={partner} /> },
];

export function PartnersPage() {
  const query = usePagedQuery('/moderation/partners');
  return (
    <Page
      title="Partners"
      description="Car parks whose vouchers users redeem with points."
      actions={<AddPartnerButton />}
    >
      <Card>
        <QueryTable
          label="Partners"
          query={query}
          columns={COLUMNS}
          emptyState={{
            Icon: IoTicketOutline,
            title: 'No partners yet',
            message: 'Add a partner, then paste in its voucher codes.',
          }}
        />
      </Card>
    </Page>
  );
}
