import { Card } from '../../components/layout/Card.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { AuditTable } from './AuditTable.jsx';

export function AuditLogPage() {
  return (
    <Page title="Audit log" description="Every staff action, newest first.">
      <Card>
        <AuditTable />
      </Card>
    </Page>
  );
}
