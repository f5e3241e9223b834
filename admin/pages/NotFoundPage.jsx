import { IoCompassOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { StateMessage } from '../components/feedback/StateMessage.jsx';
import { Card } from '../components/layout/Card.jsx';
import { Page } from '../components/layout/Page.jsx';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <Card>
        <StateMessage
          Icon={IoCompassOutline}
          title="There is nothing at this address"
          message="The link may be incomplete or out of date."
        >
          <Link to="/">Go to the overview</Link>
        </StateMessage>
      </Card>
    </Page>
  );
}
