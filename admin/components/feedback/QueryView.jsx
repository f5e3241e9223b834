import { IoCloudOfflineOutline } from 'react-icons/io5';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { Button } from '../controls/Button.jsx';
import { ErrorNotice } from './Notice.jsx';
import { Spinner } from './Spinner.jsx';
import { StateMessage } from './StateMessage.jsx';

/** Renders `children(data)` once `query` has data, and its loading or error state until then. */
export function QueryView({ query, children }) {
  if (query.data !== undefined) {
    return (
      <>
        <ErrorNotice error={query.error} />
        {children(query.data)}
      </>
    );
  }
  if (!query.isError) return <Spinner />;

  return (
    <StateMessage
      Icon={IoCloudOfflineOutline}
      title="Couldn't load this"
      message={getErrorMessage(query.error)}
    >
      <Button onClick={() => query.refetch()}>Retry</Button>
    </StateMessage>
  );
}
